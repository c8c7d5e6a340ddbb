import type { Day } from '../../types/days';
import type { Due, Ledger } from '../../types/money';
import type { Change } from '../../types/records';
import type { Page } from '../../types/records/kind';
import type { Bill, BillOccurrence } from '../../types/records/money';
import { addDays, DAY_MS, dayNumber } from '../days';
import { drop } from '../records/changes';
import { liveOnPage } from '../records/tables';
import { rememberBy } from '../remember';
import { duesIn, ledgerOf, overdueOn, recorded } from './ledger';

export function paysItself({ bill, date, status, record }: Due): boolean {
  return (
    !!bill.autoPaid &&
    status === 'unpaid' &&
    !record?.keptUnpaid &&
    date >= (bill.autoPaidFrom ?? date)
  );
}

/** Nothing in it comes from the clock or the zone, so every device writes the same record. */
function paymentOf(due: Due, bill: Bill): Change {
  return recorded(due, {
    status: 'paid',
    paidAt: (dayNumber(due.date) + 0.5) * DAY_MS,
    autoPaidUnder: bill.updatedAt,
  });
}

/** Payments made by a device that had not yet heard of an earlier edit to the bill. */
const madeUnawares = rememberBy(({ updatedAt, changedOn }: Bill) =>
  rememberBy((page: Page<BillOccurrence>) =>
    liveOnPage(page).filter(
      ({ autoPaidUnder = updatedAt, dueDate, ownAmount }) =>
        autoPaidUnder < updatedAt &&
        dueDate > (changedOn ?? dueDate) &&
        !ownAmount,
    ),
  ),
);

function correctionOf(record: BillOccurrence, bill: Bill): Change[] {
  const day = { from: record.dueDate, to: record.dueDate };
  const due = duesIn(ledgerOf(bill), day).find(({ id }) => id === record.id);
  if (!due || !paysItself(due)) {
    return [drop('occurrences', record)];
  }
  const isRight =
    due.amountMinor === record.amountMinor && due.currency === record.currency;
  return isRight ? [] : [paymentOf(due, bill)];
}

/** What has fallen due by today, and the changes that bring the bill up to date. */
export function catchUp(
  bill: Bill,
  shelf: Ledger['shelf'] | undefined,
  today: Day,
): { paid: Due[]; changes: Change[] } {
  const ledger = ledgerOf(bill, shelf);
  const paid = bill.autoPaid
    ? overdueOn(ledger, addDays(today, 1)).filter(paysItself)
    : [];
  const corrections = Object.values(ledger.shelf)
    .flatMap(madeUnawares(bill))
    .flatMap(record => correctionOf(record, bill));
  return {
    paid,
    changes: [...corrections, ...paid.map(due => paymentOf(due, bill))],
  };
}
