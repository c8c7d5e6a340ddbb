import type { Day } from './days';
import type { Draft, Shelf } from './records/kind';
import type { Bill, BillOccurrence } from './records/money';

/** In the currency's smallest unit, such as pence. */
export interface Sum {
  amountMinor: number;
  currency: string;
}

/** A bill with the records of its changed due dates. */
export interface Ledger {
  bill: Draft<Bill>;
  shelf: Shelf<BillOccurrence>;
}

/** One due date of one bill. `id` is the one that its record has, or would have. */
export interface Due extends Sum {
  id: string;
  bill: Draft<Bill>;
  period: string;
  date: Day;
  status: BillOccurrence['status'];
  record?: BillOccurrence;
}

/** A bill with nothing to pay by payday. With no `next`, it has finished. */
export interface LaterBill {
  bill: Draft<Bill>;
  next?: Due;
}

/** Where some bills stand in a pay period. Only `due` counts towards the total. */
export interface Standing {
  overdue: readonly Due[];
  due: readonly Due[];
  onPayday: readonly Due[];
  paid: readonly Due[];
  later: readonly LaterBill[];
}

/** How many of a day's bills are in each state. */
export interface BillMarks {
  due: number;
  overdue: number;
  paid: number;
}
