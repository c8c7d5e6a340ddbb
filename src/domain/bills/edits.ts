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
  termsOn,
} from './dueDates';
import { duesIn, nextUnpaid, withoutOwnAmount } from './ledger';
import {
  lastDueUnder,
  termsFrom,
  termsIn,
  unmovedStart,
  withoutBlanks,
} from './terms';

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

/** A date taken as paid has no record to hold its price, so a change starts after the last one. */
function afterAssumedPayments(ledger: Ledger, from: Day): Day {
  const to = allTermsOf(ledger.bill)
    .map(({ paidBefore = from }) => paidBefore)
    .reduce(laterOf);
  const last = duesIn(ledger, { from, to })
    .filter(({ status, record }) => status === 'paid' && !record)
    .pop();
  return last ? addDays(last.date, 1) : from;
}

/**
 * New terms start at the chosen due date, or at a change already planned, or
 * else today. Bringing their first payment forward brings them with it.
 */
export function startOfChange(
  ledger: Ledger,
  { from, firstDue }: BillEntry,
  today: Day,
): Day {
  const { bill } = ledger;
  const start = from ?? laterOf(today, bill.plannedFrom ?? today);
  const isMovable = (from ?? bill.firstDue) >= start && firstDue >= today;
  return afterAssumedPayments(
    ledger,
    isMovable ? earlierOf(start, firstDue) : start,
  );
}

/** With nothing paid and nothing due before it, an edit simply replaces the terms. */
function hasBegun(ledger: Ledger, entry: BillEntry, today: Day): boolean {
  const start = laterOf(today, startOfChange(ledger, entry, today));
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

/**
 * The due date that the form's date replaces: the chosen one, or a first that is
 * still to come. Once the first is past, or paid, the date may be a later payment's.
 */
export function replacedDate(
  ledger: Ledger,
  { from, firstDue }: Pick<BillEntry, 'from' | 'firstDue'>,
  today: Day,
): Day | undefined {
  const first = ledger.bill.firstDue;
  if (from || first < today) {
    return from;
  }
  const isUnpaid = nextUnpaid(ledger, first)?.date === first;
  return isUnpaid || firstDue < first ? first : undefined;
}

/** A due date left alone keeps its anchor: 28 February may stand for the 31st. */
function enteredTerms(old: Terms, entry: BillEntry): Terms {
  const entered = termsIn(entry);
  if (entry.firstDue !== entry.from || entry.frequency !== old.frequency) {
    return entered;
  }
  const anchored = { ...entered, firstDue: old.firstDue };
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
  const next = enteredTerms(old, entry);
  const shown = { ...old, lastDue: lastDueUnder(old, bill) };
  if (ENTERED_TERMS.every(field => shown[field] === next[field])) {
    return {};
  }
  if (!keepsPast(ledger, entry, today)) {
    const { appliesFrom, paidBefore, movedFrom = bill.firstDue } = bill;
    return { ...next, appliesFrom, paidBefore, movedFrom };
  }
  const start = startOfChange(ledger, entry, today);
  const movedFrom = unmovedStart(old, next, replacedDate(ledger, entry, today));
  // A bill that ends before its planned change resumes from that end, if ever.
  const resumesOn = next.lastDue
    ? earlierOf(start, addDays(next.lastDue, 1))
    : start;
  return {
    ...termsFrom(bill, { ...next, movedFrom }, start),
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
    // A skip, or an amount of its own, moves with its date.
    const movedFrom =
      ledger && liveOnShelf(ledger.shelf).length > 0
        ? unmovedStart(
            termsOn(ledger.bill, entry.from),
            entry,
            replacedDate(ledger, entry, today),
          )
        : undefined;
    return withoutBlanks({
      ...details,
      ...termsIn(entry),
      movedFrom,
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
    : duesIn(ledger, { from: afterAssumedPayments(ledger, day), to: day })
        .filter(due => due.status === 'unpaid' && due.record?.ownAmount)
        .map(withoutOwnAmount);
}

export function billSaved(
  ledger: Ledger | undefined,
  entry: BillEntry,
  today: Day,
  paidBefore?: Day,
): Change[] {
  return [
    put('bills', billAfter(ledger, entry, today, paidBefore)),
    ...(ledger ? repriced(ledger, entry) : []),
  ];
}
