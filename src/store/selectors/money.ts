import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { duesIn, inDueOrder, ledgerOf } from '../../domain/bills/ledger';
import {
  byAccount,
  byDay,
  marksOf,
  payWindow,
  standingOf,
} from '../../domain/bills/standing';
import { monthOf, monthRange } from '../../domain/days';
import { liveById, liveInTable } from '../../domain/records/tables';
import { rememberBy } from '../../domain/remember';
import type { Day, Month } from '../../types/days';
import type { BillMarks, Ledger } from '../../types/money';
import type { RootState } from '../state';
import { selectPaySchedule } from './pay';
import { selectToday } from './surroundings';

export const selectStoredBills = (state: RootState) =>
  liveInTable(state.records.bills);

export const selectBills = createSelector(selectStoredBills, bills =>
  bills.filter(bill => !bill.historyOnly),
);

export const selectHasBills = (state: RootState) =>
  selectBills(state).length > 0;

/** In the order in which they were added. */
export const selectAccounts = createSelector(
  (state: RootState) => state.records.accounts,
  accounts => [...liveInTable(accounts)].sort((a, b) => a.addedAt - b.addedAt),
);

export function selectLedger({ records }: RootState, billId?: string) {
  const bill = billId ? liveById(records.bills, billId) : undefined;
  return bill && ledgerOf(bill, records.occurrences[bill.id]);
}

export const selectLedgers = createSelector(
  selectStoredBills,
  (state: RootState) => state.records.occurrences,
  (bills, occurrences) =>
    bills.map(bill => ledgerOf(bill, occurrences[bill.id])),
);

/** This and the standings are of the present pay period, unless given a later one. */
export const selectPayWindow = createSelector(
  selectPaySchedule,
  selectToday,
  (_: RootState, periodsAhead?: number) => periodsAhead ?? 0,
  payWindow,
);

export const selectStanding = createSelector(
  selectLedgers,
  selectPayWindow,
  standingOf,
);

export const selectAccountStandings = createSelector(
  selectStanding,
  selectAccounts,
  byAccount,
);

/** Unassigned stands in for an account that has gone, as it holds its bills. */
export const selectAccountStanding = (
  state: RootState,
  accountId: string | null,
  periodsAhead: number,
) =>
  selectAccountStandings(state, periodsAhead).find(
    ({ account }) => !account || account.id === accountId,
  )!;

/** A payment changes one ledger, so the other bills' months are kept. */
const duesInMonth = weakMapMemoize((month: Month) => {
  const range = monthRange(month);
  return rememberBy((ledger: Ledger) => duesIn(ledger, range));
});

/** In no order: a month's cells only count and add them. */
export const selectDuesByDay = createSelector(
  selectLedgers,
  (_: RootState, month: Month) => month,
  (ledgers, month) => byDay(ledgers.flatMap(duesInMonth(month))),
);

export const selectMonthDues = createSelector(selectDuesByDay, days =>
  [...days.values()].flat().sort(inDueOrder),
);

export const selectDuesOn = createSelector(
  (state: RootState, day: Day) => selectDuesByDay(state, monthOf(day)).get(day),
  (dues = []) => [...dues].sort(inDueOrder),
);

export const selectMonthBillMarks = createSelector(
  selectDuesByDay,
  selectToday,
  (days, today): ReadonlyMap<Day, BillMarks> =>
    new Map([...days].map(([day, dues]) => [day, marksOf(dues, today)])),
);
