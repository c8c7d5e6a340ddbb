import { merged } from '../../domain/sync/arrivals';
import { cursorPassing, LARGE_BATCH } from '../../domain/sync/cursors';
import { COLLECTIONS, isLater } from '../../domain/sync/documents';
import {
  acknowledged,
  docOf,
  outboxSize,
  unsentIn,
  type Unsent,
} from '../../domain/sync/outbox';
import { CloudRefusal } from '../../services/cloudRecords';
import type { CloudDoc } from '../../types/sync';
import type { Run } from './run';
import type { Watchers } from './watch';

const BATCH_SIZE = 500;

/** From this size the listeners rest, or they would fetch back all that is sent. */
const BULK_SIZE = 100;

const SLOWEST_WRITE_MS = 20_000;

function unlessRefused(cause: unknown): undefined {
  if (!(cause instanceof CloudRefusal)) {
    throw cause;
  }
}

export function uploader(run: Run, watching: Watchers) {
  /** Holds versions, so an edit of a refused record is tried afresh. */
  let refused = new WeakSet<object>();
  let done = 0;
  let overdue: ReturnType<typeof setTimeout> | undefined;

  /** The rules give a stale write and a denied one the same answer. The cloud's copy tells which. */
  async function settle({ entry }: Unsent, collection: string) {
    const doc = await run.cloud
      .read(collection, entry.record.id)
      .catch(unlessRefused);
    if (doc) {
      run.save(merged(run.records(), run.link(), entry.kind, [doc]));
    }
    refused.add(entry.record);
  }

  /** Reading one of a batch's documents gives the time that they all share. */
  async function stepCursorsRound(docs: CloudDoc[]) {
    for (const [kind, collection] of COLLECTIONS) {
      const sent = docs.filter(doc => doc.collection === collection);
      const sample = sent[LARGE_BATCH - 1];
      const taken = sample && (await run.cloud.read(collection, sample.id));
      if (taken && !isLater(taken, sample)) {
        const cursor = cursorPassing(run.records(), kind, taken.syncedAt);
        run.save({ entries: [cursor] });
      }
    }
  }

  /** One refusal fails a whole batch, so it is halved until the cause stands alone. */
  async function send(batch: Unsent[]) {
    const docs = batch.map(unsent => docOf(unsent, run.link()));
    // The write waits out an outage, and resting listeners would not notice one.
    overdue = setTimeout(
      () => run.report({ connection: 'offline' }),
      SLOWEST_WRITE_MS,
    );
    const taken = await run.cloud
      .write(docs)
      .then(() => true, unlessRefused)
      .finally(() => clearTimeout(overdue));
    if (taken) {
      run.save({ entries: [], removed: acknowledged(run.records(), batch) });
      if (watching.isPaused()) {
        await stepCursorsRound(docs);
      }
    } else if (batch.length === 1) {
      await settle(batch[0]!, docs[0]!.collection);
    } else {
      const half = Math.ceil(batch.length / 2);
      await send(batch.slice(0, half));
      await send(batch.slice(half));
    }
  }

  return {
    /** Says whether there was anything to send. */
    async sendBatch(): Promise<boolean> {
      const waiting = outboxSize(run.records().outbox);
      const batch = unsentIn(
        run.records(),
        ({ entry }) =>
          watching.isCurrent(entry.kind) && !refused.has(entry.record),
        BATCH_SIZE,
      );
      if (batch.length === 0) {
        done = 0;
        run.report({ progress: null, refusedCount: waiting });
        watching.resume();
        return false;
      }
      const total = done + waiting;
      if (total > BATCH_SIZE) {
        run.report({ progress: { direction: 'up', done, total } });
      }
      if (batch.length >= BULK_SIZE) {
        watching.pause();
        run.report({ connection: 'connecting' });
      }
      await send(batch);
      done += batch.length;
      return true;
    },

    stop: () => clearTimeout(overdue),

    forgetRefusals() {
      refused = new WeakSet();
    },
  };
}
