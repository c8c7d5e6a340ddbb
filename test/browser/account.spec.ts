import { button, openNewShift, typeDuty } from './shiftSteps';
import { expect, expectAccessible, openApp, test } from './support';

test('without a Firebase project, Account says that sync is not set up', async ({
  page,
}) => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, /^Account/).click();
  await expect(page.getByRole('note')).toContainText('Sync is not set up');
  await expect(button(page, /^Sign in/)).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Make a backup').click();
  await expect(
    page.getByRole('heading', { name: 'Backup', exact: true }),
  ).toBeVisible();
});

test('planning without signing in neither loads Firebase nor sends it anything', async ({
  page,
  baseURL,
}) => {
  const asked = [];
  page.on('request', request => asked.push(request.url()));
  const firebaseTraffic = () =>
    asked.filter(url => !url.startsWith(baseURL) || /\/emulated\b/.test(url));

  await openApp(page, { freshInstall: true, path: '/cloud.html' });
  await button(page, 'Already use Rotapenny? Sign in').click();
  await button(page, 'Sign in with Apple').click();
  await button(page, 'Cancel').click();
  await button(page, 'Finish without signing in').click();
  await openNewShift(page);
  await typeDuty(page, 'Ward A', 'Early', '07:00', '15:00');
  await button(page, 'Save shift').click();
  await page.reload();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, /^Account.*Sign in to sync/).click();
  expect(firebaseTraffic()).toEqual([]);

  // The same watch does see the first sign-in ask for Firebase.
  await page.route('**/emulated*', route =>
    route.fulfill({ contentType: 'text/javascript', body: '' }),
  );
  await button(page, 'Sign in with Apple').click();
  await button(page, 'Continue').click();
  await expect.poll(firebaseTraffic).not.toEqual([]);
});
