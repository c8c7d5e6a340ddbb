import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { duesIn, ledgerOf } from '../../domain/bills/ledger';
import {
  byAccount,
  byDay,
  marksOf,
  payWindow,
  standingOf,
} from '../../domain/bills/standing';
import { monthOf, monthRange } from '../../domain/days';
import { liveById, liveInTable } from '../../domain/records/tables';
import type { Day, Month } from '../../types/days';
import type { BillMarks, Due, Ledger } from '../../types/money';
import type { RootState } from '../state';
import { selectPaySchedule } from './pay';
import { selectToday } from './surroundings';

const NO_DUES: readonly Due[] = [];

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
const duesInMonth = weakMapMemoize((ledger: Ledger, month: Month) =>
  duesIn(ledger, monthRange(month)),
);

export const selectMonthDues = createSelector(
  selectLedgers,
  (_: RootState, month: Month) => month,
  (ledgers, month) =>
    byDay(ledgers.flatMap(ledger => duesInMonth(ledger, month))),
);

export const selectDuesOn = (state: RootState, day: Day) =>
  selectMonthDues(state, monthOf(day)).get(day) ?? NO_DUES;

export const selectMonthBillMarks = createSelector(
  selectMonthDues,
  selectToday,
  (days, today): ReadonlyMap<Day, BillMarks> =>
    new Map([...days].map(([day, dues]) => [day, marksOf(dues, today)])),
);
