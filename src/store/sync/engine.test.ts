import { launchStore } from '../../../test/support/services';
import { CloudRefusal } from '../../services/cloudRecords';
import { selectSyncStatus } from '../selectors/sync';
import { foregrounded } from '../slices/surroundings';
import { syncStarted, syncStopped } from '../slices/sync';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a refused listener is tried less and less often, and on return to the app, until it is let in', async () => {
  let refusing = true;
  let tries = 0;
  const cloud = {
    uid: 'uid',
    serverTime: async () => Date.now(),
    count: async () => 0,
    watch(collection, _, { onCurrent, onEnded }) {
      tries += collection === 'shifts' ? 1 : 0;
      const answer = () =>
        refusing ? onEnded(new CloudRefusal()) : onCurrent([]);
      const answering = setTimeout(answer, 50);
      return () => clearTimeout(answering);
    },
  };
  const store = await launchStore();
  store.dispatch(syncStarted(cloud));
  await jest.advanceTimersByTimeAsync(120_000);
  expect(tries).toBe(8);
  expect(selectSyncStatus(store.getState())).toBe('notSynced');

  store.dispatch(foregrounded());
  await jest.advanceTimersByTimeAsync(100);
  expect(tries).toBe(9);

  refusing = false;
  await jest.advanceTimersByTimeAsync(31_000);
  expect(selectSyncStatus(store.getState())).toBe('synced');
  store.dispatch(syncStopped());
});
