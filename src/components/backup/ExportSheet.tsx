import { memo, useRef } from 'react';
import {
  newPassphraseSchema,
  SHORTEST_PASSPHRASE,
} from '../../domain/backup/passphrase';
import { useAppDispatch } from '../../hooks/store';
import { useBackupJob } from '../../hooks/useBackupJob';
import { useForm } from '../../hooks/useForm';
import { exportBackup } from '../../store/thunks/backup';
import Banner from '../common/Banner';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import type { TextFieldRef } from '../common/TextField';
import JobButton from './JobButton';
import PassphraseField from './PassphraseField';

interface Props {
  onClose(): void;
}

function ExportSheet({ onClose }: Props) {
  const dispatch = useAppDispatch();
  const again = useRef<TextFieldRef>(null);
  const form = useForm(newPassphraseSchema, { passphrase: '', again: '' });
  const { progress, fault, run } = useBackupJob();
  const start = form.submit(({ passphrase }) => {
    run(passphrase, job => dispatch(exportBackup(job)), onClose);
    return false;
  });

  return (
    <Sheet
      title="Choose a passphrase"
      onClose={onClose}
      footer={
        <JobButton
          label="Save backup"
          busyLabel="Locking"
          progress={progress}
          onPress={start}
        />
      }
    >
      <Text tone="quiet">
        Keep it somewhere safe. Nobody can open the backup without it, and it
        can’t be reset.
      </Text>
      <PassphraseField
        label="Passphrase"
        next={again}
        hint={`At least ${SHORTEST_PASSPHRASE} characters`}
        {...form.field('passphrase')}
      />
      <PassphraseField
        ref={again}
        label="Repeat passphrase"
        onSubmitEditing={start}
        {...form.field('again')}
      />
      {!!fault && <Banner kind="error" message={fault} />}
    </Sheet>
  );
}

export default memo(ExportSheet);
