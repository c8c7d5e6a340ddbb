import type { AccountEntry } from '../../domain/bills/accountForm';
import type { BillEntry } from '../../domain/bills/billForm';
import { accountDeletion, deletionOf } from '../../domain/bills/deletions';
import { billSaved } from '../../domain/bills/edits';
import { markedAs, withOwnAmount } from '../../domain/bills/ledger';
import { dayAndMonth } from '../../domain/dayWords';
import { freshId, put } from '../../domain/records/changes';
import { savingsDropped } from '../../domain/savings/entries';
import type { Day } from '../../types/days';
import type { Due, Ledger } from '../../types/money';
import type { Account } from '../../types/records/money';
import { commit } from '../commit';
import { selectLedger, selectStoredBills } from '../selectors/money';
import { selectToday } from '../selectors/surroundings';
import type { Thunk } from '../state';

export function markDue(due: Due, status: Due['status']): Thunk {
  return commit(
    [markedAs(due, status, Date.now())],
    `${due.bill.name} ${status === 'skipped' ? status : `marked ${status}`}`,
  );
}

export function setOwnAmount(due: Due, amountMinor: number): Thunk {
  return commit(
    [withOwnAmount(due, amountMinor)],
    `${due.bill.name} changed for ${dayAndMonth(due.date)}`,
  );
}

/** With no `billId`, adds a bill. */
export function saveBill(
  billId: string | undefined,
  entry: BillEntry,
  paidBefore?: Day,
): Thunk {
  return (dispatch, getState, { alarms }) => {
    const ledger = selectLedger(getState(), billId);
    const today = selectToday(getState());
    dispatch(
      commit(
        billSaved(ledger, entry, today, paidBefore),
        `${entry.name} ${ledger ? 'saved' : 'added'}`,
      ),
    );
    if (entry.autoPaid && !ledger?.bill.autoPaid) {
      // Whatever the answer, payments are still listed behind the bell.
      alarms.askPermission('notifications').catch(() => undefined);
    }
  };
}

export function removeBill(ledger: Ledger, keepHistory: boolean): Thunk {
  return (dispatch, getState) => {
    const state = getState();
    const changes = [
      ...deletionOf(ledger, keepHistory, selectToday(state)),
      ...savingsDropped(state.records, ledger.bill.id),
    ];
    dispatch(commit(changes, `${ledger.bill.name} deleted`));
  };
}

/** Gives the new account's id. */
export function addAccount(entry: AccountEntry): Thunk<string> {
  return dispatch => {
    const account = { ...entry, id: freshId(), addedAt: Date.now() };
    dispatch(commit([put('accounts', account)]));
    return account.id;
  };
}

export function changeAccount(account: Account, entry: AccountEntry): Thunk {
  return commit(
    [put('accounts', { ...account, ...entry })],
    `${entry.name} saved`,
  );
}

export function removeAccount(account: Account): Thunk {
  return (dispatch, getState) => {
    const changes = accountDeletion(account, selectStoredBills(getState()));
    dispatch(commit(changes, `${account.name} deleted`));
  };
}
