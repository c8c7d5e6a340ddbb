import { createSelector } from '@reduxjs/toolkit';
import { monthOf, monthRange } from '../../domain/days';
import {
  paydayAfter,
  paydaysIn,
  type Payday,
} from '../../domain/paydays/paydays';
import { liveById } from '../../domain/records/tables';
import type { Day, Month } from '../../types/days';
import type { RootState } from '../state';
import { selectToday } from './surroundings';

const NO_PAYDAYS: readonly Payday[] = [];

export const selectPaySchedule = (state: RootState) =>
  liveById(state.records.paySchedule);

export const selectNextPayday = createSelector(
  selectPaySchedule,
  selectToday,
  (schedule, today) => schedule && paydayAfter(schedule, today),
);

export const selectMonthPaydays = createSelector(
  selectPaySchedule,
  (_: RootState, month: Month) => month,
  (schedule, month) =>
    schedule ? paydaysIn(schedule, monthRange(month)) : NO_PAYDAYS,
);

export const selectPaydayOn = (state: RootState, day: Day) =>
  selectMonthPaydays(state, monthOf(day)).find(({ date }) => date === day);
