import type { Day } from '../../types/days';
import type { Ledger } from '../../types/money';
import type { Draft } from '../../types/records/kind';
import type { Bill, Terms } from '../../types/records/money';
import { addDays, earlierOf, laterOf } from '../days';
import {
  ALL_TIME,
  allTermsOf,
  before,
  dateAtTurn,
  lastSlots,
  slotFrom,
  slotsIn,
  termsIn,
  turnAt,
  withoutBlanks,
  type Slot,
} from './dueDates';
import { nextUnpaid } from './ledger';
import { pairedTurn } from './moves';

/** A whole number only if the terms end on a payment's day. */
function finalTurn({ frequency, firstDue, lastDue }: Terms): number {
  return lastDue ? turnAt(frequency, firstDue, lastDue) : NaN;
}

/** Where the bill's final payment would fall under other terms for the same periods. */
export function lastDueUnder(terms: Terms, bill: Terms): Day | undefined {
  const { frequency, firstDue, movedFrom = firstDue, lastDue } = bill;
  const final = finalTurn(bill);
  if (terms.frequency !== frequency || !Number.isInteger(final)) {
    return lastDue;
  }
  const turn = pairedTurn(
    { ...terms, firstDue: terms.movedFrom ?? terms.firstDue },
    dateAtTurn(frequency, movedFrom, final),
  );
  return dateAtTurn(frequency, terms.firstDue, turn);
}

/** The last due date to show beside `from`: under its terms, it leaves as many payments as the bill has. */
export function lastDueFrom(bill: Draft<Bill>, from?: Day): Day | undefined {
  const { frequency, lastDue } = bill;
  const left =
    from && lastDue && Number.isInteger(finalTurn(bill))
      ? slotsIn(bill, { ...ALL_TIME, from })
      : [];
  const [first] = left;
  if (!first || left.some(({ terms }) => terms.frequency !== frequency)) {
    return lastDue;
  }
  const { firstDue } = first.terms;
  const turn = turnAt(frequency, firstDue, first.date) + left.length - 1;
  return dateAtTurn(frequency, firstDue, turn);
}

/** A new last due date takes neither its own period's payment nor those taken as paid. */
function endOf(terms: Terms, next: Terms): Day {
  const { lastDue = ALL_TIME.to } = next;
  const final = laterOf(lastDue, lastDueUnder(terms, next) ?? lastDue);
  return terms.paidBefore
    ? laterOf(final, addDays(terms.paidBefore, -1))
    : final;
}

/** The terms so far, ended before `start` at the latest. */
function closedTerms(bill: Draft<Bill>, next: Terms, start: Day): Terms[] {
  const eve = addDays(start, -1);
  return allTermsOf(bill)
    .map(terms => ({
      ...termsIn(terms),
      lastDue: [eve, terms.lastDue ?? eve, endOf(terms, next)].reduce(
        earlierOf,
      ),
    }))
    .filter(terms => lastSlots(terms, ALL_TIME).length > 0);
}

/**
 * The payments from `start` that keep their old dates: those whose new date has
 * passed, and those that come before the new first payment. Putting that first
 * off drops the unpaid ones it jumps; a paid or skipped one may be made due again.
 */
function heldOver(ledger: Ledger, next: Terms, start: Day): Slot[] {
  const { bill } = ledger;
  const first = slotFrom(next, next.firstDue)?.period ?? '';
  const passed = lastSlots(next, before(start))[0]?.period ?? '';
  const isDropped = ({ period, date }: Slot) =>
    period < first &&
    next.firstDue !== bill.firstDue &&
    nextUnpaid(ledger, date)?.date === date;
  const slots: Slot[] = [];
  let slot = slotFrom(bill, start);
  while (
    slot?.terms.frequency === next.frequency &&
    (slot.period < first || slot.period <= passed)
  ) {
    slots.push(slot);
    slot = slotFrom(bill, addDays(slot.date, 1));
  }
  return slots.filter(each => !isDropped(each));
}

/** Terms for one payment on its old date, at the new price. */
function soleTerms({ terms, date }: Slot, next: Terms): Terms {
  const { frequency, firstDue, movedFrom } = terms;
  const { amountMinor, currency } = next;
  const dates = { firstDue, movedFrom, appliesFrom: date, lastDue: date };
  return { amountMinor, currency, frequency, ...dates };
}

/** The new terms apply from `start`, or after any period that earlier terms have already charged for. */
export function termsFrom(ledger: Ledger, next: Terms, start: Day) {
  const earlierTerms = [
    ...closedTerms(ledger.bill, next, start),
    ...heldOver(ledger, next, start).map(slot => soleTerms(slot, next)),
  ].map(withoutBlanks);
  let appliesFrom = start;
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
