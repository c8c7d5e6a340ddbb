import { aBill, easterPay } from '../support/money';
import { aPerson, aShift, early, night } from '../support/records';
import {
  button,
  expect,
  expectAccessible,
  openApp,
  tap,
  test,
} from './support';

const shifts = page => page.getByRole('button', { name: /\d to \d/ });

test('Today rolls over at midnight', async ({ page }) => {
  await openApp(page, {
    now: '2027-03-10T23:50',
    changes: [aShift('2027-03-11')],
  });
  await expect(shifts(page)).toHaveAccessibleName(/^Tomorrow, Ward A/);
  await page.clock.fastForward('11:00');
  await expect(page.getByText('Thursday 11 March')).toBeVisible();
  await expect(shifts(page)).toHaveAccessibleName(/^Later today, Ward A/);
});

test('at 01:55 Today shows my own night as still running, and opens its day', async ({
  page,
}) => {
  const sundayNight = {
    ...night,
    start: '18:00',
    end: '06:00',
    location: 'North wing',
  };
  await openApp(page, {
    now: '2027-03-15T01:55',
    changes: [
      aShift('2027-03-14', sundayNight),
      aPerson('Partner'),
      aShift('2027-03-15', early, 'Partner'),
    ],
  });
  await expect(shifts(page)).toHaveAccessibleName(
    'Still running, ICU, Night, 18:00 to 06:00 next day, North wing',
  );
  await expect(shifts(page)).toContainText('Still running · ends today');
  await expectAccessible(page);
  await shifts(page).click();
  await expect(
    page.getByRole('dialog', { name: 'Sunday 14 March' }),
  ).toContainText('ICU');
});

test('with only a payday, Today names it and the centre button offers a start', async ({
  page,
}) => {
  await openApp(page, { changes: [easterPay] });
  await expect(
    page.getByText('before payday on Thursday 25 March'),
  ).toBeVisible();
  await tap(page, /^Add$/);
  await expect(button(page.getByRole('dialog'), /^Add/)).toContainText([
    'Add shift',
    'Add bill',
    'Add person',
  ]);
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a tablet shows the bills beside the rest of Today', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openApp(page, { changes: [easterPay, aBill('Gym', '2027-03-11')] });
  const tick = await button(page, 'Mark Gym paid').boundingBox();
  const add = await button(page, 'Add shift').boundingBox();
  expect(tick.x + tick.width).toBeLessThan(add.x);
});
