import { liveById } from '../../domain/records/tables';
import { syncableCount } from '../../domain/sync/documents';
import { outboxSize } from '../../domain/sync/outbox';
import type { SyncStatus } from '../../types/sync';
import type { RootState } from '../state';

export const selectSyncLink = (state: RootState) =>
  liveById(state.records.syncLink);
export const selectSyncProgress = (state: RootState) => state.sync.progress;
export const selectNeedsUpdate = (state: RootState) => state.sync.needsUpdate;

/** The question to put to the user now. */
export const selectSyncQuestion = ({ sync }: RootState) =>
  sync.isPutOff ? null : sync.question;

/** The account that this device has merged with and not signed out of. */
export function selectSyncedUid(state: RootState): string | undefined {
  const link = selectSyncLink(state);
  return link?.signedIn ? link.uid : undefined;
}

/** The changes that wait for the account that the device last merged with. */
export const selectOutboxSize = (state: RootState) =>
  outboxSize(state.records.outbox);

/** What the signed-in account lacks. Until the first merge is done, that is everything on the device. */
export function selectUnsyncedCount(state: RootState): number {
  const { sync, records } = state;
  return sync.uid && sync.uid !== selectSyncLink(state)?.uid
    ? syncableCount(records)
    : selectOutboxSize(state);
}

export function selectSyncStatus(state: RootState): SyncStatus {
  const { uid, question, connection, refusedCount, needsUpdate } = state.sync;
  if (!uid) {
    return 'off';
  }
  if (question) {
    return 'asking';
  }
  if (connection === 'offline') {
    return 'offline';
  }
  if (connection === 'refused') {
    return 'notSynced';
  }
  if (
    connection === 'connecting' ||
    selectUnsyncedCount(state) > refusedCount
  ) {
    return 'waiting';
  }
  return refusedCount > 0 || needsUpdate ? 'notSynced' : 'synced';
}
