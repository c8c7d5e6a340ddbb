import type { Day } from './days';
import type { Due, Ledger, Sum } from './money';
import type { Shelf } from './records/kind';
import type { Contribution, Goal, SavingsPlan } from './records/savings';

/** A bill with all its savings records. */
export interface SavingsBook {
  ledger: Ledger;
  plans?: Shelf<SavingsPlan>;
  contributions?: Shelf<Contribution>;
}

/** The records of one period in one currency. */
export interface Pot extends Goal {
  currency: string;
  deposits: Contribution[];
  setting?: SavingsPlan;
  held?: Contribution;
  moved?: Contribution;
}

export interface SavingsStep {
  date: Day;
  /** The payday's unmoved date, by which the step is known. */
  usual: Day;
  amountMinor: number;
  tick?: Contribution;
}

export type PlanStage =
  | 'saving'
  | 'saved'
  | 'paid'
  | 'overdue'
  | 'noSchedule'
  | 'payInFull'
  | 'short';

/** Where saving for one due date stands. Amounts are in the due date's currency. */
export interface Plan {
  due: Due;
  previous?: Due;
  renewal?: Due;
  stage: PlanStage;
  steps: SavingsStep[];
  pots: Pot[];
  /** What earlier due dates moved here. */
  arrivals: Contribution[];
  departures: Contribution[];
  savedMinor: number;
  heldMinor: number;
  /** Held, and moved here. */
  carriedMinor: number;
  movedOnMinor: number;
  /** Saved and carried, less what was moved on. */
  reachedMinor: number;
  leftMinor: number;
  /** Savings in a currency that the bill no longer has. */
  uncounted: Sum[];
}

/** Without a `contribution`, the difference that setting the saved amount made. */
export interface HistoryLine {
  id: string;
  title: string;
  date: Day;
  enteredAt: number;
  changeMinor: number;
  contribution?: Contribution;
}
