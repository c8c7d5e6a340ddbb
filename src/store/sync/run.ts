import type { Answers } from '../../domain/sync/joining/joining';
import type { CloudRecords } from '../../services/cloudRecords';
import type { SyncLink } from '../../types/records/sync';
import type { ClockReading, SyncUpdate } from '../../types/sync';
import { selectSyncLink } from '../selectors/sync';
import { recordsSynced } from '../slices/records';
import { syncReported, type SyncState } from '../slices/sync';
import type { ListenerKit } from '../state';

/** A slower answer, as when the app was suspended meanwhile, says little about the time now. */
const SLOWEST_READING_MS = 30_000;

export type Run = ReturnType<typeof newRun>;

/**
 * One stretch of syncing for one user. Once it has stopped it can change
 * nothing, so a late answer never reaches the next user's records.
 */
export function newRun(
  { dispatch, getState }: ListenerKit,
  cloud: CloudRecords,
) {
  const run = {
    cloud,
    stopped: false,
    /** Kept over an outage, so that nothing is asked twice. */
    answers: {} as Answers,
    records: () => getState().records,

    link(): SyncLink {
      const link = selectSyncLink(getState());
      if (run.stopped || link?.uid !== cloud.uid) {
        throw new Error('The device is not linked to this account');
      }
      return link;
    },

    save(update: SyncUpdate) {
      if (!run.stopped && (update.entries.length || update.removed?.length)) {
        dispatch(recordsSynced(update));
      }
    },

    report(facts: Partial<SyncState>) {
      const { sync } = getState();
      const names = Object.keys(facts) as (keyof SyncState)[];
      if (!run.stopped && names.some(name => facts[name] !== sync[name])) {
        dispatch(syncReported(facts));
      }
    },

    async readClock(): Promise<ClockReading> {
      const askedAt = Date.now();
      const server = await cloud.serverTime();
      const answeredAt = Date.now();
      if (Math.abs(answeredAt - askedAt) > SLOWEST_READING_MS) {
        throw new Error('The server’s time came too late to use');
      }
      return { server, askedAt, answeredAt };
    },
  };
  return run;
}
