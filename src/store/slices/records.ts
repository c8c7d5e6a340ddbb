import { createAction, isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { NO_RECORDS, withEntries } from '../../domain/records/tables';
import type { Change, Entry, Records } from '../../types/records';

export interface UndoOffer {
  message: string;
  reversal: Change[];
}

/** Records read from the device. */
export const recordsOpened = createAction<{ entries: Entry[] }>(
  'records/opened',
);

/** One user action, saved whole or not at all. */
export const recordsCommitted = createAction<{
  entries: Entry[];
  undo?: UndoOffer;
}>('records/committed');

const carriesEntries = isAnyOf(recordsOpened, recordsCommitted);

/** Not a `createSlice`: Immer would walk and freeze years of records. */
export function recordsReducer(
  records: Records = NO_RECORDS,
  action: UnknownAction,
): Records {
  return carriesEntries(action)
    ? withEntries(records, action.payload.entries)
    : records;
}
