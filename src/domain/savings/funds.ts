import type { Day } from '../../types/days';
import type { Due, Ledger } from '../../types/money';
import type { Contribution, Goal } from '../../types/records/savings';
import type { Pot, SavingsBook } from '../../types/savings';
import { ALL_TIME } from '../bills/dueDates';
import {
  dueOrSkipOf,
  duesAndSkipsIn,
  duesIn,
  lastPaidDate,
  nextUnpaid,
} from '../bills/ledger';
import { addDays, isWithin, laterOf } from '../days';
import { addedUp, heldIn, potsIn, savedIn } from './pots';

/** Far enough to see past a yearly bill's skipped renewal. */
const REACH_DAYS = 800;

export function dueBefore(ledger: Ledger, day: Day): Due | undefined {
  const range = { from: addDays(day, -REACH_DAYS), to: addDays(day, -1) };
  return duesIn(ledger, range).pop();
}

export function dueAfter(ledger: Ledger, day: Day): Due | undefined {
  const from = addDays(day, 1);
  const to =
    nextUnpaid(ledger, from)?.date ??
    laterOf(addDays(day, REACH_DAYS), lastPaidDate(ledger));
  return duesIn(ledger, { from, to })[0];
}

export function dueOfPeriod(ledger: Ledger, period: string): Due | undefined {
  const due = dueOrSkipOf(ledger, period);
  return due?.status === 'skipped' ? undefined : due;
}

/** The due date that has a goal's money: its own, the one after it if skipped, or the one that took its place. */
function heirOf(ledger: Ledger, { period, passesOnFrom }: Goal) {
  const own = dueOrSkipOf(ledger, period);
  return own && own.status !== 'skipped'
    ? own
    : dueAfter(ledger, own?.date ?? addDays(passesOnFrom, -1));
}

/** Whether `due` is a goal's heir. Most goals are ruled out without asking, so a long history costs little. */
function claimOf(ledger: Ledger, due: Due) {
  const from = dueBefore(ledger, due.date)?.date ?? ALL_TIME.from;
  const since = { from, to: due.date };
  const periods = duesAndSkipsIn(ledger, since).map(({ period }) => period);
  return (goal: Goal) =>
    goal.period === due.period ||
    ((periods.includes(goal.period) || isWithin(goal.passesOnFrom, since)) &&
      heirOf(ledger, goal)?.period === due.period);
}

interface Funds {
  pots: Pot[];
  foreign: Pot[];
  arrivals: Contribution[];
  departures: Contribution[];
}

/** A move never takes more than its due date holds, whatever was removed after it. */
export function fundsFor(book: SavingsBook, due: Due): Funds {
  const claims = claimOf(book.ledger, due);
  const all = potsIn(book);
  const usable = all.filter(({ currency }) => currency === due.currency);
  const pots = usable.filter(claims);
  const endsHere = ({ moved }: Pot) =>
    !!moved?.movedTo && claims(moved.movedTo);

  const arrivals = usable.filter(endsHere).flatMap(pot => {
    const giver = heirOf(book.ledger, pot);
    return giver && giver.date < due.date
      ? fundsFor(book, { ...giver, currency: due.currency }).departures.filter(
          ({ id }) => id === pot.moved?.id,
        )
      : [];
  });

  let available = savedIn(pots) + heldIn(pots) + addedUp(arrivals);
  const departures = pots.flatMap(({ moved }) => {
    const taker = moved?.movedTo && heirOf(book.ledger, moved.movedTo);
    if (!taker || taker.date <= due.date || taker.currency !== due.currency) {
      return [];
    }
    const amountMinor = Math.min(moved.amountMinor, available);
    available -= amountMinor;
    return amountMinor > 0 ? [{ ...moved, amountMinor }] : [];
  });

  const foreign = all.filter(
    pot => pot.currency !== due.currency && claims(pot),
  );
  return { pots, foreign, arrivals, departures };
}
