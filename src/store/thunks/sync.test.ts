import { aPerson, aShift } from '../../../test/support/records';
import {
  launchStore,
  memoryStorage,
  settled,
} from '../../../test/support/services';
import { put } from '../../domain/records/changes';
import { liveById } from '../../domain/records/tables';
import { ONLY } from '../../types/records/kind';
import { commit } from '../commit';
import { leaveAccount } from './sync';

const link = put('syncLink', {
  id: ONLY,
  uid: 'uid',
  deviceId: 'phone',
  signedIn: true,
  clockOffset: 0,
  checkedAt: 1,
});

test.each([
  ['never signed in', [], ['page/shifts/me/2027-03']],
  [
    'signed in',
    [link],
    ['page/outbox/shifts.me/2027-03', 'page/shifts/me/2027-03'],
  ],
])('%s, a shift is one write of its own pages', async (_, before, pages) => {
  const storage = memoryStorage();
  const store = await launchStore({ storage });
  store.dispatch(commit(before));
  await settled();
  storage.writes.length = 0;

  store.dispatch(commit([aShift('2027-03-10')]));
  await settled();
  expect(storage.writes.map(write => Object.keys(write).sort())).toEqual([
    ['format', ...pages],
  ]);
});

test('clearing erases damaged text and the Undo too, and keeps the settings', async () => {
  const storage = memoryStorage({
    'page/shifts/me/2027-01': '[{"dutyName":"Secret',
    'damaged/1/page/bills/all/r': '[{"name":"Secret',
  });
  const store = await launchStore({ storage });
  store.dispatch(commit([put('preferences', { id: ONLY, clock: 12 })]));
  store.dispatch(commit([put('alarmSwitch', { id: ONLY, wanted: true })]));
  store.dispatch(commit([aPerson('p', { name: 'Secret' })], 'Secret added'));

  await store.dispatch(leaveAccount('clear'));
  expect(JSON.stringify([storage.texts, store.getState()])).not.toMatch(
    /Secret/,
  );
  const { records, saving } = (await launchStore({ storage })).getState();
  expect(saving.damagedKeys).toEqual([]);
  expect(liveById(records.preferences).clock).toBe(12);
  expect(liveById(records.alarmSwitch).wanted).toBe(true);
});
