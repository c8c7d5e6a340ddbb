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
import { contributed } from '../../src/domain/savings/entries';
import { planToShow } from '../../src/domain/savings/plan';
import type { Day } from '../../src/types/days';
import type { Ledger } from '../../src/types/money';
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
  autoPaid?: boolean;
  /** Put aside so far for a yearly bill's next due date. */
  savedMinor?: number;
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

function putAside(ledger: Ledger, amountMinor: number, today: Day): Change[] {
  const plan = planToShow({ ledger }, undefined, today)!;
  const date = addDays(today, -10);
  const now = instantOf(date, '09:00');
  return contributed(plan, { amountMinor, date }, { today, now });
}

/**
 * A bill that began some years ago, paid up to three days before today.
 * An automatic one leaves its last month for the app to pay.
 */
export function billWithHistory(
  {
    dueIn,
    frequency = 'monthly',
    accountId = 'current',
    savedMinor,
    ...rest
  }: SampleBill,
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
    helpSave: !!savedMinor,
  };
  const paid = {
    from: bill.firstDue,
    to: addDays(today, bill.autoPaid ? -31 : -3),
  };
  const ledger = ledgerOf(bill);
  return [
    put('bills', bill),
    ...duesIn(ledger, paid).map(each =>
      markedAs(each, 'paid', instantOf(each.date, '09:00')),
    ),
    ...(savedMinor ? putAside(ledger, savedMinor, today) : []),
  ];
}
