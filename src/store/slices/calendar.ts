import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MonthPage } from '../../types/calendar';
import type { Day } from '../../types/days';
import { surroundingsRead } from './surroundings';

interface CalendarState {
  /** With no day, the calendar follows today. */
  day: Day | null;
  /** The day's sheet is up, where the layout has no other place for the day. */
  dayOpen: boolean;
  /** Where the control that was last touched leads. */
  expected?: MonthPage;
  /** The date when the clock was last read. */
  readOn?: Day;
}

export const calendarSlice = createSlice({
  name: 'calendar',
  initialState: { day: null, dayOpen: false } as CalendarState,
  reducers: {
    dayFocused: ({ readOn }, { payload }: PayloadAction<Day | null>) => ({
      day: payload,
      dayOpen: false,
      readOn,
    }),
    dayOpened: ({ readOn }, { payload }: PayloadAction<Day>) => ({
      day: payload,
      dayOpen: true,
      readOn,
    }),
    pageExpected(calendar, { payload }: PayloadAction<MonthPage>) {
      calendar.expected = payload;
    },
  },
  // A phone keeps the app alive for weeks, so a new day lets go of a day gone by.
  extraReducers: builder =>
    builder.addCase(surroundingsRead, (calendar, { payload: { today } }) => {
      const { day, dayOpen, readOn = today } = calendar;
      if (readOn !== today && day && day < today && !dayOpen) {
        calendar.day = null;
      }
      calendar.readOn = today;
    }),
});

export const { dayFocused, dayOpened, pageExpected } = calendarSlice.actions;
