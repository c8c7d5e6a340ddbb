import type { Day } from '../../types/days';
import type { Ledger } from '../../types/money';
import type { Terms } from '../../types/records/money';
import { daysBetween, laterOf, monthsBetween } from '../days';
import {
  allTermsOf,
  dateAtTurn,
  slotFrom,
  termsOn,
  turnAt,
  type Slot,
} from './dueDates';
import { nextUnpaid } from './ledger';

// Ticks, skips, own amounts and savings all belong to a period. When an edit
// moves the dates, each payment must keep its period, and so keep them.

type Dates = Pick<Terms, 'frequency' | 'firstDue'>;

/** The form's dates. `from` is the due date that the user chose to change. */
type Move = Dates & { from?: Day };

type Payment = Pick<Slot, 'date' | 'terms'>;

/** Further than this many days from a payment that the user is not moving, a new date is another payment. */
const LONGEST_MOVE = 31;

/**
 * The payment that `day` stands for: the `moved` one, unless it has reached a
 * neighbour. Otherwise a monthly bill's in that month, or the nearest.
 */
export function pairedTurn(
  { frequency, firstDue }: Dates,
  day: Day,
  moved?: Day,
): number {
  if (frequency === 'once') {
    return 0;
  }
  const turn = turnAt(frequency, firstDue, day);
  const movedTurn = moved ? turnAt(frequency, firstDue, moved) : Infinity;
  if (Math.abs(turn - movedTurn) < 1) {
    return movedTurn;
  }
  return frequency === 'monthly'
    ? monthsBetween(firstDue, day)
    : Math.round(turn);
}

/**
 * The payment that the user is moving: the chosen one. With none chosen, an earlier
 * date brings forward a first that is still to come, and a later one puts off the next.
 */
function movedPayment(
  ledger: Ledger,
  { from, firstDue: day }: Move,
  today: Day,
): Payment | undefined {
  const { bill } = ledger;
  if (from) {
    return { date: from, terms: termsOn(bill, from) };
  }
  if (day <= bill.firstDue) {
    return bill.firstDue >= today
      ? { date: bill.firstDue, terms: bill }
      : undefined;
  }
  const next = nextUnpaid(ledger, laterOf(today, bill.firstDue));
  return next && next.date <= day ? slotFrom(bill, next.date) : undefined;
}

/** A payment brought back as far as an earlier one stands for that one, which may lie under other terms. */
function reachedPayment(bill: Ledger['bill'], moved: Payment, day: Day) {
  const earlier = slotFrom(bill, day);
  return earlier?.terms.frequency === moved.terms.frequency &&
    earlier.date < moved.date
    ? earlier
    : moved;
}

/** The terms whose periods the new ones carry on: the moved payment's, or else the latest of that frequency. */
function sourceOfPeriods(
  ledger: Ledger,
  move: Move,
  today: Day,
): Partial<Payment> {
  const isAlike = ({ frequency }: Terms) => frequency === move.frequency;
  const moved = movedPayment(ledger, move, today);
  return moved && isAlike(moved.terms)
    ? reachedPayment(ledger.bill, moved, move.firstDue)
    : { terms: allTermsOf(ledger.bill).filter(isAlike).pop() };
}

/** Where the new first due date fell before any move, which names its period. */
export function unmovedStart(
  ledger: Ledger,
  move: Move,
  today: Day,
): Day | undefined {
  const { frequency, firstDue } = move;
  const { terms, date: moved } = sourceOfPeriods(ledger, move, today);
  if (!terms) {
    return undefined;
  }
  const turn = pairedTurn(terms, firstDue, moved);
  const paired = dateAtTurn(frequency, terms.firstDue, turn);
  const distance = daysBetween(paired, firstDue);
  if (frequency === 'once' && Math.abs(distance) > LONGEST_MOVE) {
    return undefined;
  }
  const isNextPayment =
    paired !== moved && firstDue >= today && distance > LONGEST_MOVE;
  const start = dateAtTurn(
    frequency,
    terms.movedFrom ?? terms.firstDue,
    isNextPayment ? turn + 1 : turn,
  );
  return start === firstDue ? undefined : start;
}
