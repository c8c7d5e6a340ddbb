import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { knownUntil } from '../../domain/people/known';
import type { Comparison, Pairing, Participant } from '../../types/overlap';
import type { Person } from '../../types/records/rota';
import type { RootState } from '../state';
import { selectPeople, selectPerson, selectRota } from './rotas';
import { selectClock, selectToday, selectWeekStart } from './surroundings';

const PEOPLE_ON_TODAY = 3;

const selectParticipant = createSelector(
  selectPerson,
  selectRota,
  (person, rota): Participant => ({ person: person ?? null, rota }),
);

const selectSetting = createSelector(
  selectToday,
  selectWeekStart,
  selectClock,
  (today, weekStart, clock) => ({ today, weekStart, clock }),
);

const comparisonOf = weakMapMemoize(
  (
    setting: Omit<Comparison, 'party'>,
    ...party: Participant[]
  ): Comparison => ({ ...setting, party }),
);

/** The same object until one of its rotas changes, so its search is not repeated. */
export function selectComparison(
  state: RootState,
  personIds: readonly string[],
): Comparison {
  const others = selectPeople(state)
    .filter(person => personIds.includes(person.id))
    .map(person => selectParticipant(state, person.id));
  return comparisonOf(
    selectSetting(state),
    selectParticipant(state, null),
    ...others,
  );
}

const pairingOf = weakMapMemoize(
  (person: Person, comparison: Comparison): Pairing => ({ person, comparison }),
);

const listOf = weakMapMemoize((...pairings: Pairing[]) => pairings);

/** Today's "Free with" rows. People whose rota has run out make way for the others. */
export function selectNextFreeRows(state: RootState): Pairing[] {
  const hasRunOut = ({ id }: Person) =>
    Number((knownUntil(selectRota(state, id)) ?? '') < selectToday(state));
  return listOf(
    ...[...selectPeople(state)]
      .sort((a, b) => hasRunOut(a) - hasRunOut(b))
      .slice(0, PEOPLE_ON_TODAY)
      .map(person => pairingOf(person, selectComparison(state, [person.id]))),
  );
}
