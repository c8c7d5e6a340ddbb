import { put } from '../../src/domain/records/changes';
import { aBill } from '../support/money';
import { aPerson, aShift, early, night } from '../support/records';
import { button } from './shiftSteps';
import {
  countTaps,
  expect,
  expectAccessible,
  openApp,
  test,
  touchDrag,
} from './support';

const household = [
  aShift('2027-03-10', early),
  aShift('2027-03-15', night),
  aBill('Energy', '2027-03-15'),
  aPerson('Sister'),
  put('knownRanges', {
    id: 'week',
    personId: 'Sister',
    from: '2027-03-08',
    to: '2027-03-14',
  }),
  aShift('2027-03-09', { ...early, dutyName: 'Depot' }, 'Sister'),
];

const day = (page, date) => button(page, new RegExp(`^\\w+day ${date} 202\\d`));
const view = (page, name) => page.getByRole('radio', { name, exact: true });
const calendarTab = page => page.getByRole('tab', { name: 'Calendar' });

async function openCalendar(page, changes = household) {
  await openApp(page, { changes });
  await calendarTab(page).click();
}

test('a person’s rota is two taps from Today', async ({ page }) => {
  await openApp(page, { changes: household });
  const taps = await countTaps(page, async () => {
    await calendarTab(page).click();
    await expect(day(page, '15 March')).toHaveAccessibleName(
      'Monday 15 March 2027, ICU, Night, 19:30 to 08:00, 1 bill due',
    );
    await expect(
      page.getByText('2 shifts · 20 hours 30 minutes'),
    ).toBeVisible();
    await button(page, 'Sister').tap();
  });
  expect(taps).toBe(2);
  await expect(day(page, '9 March')).toHaveAccessibleName(
    'Tuesday 9 March 2027, Depot, Early, 07:00 to 15:00',
  );
  await expect(day(page, '10 March')).toHaveAccessibleName(
    'Wednesday 10 March 2027',
  );
  await expect(day(page, '15 March')).toHaveAccessibleName(
    'Monday 15 March 2027, Not shared',
  );
  await expectAccessible(page);
});

test('switching keeps the view and date, and survives a restart', async ({
  page,
}) => {
  await openCalendar(page);
  await view(page, 'Week').click();
  await button(page, 'Next week').click();
  await expect(day(page, '16 March')).toContainText('ICU until 08:00');
  await button(page, 'Sister').click();
  await expect(button(page, '15 – 21 March')).toBeVisible();
  await expect(day(page, '16 March')).toContainText('Not shared');
  await expectAccessible(page);

  await page.reload();
  await calendarTab(page).click();
  await expect(button(page, 'Sister')).toHaveAttribute('aria-pressed', 'true');
  await expect(view(page, 'Week')).toBeChecked();
  await view(page, 'Day').click();
  await button(page, 'Previous day').click();
  await expect(page.getByText('Depot · Early · 07:00 – 15:00')).toBeVisible();
});

