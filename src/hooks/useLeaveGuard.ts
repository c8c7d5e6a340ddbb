import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  /** The user tried to leave a changed form, and has yet to answer. */
  asking: boolean;
  stay(): void;
  discard(): void;
  /** Goes back, asking first if anything has changed. */
  close(): void;
  /** Leaves without asking, as after a save: back, or wherever `go` navigates. */
  leave(go?: () => void): void;
}

export function useLeaveGuard(dirty: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  const released = useRef(false);

  usePreventRemove(dirty, ({ data }) => {
    if (released.current) {
      navigation.dispatch(data.action);
    } else {
      setHeld(data.action);
    }
  });

  function close() {
    // A second tap, as the screen slides away, must not close the one below.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return {
    asking: held !== undefined,
    stay: () => setHeld(undefined),
    discard() {
      setHeld(undefined);
      if (held) {
        navigation.dispatch(held);
      }
    },
    close,
    leave(go = close) {
      released.current = true;
      go();
    },
  };
}
