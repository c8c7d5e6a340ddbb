import type { Day, Month } from './days';
import type { BillMarks } from './money';
import type { Stint } from './overlap';
import type { CalendarChoice } from './records/device';
import type { Stamped } from './records/kind';
import type { Person, RotaId } from './records/rota';
import type { RotaShift } from './rota';

/** Whose rota the calendar shows, and how. */
export type Showing = Omit<CalendarChoice, keyof Stamped>;

export type CalendarView = Showing['view'];

/** One month of one rota, or of Overlap. */
export interface MonthPage {
  personId: RotaId;
  month: Month;
  comparedIds?: string[];
}

/** One day of one rota. */
export interface RotaDay {
  day: Day;
  /** The shifts that start on it. */
  shifts: readonly RotaShift[];
  /** Earlier days' shifts that run into it. */
  running: readonly Stint[];
  known: boolean;
}

/** What the user's own calendar shows beside a date. */
export interface DayMark {
  /** "1 bill due, Payday" */
  words: string;
  /** The sign on a payday's coin. */
  coin?: string;
  /** The state of its most pressing bill. */
  bill?: keyof BillMarks;
}

export type DayMarks = ReadonlyMap<Day, DayMark>;

/** One line of a day's list of who is working. */
export interface DayEntry {
  key: string;
  /** Null is the user. */
  person: Person | null;
  title: string;
  detail: string;
  /** What a tap opens. */
  shift?: RotaShift;
  /** Names the shift that it overlaps. */
  note?: string;
}
