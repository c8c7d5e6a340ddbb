import { aPerson, aShift, early, night } from '../support/records';
import { expect, expectAccessible, openApp, test } from './support';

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
