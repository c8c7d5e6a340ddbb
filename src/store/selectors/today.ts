import { createSelector } from '@reduxjs/toolkit';
import { outlookOf } from '../../domain/today/outlook';
import { selectOwnRota } from './rotas';
import { selectTime, selectToday } from './surroundings';

export const selectOutlook = createSelector(
  selectOwnRota,
  selectToday,
  selectTime,
  outlookOf,
);
