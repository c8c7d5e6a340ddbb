import {
  restoreChanges,
  writeBackup,
  type BackupContents,
  type BackupJob,
} from '../../domain/backup/backup';
import {
  BACKUP_BYTE_LIMIT,
  readEnvelope,
  TOO_LARGE,
  type Envelope,
} from '../../domain/backup/envelope';
import type { Result } from '../../types/result';
import { commitRestore } from '../commit';
import { selectToday } from '../selectors/surroundings';
import { toastHeld, toastShown } from '../slices/toast';
import type { Thunk } from '../state';
import { ensureSharer } from './sharing';

export function exportBackup(job: BackupJob): Thunk<Promise<Result<unknown>>> {
  return async (dispatch, getState, { sharing }) => {
    dispatch(ensureSharer());
    const written = await writeBackup(getState().records, Date.now(), job);
    if (written.ok) {
      const isTaken = await sharing.shareFile({
        name: `Rotapenny-backup-${selectToday(getState())}.txt`,
        mimeType: 'text/plain',
        text: written.value,
      });
      if (isTaken) {
        dispatch(toastShown('Backup exported'));
      }
    }
    return written;
  };
}

/** Gives null if the user chose no file. */
export function chooseBackup(): Thunk<Promise<Result<Envelope | null>>> {
  return async (_, __, { sharing, crypto }) => {
    const choice = await sharing.chooseTextFile(BACKUP_BYTE_LIMIT);
    switch (choice.outcome) {
      case 'read':
        return readEnvelope(crypto, choice.text);
      case 'tooLarge':
        return { ok: false, reason: TOO_LARGE };
      case 'cancelled':
        return { ok: true, value: null };
    }
  };
}

export function restoreBackup({ entries }: BackupContents): Thunk {
  return (dispatch, getState) => {
    dispatch(commitRestore(restoreChanges(getState().records, entries)));
    dispatch(toastHeld('Backup restored'));
  };
}
