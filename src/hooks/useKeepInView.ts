import { createContext, useContext, useEffect, useRef } from 'react';
import type { ComponentRef } from 'react';
import { AccessibilityInfo, type View } from 'react-native';
import { SaveGateContext } from './useSaveGate';

export type Measurable = ComponentRef<typeof View>;

export interface Viewport {
  /** Scrolls to a view. Of several that ask at once, the first is shown. */
  reveal(view: Measurable): void;
  /** Reveals a view whenever the viewport resizes, until the result is called. */
  follow(view: Measurable): () => void;
}

export const ViewportContext = createContext<Viewport | null>(null);

/**
 * A ref for a field that is shown and read out when it gains an error, and
 * stays above the keyboard while it has the focus.
 */
export function useKeepInView(focused: boolean, error: string | undefined) {
  const viewport = useContext(ViewportContext);
  const { attempt } = useContext(SaveGateContext);
  const field = useRef<Measurable>(null);

  useEffect(() => {
    if (error && field.current) {
      viewport?.reveal(field.current);
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error, attempt, viewport]);

  useEffect(
    () =>
      focused && field.current ? viewport?.follow(field.current) : undefined,
    [focused, viewport],
  );

  return field;
}
