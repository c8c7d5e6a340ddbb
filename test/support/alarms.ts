import { dayAt, instantOf, timeAt } from '../../src/domain/days';
import { put } from '../../src/domain/records/changes';
import { early } from './records';

/** A plan that only wakes, 90 minutes before, unless told otherwise. */
export function aPlan(shiftType = 'early', times = {}) {
  return put('alarmPlans', {
    id: shiftType,
    shiftType,
    wakeMin: 90,
    readyMin: null,
    leaveMin: null,
    enabled: true,
    ...times,
  });
}

export const startingAt = start => ({ ...early, start });

/** The instant of "2027-03-10 09:00" on the device's clock. */
export const at = text => instantOf(...text.split(' '));

/** The inverse of `at`. */
export const onTheClock = instant => `${dayAt(instant)} ${timeAt(instant)}`;
