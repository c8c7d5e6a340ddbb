import { aBill, anAccount, easterPay } from '../support/money';
import {
  choose,
  expectTotal,
  openMoney,
  returnOn,
  startBill,
} from './moneySteps';
import {
  button,
  countTaps,
  expect,
  expectAccessible,
  field,
  openApp,
  openTab,
  tap,
  test,
} from './support';

test('acceptance 3: an account’s card totals its unpaid bills before payday', async ({
  page,
}) => {
  await openApp(page, { changes: [easterPay, aBill('Gym', '2027-03-25')] });
  await openMoney(page);
  await startBill(page, 'Energy', '131.75', '2027-03-12');
  await expectAccessible(page);
  await tap(page, 'Add account');
  await expectAccessible(page);
  await field(page, 'Account name').fill('Current account');
  await tap(page, 'Save account');
  await tap(page, 'Save bill');
  await startBill(page, 'Council tax', '£168', '2027-03-24');
  await tap(page, 'Payment account');
  await expectAccessible(page);
  await choose(page, 'Current account');
  await tap(page, 'Save bill');

  await expect(button(page, /^Current account/)).toContainText('£299.75');
  await expect(button(page, /^Unassigned/)).toContainText('£0.00');
  await expectAccessible(page);
  await tap(page, /^Current account/);
  await expectTotal(page, '£299.75');
  await expectAccessible(page);
  await expect(button(page, /^Mark .* paid/)).toHaveCount(2);
});

test('acceptance 4: a paid bill stays out of the total after reopening', async ({
  page,
}) => {
  await openApp(page, { changes: [easterPay] });
  await openMoney(page);
  await expectAccessible(page);
  await startBill(page, 'Energy', '131,75', '2027-03-12');
  await tap(page, 'Logo, Energy');
  await expectAccessible(page);
  await choose(page, 'Heating');
  await expect(button(page, 'Logo, Heating')).toBeVisible();
  await tap(page, 'Save bill');
  await expectTotal(page, '£131.75');
  await tap(page, 'Mark Energy paid');
  await expectTotal(page, '£0.00');

  await page.reload();
  await openMoney(page);
  await expectTotal(page, '£0.00');
  await tap(page, 'Mark Energy unpaid');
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
  expect(await countTaps(page, () => tap(page, 'Mark Energy paid'))).toBe(1);
  await expectTotal(page, '€30.00');
  await tap(page, 'Undo');
  await expectTotal(page, '£100.00 + €30.00');
});

test('an unclear amount is refused, and past due dates are asked about once', async ({
  page,
}) => {
  await openApp(page, { changes: [easterPay] });
  await openMoney(page);
  await startBill(page, 'Rent', '1.200', '2020-01-01');
  await tap(page, 'Save bill');
  await expect(page.getByText('1.200 could mean two things')).toBeVisible();
  await field(page, 'Amount').fill('1,200');
  await tap(page, 'Save bill');
  await expectAccessible(page);
  await tap(page, 'All but the latest');
  await expect(button(page, /^Unassigned/)).toContainText('£1,200.00 overdue');

  await tap(page, /^Rent Was due Mon 1 Mar/);
  await tap(page, 'Edit bill');
  await field(page, 'Amount').fill('1300');
  await field(page, 'First due date').fill('2020-01-15');
  await expect(page.getByText('Next: £1,300.00 on Thu 15 Apr')).toBeVisible();
  await tap(page, 'Save bill');
  await tap(page, 'Back');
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
  await tap(page, /^Gym Fri 12 Mar/);
  await tap(page, 'Edit bill');
  await tap(page, 'Delete bill');
  await expectAccessible(page);
  await tap(page, 'Delete and keep history');
  await expectTotal(page, '£0.00');
  await expect(page.getByText('Paid · due Fri 5 Mar')).toBeVisible();
  await tap(page, 'Undo');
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
  await tap(page, /^Joint/);
  await button(page, 'Mark Water paid').first().click();
  await tap(page, 'Rename');
  await field(page, 'Account name').fill('Household');
  await tap(page, 'Save account');
  await tap(page, 'Delete');
  await expectAccessible(page);
  await tap(page, 'Delete account');
  await tap(page, 'Undo');
  await expect(button(page, /^Household/)).toContainText('£300.00');

  await tap(page, /^Household/);
  await tap(page, 'Delete');
  await tap(page, 'Delete account');
  await expect(button(page, /^Unassigned/)).toContainText('3 bills');
  await page.reload();
  await openMoney(page);
  await expect(button(page, /^Household/)).toHaveCount(0);
  await tap(page, /^Unassigned/);
  await expectTotal(page, '£300.00');
  await tap(page, /^Water Fri 12 Mar/);
  await expect(button(page, /^Fri 12 Feb/)).toContainText('Paid on 10 Mar');
});

