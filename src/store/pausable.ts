import type { Store } from '@reduxjs/toolkit';

/** A view of a store that, while paused, keeps one state and tells nobody of changes. */
export function pausable<State>(store: Store<State>) {
  const listeners = new Set<() => void>();
  let held: State | undefined;
  return {
    ...store,
    getState: () => held ?? store.getState(),
    subscribe(listener: () => void) {
      const unsubscribe = store.subscribe(() => held ?? listener());
      listeners.add(listener);
      return () => {
        unsubscribe();
        listeners.delete(listener);
      };
    },
    /** Gives the function that ends the pause. */
    pause() {
      held = store.getState();
      return () => {
        held = undefined;
        listeners.forEach(listener => listener());
      };
    },
  };
}
