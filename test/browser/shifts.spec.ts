import { aPerson, aShift, night } from '../support/records';
import {
  button,
  cell,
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

async function assignTo(page, dates) {
  await button(page, 'Assign to dates').click();
  await tickDates(page, dates);
  await expect(page.getByText(`${dates.length} dates selected`)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Done').click();
}

test('acceptance 12: an existing shift assigned to 5 dates has 5 occurrences', async ({
  page,
}) => {
  await openApp(page, { changes: [aShift('2027-03-11')] });
  await openCalendar(page);
  await openShift(page, 11, /Ward A/);
  await assignTo(page, [11, 12, 16, 22, 31]);
  await expect(
    page.getByText('11 Mar – 12 Mar, 16 Mar, 22 Mar and 31 Mar'),
  ).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save shift').click();
  await expectDatesWith(page, 'Ward A, Early, 07:00 to 15:00').toEqual([
    11, 12, 16, 22, 31,
  ]);
});

test('a new shift goes on just the dates and the rota that were chosen', async ({
  page,
}) => {
  await openApp(page, { changes: [aPerson('Partner')] });
  await openNewShift(page);
  await button(page, /^Whose shift/).click();
  await expectAccessible(page);
  await radio(page, /Partner/).click();
  await expect(page.getByText('Partner’s rota', { exact: true })).toBeVisible();
  await typeDuty(page, 'Depot', 'Late');
  await assignTo(page, [15, 17]);
  await button(page, 'Save shift').click();

  await openCalendar(page);
  await expect(cell(page, 15)).not.toHaveAccessibleName(/Depot/);
  await button(page, 'Partner').click();
  await expectDatesWith(page, 'Depot, Late, 14:00 to 22:00').toEqual([15, 17]);
  await expect(cell(page, 21)).not.toHaveAccessibleName(/Not shared/);
  await expect(cell(page, 22)).toHaveAccessibleName(/Not shared/);
});

test('a refused shift keeps what was typed, and an overlapping one is saved with a note', async ({
  page,
}) => {
  await openApp(page, { changes: [aShift('2027-03-09', night)] });
  await openNewShift(page);
  await typeDuty(page, ' ', 'Custom', '07:00', '07:00');
  await button(page, 'Save shift').click();
  await expect(page.getByRole('alert')).toHaveText([
    /Enter a duty name/,
    /same as start/,
  ]);
  await expectAccessible(page);

  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await field(page, 'Duty name').fill('Station');
  await radio(page, 'Next day').click();
  await expect(page.getByText('Lasts 24 hours')).toBeVisible();
  await button(page, 'Save shift').click();
  await expect(page.getByRole('status')).toContainText(
    'Shift added on Wed 10 Mar. Overlaps ICU on Tue 9 Mar.',
  );
});

test('swapping a shift takes 5 taps, and deleting it can be undone', async ({
  page,
}) => {
  await openApp(page, {
    changes: [aShift('2027-03-02', night), aShift('2027-03-18')],
  });
  const taps = await countTaps(page, async () => {
    await openCalendar(page);
    await openShift(page, 18, /Ward A/);
    await radio(page, /^ICU/).click();
    await button(page, 'Save shift').click();
  });
  expect(taps).toBe(5);
  await expectDatesWith(page, 'ICU').toEqual([2, 18]);
  await expectDatesWith(page, 'Ward A').toEqual([]);

  await openShift(page, 18, /ICU/);
  await button(page, 'Delete shift').click();
  await expectDatesWith(page, 'ICU').toEqual([2]);
  await button(page, 'Undo').click();
  await expectDatesWith(page, 'ICU').toEqual([2, 18]);
});

test('over the calendar, the centre button adds to the rota on screen', async ({
  page,
}) => {
  await openApp(page, { changes: [aPerson('Partner')] });
  await openCalendar(page);
  await button(page, 'Partner').click();
  await openNewShift(page);
  await typeDuty(page, 'Depot', 'Late');
  await button(page, 'Save shift').click();
  await expectDatesWith(page, 'Depot').toEqual([10]);

  await page.getByRole('tab', { name: 'Today' }).click();
  await expect(page.getByText('No shifts or bills yet')).toBeVisible();
  await openNewShift(page);
  await expect(button(page, /^Whose shift/)).toContainText('Mine');
});

test('a night shared without its times is renamed and moved without them', async ({
  page,
}) => {
  const hidden = {
    dutyName: 'Night',
    type: 'night',
    midnights: 1,
    imported: true,
  };
  await openApp(page, {
    changes: [aPerson('Sister'), aShift('2027-03-11', hidden, 'Sister')],
  });
  await openCalendar(page);
  await openShift(page, 11, /Night/);
  await field(page, 'Duty name').fill('Hospice');
  await field(page, 'Date').fill('2027-03-13');
  await button(page, 'Save shift').click();
  await expect(page.getByRole('status')).toContainText(
    'Shift moved to Sat 13 Mar',
  );
  await button(page, 'Sister').click();
  await expectDatesWith(page, 'Hospice, Night').toEqual([13]);
});
