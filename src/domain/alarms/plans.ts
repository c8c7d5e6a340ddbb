import { ALARM_KINDS, type AlarmKind } from '../../types/alarms';
import type { Day, Time } from '../../types/days';
import {
  WORK_TYPES,
  type AlarmPlan,
  type PlanTimes,
  type WorkType,
} from '../../types/records/alarms';
import type { Table } from '../../types/records/kind';
import type { Rota, RotaShift } from '../../types/rota';
import { addDays, dayAt, instantOf, MINUTE_MS } from '../days';
import { liveById } from '../records/tables';
import { isWork } from '../shifts/duty';
import { shiftsIn } from '../shifts/rota';

export type Plans = Record<WorkType, PlanTimes>;

/** A working shift whose start is known. */
export interface TimedShift extends RotaShift {
  type: WorkType;
  start: Time;
}

export interface PlannedTime {
  kind: AlarmKind;
  minutesBefore: number;
  fireAt: number;
}

/** Every type rings until told otherwise, so a swap to a new type is never silent. */
export const USUAL_PLAN: PlanTimes = {
  wakeMin: 90,
  readyMin: 60,
  leaveMin: 30,
  enabled: true,
};

const WEEKS_SEARCHED = 53;

export function plansIn(table: Table<AlarmPlan>): Plans {
  return Object.fromEntries(
    WORK_TYPES.map(type => [type, liveById(table, type) ?? USUAL_PLAN]),
  ) as Plans;
}

export function isTimed(shift: RotaShift): shift is TimedShift {
  return isWork(shift) && !!shift.start;
}

/** The times that a plan does not leave out, earliest first. */
export function offsetsOf(plan: PlanTimes): Omit<PlannedTime, 'fireAt'>[] {
  return ALARM_KINDS.flatMap(kind => {
    const minutesBefore = plan[`${kind}Min`];
    return minutesBefore === null ? [] : { kind, minutesBefore };
  }).sort((a, b) => b.minutesBefore - a.minutesBefore);
}

/** Offsets are real minutes: a clock change takes none of them away. */
export function timesBefore(
  { date, start }: { date: Day; start: Time },
  plan: PlanTimes,
): PlannedTime[] {
  return offsetsOf(plan).map(offset => ({
    ...offset,
    fireAt: instantOf(date, start) - offset.minutesBefore * MINUTE_MS,
  }));
}

/** The first fitting shift that starts at or after an instant, within a year of it. */
export function firstShiftFrom(
  rota: Rota,
  instant: number,
  fits: (shift: TimedShift) => boolean,
): TimedShift | undefined {
  for (let week = 0; week < WEEKS_SEARCHED; week++) {
    const from = addDays(dayAt(instant), week * 7);
    const found = shiftsIn(rota, { from, to: addDays(from, 6) })
      .filter(isTimed)
      .find(
        shift => instantOf(shift.date, shift.start) >= instant && fits(shift),
      );
    if (found) {
      return found;
    }
  }
  return undefined;
}
