import { aPerson, aShift } from '../../test/support/records';
import { launchStore } from '../../test/support/services';
import { drop } from '../domain/records/changes';
import { liveById, liveInTable } from '../domain/records/tables';
import { commit, undoLastChange } from './commit';

const person = store => liveById(store.getState().records.people, 'p');

afterEach(() => jest.useRealTimers());

test('Undo reverses an addition, an edit and a deletion together', async () => {
  const store = await launchStore();
  const first = aShift('2027-03-10');
  store.dispatch(commit([aPerson('p', { name: 'Partner' }), first]));
  store.dispatch(
    commit(
      [
        aPerson('p', { name: 'Sister' }),
        drop('shifts', first.record),
        aShift('2027-03-11'),
      ],
      'Changed',
    ),
  );
  expect(store.getState().toast.message).toBe('Changed');

  store.dispatch(undoLastChange());
  expect(person(store).name).toBe('Partner');
  expect(liveInTable(store.getState().records.shifts)).toMatchObject([
    first.record,
  ]);
  expect(store.getState().toast).toBeNull();
});

test('Undo is withdrawn only once its own record is edited again', async () => {
  const store = await launchStore();
  store.dispatch(commit([aPerson('p')], 'Added'));
  store.dispatch(commit([aShift('2027-03-10')]));
  expect(store.getState().toast.message).toBe('Added');
  store.dispatch(commit([aPerson('p', { name: 'Sister' })]));
  expect(store.getState().toast).toBeNull();
});

test('an edit is later than what it replaces, even if the clock went back', async () => {
  const store = await launchStore();
  jest.useFakeTimers({ now: 5000 });
  store.dispatch(commit([aPerson('p')]));
  jest.setSystemTime(1000);
  store.dispatch(commit([aPerson('p')]));
  expect(person(store).updatedAt).toBe(5001);
});
