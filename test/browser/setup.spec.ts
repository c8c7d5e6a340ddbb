import { button, expect, expectAccessible, openApp, test } from './support';

test('acceptance 1: a shift added during setup is on Today for tomorrow', async ({
  page,
}) => {
  await openApp(page, { freshInstall: true });
  await expectAccessible(page);
  await button(page, 'Not now').click();
  await button(page, 'Add shift').click();
  await page.getByRole('textbox', { name: 'Duty name' }).fill('Ward A');
  await page.getByRole('radio', { name: 'Early' }).click();
  await page.getByLabel('Start', { exact: true }).fill('07:00');
  await page.getByLabel('Finish', { exact: true }).fill('15:00');
  await page.getByLabel('Date', { exact: true }).fill('2027-03-11');
  await button(page, 'Save shift').click();
  await expect(page.getByText('Thu 11 Mar · 07:00 – 15:00')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Continue').click();
  await expectAccessible(page);
  await button(page, 'Finish setup').click();

  await expect(button(page, /\d to \d/)).toHaveAccessibleName(
    'Tomorrow, Ward A, Early, 07:00 to 15:00',
  );
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(button(page, /March 2027, .*\d to \d/)).toHaveAccessibleName(
    /^Thursday 11 March 2027, Ward A/,
  );
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(button(page, 'Pay schedule')).toContainText('Not set yet');
  await expect(button(page, /^People/)).toContainText('See someone’s rota');
});

test('setup can start with a bill', async ({ page }) => {
  await openApp(page, { freshInstall: true });
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await button(page, 'Save payday').click();
  await button(page, 'Add bill').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Energy');
  await page.getByRole('textbox', { name: 'Amount' }).fill('131.75');
  await page.getByLabel('First due date').fill('2027-03-11');
  await button(page, 'Save bill').click();
  await expect(page.getByText('£131.75 · Monthly')).toBeVisible();
  await button(page, 'Continue').click();
  await button(page, 'Finish setup').click();
  await expect(button(page, 'Mark Energy paid')).toBeVisible();
});

test('setup asks for a missing payday, and keeps the one it is given', async ({
  page,
}) => {
  await openApp(page, { freshInstall: true });
  await button(page, 'Save payday').click();
  await expect(page.getByRole('alert')).toHaveText('Choose a day');
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await button(page, 'Save payday').dblclick();
  await expect(page.getByRole('progressbar')).toHaveAccessibleName(
    'Step 2 of 3',
  );
  await button(page, 'Back').click();
  await expect(page.getByRole('radio', { name: 'Weekly' })).toBeChecked();
  await button(page, 'Skip setup').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(button(page, 'Pay schedule')).toContainText('Weekly on Fridays');
});

test('skipping setup leads to an empty Today, for good', async ({ page }) => {
  await openApp(page, { freshInstall: true });
  await button(page, 'Skip setup').click();
  const empty = page.getByRole('heading', { name: 'No shifts or bills yet' });
  await expect(empty).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  await expect(empty).toBeVisible();
});
