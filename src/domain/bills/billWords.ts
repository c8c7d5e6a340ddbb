import type { Day } from '../../types/days';
import type { Due, LaterBill, Standing } from '../../types/money';
import type { Account, BillFrequency } from '../../types/records/money';
import { addDays, dayAt, daysBetween } from '../days';
import { dayAndMonth, distanceInWords, shortDay } from '../dayWords';
import {
  moneyInWords,
  roughly,
  totalInWords,
  totalsOf,
} from '../money/amounts';
import { counted } from '../words';
import { paysItself } from './autoPaid';
import { wasAutoPaid } from './ledger';
import { DAYS_WITHOUT_PAYDAY, stateOf, type PayWindow } from './standing';

export const UNASSIGNED = 'Unassigned';

export const ACCOUNT_KIND_NAMES: Record<Account['kind'], string> = {
  bank: 'Bank account',
  credit: 'Credit card',
};

const REPEATS: Record<BillFrequency, string> = {
  once: 'Once',
  weekly: 'Weekly',
  fortnightly: 'Fortnightly',
  fourWeekly: 'Every four weeks',
  monthly: 'Monthly',
  quarterly: 'Quarterly',
  yearly: 'Yearly',
};

export function repeatInWords(bill: { frequency: BillFrequency }): string {
  return REPEATS[bill.frequency];
}

export function dueHeading(hasPayday: boolean): string {
  return hasPayday
    ? 'Due before payday'
    : `Due in the next ${DAYS_WITHOUT_PAYDAY} days`;
}

function verbFor(due: Due): string {
  return paysItself(due) ? 'Goes out' : 'Due';
}

/** "Fri 12 Mar", "Due today", "Goes out tomorrow", "Was due Mon 8 Mar", "Paid · due Mon 1 Mar". */
export function dueInWords(due: Due, today: Day): string {
  const day = shortDay(due.date, today);
  switch (stateOf(due, today)) {
    case 'paid':
      return wasAutoPaid(due) ? `Paid ${day}` : `Paid · due ${day}`;
    case 'overdue':
      return `Was due ${day}`;
    case 'due':
      if (daysBetween(today, due.date) < 2) {
        return `${verbFor(due)} ${distanceInWords(due.date, today)}`;
      }
      return paysItself(due) ? `${verbFor(due)} ${day}` : day;
  }
}

const FAR_OFF_DAYS = 60;

/** "in 5 days", "in 4 months", "2 years ago" */
export function roughDistance(day: Day, today: Day): string {
  const days = Math.abs(daysBetween(today, day));
  if (days <= FAR_OFF_DAYS) {
    return distanceInWords(day, today);
  }
  const months = Math.round(days / 30.4);
  const span =
    months < 24 ? `${months} months` : `${Math.round(months / 12)} years`;
  return day > today ? `in ${span}` : `${span} ago`;
}

function paidInWords(due: Due, today: Day): string {
  if (wasAutoPaid(due)) {
    return 'Paid automatically';
  }
  const paidAt = due.record?.paidAt;
  return paidAt ? `Paid on ${dayAndMonth(dayAt(paidAt), today)}` : 'Paid';
}

/** For a row that already shows the date: "Due in 5 days", "Paid on 3 Mar", "Skipped". */
export function statusInWords(due: Due, today: Day): string {
  if (due.status !== 'unpaid') {
    return due.status === 'paid' ? paidInWords(due, today) : 'Skipped';
  }
  const days = daysBetween(today, due.date);
  if (days < 0) {
    return `${counted(-days, 'day')} overdue`;
  }
  return `${verbFor(due)} ${roughDistance(due.date, today)}`;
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
    : 'Nothing more to pay';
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
