import { readFile } from 'node:fs/promises';
import { aPerson, aShift, night } from '../support/records';
import { chooseFile, PASSPHRASE, unlock } from './backupSteps';
import {
  button,
  doubleTap,
  expect,
  expectAccessible,
  field,
  openApp,
  openTab,
  tap,
  test,
} from './support';

async function openBackupScreen(page) {
  await openTab(page, 'Settings');
  await tap(page, /^Backup/);
}

async function exported(page) {
  await openBackupScreen(page);
  await tap(page, 'Export backup');
  await field(page, 'Passphrase').fill(PASSPHRASE);
  await field(page, 'Repeat passphrase').fill(PASSPHRASE);
  await expectAccessible(page);
  const download = page.waitForEvent('download');
  expect(await doubleTap(button(page, 'Save backup'))).toHaveLength(1);
  return readFile(await (await download).path());
}

test.beforeEach(async ({ page, otherPhone }) => {
  await openApp(otherPhone, {
    changes: [aShift('2027-03-10', night), aPerson('Partner')],
  });
  await openApp(page, { changes: [aShift('2027-03-10')] });
  await openBackupScreen(page);
});

test('acceptance 11: a wrong passphrase shows an error and changes nothing', async ({
  page,
  otherPhone,
}) => {
  const file = await exported(otherPhone);
  await chooseFile(page, file.subarray(0, file.length - 100));
  await expect(page.getByRole('alert')).toContainText('cut off or damaged');
  await expectAccessible(page);

  await chooseFile(page, file);
  await unlock(page, 'four on five off');
  await expect(page.getByText('Incorrect passphrase')).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  await expect(page.getByText('Ward A · Early')).toBeVisible();
  await expect(page.getByText('ICU · Night')).toBeHidden();
});

test('a backup replaces another phone’s data after confirmation', async ({
  page,
  otherPhone,
}) => {
  await chooseFile(page, await exported(otherPhone));
  await unlock(page, PASSPHRASE);
  await expect(page.getByText('Made on Wed 10 Mar 2027')).toBeVisible();
  await expect(page.getByText('1 shift and 1 person')).toBeVisible();
  await expectAccessible(page);
  expect(await doubleTap(button(page, 'Replace my data'))).toHaveLength(1);
  await expect(page.getByText('Backup restored')).toBeVisible();
  await page.reload();
  await expect(page.getByText('ICU · Night')).toBeVisible();
  await expect(page.getByText('Ward A · Early')).toBeHidden();
});
