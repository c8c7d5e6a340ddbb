import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Change, Entry } from '../../types/records';
import { recordsCommitted } from './records';
import { foregrounded } from './surroundings';

interface Toast {
  message: string;
  reversal?: Change[];
  /** It confirms a change, so it is held back until storage has taken that. */
  unsaved?: boolean;
}

function touches(entries: Entry[], reversal: Change[] = []): boolean {
  const written = new Set(entries.map(e => `${e.kind}/${e.record.id}`));
  return reversal.some(c => written.has(`${c.kind}/${c.record.id}`));
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    toastShown: (_, action: PayloadAction<string>) => ({
      message: action.payload,
    }),
    toastHeld: (_, action: PayloadAction<string>) => ({
      message: action.payload,
      unsaved: true,
    }),
    toastReleased: toast => toast && { ...toast, unsaved: false },
    toastDismissed: () => null,
  },
  extraReducers: builder => {
    builder.addCase(recordsCommitted, (toast, { payload }) => {
      if (payload.undo) {
        return { ...payload.undo, unsaved: true };
      }
      // Undoing after a later edit to the same record would lose that edit.
      return toast && touches(payload.entries, toast.reversal) ? null : toast;
    });
    // Timers stop in the background, so an Undo could otherwise wait for days.
    builder.addCase(foregrounded, toast => (toast?.reversal ? null : toast));
  },
});

export const { toastShown, toastHeld, toastReleased, toastDismissed } =
  toastSlice.actions;
