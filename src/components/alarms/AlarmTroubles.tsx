import { memo } from 'react';
import { dayAndTime } from '../../domain/alarms/alarmWords';
import { isConfirmed } from '../../domain/alarms/standing';
import { counted } from '../../domain/words';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  selectAlarmReport,
  selectAlarmState,
  selectComingAlarms,
} from '../../store/selectors/alarms';
import { selectClock } from '../../store/selectors/surroundings';
import {
  alarmsRechecked,
  openAlarmSettings,
  turnAlarmsOff,
} from '../../store/thunks/alarms';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Columns from '../common/Columns';

/** Whatever on the device stands between the user and their alarms. */
function AlarmTroubles() {
  const dispatch = useAppDispatch();
  const clock = useAppSelector(selectClock);
  const state = useAppSelector(selectAlarmState);
  const { canWarn } = useAppSelector(selectAlarmReport);
  const unset = useAppSelector(selectComingAlarms).filter(a => !isConfirmed(a));
  const [first] = unset;
  const toSettings = {
    label: 'Open Settings',
    onPress: () => dispatch(openAlarmSettings()),
  };

  if (state === 'unsupported') {
    return (
      <Banner
        title="This device can’t set alarms for you"
        message="Automatic alarms need iOS 26 or later. You can still plan your times here, and set them in the Clock app."
      />
    );
  }
  if (state === 'denied') {
    return (
      <>
        <Banner
          kind="error"
          title="Alarms need your permission"
          message="Nothing will ring. In your device’s Settings, allow alarms and notifications for Rotapenny. Your alarms are set as soon as you come back."
        />
        <Columns>
          <Button
            compact
            variant="outline"
            label="Keep alarms off"
            onPress={() => dispatch(turnAlarmsOff())}
          />
          <Button compact {...toSettings} />
        </Columns>
      </>
    );
  }
  const title = `${counted(unset.length, 'alarm is', 'alarms are')} not set`;
  return (
    <>
      {first?.status === 'full' && (
        <Banner
          kind="warning"
          title={title}
          message={`This device can hold no more. Open Rotapenny before ${dayAndTime(first.fireAt, clock)} to set the next ones.`}
        />
      )}
      {first?.status === 'refused' && (
        <Banner
          kind="error"
          title={title}
          message={`This device refused, starting with ${dayAndTime(first.fireAt, clock)}. If it refuses again, use the Clock app.`}
          action={{
            label: 'Try again',
            onPress: () => dispatch(alarmsRechecked()),
          }}
        />
      )}
      {!canWarn && (
        <Banner
          kind="warning"
          title="Notifications are off"
          message="Your alarms will ring, but Rotapenny can’t warn you before they run out. If one rings with no Stop button, open the app to stop it."
          action={toSettings}
        />
      )}
    </>
  );
}

export default memo(AlarmTroubles);
