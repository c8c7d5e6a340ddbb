import { memo } from 'react';
import { useAppSelector } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';
import { useProviders } from '../../hooks/useProviders';
import {
  selectAccountTask,
  selectSessionLost,
  selectUser,
} from '../../store/selectors/account';
import { signIn, signOut } from '../../store/thunks/account';
import Banner from '../common/Banner';
import ProviderButton from './ProviderButton';

/** The ways to sign in, or the reason why there are none. */
function SignInChoices() {
  const providers = useProviders();
  const task = useAppSelector(selectAccountTask);
  const isKnown = useAppSelector(selectUser) !== undefined;
  const isLost = useAppSelector(selectSessionLost);
  const { trouble, run } = useAttempt();

  if (providers.length === 0) {
    return (
      <Banner
        title="Sync is not set up"
        message="This copy of Rotapenny has no sign-in. Everything you plan is saved on this device."
      />
    );
  }
  return (
    <>
      {isLost && (
        <Banner
          kind="warning"
          title="Sync has stopped"
          message="Your sign-in ended, or the account was deleted on another device. Everything is still here."
          action={{
            label: 'Stay signed out',
            onPress: () => run(signOut('keep')),
          }}
        />
      )}
      {!!trouble && <Banner kind="error" message={trouble} />}
      {providers.map(provider => (
        <ProviderButton
          key={provider}
          provider={provider}
          busy={task === provider}
          disabled={!isKnown || (task !== null && task !== provider)}
          onPress={() => run(signIn(provider))}
        />
      ))}
    </>
  );
}

export default memo(SignInChoices);
