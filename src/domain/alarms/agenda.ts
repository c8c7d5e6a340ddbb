import type { AlarmRequest } from '../../types/alarms';
import type { ClockStyle } from '../../types/conventions';
import type { Rota } from '../../types/rota';
import { addDays, dayAt, instantOf, minutesOf } from '../days';
import { shiftsIn } from '../shifts/rota';
import { alarmTitle } from './alarmWords';
import { isTimed, timesBefore, type Plans } from './plans';

export const DAYS_AHEAD = 14;

export interface WantedAlarm extends AlarmRequest {
  shiftId: string;
}

/** All that decides which alarms and warnings should exist. */
export interface AlarmFacts {
  rota: Rota;
  plans: Plans;
  now: number;
  /** Infinity with Premium. For an unused preview, its end if it started now. */
  previewEnd: number;
  isPreviewUnused: boolean;
  clock: ClockStyle;
}

/** The end of the 14 days, of which today is the first. */
export function horizonFrom(now: number): number {
  return instantOf(addDays(dayAt(now), DAYS_AHEAD), '00:00');
}

/** A closed app cannot cancel an alarm, so none is set past the preview's end. */
export function cutoffOf({ now, previewEnd }: AlarmFacts): number {
  return Math.min(horizonFrom(now), previewEnd);
}

/** Every alarm that the plans give from yesterday to the cutoff, soonest first, one to a minute. */
export function plannedAlarms(facts: AlarmFacts): WantedAlarm[] {
  const { rota, plans, now, clock } = facts;
  const cutoff = cutoffOf(facts);
  // A shift early on the day after the cutoff can ring the evening before.
  const days = { from: addDays(dayAt(now), -1), to: addDays(dayAt(cutoff), 1) };
  return shiftsIn(rota, days)
    .filter(isTimed)
    .filter(shift => plans[shift.type].enabled)
    .flatMap(shift =>
      timesBefore(shift, plans[shift.type]).map(time => ({
        ...time,
        id: `${shift.date}_${minutesOf(shift.start)}_${time.kind}_${time.minutesBefore}`,
        shiftId: shift.id,
        date: shift.date,
        start: shift.start,
        title: alarmTitle(time.kind, shift, clock),
      })),
    )
    .filter(alarm => alarm.fireAt < cutoff)
    .sort((a, b) => a.fireAt - b.fireAt)
    .filter((alarm, place, all) => alarm.fireAt !== all[place - 1]?.fireAt);
}
