import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Day } from '../../types/days';

interface CalendarState {
  /** With no day, the calendar follows today. */
  day: Day | null;
  /** The day's sheet is up, where the layout has no other place for the day. */
  dayOpen: boolean;
}

export const calendarSlice = createSlice({
  name: 'calendar',
  initialState: { day: null, dayOpen: false } as CalendarState,
  reducers: {
    dayFocused: (_, { payload }: PayloadAction<Day | null>) => ({
      day: payload,
      dayOpen: false,
    }),
    dayOpened: (_, { payload }: PayloadAction<Day>) => ({
      day: payload,
      dayOpen: true,
    }),
  },
});

export const { dayFocused, dayOpened } = calendarSlice.actions;
