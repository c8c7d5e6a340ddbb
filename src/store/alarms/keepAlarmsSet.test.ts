import { phoneWithAlarms } from '../../../test/support/alarmPhone';
import { aPlan, onTheClock, startingAt } from '../../../test/support/alarms';
import { memoryKeychain } from '../../../test/support/premium';
import {
  aPerson,
  aShift,
  early,
  leave,
  night,
} from '../../../test/support/records';
import { drop, put } from '../../domain/records/changes';
import { gapIn } from '../../domain/shifts/rota';
import { KINDS } from '../../types/records';
import {
  selectAlarmReport,
  selectAlarmState,
  selectComingAlarms,
  selectPlans,
  selectTimesOn,
} from '../selectors/alarms';
import { selectPreview } from '../selectors/premium';
import { toastShown } from '../slices/toast';
import { turnAlarmsOff } from '../thunks/alarms';

afterEach(() => jest.useRealTimers());

const pattern = {
  id: 'p',
  personId: null,
  cycleDays: 1,
  startDate: '2027-03-11',
  startOffset: 0,
  duties: [{ key: 'a', mask: [true], templateShift: early }],
};
const everyDay = put('patterns', pattern);

describe('following the rota', () => {
  test('a swapped shift, leave and a changed plan each move the alarms at once', async () => {
    const phone = await phoneWithAlarms([
      put('patterns', { ...pattern, endDate: '2027-03-12' }),
      aPlan('night'),
    ]);
    expect(phone.ringsAt()).toEqual(['2027-03-11 05:30', '2027-03-12 05:30']);

    const swap = (date, duty) =>
      phone.change(
        put('patternGaps', gapIn(pattern, date)),
        aShift(date, duty),
      );
    await swap('2027-03-11', night);
    expect(phone.ringsAt()).toEqual(['2027-03-11 18:00', '2027-03-12 05:30']);
    await swap('2027-03-12', leave);
    expect(phone.ringsAt()).toEqual(['2027-03-11 18:00']);
    await phone.change(aPlan('night', { wakeMin: 120 }));
    expect(phone.ringsAt()).toEqual(['2027-03-11 17:30']);
  });

  test('a renamed duty rings under its new name', async () => {
    const shift = aShift('2027-03-11');
    const phone = await phoneWithAlarms([shift]);
    await phone.change(put('shifts', { ...shift.record, dutyName: 'Theatre' }));
    expect([...phone.device.alarms.values()]).toMatchObject([
      { title: 'Wake up · Theatre at 07:00' },
    ]);
  });

  test.each([
    ['forward', '2027-03-27', '2027-03-28', '2027-03-27 23:00'],
    ['back', '2027-10-30', '2027-10-31', '2027-10-31 01:00'],
  ])(
    'six hours before 06:00 are six real hours when the clocks go %s',
    async (_, eve, date, time) => {
      const phone = await phoneWithAlarms([
        aPlan('early', { wakeMin: 360 }),
        aShift(date, startingAt('06:00')),
      ]);
      await phone.waitUntil(`${eve} 12:00`);
      expect(phone.ringsAt()).toEqual([time]);
    },
  );

  test('at midnight another day is set, and the warning moves on', async () => {
    const phone = await phoneWithAlarms([everyDay]);
    expect(phone.ringsAt().pop()).toBe('2027-03-23 05:30');
    await phone.waitUntil('2027-03-11 00:00');
    expect(phone.ringsAt().pop()).toBe('2027-03-24 05:30');
    expect(
      [...phone.device.pending.values()].map(n => onTheClock(n.at)),
    ).toEqual(['2027-03-22 12:00']);
  });

  test('switching off leaves no alarm and no warning', async () => {
    const phone = await phoneWithAlarms([everyDay]);
    await phone.run(turnAlarmsOff());
    expect([...phone.ringsAt(), ...phone.device.pending]).toEqual([]);
  });

  test('an alarm that is ringing outlives its shift and the switch', async () => {
    const shift = aShift('2027-03-11');
    const phone = await phoneWithAlarms([shift]);
    await phone.waitUntil('2027-03-11 05:30');
    await phone.change(drop('shifts', shift.record));
    await phone.run(turnAlarmsOff());
    expect(phone.ringsAt()).toEqual(['2027-03-11 05:30']);
  });

  test('an alarm that has rung is not then shown as missing', async () => {
    const phone = await phoneWithAlarms([aShift('2027-03-10', night)]);
    await phone.waitUntil('2027-03-10 18:45');
    expect(
      phone.read(state => selectTimesOn(state, '2027-03-10')),
    ).toMatchObject([{ times: [{ kind: 'leave', rings: true }] }]);
  });

  test('another person’s shift, an unrelated tap and a passing minute ask nothing of the device', async () => {
    const phone = await phoneWithAlarms([everyDay], { premium: false });
    const asked = jest.spyOn(phone.device, 'permission');
    await phone.change(
      aPerson('partner'),
      aShift('2027-03-11', night, 'partner'),
    );
    await phone.run(toastShown('Copied'));
    await phone.waitUntil('2027-03-10 09:01');
    expect(asked).not.toHaveBeenCalled();
  });
});

