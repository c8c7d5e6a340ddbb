import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { recordsCommitted } from './records';

type OpenFault = 'unreadable' | 'newerFormat';

interface Saving {
  stage: 'opening' | 'open' | OpenFault;
  /** The storage keys of damaged pages that the user has yet to acknowledge. */
  damagedKeys: string[];
  lastSaveFailed: boolean;
  /** The user has put the warning away. Their next edit brings it back. */
  failureSeen: boolean;
}

const initialState: Saving = {
  stage: 'opening',
  damagedKeys: [],
  lastSaveFailed: false,
  failureSeen: false,
};

export const savingSlice = createSlice({
  name: 'saving',
  initialState,
  reducers: {
    openRequested(saving) {
      saving.stage = saving.stage === 'open' ? 'open' : 'opening';
    },
    opened(saving, action: PayloadAction<string[]>) {
      saving.stage = 'open';
      saving.damagedKeys = action.payload;
    },
    openFailed(saving, action: PayloadAction<OpenFault>) {
      saving.stage = action.payload;
    },
    damageAcknowledged(saving) {
      saving.damagedKeys = [];
    },
    saveRequested() {},
    saved(saving) {
      saving.lastSaveFailed = false;
      saving.failureSeen = false;
    },
    saveFailed(saving) {
      saving.lastSaveFailed = true;
    },
    failureAcknowledged(saving) {
      saving.failureSeen = true;
    },
  },
  extraReducers: builder => {
    builder.addCase(recordsCommitted, saving => {
      saving.failureSeen = false;
    });
  },
});

export const {
  openRequested,
  opened,
  openFailed,
  damageAcknowledged,
  saveRequested,
  saved,
  saveFailed,
  failureAcknowledged,
} = savingSlice.actions;