test('one due date is changed or skipped, or it and the later ones', async ({
  page,
}) => {
  const cleaner = aBill('Cleaner', '2027-03-12', { frequency: 'weekly' });
  await openApp(page, { changes: [easterPay, cleaner] });
  await openMoney(page);
  await tap(page, /^Cleaner Fri 12 Mar/);
  await expectAccessible(page);
  await tap(page, /^Fri 12 Mar/);
  await expectAccessible(page);
  await tap(page, 'Change this amount');
  await field(page, 'Amount').fill('12.345');
  await tap(page, 'Save amount');
  await expect(page.getByText('could mean two things')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Amount').fill('42');
  await tap(page, 'Save amount');
  await tap(page, /^Fri 19 Mar/);
  await tap(page, 'Skip this one');
  await tap(page, /^Fri 26 Mar/);
  await tap(page, 'Change this and later ones');
  await field(page, 'Amount').fill('110');
  await tap(page, 'Save bill');
  await expect(button(page, /^Fri 19 Mar/)).toContainText('Skipped');
  await tap(page, 'Back');
  await expectTotal(page, '£42.00');

  await tap(page, 'Next pay period');
  await tap(page, /^Unassigned 4 bills/);
  await expect(
    page.getByRole('heading', { name: '£440.00 due 25 Mar – 22 Apr' }),
  ).toBeVisible();
  await tap(page, 'Back');
  await expect(page.getByText('Next pay period')).toBeVisible();
  await openTab(page, 'Today');
  await openMoney(page);
  await expect(page.getByText('This pay period')).toBeVisible();
});

test('the bills calendar marks each day and totals the month', async ({
  page,
}) => {
  await openApp(page, { changes: [...twoBills, aBill('Water', '2027-03-08')] });
  await openMoney(page);
  await tap(page, 'Bills calendar');
  await expect(
    button(page, '12 March 2027, 1 bill due, Energy £100.00'),
  ).toBeVisible();
  await expect(button(page, '25 March 2027, Payday')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Monday 8 March 2027, 1 bill overdue');
  await expectAccessible(page);
  await tap(page.getByRole('dialog'), 'Mark Water paid');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Monday 8 March 2027, 1 bill paid')).toBeVisible();
  await expect(page.getByText('£100.00 + €30.00 still to pay')).toBeVisible();
  await tap(page, 'Next month');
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
  await tap(page, 'Save bill');
  await openTab(page, 'Today');
  await expectTotal(page, '£29.00');
  await page.clock.fastForward('15:01:00');
  await expectTotal(page, '£0.00');
  await tap(page, 'Paid notices, 1 new');
  await expect(button(page, /^Broadband Paid Thu 11 Mar/)).toContainText(
    '£29.00',
  );
  await expectAccessible(page);
  await tap(page, 'Mark Broadband unpaid');
  await expect(page.getByText('No paid notices yet')).toBeVisible();

  await page.clock.setSystemTime('2027-05-20T09:00Z');
  await page.reload();
  await expect(button(page, /^Broadband Was due Thu 11 Mar/)).toBeVisible();
  await tap(page, 'Paid notices, 2 new');
  await expect(button(page, /^Broadband Paid/)).toHaveText([
    /11\sMay/,
    /11\sApr/,
  ]);
  await tap(page, 'Back');
  await expect(button(page, /^Paid notices$/)).toBeVisible();
});

test('a bill pays itself on return to the foreground', async ({ page }) => {
  const broadband = aBill('Broadband', '2027-03-11', { autoPaid: true });
  await openApp(page, { changes: [easterPay, broadband] });
  await expect(button(page, /^Broadband Goes out tomorrow/)).toBeVisible();
  await returnOn(page, '2027-03-12');
  await expect(button(page, 'Paid notices, 1 new')).toBeVisible();
  await expectTotal(page, '£0.00');
});

test('overdue bills leave Today a row for the next one, and a total of nothing is in their currency', async ({
  page,
}) => {
  const inEuros = (name, date) =>
    aBill(name, `2027-03-${date}`, { currency: 'EUR' });
  await openApp(page, {
    changes: [
      easterPay,
      inEuros('Rent', '01'),
      inEuros('Gym', '02'),
      inEuros('Water', '03'),
      inEuros('Energy', '12'),
    ],
  });
  await expect(button(page, 'See 1 more')).toBeVisible();
  await tap(page, 'Mark Energy paid');
  await expectTotal(page, '€0.00');
  await expect(button(page, 'Mark Water paid')).toBeVisible();
});
