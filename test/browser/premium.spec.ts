import { aBill } from '../support/money';
import { aShift } from '../support/records';
import { buyButton, openPremium } from './premiumSteps';
import { button } from './shiftSteps';
import { expect, expectAccessible, openApp, test } from './support';
import { setStandIns } from './support/standIns';

const expectText = (page, text) => expect(page.getByText(text)).toBeVisible();

test.beforeEach(({ page }) =>
  openApp(page, {
    changes: [aShift('2027-03-11'), aBill('Energy', '2027-03-12')],
  }),
);

test('a purchase that is cancelled, fails and then goes through', async ({
  page,
}) => {
  await openPremium(page);
  await expectText(page, 'Try alarms free for 7 days');
  for (const [purchase, told] of [
    ['cancelled', 'You haven’t been charged'],
    ['failed', 'The purchase didn’t go through'],
    ['purchased', 'You have Premium'],
  ]) {
    await setStandIns(page, { purchase });
    await buyButton(page).click();
    await expectText(page, told);
    await expectAccessible(page);
  }

  await setStandIns(page, { verifier: 'outage' });
  await page.reload();
  await openPremium(page);
  await expectText(page, 'You have Premium');
  await expect(buyButton(page)).toBeHidden();

  await setStandIns(page, { verifier: 'refunded' });
  await expectText(page, 'Your purchase was refunded');
  await expect(buyButton(page)).toBeVisible();
});

test('a pending purchase completes once it is approved in the panel', async ({
  page,
}) => {
  await openPremium(page);
  const opening = page.waitForEvent('popup');
  await page.keyboard.press('F2');
  const panel = await opening;
  await panel.getByLabel('Buying').selectOption('pending');
  await page.waitForFunction(() => localStorage.getItem('stand-ins'));
  await buyButton(page).click();
  await expectText(page, 'Waiting for approval');

  await panel.getByLabel('The store account owns').selectOption('premium');
  await expectText(page, 'You have Premium');
});

test('a purchase during an outage is not offered for sale again', async ({
  page,
}) => {
  await setStandIns(page, { verifier: 'outage' });
  await openPremium(page);
  await buyButton(page).click();
  await expectText(page, 'Your purchase isn’t confirmed yet');

  await page.reload();
  await openPremium(page);
  await button(page, 'Check again').click();
  await expectText(page, 'Your purchase isn’t confirmed yet');
  await expect(buyButton(page)).toBeHidden();

  await setStandIns(page, { verifier: 'honest' });
  await expectText(page, 'You have Premium');
});

test('Restore says what it found, and welcomes a former subscriber', async ({
  page,
}) => {
  await openPremium(page);
  for (const [restore, told] of [
    ['failed', 'Your purchases couldn’t be looked up'],
    ['nothing', 'Nothing to restore'],
    ['trial', 'A free trial on its own doesn’t qualify'],
    ['subscription', 'Yours for good, as a former subscriber'],
  ]) {
    await setStandIns(page, { restore });
    await button(page, 'Restore purchase').click();
    await expectText(page, told);
  }
});

test('Buy is offered only where there is a store that sells', async ({
  page,
}) => {
  await setStandIns(page, { store: 'unreachable' });
  await openPremium(page);
  await expectText(page, 'The store couldn’t be reached');
  await setStandIns(page, { store: 'restricted' });
  await button(page, 'Try again').click();
  await expectText(page, 'The store isn’t offering Premium');

  await setStandIns(page, { store: 'none' });
  await page.reload();
  await openPremium(page);
  await expectText(page, 'Buying is not available on this device');
  await expectAccessible(page);
  await expect(page.getByRole('button', { name: /Buy|Restore/ })).toHaveCount(
    0,
  );
});

test('a device that cannot ring says so before anyone pays', async ({
  page,
}) => {
  await setStandIns(page, { alarms: 'unsupported' });
  await openPremium(page);
  await expectText(page, 'Here, Premium only removes ads');
  await expect(page.getByText('Try alarms free')).toBeHidden();
});

test('ads show on the main screens, never in an editor, and go with Premium', async ({
  page,
}) => {
  const ad = page.getByRole('complementary', { name: 'Sample ad' });
  await expect(ad).toHaveCount(0);
  await setStandIns(page, { ad: 'sample' });
  for (const name of ['Money', 'Calendar', 'Today']) {
    await page.getByRole('tab', { name }).click();
    await expect(ad).toBeVisible();
  }
  await button(page, 'Add shift').click();
  await expect(page.getByLabel('Duty name')).toBeVisible();
  await expect(ad).toHaveCount(0);
  await button(page, 'Close').click();
  await expect(ad).toBeVisible();

  await setStandIns(page, { owns: 'premium' });
  await expect(ad).toHaveCount(0);
});
