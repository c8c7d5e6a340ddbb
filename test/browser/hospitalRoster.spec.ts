import { codeText, lateOn, nightOn } from '../support/rotaCodes';
import { expectTotal, openMoney, returnOn, startBill } from './moneySteps';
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
  expect,
  expectAccessible,
  field,
  openApp,
  openTab,
  tap,
  test,
} from './support';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function paint(page, duty, month, dates) {
  await radio(page, new RegExp(`^${duty}`)).click();
  for (const date of dates) {
    await cell(page, date, month).tap();
  }
}

async function openAddPerson(page) {
  await button(page, 'Add').click();
  await tap(page.getByRole('dialog'), 'Add person');
}

async function pasteSistersCode(page, shifts, fields) {
  await page.evaluate(
    text => navigator.clipboard.writeText(text),
    `Here you go! ${codeText(shifts, fields)} xx`,
  );
  await openAddPerson(page);
  await tap(page, 'Paste rota code');
}

test('three months of a hospital roster with leave and swaps, pay on the last Thursday and two other people', async ({
  page,
}) => {
  test.slow();
  await openApp(page, { freshInstall: true });
  await radio(page, 'Monthly').click();
  await tap(page, 'Paid on');
  await radio(page, /^Last \w+day/).click();
  await tap(page, 'Day of the week');
  await radio(page, 'Thursday').click();
  await tap(page, 'Save payday');
  await tap(page, 'Add shift');
  await field(page, 'Date').fill('2027-03-11');
  await typeDuty(page, 'Ward 7', 'Early', '07:15', '14:45');
  await tap(page, 'Save shift');
  await tap(page, 'Continue');
  await tap(page, 'Finish setup');
  await openMoney(page);
  await startBill(page, 'Rent', '825', '2027-04-01');
  await page.getByRole('switch', { name: 'Paid automatically' }).click();
  await tap(page, 'Save bill');
  await startBill(page, 'Phone', '24.5', '2027-03-27');
  await tap(page, 'Save bill');

  await openCalendar(page);
  await tap(page, 'Fill in');
  await paint(page, 'Ward 7', 'March', [12, 17, 18]);
  await tap(page, 'New duty');
  await typeDuty(page, 'HDU', 'Night', '19:15', '07:45');
  await tap(page, 'Use this duty');
  await paint(page, 'HDU', 'March', [14, 26, 27]);
  await tap(page, 'Next month');
  await paint(page, 'HDU', 'April', [9, 23, 24]);
  await paint(page, 'Ward 7', 'April', [3, 13, 14, 17]);
  await tap(page, 'Save 13 shifts');

  await openAddPerson(page);
  await field(page, 'Name').fill('Partner');
  await button(page, 'Add person').click();
  await openNewShift(page);
  await tap(page, 'Repeat');
  await radio(page, 'Mon–Fri').click();
  await tap(page, 'Save pattern');
  await pasteSistersCode(page, [lateOn('2027-03-13'), nightOn('2027-03-19')], {
    to: '2027-04-18',
  });
  await button(page, 'Import rota').click();

  // A colleague takes Wednesday's early in exchange for Sunday's.
  await button(page, 'My rota').click();
  await openShift(page, 17, /Ward 7/);
  await field(page, 'Date').fill('2027-03-21');
  await tap(page, 'Save shift');
  await expectDatesWith(page, 'Ward 7').toEqual([11, 12, 18, 21]);
  await openTab(page, 'Today');
  await expect(button(page, /^Free with Partner/)).toContainText('Sat 13 Mar');

  // The clocks go forward during Saturday's night.
  await returnOn(page, '2027-03-28', '03:00');
  await expect(button(page, /^Still running.*HDU/)).toBeVisible();
  await openCalendar(page);
  await openShift(page, 27, /HDU.*Night/);
  await expect(page.getByText('Lasts 11 hours 30 minutes')).toBeVisible();
  await button(page, 'Close').click();
  await openMoney(page);
  await button(page, 'Mark Phone paid').first().click();
  await expectTotal(page, '£849.50'); // 1 April's rent and 27 April's phone

  await returnOn(page, '2027-04-02');
  await openCalendar(page);
  await openNewShift(page);
  await typeDuty(page, 'Annual leave', 'Off');
  await tap(page, 'Assign to dates');
  await tickDates(page, [13, 14, 15, 16, 17], 'April');
  await tap(page, 'Done');
  await tap(page, 'Save shift');
  await expectAccessible(page);
  await tap(page, 'Replace 3 shifts');
  await expectDatesWith(page, 'Ward 7').toEqual([3]);
  await pasteSistersCode(page, [lateOn('2027-04-11'), nightOn('2027-04-16')], {
    from: '2027-04-05',
    to: '2027-05-02',
    sentAt: '2027-04-02T07:00:00Z',
  });
  await button(page, 'Import rota').click();
  await button(page, 'Overlap').click();
  await button(page, 'Partner').click();
  await expectDatesWith(page, 'Free together').toEqual([4, 18]);
  await expectDatesWith(page, 'Off together').toEqual([10, 17, 25]);

  // Payday, and the next roster is out. May's phone bill falls on the next payday.
  await returnOn(page, '2027-04-29');
  await openTab(page, 'Today');
  await button(page, 'Mark Phone paid').first().click();
  await openMoney(page);
  await expectTotal(page, '£825.00');
  await openCalendar(page);
  await button(page, 'Overlap').click();
  await button(page, 'My rota').click();
  await tap(page, 'Fill in');
  await tap(page, 'Next month');
  await paint(page, 'Ward 7', 'May', [4, 5, 15]);
  await paint(page, 'HDU', 'May', [21, 31]);
  await tap(page, 'Next month');
  await paint(page, 'Ward 7', 'June', [11, 12]);
  await tap(page, 'Save 7 shifts');

  await returnOn(page, '2027-06-10');
  await page.reload();
  await openCalendar(page);
  await openShift(page, 11, /Ward 7/, 'June');
  await radio(page, /^HDU/).click();
  await tap(page, 'Save shift');
  await expect(page.getByRole('status')).toContainText(
    'Overlaps Ward 7 on Sat 12 Jun',
  );
  await openTab(page, 'Today');
  await expect(button(page, /^Tomorrow, HDU, Night, 19:15/)).toBeVisible();
  await expect(button(page, /^Free with Partner/)).toContainText('Sun 13 Jun');
  await expect(page.getByText('+ £24.50 overdue')).toBeVisible();
  await openCalendar(page);
  await button(page, 'Sister').click();
  await expect(button(page, /June 2027, Not shared/)).toHaveCount(30);
});
