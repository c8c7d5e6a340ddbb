import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SHIFT_TONES } from '../../constants/colors';
import { SIZE, SPACE } from '../../constants/layout';
import { SHIFT_ICONS } from '../../constants/shiftLooks';
import {
  ALARM_NAMES,
  clockAt,
  dayBeforeNote,
} from '../../domain/alarms/alarmWords';
import { timesBefore, type TimedShift } from '../../domain/alarms/plans';
import { clockTime } from '../../domain/dayWords';
import { useLayout } from '../../hooks/useLayout';
import { themedStyles } from '../../hooks/useTheme';
import type { ClockStyle } from '../../types/conventions';
import type { PlanTimes } from '../../types/records/alarms';
import IconTile from '../common/IconTile';
import Text from '../common/Text';
import { ALARM_LOOKS } from './alarmLooks';

/** The narrowest screen on which four times fit side by side, at normal text size. */
const LEAST_WIDTH = 320;

interface Props {
  shift: Pick<TimedShift, 'type' | 'date' | 'start'>;
  plan: PlanTimes;
  clock: ClockStyle;
}

function PlanTimeline({ shift, plan, clock }: Props) {
  const styles = useStyles();
  const { isNarrow } = useLayout();
  const { width } = useWindowDimensions();
  // The columns cannot widen. The fields below repeat each time at full size.
  const fitted = {
    centred: true,
    maxFontSizeMultiplier: Math.max(
      Math.min(width, SIZE.content) / LEAST_WIDTH,
      1,
    ),
  };
  const stops = [
    ...timesBefore(shift, plan).map(({ kind, fireAt }) => ({
      ...ALARM_LOOKS[kind],
      name: ALARM_NAMES[kind],
      time: clockAt(fireAt, clock),
      note: dayBeforeNote(fireAt, shift.date),
    })),
    {
      icon: SHIFT_ICONS[shift.type],
      tone: SHIFT_TONES[shift.type],
      name: 'Start',
      time: clockTime(shift.start, clock),
      note: undefined,
    },
  ];
  return (
    <View role="list" aria-label="Timeline" style={styles.stops}>
      {stops.map(({ icon, tone, name, time, note }, place) => (
        <View key={name} accessible role="listitem" style={styles.stop}>
          <Text variant="label" tone="quiet" {...fitted}>
            {name}
          </Text>
          <View style={styles.joint}>
            <View style={[styles.rail, place > 0 && styles.drawn]} />
            <IconTile icon={icon} tone={tone} size={36} round />
            <View
              style={[styles.rail, place < stops.length - 1 && styles.drawn]}
            />
          </View>
          <Text
            variant={isNarrow || clock === 12 ? 'row' : 'heading'}
            {...fitted}
          >
            {time}
          </Text>
          {!!note && (
            <Text variant="label" tone="quiet" {...fitted}>
              {note}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

export default memo(PlanTimeline);

const useStyles = themedStyles(palette => ({
  stops: { flexDirection: 'row' },
  stop: { flex: 1 },
  joint: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.sm,
  },
  rail: { flex: 1, height: 3 },
  drawn: { backgroundColor: palette.hairline },
}));
