import { memo, useState } from 'react';
import { openBackup, type BackupContents } from '../../domain/backup/backup';
import type { Envelope } from '../../domain/backup/envelope';
import { WRONG_PASSPHRASE } from '../../domain/backup/passphrase';
import { useBackupJob } from '../../hooks/useBackupJob';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import JobButton from './JobButton';
import PassphraseField from './PassphraseField';

interface Props {
  envelope: Envelope;
  onOpened(contents: BackupContents): void;
  onClose(): void;
}

function UnlockSheet({ envelope, onOpened, onClose }: Props) {
  const [passphrase, setPassphrase] = useState('');
  const { progress, fault, clearFault, run } = useBackupJob();
  const start = () =>
    run(passphrase, job => openBackup(envelope, job), onOpened);

  return (
    <Sheet
      title="Unlock the backup"
      onClose={onClose}
      footer={
        <JobButton
          label="Unlock"
          busyLabel="Checking"
          progress={progress}
          onPress={start}
        />
      }
    >
      <Text tone="quiet">
        {fault === WRONG_PASSPHRASE
          ? 'Capitals count, and some keyboards start with one.'
          : 'You’ll see what it holds before anything changes.'}
      </Text>
      <PassphraseField
        label="Passphrase"
        value={passphrase}
        error={fault}
        onChange={typed => {
          setPassphrase(typed);
          clearFault();
        }}
        onSubmitEditing={start}
      />
    </Sheet>
  );
}

export default memo(UnlockSheet);
