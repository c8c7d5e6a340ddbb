import Archive from 'lucide-react-native/icons/archive';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useState } from 'react';
import DeletionSheet from '../../components/account/DeletionSheet';
import Identity from '../../components/account/Identity';
import SignInChoices from '../../components/account/SignInChoices';
import SignOutSheet from '../../components/account/SignOutSheet';
import SyncCard from '../../components/account/SyncCard';
import WhatSyncs from '../../components/account/WhatSyncs';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import Text from '../../components/common/Text';
import { useAppSelector } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';
import { useProviders } from '../../hooks/useProviders';
import { selectAccountTask, selectUser } from '../../store/selectors/account';
import {
  deleteCloudAccount,
  signOut,
  type Attempt,
} from '../../store/thunks/account';
import type { RootProps } from '../../types/navigation';

function AccountScreen({ navigation }: RootProps<'Account'>) {
  const user = useAppSelector(selectUser);
  const task = useAppSelector(selectAccountTask);
  const isOffered = useProviders().length > 0;
  const { trouble, run } = useAttempt();
  const [asking, setAsking] = useState<'signOut' | 'delete'>();
  const close = () => setAsking(undefined);
  const part = (attempt: Attempt) => {
    close();
    run(attempt);
  };

  return (
    <Screen
      header={
        <Header title="Account" onBack={navigation.goBack}>
          <Identity user={user} />
        </Header>
      }
      footer={!!trouble && <Banner kind="error" message={trouble} />}
    >
      {isOffered && !user && (
        <Text tone="quiet">
          Sign in to keep your devices in step, or to move to a new phone. Your
          plans come with you.
        </Text>
      )}
      {user ? <SyncCard /> : <SignInChoices />}
      {isOffered ? (
        <WhatSyncs />
      ) : (
        <EmptyState
          icon={Archive}
          title="Moving to a new phone?"
          message="A backup file takes your shifts, people and bills from this device to the next."
        >
          <Button
            label="Make a backup"
            onPress={() => navigation.navigate('Backup')}
          />
        </EmptyState>
      )}
      {user && (
        <Section title="Manage">
          <Button
            variant="outline"
            icon={LogOut}
            label="Sign out"
            busy={task === 'signOut'}
            disabled={task !== null}
            onPress={() => setAsking('signOut')}
          />
          <Button
            variant="danger"
            icon={Trash}
            label="Delete account"
            busy={task === 'delete'}
            disabled={task !== null}
            onPress={() => setAsking('delete')}
          />
        </Section>
      )}
      {user && asking === 'signOut' && (
        <SignOutSheet
          onChoose={parting => part(signOut(parting))}
          onClose={close}
        />
      )}
      {user && asking === 'delete' && (
        <DeletionSheet
          user={user}
          onChoose={parting => part(deleteCloudAccount(parting))}
          onClose={close}
        />
      )}
    </Screen>
  );
}

export default memo(AccountScreen);
