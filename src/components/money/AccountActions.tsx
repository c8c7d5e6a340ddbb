import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useState } from 'react';
import { UNASSIGNED } from '../../domain/bills/billWords';
import { useAppDispatch } from '../../hooks/store';
import { removeAccount } from '../../store/thunks/money';
import type { Account } from '../../types/records/money';
import Button from '../common/Button';
import Columns from '../common/Columns';
import ConfirmDialog from '../common/ConfirmDialog';
import Section from '../common/Section';
import AccountSheet from './AccountSheet';

interface Props {
  account: Account;
  onDeleted(): void;
}

function AccountActions({ account, onDeleted }: Props) {
  const dispatch = useAppDispatch();
  const [doing, setDoing] = useState<'rename' | 'delete'>();
  const stop = () => setDoing(undefined);
  return (
    <>
      <Section title="This account">
        <Columns>
          <Button
            compact
            variant="outline"
            icon={Pencil}
            label="Rename"
            onPress={() => setDoing('rename')}
          />
          <Button
            compact
            variant="danger"
            icon={Trash}
            label="Delete"
            onPress={() => setDoing('delete')}
          />
        </Columns>
      </Section>
      {doing === 'rename' && <AccountSheet account={account} onClose={stop} />}
      {doing === 'delete' && (
        <ConfirmDialog
          danger
          title={`Delete ${account.name}?`}
          message={`Its bills and their paid history are kept, under ${UNASSIGNED}.`}
          confirmLabel="Delete account"
          onConfirm={() => {
            stop();
            onDeleted();
            dispatch(removeAccount(account));
          }}
          onCancel={stop}
        />
      )}
    </>
  );
}

export default memo(AccountActions);
