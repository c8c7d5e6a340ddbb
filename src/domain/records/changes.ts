import type {
  Change,
  Entry,
  Kind,
  RecordOf,
  Records,
} from '../../types/records';
import type { Draft, Stamped } from '../../types/records/kind';
import { isLive, storedVersion } from './tables';

const ID_LENGTH = 14;

/** Ids need only be unique, not secret, and Hermes has no `getRandomValues`. */
export function freshId(): string {
  let id = '';
  while (id.length < ID_LENGTH) {
    id += Math.floor(Math.random() * 36).toString(36);
  }
  return id;
}

export function put<K extends Kind>(kind: K, record: Draft<RecordOf<K>>) {
  return { kind, record, deleted: false } as unknown as Change;
}

export function drop<K extends Kind>(kind: K, record: Draft<RecordOf<K>>) {
  return { ...put(kind, record), deleted: true };
}

/** Each version is later than the one it replaces, even if the clock has gone back. */
export function stamped(
  records: Records,
  changes: readonly Change[],
  now: number,
): Entry[] {
  return changes.map(change => {
    const previous = storedVersion(records, change)?.updatedAt ?? 0;
    const updatedAt = Math.max(now, previous + 1);
    const record: Stamped = { ...change.record, updatedAt };
    if (change.deleted) {
      record.deletedAt = updatedAt;
    } else {
      delete record.deletedAt;
    }
    return { kind: change.kind, record } as Entry;
  });
}

/** The changes that would put `records` back, once `changes` have been made. */
export function reversalOf(
  records: Records,
  changes: readonly Change[],
): Change[] {
  return changes.map(change => {
    const before = storedVersion(records, change);
    return before && isLive(before)
      ? put(change.kind, before)
      : { ...change, deleted: true };
  });
}
