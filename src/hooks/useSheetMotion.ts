import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { Animated, Easing, PanResponder, Platform } from 'react-native';

const RISE = 96;
const RISE_MS = 240;
const CLOSING_DRAG = 90;
const CLOSING_SPEED = 0.8;

export const ReducedMotionContext = createContext(false);

function settle(drop: Animated.Value) {
  Animated.timing(drop, {
    toValue: 0,
    duration: RISE_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  }).start();
}

/** A sheet rises into place, follows a downward drag, and closes on a long one. */
export function useSheetMotion(onClose: () => void) {
  const from = useContext(ReducedMotionContext) ? 0 : RISE;
  const [drop] = useState(() => new Animated.Value(from));
  const [rising, setRising] = useState(from > 0);

  useEffect(() => {
    settle(drop);
    const arrival = setTimeout(() => {
      drop.setValue(0);
      setRising(false);
    }, RISE_MS);
    return () => clearTimeout(arrival);
  }, [drop]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => drop.setValue(Math.max(dy, 0)),
        onPanResponderRelease: (_, { dy, vy }) => {
          settle(drop);
          if (dy > CLOSING_DRAG || vy > CLOSING_SPEED) {
            onClose();
          }
        },
        onPanResponderTerminate: () => settle(drop),
      }),
    [drop, onClose],
  );

  return { motion: { transform: [{ translateY: drop }] }, panHandlers, rising };
}
