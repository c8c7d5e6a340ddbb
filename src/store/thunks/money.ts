import { markedAs } from '../../domain/bills/ledger';
import type { Due } from '../../types/money';
import { commit } from '../commit';
import type { Thunk } from '../state';

export function markDue(due: Due, status: Due['status']): Thunk {
  return commit(
    [markedAs(due, status, Date.now())],
    `${due.bill.name} marked ${status}`,
  );
}
