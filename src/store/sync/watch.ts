import { merged } from '../../domain/sync/arrivals';
import { cursorAfter, spansToWatch } from '../../domain/sync/cursors';
import { COLLECTIONS } from '../../domain/sync/documents';
import { CloudRefusal } from '../../services/cloudRecords';
import type { Kind } from '../../types/records';
import type { ArrivedDoc } from '../../types/sync';
import type { SyncState } from '../slices/sync';
import type { Run } from './run';

interface Watch {
  connection: SyncState['connection'];
  /** A server time from before it began. */
  startedAt: number;
  ended: boolean;
  /** Received and not yet merged. */
  arrived?: ArrivedDoc[];
  stop(): void;
}

const WORST_FIRST = ['offline', 'connecting', 'refused'] as const;

export type Watchers = ReturnType<typeof watchers>;

/** A listener on each collection. `onNews` is called whenever one has something to say. */
export function watchers(run: Run, onNews: () => void) {
  const watches = new Map<Kind, Watch>();
  /** Their cursors stay put, so that a later version of the app reads what this one cannot. */
  const partlyRead = new Set<Kind>();
  let paused = false;

  function begin(kind: Kind, collection: string, startedAt: number): Watch {
    const hear = (news: Partial<Watch>) => {
      Object.assign(watch, news);
      onNews();
    };
    const watch: Watch = {
      connection: 'connecting',
      startedAt,
      ended: false,
      stop: run.cloud.watch(collection, spansToWatch(run.records(), kind), {
        onCurrent: docs =>
          hear({
            connection: 'online',
            arrived: (watch.arrived ?? []).concat(docs),
          }),
        onOffline: () => hear({ connection: 'offline' }),
        onEnded: cause => {
          watch.stop();
          const refused = cause instanceof CloudRefusal;
          hear({ connection: refused ? 'refused' : 'offline', ended: true });
        },
      }),
    };
    return watch;
  }

  function updateFrom(kind: Kind, docs: ArrivedDoc[], startedAt: number) {
    const update = merged(run.records(), run.link(), kind, docs);
    if (!update.allRead) {
      partlyRead.add(kind);
    }
    if (!partlyRead.has(kind)) {
      update.entries.push(cursorAfter(run.records(), kind, docs, startedAt));
    }
    return update;
  }

  return {
    startMissing(startedAt: number) {
      for (const [kind, collection] of COLLECTIONS) {
        if (!watches.has(kind) && !paused && !run.stopped) {
          watches.set(kind, begin(kind, collection, startedAt));
        }
      }
    },

    /** Records are saved together with the cursor that passes them. */
    mergeArrivals() {
      const updates = [...watches].flatMap(([kind, watch]) => {
        const { arrived, startedAt } = watch;
        watch.arrived = undefined;
        return arrived ? updateFrom(kind, arrived, startedAt) : [];
      });
      run.save({
        entries: updates.flatMap(update => update.entries),
        removed: updates.flatMap(update => update.removed),
      });
      run.report({ needsUpdate: partlyRead.size > 0 });
    },

    connection(): SyncState['connection'] {
      const all = [...watches.values()].map(watch => watch.connection);
      return WORST_FIRST.find(worst => all.includes(worst)) ?? 'online';
    },

    isCurrent: (kind: Kind) => watches.get(kind)?.connection === 'online',
    anyEnded: () => [...watches.values()].some(watch => watch.ended),

    forgetEnded() {
      watches.forEach((watch, kind) => watch.ended && watches.delete(kind));
    },

    /** Each collection keeps its standing until `resume`. */
    pause() {
      paused = true;
      watches.forEach(watch => watch.stop());
    },

    resume() {
      if (paused) {
        paused = false;
        watches.clear();
        onNews();
      }
    },

    isPaused: () => paused,
  };
}
