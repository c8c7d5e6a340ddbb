import type { Locator, Page } from '@playwright/test';
import { expect, field, openTab } from './support';

type Within = Page | Locator;

export const button = (within: Within, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const radio = (within: Within, name: string | RegExp) =>
  within.getByRole('radio', { name, exact: true });

export const dayName = (date: number, month = 'March') =>
  new RegExp(`^\\w+day ${date} ${month} \\d{4}`);

export const cell = (page: Page, date: number, month?: string) =>
  button(page, dayName(date, month));

export const openCalendar = (page: Page) => openTab(page, 'Calendar');

export async function openNewShift(page: Page) {
  await button(page, 'Add').click();
  await button(page.getByRole('dialog'), /^Add shift/).click();
}

export async function openShift(
  page: Page,
  date: number,
  title: RegExp,
  month?: string,
) {
  await cell(page, date, month).click();
  // The shift's alarm times follow it, under the same name.
  await button(page.getByRole('dialog'), title).first().click();
}

export async function typeDuty(
  within: Within,
  name: string,
  type: string,
  ...times: string[]
) {
  await field(within, 'Duty name').fill(name);
  await radio(within, type).click();
  if (times.length) {
    await field(within, 'Start').fill(times[0]);
    await field(within, 'Finish').fill(times[1]);
  }
}

/** In Assign to dates. */
export async function tickDates(
  page: Page,
  dates: readonly number[],
  month?: string,
) {
  for (const date of dates) {
    await page.getByRole('checkbox', { name: dayName(date, month) }).check();
  }
}

/** The dates of the month on screen whose cells mention these words. */
export function expectDatesWith(page: Page, words: string) {
  const cells = button(
    page,
    new RegExp(`^\\w+day \\d+ \\w+ \\d{4},.* ${words}`),
  );
  return expect.poll(() =>
    cells.evaluateAll(found =>
      found.map(each => Number(each.ariaLabel!.split(' ')[1])),
    ),
  );
}
