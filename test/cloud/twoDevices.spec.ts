import { readFileSync } from 'node:fs';
import { chooseFile, PASSPHRASE, unlock } from '../browser/backupSteps';
import {
  button,
  expectDatesWith,
  openNewShift,
  radio,
  typeDuty,
} from '../browser/shiftSteps';
import { expect, expectAccessible, field, test } from '../browser/support';
import { aBill, easterPay } from '../support/money';
import { aPerson, aShift } from '../support/records';
import {
  expectSynced,
  logIn,
  openCloudApp,
  openTab,
  signIn,
  someone,
  syncCard,
} from './steps';

const energy = aBill('Energy', '2027-03-12');

test('two devices on one account see each other’s shift, person and paid bill', async ({
  page,
  otherPhone,
}) => {
  const email = someone();
  const water = aBill('Water', '2027-03-13', { amountMinor: 4200 });
  await openCloudApp(page, { changes: [easterPay, energy, water] });
  await signIn(page, email);
  await openCloudApp(otherPhone, { changes: [aPerson('Partner')] });
  await signIn(otherPhone, email);

  await openTab(otherPhone, 'Calendar');
  await openTab(page, 'Calendar');
  await expect(button(page, 'Partner')).toBeVisible();
  await openNewShift(page);
  await typeDuty(page, 'Ward A', 'Early', '07:00', '15:00');
  await field(page, 'Date').fill('2027-03-11');
  await button(page, 'Save shift').click();
  await expectDatesWith(otherPhone, 'Ward A').toEqual([11]);

  await openTab(otherPhone, 'Today');
  await button(otherPhone, 'Mark Energy paid').click();
  await openTab(page, 'Money');
  await expect(
    page.getByRole('heading', { name: '£42.00 due before payday' }),
  ).toBeVisible();
});

test('a backup restored while signed in replaces the data on every device', async ({
  page,
  otherPhone,
}) => {
  const email = someone();
  await openCloudApp(otherPhone, { changes: [aPerson('Partner')] });
  await signIn(otherPhone, email);
  await openTab(otherPhone, 'Calendar');
  await openCloudApp(page);
  await signIn(page, email);

  await openTab(page, 'Settings');
  await button(page, /^Backup/).click();
  await chooseFile(page, readFileSync('test/fixtures/backup-v1.txt'));
  await unlock(page, PASSPHRASE);
  await expect(
    page.getByText('replaces your data on every device'),
  ).toBeVisible();
  await button(page, 'Replace my data').click();
  await expect(button(otherPhone, /^Sœur/)).toBeVisible();
  await expect(button(otherPhone, 'Partner')).toBeHidden();
});

test('setup on a new phone asks which pay schedule and which copies to keep', async ({
  page,
  otherPhone,
}) => {
  const email = someone();
  await openCloudApp(otherPhone, {
    changes: [easterPay, energy, aShift('2027-03-11'), aPerson('Partner')],
  });
  await signIn(otherPhone, email);

  await openCloudApp(page, {
    freshInstall: true,
    changes: [
      aBill('again', '2027-03-12', { name: 'Energy' }),
      aPerson('again', { name: 'Partner' }),
    ],
  });
  await radio(page, 'Weekly').click();
  await button(page, 'Save payday').click();
  await button(page, 'Continue').click();
  await expectAccessible(page);
  await logIn(page, email);

  const which = page.getByRole('dialog', { name: 'Which pay schedule?' });
  await expect(which).toContainText(
    'Every four weeks on Fridays Pays on Thu 25 Mar',
  );
  await expectAccessible(page);
  await button(which, 'Close').click();
  await expect(syncCard(page)).toContainText('Needs your answer');
  await button(page, 'Choose what to keep').click();
  await button(which, /^Keep this device’s/).click();
  const twice = page.getByRole('dialog', { name: 'Added twice?' });
  await expect(twice).toContainText('• Partner • Energy');
  await expectAccessible(page);
  await button(twice, /^Keep the account’s/).click();
  await expectSynced(page);
  await button(page, 'Finish setup').click();

  await openTab(page, 'Calendar');
  await expectDatesWith(page, 'Ward A').toEqual([11]);
  await expect(button(page, 'Partner')).toHaveCount(1);
  await expectDatesWith(page, '1 bill due').toEqual([12]);
  await openTab(otherPhone, 'Settings');
  await expect(button(otherPhone, /^Pay schedule/)).toContainText(
    'Weekly on Fridays',
  );
});
