import { aShift } from '../support/records';
import { expect, openApp, test } from './support';

async function storedIn(context, name) {
  const { origins } = await context.storageState({ indexedDB: true });
  return JSON.stringify(
    origins[0].indexedDB.find(database => database.name === name),
  );
}

test('the sample leaves what was entered in the preview alone', async ({
  page,
  context,
}) => {
  await openApp(page, { changes: [aShift('2027-03-10')] });
  const before = await storedIn(context, 'rotapenny');
  expect(before).toContain('Ward A');

  await page.goto('/sample.html');
  await expect(page.getByRole('tab', { name: 'Calendar' })).toBeVisible();

  expect(await storedIn(context, 'rotapenny-sample')).toContain('Partner');
  expect(await storedIn(context, 'rotapenny')).toBe(before);
});
