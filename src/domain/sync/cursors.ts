import type { Entry, Kind, Records } from '../../types/records';
import type { ArrivedDoc, Span } from '../../types/sync';
import { MINUTE_MS } from '../days';
import { liveById } from '../records/tables';

const MICROS_PER_MS = 1000;

/** Concurrent writes become visible out of order, so the latest stretch is read again. */
const OVERLAP = 2 * MINUTE_MS * MICROS_PER_MS;

/** Stepping round a batch takes one more query, which only a large one is worth. */
export const LARGE_BATCH = 10;
const MOST_BATCHES = 60;

function cursorOf(records: Records, kind: Kind) {
  return liveById(records.syncCursors, kind) ?? { readTo: 0, batches: [] };
}

function cursorAt(id: Kind, readTo: number, times: number[]): Entry {
  const batches = [...new Set(times)]
    .filter(time => time > readTo)
    .sort((a, b) => a - b)
    .slice(-MOST_BATCHES);
  return { kind: 'syncCursors', record: { id, updatedAt: 0, readTo, batches } };
}

/** Everything after the cursor, less the batches that the device holds. */
export function spansToWatch(records: Records, kind: Kind): Span[] {
  const { readTo, batches } = cursorOf(records, kind);
  return [readTo, ...batches].map((after, index) => ({
    after,
    before: batches[index],
  }));
}

/**
 * The cursor of a collection that is up to date with `docs`. `startedAt` is a
 * server time, in milliseconds, from before it was asked for.
 */
export function cursorAfter(
  records: Records,
  kind: Kind,
  docs: readonly ArrivedDoc[],
  startedAt: number,
): Entry {
  const cursor = cursorOf(records, kind);
  const sizes = new Map(cursor.batches.map(time => [time, LARGE_BATCH]));
  let latest = startedAt * MICROS_PER_MS;
  for (const { syncedAt } of docs) {
    sizes.set(syncedAt, (sizes.get(syncedAt) ?? 0) + 1);
    latest = Math.max(latest, syncedAt);
  }
  const readTo = Math.max(cursor.readTo, latest - OVERLAP);
  const large = [...sizes].filter(([, size]) => size >= LARGE_BATCH);
  return cursorAt(
    kind,
    readTo,
    large.map(([time]) => time),
  );
}

/** The cursor once the device has itself written a batch, which it need not read back. */
export function cursorPassing(
  records: Records,
  kind: Kind,
  syncedAt: number,
): Entry {
  const { readTo, batches } = cursorOf(records, kind);
  return cursorAt(kind, readTo, [...batches, syncedAt]);
}
