import type { Entry, Kind, Records } from '../../types/records';
import type { Page, Shelf, Table } from '../../types/records/kind';
import type { Queued, SyncLink } from '../../types/records/sync';
import type { CloudDoc } from '../../types/sync';
import { FORMAT_VERSION } from '../records/decode';
import { liveOnPage, placeOf, storedVersion } from '../records/tables';
import { rememberBy } from '../remember';
import { COLLECTIONS } from './documents';

/** A record that the cloud lacks, with its place in the outbox. */
export interface Unsent {
  entry: Entry;
  queued: Queued;
}

type QueueFacts = Omit<Queued, 'id' | 'kind' | 'shelf' | 'page'>;

export function inOutbox(record: Queued): Entry {
  return { kind: 'outbox', record };
}

export function queuing(entry: Entry, facts: QueueFacts): Entry {
  const [shelf, page] = placeOf(entry);
  const { kind, record } = entry;
  return inOutbox({ id: record.id, kind, shelf, page, ...facts });
}

const ANY_TIME = { updatedAt: 0, basedOn: 0, checkedAt: 0 };

export function queuedFor(records: Records, entry: Entry): Queued | undefined {
  return storedVersion(records, queuing(entry, ANY_TIME)) as Queued | undefined;
}

/** Stops at `most`, so that taking a batch does not walk the whole outbox. */
export function unsentIn(
  records: Records,
  wanted: (unsent: Unsent) => boolean,
  most = Infinity,
): Unsent[] {
  const found: Unsent[] = [];
  for (const shelf of Object.values(records.outbox)) {
    for (const page of Object.values(shelf)) {
      for (const queued of liveOnPage(page)) {
        const kind = queued.kind as Kind;
        const record =
          records[kind]?.[queued.shelf]?.[queued.page]?.[queued.id];
        const unsent = { entry: { kind, record } as Entry, queued };
        if (record && wanted(unsent) && found.push(unsent) >= most) {
          return found;
        }
      }
    }
  }
  return found;
}

const shelfSize = rememberBy((shelf: Shelf<Queued>) =>
  Object.values<Page<Queued>>(shelf).reduce(
    (sum, page) => sum + liveOnPage(page).length,
    0,
  ),
);

export const outboxSize = rememberBy((outbox: Table<Queued>) =>
  Object.values(outbox).reduce((sum, shelf) => sum + shelfSize(shelf), 0),
);

export function docOf({ entry, queued }: Unsent, link: SyncLink): CloudDoc {
  return {
    collection: COLLECTIONS.get(entry.kind)!,
    id: entry.record.id,
    format: FORMAT_VERSION,
    body: JSON.stringify(entry.record),
    updatedAt: entry.record.updatedAt,
    // A hyphen sorts before every id, so an automatic write also loses a tie.
    deviceId: `${queued.automatic ? '-' : ''}${link.deviceId}`,
    queuedAt: queued.updatedAt,
  };
}

/** What leaves the outbox once a batch is in the cloud. A record edited meanwhile stays. */
export function acknowledged(
  records: Records,
  batch: readonly Unsent[],
): Entry[] {
  return batch
    .filter(({ entry }) => storedVersion(records, entry) === entry.record)
    .filter(({ entry }) => queuedFor(records, entry))
    .map(({ queued }) => inOutbox(queued));
}
