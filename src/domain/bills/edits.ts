import type { Day } from '../../types/days';
import type { Ledger } from '../../types/money';
import type { Change } from '../../types/records';
import type { Draft } from '../../types/records/kind';
import type { Bill, Terms } from '../../types/records/money';
import { addDays, earlierOf, laterOf } from '../days';
import { freshId, put } from '../records/changes';
import { liveOnShelf } from '../records/tables';
import type { BillEntry } from './billForm';
import {
  allTermsOf,
  before,
  dueDatesBetween,
  lastSlots,
  slotFrom,
  termsIn,
  termsOn,
  withoutBlanks,
} from './dueDates';
import { duesIn, recorded, withoutOwnAmount } from './ledger';
import { unmovedStart } from './moves';
import { lastDueFrom, lastDueUnder, termsFrom } from './terms';

const ENTERED_TERMS = [
  'amountMinor',
  'currency',
  'frequency',
  'firstDue',
  'lastDue',
] as const;

export function hasPayments({ bill, shelf }: Ledger): boolean {
  return (
    allTermsOf(bill).some(terms => terms.paidBefore) ||
    liveOnShelf(shelf).some(({ status }) => status === 'paid')
  );
}

/** The day after the last past payment from `start` on, or else `start`. */
function afterPastPayments(ledger: Ledger, start: Day, today: Day): Day {
  const last = duesIn(ledger, { ...before(today), from: start })
    .filter(({ status }) => status === 'paid')
    .pop();
  return last ? addDays(last.date, 1) : start;
}

/**
 * New terms start at the chosen due date, or at a change already planned, or
 * else today. Bringing their first payment forward brings them with it. A new
 * frequency never reaches back over past payments: it would charge for their time again.
 */
export function startOfChange(
  ledger: Ledger,
  { from, firstDue, frequency }: BillEntry,
  today: Day,
): Day {
  const { bill } = ledger;
  const named = from ?? laterOf(today, bill.plannedFrom ?? today);
  const isMovable = (from ?? bill.firstDue) >= named && firstDue >= today;
  const start = isMovable ? earlierOf(named, firstDue) : named;
  return frequency === termsOn(bill, from).frequency
    ? start
    : afterPastPayments(ledger, start, today);
}

/** With one set of terms, nothing paid and nothing due before it, an edit simply replaces the terms. */
function hasBegun(ledger: Ledger, entry: BillEntry, today: Day): boolean {
  const start = laterOf(today, startOfChange(ledger, entry, today));
  return (
    allTermsOf(ledger.bill).length > 1 ||
    lastSlots(ledger.bill, before(start)).length > 0 ||
    hasPayments(ledger)
  );
}

/** The past dates that saving would bring into being, of which the user is asked. */
export function newPastDates(
  ledger: Ledger | undefined,
  entry: BillEntry,
  today: Day,
): Day[] {
  return ledger && hasBegun(ledger, entry, today)
    ? []
    : dueDatesBetween(entry, entry.firstDue, addDays(today, -1));
}

function isUnpaidOneOff(ledger: Ledger): boolean {
  const { frequency, firstDue } = ledger.bill;
  return (
    frequency === 'once' &&
    !!slotFrom(termsIn(ledger.bill), firstDue) &&
    duesIn(ledger, { from: firstDue, to: firstDue }).some(
      ({ status }) => status === 'unpaid',
    )
  );
}

/** An unpaid one-off has no past to keep, even when overdue: its payment is what is being edited. */
export function keepsPast(
  ledger: Ledger,
  entry: BillEntry,
  today: Day,
): boolean {
  return (
    hasBegun(ledger, entry, today) &&
    !(entry.frequency === 'once' && isUnpaidOneOff(ledger))
  );
}

/** The form's terms, on the bill's periods. A date left alone keeps its anchor: 28 February may stand for the 31st. */
function enteredTerms(ledger: Ledger, entry: BillEntry, today: Day): Terms {
  const { frequency, firstDue, movedFrom } = termsOn(ledger.bill, entry.from);
  const entered = {
    ...termsIn(entry),
    movedFrom: unmovedStart(ledger, entry, today),
  };
  if (entry.firstDue !== entry.from || entry.frequency !== frequency) {
    return entered;
  }
  const anchored = { ...entered, firstDue, movedFrom };
  return { ...anchored, lastDue: lastDueUnder(anchored, entered) };
}

