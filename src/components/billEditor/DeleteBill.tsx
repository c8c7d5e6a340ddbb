import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useState } from 'react';
import { hasPayments } from '../../domain/bills/edits';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectHasSavings } from '../../store/selectors/savings';
import { removeBill } from '../../store/thunks/money';
import type { Ledger } from '../../types/money';
import ChoiceSheet from '../common/ChoiceSheet';
import ConfirmDialog from '../common/ConfirmDialog';
import IconButton from '../common/IconButton';

const SAVINGS_GO = 'Its savings plan goes too, with what you recorded there.';

interface Props {
  ledger: Ledger;
  onDeleted(): void;
}

/** Asks first where payments or savings would go with the bill. */
function DeleteBill({ ledger, onDeleted }: Props) {
  const dispatch = useAppDispatch();
  const { id, name } = ledger.bill;
  const hasSavings = useAppSelector(state => selectHasSavings(state, id));
  const [askingOf, setAskingOf] = useState<'history' | 'savings'>();
  const stop = () => setAskingOf(undefined);

  function remove(keepHistory: boolean) {
    stop();
    dispatch(removeBill(ledger, keepHistory));
    onDeleted();
  }

  function start() {
    if (hasPayments(ledger)) {
      setAskingOf('history');
    } else if (hasSavings) {
      setAskingOf('savings');
    } else {
      remove(false);
    }
  }

  return (
    <>
      <IconButton
        variant="header"
        icon={Trash}
        label="Delete bill"
        onPress={start}
      />
      <ChoiceSheet
        visible={askingOf === 'history'}
        title="Keep its paid history?"
        message={`Either way, nothing more will be due. ${hasSavings ? SAVINGS_GO : ''}`}
        onClose={stop}
        choices={[
          {
            label: 'Delete and keep history',
            detail: 'What you paid stays on the calendar',
            icon: Archive,
            onPress: () => remove(true),
          },
          {
            label: 'Delete with its history',
            icon: Trash,
            danger: true,
            onPress: () => remove(false),
          },
        ]}
      />
      <ConfirmDialog
        danger
        visible={askingOf === 'savings'}
        title={`Delete ${name}?`}
        message={SAVINGS_GO}
        confirmLabel="Delete with its savings"
        onConfirm={() => remove(false)}
        onCancel={stop}
      />
    </>
  );
}

export default memo(DeleteBill);
