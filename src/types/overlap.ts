import type { ClockStyle } from './conventions';
import type { Day, Weekday } from './days';
import type { Person } from './records/rota';
import type { Rota, RotaShift } from './rota';

export interface Participant {
  /** Null for the user. */
  person: Person | null;
  rota: Rota;
}

/** What Overlap looks at. The user is the first participant. */
export interface Comparison {
  party: readonly Participant[];
  today: Day;
  weekStart: Weekday;
  clock: ClockStyle;
}

/** Wall-clock minutes of one day, from 0 to 1440. `to` is not included. */
export interface Span {
  from: number;
  to: number;
}

/** The part of a working shift that falls on one day. */
export interface Stint {
  shift: RotaShift;
  /** 0 on the day that the shift starts. */
  daysIn: number;
}

/** One participant's day. */
export interface Lane {
  person: Person | null;
  known: boolean;
  stints: Stint[];
}

export type Verdict = 'free' | 'off' | 'notShared' | 'working';

export interface DayTogether {
  day: Day;
  verdict: Verdict;
  lanes: Lane[];
}

/** The user compared with one person. */
export interface Pairing {
  person: Person;
  comparison: Comparison;
}
