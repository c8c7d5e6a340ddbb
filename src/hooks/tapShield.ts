import { useLayoutEffect, useRef, useSyncExternalStore } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { watched } from './watched';

/** A little over the longest gap that Android counts as a double tap. */
const SHIELD_MS = 350;
/** A change that comes later than this was not the tap's doing. */
const CAUSE_MS = 1500;

interface Tap {
  x: number;
  y: number;
  at: number;
}

let latest: Tap | undefined;
const shielded = watched<Tap | undefined>(undefined);
let lowering: ReturnType<typeof setTimeout> | undefined;

/** Keeps a second tap from whatever is now under the finger. */
export function shieldLatestTap() {
  if (latest && Date.now() - latest.at < CAUSE_MS) {
    shielded.set(latest);
    clearTimeout(lowering);
    lowering = setTimeout(() => shielded.set(undefined), SHIELD_MS);
  }
  latest = undefined;
}

export function useShieldedTap(): Tap | undefined {
  return useSyncExternalStore(shielded.watch, shielded.get);
}

/** Gives a control's `onPressIn`. If a tap makes the control go, its spot is shielded. */
export function useShieldOnceGone() {
  const own = useRef<Tap>(undefined);
  useLayoutEffect(
    () => () => {
      if (own.current === latest) {
        shieldLatestTap();
      }
    },
    [],
  );
  return ({ nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent) => {
    // A key press has no place on the screen.
    latest = Number.isFinite(x) ? { x, y, at: Date.now() } : undefined;
    own.current = latest;
  };
}
