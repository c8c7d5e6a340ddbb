import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import FirstEntryStep from '../../components/setup/FirstEntryStep';
import PayStep from '../../components/setup/PayStep';
import SignInStep from '../../components/setup/SignInStep';
import { useAppDispatch } from '../../hooks/store';
import { leaveSetup } from '../../store/thunks/settings';

const STEPS = [PayStep, FirstEntryStep, SignInStep];

function SetupScreen() {
  const dispatch = useAppDispatch();
  const [position, setPosition] = useState(1);
  const Step = STEPS[position - 1]!;
  const leave = () => dispatch(leaveSetup());

  // The steps are one route, so Android's back button would otherwise close the app.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || position === 1) {
        return undefined;
      }
      const listening = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setPosition(position - 1);
          return true;
        },
      );
      return () => listening.remove();
    }, [position]),
  );

  return (
    <Step
      place={{
        position,
        length: STEPS.length,
        onBack: position > 1 ? () => setPosition(position - 1) : undefined,
        onNext:
          position < STEPS.length ? () => setPosition(position + 1) : leave,
        onSignIn: () => setPosition(STEPS.indexOf(SignInStep) + 1),
        onSkipAll: leave,
      }}
    />
  );
}

export default memo(SetupScreen);
