import { memo, useState } from 'react';
import type { CloudUser, Parting } from '../../types/account';
import Button from '../common/Button';
import Card from '../common/Card';
import Sheet from '../common/Sheet';
import SwitchRow from '../common/SwitchRow';
import Text from '../common/Text';
import PremiumWarning from './PremiumWarning';

interface Props {
  user: CloudUser;
  onChoose(parting: Parting): void;
  onClose(): void;
}

function DeletionSheet({ user, onChoose, onClose }: Props) {
  const [clearing, setClearing] = useState(false);
  return (
    <Sheet
      title="Delete your account?"
      onClose={onClose}
      footer={
        <>
          <Button
            variant="danger"
            label="Delete for good"
            onPress={() => onChoose(clearing ? 'clear' : 'keep')}
          />
          <Button label="Keep my account" onPress={onClose} />
        </>
      }
    >
      <Text tone="quiet">
        This erases your account and everything synced to it, and signs out all
        your devices. It can’t be undone.
        {user.providers.includes('apple') &&
          ' Apple will ask you to confirm it’s you.'}
      </Text>
      <PremiumWarning />
      <Card divided>
        <SwitchRow
          label="Erase this device’s copy too"
          detail={
            clearing
              ? 'Your shifts, people and bills go from here'
              : 'Your shifts, people and bills stay here'
          }
          value={clearing}
          onChange={setClearing}
        />
      </Card>
    </Sheet>
  );
}

export default memo(DeletionSheet);
