import type { Change, Entry, Records } from '../../types/records';
import type { Stamped } from '../../types/records/kind';
import type { SyncLink } from '../../types/records/sync';
import type { SyncUpdate } from '../../types/sync';
import { stamped } from '../records/changes';
import { liveById, NO_RECORDS, storedVersion } from '../records/tables';
import { isTrusted, serverNow } from './clock';
import { COLLECTIONS, restamped } from './documents';
import { tiesToAccount } from './leaving';
import { queuedFor, queuing } from './outbox';

// What each sort of change saves: its records and, on a device that is linked
// to an account, their places in the outbox.

/** A stamp that awaits a clock check has not left the device, and may be far too late. */
function floorOf(records: Records, link: SyncLink, entry: Entry): number {
  const queued = queuedFor(records, entry);
  return queued?.checkedAt === link.checkedAt &&
    !isTrusted(queued.updatedAt, queued.checkedAt)
    ? queued.basedOn
    : (storedVersion(records, entry)?.updatedAt ?? 0);
}

function written(
  records: Records,
  changes: readonly Change[],
  deviceNow: number,
  automatic: boolean,
): Entry[] {
  const link = liveById(records.syncLink);
  const now = link ? serverNow(link, deviceNow) : deviceNow;
  const entries = stamped(records, changes, automatic ? 0 : now);
  if (!link) {
    return entries;
  }
  return entries.flatMap(entry => {
    // A user's unsent edit stays theirs when the app adds to it.
    const staysQueued = automatic && queuedFor(records, entry);
    if (!COLLECTIONS.has(entry.kind) || staysQueued) {
      return entry;
    }
    const basedOn = floorOf(records, link, entry);
    const facts = { updatedAt: now, basedOn, checkedAt: link.checkedAt };
    return automatic
      ? [entry, queuing(entry, { ...facts, automatic })]
      : [restamped(entry, Math.max(now, basedOn + 1)), queuing(entry, facts)];
  });
}

export function userEntries(
  records: Records,
  changes: readonly Change[],
  deviceNow: number,
): Entry[] {
  return written(records, changes, deviceNow, false);
}

export function automaticEntries(
  records: Records,
  changes: readonly Change[],
  deviceNow: number,
): Entry[] {
  return written(records, changes, deviceNow, true);
}

/**
 * Signed in, the time is noted, so that older records which reach the device
 * later are replaced too. Signed out, only this device changes: it forgets its
 * account, and records keep the file's stamps, so that an old backup cannot
 * outrank the account at the next sign-in.
 */
export function restored(
  records: Records,
  changes: readonly Change[],
  deviceNow: number,
): SyncUpdate {
  const link = liveById(records.syncLink);
  if (link?.signedIn) {
    const { checkedAt } = link;
    const restore = { at: serverNow(link, deviceNow), checkedAt };
    return {
      entries: [
        ...userEntries(records, changes, deviceNow),
        { kind: 'syncLink', record: { ...link, restore } },
      ],
    };
  }
  return {
    removed: tiesToAccount(records),
    entries: changes.flatMap(change => {
      const { updatedAt = deviceNow } = change.record as Partial<Stamped>;
      return stamped(NO_RECORDS, [change], updatedAt);
    }),
  };
}
