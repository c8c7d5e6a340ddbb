import * as v from 'valibot';
import type { Day } from '../../types/days';
import type { Ledger } from '../../types/money';
import { earlierOf } from '../days';
import { keepDaysWhole, shortDay } from '../dayWords';
import { moneyInWords, totalInWords } from '../money/amounts';
import { counted } from '../words';
import { billFormSchema, type BillAnswers, type BillEntry } from './billForm';
import { billAfter, keepsPast, repriced, startOfChange } from './edits';
import { duesIn, ledgerOf, nextUnpaid } from './ledger';

/** What the editor says that saving would do. */
export interface BillPreview {
  draft: Ledger;
  remaining?: string;
  change?: { title: string; message: string };
}

/** For a bill that ends: "10 payments to come, £1,680.00 in all". */
function remainingInWords(ledger: Ledger, today: Day) {
  const { lastDue, currency } = ledger.bill;
  const left = (
    lastDue ? duesIn(ledger, { from: today, to: lastDue }) : []
  ).filter(({ status }) => status === 'unpaid');
  return left.length > 0
    ? `${counted(left.length, 'payment')} to come, ${totalInWords(left, currency)} in all`
    : undefined;
}

/** The first payment that the edit reaches, where the fields alone do not show it. */
function changeInWords(
  ledger: Ledger,
  draft: Ledger,
  entry: BillEntry,
  today: Day,
) {
  if (!keepsPast(ledger, entry, today)) {
    return undefined;
  }
  const start = startOfChange(ledger, entry, today);
  const changed = nextUnpaid(draft, start);
  const next = nextUnpaid(draft, earlierOf(start, today));
  const inWords = (day: Day) => keepDaysWhole(shortDay(day, today));
  const message = `Changes apply from ${start === today ? 'today' : inWords(start)}. Earlier and paid ones stay as they are.`;
  if (!next) {
    return { title: 'No more due dates', message };
  }
  if (!changed) {
    return {
      title: `Next: ${moneyInWords(next)} on ${inWords(next.date)}`,
      message: `Nothing is due from ${inWords(start)} on. Earlier ones keep their day and price.`,
    };
  }
  const isRepriced = repriced(ledger, entry).length > 0;
  const price = moneyInWords(isRepriced ? entry : changed);
  return {
    title: `${next.id === changed.id ? 'Next' : 'Planned'}: ${price} on ${inWords(changed.date)}`,
    message,
  };
}

/** Nothing until the form has a sound amount and dates. The name can wait. */
export function previewOf(
  ledger: Ledger | undefined,
  answers: BillAnswers,
  today: Day,
): BillPreview | undefined {
  const parsed = v.safeParse(billFormSchema, { ...answers, name: 'Bill' });
  if (!parsed.success) {
    return undefined;
  }
  const entry = parsed.output;
  const draft = ledgerOf(billAfter(ledger, entry, today), ledger?.shelf);
  return {
    draft,
    remaining: remainingInWords(draft, today),
    change: ledger && changeInWords(ledger, draft, entry, today),
  };
}
