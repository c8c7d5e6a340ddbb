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
  /** The user closed the question without answering it. */
  isPutOff: boolean;
}

const initialState: SyncState = {
  uid: null,
  connection: 'connecting',
  refusedCount: 0,
  needsUpdate: false,
  progress: null,
  question: null,
  isPutOff: false,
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
      sync.isPutOff = false;
    },
    questionPutOff(sync) {
      sync.isPutOff = true;
    },
    questionTakenUp(sync) {
      sync.isPutOff = false;
    },
  },
});

export const {
  syncStarted,
  syncStopped,
  syncRetried,
  syncReported,
  syncAnswered,
  questionPutOff,
  questionTakenUp,
} = syncSlice.actions;
