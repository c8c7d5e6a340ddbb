import type { Day } from '../../types/days';
import type { Due, LaterBill, Standing } from '../../types/money';
import type { Account, BillFrequency } from '../../types/records/money';
import { daysBetween } from '../days';
import { distanceInWords, shortDay } from '../dayWords';
import { totalInWords } from '../money/amounts';
import { counted } from '../words';
import { DAYS_WITHOUT_PAYDAY, stateOf } from './standing';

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

/** "Fri 12 Mar", "Due today", "Was due Mon 8 Mar", "Paid · due Mon 1 Mar". */
export function dueInWords(due: Due, today: Day): string {
  const day = shortDay(due.date, today);
  switch (stateOf(due, today)) {
    case 'paid':
      return `Paid · due ${day}`;
    case 'overdue':
      return `Was due ${day}`;
    case 'due':
      return daysBetween(today, due.date) < 2
        ? `Due ${distanceInWords(due.date, today)}`
        : day;
  }
}

/** "Yearly · Fri 20 Aug" */
export function laterInWords({ bill, next }: LaterBill, today: Day): string {
  return next
    ? `${repeatInWords(bill)} · ${shortDay(next.date, today)}`
    : 'Nothing more to pay';
}

/** "2 bills · £42.00 overdue" */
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
    : `${words} · ${overdueInWords(overdue, currency)}`;
}
