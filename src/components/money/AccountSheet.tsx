import { memo } from 'react';
import {
  accountFormSchema,
  isAccountNameTaken,
  type AccountEntry,
} from '../../domain/bills/accountForm';
import { ACCOUNT_KIND_NAMES } from '../../domain/bills/billWords';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useForm } from '../../hooks/useForm';
import { selectAccounts } from '../../store/selectors/money';
import { addAccount, changeAccount } from '../../store/thunks/money';
import type { Account } from '../../types/records/money';
import FormSheet from '../common/FormSheet';
import Segmented from '../common/Segmented';
import TextField from '../common/TextField';

const BLANK: AccountEntry = { name: '', kind: 'bank' };

const KINDS = (['bank', 'credit'] as const).map(value => ({
  value,
  label: ACCOUNT_KIND_NAMES[value],
}));

interface Props {
  /** Without it, adds an account. */
  account?: Account;
  onAdded?(accountId: string): void;
  onClose(): void;
}

function AccountSheet({ account, onAdded, onClose }: Props) {
  const dispatch = useAppDispatch();
  const others = useAppSelector(selectAccounts).filter(
    ({ id }) => id !== account?.id,
  );
  const form = useForm(accountFormSchema, account ?? BLANK);
  const save = form.submit(entry => {
    if (isAccountNameTaken(entry.name, others)) {
      return { name: 'That name is already in use' };
    }
    if (account) {
      dispatch(changeAccount(account, entry));
    } else {
      const accountId = dispatch(addAccount(entry));
      onAdded?.(accountId);
    }
    return onClose();
  });
  return (
    <FormSheet
      title={account ? 'Rename account' : 'New account'}
      saveLabel="Save account"
      dirty={form.dirty}
      onSave={save}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label="Account name"
        hint="Only a name: Rotapenny never connects to your bank."
        returnKeyType="done"
        {...form.field('name')}
      />
      <Segmented label="Kind" options={KINDS} {...form.field('kind')} />
    </FormSheet>
  );
}

export default memo(AccountSheet);
