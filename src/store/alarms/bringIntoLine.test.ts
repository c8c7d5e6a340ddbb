import { phoneWithAlarms } from '../../../test/support/alarmPhone';
import { at, onTheClock } from '../../../test/support/alarms';
import { aShift } from '../../../test/support/records';
import { setUntil } from '../../domain/alarms/standing';
import { drop } from '../../domain/records/changes';
import { selectAlarmReport, selectComingAlarms } from '../selectors/alarms';
import { alarmsRechecked, turnAlarmsOff } from '../thunks/alarms';

afterEach(() => jest.useRealTimers());

const shiftsOn = (...dates) => dates.map(date => aShift(`2027-03-${date}`));
const statuses = phone => phone.read(selectComingAlarms).map(a => a.status);

test('an alarm that the device refuses is not confirmed until it is accepted', async () => {
  const phone = await phoneWithAlarms(shiftsOn(11), { device: 'refuses' });
  expect(statuses(phone)).toEqual(['refused']);
  expect(setUntil(phone.read(selectAlarmReport))).toBeUndefined();

  phone.outcomes.device = 'allows';
  await phone.run(alarmsRechecked());
  expect(statuses(phone)).toEqual(['confirmed']);
  expect([...phone.device.pending.keys()]).toEqual(['alarms-horizon']);
});

test('a full device holds the soonest, and gives up its last for a sooner one', async () => {
  const phone = await phoneWithAlarms(shiftsOn(12, 13, 14), { limit: 2 });
  await phone.change(...shiftsOn(11));
  expect(phone.ringsAt()).toEqual(['2027-03-11 05:30', '2027-03-12 05:30']);
  expect(statuses(phone)).toEqual(['confirmed', 'confirmed', 'full', 'full']);
  expect(onTheClock(setUntil(phone.read(selectAlarmReport)))).toBe(
    '2027-03-12 05:30',
  );
});

test('one call that throws costs only its own alarm', async () => {
  const phone = await phoneWithAlarms([]);
  jest.spyOn(phone.device, 'schedule').mockRejectedValueOnce(new Error('Busy'));
  await phone.change(...shiftsOn(11, 12));
  expect(statuses(phone)).toEqual(['refused', 'confirmed']);
});

test.each(['permission', 'held', 'cancel', 'notify'])(
  'a new alarm is set though `%s` throws',
  async call => {
    const [old] = shiftsOn(11);
    const phone = await phoneWithAlarms([old]);
    jest.spyOn(phone.device, call).mockRejectedValue(new Error('Busy'));
    await phone.change(drop('shifts', old.record), ...shiftsOn(12));
    expect(phone.ringsAt()).toContain('2027-03-12 05:30');
    expect(statuses(phone)).toEqual(['confirmed']);
  },
);

test('an alarm held at the wrong time, as after a flight, is set again', async () => {
  const phone = await phoneWithAlarms(shiftsOn(11));
  const [alarm] = phone.device.alarms.values();
  phone.device.alarms.set(alarm.id, {
    ...alarm,
    fireAt: at('2027-03-11 10:30'),
  });
  await phone.comeBack();
  expect(phone.ringsAt()).toEqual(['2027-03-11 05:30']);
});

test('switching off during a slow pass leaves nothing behind', async () => {
  const phone = await phoneWithAlarms([]);
  const { schedule } = phone.device;
  let answer;
  phone.device.schedule = alarm =>
    new Promise(resolve => (answer = resolve)).then(() => schedule(alarm));
  await phone.change(...shiftsOn(11));
  await phone.run(turnAlarmsOff());
  answer();
  await phone.run();
  expect(phone.ringsAt()).toEqual([]);
  expect(statuses(phone)).toEqual([]);
});

test('alarms are set without notifications, and the lack is reported', async () => {
  const phone = await phoneWithAlarms(shiftsOn(11), { notifications: false });
  expect(statuses(phone)).toEqual(['confirmed']);
  expect(phone.read(selectAlarmReport).canWarn).toBe(false);
});
