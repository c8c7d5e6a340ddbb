import type { Day } from '../../../types/days';
import type { Change, Kind, RecordOf, Records } from '../../../types/records';
import type { Draft } from '../../../types/records/kind';
import { put } from '../../records/changes';
import { liveInTable, storedVersion } from '../../records/tables';

/** The two sides of a device's first sign-in to an account. */
export interface Meeting {
  device: Records;
  account: Records;
  today: Day;
}

/** One thing, entered once on the device and once in the account. */
export interface Copy {
  name: string;
  /** The changes that leave only that side's. */
  keeping: Record<'device' | 'account', Change[]>;
}

export function lacks<K extends Kind>(records: Records, kind: K) {
  return (record: Draft<RecordOf<K>>) =>
    !storedVersion(records, put(kind, record));
}

/** Each record that only the device has, with its like among those that only the account has. */
export function pairsIn<K extends Kind>(
  { device, account }: Meeting,
  kind: K,
  isAlike: (copy: RecordOf<K>, kept: RecordOf<K>) => boolean,
): [copy: RecordOf<K>, kept: RecordOf<K>][] {
  const onlyIn = (side: Records, other: Records) =>
    liveInTable<RecordOf<K>>(side[kind]).filter(lacks(other, kind));
  const unmatched = onlyIn(account, device);
  return onlyIn(device, account).flatMap(copy => {
    const index = unmatched.findIndex(kept => isAlike(copy, kept));
    return index < 0 ? [] : [[copy, unmatched.splice(index, 1)[0]!]];
  });
}
