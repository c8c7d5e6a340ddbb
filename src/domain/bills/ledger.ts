import type { Day, DayRange } from '../../types/days';
import type { Due, Ledger } from '../../types/money';
import type { Change } from '../../types/records';
import type { Draft, Page } from '../../types/records/kind';
import type { Bill, BillOccurrence } from '../../types/records/money';
import { addDays, earlierOf, isWithin, laterOf, yearOf } from '../days';
import { put } from '../records/changes';
import { isLive, liveOnPage } from '../records/tables';
import { rememberBy } from '../remember';
import {
  ALL_TIME,
  before,
  periodYears,
  slotFrom,
  slotOfPeriod,
  slotsIn,
  slotsOfYear,
  withoutLapsedChange,
  type Slot,
} from './dueDates';

type YearPage = Page<BillOccurrence>;

const BLANK = {};

const ledgers = rememberBy((stored: Draft<Bill>) => {
  const bill = withoutLapsedChange(stored);
  return rememberBy((shelf: Ledger['shelf']): Ledger => ({ bill, shelf }));
});

/** The same object until the bill or one of its due dates changes. */
export function ledgerOf(
  bill: Draft<Bill>,
  shelf: Ledger['shelf'] = BLANK,
): Ledger {
  return ledgers(bill)(shelf);
}

export function recordFor(
  { bill, shelf }: Ledger,
  period: string,
): BillOccurrence | undefined {
  const record = shelf[yearOf(period)]?.[`${bill.id}_${period}`];
  return record && isLive(record) ? record : undefined;
}

/** Paid in advance, for a period that the bill no longer has, a payment stands for its date. */
function isPaidByDate({ bill, shelf }: Ledger, { date, period }: Due): boolean {
  // A payment that was moved across New Year is paged under the year it left.
  const year = yearOf(date);
  return [yearOf(period), year - 1, year + 1].some(pageYear => {
    const paidAs = paymentsOn(shelf[pageYear] ?? BLANK).periods.get(date);
    return !!paidAs && !slotOfPeriod(bill, paidAs);
  });
}

/** A slot under its own period's record. Nothing where that is a payment. */
function dueOfSlot(ledger: Ledger, { terms, date, period }: Slot): Due[] {
  const { bill } = ledger;
  const record = recordFor(ledger, period);
  if (record?.status === 'paid') {
    return [];
  }
  const id = `${bill.id}_${period}`;
  const { amountMinor, currency } = record?.ownAmount ? record : terms;
  const { paidBefore = date } = terms;
  const status = record?.status ?? (date < paidBefore ? 'paid' : 'unpaid');
  return bill.historyOnly && status !== 'paid'
    ? []
    : [{ id, bill, period, date, amountMinor, currency, status, record }];
}

/** Nothing where a payment's record stands in the slot's place. */
function openDue(ledger: Ledger, slot: Slot): Due[] {
  return dueOfSlot(ledger, slot).filter(due => !isPaidByDate(ledger, due));
}

/** A page's payments with their bounds, by which most pages are passed over. */
const paymentsOn = rememberBy((page: YearPage) => {
  const payments = liveOnPage(page).filter(({ status }) => status === 'paid');
  const dates = payments.map(({ dueDate }) => dueDate);
  return {
    payments,
    periods: new Map(payments.map(paid => [paid.dueDate, paid.period])),
    from: dates.reduce(earlierOf, ALL_TIME.to),
    to: dates.reduce(laterOf, ALL_TIME.from),
    lastPaidAt: Math.max(...payments.map(({ paidAt = 0 }) => paidAt)),
  };
});

export function recordedDue(bill: Draft<Bill>, record: BillOccurrence): Due {
  const { id, period, dueDate: date, amountMinor, currency, status } = record;
  return { id, bill, period, date, amountMinor, currency, status, record };
}

/** By date, then by name. */
export function inDueOrder(a: Due, b: Due): number {
  if (a.date !== b.date) {
    return a.date < b.date ? -1 : 1;
  }
  if (a.bill.name !== b.bill.name) {
    return a.bill.name < b.bill.name ? -1 : 1;
  }
  return a.id < b.id ? -1 : 1;
}

