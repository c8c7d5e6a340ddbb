import { selectUser } from '../selectors/account';
import { selectSyncedUid, selectSyncStatus } from '../selectors/sync';
import { syncStarted } from '../slices/sync';
import type { ListenerKit, RootState } from '../state';

const isAtRest = (state: RootState) =>
  selectUser(state) !== undefined && selectSyncStatus(state) !== 'waiting';

/**
 * Waits until sync has caught up, or has found that it cannot.
 * Gives false at once on a device that does not sync.
 */
export async function syncOnce(
  { listen, dispatch, getState, services: { cloud } }: ListenerKit,
  followSession: () => void,
): Promise<boolean> {
  const uid = selectSyncedUid(getState());
  if (!cloud || !uid) {
    return false;
  }
  const session = cloud.session();
  if (session && getState().sync.uid === uid) {
    // A suspended app wakes with its old status, and listeners that have heard nothing since.
    dispatch(syncStarted(session.records));
  }
  followSession();
  if (!isAtRest(getState())) {
    await new Promise<void>(resolve => {
      listen({
        predicate: (_, state) => isAtRest(state),
        effect: (_, { unsubscribe }) => {
          unsubscribe();
          resolve();
        },
      });
    });
  }
  return true;
}
