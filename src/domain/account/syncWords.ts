import type { Day } from '../../types/days';
import type { RivalSchedule, SyncProgress, SyncStatus } from '../../types/sync';
import { shortDay } from '../dayWords';
import { scheduleInWords } from '../paydays/payWords';
import { counted } from '../words';

const MOST_NAMES = 3;

interface Standing {
  status: SyncStatus;
  unsynced: number;
  needsUpdate: boolean;
}

export const STATUS_TITLES: Record<SyncStatus, string> = {
  off: 'Sync paused',
  asking: 'Needs your answer',
  waiting: 'Waiting to sync',
  offline: 'Offline',
  notSynced: 'Not synced',
  synced: 'Synced',
};

export function standingInWords({
  status,
  unsynced,
  needsUpdate,
}: Standing): string {
  const changes = counted(unsynced, 'change');
  switch (status) {
    case 'off':
      return 'Your changes are saved on this device.';
    case 'asking':
      return 'Nothing is combined until you choose.';
    case 'waiting':
      return unsynced > 0 ? `Sending ${changes}.` : 'Checking for changes.';
    case 'offline':
      return unsynced > 0
        ? `${changes} saved here will be sent when you’re back online.`
        : 'Keep planning. Sync carries on when you’re back online.';
    case 'notSynced':
      if (needsUpdate) {
        return 'Update Rotapenny to get the changes from your other devices.';
      }
      return unsynced > 0
        ? `${changes} saved here couldn’t be sent to your account.`
        : 'Your account couldn’t be read. Your data is safe on this device.';
    case 'synced':
      return 'Everything here is saved to your account.';
  }
}

export function progressInWords({
  direction,
  done,
  total,
}: SyncProgress): string {
  const percent = Math.floor((100 * done) / total);
  return `${direction === 'up' ? 'Uploading' : 'Downloading'}, ${percent}%`;
}

export function unsyncedInWords(count: number): string {
  return `${counted(count, 'change hasn’t', 'changes haven’t')} been synced`;
}

export function copiesInWords(names: readonly string[]): string {
  if (names.length === 1) {
    return `${names[0]} is both on this device and in your account.`;
  }
  const rest = names.length - MOST_NAMES;
  const shown =
    rest > 1 ? [...names.slice(0, MOST_NAMES), `${rest} more`] : names;
  return ['These are both on this device and in your account:', ...shown].join(
    '\n•  ',
  );
}

/** Two schedules can read alike and still differ, by their week or their weekend rule. */
export function rivalInWords(
  { rule, payday }: RivalSchedule,
  today: Day,
): string {
  return `${scheduleInWords(rule)}\nPays on ${shortDay(payday, today)}`;
}
