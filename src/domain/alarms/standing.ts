import type { AlarmReport, ScheduledAlarm } from '../../types/records/alarms';
import type { Rota, RotaShift } from '../../types/rota';
import {
  firstShiftFrom,
  isTimed,
  timesBefore,
  type PlannedTime,
  type Plans,
  type TimedShift,
} from './plans';

/** A shift's planned times, and which of them the device has agreed to ring. */
export interface ShiftTimes {
  shift: TimedShift;
  times: (PlannedTime & { rings: boolean })[];
}

export function isConfirmed(alarm: ScheduledAlarm): boolean {
  return alarm.status === 'confirmed';
}

/** The shifts that have a planned time after an instant, with those times. */
export function timesOfShifts(
  shifts: readonly RotaShift[],
  plans: Plans,
  alarms: readonly ScheduledAlarm[],
  after: number,
): ShiftTimes[] {
  const ringing = new Set(alarms.filter(isConfirmed).map(a => a.fireAt));
  return shifts
    .filter(isTimed)
    .map(shift => ({
      shift,
      times: timesBefore(shift, plans[shift.type])
        .filter(time => time.fireAt > after)
        .map(time => ({ ...time, rings: ringing.has(time.fireAt) })),
    }))
    .filter(({ times }) => times.length > 0);
}

/** The next shift with a planned time still to come. */
export function nextPlanned(
  rota: Rota,
  plans: Plans,
  now: number,
): ShiftTimes | undefined {
  const timesOf = (shift: TimedShift) =>
    timesOfShifts([shift], plans, [], now)[0];
  const found = firstShiftFrom(rota, now, shift => !!timesOf(shift));
  return found && timesOf(found);
}

/** Up to when every alarm is set: undefined if the very next one is not. */
export function setUntil({
  alarms,
  cutoff,
}: Pick<AlarmReport, 'alarms' | 'cutoff'>): number | undefined {
  const firstUnset = alarms.findIndex(alarm => !isConfirmed(alarm));
  return firstUnset < 0 ? cutoff : alarms[firstUnset - 1]?.fireAt;
}
