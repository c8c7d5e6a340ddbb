import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { SIZE } from '../../constants/layout';
import { GROWTH } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { useSwatchStyles } from './swatchStyles';

interface Props {
  icon: LucideIcon;
  label: string;
  /** Given for a tool that is picked like a duty. */
  chosen?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

function ToolSwatch({ icon: Icon, label, chosen, onPress, style }: Props) {
  const styles = useSwatchStyles();
  const palette = useTheme();
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      onPress={() => onPress()}
      style={[styles.halo, chosen && styles.lit, style]}
    >
      <View style={styles.tool}>
        <Icon size={SIZE.iconSmall} color={palette.quiet} />
        <Text
          variant="label"
          tone="quiet"
          centred
          maxFontSizeMultiplier={GROWTH.large}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export default memo(ToolSwatch);
