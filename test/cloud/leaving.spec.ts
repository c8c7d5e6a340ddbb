import { button, expectDatesWith } from '../browser/shiftSteps';
import { expect, expectAccessible, test } from '../browser/support';
import { aBill, easterPay } from '../support/money';
import { aShift } from '../support/records';
import {
  countInCloud,
  emulator,
  expectSynced,
  logIn,
  openAccount,
  openCloudApp,
  openTab,
  refuseWritesTo,
  signIn,
  signOut,
  someone,
  syncCard,
  uidOf,
} from './steps';

test.beforeEach(({ page }) =>
  openCloudApp(page, {
    changes: [aShift('2027-03-11'), easterPay, aBill('Energy', '2027-03-12')],
  }),
);

async function expectShiftsAfterRestart(page, dates) {
  await page.reload();
  await openTab(page, 'Calendar');
  await expect(button(page, /^Thursday 11 March/)).toBeVisible();
  await expectDatesWith(page, 'Ward A').toEqual(dates);
}

test('signing out keeps or removes the device’s data, and never the account’s', async ({
  page,
}) => {
  const email = someone();
  await signIn(page, email);
  await signOut(page, 'Keep');
  await expectShiftsAfterRestart(page, [11]);

  await signIn(page, email);
  await signOut(page, 'Remove');
  await expectShiftsAfterRestart(page, []);

  await signIn(page, email);
  await expectShiftsAfterRestart(page, [11]);
});

test('a change made offline is warned of at sign-out, and sent on return', async ({
  page,
  context,
}) => {
  const email = someone();
  await signIn(page, email);
  await context.setOffline(true);
  await openTab(page, 'Today');
  await button(page, 'Mark Energy paid').click();
  await openAccount(page);
  await expect(syncCard(page)).toContainText(/^Offline1 change saved here/);

  await button(page, 'Sign out').click();
  await expect(page.getByText('1 change hasn’t been synced')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Remove it/).click();
  await expect(page.getByText('Lose 1 change?')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Go back').click();
  await button(page, 'Close').click();

  await context.setOffline(false);
  await expectSynced(page);
  expect(await countInCloud(await uidOf(email), 'occurrences')).toBe(1);
});

test('a refused change is marked as not synced, until Retry sends it', async ({
  page,
}) => {
  const email = someone();
  await signIn(page, email);
  const uid = await uidOf(email);
  const payment = 'occurrences/Energy_2027-03-monthly';
  const allowWrites = await refuseWritesTo(uid, payment);
  await openTab(page, 'Today');
  await button(page, 'Mark Energy paid').click();
  await openAccount(page);
  await expect(syncCard(page)).toContainText(/^Not synced1 change saved here/);

  await allowWrites();
  await button(page, 'Retry').click();
  await expectSynced(page);
  expect(await countInCloud(uid, 'occurrences')).toBe(1);
});

test('signing in as somebody else uploads nothing without asking', async ({
  page,
}) => {
  const [first, second, third] = [someone(), someone(), someone()];
  await signIn(page, first);
  await signOut(page, 'Keep');

  await logIn(page, second);
  await expect(page.getByText('Whose data is this?')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Cancel signing in/).click();
  await expect(page.getByText('Not signed in')).toBeVisible();
  expect(await countInCloud(await uidOf(second), 'shifts')).toBe(0);

  await logIn(page, second);
  await button(page, /^Add them to this account/).click();
  await expectSynced(page);
  expect(await countInCloud(await uidOf(second), 'shifts')).toBe(1);
  await signOut(page, 'Keep');

  await logIn(page, third);
  await button(
    page.getByRole('dialog', { name: 'Whose data' }),
    'Close',
  ).click();
  await openTab(page, 'Today');
  await button(page, 'Mark Energy paid').click();
  await openAccount(page);
  await button(page, 'Choose what to keep').click();
  await button(page, /^Remove them.*1 change hasn’t been synced/).click();
  await button(page, 'Go back').click();
  await button(page, /^Remove them/).click();
  await button(page, 'Remove anyway').click();
  await expectSynced(page);
  await expectShiftsAfterRestart(page, []);
  expect(await countInCloud(await uidOf(third), 'shifts')).toBe(0);
  expect(await countInCloud(await uidOf(first), 'shifts')).toBe(1);
});

test('deleting an Apple account asks Apple again, and leaves the device’s copy', async ({
  page,
}) => {
  const email = someone();
  await signIn(page, email, 'Apple');
  const uid = await uidOf(email);
  const deleteAs = async address => {
    await button(page, 'Delete account').click();
    await button(page, 'Delete for good').click();
    await page.getByLabel('Email').fill(address);
    await button(page, 'Continue').click();
  };

  await deleteAs(someone());
  await expect(page.getByRole('alert')).toContainText('couldn’t confirm');
  await expectSynced(page);
  expect(await countInCloud(uid, 'shifts')).toBe(1);

  await deleteAs(email);
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  expect(await uidOf(email)).toBeUndefined();
  expect(await countInCloud(uid, 'shifts')).toBe(0);
  await expectShiftsAfterRestart(page, [11]);
});

test('the device’s copy is erased only once the account has been, and other devices keep theirs', async ({
  page,
  otherPhone,
}) => {
  const email = someone();
  await signIn(page, email);
  await openCloudApp(otherPhone);
  await signIn(otherPhone, email);
  const deleteEverything = async () => {
    await button(page, 'Delete account').click();
    await page.getByRole('switch', { name: /^Erase this device/ }).click();
    await expectAccessible(page);
    await button(page, 'Delete for good').click();
  };

  await page.route(`${emulator('functions')}/**`, route => route.abort());
  await deleteEverything();
  await expect(page.getByRole('alert')).toContainText('didn’t finish');
  await expectShiftsAfterRestart(page, [11]);

  await page.unrouteAll();
  await openAccount(page);
  await deleteEverything();
  await expect(page.getByText('Not signed in')).toBeVisible();
  expect(await uidOf(email)).toBeUndefined();
  await expectShiftsAfterRestart(page, []);

  await expectShiftsAfterRestart(otherPhone, [11]);
  await openAccount(otherPhone);
  await expect(otherPhone.getByText('Sync has stopped')).toBeVisible();
  await expectAccessible(otherPhone);
  await button(otherPhone, 'Stay signed out').click();
  await expect(otherPhone.getByText('Sync has stopped')).toBeHidden();
});
