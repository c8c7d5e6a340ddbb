import { createAction, createReducer } from '@reduxjs/toolkit';
import { dayAt, timeAt } from '../../domain/days';
import type { DeviceLocale } from '../../services/locale';
import type { Conventions } from '../../types/conventions';
import type { Day, Time } from '../../types/days';

/** What the device says about when and where the user is. */
interface Surroundings extends Conventions {
  today: Day;
  time: Time;
}

export function readSurroundings(locale: DeviceLocale): Surroundings {
  const now = Date.now();
  return { today: dayAt(now), time: timeAt(now), ...locale.conventions() };
}

/** Each minute, and on return to the foreground. */
export const surroundingsRead = createAction<Surroundings>('surroundings/read');

/** The app came back to the foreground, where permissions may have changed. */
export const foregrounded = createAction('surroundings/foregrounded');

export function surroundingsReducer(locale: DeviceLocale) {
  return createReducer(readSurroundings(locale), builder => {
    builder.addCase(surroundingsRead, (_, action) => action.payload);
  });
}
