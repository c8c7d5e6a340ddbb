import type { Day } from './days';
import type { Stint } from './overlap';
import type { CalendarChoice } from './records/device';
import type { Stamped } from './records/kind';
import type { RotaShift } from './rota';

/** Whose rota the calendar shows, and how. */
export type Showing = Omit<CalendarChoice, keyof Stamped>;

export type CalendarView = Showing['view'];

/** One day of one rota. */
export interface RotaDay {
  day: Day;
  /** The shifts that start on it. */
  shifts: readonly RotaShift[];
  /** Earlier days' shifts that run into it. */
  running: readonly Stint[];
  known: boolean;
}
