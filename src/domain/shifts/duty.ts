import type { Day, Time } from '../../types/days';
import type { Duty } from '../../types/records/rota';
import { addDays, DAY_MINUTES, instantOf, MINUTE_MS, minutesOf } from '../days';

type Timing = Pick<Duty, 'start' | 'end' | 'midnights'>;

export function isWork(duty: Pick<Duty, 'type'>): boolean {
  return duty.type !== 'off';
}

/** Just the duty of a shift. */
export function dutyOf(duty: Duty): Duty {
  const { dutyName, type, start, end, midnights, location } = duty;
  return {
    dutyName,
    type,
    midnights,
    ...(start && end ? { start, end } : {}),
    ...(location ? { location } : {}),
  };
}

/** Equal for two duties that the user would call the same shift. */
export function dutySignature(duty: Duty): string {
  const { dutyName, type, start, end, midnights } = duty;
  return [type, start, end, midnights, dutyName.toLowerCase()].join('|');
}

export function isSameDuty(a: Duty, b: Duty): boolean {
  return dutySignature(a) === dutySignature(b);
}

/** The same down to its capitals and its location, so that saving one over the other changes nothing. */
export function isIdenticalDuty(a: Duty, b: Duty): boolean {
  return (
    isSameDuty(a, b) && a.dutyName === b.dutyName && a.location === b.location
  );
}

/** Those of `duties` that `list` does not have. */
export function missingFrom<D extends Duty>(
  list: readonly Duty[],
  duties: readonly D[],
): D[] {
  return duties.filter(duty => !list.some(held => isSameDuty(held, duty)));
}

/** The first of each duty in the list. */
export function distinctDuties<D extends Duty>(duties: readonly D[]): D[] {
  const seen = new Set<string>();
  return duties.filter(duty => {
    const signature = dutySignature(duty);
    return !seen.has(signature) && seen.add(signature);
  });
}

/** How many days after its date the finish falls. A finish at 00:00 falls on the next day. */
export function daysToFinish({ end, midnights }: Timing): number {
  return end === '00:00' ? midnights + 1 : midnights;
}

/** It runs through the whole of the day after its date, as a 48-hour duty does. */
export function fillsNextDay(duty: Timing): boolean {
  return daysToFinish(duty) > 1;
}

/** The inverse of `daysToFinish`. */
export function midnightsFor(
  end: Time | undefined,
  daysLater: number,
): Duty['midnights'] {
  return (end === '00:00' ? daysLater - 1 : daysLater) as Duty['midnights'];
}

/** Wall-clock minutes from the start of the shift's date, or undefined without times. */
export function clockSpan(duty: Timing) {
  return duty.start && duty.end
    ? {
        from: minutesOf(duty.start),
        to: daysToFinish(duty) * DAY_MINUTES + minutesOf(duty.end),
      }
    : undefined;
}

/** Its length by the clock, or 0 without times. */
export function clockMinutes(duty: Timing): number {
  const span = clockSpan(duty);
  return span ? span.to - span.from : 0;
}

/** Real elapsed minutes, so a night across a clock change is an hour shorter or longer. */
export function minutesWorked(shift: Timing & { date: Day }): number {
  if (!shift.start || !shift.end) {
    return 0;
  }
  const finish = instantOf(addDays(shift.date, daysToFinish(shift)), shift.end);
  return (finish - instantOf(shift.date, shift.start)) / MINUTE_MS;
}
