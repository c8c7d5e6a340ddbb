import { inDueOrder } from '../../domain/bills/ledger';
import { groupedNotice, unreadAs } from '../../domain/bills/notices';
import { commit, commitAutomatic } from '../commit';
import { selectCatchUps, selectStoredUnread } from '../selectors/autoPaid';
import { selectCurrency } from '../selectors/surroundings';
import type { Thunk } from '../state';

/** Marks paid whatever has paid itself by today, under one notification. */
export function payAutomaticBills(): Thunk<Promise<void>> {
  return async (dispatch, getState, { alarms }) => {
    const state = getState();
    const catchUps = selectCatchUps(state);
    const changes = catchUps.flatMap(bill => bill.changes);
    const paid = catchUps.flatMap(bill => bill.paid).sort(inDueOrder);
    if (paid.length === 0) {
      dispatch(commitAutomatic(changes));
      return;
    }
    const unread = unreadAs([
      ...(selectStoredUnread(state) ?? []),
      ...paid.map(({ bill, period }) => ({ billId: bill.id, period })),
    ]);
    dispatch(commitAutomatic([...changes, unread]));
    // If the device will not show it, the bell still does.
    await alarms
      .notify(groupedNotice(paid, selectCurrency(state)))
      .catch(() => undefined);
  };
}

export function readNotices(): Thunk {
  return (dispatch, getState) => {
    if (selectStoredUnread(getState())?.length) {
      dispatch(commit([unreadAs([])]));
    }
  };
}
