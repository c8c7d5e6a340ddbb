import type { Weekday } from './days';

export type ClockStyle = 12 | 24;

/** The local habits that the device suggests and Settings can change. */
export interface Conventions {
  weekStart: Weekday;
  clock: ClockStyle;
  currency: string;
}
