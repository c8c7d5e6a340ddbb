import { createAction, isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { NO_RECORDS, withEntries } from '../../domain/records/tables';
import { erased } from '../../domain/sync/leaving';
import type { Change, Entry, Records } from '../../types/records';
import type { SyncUpdate } from '../../types/sync';

interface UndoOffer {
  message: string;
  reversal: Change[];
}

/** Records read from the device. */
export const recordsOpened = createAction<{ entries: Entry[] }>(
  'records/opened',
);

/** One user action, saved whole or not at all. */
export const recordsCommitted = createAction<SyncUpdate & { undo?: UndoOffer }>(
  'records/committed',
);

/** Records from the cloud, and sync's own notes. None of it is queued for sending. */
export const recordsSynced = createAction<SyncUpdate>('records/synced');

/** The user's data leaves the device. `onSaved` hears whether storage took the change. */
export const recordsErased = createAction<{ onSaved(ok: boolean): void }>(
  'records/erased',
);

const isUpdate = isAnyOf(recordsCommitted, recordsSynced);

/** Not a `createSlice`: Immer would walk and freeze years of records. */
export function recordsReducer(
  records: Records = NO_RECORDS,
  action: UnknownAction,
): Records {
  if (isUpdate(action)) {
    return withEntries(records, action.payload.entries, action.payload.removed);
  }
  if (recordsErased.match(action)) {
    return erased(records);
  }
  return recordsOpened.match(action)
    ? withEntries(records, action.payload.entries)
    : records;
}
