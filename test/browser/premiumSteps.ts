import type { Page } from '@playwright/test';

export async function openPremium(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Premium/ }).click();
}

export function buyButton(page: Page) {
  return page.getByRole('button', { name: 'Buy Premium for £4.99' });
}
