import type { Day } from '../../types/days';
import type { Ledger } from '../../types/money';
import type { Change } from '../../types/records';
import type { Account, Bill } from '../../types/records/money';
import { drop, put } from '../records/changes';
import { liveOnShelf } from '../records/tables';

export function deletionOf(
  { bill, shelf }: Ledger,
  keepHistory: boolean,
  today: Day,
): Change[] {
  return keepHistory
    ? [put('bills', { ...bill, historyOnly: true, changedOn: today })]
    : [
        drop('bills', bill),
        ...liveOnShelf(shelf).map(record => drop('occurrences', record)),
      ];
}

/** Payments belong to their bill, so they follow it to Unassigned. */
export function accountDeletion(
  account: Account,
  bills: readonly Bill[],
): Change[] {
  return [
    drop('accounts', account),
    ...bills
      .filter(({ accountId }) => accountId === account.id)
      .map(bill => put('bills', { ...bill, accountId: null })),
  ];
}
