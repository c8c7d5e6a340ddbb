import type { Day, DayRange } from '../../types/days';
import type { Comparison } from '../../types/overlap';
import type { Person } from '../../types/records/rota';
import { addDays, weekdayOf } from '../days';
import { filledInUntil, knownUntil } from '../people/known';
import { rememberBy } from '../remember';
import { freeDaysIn } from './verdict';

/** Two open-ended patterns may never line up, so the search has an end of its own. */
export const SEARCH_WEEKS = 26;

const DAYS_OFFERED = 3;
const SATURDAY = 6;

/** How far one rota goes. `until` is undefined for an empty one. */
interface Reach {
  person: Person | null;
  until: Day | undefined;
}

interface NextFree {
  /** Up to three, from today on. */
  days: Day[];
  /** A Saturday and its Sunday, both free. */
  weekend: DayRange | undefined;
  /** Found three days and a weekend. */
  complete: boolean;
  /** The rota that runs out first, where that is what ends the search. */
  stoppedBy: Reach | undefined;
}

function shortestReach({ party, weekStart }: Comparison): Reach {
  return party
    .map(({ person, rota }) => ({
      person,
      until: person ? knownUntil(rota) : filledInUntil(rota, weekStart),
    }))
    .reduce((a, b) => ((b.until ?? '') < (a.until ?? '') ? b : a));
}

function firstWeekend(free: readonly Day[]): DayRange | undefined {
  return free
    .filter(day => weekdayOf(day) === SATURDAY)
    .map(from => ({ from, to: addDays(from, 1) }))
    .find(weekend => free.includes(weekend.to));
}

export const nextFreeTogether = rememberBy(
  (comparison: Comparison): NextFree => {
    const { party, today } = comparison;
    const horizon = addDays(today, SEARCH_WEEKS * 7);
    const reach = shortestReach(comparison);
    const stoppedBy = (reach.until ?? '') < horizon ? reach : undefined;
    const to = stoppedBy ? stoppedBy.until : horizon;
    const free =
      to && to >= today ? freeDaysIn(party, { from: today, to }) : [];
    const weekend = firstWeekend(free);
    return {
      days: free.slice(0, DAYS_OFFERED),
      weekend,
      complete: free.length >= DAYS_OFFERED && weekend !== undefined,
      stoppedBy,
    };
  },
);
