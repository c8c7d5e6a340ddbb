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
  await field(page, 'Amount').fill('1300');
  await field(page, 'First due date').fill('2020-01-15');
  await expect(page.getByText('Next: £1,300.00 on Thu 15 Apr')).toBeVisible();
  await press(page, 'Save bill');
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
  await press(page, 'Delete bill');
  await press(page, 'Delete and keep history');
  await expectTotal(page, '£0.00');
  await expect(page.getByText('Paid · due Fri 5 Mar')).toBeVisible();
  await press(page, 'Undo');
  await expect(button(page, /^Joint/)).toContainText('£200.00');
});
