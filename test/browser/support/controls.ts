import type { Locator, Page } from '@playwright/test';

type Within = Page | Locator;

/** A text matches any part of the button's name. */
export const button = (within: Within, name: string | RegExp) =>
  within.getByRole('button', { name });

export const tap = (within: Within, name: string | RegExp) =>
  button(within, name).click();

export const field = (within: Within, label: string) =>
  within.getByLabel(label, { exact: true }).filter({ visible: true });

export const heading = (within: Within, name: string | RegExp) =>
  within.getByRole('heading', { name, exact: true });

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name }).click();
