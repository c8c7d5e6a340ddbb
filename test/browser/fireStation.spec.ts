import { expectTotal, openMoney, returnOn, startBill } from './moneySteps';
import {
  button,
  cell,
  expectDatesWith,
  openCalendar,
  radio,
  typeDuty,
} from './shiftSteps';
import {
  expect,
  field,
  openApp,
  openTab,
  tap,
  test,
  touchDrag,
} from './support';

test.use({ locale: 'en-US', timezoneId: 'America/Los_Angeles' });

const TOUR = 'Station 12, Custom, 7:00am to 7:00am';

async function chooseIn(page, label, option) {
  await tap(page, label);
  await radio(page, option).click();
}

async function openTour(page, date, month) {
  await cell(page, date, month).click();
  // Its row is in a sheet on a phone, and beside the month on a tablet.
  await button(page, /^(?!\w+day \d).*Station 12/)
    .first()
    .click();
}

test('three months of 48 hours on and 96 off, paid twice a month in dollars, on a phone and then a tablet', async ({
  page,
}) => {
  test.slow();
  await openApp(page, { freshInstall: true });
  await radio(page, 'Twice a month').click();
  await chooseIn(page, 'First payday', '15th');
  await chooseIn(page, 'Second payday', /last day/);
  await radio(page, 'Paid before').click();
  await tap(page, 'Save payday');
  await tap(page, 'Add shift');
  await typeDuty(page, 'Station 12', 'Custom', '07:00', '07:00');
  await tap(page, 'Repeat');
  await radio(page, '48/96').click();
  // The last tour began on Sunday, so Wednesday is the fourth day.
  await chooseIn(page, 'Which day of the cycle', /^4th/);
  await tap(page, 'Save pattern');
  await tap(page, 'Continue');
  await tap(page, 'Finish setup');
  await openMoney(page);
  await startBill(page, 'Mortgage', '$1,850', '2027-04-01');
  await page.getByRole('switch', { name: 'Paid automatically' }).click();
  await tap(page, 'Save bill');
  await startBill(page, 'Truck', '412.6', '2027-03-14');
  await page.getByRole('switch', { name: 'Paid automatically' }).click();
  await tap(page, 'Save bill');
  await expectTotal(page, '$412.60');

  // The clocks go forward on the 14th.
  await openCalendar(page);
  await expectDatesWith(page, TOUR).toEqual([13, 19, 25, 31]);
  await openTour(page, 13, 'March');
  await expect(page.getByText('Lasts 47 hours')).toBeVisible();
  await button(page, 'Close').click();

  await returnOn(page, '2027-03-14');
  await radio(page, 'Week').click();
  await expect(button(page, /^14 – 20 Mar/)).toBeVisible();
  await radio(page, 'Month').click();
  await openTab(page, 'Today');
  await expect(button(page, /^Still running.*Station 12/)).toBeVisible();

  // The second day of a tour is traded away.
  await openCalendar(page);
  await openTour(page, 25, 'March');
  await radio(page, 'Next day').click();
  await tap(page, 'Save shift');
  await expectDatesWith(page, 'continues').toEqual([14, 20]);

  await page.setViewportSize({ width: 1180, height: 820 });
  await returnOn(page, '2027-04-15');
  await expectDatesWith(page, 'continues').toEqual([1, 7, 13, 19, 25]);
  await tap(page, 'Fill in');
  await tap(page, 'Next month');
  await tap(page, 'New duty');
  await typeDuty(page, 'Vacation', 'Off');
  await tap(page, 'Use this duty');
  await touchDrag(page, cell(page, 12, 'May'), cell(page, 19, 'May'));
  await tap(page, 'Save 8 days off');
  await expect(page.getByRole('status')).toContainText(
    '8 days off added, 2 shifts removed',
  );

  // A move to another platoon, whose first tour is on 4 May.
  await openTour(page, 30, 'April');
  await tap(page, 'Edit pattern');
  await field(page, 'Start date').fill('2027-05-04');
  await chooseIn(page, 'Which day of the cycle', /^1st/);
  await tap(page, 'Save pattern');
  await tap(page, 'This and later days');
  await expectDatesWith(page, TOUR).toEqual([6, 12, 18, 24, 30]);

  // Saturday's pay comes on Friday the 14th, the day of the truck payment.
  await returnOn(page, '2027-04-30');
  await openMoney(page);
  await expectTotal(page, '$1,850.00');
  await returnOn(page, '2027-05-16');
  await openCalendar(page);
  await expectDatesWith(page, TOUR).toEqual([4, 10, 22, 28]);
  await expectDatesWith(page, '[Pp]ayday').toEqual([14, 31]);

  await returnOn(page, '2027-06-10');
  await page.reload();
  await openMoney(page);
  await expectTotal(page, '$412.60');
  await openCalendar(page);
  await expectDatesWith(page, TOUR).toEqual([3, 9, 15, 21, 27]);
});
