import { aBill, anAccount, easterPay } from '../support/money';
import { countTaps, expect, expectAccessible, openApp, test } from './support';

const button = (page, name) => page.getByRole('button', { name });
const press = (page, name) => button(page, name).click();
const choose = (page, name) => page.getByRole('radio', { name }).click();
const field = (page, name) => page.getByLabel(name, { exact: true });
const openMoney = page => page.getByRole('tab', { name: 'Money' }).click();
const expectTotal = (page, sum) =>
  expect(
    page.getByRole('heading', {
      name: `${sum} due before payday`,
      exact: true,
    }),
  ).toBeVisible();

async function startBill(page, name, amount, firstDue) {
  await press(page, 'Add bill');
  await field(page, 'Name').fill(name);
  await field(page, 'Amount').fill(amount);
  await field(page, 'First due date').fill(firstDue);
}

test('acceptance 3: an account’s card totals its unpaid bills before payday', async ({
  page,
}) => {
  await openApp(page, { changes: [easterPay, aBill('Gym', '2027-03-25')] });
  await openMoney(page);
  await startBill(page, 'Energy', '131.75', '2027-03-12');
  await expectAccessible(page);
  await press(page, 'Add account');
  await field(page, 'Account name').fill('Current account');
  await press(page, 'Save account');
  await press(page, 'Save bill');
  await startBill(page, 'Council tax', '£168', '2027-03-24');
  await press(page, 'Payment account');
  await choose(page, 'Current account');
  await press(page, 'Save bill');

  await expect(button(page, /^Current account/)).toContainText('£299.75');
  await expect(button(page, /^Unassigned/)).toContainText('£0.00');
  await expectAccessible(page);
  await press(page, /^Current account/);
  await expectTotal(page, '£299.75');
  await expect(button(page, /^Mark .* paid/)).toHaveCount(2);
});

test('acceptance 4: a paid bill stays out of the total after reopening', async ({
  page,
}) => {
  await openApp(page, { changes: [easterPay] });
  await openMoney(page);
  await startBill(page, 'Energy', '131,75', '2027-03-12');
  await press(page, 'Save bill');
  await expectTotal(page, '£131.75');
  await press(page, 'Mark Energy paid');
  await expectTotal(page, '£0.00');

  await page.reload();
  await openMoney(page);
  await expectTotal(page, '£0.00');
  await press(page, 'Mark Energy unpaid');
  await expectTotal(page, '£131.75');
});

const twoBills = [
  easterPay,
  aBill('Energy', '2027-03-12'),
  aBill('Phone', '2027-03-15', { amountMinor: 3000, currency: 'EUR' }),
];

test('the next bill is marked paid in one tap from Today, with Undo', async ({
  page,
}) => {
  await openApp(page, { changes: twoBills });
  expect(await countTaps(page, () => press(page, 'Mark Energy paid'))).toBe(1);
  await expectTotal(page, '€30.00');
  await press(page, 'Undo');
  await expectTotal(page, '£100.00 + €30.00');
});

test('a double tap does not pay the bill that slides into place', async ({
  page,
}) => {
  await openApp(page, { changes: twoBills });
  await page.clock.setFixedTime('2027-03-10T10:00Z');
  await button(page, 'Mark Energy paid').dblclick({ delay: 60 });
  await expectTotal(page, '€30.00');
  await page.clock.setFixedTime('2027-03-10T10:00:01Z');
  await press(page, 'Mark Phone paid');
  await expectTotal(page, '£0.00');
});

test('an unclear amount is refused, and past due dates are asked about once', async ({
  page,
}) => {
  await openApp(page, { changes: [easterPay] });
  await openMoney(page);
  await startBill(page, 'Rent', '1.200', '2020-01-01');
  await press(page, 'Save bill');
  await expect(page.getByText('1.200 could mean two things')).toBeVisible();
  await field(page, 'Amount').fill('1,200');
  await press(page, 'Save bill');
  await press(page, 'All but the latest');
  await expect(button(page, /^Unassigned/)).toContainText('£1,200.00 overdue');

  await press(page, /^Rent Was due Mon 1 Mar/);
  await press(page, 'Edit bill');
  await field(page, 'Amount').fill('1300');
  await field(page, 'First due date').fill('2020-01-15');
  await expect(page.getByText('Next: £1,300.00 on Thu 15 Apr')).toBeVisible();
  await press(page, 'Save bill');
  await press(page, 'Back');
  await expect(button(page, /^Rent Was due Mon 1 Mar/)).toContainText(
    '£1,200.00',
  );
  await expectTotal(page, '£0.00');
});

test('a deleted bill can keep its history, and Undo brings it back', async ({
  page,
}) => {
  const gym = aBill('Gym', '2027-03-05', {
    frequency: 'weekly',
    paidBefore: '2027-03-10',
    accountId: 'Joint',
  });
  await openApp(page, { changes: [easterPay, anAccount('Joint'), gym] });
  await openMoney(page);
  await press(page, /^Gym Fri 12 Mar/);
  await press(page, 'Edit bill');
  await press(page, 'Delete bill');
  await press(page, 'Delete and keep history');
  await expectTotal(page, '£0.00');
  await expect(page.getByText('Paid · due Fri 5 Mar')).toBeVisible();
  await press(page, 'Undo');
  await expect(button(page, /^Joint/)).toContainText('£200.00');
});

