import type { Day } from '../../types/days';
import type { Comparison } from '../../types/overlap';
import { distanceInWords, shortDay } from '../dayWords';
import { filledInUntil, OPEN_ENDED } from '../people/known';
import { rotaName } from '../shifts/dutyWords';
import { nextFreeTogether, SEARCH_WEEKS } from './nextFree';

/** Says how far the user's rota is filled in, where `day` lies past that. */
export function filledInNote(
  { party, weekStart, today }: Comparison,
  day: Day,
): string | undefined {
  const until = party[0] && filledInUntil(party[0].rota, weekStart);
  if (!until) {
    return 'Your rota has no shifts yet.';
  }
  return day > until
    ? `Your rota is filled in up to ${shortDay(until, today)}.`
    : undefined;
}

/** `theirs` stands in for a name that has been given already. */
function stopInWords(
  comparison: Comparison,
  theirs?: string,
): string | undefined {
  const { stoppedBy } = nextFreeTogether(comparison);
  if (!stoppedBy) {
    return undefined;
  }
  const { person, until } = stoppedBy;
  if (!person) {
    return filledInNote(comparison, OPEN_ENDED);
  }
  const rota = theirs ?? rotaName(person);
  return until
    ? `${rota} is known up to ${shortDay(until, comparison.today)}.`
    : `${rota} has no days yet.`;
}

/** What the search did not find and why it stopped, and how far the user's rota goes. */
export function searchNote(comparison: Comparison): string {
  const { days, weekend, complete, stoppedBy } = nextFreeTogether(comparison);
  const mine = filledInNote(comparison, OPEN_ENDED);
  if (complete) {
    return mine ?? '';
  }
  if (stoppedBy && !stoppedBy.person && !stoppedBy.until) {
    return `${mine} Until you add some, you count as free every day.`;
  }
  const missing = weekend ? 'No more days' : 'No whole weekend';
  const lack = days.length === 0 ? 'No free day' : missing;
  const sentences = new Set([
    stoppedBy
      ? `${lack} so far.`
      : `${lack} in the next ${SEARCH_WEEKS} weeks.`,
    stopInWords(comparison),
    mine,
  ]);
  return [...sentences].filter(Boolean).join(' ');
}

/** "Mon 22 Mar · in 12 days", or why there is no such day. */
export function nextFreeInWords(comparison: Comparison): string {
  const { today } = comparison;
  const {
    days: [day],
    stoppedBy,
  } = nextFreeTogether(comparison);
  if (day) {
    return `${shortDay(day, today)} · ${distanceInWords(day, today)}`;
  }
  const stop = stopInWords(comparison, 'Their rota');
  if (!stop) {
    return `No day in the next ${SEARCH_WEEKS} weeks`;
  }
  return stoppedBy?.until ? `No day so far. ${stop}` : stop;
}
