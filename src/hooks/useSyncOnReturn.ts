import { useEffect } from 'react';
import { AppState } from 'react-native';
import { retrySync } from '../store/sync/thunks';
import { useAppDispatch } from './store';

/** A phone drops its connections in the background. */
export function useSyncOnReturn() {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const watching = AppState.addEventListener('change', status => {
      if (status === 'active') {
        dispatch(retrySync());
      }
    });
    return () => watching.remove();
  }, [dispatch]);
}
