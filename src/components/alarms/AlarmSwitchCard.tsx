import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { untilInWords } from '../../domain/alarms/alarmWords';
import { setUntil } from '../../domain/alarms/standing';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  selectAlarmReport,
  selectAlarmState,
  selectComingAlarms,
} from '../../store/selectors/alarms';
import { selectClock } from '../../store/selectors/surroundings';
import { turnAlarmsOff, turnAlarmsOn } from '../../store/thunks/alarms';
import Card from '../common/Card';
import SwitchRow from '../common/SwitchRow';
import AccessRow from './AccessRow';

function AlarmSwitchCard() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const clock = useAppSelector(selectClock);
  const state = useAppSelector(selectAlarmState);
  const alarms = useAppSelector(selectComingAlarms);
  const { cutoff } = useAppSelector(selectAlarmReport);
  const toPremium = () => navigation.navigate('Premium');

  function detail(): string {
    if (state !== 'on') {
      return state === 'ended'
        ? 'Part of Premium'
        : 'Ring on this device before each shift';
    }
    if (alarms.length === 0) {
      return cutoff
        ? `Nothing to ring before ${untilInWords(cutoff, clock)}`
        : 'Not set yet';
    }
    const until = setUntil({ alarms, cutoff });
    return until
      ? `Set until ${untilInWords(until, clock)}`
      : 'Your next alarm is not set';
  }

  function change(on: boolean) {
    if (state === 'ended') {
      toPremium();
    } else {
      dispatch(on ? turnAlarmsOn() : turnAlarmsOff());
    }
  }

  return (
    <Card divided>
      <SwitchRow
        label="Automatic alarms"
        detail={detail()}
        value={state === 'on'}
        onChange={change}
      />
      <AccessRow onPress={toPremium} />
    </Card>
  );
}

export default memo(AlarmSwitchCard);
