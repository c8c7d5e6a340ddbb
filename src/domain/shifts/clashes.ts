import type { Day } from '../../types/days';
import type { Duty } from '../../types/records/rota';
import type { Rota, RotaShift } from '../../types/rota';
import { addDays, DAY_MINUTES, daysBetween, eachDay } from '../days';
import { shortDay } from '../dayWords';
import { counted } from '../words';
import {
  clockSpan,
  dutySignature,
  fillsNextDay,
  isSameDuty,
  isWork,
} from './duty';
import { shiftsOn } from './rota';
import { LOOKBACK_DAYS } from './stints';

type DatedDuty = Duty & { date: Day };

/**
 * One that starts as another finishes shares no time with it. A day off
 * overlaps only a duty that runs right through it.
 */
export function overlapsAmong<Other extends Duty>(
  dutiesOn: (day: Day) => readonly Other[],
  duty: Duty,
  date: Day,
): (Other & { date: Day })[] {
  if (!isWork(duty)) {
    const eve = addDays(date, -1);
    return dutiesOn(eve)
      .filter(fillsNextDay)
      .map(other => ({ ...other, date: eve }));
  }
  const span = clockSpan(duty);
  if (!span) {
    return [];
  }
  const nearby = eachDay({
    from: addDays(date, -LOOKBACK_DAYS),
    to: addDays(date, duty.midnights),
  });
  return nearby.flatMap(day =>
    dutiesOn(day)
      .filter(other => {
        const theirs = clockSpan(other);
        const lag = daysBetween(date, day) * DAY_MINUTES;
        const isItself = day === date && isSameDuty(other, duty);
        return (
          !isItself &&
          theirs !== undefined &&
          theirs.from + lag < span.to &&
          span.from < theirs.to + lag
        );
      })
      .map(other => ({ ...other, date: day })),
  );
}

/** The rota's other shifts that share some time with this one, last night's included. */
export function overlappingShifts(rota: Rota, shift: DatedDuty): RotaShift[] {
  return overlapsAmong(day => shiftsOn(rota, day), shift, shift.date);
}

/** What a duty would overlap on these dates, once it has taken the place of `replaced`. */
export function foreseenOverlaps(
  rota: Rota,
  duty: Duty,
  dates: readonly Day[],
  replaced?: RotaShift,
): DatedDuty[] {
  const dutiesOn = (day: Day) => [
    ...shiftsOn(rota, day).filter(shift => shift.id !== replaced?.id),
    ...(dates.includes(day) ? [duty] : []),
  ];
  return dates.flatMap(date => overlapsAmong(dutiesOn, duty, date));
}

/** "ICU on Sun 14 Mar and 2 other shifts", or undefined for none. */
export function shiftsInWords(
  others: readonly DatedDuty[],
): string | undefined {
  const [first, ...rest] = new Map(
    others.map(other => [`${other.date}${dutySignature(other)}`, other]),
  ).values();
  if (!first) {
    return undefined;
  }
  const more = rest.length ? ` and ${counted(rest.length, 'other shift')}` : '';
  return `${first.dutyName} on ${shortDay(first.date)}${more}`;
}

export function overlapNote(others: readonly DatedDuty[]): string | undefined {
  return others.length > 0 ? `Overlaps ${shiftsInWords(others)}` : undefined;
}
