import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { memo, useState } from 'react';
import ExportSheet from '../../components/backup/ExportSheet';
import RestoreDialog from '../../components/backup/RestoreDialog';
import UnlockSheet from '../../components/backup/UnlockSheet';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Header from '../../components/common/Header';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import { TONES } from '../../constants/colors';
import type { BackupContents } from '../../domain/backup/backup';
import type { Envelope } from '../../domain/backup/envelope';
import { useAppDispatch } from '../../hooks/store';
import { chooseBackup } from '../../store/thunks/backup';
import type { RootProps } from '../../types/navigation';

type Stage =
  | { at: 'rest' | 'exporting' }
  | { at: 'refused'; reason: string }
  | { at: 'locked'; envelope: Envelope }
  | { at: 'opened'; contents: BackupContents };

const UNREADABLE = {
  ok: false,
  reason: 'That file couldn’t be opened.',
} as const;

function BackupScreen({ navigation }: RootProps<'Backup'>) {
  const dispatch = useAppDispatch();
  const [stage, setStage] = useState<Stage>({ at: 'rest' });
  const rest = () => setStage({ at: 'rest' });

  async function chooseFile() {
    rest();
    const chosen = await dispatch(chooseBackup()).catch(() => UNREADABLE);
    if (!chosen.ok) {
      setStage({ at: 'refused', reason: chosen.reason });
    } else if (chosen.value) {
      setStage({ at: 'locked', envelope: chosen.value });
    }
  }

  return (
    <Screen header={<Header title="Backup" onBack={navigation.goBack} />}>
      <Card divided>
        <ListRow
          title="Keep a copy"
          detail="Your shifts, people, bills, savings and settings in one file, locked with a passphrase"
          leading={<IconTile icon={LockKeyhole} tone={TONES.violet} />}
        >
          <Button
            label="Export backup"
            onPress={() => setStage({ at: 'exporting' })}
          />
        </ListRow>
      </Card>
      <Card divided>
        <ListRow
          title="Go back to a copy"
          detail="Replaces what is here now, once you confirm"
          leading={<IconTile icon={ArchiveRestore} tone={TONES.cyan} />}
        >
          {stage.at === 'refused' && (
            <Banner
              kind="error"
              message={`${stage.reason} Nothing has changed.`}
            />
          )}
          <Button
            variant="outline"
            label="Import backup"
            onPress={chooseFile}
          />
        </ListRow>
      </Card>
      <Text variant="detail" tone="quiet" centred>
        A backup leaves out Premium and the automatic alarms switch. Set those
        up again on a new phone.
      </Text>

      {stage.at === 'exporting' && <ExportSheet onClose={rest} />}
      {stage.at === 'locked' && (
        <UnlockSheet
          envelope={stage.envelope}
          onOpened={contents => setStage({ at: 'opened', contents })}
          onClose={rest}
        />
      )}
      {stage.at === 'opened' && (
        <RestoreDialog contents={stage.contents} onClose={rest} />
      )}
    </Screen>
  );
}

export default memo(BackupScreen);