describe('opening the app', () => {
  test('sets again what the device has lost', async () => {
    const phone = await phoneWithAlarms([aShift('2027-03-11')]);
    phone.device.alarms.clear();
    await phone.relaunch();
    expect(phone.ringsAt()).toEqual(['2027-03-11 05:30']);
  });

  test('sets and writes nothing when all is in line', async () => {
    const phone = await phoneWithAlarms([everyDay]);
    const set = jest.spyOn(phone.device, 'schedule');
    const report = phone.read(selectAlarmReport);
    await phone.relaunch();
    expect(set).not.toHaveBeenCalled();
    expect(phone.read(selectAlarmReport)).toEqual(report);
  });

  test.each([
    ['storage', 'broken'],
    ['keychain', 'locked'],
  ])('cancels nothing while the %s cannot be read', async (service, fault) => {
    const phone = await phoneWithAlarms([everyDay]);
    phone.services[service][fault] = true;
    await phone.relaunch();
    await phone.comeBack();
    expect(phone.ringsAt()).toHaveLength(13);
  });

  test.each([
    ['patterns', 1],
    ['alarmSwitch', 1],
    ['people', 0],
  ])(
    'a damaged page of %s brings %i notices of lost alarms',
    async (kind, count) => {
      const phone = await phoneWithAlarms([everyDay, aPerson('partner')]);
      const { texts } = phone.services.storage;
      texts[Object.keys(texts).find(key => key.includes(kind))] = '[{';
      await phone.relaunch();
      await phone.run(turnAlarmsOff());
      expect(phone.device.shown.map(notice => notice.body)).toEqual(
        Array(count).fill(
          'Some saved data could not be read. Open Rotapenny before Thu 11 Mar at 05:30 to set them again.',
        ),
      );
    },
  );
});

describe('permission', () => {
  test('once revoked, the switch goes off and the user is told once; given again, alarms return', async () => {
    const phone = await phoneWithAlarms([aShift('2027-03-11')]);
    const told = jest.spyOn(phone.device, 'notify');
    phone.outcomes.device = 'denies';
    await phone.comeBack();
    await phone.comeBack();
    expect(phone.read(selectAlarmState)).toBe('denied');
    expect(phone.read(selectComingAlarms)).toEqual([]);
    expect(told.mock.calls).toMatchObject([
      [{ title: 'Alarms have been cancelled' }],
    ]);

    phone.outcomes.device = 'allows';
    await phone.comeBack();
    expect(phone.ringsAt()).toEqual(['2027-03-11 05:30']);
  });

  test('plans travel; the switch and the scheduled alarms stay on the device', () => {
    expect(KINDS).toMatchObject({
      alarmPlans: { collection: 'alarmPlans', backedUp: true },
      alarmSwitch: { collection: null, backedUp: false },
      scheduledAlarms: { collection: null, backedUp: false },
    });
  });
});

describe('the preview', () => {
  test('starts with the first confirmed alarm, and no alarm is ever set past its end', async () => {
    const phone = await phoneWithAlarms([], { premium: false });
    await phone.waitUntil('2027-03-10 20:00');
    expect(phone.read(selectPreview).stage).toBe('unused');

    const set = jest.spyOn(phone.device, 'schedule');
    await phone.change(everyDay);
    expect(onTheClock(phone.read(selectPreview).endsAt)).toBe(
      '2027-03-17 20:00',
    );
    expect(set).toHaveBeenCalledTimes(7);
    expect(phone.ringsAt().pop()).toBe('2027-03-17 05:30');
  });

  test('while it waits for a shift over a week away, the warning asks for the app to be opened', async () => {
    const phone = await phoneWithAlarms([aShift('2027-03-19')], {
      premium: false,
    });
    expect(phone.read(selectPreview).stage).toBe('unused');
    expect(
      [...phone.device.pending.values()].map(n => [onTheClock(n.at), n.body]),
    ).toEqual([
      [
        '2027-03-17 12:00',
        'Open Rotapenny to set them for Ward A on Fri 19 Mar at 07:00.',
      ],
    ]);
  });

  test.each(['denies', 'unsupported', 'refuses'])(
    'is not used up by a device that %s',
    async device => {
      const phone = await phoneWithAlarms([everyDay], {
        premium: false,
        device,
      });
      expect(phone.read(selectPreview).stage).toBe('unused');
    },
  );

  test('when Premium goes after it, the alarms are cancelled and the user is told once', async () => {
    const phone = await phoneWithAlarms([everyDay]);
    phone.services.keychain = memoryKeychain({ previewStartedAt: 1 });
    await phone.relaunch();
    await phone.comeBack();
    expect(phone.ringsAt()).toEqual([]);
    expect(phone.device.shown.map(notice => notice.body)).toEqual([
      'Alarms need Premium. Your first shift without an alarm is Ward A on Thu 11 Mar at 07:00.',
    ]);
  });

  test('on its last day the morning’s alarm rings, then it ends and the plan is kept', async () => {
    const phone = await phoneWithAlarms(
      [everyDay, aShift('2027-03-17', night)],
      { premium: false },
    );
    await phone.waitUntil('2027-03-17 00:10');
    expect(
      phone.read(selectComingAlarms).map(a => [onTheClock(a.fireAt), a.status]),
    ).toEqual([['2027-03-17 05:30', 'confirmed']]);
    expect(phone.device.shown).toEqual([]);

    await phone.waitUntil('2027-03-17 09:00');
    expect(phone.read(selectAlarmState)).toBe('ended');
    expect(phone.ringsAt().pop()).toBe('2027-03-17 05:30');
    expect(phone.read(selectPlans).early).toMatchObject({
      wakeMin: 90,
      readyMin: null,
    });
  });
});
