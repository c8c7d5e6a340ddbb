import { useNavigation } from '@react-navigation/native';
import AlarmClockCheck from 'lucide-react-native/icons/alarm-clock-check';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { TONES } from '../../constants/colors';
import {
  ALARM_NAMES,
  momentInWords,
  nearDay,
  timesInBrief,
} from '../../domain/alarms/alarmWords';
import { isConfirmed } from '../../domain/alarms/standing';
import { useAppSelector } from '../../hooks/store';
import {
  selectAlarmState,
  selectComingAlarms,
  selectNextPlanned,
} from '../../store/selectors/alarms';
import { selectClock, selectToday } from '../../store/selectors/surroundings';
import HeaderStrip from '../common/HeaderStrip';
import Text from '../common/Text';

/** For Today's header: the next confirmed alarm, or else the next shift's planned times. */
function NextAlarmStrip() {
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const clock = useAppSelector(selectClock);
  const state = useAppSelector(selectAlarmState);
  const [next] = useAppSelector(selectComingAlarms);
  const planned = useAppSelector(selectNextPlanned);
  if (!planned) {
    return null;
  }

  const toAlarms = () => navigation.navigate('Alarms');

  // A later alarm that is set must not hide a sooner one that is not.
  if (next && isConfirmed(next)) {
    return (
      <HeaderStrip icon={AlarmClockCheck} onPress={toAlarms}>
        <Text variant="detail" tone="onHeader">
          Next alarm{' '}
          <Text variant="detailStrong" tone="onHeader">
            {momentInWords(next.fireAt, today, clock)}
          </Text>
          {` · ${ALARM_NAMES[next.kind]}`}
        </Text>
      </HeaderStrip>
    );
  }

  const warning = next || state === 'denied' ? TONES.amber : undefined;
  const day = nearDay(planned.shift.date, today);
  return (
    <HeaderStrip
      icon={warning ? TriangleAlert : AlarmClockOff}
      tone={warning}
      onPress={toAlarms}
    >
      <Text variant="detailStrong" tone="onHeader" color={warning?.ink}>
        {state === 'unsupported'
          ? `Planned for ${day}`
          : `No alarm set for ${day}`}
      </Text>
      <Text variant="detail" tone="onHeader" color={warning?.ink}>
        {timesInBrief(planned.times, planned.shift.date, clock)}
      </Text>
    </HeaderStrip>
  );
}

export default memo(NextAlarmStrip);