test('swipes, arrows and the picker move through the months', async ({
  page,
}) => {
  await openCalendar(page);
  await touchDrag(page, day(page, '13 March'), day(page, '9 March'));
  await expect(button(page, 'April 2027')).toBeVisible();
  await touchDrag(page, day(page, '6 April'), day(page, '10 April'));
  await expect(button(page, 'March 2027')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await button(page, 'Previous month').click();
  await button(page, 'February 2027').click();
  await button(page, 'Next year').click();
  await button(page, 'February 2028').click();
  await expect(button(page, 'Tuesday 29 February 2028')).toBeVisible();
  await button(page, 'Back to today').click();
  await expect(button(page, 'March 2027')).toBeVisible();
  await expect(button(page, 'Back to today')).toBeHidden();
});

test('a mouse swipe along a day turns the week without opening it', async ({
  page,
}) => {
  await openCalendar(page);
  await view(page, 'Week').click();
  const { y } = await day(page, '11 March').boundingBox();
  await page.mouse.move(320, y + 20);
  await page.mouse.down();
  await page.mouse.move(100, y + 20, { steps: 8 });
  await page.mouse.up();
  await expect(button(page, '15 – 21 March')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the day sheet lists everyone, and leads to the editor', async ({
  page,
}) => {
  await openCalendar(page);
  await day(page, '16 March').tap();
  const sheet = page.getByRole('dialog', { name: 'Tuesday 16 March' });
  await expect(sheet).toContainText(/Sister\s*Not shared/);
  await expectAccessible(page);
  await button(sheet, /Still working until 08:00/).click();
  await expect(page.getByLabel('Duty name')).toHaveValue('ICU');
  await button(page, 'Close').click();

  await button(page, 'Sister').click();
  await day(page, '11 March').press('Enter');
  await button(page.getByRole('dialog'), 'Add shift').click();
  await expect(page.getByText('Sister’s rota')).toBeVisible();
});

test('a month drawn ahead shows a change made since', async ({ page }) => {
  await openCalendar(page);
  await button(page, 'Sister').click();
  await day(page, '15 March').click();
  await button(page.getByRole('dialog'), 'Mark Energy paid').click();
  await button(page, 'Close').click();
  await button(page, 'My rota').click();
  await expect(day(page, '15 March')).toHaveAccessibleName(/1 bill paid$/);
});

test('a calendar that was left for Today wakes when Today leads back to it', async ({
  page,
}) => {
  await openCalendar(page);
  await page.getByRole('tab', { name: 'Today' }).click();
  await button(page, /Free with Sister/).click();
  await expect(day(page, '12 March')).toHaveAccessibleName(/Free together/);
  await button(page, 'Next month').click();
  await expect(button(page, 'April 2027')).toBeVisible();
});

test('Share starts on this week, whichever day was opened last', async ({
  page,
}) => {
  await openCalendar(page);
  await day(page, '2 March').click();
  await button(page, 'Close').click();
  await button(page, 'Share my rota').click();
  await expect(
    page.getByRole('img', { name: /^My week, 8 – 14 March/ }),
  ).toBeVisible();
});

test('the Tab key passes over other tabs and the months drawn ahead', async ({
  page,
}) => {
  await openCalendar(page);
  await expect(page.getByLabel('Thursday 1 April 2027')).toBeAttached();
  await day(page, '31 March').press('Tab');
  await expect(button(page, /Set your payday/)).toBeFocused();
  await button(page, 'March 2027').press('Shift+Tab');
  await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
});

test('in Overlap the chips choose who is compared', async ({ page }) => {
  await openCalendar(page, [...household, aPerson('Partner', { addedAt: 2 })]);
  await button(page, 'Overlap').click();
  await expect(day(page, '12 March')).toHaveAccessibleName(/Free together/);
  await button(page, 'Partner').click();
  await expect(day(page, '12 March')).toHaveAccessibleName(/Not shared/);
  await button(page, 'Partner').click();
  await expect(day(page, '12 March')).toHaveAccessibleName(/Free together/);
  await button(page, 'My rota').click();
  await expect(button(page, 'Overlap')).toHaveAttribute(
    'aria-pressed',
    'false',
  );
});

test('an empty calendar says where to begin', async ({ page }) => {
  await openCalendar(page, []);
  await expect(button(page, /Add your first shift/)).toBeVisible();
  await button(page, 'Overlap').click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeVisible();
  await expect(page.getByRole('note')).toContainText('needs a second rota');
});

test('the tenth person’s chip is in view after a restart', async ({ page }) => {
  const names = Array.from(
    { length: 10 },
    (_, index) => `Colleague ${index} from the night team upstairs`,
  );
  await page.setViewportSize({ width: 320, height: 568 });
  await openCalendar(
    page,
    names.map((name, addedAt) => aPerson(`p${addedAt}`, { name, addedAt })),
  );
  await button(page, names[9]).click();
  await expect(button(page, 'Add person')).toBeInViewport({ ratio: 1 });
  await page.reload();
  await calendarTab(page).click();
  await expect(button(page, names[9])).toBeInViewport({ ratio: 0.95 });
});

test('a tablet shows the day beside the month', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openCalendar(page);
  await expect(page.getByText('Night 19:30–08:00')).toBeVisible();
  await day(page, '15 March').click();
  await expect(
    page.getByRole('region', { name: 'Monday 15 March' }),
  ).toContainText('19:30 – 08:00 next day');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a month gone by stays on screen only until the next day', async ({
  page,
}) => {
  await openCalendar(page);
  await button(page, 'Previous month').click();
  await page.clock.fastForward('05:00');
  await expect(button(page, 'February 2027')).toBeVisible();
  await page.clock.fastForward('24:00:00');
  await expect(button(page, 'March 2027')).toBeVisible();
});
