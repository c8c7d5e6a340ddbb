import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useState } from 'react';
import { TONES } from '../../constants/colors';
import { unsyncedInWords } from '../../domain/account/syncWords';
import { useAppSelector } from '../../hooks/store';
import { selectUnsyncedCount } from '../../store/selectors/sync';
import type { Parting } from '../../types/account';
import Banner from '../common/Banner';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import LossDialog from './LossDialog';
import PremiumWarning from './PremiumWarning';

interface Props {
  onChoose(parting: Parting): void;
  onClose(): void;
}

function SignOutSheet({ onChoose, onClose }: Props) {
  const unsynced = useAppSelector(selectUnsyncedCount);
  const [confirming, setConfirming] = useState(false);
  const remove = () => onChoose('clear');

  if (confirming && unsynced > 0) {
    return (
      <LossDialog
        unsynced={unsynced}
        onConfirm={remove}
        onCancel={() => setConfirming(false)}
      />
    );
  }
  return (
    <Sheet title="Sign out" onClose={onClose}>
      {unsynced > 0 && (
        <Banner kind="warning" message={`${unsyncedInWords(unsynced)} yet.`} />
      )}
      <PremiumWarning />
      <Text tone="quiet">
        Your account keeps everything that has been synced. What about the copy
        on this device?
      </Text>
      <Card divided>
        <ListRow
          title="Keep it on this device"
          detail="Carry on planning without sync"
          leading={<IconTile icon={Smartphone} tone={TONES.cyan} />}
          onPress={() => onChoose('keep')}
        />
        <ListRow
          danger
          title="Remove it from this device"
          detail="Shifts, people, bills and their alarms"
          leading={<IconTile icon={Trash} tone={TONES.red} />}
          onPress={unsynced > 0 ? () => setConfirming(true) : remove}
        />
      </Card>
    </Sheet>
  );
}

export default memo(SignOutSheet);
