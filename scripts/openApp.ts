import type { Page } from '@playwright/test';
import type {} from '../dev/seed';
import { put } from '../src/domain/records/changes';
import type { Change } from '../src/types/records';
import { ONLY } from '../src/types/records/kind';

interface Start {
  /** What the browser's clock shows, in its own time zone. It runs on from there. */
  now?: string;
  /** Records that are already saved when the app starts. */
  changes?: readonly Change[];
  /** Leaves setup undone. */
  freshInstall?: boolean;
  /** The preview's page to open. */
  path?: string;
}

/** Fills the browser's storage from a page of its own, on which the app does not run. */
async function seedStorage(page: Page, changes: readonly Change[]) {
  await page.goto('/seed.html');
  await page.evaluate(
    json => window.seedPreview(JSON.parse(json)),
    JSON.stringify(changes),
  );
}

export async function openApp(
  page: Page,
  {
    now = '2027-03-10T09:00',
    changes = [],
    freshInstall,
    path = '/',
  }: Start = {},
): Promise<void> {
  const time = await page.evaluate(text => new Date(text).getTime(), now);
  await page.clock.install({ time });
  const setup = freshInstall ? [] : [put('setup', { id: ONLY })];
  await seedStorage(page, [...setup, ...changes]);
  await page.goto(path);
  await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
}
