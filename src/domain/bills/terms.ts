import type { Day } from '../../types/days';
import type { Draft } from '../../types/records/kind';
import type { Bill, Terms } from '../../types/records/money';
import {
  addDays,
  daysBetween,
  earlierOf,
  laterOf,
  monthsBetween,
} from '../days';
import {
  ALL_TIME,
  allTermsOf,
  before,
  dateAtTurn,
  lastSlots,
  slotFrom,
  turnAt,
} from './dueDates';

/** A date moved further than this many days is a different payment. */
const LONGEST_MOVE = 31;

/** Names every field, so that spreading it over a bill also clears the absent ones. */
export function termsIn(source: Terms): Terms {
  const { amountMinor, currency, frequency, firstDue, lastDue } = source;
  const { appliesFrom, movedFrom, paidBefore } = source;
  const dates = { firstDue, lastDue, appliesFrom, movedFrom, paidBefore };
  return { amountMinor, currency, frequency, ...dates };
}

export function withoutBlanks<Fields extends object>(fields: Fields): Fields {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  ) as Fields;
}

/**
 * The old payment that a new date stands for: the chosen one, unless it has
 * passed a neighbour. Otherwise a monthly bill's in that month, or the nearest.
 */
export function pairedTurn(
  { frequency, firstDue }: Pick<Terms, 'frequency' | 'firstDue'>,
  day: Day,
  chosen?: Day,
) {
  if (frequency === 'once') {
    return 0;
  }
  const turn = turnAt(frequency, firstDue, day);
  const chosenTurn = chosen ? turnAt(frequency, firstDue, chosen) : Infinity;
  if (Math.abs(turn - chosenTurn) < 1) {
    return chosenTurn;
  }
  return frequency === 'monthly'
    ? monthsBetween(firstDue, day)
    : Math.round(turn);
}

/** Pairs the new first due date with an old one, whose period it takes. */
export function unmovedStart(
  old: Terms,
  { frequency, firstDue }: Terms,
  chosen?: Day,
): Day | undefined {
  if (frequency !== old.frequency) {
    return undefined;
  }
  const turn = pairedTurn(old, firstDue, chosen);
  const paired = dateAtTurn(frequency, old.firstDue, turn);
  const start = dateAtTurn(frequency, old.movedFrom ?? old.firstDue, turn);
  const isNear = Math.abs(daysBetween(paired, firstDue)) <= LONGEST_MOVE;
  return isNear && start !== firstDue ? start : undefined;
}

/** Where the bill's final payment would fall under terms that a planned change replaces. */
export function lastDueUnder(terms: Terms, bill: Terms): Day | undefined {
  const { frequency, firstDue, movedFrom = firstDue, lastDue } = bill;
  const final = lastDue ? turnAt(frequency, firstDue, lastDue) : NaN;
  if (terms.frequency !== frequency || !Number.isInteger(final)) {
    return lastDue;
  }
  const turn = pairedTurn(
    { ...terms, firstDue: terms.movedFrom ?? terms.firstDue },
    dateAtTurn(frequency, movedFrom, final),
  );
  return dateAtTurn(frequency, terms.firstDue, turn);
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

/** A coming payment whose new date has already passed keeps its old date, at the new price. */
function heldOver(bill: Draft<Bill>, next: Terms, start: Day): Terms[] {
  const coming = slotFrom(bill, start);
  if (!coming || coming.period !== lastSlots(next, before(start))[0]?.period) {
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

/** The new terms apply from `start`, or after any period that earlier terms have already charged for. */
export function termsFrom(bill: Draft<Bill>, next: Terms, start: Day) {
  const earlierTerms = [
    ...closedTerms(bill, next, start),
    ...heldOver(bill, next, start),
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
