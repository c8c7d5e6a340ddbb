import type { Showing } from '../../types/calendar';
import type { Person } from '../../types/records/rota';

const FIRST_SHOWING: Showing = {
  view: 'month',
  personId: null,
  overlap: false,
  comparedIds: [],
};

/**
 * A choice, less anyone who has been removed. The stored one keeps them, so
 * that Undo brings their rota back on screen.
 */
export function choiceAmong(
  choice: Showing | undefined,
  people: readonly Pick<Person, 'id'>[],
): Showing {
  const { view, personId, overlap, comparedIds } = choice ?? FIRST_SHOWING;
  const ids = people.map(person => person.id);
  const compared = comparedIds.filter(id => ids.includes(id));
  return {
    view,
    personId: ids.find(id => id === personId) ?? null,
    overlap: overlap && compared.length > 0,
    comparedIds: compared,
  };
}

/** Overlap opens on the person on screen, or else on whoever was compared last. */
export function firstCompared(
  { personId, comparedIds }: Showing,
  people: readonly Pick<Person, 'id'>[],
): string[] {
  if (personId !== null && !comparedIds.includes(personId)) {
    return [personId];
  }
  return comparedIds.length > 0
    ? comparedIds
    : people.slice(0, 1).map(person => person.id);
}

/**
 * What a tap on a rota's chip changes. In Overlap a chip joins or leaves the
 * comparison, and one rota left alone is shown by itself. The user is in every
 * comparison, so their own chip leads back to their rota.
 */
export function afterChipTap(
  { overlap, comparedIds }: Showing,
  personId: Showing['personId'],
): Partial<Showing> {
  if (!overlap || personId === null) {
    return { personId, overlap: false };
  }
  const others = comparedIds.filter(id => id !== personId);
  if (others.length === 0) {
    return { personId: null, overlap: false };
  }
  const wasCompared = others.length < comparedIds.length;
  return { comparedIds: wasCompared ? others : [...others, personId] };
}
