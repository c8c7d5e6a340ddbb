import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { toastShown } from '../store/slices/toast';
import type { Attempt } from '../store/thunks/account';
import { useAppDispatch } from './store';

/** Runs an account task. Its trouble is shown in place, or in a toast if the user has moved on. */
export function useAttempt() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [trouble, setTrouble] = useState<string>();
  const mounted = useRef(false);

  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);

  async function run(attempt: Attempt) {
    setTrouble(undefined);
    const message = await dispatch(attempt);
    if (mounted.current && navigation.isFocused()) {
      setTrouble(message);
    } else if (message) {
      dispatch(toastShown(message));
    }
  }

  return { trouble, run };
}
