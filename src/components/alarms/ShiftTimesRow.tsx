import AlarmClockCheck from 'lucide-react-native/icons/alarm-clock-check';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { TONES } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/layout';
import {
  ALARM_NAMES,
  clockAt,
  dayBeforeNote,
  shiftAt,
  timeFor,
} from '../../domain/alarms/alarmWords';
import type { ShiftTimes } from '../../domain/alarms/standing';
import { themedStyles } from '../../hooks/useTheme';
import type { ClockStyle } from '../../types/conventions';
import Pill from '../common/Pill';
import ShiftTile from '../common/ShiftTile';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

interface Props extends ShiftTimes {
  /** The shift's day in words, where the list holds several days. */
  day?: string;
  clock: ClockStyle;
  onPress(): void;
}

/** The least room for the shift's name and for a time, at normal text size. */
const LEAST_WIDTH = { words: 120, slot: 72 };

const SET = { label: 'Confirmed', tone: TONES.green, icon: AlarmClockCheck };
const PARTLY = { label: 'Partly set', tone: TONES.amber, icon: AlarmClockOff };
const UNSET = { label: 'No alarm', tone: TONES.slate, icon: AlarmClockOff };

function ShiftTimesRow({ shift, times, day, clock, onPress }: Props) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const ringing = times.filter(time => time.rings).length;
  const standing = ringing === times.length ? SET : ringing ? PARTLY : UNSET;
  const gapNote = (rings: boolean) =>
    standing === PARTLY && !rings && 'no alarm';
  const aloud = [
    standing.label,
    day,
    ...times.flatMap(time => [
      `${ALARM_NAMES[time.kind]} ${timeFor(time.fireAt, shift.date, clock)}`,
      gapNote(time.rings),
    ]),
    `for ${shiftAt(shift, clock)}`,
  ];
  return (
    <Touchable
      aria-label={aloud.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.block}
    >
      <View style={styles.top}>
        <ShiftTile type={shift.type} size={32} />
        <View style={styles.beside}>
          <View
            style={[styles.words, { flexBasis: LEAST_WIDTH.words * fontScale }]}
          >
            <Text variant="row">{day ?? shiftAt(shift, clock)}</Text>
            {!!day && (
              <Text variant="detail" tone="quiet">
                {shiftAt(shift, clock)}
              </Text>
            )}
          </View>
          <Pill {...standing} />
        </View>
      </View>
      <View style={styles.slots}>
        {times.map(({ kind, fireAt, rings }) => (
          <View
            key={kind}
            style={[styles.slot, { flexBasis: LEAST_WIDTH.slot * fontScale }]}
          >
            <Text variant="label" tone="quiet">
              {ALARM_NAMES[kind]}
            </Text>
            <Text variant="row">{clockAt(fireAt, clock)}</Text>
            {[dayBeforeNote(fireAt, shift.date), gapNote(rings)].map(
              note =>
                !!note && (
                  <Text key={note} variant="label" tone="quiet">
                    {note}
                  </Text>
                ),
            )}
          </View>
        ))}
      </View>
    </Touchable>
  );
}

export default memo(ShiftTimesRow);

const useStyles = themedStyles(palette => ({
  block: { gap: SPACE.md, paddingVertical: SPACE.md },
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  beside: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  slots: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  slot: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
    backgroundColor: palette.page,
  },
}));
