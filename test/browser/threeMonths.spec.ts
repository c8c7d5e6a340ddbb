import {
  choose,
  expectTotal,
  openMoney,
  returnOn,
  startBill,
} from './moneySteps';
import {
  button,
  expect,
  field,
  heading,
  openApp,
  openTab,
  tap,
  test,
} from './support';

const switchOn = (page, name) => page.getByRole('switch', { name }).click();

const expectText = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

async function enterBills(page) {
  await startBill(page, 'Rent', '145', '2027-03-15');
  await choose(page, 'Other');
  await switchOn(page, 'Paid automatically');
  await tap(page, 'Save bill');
  await startBill(page, 'Council tax', '168', '2027-04-01');
  await field(page, 'Last due date').fill('2028-01-01');
  await expectText(page, '10 payments to come, £1,680.00 in all');
  await switchOn(page, 'Paid automatically');
  await tap(page, 'Save bill');
  await startBill(page, 'Energy', '131.75', '2027-03-12');
  await tap(page, 'Save bill');
  await startBill(page, 'Insurance', '500', '2027-06-04');
  await choose(page, 'Yearly');
  await switchOn(page, 'Help me save');
  await tap(page, 'Save bill');
}

async function putAside(page, sum) {
  await openTab(page, 'Today');
  await tap(page, `Put aside ${sum}`);
  await button(page, `Tick ${sum}`).first().click();
  await tap(page, 'Back');
  await openMoney(page);
}

test('three months of four-weekly pay, with bills that change, end and are missed', async ({
  page,
}) => {
  test.slow();
  await openApp(page, { freshInstall: true });
  await choose(page, 'Every four weeks');
  await choose(page, '26 Mar');
  await tap(page, 'Save payday');
  await tap(page, 'Add shift');
  await tap(page, 'Repeat');
  await choose(page, 'DuPont');
  await tap(page, 'Save pattern');
  await tap(page, 'Continue');
  await tap(page, 'Finish setup');
  await openMoney(page);
  await enterBills(page);
  await expectTotal(page, '£421.75'); // 2 × 145 + 131.75
  await tap(page, 'Mark Energy paid');

  await returnOn(page, '2027-03-26');
  await putAside(page, '£166.67');
  await expectTotal(page, '£879.75'); // 4 × 145 + 168 + 131.75
  await tap(page, /^Energy Mon 12 Apr/);
  await tap(page, 'Edit bill');
  await field(page, 'Amount').fill('149.20');
  await tap(page, 'Save bill');
  await tap(page, 'Back');
  await expectTotal(page, '£897.20');

  // April's energy bill and savings step are both missed.
  await returnOn(page, '2027-04-26');
  await expectText(page, '+ £149.20 overdue');
  await expectTotal(page, '£752.20'); // 3 × 145 + 168 + 149.20
  await tap(page, /^Council tax Goes out Sat 1 May/);
  await tap(page, 'Edit bill');
  await field(page, 'First due date').fill('2027-04-25');
  await expectText(page, '9 payments to come, £1,512.00 in all');
  await tap(page, 'Save bill');
  await tap(page, 'Back');
  await expectTotal(page, '£584.20');
  await button(page, 'Mark Energy paid').first().click();

  await returnOn(page, '2027-05-21');
  await expectText(page, 'Was due Wed 12 May');
  await button(page, 'Mark Energy paid').first().click();
  await putAside(page, '£333.33');
  await expectText(page, 'Fully saved · due 4 Jun');
  await expectTotal(page, '£1,397.20'); // 4 × 145 + 168 + 149.20 + 500

  await returnOn(page, '2027-06-10');
  await tap(page, 'Mark Insurance paid');
  await expectTotal(page, '£294.20');
  await tap(page, /^Energy Sat 12 Jun/);
  await expectText(page, '£430.15'); // 131.75 + 2 × 149.20
  await tap(page, 'Back');
  await tap(page, 'Bills calendar');
  await tap(page, 'Previous month');
  await expect(heading(page, '£1,042.20 in May 2027')).toBeVisible();
  await expectText(page, 'All paid');
  await openTab(page, 'Calendar');
  await expect(button(page, /^Wednesday 2 June 2027.*Night/)).toBeVisible();
});
