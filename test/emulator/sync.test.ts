import { setTimeout as pause } from 'node:timers/promises';
import { seededChance } from '../../dev/sample/chance';
import { drop, put } from '../../src/domain/records/changes';
import { commitAutomatic, commitRestore } from '../../src/store/commit';
import {
  selectNeedsUpdate,
  selectSyncProgress,
  selectUnsyncedCount,
} from '../../src/store/selectors/sync';
import { syncRetried } from '../../src/store/slices/sync';
import { aBill } from '../support/money';
import { aPerson, aShift } from '../support/records';
import {
  aDevice,
  closeDevices,
  eventually,
  inStep,
  twoDevices,
} from './support/devices';

const named = (id, name) => aPerson(id, { name });
const without = id => drop('people', aPerson(id).record);
const rentMarked = status =>
  put('occurrences', {
    id: 'Rent_2027-03',
    billId: 'Rent',
    period: '2027-03',
    dueDate: '2027-03-01',
    amountMinor: 10000,
    currency: 'GBP',
    status,
  });

afterEach(closeDevices);

test('an addition, an edit and a deletion reach the other device', async () => {
  const shift = aShift('2027-03-10');
  const { phone, tablet } = await twoDevices([aPerson('a'), aPerson('b')]);
  tablet.edit(shift, named('a', 'Sister'), without('b'));
  await inStep(phone, tablet);
  expect(phone.names()).toEqual(['Sister']);
  expect(phone.live('shifts')).toMatchObject([shift.record]);
});

test('edits made offline outlive a kill', async () => {
  const { user, phone, tablet } = await twoDevices([aPerson('Friend')]);
  await phone.goOffline();
  phone.edit(aPerson('Sister'), without('Friend'));
  await phone.reaches('offline');
  await phone.kill();
  expect(phone.select(selectUnsyncedCount)).toBe(2);

  await phone.signIn(user);
  await inStep(phone, tablet);
  expect(tablet.names()).toEqual(['Sister']);
});

test.each([
  ['was offline', 'goOffline', 'goOnline'],
  ['writes before it hears', 'stall', 'resumeWriting'],
])(
  'a stale device that %s brings nothing back and loses nothing new',
  async (_, fallBehind, comeBack) => {
    const { phone, tablet } = await twoDevices([aPerson('a'), aPerson('b')]);
    await tablet[fallBehind]();
    tablet.edit(named('a', 'Stale'), named('b', 'Stale'), aPerson('New'));
    await pause(5);
    phone.edit(without('a'), named('b', 'Latest'));
    await phone.reaches('synced');

    await tablet[comeBack]();
    await inStep(phone, tablet);
    expect(tablet.names()).toEqual(['Latest', 'New']);
  },
);

test('a write whose acknowledgement was lost does not undo a later one', async () => {
  const { user, phone, tablet } = await twoDevices();
  phone.line.deaf = true;
  phone.edit(aPerson('Friend'), aPerson('Sister'));
  await eventually(() => expect(tablet.names()).toHaveLength(2));
  tablet.edit(without('Friend'));
  await phone.kill();
  expect(phone.select(selectUnsyncedCount)).toBe(2);

  await phone.signIn(user);
  await inStep(phone, tablet);
  expect(phone.names()).toEqual(['Sister']);
});

test('a denied write stays on the device and holds up nothing else', async () => {
  const { user, phone, tablet } = await twoDevices();
  const tooLarge = aPerson('Huge', { sourceCode: 'x'.repeat(200_001) });
  phone.edit(aPerson('Friend'), tooLarge, aPerson('Sister'));
  await phone.reaches('notSynced');
  await eventually(() => expect(tablet.names()).toEqual(['Friend', 'Sister']));

  phone.run(syncRetried());
  await phone.reaches('waiting');
  await phone.reaches('notSynced');
  await phone.kill();
  await phone.signIn(user, 'notSynced');
  expect(phone.select(selectUnsyncedCount)).toBe(1);
  expect(phone.names()).toContain('Huge');

  phone.edit(aPerson('Huge'));
  await inStep(phone, tablet);
});

