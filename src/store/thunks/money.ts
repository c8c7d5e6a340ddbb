import type { AccountEntry, BillEntry } from '../../domain/bills/billForm';
import { billAfter, deletionOf } from '../../domain/bills/edits';
import { markedAs } from '../../domain/bills/ledger';
import { freshId, put } from '../../domain/records/changes';
import type { Day } from '../../types/days';
import type { Due, Ledger } from '../../types/money';
import { commit } from '../commit';
import { selectLedger } from '../selectors/money';
import { selectToday } from '../selectors/surroundings';
import type { Thunk } from '../state';

export function markDue(due: Due, status: Due['status']): Thunk {
  return commit(
    [markedAs(due, status, Date.now())],
    `${due.bill.name} marked ${status}`,
  );
}

/** With no `billId`, adds a bill. */
export function saveBill(
  billId: string | undefined,
  entry: BillEntry,
  paidBefore?: Day,
): Thunk {
  return (dispatch, getState) => {
    const ledger = selectLedger(getState(), billId);
    const bill = billAfter(ledger, entry, selectToday(getState()), paidBefore);
    dispatch(
      commit(
        [put('bills', bill)],
        `${bill.name} ${ledger ? 'saved' : 'added'}`,
      ),
    );
  };
}

export function removeBill(ledger: Ledger, keepHistory: boolean): Thunk {
  return commit(deletionOf(ledger, keepHistory), `${ledger.bill.name} deleted`);
}

/** Gives the new account's id. */
export function addAccount(entry: AccountEntry): Thunk<string> {
  return dispatch => {
    const account = { ...entry, id: freshId(), addedAt: Date.now() };
    dispatch(commit([put('accounts', account)]));
    return account.id;
  };
}
