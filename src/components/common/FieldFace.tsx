import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import FieldBox from './FieldBox';
import Text from './Text';

interface Props {
  wording: string;
  /** Nothing is chosen yet, so the wording is a prompt. */
  blank: boolean;
  invalid: boolean;
  icon: LucideIcon;
  leading?: ReactNode;
}

/** The look of a field that opens a picker. */
function FieldFace({ wording, blank, invalid, icon: Icon, leading }: Props) {
  const palette = useTheme();
  return (
    <FieldBox invalid={invalid}>
      <View style={styles.line}>
        {leading}
        <Text
          color={blank ? palette.outline : palette.text}
          style={styles.words}
        >
          {wording}
        </Text>
        <Icon size={SIZE.icon} color={palette.quiet} />
      </View>
    </FieldBox>
  );
}

export default memo(FieldFace);

const styles = StyleSheet.create({
  line: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  words: { flex: 1 },
});
