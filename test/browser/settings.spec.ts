import { aShift } from '../support/records';
import { expect, expectAccessible, openApp, test } from './support';

const LIGHT_INK = 'rgb(241, 245, 249)';
const CHOICES = [
  ['Week starts on', 'Sunday'],
  ['Clock', '12-hour'],
  ['Currency', 'EUR'],
  ['Appearance', 'Dark'],
];

test('settings follow the device until chosen, and survive a reload', async ({
  page,
}) => {
  const row = name => page.getByRole('button', { name });
  const openSettings = () =>
    page.getByRole('tab', { name: 'Settings' }).click();
  await openApp(page, { changes: [aShift('2027-03-10')] });
  await openSettings();
  for (const [setting, name] of CHOICES) {
    await expect(row(setting)).toContainText('Follow device');
    await row(setting).click();
    await page.getByRole('radio', { name }).click();
  }
  await expectAccessible(page);

  await page.reload();
  await expect(page.getByText('7:00am – 3:00pm')).toBeVisible();
  await openSettings();
  for (const [setting, name] of CHOICES) {
    await expect(row(setting)).toContainText(name);
  }
  await expect(page.getByText('Pay schedule')).toHaveCSS('color', LIGHT_INK);
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');

  await row('Clock').click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Follow device' }).click();
  await expect(row('Clock')).toContainText('Follow device · 24-hour');
});
