import type { LocalNotification } from '../../types/alarms';
import type { Due, Ledger } from '../../types/money';
import type { Change } from '../../types/records';
import { ONLY } from '../../types/records/kind';
import type { UnreadNotices } from '../../types/records/money';
import { totalInWords } from '../money/amounts';
import { put } from '../records/changes';
import { liveOnPage } from '../records/tables';
import { counted, listed } from '../words';
import { inDueOrder, recordedDue, wasAutoPaid } from './ledger';

const MOST_UNREAD = 99;
const MOST_NAMED = 4;

/** Keeps the latest of `notices`, which are oldest first. */
export function unreadAs(notices: UnreadNotices['notices']): Change {
  const distinct = new Map(
    notices.map(notice => [`${notice.billId}_${notice.period}`, notice]),
  );
  return put('unreadNotices', {
    id: ONLY,
    notices: [...distinct.values()].slice(-MOST_UNREAD),
  });
}

/** Automatic payments, latest first. Reads back only as many years as it needs. */
export function latestNotices(
  ledgers: readonly Ledger[],
  count: number,
): Due[] {
  const years = [
    ...new Set(ledgers.flatMap(({ shelf }) => Object.keys(shelf))),
  ].sort();
  let notices: Due[] = [];
  while (years.length > 0 && notices.length < count) {
    const year = years.pop()!;
    notices = notices.concat(
      ledgers.flatMap(({ bill, shelf }) =>
        liveOnPage(shelf[year])
          .filter(record => wasAutoPaid({ record }))
          .map(record => recordedDue(bill, record)),
      ),
    );
  }
  return notices.sort(inDueOrder).reverse().slice(0, count);
}

/** One notification for all that a catch-up paid: at least one due date, oldest first. */
export function groupedNotice(
  paid: readonly Due[],
  currency: string,
): LocalNotification {
  const bills = [...new Set(paid.map(({ bill }) => bill))];
  const lines = bills.slice(0, MOST_NAMED).map(bill => {
    const own = paid.filter(due => due.bill === bill);
    const times = own.length > 1 ? ` (${own.length} payments)` : '';
    return `${bill.name} ${totalInWords(own, currency)}${times}`;
  });
  const unnamed = bills.length - lines.length;
  return {
    id: `paid-${paid[paid.length - 1]!.id}`,
    title: `${counted(bills.length, 'bill')} paid automatically`,
    body: listed(unnamed > 0 ? [...lines, `${unnamed} more`] : lines),
  };
}
