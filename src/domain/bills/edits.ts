import type { Day } from '../../types/days';
import type { Ledger } from '../../types/money';
import type { Draft } from '../../types/records/kind';
import type { Bill } from '../../types/records/money';
import { addDays, earlierOf, laterOf } from '../days';
import { freshId } from '../records/changes';
import { liveOnShelf } from '../records/tables';
import type { BillEntry } from './billForm';
import {
  allTermsOf,
  before,
  dueDatesBetween,
  lastSlots,
  slotFrom,
  termsOn,
} from './dueDates';
import { duesIn } from './ledger';
import { termsFrom, termsIn, unmovedStart, withoutBlanks } from './terms';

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

/**
 * New terms start at the due date that was chosen, or where it is brought
 * forward to. Otherwise they start today, or amend a change already planned.
 */
export function startOfChange(
  bill: Draft<Bill>,
  { from, firstDue }: BillEntry,
  today: Day,
): Day {
  if (from) {
    return firstDue >= today ? earlierOf(from, firstDue) : from;
  }
  return laterOf(today, bill.plannedFrom ?? today);
}

/** With nothing paid and nothing due before it, an edit simply replaces the terms. */
function hasBegun(ledger: Ledger, entry: BillEntry, today: Day): boolean {
  const start = laterOf(today, startOfChange(ledger.bill, entry, today));
  return (
    lastSlots(ledger.bill, before(start)).length > 0 || hasPayments(ledger)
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

/** The terms that an edit leaves a bill with, once the bill has begun. */
function amendedTerms(
  ledger: Ledger,
  entry: BillEntry,
  today: Day,
): Partial<Bill> {
  const { bill } = ledger;
  const old = termsOn(bill, entry.from);
  // A due date left alone keeps its anchor: 28 February may stand for the 31st.
  const isUnmoved =
    entry.firstDue === entry.from && entry.frequency === old.frequency;
  const next = termsIn(
    isUnmoved ? { ...entry, firstDue: old.firstDue } : entry,
  );
  const shown = { ...old, lastDue: bill.lastDue };
  if (ENTERED_TERMS.every(field => shown[field] === next[field])) {
    return {};
  }
  if (!keepsPast(ledger, entry, today)) {
    const { appliesFrom, paidBefore, movedFrom = bill.firstDue } = bill;
    return { ...next, appliesFrom, paidBefore, movedFrom };
  }
  const start = startOfChange(bill, entry, today);
  return {
    ...termsFrom(bill, { ...next, movedFrom: unmovedStart(old, next) }, start),
    plannedFrom: start > today ? start : undefined,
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
    return withoutBlanks({ ...details, ...termsIn(entry), paidBefore });
  }
  const { bill } = ledger;
  return withoutBlanks({
    ...bill,
    ...details,
    ...(autoPaid && bill.autoPaid && { autoPaidFrom: bill.autoPaidFrom }),
    ...amendedTerms(ledger, entry, today),
  });
}
