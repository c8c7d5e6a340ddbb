import { reversalOf, stamped } from '../domain/records/changes';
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
        entries: stamped(records, changes, Date.now()),
        undo: undoMessage
          ? { message: undoMessage, reversal: reversalOf(records, changes) }
          : undefined,
      }),
    );
  };
}

export function undoLastChange(): Thunk {
  return (dispatch, getState) => {
    dispatch(commit(getState().toast?.reversal ?? []));
  };
}
