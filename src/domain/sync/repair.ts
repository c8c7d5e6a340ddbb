import type { Entry, Records } from '../../types/records';
import type { SyncUpdate } from '../../types/sync';
import { entriesOf, liveById, placeOf } from '../records/tables';
import { SYNCED_KINDS } from './documents';
import { inOutbox, queuedFor, queuing, unsentIn } from './outbox';

/**
 * Makes good what damaged pages of storage held: their collections are read
 * again, and records whose page of the outbox was lost are sent again.
 */
export function repairOf(
  records: Records,
  damagedKeys: readonly string[],
): SyncUpdate | undefined {
  const link = liveById(records.syncLink);
  if (!link || damagedKeys.length === 0) {
    return undefined;
  }
  const isDamaged = (...path: string[]) =>
    damagedKeys.some(key => `${key}/`.includes(`/${path.join('/')}/`));
  const requeued = (entry: Entry) =>
    queuing(entry, { updatedAt: link.checkedAt, basedOn: 0, checkedAt: 0 });

  return {
    removed: [
      ...entriesOf(records, ['outbox']),
      ...entriesOf(records, ['syncCursors']).filter(({ record }) =>
        isDamaged(record.id),
      ),
    ],
    entries: [
      // Leaves out whatever points to a record that is gone.
      ...unsentIn(records, () => true).map(({ queued }) => inOutbox(queued)),
      ...entriesOf(records, SYNCED_KINDS)
        .filter(entry => !queuedFor(records, entry))
        .map(requeued)
        .filter(entry => isDamaged(entry.kind, ...placeOf(entry))),
    ],
  };
}
