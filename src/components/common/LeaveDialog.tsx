import { memo } from 'react';
import type { LeaveGuard } from '../../hooks/useLeaveGuard';
import ConfirmDialog from './ConfirmDialog';

interface Props {
  guard: Pick<LeaveGuard, 'asking' | 'stay' | 'discard'>;
}

function LeaveDialog({ guard }: Props) {
  return (
    <ConfirmDialog
      visible={guard.asking}
      title="Discard changes?"
      message="What you have changed here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      danger
      onConfirm={guard.discard}
      onCancel={guard.stay}
    />
  );
}

export default memo(LeaveDialog);
