import { addPattern } from '../../src/domain/shifts/patternEdits';
import { aShift, early, leave } from '../support/records';
import { presetForm } from '../support/rotas';
import {
  button,
  dayName,
  expectDatesWith,
  openCalendar,
  openNewShift,
  openShift,
  radio,
  tickDates,
  typeDuty,
} from './shiftSteps';
import {
  countTaps,
  expect,
  expectAccessible,
  field,
  openApp,
  test,
} from './support';

const PRESET = '2 days 2 nights 4 off';
const running = () =>
  addPattern({ personId: null }, presetForm(PRESET, '2027-03-01', early));

test('a year of a preset pattern takes 6 taps', async ({ page }) => {
  await openApp(page);
  const taps = await countTaps(page, async () => {
    await openNewShift(page);
    await button(page, 'Repeat').click();
    await radio(page, PRESET).click();
    await button(page, 'After a year').click();
    await button(page, 'Save pattern').click();
  });
  expect(taps).toBe(6);

  await openCalendar(page);
  await expectDatesWith(page, 'Night, 19:00').toEqual([12, 13, 20, 21, 28, 29]);
  for (let month = 0; month < 12; month++) {
    await button(page, 'Next month').click();
  }
  await expectDatesWith(page, 'Day, 07:00').toEqual([4, 5]);
});

test('a pattern keeps the duties that were typed, and starts on any day of its cycle', async ({
  page,
}) => {
  await openApp(page);
  await openNewShift(page);
  await typeDuty(page, 'Plant', 'Day', '06:00', '18:00');
  await button(page, 'Repeat').click();
  await radio(page, 'DuPont').click();
  await button(page, 'Edit Night').click();
  await field(page.getByRole('dialog'), 'Duty name').fill('Boilers');
  await button(page, 'Use this duty').click();
  await radio(page, PRESET).click();
  await button(page, /^Which day of the cycle/).click();
  await expectAccessible(page);
  await radio(page, '4th: Boilers, Night').click();
  await expect(
    page.getByRole('img', { name: dayName(10) }),
  ).toHaveAccessibleName(/Night, 18:00 to 06:00/);
  await expectAccessible(page);
  await button(page, 'Save pattern').click();

  await openCalendar(page);
  await expectDatesWith(page, 'Plant, Day, 06:00 to 18:00').toEqual([
    15, 16, 23, 24, 31,
  ]);
});

test('a pattern’s shift is swapped in 5 taps, and stays so through wider edits', async ({
  page,
}) => {
  await openApp(page, { changes: running() });
  const taps = await countTaps(page, async () => {
    await openCalendar(page);
    await openShift(page, 18, /Ward A/);
    await radio(page, /^Night, 19:00/).click();
    await button(page, 'Save shift').click();
  });
  expect(taps).toBe(5);
  await expectDatesWith(page, 'Ward A').toEqual([1, 2, 9, 10, 17, 25, 26]);

  await openShift(page, 10, /Ward A/);
  await radio(page, 'This and later days').click();
  await field(page, 'Finish').fill('16:00');
  await button(page, 'Save shift').click();
  await expectDatesWith(page, '07:00 to 16:00').toEqual([10, 17, 25, 26]);

  await openShift(page, 17, /Ward A/);
  await radio(page, 'Whole pattern').click();
  await field(page, 'Duty name').fill('Theatre');
  await button(page, 'Save shift').click();
  await expectDatesWith(page, 'Theatre').toEqual([1, 2, 9, 10, 17, 25, 26]);

  await openShift(page, 17, /Theatre/);
  await radio(page, 'Whole pattern').click();
  await button(page, 'Edit pattern').click();
  await button(page, /^Day 3,/).click();
  await button(page, 'Save pattern').click();
  await expectAccessible(page);
  await button(page, /^This and later days/).click();
  await expectDatesWith(page, 'Night, 19:00').toEqual([
    3, 4, 11, 12, 18, 20, 28,
  ]);
});

test('deleting a pattern’s shift asks which days', async ({ page }) => {
  await openApp(page, { changes: running() });
  await openCalendar(page);
  for (const [date, scope, left] of [
    [9, /^This day/, [1, 2, 10, 17, 18, 25, 26]],
    [18, /^This and later days/, [1, 2, 10, 17]],
    [10, /^Whole pattern/, []],
  ] as const) {
    await openShift(page, date, /Ward A/);
    await button(page, 'Delete shift').click();
    await expectAccessible(page);
    await button(page, scope).click();
    await expectDatesWith(page, 'Ward A').toEqual(left);
  }
  await button(page, 'Undo').click();
  await expectDatesWith(page, 'Ward A').toEqual([1, 2, 10, 17]);
});

test('leave over a pattern’s shifts asks whether it replaces them', async ({
  page,
}) => {
  await openApp(page, { changes: running() });
  await openCalendar(page);
  for (const [dates, answer] of [
    [[16, 17, 18], /^Replace 2 shifts/],
    [[25], /^Keep both/],
  ] as const) {
    await openNewShift(page);
    await typeDuty(page, 'Leave', 'Off');
    await button(page, 'Assign to dates').click();
    await tickDates(page, dates);
    await button(page, 'Done').click();
    await button(page, 'Save shift').click();
    await expectAccessible(page);
    await button(page, answer).click();
  }
  await expectDatesWith(page, 'Leave').toEqual([16, 17, 18, 25]);
  await expectDatesWith(page, 'Ward A').toEqual([1, 2, 9, 10, 25, 26]);
});

test('a second pattern is warned of its overlap until it replaces the first', async ({
  page,
}) => {
  await openApp(page, { changes: [...running(), aShift('2027-03-15', leave)] });
  await openCalendar(page);
  await openNewShift(page);
  await button(page, 'Repeat').click();
  await radio(page, 'Mon–Fri').click();
  await field(page, 'End date').fill('2027-03-17');
  const warning = page.getByText('Overlaps Ward A on Wed 10 Mar');
  await expect(warning).toBeVisible();
  await page
    .getByRole('switch', { name: 'Replace the current pattern' })
    .click();
  await expect(warning).toBeHidden();
  await button(page, 'Save pattern').click();
  await expectDatesWith(page, 'Ward A').toEqual([1, 2, 9]);
  await expectDatesWith(page, 'Day, 09:00').toEqual([10, 11, 12, 16, 17]);
});

test('the second day of a 48-hour duty never looks free while it is drawn', async ({
  page,
}) => {
  await openApp(page);
  await openNewShift(page);
  await button(page, 'Repeat').click();
  await radio(page, '48/96').click();
  await expect(button(page, 'Day 2, On duty continues')).toBeVisible();
  await expect(button(page, 'Day 3, No shift')).toBeVisible();
  await expect(
    page.getByRole('img', { name: dayName(11) }),
  ).toHaveAccessibleName(/continues all day/);
  await button(page, 'Save pattern').click();
  await openCalendar(page);
  await button(page, 'Fill in').click();
  await expect(button(page, 'New duty')).toBeVisible();
  await expectDatesWith(page, 'continues').toEqual([11, 17, 23, 29]);
});
