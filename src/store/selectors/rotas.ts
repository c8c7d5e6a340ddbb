import { createSelector } from '@reduxjs/toolkit';
import { filledInUntil } from '../../domain/people/known';
import { liveById, liveInTable } from '../../domain/records/tables';
import { rotaIn } from '../../domain/shifts/rota';
import type { RotaId } from '../../types/records/rota';
import type { Rota } from '../../types/rota';
import type { RootState } from '../state';
import { selectWeekStart } from './surroundings';

/** In the order in which they were added. */
export const selectPeople = createSelector(
  (state: RootState) => state.records.people,
  people => [...liveInTable(people)].sort((a, b) => a.addedAt - b.addedAt),
);

/** Undefined for the user's own rota. */
export const selectPerson = (state: RootState, personId: RotaId) =>
  personId === null ? undefined : liveById(state.records.people, personId);

function partOfRota<Part extends keyof Rota>(part: Part) {
  return (state: RootState, personId: RotaId) =>
    rotaIn(state.records, personId)[part];
}

/** The same object until that rota changes, so what rules derive from it is kept. */
export const selectRota = createSelector(
  partOfRota('shifts'),
  partOfRota('patterns'),
  partOfRota('gaps'),
  partOfRota('known'),
  partOfRota('personId'),
  (shifts, patterns, gaps, known, personId): Rota => ({
    personId,
    shifts,
    patterns,
    gaps,
    known,
  }),
);

export const selectOwnRota = (state: RootState) => selectRota(state, null);

export const selectHasOwnShifts = (state: RootState) =>
  !!filledInUntil(selectOwnRota(state), selectWeekStart(state));
