import { aShift } from '../support/records';
import { expect, expectAccessible, openApp, tap, test } from './support';
import { inStorage } from './support/storage';

test('with the storage full, the user is told, and Retry saves the edit', async ({
  page,
}) => {
  await openApp(page, { freshInstall: true });
  const realTransaction = await page.evaluateHandle(() => {
    const { transaction } = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    return transaction;
  });
  await tap(page, 'Skip setup');
  await expect(page.getByRole('alert')).toContainText('aren’t saved yet');
  await expectAccessible(page);

  await realTransaction.evaluate(transaction => {
    IDBDatabase.prototype.transaction = transaction;
    const buttons = [...document.querySelectorAll('button')];
    buttons.find(button => button.textContent === 'Retry').click();
  });
  await expect(page.getByRole('alert')).toBeHidden();
  await page.reload();
  await expect(page.getByText('No shifts or bills yet')).toBeVisible();
});

test('a damaged month is named and kept, and the rest opens', async ({
  page,
}) => {
  const april = 'page/shifts/me/2027-04';
  await openApp(page, {
    changes: [aShift('2027-03-10'), aShift('2027-04-10')],
  });
  await inStorage(page, 'put', '[{"id":', april);
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('shifts in April 2027');
  await expect(page.getByText('Ward A · Early')).toBeVisible();
  expect(await inStorage(page, 'get', april)).toBe('[{"id":');
});

test('data from a newer version asks for an update', async ({ page }) => {
  await openApp(page, { changes: [aShift('2027-03-10')] });
  await inStorage(page, 'put', '2', 'format');
  const before = await inStorage(page, 'getAll');
  await page.reload();
  await expect(page.getByText('Update Rotapenny to carry on')).toBeVisible();
  await expectAccessible(page);
  expect(await inStorage(page, 'getAll')).toEqual(before);
});
