import { useNavigation } from '@react-navigation/native';
import AlarmClockCheck from 'lucide-react-native/icons/alarm-clock-check';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../../constants/colors';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import {
  ALARM_NAMES,
  momentInWords,
  nearDay,
  timesInBrief,
} from '../../domain/alarms/alarmWords';
import { isConfirmed } from '../../domain/alarms/standing';
import { useAppSelector } from '../../hooks/store';
import { useTheme } from '../../hooks/useTheme';
import {
  selectAlarmState,
  selectComingAlarms,
  selectNextPlanned,
} from '../../store/selectors/alarms';
import { selectClock, selectToday } from '../../store/selectors/surroundings';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

/** For Today's header: the next confirmed alarm, or else the next shift's planned times. */
function NextAlarmStrip() {
  const navigation = useNavigation();
  const palette = useTheme();
  const today = useAppSelector(selectToday);
  const clock = useAppSelector(selectClock);
  const state = useAppSelector(selectAlarmState);
  const [next] = useAppSelector(selectComingAlarms);
  const planned = useAppSelector(selectNextPlanned);
  if (!planned) {
    return null;
  }

  // A later alarm that is set must not hide a sooner one that is not.
  const rings = next && isConfirmed(next);
  const isAmiss = !rings && (!!next || state === 'denied');
  const { ink, fill } = isAmiss
    ? TONES.amber
    : { ink: palette.onHeader, fill: palette.headerGlass };
  const Silent = isAmiss ? TriangleAlert : AlarmClockOff;
  const day = nearDay(planned.shift.date, today);

  return (
    <Touchable
      onPress={() => navigation.navigate('Alarms')}
      style={[styles.band, { backgroundColor: fill }]}
    >
      {rings ? (
        <>
          <AlarmClockCheck size={SIZE.icon} color={palette.tabOn} />
          <Text variant="detail" color={ink} style={styles.words}>
            Next alarm{' '}
            <Text variant="detailStrong" color={ink}>
              {momentInWords(next.fireAt, today, clock)}
            </Text>
            {` · ${ALARM_NAMES[next.kind]}`}
          </Text>
        </>
      ) : (
        <>
          <Silent size={SIZE.icon} color={ink} />
          <View style={styles.words}>
            <Text variant="detailStrong" color={ink}>
              {state === 'unsupported'
                ? `Planned for ${day}`
                : `No alarm set for ${day}`}
            </Text>
            <Text variant="detail" color={ink}>
              {timesInBrief(planned.times, planned.shift.date, clock)}
            </Text>
          </View>
        </>
      )}
      <ChevronRight size={SIZE.iconSmall} color={ink} />
    </Touchable>
  );
}

export default memo(NextAlarmStrip);

const styles = StyleSheet.create({
  band: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
  },
  words: { flex: 1 },
});
