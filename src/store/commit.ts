import { reversalOf } from '../domain/records/changes';
import { automaticEntries, restored, userEntries } from '../domain/sync/writes';
import type { Change } from '../types/records';
import { recordsCommitted } from './slices/records';
import type { Thunk } from './state';

/**
 * The one way in which the user's records change. With `undoMessage`, a toast
 * shows it and offers Undo.
 */
export function commit(
  changes: readonly Change[],
  undoMessage?: string,
): Thunk {
  return (dispatch, getState) => {
    if (changes.length === 0) {
      return;
    }
    const { records } = getState();
    dispatch(
      recordsCommitted({
        entries: userEntries(records, changes, Date.now()),
        undo: undoMessage
          ? { message: undoMessage, reversal: reversalOf(records, changes) }
          : undefined,
      }),
    );
  };
}

/**
 * For what the app writes by itself. Stamped just after the version that it
 * replaces, it loses to anything a user does to that record on any device.
 */
export function commitAutomatic(changes: readonly Change[]): Thunk {
  return (dispatch, getState) => {
    if (changes.length > 0) {
      const entries = automaticEntries(getState().records, changes, Date.now());
      dispatch(recordsCommitted({ entries }));
    }
  };
}

/** For a backup that replaces everything. Each record that is put keeps the file's `updatedAt`. */
export function commitRestore(changes: readonly Change[]): Thunk {
  return (dispatch, getState) => {
    const update = restored(getState().records, changes, Date.now());
    dispatch(recordsCommitted(update));
  };
}

export function undoLastChange(): Thunk {
  return (dispatch, getState) => {
    dispatch(commit(getState().toast?.reversal ?? []));
  };
}
