import type { ComponentType } from 'react';

export type AdPlace = 'today' | 'calendar' | 'money';

export interface AdSlot {
  /** Draws nothing while it has no ad. */
  Banner: ComponentType<{ place: AdPlace }>;
}
