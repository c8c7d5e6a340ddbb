import type { Session } from '../../services/cloud';
import { selectSessionLost } from '../selectors/account';
import { userChanged } from '../slices/account';
import { opened } from '../slices/saving';
import { syncStarted, syncStopped } from '../slices/sync';
import { toastShown } from '../slices/toast';
import type { ListenerKit } from '../state';

const AFTER_FIRST_SCREEN_MS = 250;

/**
 * Follows the cloud's session, and runs sync for as long as there is one.
 * Returns the way to begin without waiting for the first screen.
 */
export function keepSignedIn({
  listen,
  dispatch,
  getState,
  services: { cloud },
}: ListenerKit) {
  let begun = false;

  function follow(session: Session | null) {
    dispatch(session ? syncStarted(session.records) : syncStopped());
    dispatch(userChanged(session?.user ?? null));
    if (selectSessionLost(getState())) {
      dispatch(toastShown('You’ve been signed out. See Account in Settings.'));
    }
  }

  function begin() {
    if (!begun) {
      begun = true;
      cloud?.watchSession(follow);
    }
  }

  if (cloud) {
    listen({
      actionCreator: opened,
      effect: async (_, { delay }) => {
        await delay(AFTER_FIRST_SCREEN_MS);
        begin();
      },
    });
  }
  return begin;
}
