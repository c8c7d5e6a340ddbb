import { useId, useLayoutEffect, useSyncExternalStore } from 'react';
import { watched } from './watched';

/** Makes a hook that is true in just one of the components using it: the last to mount. */
export function latestMountedHook() {
  const ids = watched<string[]>([]);
  return function useIsLatestMounted(): boolean {
    const id = useId();
    useLayoutEffect(() => {
      ids.set([...ids.get(), id]);
      return () => ids.set(ids.get().filter(other => other !== id));
    }, [id]);
    return useSyncExternalStore(ids.watch, () => ids.get().at(-1) === id);
  };
}
