import { memo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { SHIFT_TONES } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { SHIFT_ICONS } from '../../constants/shiftLooks';
import { GROWTH } from '../../constants/typography';
import { briefHours, dutySentence } from '../../domain/shifts/dutyWords';
import type { ClockStyle } from '../../types/conventions';
import type { Duty } from '../../types/records/rota';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { useSwatchStyles } from './swatchStyles';

interface Props {
  duty: Duty;
  clock: ClockStyle;
  chosen: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** A duty to pick, in its type's colours. */
function DutySwatch({ duty, clock, chosen, onPress, style }: Props) {
  const styles = useSwatchStyles();
  const { ink, fill } = SHIFT_TONES[duty.type];
  const Icon = SHIFT_ICONS[duty.type];
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={dutySentence(duty, clock)}
      onPress={() => onPress()}
      style={[styles.halo, chosen && styles.lit, style]}
    >
      <View style={[styles.face, { backgroundColor: fill }]}>
        <Icon size={SPACE.lg} color={ink} />
        <Text
          variant="detailStrong"
          color={ink}
          numberOfLines={1}
          maxFontSizeMultiplier={GROWTH.large}
        >
          {duty.dutyName}
        </Text>
        <Text
          variant="label"
          color={ink}
          style={styles.hours}
          maxFontSizeMultiplier={GROWTH.large}
        >
          {briefHours(duty, clock)}
        </Text>
      </View>
    </Touchable>
  );
}

export default memo(DutySwatch);
