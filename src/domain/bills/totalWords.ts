import type { Day } from '../../types/days';
import type { Due, LaterBill, Standing } from '../../types/money';
import { addDays } from '../days';
import { dayAndMonth, keepDaysWhole, shortDay } from '../dayWords';
import {
  moneyInWords,
  roughly,
  totalInWords,
  totalsOf,
} from '../money/amounts';
import { counted } from '../words';
import { repeatInWords } from './billWords';
import { currencyOf, DAYS_WITHOUT_PAYDAY, type PayWindow } from './standing';

const NOTHING_MORE = 'Nothing more to pay';

export function dueHeading(hasPayday: boolean): string {
  return hasPayday
    ? 'Due before payday'
    : `Due in the next ${DAYS_WITHOUT_PAYDAY} days`;
}

export function dueTotalInWords(standing: Standing, home: string): string {
  return totalInWords(
    standing.due,
    standing.due.length > 0 ? home : currencyOf(standing, home),
  );
}

/** A day with at least one bill: two short lines for its cell, and the whole to read out. */
export function dayOfBillsInWords(dues: readonly Due[], currency: string) {
  const [first, ...others] = totalsOf(dues, currency);
  return {
    name: dues.length > 1 ? counted(dues.length, 'bill') : dues[0]!.bill.name,
    sum: `${roughly(first!)}${others.length > 0 ? '+' : ''}`,
    spoken: dues.map(due => `${due.bill.name} ${moneyInWords(due)}`).join(', '),
  };
}

/** For a month's due dates. */
export function leftToPayInWords(dues: readonly Due[], currency: string) {
  const unpaid = dues.filter(({ status }) => status === 'unpaid');
  if (unpaid.length > 0) {
    return `${totalInWords(unpaid, currency)} still to pay`;
  }
  return dues.length > 0 ? 'All paid' : 'No bills this month';
}

export function periodName(periodsAhead: number): string {
  return (
    ['This pay period', 'Next pay period'][periodsAhead] ??
    `${periodsAhead} pay periods ahead`
  );
}

/** "25 Mar – 22 Apr" */
export function periodInWords({
  lastPayday,
  today,
  payday,
}: PayWindow): string {
  const last = payday ? addDays(payday.date, -1) : today;
  return `${dayAndMonth(lastPayday)} – ${dayAndMonth(last, today)}`;
}

/** When a period's total is due: "before payday", or "25 Mar – 22 Apr". */
export function whenDue(window: PayWindow): string {
  return window.lastPayday > window.today
    ? periodInWords(window)
    : 'before payday';
}

/** "Yearly · Fri 20 Aug" */
export function laterInWords({ bill, next }: LaterBill, today: Day): string {
  return next
    ? `${repeatInWords(bill)} · ${shortDay(next.date, today)}`
    : NOTHING_MORE;
}

/** "2 bills · plus £42.00 overdue" */
export function countInWords(
  { due, overdue }: Standing,
  currency: string,
): string {
  if (due.length > 0) {
    return withOverdue(counted(due.length, 'bill'), overdue, currency);
  }
  return overdue.length > 0 ? overdueInWords(overdue, currency) : 'Nothing due';
}

/** What follows the total: payday's own bills or, with nothing to pay, the next one. */
export function beyondTotalInWords(
  { overdue, due, onPayday, later: [soonest] }: Standing,
  currency: string,
  today: Day,
): string | undefined {
  if (onPayday.length > 0) {
    return `Then ${totalInWords(onPayday, currency)} on payday itself`;
  }
  if (overdue.length + due.length > 0) {
    return undefined;
  }
  if (!soonest) {
    return 'No bills yet';
  }
  return soonest.next
    ? `Nothing to pay until ${soonest.bill.name} on ${keepDaysWhole(shortDay(soonest.next.date, today))}`
    : NOTHING_MORE;
}

export function overdueInWords(
  overdue: readonly Due[],
  currency: string,
): string {
  return `${totalInWords(overdue, currency)} overdue`;
}

export function withOverdue(
  words: string,
  overdue: readonly Due[],
  currency: string,
): string {
  return overdue.length === 0
    ? words
    : `${words} · plus ${overdueInWords(overdue, currency)}`;
}
