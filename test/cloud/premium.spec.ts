import { buyButton, openPremium } from '../browser/premiumSteps';
import { button } from '../browser/shiftSteps';
import { expect, test } from '../browser/support';
import { setStandIns } from '../browser/support/standIns';
import { openCloudApp, signIn, someone } from './steps';

test('Premium bought signed out reaches a device with no store, until it is refunded', async ({
  page,
  otherPhone,
}) => {
  const email = someone();
  await openCloudApp(page);
  await openPremium(page);
  await buyButton(page).click();
  await expect(page.getByText('You have Premium')).toBeVisible();
  await signIn(page, email);

  await openCloudApp(otherPhone);
  await setStandIns(otherPhone, { store: 'none' });
  await otherPhone.reload();
  await signIn(otherPhone, email);
  await button(otherPhone, 'Back').click();
  await openPremium(otherPhone);
  await expect(otherPhone.getByText('comes from your account')).toBeVisible();

  await setStandIns(page, { verifier: 'refunded' });
  await expect(otherPhone.getByText('Buying is not available')).toBeVisible();
});
