import { useId, useLayoutEffect, useSyncExternalStore } from 'react';

/** Makes a hook that is true in just one of the components using it: the last to mount. */
export function latestMountedHook() {
  let mounted: string[] = [];
  const watchers = new Set<() => void>();
  const watch = (watcher: () => void) => {
    watchers.add(watcher);
    return () => watchers.delete(watcher);
  };
  const publish = (ids: string[]) => {
    mounted = ids;
    watchers.forEach(watcher => watcher());
  };

  return function useIsLatestMounted(): boolean {
    const id = useId();
    useLayoutEffect(() => {
      publish([...mounted, id]);
      return () => publish(mounted.filter(other => other !== id));
    }, [id]);
    return useSyncExternalStore(watch, () => mounted.at(-1) === id);
  };
}
