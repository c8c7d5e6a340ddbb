import { memo } from 'react';
import { useAppSelector } from '../../hooks/store';
import { useProviders } from '../../hooks/useProviders';
import { selectUser } from '../../store/selectors/account';
import SignInChoices from '../account/SignInChoices';
import SyncCard from '../account/SyncCard';
import WhatSyncs from '../account/WhatSyncs';
import Button from '../common/Button';
import Overview from './Overview';
import SetupFrame, { type SetupPlace } from './SetupFrame';

interface Props {
  place: SetupPlace;
}

function SignInStep({ place }: Props) {
  const user = useAppSelector(selectUser);
  const isOffered = useProviders().length > 0;

  if (isOffered && !user) {
    return (
      <SetupFrame
        place={place}
        question="Use it on more than one device?"
        purpose="Sign in to keep them in step, and to move to a new phone. You don’t need an account to plan."
        footer={
          <Button
            variant="outline"
            label="Finish without signing in"
            onPress={place.onNext}
          />
        }
      >
        <SignInChoices />
        <WhatSyncs />
      </SetupFrame>
    );
  }
  return (
    <SetupFrame
      place={place}
      question={user ? 'You’re signed in' : 'You’re ready'}
      purpose={
        user
          ? 'Sign in the same way on your other devices.'
          : 'Everything you plan is saved on this device, with no account.'
      }
      footer={<Button label="Finish setup" onPress={place.onNext} />}
    >
      {user ? (
        <>
          <SyncCard />
          <WhatSyncs />
        </>
      ) : (
        <Overview />
      )}
    </SetupFrame>
  );
}

export default memo(SignInStep);
