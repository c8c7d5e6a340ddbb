import type { Change, Entry, Records } from '../../types/records';
import type { Stamped } from '../../types/records/kind';
import type { SyncLink } from '../../types/records/sync';
import { stamped } from '../records/changes';
import { liveById, storedVersion } from '../records/tables';
import { isTrusted, serverNow } from './clock';
import { COLLECTIONS } from './documents';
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
  const outbox = entries
    .filter(({ kind }) => COLLECTIONS.has(kind))
    // A user's unsent edit stays theirs when the app adds to it.
    .filter(entry => !automatic || !queuedFor(records, entry))
    .map(entry =>
      queuing(entry, {
        updatedAt: now,
        basedOn: floorOf(records, link, entry),
        checkedAt: link.checkedAt,
        ...(automatic && { automatic }),
      }),
    );
  return [...entries, ...outbox];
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
 * Before any sign-in, records keep the file's stamps, so that an old backup
 * cannot outrank the account. Signed in, the time is noted, so that older
 * records which reach the device later are replaced too.
 */
export function restoreEntries(
  records: Records,
  changes: readonly Change[],
  deviceNow: number,
): Entry[] {
  const link = liveById(records.syncLink);
  if (!link) {
    return changes.flatMap(change => {
      const { updatedAt = deviceNow } = change.record as Partial<Stamped>;
      return stamped(records, [change], updatedAt);
    });
  }
  const entries = userEntries(records, changes, deviceNow);
  const restore = { at: serverNow(link, deviceNow), checkedAt: link.checkedAt };
  return link.signedIn
    ? [...entries, { kind: 'syncLink', record: { ...link, restore } }]
    : entries;
}
