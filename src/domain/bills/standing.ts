import type { Day } from '../../types/days';
import type {
  BillMarks,
  Due,
  LaterBill,
  Ledger,
  Standing,
} from '../../types/money';
import type { Account } from '../../types/records/money';
import type { PayRule } from '../../types/records/pay';
import { addDays, instantOf, isWithin } from '../days';
import { paydaysBetween, paydaysFrom, type Payday } from '../paydays/paydays';
import { rememberBy } from '../remember';
import { duesIn, inDueOrder, nextUnpaid, overdueOn, paidSince } from './ledger';

/** With no pay schedule, the lists reach this many days each way. */
export const DAYS_WITHOUT_PAYDAY = 30;
const LONGEST_PAY_GAP = 62;

/** A pay period, as it is seen on `today`. */
export interface PayWindow {
  lastPayday: Day;
  today: Day;
  payday?: Payday;
}

/** A null account is Unassigned. */
export interface AccountStanding extends Standing {
  account: Account | null;
}

export function payWindow(
  schedule: PayRule | undefined,
  today: Day,
  periodsAhead = 0,
): PayWindow {
  const recent =
    schedule &&
    paydaysBetween(schedule, addDays(today, -LONGEST_PAY_GAP), today);
  const coming = schedule
    ? paydaysFrom(schedule, addDays(today, 1), periodsAhead + 1)
    : [];
  return {
    lastPayday:
      coming[periodsAhead - 1]?.date ??
      recent?.pop() ??
      addDays(today, -DAYS_WITHOUT_PAYDAY),
    today,
    payday: coming[periodsAhead],
  };
}

const billStanding = rememberBy((window: PayWindow) => {
  const { lastPayday, today } = window;
  const payday = window.payday?.date;
  const range = {
    from: lastPayday,
    to: payday ?? addDays(today, DAYS_WITHOUT_PAYDAY),
  };
  const start = instantOf(lastPayday, '00:00');
  return rememberBy((ledger: Ledger): Standing => {
    const { bill } = ledger;
    const dues = duesIn(ledger, range);
    const overdue = overdueOn(ledger, today);
    const coming = dues.filter(
      ({ status, date }) => status === 'unpaid' && date >= today,
    );
    const isLater = !bill.historyOnly && overdue.length + coming.length === 0;
    return {
      overdue,
      due: coming.filter(({ date }) => date !== payday),
      onPayday: coming.filter(({ date }) => date === payday),
      paid: [
        ...dues.filter(({ status }) => status === 'paid'),
        ...paidSince(ledger, start).filter(
          ({ date }) => !isWithin(date, range),
        ),
      ],
      later: isLater ? [{ bill, next: nextUnpaid(ledger, range.to) }] : [],
    };
  });
});

function soonestFirst(a: LaterBill, b: LaterBill): number {
  return a.next && b.next
    ? inDueOrder(a.next, b.next)
    : Number(!a.next) - Number(!b.next);
}

export function standingOf(
  ledgers: readonly Ledger[],
  window: PayWindow,
): Standing {
  const bills = ledgers.map(billStanding(window));
  const gathered = (part: Exclude<keyof Standing, 'later'>) =>
    bills.flatMap(bill => bill[part]).sort(inDueOrder);
  return {
    overdue: gathered('overdue'),
    due: gathered('due'),
    onPayday: gathered('onPayday'),
    paid: gathered('paid').reverse(),
    later: bills.flatMap(({ later }) => later).sort(soonestFirst),
  };
}

/** Every bill that is not deleted stands in one of these lists. */
export function hasBills({ overdue, due, onPayday, later }: Standing): boolean {
  return [overdue, due, onPayday, later].some(part => part.length > 0);
}

/** The first few to pay. However many are overdue, the next one due is among them. */
export function firstToPay(
  { overdue, due, onPayday }: Standing,
  most: number,
): Due[] {
  const coming = [...due, ...onPayday];
  const late = overdue.slice(0, coming.length > 0 ? most - 1 : most);
  return [...late, ...coming].slice(0, most);
}

/** The currency for a total of nothing: `home`, unless none of the bills is in it. */
export function currencyOf(
  { overdue, due, onPayday, later }: Standing,
  home: string,
): string {
  const used = [...overdue, ...due, ...onPayday, ...later].map(
    ({ bill }) => bill.currency,
  );
  return used.includes(home) ? home : (used[0] ?? home);
}

/** Unassigned comes last, and takes every bill whose account is not among `accounts`. */
export function byAccount(
  standing: Standing,
  accounts: readonly Account[],
): AccountStanding[] {
  const known = new Map<string | null, Account>(
    accounts.map(account => [account.id, account]),
  );
  return [...accounts, null].map(account => {
    const belongs = ({ bill }: LaterBill) =>
      (known.get(bill.accountId) ?? null) === account;
    return {
      account,
      overdue: standing.overdue.filter(belongs),
      due: standing.due.filter(belongs),
      onPayday: standing.onPayday.filter(belongs),
      paid: standing.paid.filter(belongs),
      later: standing.later.filter(belongs),
    };
  });
}

export function byDay(dues: readonly Due[]): ReadonlyMap<Day, readonly Due[]> {
  const days = new Map<Day, Due[]>();
  for (const due of dues) {
    const sameDay = days.get(due.date);
    if (sameDay) {
      sameDay.push(due);
    } else {
      days.set(due.date, [due]);
    }
  }
  return days;
}

export function stateOf({ status, date }: Due, today: Day): keyof BillMarks {
  if (status === 'paid') {
    return 'paid';
  }
  return date < today ? 'overdue' : 'due';
}

export function marksOf(dues: readonly Due[], today: Day): BillMarks {
  const marks = { due: 0, overdue: 0, paid: 0 };
  for (const due of dues) {
    marks[stateOf(due, today)]++;
  }
  return marks;
}
