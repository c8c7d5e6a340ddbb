import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { memo } from 'react';
import { TONES } from '../../constants/colors';
import type { BackupContents } from '../../domain/backup/backup';
import { holdingsInWords } from '../../domain/backup/backupWords';
import { dayAt } from '../../domain/days';
import { shortDayWithYear } from '../../domain/dayWords';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectSyncedUid } from '../../store/selectors/sync';
import { restoreBackup } from '../../store/thunks/backup';
import Card from '../common/Card';
import ConfirmDialog from '../common/ConfirmDialog';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';

interface Props {
  contents: BackupContents;
  onClose(): void;
}

function RestoreDialog({ contents, onClose }: Props) {
  const dispatch = useAppDispatch();
  const where = useAppSelector(selectSyncedUid)
    ? 'every device that uses your account'
    : 'this device';
  return (
    <ConfirmDialog
      danger
      title="Replace your data?"
      message={`This backup replaces your data on ${where}. It can’t be undone.`}
      confirmLabel="Replace my data"
      onConfirm={() => {
        dispatch(restoreBackup(contents));
        onClose();
      }}
      onCancel={onClose}
    >
      <Card divided>
        <ListRow
          title={`Made on ${shortDayWithYear(dayAt(contents.madeAt))}`}
          detail={holdingsInWords(contents.entries)}
          leading={<IconTile icon={ArchiveRestore} tone={TONES.cyan} />}
        />
      </Card>
    </ConfirmDialog>
  );
}

export default memo(RestoreDialog);
