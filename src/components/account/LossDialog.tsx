import { memo } from 'react';
import { counted } from '../../domain/words';
import ConfirmDialog from '../common/ConfirmDialog';

interface Props {
  unsynced: number;
  onConfirm(): void;
  onCancel(): void;
}

/** The last word before erasing changes that no account has. */
function LossDialog({ unsynced, onConfirm, onCancel }: Props) {
  return (
    <ConfirmDialog
      danger
      title={`Lose ${counted(unsynced, 'change')}?`}
      message="What hasn’t been synced is only on this device, and can’t be brought back."
      confirmLabel="Remove anyway"
      cancelLabel="Go back"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}

export default memo(LossDialog);