test('acceptance 7: deleting an account keeps its bills and their history', async ({
  page,
}) => {
  const names = ['Energy', 'Water', 'Phone'];
  const bills = names.map(name =>
    aBill(name, '2027-02-12', {
      accountId: 'Joint',
      paidBefore: name === 'Water' ? undefined : '2027-03-01',
    }),
  );
  await openApp(page, { changes: [easterPay, anAccount('Joint'), ...bills] });
  await openMoney(page);
  await press(page, /^Joint/);
  await button(page, 'Mark Water paid').first().click();
  await press(page, 'Rename');
  await field(page, 'Account name').fill('Household');
  await press(page, 'Save account');
  await press(page, 'Delete');
  await press(page, 'Delete account');
  await press(page, 'Undo');
  await expect(button(page, /^Household/)).toContainText('£300.00');

  await press(page, /^Household/);
  await press(page, 'Delete');
  await press(page, 'Delete account');
  await expect(button(page, /^Unassigned/)).toContainText('3 bills');
  await page.reload();
  await openMoney(page);
  await expect(button(page, /^Household/)).toHaveCount(0);
  await press(page, /^Unassigned/);
  await expectTotal(page, '£300.00');
  await press(page, /^Water Fri 12 Mar/);
  await expect(button(page, /^Fri 12 Feb/)).toContainText('Paid on 10 Mar');
});

test('one due date is changed or skipped, or it and the later ones', async ({
  page,
}) => {
  const cleaner = aBill('Cleaner', '2027-03-12', { frequency: 'weekly' });
  await openApp(page, { changes: [easterPay, cleaner] });
  await openMoney(page);
  await press(page, /^Cleaner Fri 12 Mar/);
  await expectAccessible(page);
  await press(page, /^Fri 12 Mar/);
  await press(page, 'Change this amount');
  await field(page, 'Amount').fill('12.345');
  await press(page, 'Save amount');
  await expect(page.getByText('could mean two things')).toBeVisible();
  await field(page, 'Amount').fill('42');
  await press(page, 'Save amount');
  await press(page, /^Fri 19 Mar/);
  await press(page, 'Skip this one');
  await press(page, /^Fri 26 Mar/);
  await press(page, 'Change this and later ones');
  await field(page, 'Amount').fill('110');
  await press(page, 'Save bill');
  await expect(button(page, /^Fri 19 Mar/)).toContainText('Skipped');
  await press(page, 'Back');
  await expectTotal(page, '£42.00');

  await press(page, 'Next pay period');
  await press(page, /^Unassigned 4 bills/);
  await expect(
    page.getByRole('heading', { name: '£440.00 due 25 Mar – 22 Apr' }),
  ).toBeVisible();
});

test('the bills calendar marks each day and totals the month', async ({
  page,
}) => {
  await openApp(page, { changes: [...twoBills, aBill('Water', '2027-03-08')] });
  await openMoney(page);
  await press(page, 'Bills calendar');
  await expect(
    button(page, '12 March 2027, 1 bill due, Energy £100.00'),
  ).toBeVisible();
  await expect(button(page, '25 March 2027, Payday')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Monday 8 March 2027, 1 bill overdue');
  await press(page.getByRole('dialog'), 'Mark Water paid');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Monday 8 March 2027, 1 bill paid')).toBeVisible();
  await expect(page.getByText('£100.00 + €30.00 still to pay')).toBeVisible();
  await press(page, 'Next month');
  await expect(
    page.getByRole('heading', { name: '£200.00 + €30.00 in April 2027' }),
  ).toBeVisible();
});

test('a bill pays itself at midnight and after weeks away, unless it was unticked', async ({
  page,
}) => {
  await openApp(page, { changes: [easterPay] });
  await openMoney(page);
  await startBill(page, 'Broadband', '29', '2027-03-11');
  await page.getByRole('switch', { name: 'Paid automatically' }).click();
  await press(page, 'Save bill');
  await page.getByRole('tab', { name: 'Today' }).click();
  await expectTotal(page, '£29.00');
  await page.clock.fastForward('15:01:00');
  await expectTotal(page, '£0.00');
  await press(page, 'Paid notices, 1 new');
  await expect(button(page, /^Broadband Paid Thu 11 Mar/)).toContainText(
    '£29.00',
  );
  await expectAccessible(page);
  await press(page, 'Mark Broadband unpaid');
  await expect(page.getByText('No paid notices yet')).toBeVisible();

  await page.clock.setSystemTime('2027-05-20T09:00Z');
  await page.reload();
  await expect(button(page, /^Broadband Was due Thu 11 Mar/)).toBeVisible();
  await press(page, 'Paid notices, 2 new');
  await expect(button(page, /^Broadband Paid/)).toHaveText([
    /11 May/,
    /11 Apr/,
  ]);
  await press(page, 'Back');
  await expect(button(page, /^Paid notices$/)).toBeVisible();
});
