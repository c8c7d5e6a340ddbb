import { tiesToAccount } from '../../domain/sync/leaving';
import type { Parting } from '../../types/account';
import { selectSyncLink } from '../selectors/sync';
import { recordsErased, recordsSynced } from '../slices/records';
import { syncStopped } from '../slices/sync';
import { toastDismissed } from '../slices/toast';
import type { Thunk } from '../state';

/** Takes the user's data off this device. Nothing is marked deleted, so the cloud keeps it. */
export function eraseDevice(): Thunk<Promise<void>> {
  return async dispatch => {
    dispatch(toastDismissed());
    const ok = await new Promise<boolean>(onSaved => {
      dispatch(recordsErased({ onSaved }));
    });
    if (!ok) {
      throw new Error('Storage refused to erase the records');
    }
  };
}

export function noteSignedIn(signedIn: boolean): Thunk {
  return (dispatch, getState) => {
    const link = selectSyncLink(getState());
    if (link && link.signedIn !== signedIn) {
      const record = { ...link, signedIn };
      dispatch(recordsSynced({ entries: [{ kind: 'syncLink', record }] }));
    }
  };
}

/** Kept data stays bound to the account, so that signing in again carries on from here. */
export function leaveAccount(parting: Parting): Thunk<Promise<void>> {
  return async dispatch => {
    dispatch(syncStopped());
    if (parting === 'clear') {
      await dispatch(eraseDevice());
    } else {
      dispatch(noteSignedIn(false));
    }
  };
}

/** For an account that no longer exists. */
export function forgetAccount(parting: Parting): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(leaveAccount(parting));
    const removed = tiesToAccount(getState().records);
    dispatch(recordsSynced({ entries: [], removed }));
  };
}
