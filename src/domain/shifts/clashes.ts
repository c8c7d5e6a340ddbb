import type { Day } from '../../types/days';
import type { Duty } from '../../types/records/rota';
import type { Rota, RotaShift } from '../../types/rota';
import { addDays, DAY_MINUTES, daysBetween } from '../days';
import { shortDay } from '../dayWords';
import { counted } from '../words';
import { clockSpan, isSameDuty } from './duty';
import { shiftsIn } from './rota';

type DatedDuty = Duty & { date: Day; id?: string };

/** No duty runs into more than two later days. */
const LONGEST_REACH = 2;

/**
 * The rota's other shifts that share some time with this one, last night's
 * included. One that starts as another finishes does not.
 */
export function overlappingShifts(rota: Rota, shift: DatedDuty): RotaShift[] {
  const span = clockSpan(shift);
  if (!span) {
    return [];
  }
  const nearby = {
    from: addDays(shift.date, -LONGEST_REACH),
    to: addDays(shift.date, shift.midnights),
  };
  return shiftsIn(rota, nearby).filter(other => {
    const theirs = clockSpan(other);
    const lag = daysBetween(shift.date, other.date) * DAY_MINUTES;
    return (
      other.id !== shift.id &&
      theirs !== undefined &&
      theirs.from + lag < span.to &&
      span.from < theirs.to + lag
    );
  });
}

/** What a duty would overlap on these dates, once it has taken the place of `replaced`. */
export function foreseenOverlaps(
  rota: Rota,
  duty: Duty,
  dates: readonly Day[],
  replaced?: RotaShift,
): DatedDuty[] {
  const span = clockSpan(duty);
  const runsInto = (earlier: Day, date: Day) =>
    !!span &&
    earlier < date &&
    daysBetween(earlier, date) * DAY_MINUTES + span.from < span.to;
  return dates.flatMap((date): DatedDuty[] => [
    ...overlappingShifts(rota, { ...duty, date, id: replaced?.id }).filter(
      other => other.date !== date || !isSameDuty(other, duty),
    ),
    ...(dates.some(earlier => runsInto(earlier, date))
      ? [{ ...duty, date }]
      : []),
  ]);
}

/** "Overlaps ICU on Sun 14 Mar and 2 other shifts", or undefined for none. */
export function overlapNote(others: readonly DatedDuty[]): string | undefined {
  const [first, ...rest] = new Set(others);
  if (!first) {
    return undefined;
  }
  const more = rest.length ? ` and ${counted(rest.length, 'other shift')}` : '';
  return `Overlaps ${first.dutyName} on ${shortDay(first.date)}${more}`;
}
