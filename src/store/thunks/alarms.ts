import { createAction } from '@reduxjs/toolkit';
import { put } from '../../domain/records/changes';
import type { PlanTimes, WorkType } from '../../types/records/alarms';
import { ONLY } from '../../types/records/kind';
import { commit } from '../commit';
import { toastShown } from '../slices/toast';
import type { Thunk } from '../state';

/** Asks the device again, though nothing in the app has changed. */
export const alarmsRechecked = createAction('alarms/rechecked');

export function saveAlarmPlan(shiftType: WorkType, times: PlanTimes): Thunk {
  return commit([put('alarmPlans', { ...times, id: shiftType, shiftType })]);
}

export function turnAlarmsOff(): Thunk {
  return commit([put('alarmSwitch', { id: ONLY, wanted: false })]);
}

/**
 * The wish is kept even if permission is refused, so that giving it later in
 * the system's Settings sets the alarms with no further tap.
 */
export function turnAlarmsOn(): Thunk<Promise<void>> {
  return async (dispatch, _, { alarms }) => {
    const answer = await alarms.askPermission('alarms').catch(() => 'denied');
    dispatch(commit([put('alarmSwitch', { id: ONLY, wanted: true })]));
    if (answer === 'granted') {
      await alarms.askPermission('notifications').catch(() => {});
    }
    dispatch(alarmsRechecked());
  };
}

export function openAlarmSettings(): Thunk<Promise<unknown>> {
  return (dispatch, _, { alarms }) =>
    alarms
      .openSettings()
      .catch(() =>
        dispatch(toastShown('Settings could not be opened from here')),
      );
}
