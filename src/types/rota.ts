import type { Day } from './days';
import type { Shelf } from './records/kind';
import type {
  Duty,
  KnownRange,
  Pattern,
  PatternGap,
  RotaId,
  Shift,
} from './records/rota';

/** The stored facts of one rota. */
export interface Rota {
  personId: RotaId;
  shifts?: Shelf<Shift>;
  patterns?: Shelf<Pattern>;
  gaps?: Shelf<PatternGap>;
  known?: Shelf<KnownRange>;
}

/** A shift on the calendar: a stored one, or one that a pattern gives. */
export interface RotaShift extends Duty {
  id: string;
  personId: RotaId;
  date: Day;
  imported?: true;
  /** Both are set on a pattern's shift. */
  patternId?: string;
  dutyKey?: string;
}

/** How much of a pattern an edit reaches: one day, that and later days, or all of it. */
export type Scope = 'day' | 'later' | 'all';
