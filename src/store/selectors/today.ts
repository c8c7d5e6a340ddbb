import { createSelector } from '@reduxjs/toolkit';
import { liveOnPage } from '../../domain/records/tables';
import { outlookOf } from '../../domain/today/outlook';
import type { Shelf, Stamped } from '../../types/records/kind';
import type { RootState } from '../state';
import { selectRota } from './rotas';
import { selectTime, selectToday } from './surroundings';

const selectOwnRota = (state: RootState) => selectRota(state, null);

function holdsAny(shelf: Shelf<Stamped> = {}): boolean {
  return Object.values(shelf).some(page => liveOnPage(page).length > 0);
}

export const selectOutlook = createSelector(
  selectOwnRota,
  selectToday,
  selectTime,
  outlookOf,
);

export const selectHasOwnShifts = createSelector(
  selectOwnRota,
  rota => holdsAny(rota.shifts) || holdsAny(rota.patterns),
);
