import { button, expectDatesWith } from '../browser/shiftSteps';
import { expect, expectAccessible, test } from '../browser/support';
import { aShift } from '../support/records';
import {
  emulator,
  expectSynced,
  logIn,
  openAccount,
  openCloudApp,
  openTab,
  signIn,
  someone,
} from './steps';

const AUTH = `${emulator('auth')}/**`;

test.beforeEach(({ page }) =>
  openCloudApp(page, { changes: [aShift('2027-03-11')] }),
);

test('the session survives a restart', async ({ page }) => {
  const email = someone();
  await signIn(page, email, 'Apple');
  await expect(page.getByText('Signed in with Apple')).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  await openTab(page, 'Settings');
  await expect(button(page, /^Account/)).toContainText(`Synced · ${email}`);
});

test('a cancelled, refused or unreachable sign-in loses nothing, and can be tried again', async ({
  page,
}) => {
  await openAccount(page);
  await button(page, 'Sign in with Google').click();
  await button(page, 'Cancel').click();
  await expect(button(page, 'Sign in with Apple')).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();

  await button(page, 'Sign in with Google').click();
  await button(page, 'Send a bad token').click();
  await expect(page.getByRole('alert')).toContainText(
    'Signing in with Google didn’t work',
  );
  await expectAccessible(page);

  await page.route(AUTH, route => route.abort());
  await logIn(page, someone());
  await expect(page.getByRole('alert')).toContainText('can’t be reached');

  await page.unroute(AUTH);
  await logIn(page, someone());
  await expectSynced(page);
  await openTab(page, 'Calendar');
  await expectDatesWith(page, 'Ward A').toEqual([11]);
});

test('the app stays usable during a slow sign-in, and says so when it fails', async ({
  page,
}) => {
  const held = new Promise(hold => page.route(AUTH, hold));
  await openAccount(page);
  await logIn(page, someone());
  await expect(button(page, 'Signing in with Google…')).toBeVisible();
  await openTab(page, 'Calendar');
  await expectDatesWith(page, 'Ward A').toEqual([11]);
  await (await held).abort();
  await expect(page.getByText('Sign-in can’t be reached')).toBeVisible();
});
