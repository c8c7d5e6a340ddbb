import { aPerson, aShift, night } from '../../../test/support/records';
import {
  launchStore,
  memoryStorage,
  settled,
} from '../../../test/support/services';
import { addDays } from '../../domain/days';
import { liveInTable } from '../../domain/records/tables';
import { commit } from '../commit';
import {
  damageAcknowledged,
  openRequested,
  saveRequested,
} from '../slices/saving';

const MARCH = 'page/shifts/me/2027-03';

const shiftDates = store =>
  liveInTable(store.getState().records.shifts)
    .map(shift => shift.date)
    .sort();

async function deviceWith(changes) {
  const storage = memoryStorage();
  const store = await launchStore({ storage });
  store.dispatch(commit(changes));
  await settled();
  return { storage, store };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('one action is one write, and opens whole at the next launch', async () => {
  const { storage, store } = await deviceWith([
    aPerson('p'),
    aShift('2027-03-10'),
    aShift('2027-04-01', night, 'p'),
  ]);
  expect(storage.writes).toHaveLength(1);
  expect(storage.texts.format).toBe('1');
  const next = await launchStore({ storage });
  expect(next.getState().records).toEqual(store.getState().records);
  expect(storage.writes).toHaveLength(1);
});

test('a tap rewrites one month, not years', async () => {
  const { storage, store } = await deviceWith(
    Array.from({ length: 1000 }, (_, n) => aShift(addDays('2025-01-01', n))),
  );
  store.dispatch(commit([aShift('2027-03-10', night)]));
  await settled();
  expect(Object.keys(storage.writes[1])).toEqual(['format', MARCH]);
});

test.each([
  ['by itself', () => jest.advanceTimersByTime(5000)],
  ['on Retry', store => store.dispatch(saveRequested())],
])('a failed save is shown, then made good %s', async (_, retry) => {
  const { storage, store } = await deviceWith([aShift('2027-03-10')]);
  storage.broken = true;
  for (const date of ['2027-03-11', '2027-05-01']) {
    store.dispatch(commit([aShift(date)]));
    await settled();
  }
  expect(store.getState().saving.lastSaveFailed).toBe(true);

  storage.broken = false;
  retry(store);
  await settled();
  expect(store.getState().saving.lastSaveFailed).toBe(false);
  expect(shiftDates(await launchStore({ storage }))).toEqual([
    '2027-03-10',
    '2027-03-11',
    '2027-05-01',
  ]);
});

test.each([
  ['cut off', text => text.slice(0, 50), []],
  ['empty', () => '', []],
  ['not a list', () => '{}', []],
  [
    'wrong in one record',
    text => text.replace('03-10', '02-30'),
    ['2027-03-11'],
  ],
])('a page that is %s is reported and kept', async (_, damage, survivors) => {
  const { storage } = await deviceWith(
    ['2027-03-10', '2027-03-11', '2027-04-01'].map(date => aShift(date)),
  );
  const damaged = damage(storage.texts[MARCH]);
  storage.texts[MARCH] = damaged;

  const store = await launchStore({ storage });
  expect(store.getState().saving.damagedKeys).toEqual([MARCH]);
  expect(shiftDates(store)).toEqual([...survivors, '2027-04-01']);
  expect(storage.texts[MARCH]).toBe(damaged);

  store.dispatch(commit([aShift('2027-03-20')]));
  await settled();
  expect(storage.texts[`damaged/${Date.now()}/${MARCH}`]).toBe(damaged);
  expect(shiftDates(await launchStore({ storage }))).toEqual([
    ...survivors,
    '2027-03-20',
    '2027-04-01',
  ]);
});

test('damage is reported at each launch until it is dismissed, and again if it is new', async () => {
  const storage = memoryStorage({ format: '1', [MARCH]: '[{"id' });
  const reported = async () =>
    (await launchStore({ storage })).getState().saving.damagedKeys;
  expect(await reported()).toEqual([MARCH]);
  expect(await reported()).toEqual([MARCH]);

  (await launchStore({ storage })).dispatch(damageAcknowledged());
  await settled();
  expect(await reported()).toEqual([]);
  expect(storage.texts[MARCH]).toBe('[{"id');

  storage.texts['page/bills/all/a'] = '[{"id';
  expect(await reported()).toEqual(['page/bills/all/a']);
  storage.texts[MARCH] = '[';
  expect(await reported()).toEqual([MARCH, 'page/bills/all/a']);
});

test('a page that is replaced and then damaged in the same way is reported again', async () => {
  const storage = memoryStorage({ format: '1', [MARCH]: '' });
  const store = await launchStore({ storage });
  store.dispatch(damageAcknowledged());
  store.dispatch(commit([aShift('2027-03-20')]));
  await settled();
  storage.texts[MARCH] = '';
  const next = await launchStore({ storage });
  expect(next.getState().saving.damagedKeys).toEqual([MARCH]);
});

test('data from a newer version is never written to', async () => {
  const storage = memoryStorage({ format: '2', [MARCH]: 'a later shape' });
  const store = await launchStore({ storage });
  store.dispatch(commit([aShift('2027-03-10')]));
  await settled();
  expect(store.getState().saving.stage).toBe('newerFormat');
  expect(storage.writes).toEqual([]);
});

test('storage that does not answer can be tried again', async () => {
  const { storage } = await deviceWith([aShift('2027-03-10')]);
  storage.broken = true;
  const store = await launchStore({ storage });
  expect(store.getState().saving.stage).toBe('unreadable');

  storage.broken = false;
  store.dispatch(openRequested());
  await settled();
  expect(shiftDates(store)).toEqual(['2027-03-10']);
});
