import type { Page } from '@playwright/test';
import { OUTCOMES_KEY, type Outcomes } from '../../../dev/standIns';

/** Picks outcomes as the panel does, once the app is open. They outlast a reload. */
export async function setStandIns(page: Page, picked: Partial<Outcomes>) {
  await page.evaluate(
    ([key, outcomes]) => {
      const earlier = JSON.parse(localStorage.getItem(key) ?? '{}');
      localStorage.setItem(key, JSON.stringify({ ...earlier, ...outcomes }));
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    [OUTCOMES_KEY, picked] as const,
  );
}
