import type { Day } from '../../types/days';
import type { Ledger } from '../../types/money';
import type { Change, Kind, RecordOf, Records } from '../../types/records';
import type { Draft } from '../../types/records/kind';
import type { RotaShift } from '../../types/rota';
import { deletionOf } from '../bills/deletions';
import { billAfter } from '../bills/edits';
import { duesIn, ledgerOf, markedAs } from '../bills/ledger';
import { addDays, laterOf } from '../days';
import { shortDay } from '../dayWords';
import { drop, put } from '../records/changes';
import { liveInTable, liveOnShelf, storedVersion } from '../records/tables';
import { savingsFolded } from '../savings/entries';
import { removeShifts } from '../shifts/edits';
import { patternShifts, rotaIn, shiftsOn } from '../shifts/rota';
import { endParts } from '../shifts/series';

/** One thing, entered once on the device and once in the account. */
export interface Copy {
  name: string;
  /** The changes that leave only that side's. */
  keeping: Record<'device' | 'account', Change[]>;
}

const PATTERN_DAYS_COMPARED = 56;

function isSameName(a: string, b: string): boolean {
  return a.toLowerCase() === b.toLowerCase();
}

function lacks<K extends Kind>(records: Records, kind: K) {
  return (record: Draft<RecordOf<K>>) =>
    !storedVersion(records, put(kind, record));
}

/** Nobody starts two shifts at once, whatever each was called. */
function isAlike(a: RotaShift, b: RotaShift): boolean {
  return (
    a.date === b.date &&
    a.start === b.start &&
    (!!a.start || isSameName(a.dutyName, b.dutyName))
  );
}

/** Each shift stored only on one side, with the other side's like of it. */
function twinsOf(side: Records, other: Records): [RotaShift, RotaShift][] {
  const otherRota = rotaIn(other, null);
  return liveOnShelf(rotaIn(side, null).shifts)
    .filter(lacks(other, 'shifts'))
    .flatMap(shift =>
      shiftsOn(otherRota, shift.date)
        .filter(lacks(side, 'shifts'))
        .filter(twin => isAlike(shift, twin))
        .map((twin): [RotaShift, RotaShift] => [shift, twin]),
    );
}

function shiftCopies(device: Records, account: Records, today: Day): Copy[] {
  const [here, there] = [rotaIn(device, null), rotaIn(account, null)];
  const copy = (stored: RotaShift, own: RotaShift, accounts: RotaShift) => ({
    name: `${stored.dutyName} on ${shortDay(stored.date, today)}`,
    keeping: {
      device: removeShifts(there, [accounts]),
      account: removeShifts(here, [own]),
    },
  });
  return [
    ...twinsOf(device, account).map(([own, twin]) => copy(own, own, twin)),
    ...twinsOf(account, device)
      .filter(([, own]) => own.patternId)
      .map(([stored, own]) => copy(stored, own, stored)),
  ];
}

function patternCopies(device: Records, account: Records, today: Day): Copy[] {
  const onlyIn = (side: Records, other: Records) =>
    liveOnShelf(rotaIn(side, null).patterns).filter(lacks(other, 'patterns'));
  return onlyIn(device, account).flatMap(pattern => {
    const from = laterOf(today, pattern.startDate);
    const range = { from, to: addDays(from, PATTERN_DAYS_COMPARED) };
    const shifts = patternShifts(pattern, range);
    return onlyIn(account, device).flatMap(twin => {
      const shared = patternShifts(twin, range).find(other =>
        shifts.some(shift => isAlike(shift, other)),
      );
      return shared
        ? {
            name: `${shared.dutyName} (repeating)`,
            keeping: {
              device: endParts([twin], pattern.startDate),
              account: endParts([pattern]),
            },
          }
        : [];
    });
  });
}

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

function billCopies(device: Records, account: Records, today: Day): Copy[] {
  const onlyIn = (side: Records, other: Records) =>
    liveInTable(side.bills)
      .filter(bill => !bill.historyOnly)
      .filter(lacks(other, 'bills'))
      .map(bill => ledgerOf(bill, side.occurrences[bill.id]));
  const unmatched = onlyIn(account, device);
  return onlyIn(device, account).flatMap(copy => {
    const index = unmatched.findIndex(({ bill }) =>
      isSameName(bill.name, copy.bill.name),
    );
    const [kept] = index < 0 ? [] : unmatched.splice(index, 1);
    if (!kept) {
      return [];
    }
    const savings = savingsFolded(
      { records: device, billId: copy.bill.id },
      { records: account, billId: kept.bill.id },
    );
    return billCopy(copy, kept, savings, today);
  });
}

/** The account's goes on, and takes over the bills of the device's. */
function bankAccountCopies(device: Records, account: Records): Copy[] {
  const onlyIn = (side: Records, other: Records) =>
    liveInTable(side.accounts).filter(lacks(other, 'accounts'));
  return onlyIn(device, account).flatMap(copy => {
    const { name, kind } = copy;
    const kept = onlyIn(account, device).find(it => isSameName(it.name, name));
    if (!kept) {
      return [];
    }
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

export function copiesIn(
  device: Records,
  account: Records,
  today: Day,
): Copy[] {
  // Bank accounts go first: a bill that moves may then be removed as a copy.
  const finders = [bankAccountCopies, billCopies, patternCopies, shiftCopies];
  return finders.flatMap(find => find(device, account, today));
}
