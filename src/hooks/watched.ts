/** A value outside React, for `useSyncExternalStore`. */
export function watched<Value>(value: Value) {
  const watchers = new Set<() => void>();
  return {
    get: () => value,
    set(next: Value) {
      value = next;
      watchers.forEach(watcher => watcher());
    },
    watch(watcher: () => void) {
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },
  };
}
