import type { Day } from '../../types/days';
import type { Due } from '../../types/money';
import type { Account, BillFrequency } from '../../types/records/money';
import { dayAt, daysBetween } from '../days';
import { dayAndMonth, distanceInWords, shortDay } from '../dayWords';
import { counted } from '../words';
import { paysItself } from './autoPaid';
import { wasAutoPaid } from './ledger';
import { stateOf } from './standing';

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
