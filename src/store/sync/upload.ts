import { merged } from '../../domain/sync/arrivals';
import {
  acknowledged,
  docOf,
  outboxSize,
  unsentIn,
  type Unsent,
} from '../../domain/sync/outbox';
import { CloudRefusal } from '../../services/cloudRecords';
import type { Kind } from '../../types/records';
import type { Run } from './run';

const BATCH_SIZE = 500;

function unlessRefused(cause: unknown): undefined {
  if (!(cause instanceof CloudRefusal)) {
    throw cause;
  }
}

export function uploader(run: Run) {
  /** Holds versions, so an edit of a refused record is tried afresh. */
  let refused = new WeakSet<object>();
  let done = 0;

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

  /** One refusal fails a whole batch, so it is halved until the cause stands alone. */
  async function send(batch: Unsent[]) {
    const docs = batch.map(unsent => docOf(unsent, run.link()));
    const taken = await run.cloud.write(docs).then(() => true, unlessRefused);
    if (taken) {
      run.save({ entries: [], removed: acknowledged(run.records(), batch) });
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
    async sendBatch(canSend: (kind: Kind) => boolean): Promise<boolean> {
      const waiting = outboxSize(run.records().outbox);
      const batch = unsentIn(
        run.records(),
        ({ entry }) => canSend(entry.kind) && !refused.has(entry.record),
        BATCH_SIZE,
      );
      if (batch.length === 0) {
        done = 0;
        run.report({ progress: null, refusedCount: waiting });
        return false;
      }
      const total = done + waiting;
      if (total > BATCH_SIZE) {
        run.report({ progress: { direction: 'up', done, total } });
      }
      await send(batch);
      done += batch.length;
      return true;
    },

    forgetRefusals() {
      refused = new WeakSet();
    },
  };
}
