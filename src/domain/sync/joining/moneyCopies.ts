import type { Day } from '../../../types/days';
import type { Ledger } from '../../../types/money';
import type { Change } from '../../../types/records';
import { deletionOf } from '../../bills/deletions';
import { billAfter } from '../../bills/edits';
import { duesIn, ledgerOf, markedAs } from '../../bills/ledger';
import { drop, put } from '../../records/changes';
import { liveInTable, liveOnShelf } from '../../records/tables';
import { savingsFolded } from '../../savings/entries';
import { isSameName } from '../../words';
import { lacks, pairsIn, type Copy, type Meeting } from './meeting';

function paymentsCarried(from: Ledger, to: Ledger): Change[] {
  return liveOnShelf(from.shelf)
    .filter(({ status }) => status === 'paid')
    .flatMap(({ dueDate, paidAt = 0 }) =>
      duesIn(to, { from: dueDate, to: dueDate })
        .filter(({ status }) => status === 'unpaid')
        .map(due => markedAs(due, 'paid', paidAt)),
    );
}

/** Either way the account's bill goes on, with its history and savings. The choice is of terms. */
function billCopy(
  copy: Ledger,
  kept: Ledger,
  savings: Change[],
  today: Day,
): Copy {
  const { name, logoKey, amountMinor, currency } = copy.bill;
  const { frequency, firstDue, lastDue } = copy.bill;
  const terms = { amountMinor, currency, frequency, firstDue, lastDue };
  const { accountId, autoPaid, helpSave, splitMonthly } = kept.bill;
  const entry = {
    ...terms,
    name,
    logoKey,
    accountId,
    autoPaid,
    helpSave: !!helpSave && frequency === 'yearly',
    splitMonthly: !!splitMonthly && frequency === 'monthly',
  };
  const edited = billAfter(kept, entry, today);
  const foldedInto = (ledger: Ledger) => [
    ...deletionOf(copy, false, today),
    ...paymentsCarried(copy, ledger),
    ...savings,
  ];
  return {
    name,
    keeping: {
      account: foldedInto(kept),
      device: [
        put('bills', edited),
        ...foldedInto(ledgerOf(edited, kept.shelf)),
      ],
    },
  };
}

function billCopies(meeting: Meeting): Copy[] {
  const { device, account, today } = meeting;
  const pairs = pairsIn(
    meeting,
    'bills',
    (a, b) => isSameName(a.name, b.name) && !a.historyOnly && !b.historyOnly,
  );
  return pairs.map(([copy, kept]) =>
    billCopy(
      ledgerOf(copy, device.occurrences[copy.id]),
      ledgerOf(kept, account.occurrences[kept.id]),
      savingsFolded(
        { records: device, billId: copy.id },
        { records: account, billId: kept.id },
      ),
      today,
    ),
  );
}

/** The account's goes on, and takes over the bills of the device's. */
function bankAccountCopies(meeting: Meeting): Copy[] {
  const { device, account } = meeting;
  const pairs = pairsIn(meeting, 'accounts', (a, b) =>
    isSameName(a.name, b.name),
  );
  return pairs.map(([copy, kept]) => {
    const { name, kind } = copy;
    const folded = [
      drop('accounts', copy),
      ...liveInTable(device.bills)
        .filter(({ accountId }) => accountId === copy.id)
        .filter(lacks(account, 'bills'))
        .map(bill => put('bills', { ...bill, accountId: kept.id })),
    ];
    const renamed = put('accounts', { ...kept, name, kind });
    return { name, keeping: { account: folded, device: [...folded, renamed] } };
  });
}

/** Bank accounts go first: a bill that moves may then be removed as a copy. */
export function moneyCopies(meeting: Meeting): Copy[] {
  return [...bankAccountCopies(meeting), ...billCopies(meeting)];
}
