import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { hasPayments } from '../../domain/bills/edits';
import type { Ledger } from '../../types/money';
import ChoiceSheet from '../common/ChoiceSheet';
import ConfirmDialog from '../common/ConfirmDialog';

const SAVINGS_GO = 'Its savings plan goes too, with what you recorded there.';

interface Props {
  ledger: Ledger;
  hasSavings: boolean;
  onDelete(keepHistory: boolean): void;
  onClose(): void;
}

/** For a bill that has payments or savings to lose. */
function DeleteBillQuestion({ ledger, hasSavings, onDelete, onClose }: Props) {
  return hasPayments(ledger) ? (
    <ChoiceSheet
      title="Keep its paid history?"
      message={`Either way, nothing more will be due. ${hasSavings ? SAVINGS_GO : ''}`}
      onClose={onClose}
      choices={[
        {
          label: 'Delete and keep history',
          detail: 'What you paid stays on the calendar',
          icon: Archive,
          onPress: () => onDelete(true),
        },
        {
          label: 'Delete with its history',
          icon: Trash,
          danger: true,
          onPress: () => onDelete(false),
        },
      ]}
    />
  ) : (
    <ConfirmDialog
      danger
      title={`Delete ${ledger.bill.name}?`}
      message={SAVINGS_GO}
      confirmLabel="Delete with its savings"
      onConfirm={() => onDelete(false)}
      onCancel={onClose}
    />
  );
}

export default memo(DeleteBillQuestion);