/** Payments come from their records alone, so no edit of the bill can alter them. */
export function duesAndSkipsIn(ledger: Ledger, range: DayRange): Due[] {
  const payments = Object.values(ledger.shelf)
    .map(paymentsOn)
    .filter(({ from, to }) => from <= range.to && to >= range.from)
    .flatMap(page => page.payments)
    .filter(({ dueDate }) => isWithin(dueDate, range))
    .map(record => recordedDue(ledger.bill, record));
  return slotsIn(ledger.bill, range)
    .flatMap(slot => openDue(ledger, slot))
    .concat(payments)
    .sort(inDueOrder);
}

export function duesIn(ledger: Ledger, range: DayRange): Due[] {
  return duesAndSkipsIn(ledger, range).filter(
    ({ status }) => status !== 'skipped',
  );
}

/** A period's due date, wherever it has been moved to, and even if it is skipped. */
export function dueOrSkipOf(ledger: Ledger, period: string): Due | undefined {
  const record = recordFor(ledger, period);
  if (record?.status === 'paid') {
    return recordedDue(ledger.bill, record);
  }
  const slot = slotOfPeriod(ledger.bill, period);
  return slot && openDue(ledger, slot)[0];
}

/** No payment's record is dated later. */
export function lastPaidDate({ shelf }: Ledger): Day {
  return Object.values(shelf)
    .map(page => paymentsOn(page).to)
    .reduce(laterOf, ALL_TIME.from);
}

export function wasAutoPaid({ record }: Pick<Due, 'record'>): boolean {
  return record?.autoPaidUnder !== undefined;
}

/** What the user marked paid from an instant on, whenever it was due. */
export function paidSince({ bill, shelf }: Ledger, instant: number): Due[] {
  return Object.values(shelf)
    .map(paymentsOn)
    .filter(({ lastPaidAt }) => lastPaidAt >= instant)
    .flatMap(({ payments }) => payments)
    .filter(({ paidAt = 0 }) => paidAt >= instant)
    .map(record => recordedDue(bill, record))
    .filter(due => !wasAutoPaid(due));
}

const unpaidByYear = rememberBy((_bill: Draft<Bill>) =>
  rememberBy((_page: YearPage): Record<number, Due[]> => ({})),
);

/** Worked out a page at a time, so a payment revisits only its own year. */
export function overdueOn(ledger: Ledger, today: Day): Due[] {
  const { bill, shelf } = ledger;
  return periodYears(bill, before(today))
    .flatMap(year => {
      const known = unpaidByYear(bill)(shelf[year] ?? BLANK);
      known[year] ??= slotsOfYear(bill, year)
        .flatMap(slot => dueOfSlot(ledger, slot))
        .filter(({ status }) => status === 'unpaid');
      return known[year];
    })
    .filter(due => due.date < today && !isPaidByDate(ledger, due));
}

export function nextUnpaid(ledger: Ledger, from: Day): Due | undefined {
  let slot = slotFrom(ledger.bill, from);
  while (slot && !ledger.bill.historyOnly) {
    const [due] = openDue(ledger, slot);
    if (due?.status === 'unpaid') {
      return due;
    }
    slot = slotFrom(ledger.bill, addDays(slot.date, 1));
  }
  return undefined;
}

/** A due date's record, keeping any amount of its own. */
export function recorded(
  due: Due,
  fields: Partial<Draft<BillOccurrence>>,
): Change {
  const { id, bill, period, date, amountMinor, currency, status } = due;
  return put('occurrences', {
    id,
    billId: bill.id,
    period,
    dueDate: date,
    amountMinor,
    currency,
    status,
    ...(due.record?.ownAmount && { ownAmount: true }),
    ...fields,
  });
}

/** "Unpaid" is written down too: it is the user's word against any default. */
export function markedAs(due: Due, status: Due['status'], now: number): Change {
  if (status === 'paid') {
    return recorded(due, { status, paidAt: now });
  }
  const keptUnpaid = due.status === 'paid' || due.record?.keptUnpaid;
  return recorded(due, { status, ...(keptUnpaid && { keptUnpaid }) });
}

export function withOwnAmount(due: Due, amountMinor: number): Change {
  return recorded(due, {
    ...due.record,
    dueDate: due.date,
    currency: due.currency,
    amountMinor,
    ownAmount: true,
  });
}

export function withoutOwnAmount(due: Due): Change {
  return recorded(due, { ...due.record, ownAmount: false });
}
