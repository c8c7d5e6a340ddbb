import { memo } from 'react';
import { SHIFT_TONES } from '../../constants/colors';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { SHIFT_LETTERS } from '../../constants/shiftLooks';
import { dayOfDutiesInWords } from '../../domain/shifts/dutyWords';
import type { PatternDuty } from '../../domain/shifts/patternForm';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

interface Props {
  caption: string;
  /** How its accessible name begins. */
  name: string;
  duties: readonly PatternDuty[];
  onPress(): void;
}

function CycleDay({ caption, name, duties, onPress }: Props) {
  const styles = useStyles();
  const palette = useTheme();
  const shifts = duties.map(duty => duty.templateShift);
  const { ink, fill } = shifts[0]
    ? SHIFT_TONES[shifts[0].type]
    : { ink: palette.quiet, fill: palette.card };
  return (
    <Touchable
      aria-label={`${name}, ${dayOfDutiesInWords(shifts)}`}
      onPress={onPress}
      style={[styles.day, { backgroundColor: fill }]}
    >
      <Text variant="cell" color={ink} numberOfLines={1}>
        {caption}
      </Text>
      <Text variant="row" color={ink} numberOfLines={1}>
        {shifts.map(shift => SHIFT_LETTERS[shift.type]).join('') || '–'}
      </Text>
    </Touchable>
  );
}

export default memo(CycleDay);

const useStyles = themedStyles(palette => ({
  day: {
    minHeight: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.xxs,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: RADIUS.cell,
  },
}));
