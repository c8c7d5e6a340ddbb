import {
  DELETION_TROUBLES,
  SIGN_OUT_TROUBLE,
  signInTrouble,
} from '../../domain/account/troubleWords';
import type { Cloud } from '../../services/cloud';
import type { Parting, Provider } from '../../types/account';
import { selectAccountTask } from '../selectors/account';
import { selectSyncedUid } from '../selectors/sync';
import { taskChanged, type AccountTask } from '../slices/account';
import { syncStarted, syncStopped } from '../slices/sync';
import { toastShown } from '../slices/toast';
import type { AppDispatch, Thunk } from '../state';
import { forgetAccount, leaveAccount } from './sync';

/** Settles with a message for the user if something went wrong. */
export type Attempt = Thunk<Promise<string | undefined>>;

/** One task at a time, so that a double tap opens one prompt. */
function attempt(
  task: AccountTask,
  run: (cloud: Cloud, dispatch: AppDispatch) => Promise<string | undefined>,
): Attempt {
  return async (dispatch, getState, { cloud }) => {
    if (!cloud || selectAccountTask(getState())) {
      return undefined;
    }
    dispatch(taskChanged(task));
    try {
      return await run(cloud, dispatch);
    } finally {
      dispatch(taskChanged(null));
    }
  };
}

function resumeSync(): Thunk {
  return (dispatch, _, { cloud }) => {
    const session = cloud?.session();
    if (session) {
      dispatch(syncStarted(session.records));
    }
  };
}

/** Data that never joined the deleted account stays tied to the one that it came from. */
function leaveDeleted(
  uid: string | undefined,
  parting: Parting,
): Thunk<Promise<void>> {
  return (dispatch, getState) => {
    const joined = selectSyncedUid(getState()) === uid;
    return dispatch(joined ? forgetAccount(parting) : leaveAccount(parting));
  };
}

export function signIn(provider: Provider): Attempt {
  return attempt(provider, async cloud => {
    const outcome = await cloud.signIn(provider);
    return outcome === 'done' || outcome === 'cancelled'
      ? undefined
      : signInTrouble(provider, outcome);
  });
}

export function signOut(parting: Parting): Attempt {
  return attempt('signOut', async (cloud, dispatch) => {
    try {
      await dispatch(leaveAccount(parting));
      await cloud.signOut();
    } catch {
      dispatch(resumeSync());
      return SIGN_OUT_TROUBLE;
    }
    dispatch(toastShown('Signed out'));
    return undefined;
  });
}

export function deleteCloudAccount(parting: Parting): Attempt {
  return attempt('delete', async (cloud, dispatch) => {
    const uid = cloud.session()?.user.uid;
    // An upload during the deletion would outlive it.
    dispatch(syncStopped());
    const outcome = await cloud.deleteAccount();
    if (outcome !== 'done') {
      dispatch(resumeSync());
      return outcome === 'cancelled' ? undefined : DELETION_TROUBLES[outcome];
    }
    try {
      await dispatch(leaveDeleted(uid, parting)).finally(() => cloud.signOut());
    } catch {
      return DELETION_TROUBLES.device;
    }
    dispatch(toastShown('Your account has been deleted'));
    return undefined;
  });
}
