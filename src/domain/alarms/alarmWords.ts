import { ALARM_KINDS, type AlarmKind } from '../../types/alarms';
import type { ClockStyle } from '../../types/conventions';
import type { Day } from '../../types/days';
import type { PlanTimes } from '../../types/records/alarms';
import { dayAt, daysBetween, timeAt } from '../days';
import { clockTime, distanceInWords, shortDay } from '../dayWords';
import { capitalised } from '../words';
import { offsetsOf, type PlannedTime, type TimedShift } from './plans';

export const ALARM_NAMES: Record<AlarmKind, string> = {
  wake: 'Wake up',
  ready: 'Get ready',
  leave: 'Leave by',
};

const BRIEF_NAMES: Record<AlarmKind, string> = {
  wake: 'Wake',
  ready: 'Ready',
  leave: 'Leave',
};

export function clockAt(instant: number, clock: ClockStyle): string {
  return clockTime(timeAt(instant), clock);
}

/** "today", "tomorrow", "Mon 15 Mar". */
export function nearDay(day: Day, today: Day): string {
  return daysBetween(today, day) < 2
    ? distanceInWords(day, today)
    : shortDay(day, today);
}

/** "tomorrow 05:30" */
export function momentInWords(
  instant: number,
  today: Day,
  clock: ClockStyle,
): string {
  return `${nearDay(dayAt(instant), today)} ${clockAt(instant, clock)}`;
}

/** "Wed 17 Mar at 09:00", with the year if it is not `today`'s. */
export function dayAndTime(
  instant: number,
  clock: ClockStyle,
  today?: Day,
): string {
  return `${shortDay(dayAt(instant), today)} at ${clockAt(instant, clock)}`;
}

/** As `dayAndTime`, but midnight is "the end of Tue 23 Mar". */
export function untilInWords(instant: number, clock: ClockStyle): string {
  return dayAt(instant - 1) === dayAt(instant)
    ? dayAndTime(instant, clock)
    : `the end of ${shortDay(dayAt(instant - 1))}`;
}

/** "Ward A at 07:00" */
export function shiftAt(shift: TimedShift, clock: ClockStyle): string {
  return `${shift.dutyName} at ${clockTime(shift.start, clock)}`;
}

/** "Ward A on Thu 11 Mar at 07:00" */
export function shiftOnDay(shift: TimedShift, clock: ClockStyle): string {
  return `${shift.dutyName} on ${shortDay(shift.date)} at ${clockTime(shift.start, clock)}`;
}

/** What the phone shows as it rings. */
export function alarmTitle(
  kind: AlarmKind,
  shift: TimedShift,
  clock: ClockStyle,
): string {
  const name = kind === 'leave' ? 'Time to leave' : ALARM_NAMES[kind];
  return `${name} · ${shiftAt(shift, clock)}`;
}

export function dayBeforeNote(fireAt: number, date: Day): string | undefined {
  return dayAt(fireAt) < date ? 'day before' : undefined;
}

/** "05:30", or "23:00 the day before" for a shift on `date`. */
export function timeFor(fireAt: number, date: Day, clock: ClockStyle): string {
  const note = dayBeforeNote(fireAt, date);
  return `${clockAt(fireAt, clock)}${note ? ` the ${note}` : ''}`;
}

/** "Wake 05:30 · Ready 06:00 · Leave 06:30" */
export function timesInBrief(
  times: readonly PlannedTime[],
  date: Day,
  clock: ClockStyle,
): string {
  return times
    .map(
      ({ kind, fireAt }) =>
        `${BRIEF_NAMES[kind]}\u00a0${timeFor(fireAt, date, clock)}`,
    )
    .join(' · ');
}

/** "Wake 90, ready 60, leave 30 min before" */
export function planInWords(plan: PlanTimes): string {
  const offsets = offsetsOf(plan).map(
    ({ kind, minutesBefore }) => `${BRIEF_NAMES[kind]} ${minutesBefore}`,
  );
  if (offsets.length === 0) {
    return 'No times planned';
  }
  const times = capitalised(offsets.join(', ').toLowerCase());
  return `${times} min before${plan.enabled ? '' : ' · never rings'}`;
}

/** Points out a time that comes after one that usually follows it. */
export function orderNote(plan: PlanTimes): string | undefined {
  const offsets = offsetsOf(plan);
  const usual = ALARM_KINDS.filter(kind => plan[`${kind}Min`] !== null);
  const place = usual.findIndex((kind, at) => kind !== offsets[at]!.kind);
  return place < 0
    ? undefined
    : `“${ALARM_NAMES[usual[place]!]}” comes after “${ALARM_NAMES[offsets[place]!.kind]}”`;
}
