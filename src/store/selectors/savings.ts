import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { inDueOrder, ledgerOf, nextUnpaid } from '../../domain/bills/ledger';
import { daysBetween } from '../../domain/days';
import { liveOnShelf } from '../../domain/records/tables';
import { isSavedFor, planToShow, stepDue } from '../../domain/savings/plan';
import { stageInWords } from '../../domain/savings/savingsWords';
import type { Ledger } from '../../types/money';
import type { SavingsBook } from '../../types/savings';
import type { RootState } from '../state';
import { selectBills, selectLedger } from './money';
import { selectPaySchedule } from './pay';
import { selectToday } from './surroundings';

// A book stays the same object until its own bill changes, so a tick reworks one plan.
const bookOf = weakMapMemoize(
  (
    ledger: Ledger,
    plans: SavingsBook['plans'],
    contributions: SavingsBook['contributions'],
  ): SavingsBook => ({ ledger, plans, contributions }),
);

const planIn = weakMapMemoize(planToShow);
const stepDueIn = weakMapMemoize(stepDue);

function selectPlanOf(state: RootState, ledger: Ledger, period?: string) {
  const { savingsPlans, contributions } = state.records;
  const { id } = ledger.bill;
  const book = bookOf(ledger, savingsPlans[id], contributions[id]);
  return planIn(book, selectPaySchedule(state), selectToday(state), period);
}

export function selectPlan(state: RootState, billId: string, period?: string) {
  const ledger = selectLedger(state, billId);
  return ledger && selectPlanOf(state, ledger, period);
}

export const selectHasSavings = ({ records }: RootState, billId: string) =>
  liveOnShelf(records.contributions[billId]).length > 0 ||
  liveOnShelf(records.savingsPlans[billId]).some(plan => plan.amountMinor > 0);

/** What saving for a bill would ask, whether or not the bill is stored yet. */
export function selectSavingsPreview(state: RootState, ledger: Ledger): string {
  const next = nextUnpaid(ledger, selectToday(state));
  const plan = next && selectPlanOf(state, ledger, next.period);
  return plan ? stageInWords(plan) : 'No more due dates';
}

const selectBooks = createSelector(
  selectBills,
  (state: RootState) => state.records.occurrences,
  (state: RootState) => state.records.savingsPlans,
  (state: RootState) => state.records.contributions,
  (bills, occurrences, plans, contributions) =>
    bills.filter(isSavedFor).map(bill => {
      const ledger = ledgerOf(bill, occurrences[bill.id]);
      return bookOf(ledger, plans[bill.id], contributions[bill.id]);
    }),
);

export const selectComingPlans = createSelector(
  selectBooks,
  selectToday,
  selectPaySchedule,
  (books, today, schedule) =>
    books
      .flatMap(book => planIn(book, schedule, today) ?? [])
      .filter(({ stage }) => stage !== 'paid')
      .sort((a, b) => inDueOrder(a.due, b.due)),
);

export const selectStepsDue = createSelector(
  selectBooks,
  selectToday,
  selectPaySchedule,
  (books, today, schedule) =>
    books
      .flatMap(book => (schedule && stepDueIn(book, schedule, today)) ?? [])
      .sort(
        (a, b) =>
          daysBetween(b.step.date, a.step.date) || inDueOrder(a.due, b.due),
      ),
);
