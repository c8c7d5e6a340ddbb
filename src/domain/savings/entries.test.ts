import * as v from 'valibot';
import { applied } from '../../../test/support/records';
import { saver } from '../../../test/support/savings';
import { KINDS } from '../../types/records';
import { NO_RECORDS, withEntries } from '../records/tables';
import {
  contributed,
  heldSet,
  movedOn,
  savedSet,
  savingsDropped,
  savingsFolded,
  stepTicked,
  withdrawn,
} from './entries';
import { openSteps } from './plan';
import { addedUp } from './pots';

const RENEWAL = '2028-05-yearly';
const add = (device, amountMinor) =>
  device.enter(contributed, { amountMinor, date: '2027-03-01' });
const tick = device => device.enter(stepTicked, device.plan().steps[0]);

/** What both devices hold once the latest version of each record has won. */
function merged(...devices) {
  const entries = devices
    .flatMap(({ written }) => written)
    .sort((a, b) => a.record.updatedAt - b.record.updatedAt);
  const device = saver();
  device.records = withEntries(device.records, entries);
  return device;
}

describe('on one device', () => {
  test('a contribution adds, and editing the saved amount sets it', () => {
    const device = add(add(saver(), 6000), 1500);
    expect(device.plan().savedMinor).toBe(7500);
    expect(addedUp(openSteps(device.enter(savedSet, 10000).plan()))).toBe(
      50000,
    );
    expect(add(device, 500).plan().savedMinor).toBe(10500);
    expect(device.enter(savedSet, 0).plan().savedMinor).toBe(0);
  });

  test('a clock put back changes neither', () => {
    const device = add(saver(), 6000);
    const at = { today: device.today, now: 5 };
    device.write(savedSet(device.plan(), 100, at));
    device.write(
      contributed(device.plan(), { amountMinor: 50, date: at.today }, at),
    );
    expect(device.plan().savedMinor).toBe(150);
  });

  test('unticking takes the step out of an amount that was set after it', () => {
    const device = tick(saver()).enter(savedSet, 10000);
    device.enter(withdrawn, device.plan().steps[0].tick);
    expect(device.plan().savedMinor).toBe(4000);
    expect(tick(device).plan().savedMinor).toBe(9600);
  });

  test.each([
    [undefined, 50000],
    [10000, 54000],
  ])(
    'a skipped date’s contribution, with %s set there, is removed from that date’s savings alone',
    (set, left) => {
      const device = add(saver(), 6000);
      const [{ period, deposits }] = device.plan().pots;
      if (set) {
        device.enter(savedSet, set);
      }
      device.enter(savedSet, 50000, RENEWAL).mark('skipped', period);
      expect(device.enter(withdrawn, deposits[0]).plan().savedMinor).toBe(left);
      device.mark('unpaid', period);
      expect(device.plan(RENEWAL).savedMinor).toBe(50000);
    },
  );

  test('typed carry-over is set, and counts beside the saved amount', () => {
    const device = saver()
      .enter(heldSet, 5000)
      .enter(heldSet, 20000)
      .enter(savedSet, 10000);
    expect(device.plan()).toMatchObject({
      carriedMinor: 20000,
      leftMinor: 30000,
    });
    expect(device.enter(heldSet, 0).plan().carriedMinor).toBe(0);
  });

  test('carry-over leaves one due date, reaches the next, and never exceeds what is there', () => {
    const device = saver()
      .enter(savedSet, 65000)
      .enter(movedOn, 5000)
      .enter(movedOn, 5000);
    const reached = () =>
      [device.plan(), device.plan(RENEWAL)].map(plan => plan.reachedMinor);
    expect(reached()).toEqual([60000, 5000]);
    device.enter(savedSet, 2000);
    expect(reached()).toEqual([0, 2000]);
    device.enter(withdrawn, device.plan(RENEWAL).arrivals[0], RENEWAL);
    expect(reached()).toEqual([2000, 0]);
  });

  test('every record passes its schema whole, and goes with its bill', () => {
    const device = tick(add(saver(), 100))
      .enter(savedSet, 900)
      .enter(heldSet, 5)
      .enter(movedOn, 5);
    for (const { kind, record } of device.written) {
      expect(v.parse(KINDS[kind].schema, record)).toStrictEqual(record);
    }
    device.write(savingsDropped(device.records, 'car'));
    expect(device.plan().pots).toEqual([]);
  });
});

describe('on two devices, offline', () => {
  test('contributions of 60.00 and 40.00 come to 100.00', () => {
    expect(
      merged(add(saver(), 6000), add(saver(), 4000)).plan().savedMinor,
    ).toBe(10000);
  });

  test('the same step ticked on both counts once', () => {
    expect(merged(tick(saver()), tick(saver())).plan().savedMinor).toBe(6000);
  });

  test('it still counts once if one device set the amount in between', () => {
    const first = tick(saver()).enter(savedSet, 10000);
    expect(merged(first, tick(saver())).plan().savedMinor).toBe(10000);
  });

  test('100.00 set on both is 100.00, whatever each had before', () => {
    const devices = [add(saver(), 6000), add(saver(), 1000)].map(device =>
      device.enter(savedSet, 10000),
    );
    expect(merged(...devices).plan().savedMinor).toBe(10000);
  });

  test('savings survive when two copies of the bill become one', () => {
    const { records } = add(tick(saver().enter(heldSet, 700)), 4000);
    const copy = applied(
      savingsFolded(
        { records, billId: 'car' },
        { records: NO_RECORDS, billId: 'copy' },
      ),
    );
    const kept = tick(saver()).enter(heldSet, 900);
    kept.write(
      savingsFolded(
        { records: copy, billId: 'copy' },
        { records: kept.records, billId: 'car' },
      ),
    );
    expect(kept.plan()).toMatchObject({ savedMinor: 10000, heldMinor: 900 });
  });

  test('carry-over made on both happens once', () => {
    const carrying = () => saver().enter(heldSet, 65000).enter(movedOn, 5000);
    const device = merged(carrying(), carrying());
    expect(device.plan().reachedMinor).toBe(60000);
    expect(device.plan(RENEWAL).carriedMinor).toBe(5000);
  });
});
