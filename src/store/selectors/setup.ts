import { createSelector } from '@reduxjs/toolkit';
import { enteredDuties } from '../../domain/setup/entered';
import { selectOwnRota } from './rotas';
import { selectToday } from './surroundings';

export const selectEnteredDuties = createSelector(
  selectOwnRota,
  selectToday,
  enteredDuties,
);
