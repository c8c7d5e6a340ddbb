import type { RootState } from '../state';
import { selectSyncedUid } from './sync';

/** Null when signed out, and undefined until that is known. */
export const selectUser = (state: RootState) => state.account.user;

/** The session ended without the user signing out on this device. */
export const selectSessionLost = (state: RootState) =>
  selectUser(state) === null && selectSyncedUid(state) !== undefined;

export const selectAccountTask = (state: RootState) => state.account.task;
