import * as v from 'valibot';
import type { Day } from '../../types/days';
import type { Ledger } from '../../types/money';
import { shortDay } from '../dayWords';
import { moneyInWords, totalInWords } from '../money/amounts';
import { counted } from '../words';
import { billFormSchema, type BillAnswers } from './billForm';
import { billAfter, keepsPast, repriced, startOfChange } from './edits';
import { duesIn, ledgerOf, nextUnpaid } from './ledger';

/** The bill that the form describes so far, once it has an amount and dates. */
export function draftLedger(
  ledger: Ledger | undefined,
  answers: BillAnswers,
  today: Day,
): Ledger | undefined {
  const parsed = v.safeParse(billFormSchema, { ...answers, name: 'Bill' });
  return parsed.success
    ? ledgerOf(billAfter(ledger, parsed.output, today), ledger?.shelf)
    : undefined;
}

/** For a bill that ends: "10 payments to come, £1,680.00 in all". */
export function remainingInWords(ledger: Ledger, today: Day) {
  const { lastDue, currency } = ledger.bill;
  const left = (
    lastDue ? duesIn(ledger, { from: today, to: lastDue }) : []
  ).filter(({ status }) => status === 'unpaid');
  return left.length > 0
    ? `${counted(left.length, 'payment')} to come, ${totalInWords(left, currency)} in all`
    : undefined;
}

/** What saving would make the next payment, where the fields alone do not show it. */
export function editPreview(ledger: Ledger, answers: BillAnswers, today: Day) {
  const parsed = v.safeParse(billFormSchema, answers);
  if (!parsed.success || !keepsPast(ledger, parsed.output, today)) {
    return undefined;
  }
  const bill = billAfter(ledger, parsed.output, today);
  const start = startOfChange(ledger, parsed.output, today);
  const from = start === today ? 'today' : shortDay(start, today);
  const next = nextUnpaid(ledgerOf(bill, ledger.shelf), start);
  const isRepriced = repriced(ledger, parsed.output).length > 0;
  return {
    title: next
      ? `Next: ${moneyInWords(isRepriced ? parsed.output : next)} on ${shortDay(next.date, today)}`
      : 'No more due dates',
    message: `Changes apply from ${from}. Earlier and paid ones stay as they are.`,
  };
}
