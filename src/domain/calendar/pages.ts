import type { MonthPage } from '../../types/calendar';
import { addMonths } from '../days';

const OTHER_ROTAS = 3;

/**
 * A month of a rota, then those most likely to be asked for next: the months
 * either side, the user's own rota, and the rotas whose chips are nearest.
 */
export function pagesAround(
  { personId, month }: MonthPage,
  personIds: readonly string[],
): MonthPage[] {
  const place = personId === null ? -1 : personIds.indexOf(personId);
  const distance = (id: string) => Math.abs(personIds.indexOf(id) - place);
  const nearest = [...personIds].sort((a, b) => distance(a) - distance(b));
  return [
    ...[0, 1, -1].map(count => ({ personId, month: addMonths(month, count) })),
    ...[null, ...nearest]
      .filter(id => id !== personId)
      .slice(0, OTHER_ROTAS)
      .map(id => ({ personId: id, month })),
  ];
}

/** Gives each newcomer the seat of a page that is no longer wanted, or else a new one. */
export function seated<Page>(
  seats: readonly Page[],
  newcomers: readonly Page[],
  wanted: readonly Page[],
): Page[] {
  const next = [...seats];
  for (const page of newcomers.filter(each => !seats.includes(each))) {
    const vacant = next.findIndex(each => !wanted.includes(each));
    next[vacant < 0 ? next.length : vacant] = page;
  }
  return next;
}
