import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { instantOf } from '../../domain/days';
import { liveById } from '../../domain/records/tables';
import type { RootState } from '../state';

export const selectToday = (state: RootState) => state.surroundings.today;

export const selectTime = (state: RootState) => state.surroundings.time;

/** The instant at which the current minute began. */
export const selectMinute = createSelector(
  [selectToday, selectTime],
  instantOf,
  { memoize: lruMemoize },
);

export const selectPreferences = (state: RootState) =>
  liveById(state.records.preferences);

export const selectWeekStart = (state: RootState) =>
  selectPreferences(state)?.weekStart ?? state.surroundings.weekStart;

export const selectClock = (state: RootState) =>
  selectPreferences(state)?.clock ?? state.surroundings.clock;

export const selectCurrency = (state: RootState) =>
  selectPreferences(state)?.currency ?? state.surroundings.currency;
