import type { Day } from '../../types/days';
import type { Person } from '../../types/records/rota';
import type { Rota } from '../../types/rota';
import { dayAt, daysBetween, earlierOf } from '../days';
import { dayAndMonth, distanceInWords, shortDay } from '../dayWords';
import { knownUntil, lastUpdatedAt, OPEN_ENDED } from './known';

/** "Known up to Sun 14 Mar" */
export function knownInWords(rota: Rota, today: Day): string {
  const until = knownUntil(rota);
  if (!until) {
    return 'No rota yet';
  }
  return until === OPEN_ENDED
    ? 'Repeats with no end date'
    : `Known up to ${shortDay(until, today)}`;
}

/** "Updated yesterday", "Updated 2 Feb", or undefined for an empty rota. */
export function updatedInWords(
  person: Person,
  rota: Rota,
  today: Day,
): string | undefined {
  const instant = lastUpdatedAt(person, rota, today);
  if (!instant) {
    return undefined;
  }
  const day = earlierOf(dayAt(instant), today);
  const isRecent = daysBetween(day, today) < 14;
  return `Updated ${(isRecent ? distanceInWords : dayAndMonth)(day, today)}`;
}

/** How far a rota goes and how fresh it is, on a line each. */
export function standingInWords(
  person: Person,
  rota: Rota,
  today: Day,
): string {
  const known = knownInWords(rota, today);
  const updated = updatedInWords(person, rota, today);
  return updated ? `${known}\n${updated}` : known;
}

/** The message behind "Ask for more". It leaves out the name, which is the user's own for them. */
export function requestForMore(rota: Rota, today: Day): string {
  const until = knownUntil(rota);
  const ask =
    until && until !== OPEN_ENDED
      ? `I have your rota up to ${shortDay(until, today)}. Could you send me the weeks after that?`
      : 'Could you send me your latest rota?';
  return `${ask} If you use Rotapenny, share it from Calendar.`;
}
