import type { MonthPage } from '../../types/calendar';
import { addMonths } from '../days';

const OTHER_ROTAS = 3;

/**
 * A month of a rota, then those most likely to be asked for next: the month
 * after, the user's own rota, the rotas whose chips are nearest, and the month before.
 */
export function pagesAround(
  { personId, month }: MonthPage,
  personIds: readonly string[],
): MonthPage[] {
  const place = personId === null ? -1 : personIds.indexOf(personId);
  const distance = (id: string) => Math.abs(personIds.indexOf(id) - place);
  const nearest = [...personIds].sort((a, b) => distance(a) - distance(b));
  return [
    { personId, month },
    { personId, month: addMonths(month, 1) },
    ...[null, ...nearest]
      .filter(id => id !== personId)
      .slice(0, OTHER_ROTAS)
      .map(id => ({ personId: id, month })),
    { personId, month: addMonths(month, -1) },
  ];
}

/** Gives the newcomer the seat of a page that is no longer wanted, or else a new one. */
export function seated<Page>(
  seats: Page[],
  newcomer: Page,
  wanted: readonly Page[],
): Page[] {
  if (seats.includes(newcomer)) {
    return seats;
  }
  const leaver = seats.find(page => !wanted.includes(page));
  return leaver
    ? seats.map(page => (page === leaver ? newcomer : page))
    : [...seats, newcomer];
}
