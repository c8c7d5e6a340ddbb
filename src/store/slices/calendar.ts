import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MonthPage } from '../../types/calendar';
import type { Day } from '../../types/days';

interface CalendarState {
  /** With no day, the calendar follows today. */
  day: Day | null;
  /** The day's sheet is up, where the layout has no other place for the day. */
  dayOpen: boolean;
  /** Where the control that was last touched leads. */
  expected?: MonthPage;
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
    pageExpected(calendar, { payload }: PayloadAction<MonthPage>) {
      calendar.expected = payload;
    },
  },
});

export const { dayFocused, dayOpened, pageExpected } = calendarSlice.actions;
