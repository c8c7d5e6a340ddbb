import { expect, field, heading, openTab, tap } from './support';

export const choose = (page, name) => page.getByRole('radio', { name }).click();

export const openMoney = page => openTab(page, 'Money');

export const expectTotal = (page, sum) =>
  expect(heading(page, `${sum} due before payday`)).toBeVisible();

export async function startBill(page, name, amount, firstDue) {
  await tap(page, 'Add bill');
  await field(page, 'Name').fill(name);
  await field(page, 'Amount').fill(amount);
  await field(page, 'First due date').fill(firstDue);
}

/** As on a phone, no timer runs while the app is in the background. */
export async function returnOn(page, day, time = '09:00') {
  await page.clock.setSystemTime(`${day}T${time}Z`);
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
}
