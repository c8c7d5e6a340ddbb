import { createSelector } from '@reduxjs/toolkit';
import { catchUp } from '../../domain/bills/autoPaid';
import { ledgerOf, recordFor, wasAutoPaid } from '../../domain/bills/ledger';
import { latestNotices } from '../../domain/bills/notices';
import { liveById } from '../../domain/records/tables';
import { rememberBy } from '../../domain/remember';
import type { Ledger } from '../../types/money';
import type { Bill } from '../../types/records/money';
import type { RootState } from '../state';
import { selectLedgers, selectStoredBills } from './money';
import { selectToday } from './surroundings';

/** Within a day, only a bill that has changed is looked at again. */
const selectTodaysCatchUp = createSelector(selectToday, today =>
  rememberBy((bill: Bill) =>
    rememberBy(({ shelf }: Ledger) => catchUp(bill, shelf, today)),
  ),
);

export const selectCatchUps = (state: RootState) => {
  const catchUpOf = selectTodaysCatchUp(state);
  return selectStoredBills(state)
    .map(bill =>
      catchUpOf(bill)(ledgerOf(bill, state.records.occurrences[bill.id])),
    )
    .filter(({ changes }) => changes.length > 0);
};

export const selectNotices = createSelector(
  selectLedgers,
  (_: RootState, count: number) => count,
  latestNotices,
);

export const selectStoredUnread = (state: RootState) =>
  liveById(state.records.unreadNotices)?.notices;

/** The ids of the unread payments that still stand. */
export const selectUnreadIds = createSelector(
  (state: RootState) => state.records.bills,
  (state: RootState) => state.records.occurrences,
  selectStoredUnread,
  (bills, occurrences, notices = []) =>
    notices.flatMap(({ billId, period }) => {
      const bill = liveById(bills, billId);
      const record =
        bill && recordFor(ledgerOf(bill, occurrences[billId]), period);
      return record && wasAutoPaid({ record }) ? [record.id] : [];
    }),
);
