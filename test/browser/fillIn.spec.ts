import { aShift, leave, night } from '../support/records';
import {
  button,
  cell,
  expectDatesWith,
  openCalendar,
  radio,
  typeDuty,
} from './shiftSteps';
import {
  countTaps,
  expect,
  expectAccessible,
  openApp,
  test,
  touchDrag,
} from './support';

/** Each duty's runs of days in March. Some wrap into the next week, and one is drawn backwards. */
const ROSTER = Object.entries({
  'Ward A': [[1, 2, 3], [10], [19, 18], [30, 31]],
  ICU: [
    [6, 7, 8],
    [13, 14, 15, 16],
  ],
  Leave: [[22, 23, 24, 25, 26]],
});

async function tapEach(page, run) {
  for (const date of run) {
    await cell(page, date).tap();
  }
}

async function dragAcross(page, run) {
  await touchDrag(page, cell(page, run[0]), cell(page, run.at(-1)));
}

for (const [way, fillRun, most] of [
  ['tap', tapEach, 26],
  ['drag', dragAcross, 13],
] as const) {
  test(`20 irregular shifts by ${way} take ${most} taps`, async ({ page }) => {
    await openApp(page, {
      changes: [
        aShift('2027-02-01'),
        aShift('2027-02-02', night),
        aShift('2027-02-05', leave),
      ],
    });
    const taps = await countTaps(page, async () => {
      await openCalendar(page);
      await button(page, 'Fill in').click();
      for (const [name, runs] of ROSTER) {
        await radio(page, new RegExp(`^${name}`)).click();
        for (const run of runs) {
          await fillRun(page, run);
        }
      }
      await button(page, 'Save 20 shifts').click();
    });
    expect(taps).toBe(most);
    await expect(page.getByRole('status')).toContainText('20 shifts added');
    for (const [name, runs] of ROSTER) {
      await expectDatesWith(page, name).toEqual(
        runs.flat().sort((a, b) => a - b),
      );
    }
  });
}

test('on a small phone, Fill in replaces, keeps both, clears and undoes', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, {
    changes: [aShift('2027-03-01'), aShift('2027-03-02'), aShift('2027-03-31')],
  });
  await openCalendar(page);
  await button(page, 'Fill in').click();
  await button(page, 'New duty').click();
  await typeDuty(
    page.getByRole('dialog'),
    'Twilight',
    'Late',
    '17:00',
    '21:00',
  );
  await expectAccessible(page);
  await button(page, 'Use this duty').click();

  await cell(page, 1).tap();
  await cell(page, 2).tap();
  await button(page, 'Keep both').click();
  await dragAcross(page, [4, 6]);
  await cell(page, 9).tap();
  await button(page, 'Undo').click();
  await radio(page, 'Clear').click();
  await cell(page, 31).tap();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save 5 shifts').click();

  await expect(page.getByRole('status')).toContainText(
    '5 shifts added, 2 shifts removed',
  );
  await expectDatesWith(page, 'Twilight').toEqual([1, 2, 4, 5, 6]);
  await expectDatesWith(page, 'Ward A').toEqual([2]);
  await button(page, 'Undo').click();
  await expectDatesWith(page, 'Ward A').toEqual([1, 2, 31]);
  await expectDatesWith(page, 'Twilight').toEqual([]);
});

test('a phone on its side opens days in a sheet, and has the palette beside the month', async ({
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openApp(page, { changes: [aShift('2027-03-10')] });
  await openCalendar(page);
  await cell(page, 10).click();
  await button(page.getByRole('dialog'), 'Close').click();
  await button(page, 'Fill in').click();
  await expect(button(page, 'New duty')).toBeInViewport({ ratio: 1 });
  await expect(cell(page, 15)).toBeInViewport({ ratio: 0.9 });
});
