import type { Day } from '../../types/days';
import type { Due, Ledger } from '../../types/money';
import type { Contribution, Goal } from '../../types/records/savings';
import type { Pot, SavingsBook } from '../../types/savings';
import { duesIn } from '../bills/ledger';
import { addDays, yearOf } from '../days';
import { addedUp, heldIn, potsIn, savedIn } from './pots';

/** Far enough to see past a yearly bill's skipped renewal. */
const REACH_DAYS = 800;

export function dueBefore(ledger: Ledger, day: Day): Due | undefined {
  const range = { from: addDays(day, -REACH_DAYS), to: addDays(day, -1) };
  return duesIn(ledger, range).pop();
}

export function dueAfter(ledger: Ledger, day: Day): Due | undefined {
  const range = { from: addDays(day, 1), to: addDays(day, REACH_DAYS) };
  return duesIn(ledger, range)[0];
}

/** A moved date can fall outside the year that names its period. */
export function dueOfPeriod(ledger: Ledger, period: string): Due | undefined {
  const year = yearOf(period);
  const range = { from: `${year - 1}-01-01`, to: `${year + 1}-12-31` };
  return duesIn(ledger, range).find(due => due.period === period);
}

/** A due date has its own savings, and those whose period has gone since the date before. */
function claimOf(ledger: Ledger, due: Due) {
  const since = dueBefore(ledger, due.date)?.date ?? '';
  return ({ period, passesOnFrom }: Goal) =>
    period === due.period ||
    (passesOnFrom > since &&
      passesOnFrom <= due.date &&
      !dueOfPeriod(ledger, period));
}

function heirOf(ledger: Ledger, { period, passesOnFrom }: Goal) {
  return (
    dueOfPeriod(ledger, period) ?? dueAfter(ledger, addDays(passesOnFrom, -1))
  );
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
