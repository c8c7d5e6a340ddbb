import { isAnyOf } from '@reduxjs/toolkit';
import { repairOf } from '../../domain/sync/repair';
import type { CloudRecords } from '../../services/cloudRecords';
import { recordsCommitted, recordsSynced } from '../slices/records';
import { opened } from '../slices/saving';
import { foregrounded } from '../slices/surroundings';
import { syncRetried, syncStarted, syncStopped } from '../slices/sync';
import type { ListenerKit } from '../state';
import { startEngine, type Engine } from './engine';

/** Runs an engine while there is a user and the device's records are open. */
export function keepSynced(kit: ListenerKit) {
  const { listen, dispatch, getState } = kit;
  let cloud: CloudRecords | undefined;
  let engine: Engine | undefined;

  const syncWith = (next?: CloudRecords) => {
    engine?.stop();
    cloud = next;
    const isOpen = getState().saving.stage === 'open';
    engine = cloud && isOpen ? startEngine(kit, cloud) : undefined;
  };

  listen({
    actionCreator: syncStarted,
    effect: ({ payload }) => syncWith(payload),
  });
  listen({ actionCreator: syncStopped, effect: () => syncWith(undefined) });
  listen({
    actionCreator: opened,
    effect: ({ payload: damagedKeys }) => {
      const repair = repairOf(getState().records, damagedKeys);
      if (repair) {
        dispatch(recordsSynced(repair));
      }
      syncWith(cloud);
    },
  });
  // A phone drops its connections in the background.
  listen({
    matcher: isAnyOf(syncRetried, foregrounded),
    effect: () => engine?.retry(),
  });
  listen({
    predicate: (action, { records }, { records: before }) =>
      recordsCommitted.match(action) &&
      (records.outbox !== before.outbox ||
        records.syncLink !== before.syncLink),
    effect: () => engine?.onQueued(),
  });
}
