import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CloudRecords } from '../../services/cloudRecords';
import type { SyncAnswer, SyncProgress, SyncQuestion } from '../../types/sync';

export interface SyncState {
  /** Whose records are being synced, if anybody's. */
  uid: string | null;
  connection: 'connecting' | 'online' | 'offline' | 'refused';
  /** How many of the outbox's records the cloud would not take. */
  refusedCount: number;
  needsUpdate: boolean;
  progress: SyncProgress | null;
  question: SyncQuestion | null;
}

const initialState: SyncState = {
  uid: null,
  connection: 'connecting',
  refusedCount: 0,
  needsUpdate: false,
  progress: null,
  question: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted: (_, { payload }: PayloadAction<CloudRecords>) => ({
      ...initialState,
      uid: payload.uid,
    }),
    syncStopped: () => initialState,
    syncRetried(sync) {
      sync.refusedCount = 0;
      if (sync.connection === 'refused') {
        sync.connection = 'connecting';
      }
    },
    syncReported(sync, { payload }: PayloadAction<Partial<SyncState>>) {
      Object.assign(sync, payload);
    },
    syncAnswered(sync, _: PayloadAction<SyncAnswer>) {
      sync.question = null;
    },
  },
});

export const {
  syncStarted,
  syncStopped,
  syncRetried,
  syncReported,
  syncAnswered,
} = syncSlice.actions;
