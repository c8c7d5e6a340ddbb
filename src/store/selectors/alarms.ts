import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { horizonFrom } from '../../domain/alarms/agenda';
import { firstShiftFrom, plansIn } from '../../domain/alarms/plans';
import { nextPlanned, timesOfShifts } from '../../domain/alarms/standing';
import { firstShiftWithout } from '../../domain/alarms/warnings';
import { dayAt } from '../../domain/days';
import { liveById } from '../../domain/records/tables';
import { shiftsIn, shiftsOn } from '../../domain/shifts/rota';
import type { Day } from '../../types/days';
import type { AlarmReport } from '../../types/records/alarms';
import { ONLY, type Draft } from '../../types/records/kind';
import type { ShiftType } from '../../types/records/rota';
import type { RootState } from '../state';
import { selectIsPremium, selectPreview } from './premium';
import { selectOwnRota } from './rotas';
import { selectClock, selectMinute } from './surroundings';

/** `ended`: the preview is over, and Premium has not been bought. */
export type AlarmState = 'on' | 'off' | 'denied' | 'ended' | 'unsupported';

const NO_REPORT: Draft<AlarmReport> = {
  id: ONLY,
  canWarn: true,
  alarms: [],
};

/** The default cache would keep a result for every minute that has passed. */
const LATEST_ONLY = { memoize: lruMemoize };

export const selectPlans = createSelector(
  (state: RootState) => state.records.alarmPlans,
  plansIn,
);

/** The same object until my own rota, a plan or the clock's style changes. */
export const selectPlanning = createSelector(
  selectOwnRota,
  selectPlans,
  selectClock,
  (rota, plans, clock) => ({ rota, plans, clock }),
);

export const selectAlarmsWanted = (state: RootState) =>
  !!liveById(state.records.alarmSwitch)?.wanted;

export const selectAlarmReport = (state: RootState): Draft<AlarmReport> =>
  liveById(state.records.scheduledAlarms) ?? NO_REPORT;

export function selectAlarmState(state: RootState): AlarmState {
  const { obstacle } = selectAlarmReport(state);
  if (obstacle === 'unsupported') {
    return obstacle;
  }
  if (!selectIsPremium(state) && selectPreview(state).stage === 'ended') {
    return 'ended';
  }
  if (!selectAlarmsWanted(state)) {
    return 'off';
  }
  return obstacle ?? 'on';
}

/** Confirmed or not, soonest first. */
export const selectComingAlarms = createSelector(
  [selectAlarmReport, selectMinute],
  ({ alarms }, now) => alarms.filter(alarm => alarm.fireAt > now),
  LATEST_ONLY,
);

export const selectNextPlanned = createSelector(
  [selectPlanning, selectMinute],
  ({ rota, plans }, now) => nextPlanned(rota, plans, now),
  LATEST_ONLY,
);

/** The shifts of the next 14 days, with or without alarms. */
export const selectComingTimes = createSelector(
  [selectPlanning, selectComingAlarms, selectMinute],
  ({ rota, plans }, alarms, now) => {
    const horizon = horizonFrom(now);
    const shifts = shiftsIn(rota, { from: dayAt(now), to: dayAt(horizon) });
    return timesOfShifts(shifts, plans, alarms, now).filter(({ times }) =>
      times.some(time => time.fireAt < horizon),
    );
  },
  LATEST_ONLY,
);

/** Only those still to come: the device keeps no record of what has rung. */
export const selectTimesOn = createSelector(
  [
    selectPlanning,
    selectComingAlarms,
    selectMinute,
    (_: RootState, day: Day) => day,
  ],
  ({ rota, plans }, alarms, now, day) =>
    timesOfShifts(shiftsOn(rota, day), plans, alarms, now),
  LATEST_ONLY,
);

export const selectNextOfType = createSelector(
  [selectPlanning, selectMinute, (_: RootState, type: ShiftType) => type],
  ({ rota }, now, type) =>
    firstShiftFrom(rota, now, shift => shift.type === type),
  LATEST_ONLY,
);

export const selectFirstShiftWithout = createSelector(
  [selectPlanning, (_: RootState, instant: number) => instant],
  firstShiftWithout,
);
