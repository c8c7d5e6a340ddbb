import { createSelector } from '@reduxjs/toolkit';
import { choiceAmong } from '../../domain/calendar/choice';
import { liveById } from '../../domain/records/tables';
import type { RootState } from '../state';
import { selectPeople } from './rotas';
import { selectToday } from './surroundings';

export const selectFocusedDay = (state: RootState) =>
  state.calendar.day ?? selectToday(state);

export const selectIsDayOpen = (state: RootState) => state.calendar.dayOpen;

export const selectCalendarChoice = createSelector(
  (state: RootState) => liveById(state.records.calendarChoice),
  selectPeople,
  choiceAmong,
);
