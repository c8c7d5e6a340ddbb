import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Day } from '../../types/days';

export const calendarSlice = createSlice({
  name: 'calendar',
  /** With no day, the calendar follows today. */
  initialState: { day: null as Day | null },
  reducers: {
    dayFocused(calendar, action: PayloadAction<Day | null>) {
      calendar.day = action.payload;
    },
  },
});

export const { dayFocused } = calendarSlice.actions;