test('damaged storage is made good in both directions', async () => {
  const march = Array.from({ length: 10 }, () => aShift('2027-03-10'));
  const { user, phone, tablet } = await twoDevices(march);
  await phone.goOffline();
  phone.edit(march[0], aShift('2027-04-01'));
  await phone.kill({
    'page/shifts/me/2027-03': '[{',
    'page/outbox/shifts.me/2027-04': '[{',
  });
  await phone.signIn(user);
  await inStep(phone, tablet);
  expect(phone.live('shifts')).toHaveLength(11);
});

test('an automatic write loses to an earlier one by a user', async () => {
  const { phone, tablet } = await twoDevices([aBill('Rent', '2027-03-01')]);
  await tablet.goOffline();
  tablet.edit(rentMarked('unpaid'));
  await pause(5);
  phone.run(commitAutomatic([rentMarked('paid')]));
  await phone.reaches('synced');
  await tablet.goOnline();
  await inStep(phone, tablet);
  expect(phone.live('occurrences')).toMatchObject([{ status: 'unpaid' }]);
});

test('a restore replaces even what the device has not seen, and nothing later', async () => {
  const { user, phone, tablet } = await twoDevices([
    aPerson('a'),
    aPerson('b'),
  ]);
  const backup = phone.live('people').map(person => put('people', person));
  await phone.goOffline();
  tablet.edit(without('a'), aPerson('Unseen'));
  await tablet.reaches('synced');
  await tablet.goOffline();
  tablet.edit(named('b', 'Renamed'), aPerson('Unsent'));
  await pause(5);
  phone.run(commitRestore(backup));
  await phone.kill();
  await phone.signIn(user);

  tablet.edit(aPerson('Later'));
  tablet.run(commitAutomatic([rentMarked('paid')]));
  await tablet.goOnline();
  await inStep(phone, tablet);
  expect(tablet.names()).toEqual(['Later', 'a', 'b']);
  expect(tablet.live('occurrences')).toHaveLength(1);
});

test('a record of a newer format is neither overwritten nor passed over', async () => {
  const { user, phone } = await twoDevices([aPerson('p')]);
  const newer = {
    ...(await phone.cloud.read('people', 'p')),
    format: 2,
    body: '{"unknown":true}',
  };
  await phone.cloud.write([newer]);
  await phone.reaches('notSynced');
  await phone.kill();
  await phone.signIn(user, 'notSynced');
  expect(phone.select(selectNeedsUpdate)).toBe(true);

  phone.edit(named('p', 'Sister'));
  await phone.reaches('notSynced');
  expect((await phone.cloud.read('people', 'p')).body).toBe(newer.body);
  expect(phone.names()).toEqual(['Sister']);
});

test('a large first sync shows progress, and a relaunch does not read it again', async () => {
  const user = `bulk-${Date.now()}`;
  const shifts = Array.from({ length: 600 }, () => aShift('2027-03-10'));
  for (const [direction, changes] of [
    ['up', shifts],
    ['down', []],
  ]) {
    const device = await aDevice(changes);
    const shown = new Set();
    device.store.subscribe(() => shown.add(device.select(selectSyncProgress)));
    await device.signIn(user);
    expect([...shown]).toContainEqual({ direction, done: 500, total: 600 });

    await device.kill();
    await device.signIn(user);
    expect(device.live('shifts')).toHaveLength(600);
    expect(device.line.reads).toBe(0);
  }
});

test.each([1, 2])(
  'three devices with random edits and outages end on the latest edits (seed %i)',
  async seed => {
    const chance = seededChance(seed);
    const { user, phone, tablet } = await twoDevices();
    const devices = [phone, tablet, await aDevice()];
    await devices[2].signIn(user);
    const latest = new Map();

    for (let turn = 0; turn < 80; turn++) {
      const device = chance.oneOf(devices);
      const id = `p${chance.below(8)}`;
      const roll = chance.below(20);
      if (roll < 10) {
        device.edit(named(id, `Turn ${turn}`));
        latest.set(id, `Turn ${turn}`);
      } else if (roll < 13) {
        device.edit(without(id));
        latest.delete(id);
      } else if (roll < 19) {
        await (device.line.down ? device.goOnline() : device.goOffline());
      } else {
        await device.kill();
        await device.signIn(user, 'waiting');
      }
      await pause(2 + chance.below(30));
    }

    await Promise.all(devices.map(device => device.goOnline()));
    await inStep(...devices);
    expect(phone.names()).toEqual([...latest.values()].sort());
  },
);
