import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useSyncExternalStore } from 'react';
import { watched } from './watched';

const floor = watched(0);

/** The height of the tab bar or buttons that a toast must not cover. */
export function useToastFloor(): number {
  return useSyncExternalStore(floor.watch, floor.get);
}

/** Sets that height whenever this screen is in front. */
export function useToastsAbove(height: number) {
  // The screens that stand in for the whole app have no navigator.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const claim = () => floor.set(height);
    if (!navigation || navigation.isFocused()) {
      claim();
    }
    return navigation?.addListener('focus', claim);
  }, [navigation, height]);
}
