import { duesIn, ledgerOf, markedAs } from '../../src/domain/bills/ledger';
import { suggestedLogo } from '../../src/domain/bills/logos';
import {
  addDays,
  addMonths,
  dayIn,
  dayOfMonth,
  instantOf,
  monthOf,
  weekRange,
} from '../../src/domain/days';
import { put } from '../../src/domain/records/changes';
import type { Day } from '../../src/types/days';
import type { Change } from '../../src/types/records';
import { ONLY } from '../../src/types/records/kind';
import type { BillFrequency } from '../../src/types/records/money';

export interface SampleBill {
  name: string;
  amountMinor: number;
  /** Days from today to one of its due dates. */
  dueIn: number;
  frequency?: BillFrequency;
  accountId?: 'current' | 'card';
}

export const ACCOUNTS = [
  put('accounts', {
    id: 'current',
    name: 'Current account',
    kind: 'bank',
    addedAt: 0,
  }),
  put('accounts', {
    id: 'card',
    name: 'Credit card',
    kind: 'credit',
    addedAt: 1,
  }),
];

/** Every four weeks, next on the Friday of the week after next. */
export function fourWeeklyPay(today: Day): Change {
  return put('paySchedule', {
    id: ONLY,
    frequency: 'fourWeekly',
    anchorDate: addDays(weekRange(today, 1).from, 18),
    weekendRule: 'before',
    region: 'englandWales',
  });
}

/** A bill that began some years ago, paid up to three days before today. */
export function billWithHistory(
  { dueIn, frequency = 'monthly', accountId = 'current', ...rest }: SampleBill,
  years: number,
  today: Day,
): Change[] {
  const due = addDays(today, dueIn);
  const bill = {
    ...rest,
    id: rest.name.toLowerCase().replace(/\W/g, '-'),
    currency: 'GBP',
    frequency,
    firstDue: dayIn(addMonths(monthOf(due), -12 * years), dayOfMonth(due)),
    accountId,
    logoKey: suggestedLogo(rest.name),
  };
  const paid = { from: bill.firstDue, to: addDays(today, -3) };
  return [
    put('bills', bill),
    ...duesIn(ledgerOf(bill), paid).map(each =>
      markedAs(each, 'paid', instantOf(each.date, '09:00')),
    ),
  ];
}
