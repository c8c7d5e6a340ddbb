import type { Entry, Kind, Records } from '../../types/records';
import type { SyncLink } from '../../types/records/sync';
import type { CloudDoc, SyncUpdate } from '../../types/sync';
import { decodeEntry } from '../records/decode';
import { isLive, storedVersion } from '../records/tables';
import { entryIn, isLater } from './documents';
import { docOf, inOutbox, queuedFor, queuing } from './outbox';

/** Decoding puts the fields in one order. */
function isAlreadyHeld({ kind, record }: Entry, held: Entry['record']) {
  return (
    held.updatedAt === record.updatedAt &&
    JSON.stringify(decodeEntry(kind, held)?.record) === JSON.stringify(record)
  );
}

/** Deletes a record that a restore replaced unseen. Any later edit of it still wins. */
function sweptAway(entry: Entry, { checkedAt }: SyncLink): Entry[] {
  const basedOn = entry.record.updatedAt;
  const stamps = { updatedAt: basedOn + 1, deletedAt: basedOn + 1 };
  return [
    { ...entry, record: { ...entry.record, ...stamps } } as Entry,
    queuing(entry, {
      updatedAt: checkedAt,
      basedOn,
      checkedAt,
      automatic: true,
    }),
  ];
}

function latestOfEach(docs: readonly CloudDoc[]): CloudDoc[] {
  const latest = new Map<string, CloudDoc>();
  for (const doc of docs) {
    const rival = latest.get(doc.id);
    latest.set(doc.id, rival && isLater(rival, doc) ? rival : doc);
  }
  return [...latest.values()];
}

/** What the cloud's documents change on the device, and whether all could be read. */
export function merged(
  records: Records,
  link: SyncLink,
  kind: Kind,
  docs: readonly CloudDoc[],
): Required<SyncUpdate> & { allRead: boolean } {
  const entries: Entry[] = [];
  const removed: Entry[] = [];
  let allRead = true;
  for (const doc of latestOfEach(docs)) {
    const entry = entryIn(kind, doc);
    if (!entry) {
      allRead = false;
      continue;
    }
    const held = storedVersion(records, entry);
    const queued = queuedFor(records, entry);
    const isHeld = !!held && isAlreadyHeld(entry, held);
    // A record that is not queued came through the cloud, which settled any tie.
    const wins =
      held && queued
        ? isLater(
            doc,
            docOf({ entry: { kind, record: held } as Entry, queued }, link),
          )
        : doc.updatedAt >= (held?.updatedAt ?? 0);
    if (queued && (wins || isHeld)) {
      removed.push(inOutbox(queued));
    }
    if (wins && !isHeld) {
      const wasReplaced =
        isLive(entry.record) && doc.queuedAt < (link.restore?.at ?? 0);
      entries.push(...(wasReplaced ? sweptAway(entry, link) : [entry]));
    }
  }
  return { entries, removed, allRead };
}
