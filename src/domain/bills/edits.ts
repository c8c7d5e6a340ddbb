import type { Day } from '../../types/days';
import type { Ledger } from '../../types/money';
import type { Change } from '../../types/records';
import type { Draft } from '../../types/records/kind';
import type { Bill, Terms } from '../../types/records/money';
import { addDays, daysBetween, earlierOf, laterOf } from '../days';
import { drop, freshId, put } from '../records/changes';
import { liveOnShelf } from '../records/tables';
import type { BillEntry } from './billForm';
import {
  ALL_TIME,
  allTermsOf,
  before,
  dateAtTurn,
  dueDatesBetween,
  lastSlots,
  slotFrom,
  turnAt,
} from './dueDates';
import { duesIn } from './ledger';

/** A date moved further than this many days is a different payment. */
const LONGEST_MOVE = 31;

const ENTERED_TERMS = [
  'amountMinor',
  'currency',
  'frequency',
  'firstDue',
  'lastDue',
] as const;

/** Names every field, so that spreading it over a bill also clears the absent ones. */
function termsIn(source: Terms): Terms {
  const { amountMinor, currency, frequency, firstDue, lastDue } = source;
  const { appliesFrom, movedFrom, paidBefore } = source;
  const dates = { firstDue, lastDue, appliesFrom, movedFrom, paidBefore };
  return { amountMinor, currency, frequency, ...dates };
}

function withoutBlanks<Fields extends object>(fields: Fields): Fields {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  ) as Fields;
}

export function hasPayments({ bill, shelf }: Ledger): boolean {
  return (
    allTermsOf(bill).some(terms => terms.paidBefore) ||
    liveOnShelf(shelf).some(({ status }) => status === 'paid')
  );
}

/** Until something is paid or has fallen due, an edit simply replaces the terms. */
function hasBegun(ledger: Ledger, today: Day): boolean {
  return (
    lastSlots(ledger.bill, before(today)).length > 0 || hasPayments(ledger)
  );
}

/** The past dates that saving would bring into being, of which the user is asked. */
export function newPastDates(
  ledger: Ledger | undefined,
  entry: BillEntry,
  today: Day,
): Day[] {
  return ledger && hasBegun(ledger, today)
    ? []
    : dueDatesBetween(entry, entry.firstDue, addDays(today, -1));
}

/**
 * Pairs the new first due date with the nearest old date, whose period it takes.
 * A monthly bill needs no pairing: its period is the calendar month.
 */
function unmovedStart(
  old: Terms,
  { frequency, firstDue }: Terms,
): Day | undefined {
  if (frequency !== old.frequency || frequency === 'monthly') {
    return undefined;
  }
  const turn =
    frequency === 'once'
      ? 0
      : Math.round(turnAt(frequency, old.firstDue, firstDue));
  const nearest = dateAtTurn(frequency, old.firstDue, turn);
  const start = dateAtTurn(frequency, old.movedFrom ?? old.firstDue, turn);
  const isNear = Math.abs(daysBetween(nearest, firstDue)) <= LONGEST_MOVE;
  return isNear && start !== firstDue ? start : undefined;
}

/** The terms so far, ended yesterday, or at a new last due date if nothing after it was paid. */
function closedTerms(bill: Draft<Bill>, next: Terms, today: Day): Terms[] {
  return allTermsOf(bill)
    .map(terms => {
      const wanted = earlierOf(addDays(today, -1), next.lastDue ?? today);
      const end = terms.paidBefore
        ? laterOf(wanted, addDays(terms.paidBefore, -1))
        : wanted;
      return {
        ...termsIn(terms),
        lastDue: earlierOf(end, terms.lastDue ?? end),
      };
    })
    .filter(terms => lastSlots(terms, ALL_TIME).length > 0);
}

/** A coming payment whose new date has already passed keeps its old date, at the new price. */
function heldOver(bill: Draft<Bill>, next: Terms, today: Day): Terms[] {
  const coming = slotFrom(bill, today);
  if (!coming || coming.period !== lastSlots(next, before(today))[0]?.period) {
    return [];
  }
  const { amountMinor, currency } = next;
  return [
    {
      ...termsIn(coming.terms),
      amountMinor,
      currency,
      appliesFrom: coming.date,
      lastDue: coming.date,
    },
  ];
}

/** The new terms start today, or after any period that earlier terms have already charged for. */
function termsFromNowOn(bill: Draft<Bill>, entry: BillEntry, today: Day) {
  const next = { ...termsIn(entry), movedFrom: unmovedStart(bill, entry) };
  const earlierTerms = [
    ...closedTerms(bill, next, today),
    ...heldOver(bill, next, today),
  ].map(withoutBlanks);
  let appliesFrom = today;
  for (const last of earlierTerms.flatMap(terms =>
    lastSlots(terms, ALL_TIME),
  )) {
    appliesFrom = laterOf(appliesFrom, addDays(last.date, 1));
    let slot =
      last.terms.frequency === next.frequency && slotFrom(next, appliesFrom);
    while (slot && slot.period <= last.period) {
      appliesFrom = addDays(slot.date, 1);
      slot = slotFrom(next, appliesFrom);
    }
  }
  return { ...next, appliesFrom, earlierTerms };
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
    hasBegun(ledger, today) &&
    !(entry.frequency === 'once' && isUnpaidOneOff(ledger))
  );
}

/** The bill as it is to be stored. `paidBefore` answers the question about `newPastDates`. */
export function billAfter(
  ledger: Ledger | undefined,
  entry: BillEntry,
  today: Day,
  paidBefore?: Day,
): Draft<Bill> {
  const entered = { ...(ledger?.bill ?? { id: freshId() }), ...entry };
  if (!ledger || !hasBegun(ledger, today)) {
    return withoutBlanks({
      ...entered,
      ...termsIn(entry),
      paidBefore,
      earlierTerms: undefined,
    });
  }
  const { bill } = ledger;
  if (ENTERED_TERMS.every(field => bill[field] === entry[field])) {
    return withoutBlanks(entered);
  }
  if (!keepsPast(ledger, entry, today)) {
    return withoutBlanks({
      ...entered,
      movedFrom: bill.movedFrom ?? bill.firstDue,
    });
  }
  return withoutBlanks({ ...entered, ...termsFromNowOn(bill, entry, today) });
}

export function deletionOf(
  { bill, shelf }: Ledger,
  keepHistory: boolean,
): Change[] {
  return keepHistory
    ? [put('bills', { ...bill, historyOnly: true })]
    : [
        drop('bills', bill),
        ...liveOnShelf(shelf).map(record => drop('occurrences', record)),
      ];
}
