import { useEffect } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../domain/days';
import {
  foregrounded,
  readSurroundings,
  surroundingsRead,
} from '../store/slices/surroundings';
import { useAppDispatch } from './store';
import { useServices } from './useServices';

/** Keeps the store's day, time and locale in step with the device's. */
export function useSurroundingsWatch() {
  const dispatch = useAppDispatch();
  const { locale } = useServices();

  useEffect(() => {
    let nextMinute: ReturnType<typeof setTimeout> | undefined;
    const read = () => {
      clearTimeout(nextMinute);
      nextMinute = setTimeout(read, MINUTE_MS - (Date.now() % MINUTE_MS));
      dispatch(surroundingsRead(readSurroundings(locale)));
    };
    read();
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        read();
        dispatch(foregrounded());
      }
    });
    return () => {
      clearTimeout(nextMinute);
      subscription.remove();
    };
  }, [dispatch, locale]);
}
