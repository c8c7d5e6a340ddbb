import { useSyncExternalStore } from 'react';
import type { AdSlot } from '../src/services/ads';
import { onOutcomesPicked, outcomes } from './standIns';

const BANNER = {
  display: 'grid',
  placeItems: 'center',
  flex: 'none',
  height: 50,
  font: '600 13px sans-serif',
  color: '#1E293B',
  background: '#CBD5E1',
};

function SampleBanner() {
  const ad = useSyncExternalStore(onOutcomesPicked, () => outcomes().ad);
  return ad === 'sample' ? (
    <aside aria-label="Sample ad" style={BANNER}>
      Sample ad
    </aside>
  ) : null;
}

export const browserAds: AdSlot = { Banner: SampleBanner };
