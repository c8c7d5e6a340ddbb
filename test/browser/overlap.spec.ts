import { aCycle, aKnownRange } from '../support/overlap';
import { aPerson, aShift, early, night } from '../support/records';
import { button } from './shiftSteps';
import {
  countTaps,
  expect,
  expectAccessible,
  openApp,
  openTab,
  test,
} from './support';

const office = { ...early, dutyName: 'Office', start: '09:00', end: '17:00' };

// I work weekdays. Partner works Friday morning and night, and has shared up to the 21st.
const household = [
  aCycle(null, 'xxxxx--', '2027-03-01', { endDate: '2027-04-02' }),
  aPerson('Partner'),
  aKnownRange('Partner', '2027-03-08', '2027-03-21'),
  aShift('2027-03-10', office, 'Partner'),
  aShift('2027-03-12', early, 'Partner'),
  aShift('2027-03-12', night, 'Partner'),
  aPerson('Sister', { colour: 1, addedAt: 2 }),
  aKnownRange('Sister', '2027-03-08', '2027-03-21'),
  aShift('2027-03-14', early, 'Sister'),
];

const day = (page, date) => button(page, new RegExp(`day ${date} March 2027`));
const nextFree = page =>
  page.getByRole('group', { name: 'Next free together' }).getByRole('button');

async function openOverlap(page) {
  await openTab(page, 'Calendar');
  await button(page, 'Overlap').click();
}

test.beforeEach(({ page }) => openApp(page, { changes: household }));

test('finding the next days free together takes at most 3 taps', async ({
  page,
}) => {
  const taps = await countTaps(page, () => openOverlap(page));
  expect(taps).toBeLessThanOrEqual(3);
  await expect(nextFree(page)).toHaveText([
    'Sun 14 Mar',
    'Sat 20 Mar',
    'Sun 21 Mar',
    'Weekend 20 – 21 March',
  ]);
  await expect(
    page.getByText('Your rota is filled in up to Sun 4 Apr.'),
  ).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Sister').click();
  await expect(nextFree(page).first()).toHaveText('Sat 20 Mar');
  await nextFree(page).first().click();
  await expect(
    page.getByRole('dialog', { name: 'Saturday 20 March' }),
  ).toContainText('Free together');
});

test('neither the morning after a night nor an unshared day is free', async ({
  page,
}) => {
  await openOverlap(page);
  await expect(day(page, 12)).toContainText('+1');
  await expect(day(page, 13)).toHaveAccessibleName(/Off together/);
  await expect(day(page, 14)).toHaveAccessibleName(/Free together/);
  await expect(day(page, 27)).toHaveAccessibleName(/Not shared by Partner/);

  await day(page, 13).click();
  await expect(page.getByRole('dialog')).toContainText(
    'Partner finishes at 08:00.',
  );
  await expectAccessible(page);
});

test('the week and the day give the hours together', async ({ page }) => {
  await openOverlap(page);
  await page.getByRole('radio', { name: 'Week' }).click();
  await expect(day(page, 13)).toContainText('Off together');
  await expect(day(page, 14)).toContainText('Both free all day');
  await expect(
    page.getByRole('group', { name: /^Wednesday/ }),
  ).toHaveAccessibleName(
    'Wednesday. Both free: Until 07:00 and from 17:00. Both at work: 09:00–15:00.',
  );
  await expect(page.getByRole('group', { name: /^Saturday/ })).toContainText(
    'From 08:00',
  );
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Day' }).click();
  await expect(page.getByText('Until 07:00 and from 17:00')).toBeVisible();
  await expect(page.getByText('09:00–15:00')).toBeVisible();
  await expectAccessible(page);
});

test('Today leads to the next day free with each person', async ({ page }) => {
  await expect(button(page, /^Free with Partner/)).toContainText(
    'Sun 14 Mar · in 4 days',
  );
  await button(page, /^Free with Sister/).click();
  await expect(day(page, 13)).toHaveAccessibleName(/Free together/);
  await expect(day(page, 14)).toHaveAccessibleName(/Sister: Ward A/);
});
