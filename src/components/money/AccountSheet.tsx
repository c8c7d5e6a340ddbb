import { memo, useState } from 'react';
import {
  accountFormSchema,
  isAccountNameTaken,
  type AccountEntry,
} from '../../domain/bills/billForm';
import { ACCOUNT_KIND_NAMES } from '../../domain/bills/billWords';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useForm } from '../../hooks/useForm';
import { selectAccounts } from '../../store/selectors/money';
import { addAccount } from '../../store/thunks/money';
import Button from '../common/Button';
import LeaveDialog from '../common/LeaveDialog';
import Segmented from '../common/Segmented';
import Sheet from '../common/Sheet';
import TextField from '../common/TextField';

const BLANK: AccountEntry = { name: '', kind: 'bank' };

const KINDS = (['bank', 'credit'] as const).map(value => ({
  value,
  label: ACCOUNT_KIND_NAMES[value],
}));

interface Props {
  onAdded?(accountId: string): void;
  onClose(): void;
}

function AccountSheet({ onAdded, onClose }: Props) {
  const dispatch = useAppDispatch();
  const accounts = useAppSelector(selectAccounts);
  const form = useForm(accountFormSchema, BLANK);
  const [asking, setAsking] = useState(false);
  const save = form.submit(entry => {
    if (isAccountNameTaken(entry.name, accounts)) {
      return { name: 'That name is already in use' };
    }
    const accountId = dispatch(addAccount(entry));
    onAdded?.(accountId);
    return onClose();
  });
  return (
    <Sheet
      title="New account"
      onClose={() => (form.dirty ? setAsking(true) : onClose())}
      footer={<Button label="Save account" onPress={save} />}
    >
      <TextField
        autoFocus
        label="Account name"
        hint="Only a name: Rotapenny never connects to your bank."
        returnKeyType="done"
        {...form.field('name')}
      />
      <Segmented label="Kind" options={KINDS} {...form.field('kind')} />
      <LeaveDialog
        guard={{ asking, stay: () => setAsking(false), discard: onClose }}
      />
    </Sheet>
  );
}

export default memo(AccountSheet);
