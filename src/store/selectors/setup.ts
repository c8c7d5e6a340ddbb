import { createSelector } from '@reduxjs/toolkit';
import { enteredDuties } from '../../domain/setup/entered';
import type { RootState } from '../state';
import { selectRota } from './rotas';
import { selectToday } from './surroundings';

export const selectEnteredDuties = createSelector(
  (state: RootState) => selectRota(state, null),
  selectToday,
  enteredDuties,
);
