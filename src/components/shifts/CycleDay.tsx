import { memo } from 'react';
import { SHIFT_TONES } from '../../constants/colors';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { SHIFT_LETTERS } from '../../constants/shiftLooks';
import { GROWTH } from '../../constants/typography';
import type { stepOf } from '../../domain/shifts/patternForm';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

interface Props {
  caption: string;
  /** How its accessible name begins. */
  name: string;
  step: ReturnType<typeof stepOf>;
  onPress(): void;
}

function CycleDay({ caption, name, step, onPress }: Props) {
  const styles = useStyles();
  const palette = useTheme();
  const { starting, continuing, words } = step;
  const leading = starting[0] ?? continuing;
  const letters = starting.map(duty => SHIFT_LETTERS[duty.type]).join('');
  const { ink, fill } = leading
    ? SHIFT_TONES[leading.type]
    : { ink: palette.quiet, fill: palette.card };
  const inked = {
    color: ink,
    numberOfLines: 1,
    maxFontSizeMultiplier: GROWTH.tight,
  };
  return (
    <Touchable
      aria-label={`${name}, ${words}`}
      onPress={onPress}
      style={[styles.day, { backgroundColor: fill }]}
    >
      <Text {...inked} variant="label">
        {caption}
      </Text>
      <Text {...inked} variant="row">
        {letters || (continuing ? '…' : '–')}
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
