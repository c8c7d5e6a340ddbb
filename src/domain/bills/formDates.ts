import * as v from 'valibot';
import type { Day } from '../../types/days';
import type { Ledger } from '../../types/money';
import { dayOfMonth, monthLength } from '../days';
import { figureOf } from '../money/amounts';
import { billFormSchema, type BillAnswers } from './billForm';
import { ALL_TIME, dateAtTurn, dueDatesBetween, turnAt } from './dueDates';
import { billAfter, newPastDates } from './edits';
import { pairedTurn } from './moves';

/** How many due dates a bill that ends would have once saved. Nothing if the user is adding past ones. */
function lengthOnceSaved(
  ledger: Ledger,
  answers: BillAnswers,
  today: Day,
): number | undefined {
  const { success, output } = v.safeParse(billFormSchema, {
    ...answers,
    name: ledger.bill.name,
    amount: figureOf(ledger.bill),
    currency: ledger.bill.currency,
  });
  if (!success || newPastDates(ledger, output, today).length > 0) {
    return undefined;
  }
  const bill = billAfter(ledger, output, today);
  return dueDatesBetween(bill, ALL_TIME.from, ALL_TIME.to).length;
}

/**
 * The form's dates once `day` is picked. A last due date that falls on a payment
 * moves with it, and a stored bill keeps its number of payments.
 */
export function datesAfterMove(
  ledger: Ledger | undefined,
  answers: BillAnswers,
  day: Day,
  today: Day,
): Pick<BillAnswers, 'firstDue' | 'lastDue'> {
  const { frequency, firstDue, lastDue } = answers;
  const last = lastDue ? turnAt(frequency, firstDue, lastDue) : -1;
  // 30 June may stand for the 31st.
  const endsOnPayment =
    Number.isInteger(last) || dayOfMonth(firstDue) === monthLength(firstDue);
  if (last < 0 || !endsOnPayment) {
    return { firstDue: day };
  }
  const endingAt = (turn: number) => ({
    firstDue: day,
    lastDue: dateAtTurn(frequency, day, turn),
  });
  const sameEnd = Math.floor(last) - pairedTurn(answers, day, firstDue);
  // Only the edit knows which payment `day` stands for, so try that end on it.
  const tried = Math.max(0, sameEnd);
  const [had, has] = [answers, { ...answers, ...endingAt(tried) }].map(
    each => ledger && lengthOnceSaved(ledger, each, today),
  );
  const turn = had && has ? tried + had - has : sameEnd;
  return turn >= 0 ? endingAt(turn) : { firstDue: day };
}
