/** A calendar day as `YYYY-MM-DD`. It sorts as text and never moves with the time zone. */
export type Day = string;

/** A calendar month as `YYYY-MM`. */
export type Month = string;

/** A wall-clock time as `HH:mm`. */
export type Time = string;

/** Includes both ends. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** Sunday is 0, as in `Date`. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;
