import { memo, useState } from 'react';
import type { CloudUser, Parting } from '../../types/account';
import Card from '../common/Card';
import ConfirmDialog from '../common/ConfirmDialog';
import SwitchRow from '../common/SwitchRow';
import PremiumWarning from './PremiumWarning';

interface Props {
  user: CloudUser;
  onChoose(parting: Parting): void;
  onClose(): void;
}

function DeletionSheet({ user, onChoose, onClose }: Props) {
  const [clearing, setClearing] = useState(false);
  const proof = user.providers.includes('apple')
    ? ' Apple will ask you to confirm it’s you.'
    : '';
  return (
    <ConfirmDialog
      danger
      title="Delete your account?"
      message={`This erases your account and everything synced to it, and signs out all your devices. It can’t be undone.${proof}`}
      confirmLabel="Delete for good"
      cancelLabel="Keep my account"
      onConfirm={() => onChoose(clearing ? 'clear' : 'keep')}
      onCancel={onClose}
    >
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
    </ConfirmDialog>
  );
}

export default memo(DeletionSheet);
