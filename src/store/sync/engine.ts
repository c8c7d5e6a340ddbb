import { afterClockCheck, isTrusted, serverNow } from '../../domain/sync/clock';
import { CloudRefusal, type CloudRecords } from '../../services/cloudRecords';
import { oneAtATime } from '../oneAtATime';
import { selectSyncLink } from '../selectors/sync';
import type { ListenerKit } from '../state';
import { noteSignedIn } from '../thunks/sync';
import { join } from './join';
import { newRun } from './run';
import { uploader } from './upload';
import { watchers } from './watch';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

export type Engine = ReturnType<typeof startEngine>;

/** Syncs one user's records until it is stopped. The device's records must be open. */
export function startEngine(kit: ListenerKit, cloud: CloudRecords) {
  const run = newRun(kit, cloud);
  const pass = oneAtATime(() => step().catch(onFailure));
  const watching = watchers(run, () => {
    // A pass may be waiting on a write that cannot finish until the outage ends.
    if (watching.connection() === 'offline') {
      run.report({ connection: 'offline' });
    }
    pass();
  });
  const uploads = uploader(run, watching);
  /** The server's time at the last check, until an edit puts the clock in doubt. */
  let checkedTime: number | undefined;
  let retryMs = FIRST_RETRY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** No stamp is compared or sent while the clock that made it is in doubt. */
  async function step() {
    if (run.stopped) {
      return;
    }
    if (selectSyncLink(kit.getState())?.uid === cloud.uid) {
      kit.dispatch(noteSignedIn(true));
    } else {
      await join(kit, run);
    }
    if (checkedTime === undefined) {
      const reading = await run.readClock();
      run.save({
        entries: afterClockCheck(run.records(), run.link(), reading),
      });
      checkedTime = reading.server;
    }
    watching.startMissing(checkedTime);
    const connection = watching.connection();
    // At launch a bill must not arrive ahead of its payments.
    if (connection !== 'connecting') {
      watching.mergeArrivals();
    }
    run.report({ connection: watching.isPaused() ? 'connecting' : connection });
    // Catching up first clears most stale records from the outbox unsent.
    const caughtUp = connection === 'online' || connection === 'refused';
    if (caughtUp && (await uploads.sendBatch())) {
      pass();
    }
    if (watching.anyEnded()) {
      retryLater();
    } else if (connection === 'online') {
      retryMs = FIRST_RETRY_MS;
    }
  }

  function onFailure(cause: unknown) {
    const connection = cause instanceof CloudRefusal ? 'refused' : 'offline';
    run.report({ connection, progress: null });
    retryLater();
  }

  function reconnect() {
    clearTimeout(timer);
    timer = undefined;
    watching.forgetEnded();
    pass();
  }

  function retryLater() {
    if (!run.stopped && timer === undefined) {
      timer = setTimeout(reconnect, retryMs);
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    }
  }

  pass();
  return {
    onQueued() {
      const link = selectSyncLink(kit.getState());
      if (link && !isTrusted(serverNow(link, Date.now()), link.checkedAt)) {
        checkedTime = undefined;
      }
      // After the frame that shows the edit.
      setTimeout(pass, 0);
    },

    retry() {
      uploads.forgetRefusals();
      reconnect();
    },

    stop() {
      run.stopped = true;
      clearTimeout(timer);
      watching.pause();
      uploads.stop();
    },
  };
}