/** The terms that an edit leaves a bill with, once the bill has begun. */
function amendedTerms(
  ledger: Ledger,
  entry: BillEntry,
  today: Day,
): Partial<Bill> {
  const { bill } = ledger;
  const old = termsOn(bill, entry.from);
  const next = enteredTerms(ledger, entry, today);
  const shown = { ...old, lastDue: lastDueFrom(bill, entry.from) };
  if (ENTERED_TERMS.every(field => shown[field] === next[field])) {
    return {};
  }
  if (!keepsPast(ledger, entry, today)) {
    const { appliesFrom, paidBefore, movedFrom = bill.firstDue } = bill;
    return { ...next, appliesFrom, paidBefore, movedFrom };
  }
  const start = startOfChange(ledger, entry, today);
  // A bill that ends before its planned change resumes from that end, if ever.
  const resumesOn = next.lastDue
    ? earlierOf(start, addDays(next.lastDue, 1))
    : start;
  return {
    ...termsFrom(ledger, next, start),
    plannedFrom: resumesOn > today ? resumesOn : undefined,
  };
}

/** The bill as it is to be stored. `paidBefore` answers the question about `newPastDates`. */
export function billAfter(
  ledger: Ledger | undefined,
  entry: BillEntry,
  today: Day,
  paidBefore?: Day,
): Draft<Bill> {
  const { name, accountId, logoKey, helpSave, splitMonthly, autoPaid } = entry;
  const details = {
    name,
    accountId,
    logoKey,
    helpSave,
    splitMonthly,
    autoPaid,
    id: ledger?.bill.id ?? freshId(),
    autoPaidFrom: autoPaid ? today : undefined,
    changedOn: today,
  };
  if (!ledger || !hasBegun(ledger, entry, today)) {
    return withoutBlanks({
      ...details,
      ...termsIn(entry),
      movedFrom: ledger && unmovedStart(ledger, entry, today),
      paidBefore,
    });
  }
  const { bill } = ledger;
  return withoutBlanks({
    ...bill,
    ...details,
    ...(autoPaid && bill.autoPaid && { autoPaidFrom: bill.autoPaidFrom }),
    ...amendedTerms(ledger, entry, today),
  });
}

/** A new price for a chosen due date, or for a one-off, replaces any amount of its own. */
export function repriced(ledger: Ledger, entry: BillEntry): Change[] {
  const { bill } = ledger;
  const day = entry.from ?? (bill.frequency === 'once' && bill.firstDue);
  const { amountMinor, currency } = termsOn(bill, entry.from);
  const isSamePrice =
    amountMinor === entry.amountMinor && currency === entry.currency;
  return !day || isSamePrice
    ? []
    : duesIn(ledger, { from: day, to: day })
        .filter(due => due.status === 'unpaid' && due.record?.ownAmount)
        .map(withoutOwnAmount);
}

/** A date taken as paid has no record to hold its day and price. It gets one when its terms are replaced. */
function keptAsPaid(ledger: Ledger, edited: Draft<Bill>, from: Day): Change[] {
  const takenAsPaid = (bill: Draft<Bill>) => {
    const to = allTermsOf(bill)
      .map(({ paidBefore = from }) => paidBefore)
      .reduce(laterOf);
    return duesIn({ ...ledger, bill }, { from, to }).filter(
      ({ status, record }) => status === 'paid' && !record,
    );
  };
  const kept = new Set(takenAsPaid(edited).map(({ id }) => id));
  return takenAsPaid(ledger.bill)
    .filter(({ id }) => !kept.has(id))
    .map(due => recorded(due, {}));
}

export function billSaved(
  ledger: Ledger | undefined,
  entry: BillEntry,
  today: Day,
  paidBefore?: Day,
): Change[] {
  const bill = billAfter(ledger, entry, today, paidBefore);
  if (!ledger) {
    return [put('bills', bill)];
  }
  return [
    put('bills', bill),
    ...repriced(ledger, entry),
    ...keptAsPaid(ledger, bill, startOfChange(ledger, entry, today)),
  ];
}
