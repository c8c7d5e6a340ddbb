import { memo } from 'react';
import { View } from 'react-native';
import { SHIFT_TONES } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { SHIFT_LETTERS } from '../../constants/shiftLooks';
import { GROWTH } from '../../constants/typography';
import {
  stintHours,
  stintLabels,
  VERDICT_NAMES,
} from '../../domain/overlap/overlapWords';
import { spanOf } from '../../domain/shifts/stints';
import { inTiers } from '../../domain/overlap/tiers';
import { themedStyles } from '../../hooks/useTheme';
import type { ClockStyle } from '../../types/conventions';
import type { Lane, Stint } from '../../types/overlap';
import { hatching } from '../calendar/cellStyles';
import Text from '../common/Text';
import TimeTrack, { TRACK, type Bar } from './TimeTrack';

interface Props {
  lane: Lane;
  clock: ClockStyle;
}

function barFor(stint: Stint, clock: ClockStyle): Bar | undefined {
  const { type } = stint.shift;
  const span = spanOf(stint);
  return (
    span && {
      span,
      tone: SHIFT_TONES[type],
      labels: [...stintLabels(stint, clock), SHIFT_LETTERS[type]],
    }
  );
}

/** One person's day. What has no hours is said in words, and never drawn as a bar. */
function LaneTrack({ lane, clock }: Props) {
  const styles = useStyles();
  const bars = lane.stints.flatMap(stint => barFor(stint, clock) ?? []);
  const untimed = lane.stints
    .filter(stint => !spanOf(stint))
    .map(stint => `${stint.shift.dutyName}, ${stintHours(stint, clock)}`);
  const remarks = lane.known ? untimed : [...untimed, VERDICT_NAMES.notShared];
  return (
    <View style={styles.lane}>
      {(bars.length > 0 || remarks.length === 0) &&
        inTiers(bars).map((tier, line) => <TimeTrack key={line} bars={tier} />)}
      {remarks.length > 0 && (
        <View style={[styles.remarks, !lane.known && styles.hatched]}>
          <Text
            variant="label"
            tone="quiet"
            maxFontSizeMultiplier={GROWTH.tight}
          >
            {remarks.join(' · ')}
          </Text>
        </View>
      )}
    </View>
  );
}

export default memo(LaneTrack);

const useStyles = themedStyles(palette => ({
  lane: { flexGrow: 1, flexShrink: 1, gap: SPACE.xxs },
  hatched: hatching(palette),
  remarks: {
    ...TRACK,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: SPACE.sm,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
}));
