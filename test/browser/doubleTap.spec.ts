import { aBill, anAccount, easterPay } from '../support/money';
import { aShift } from '../support/records';
import { codeText, lateOn } from '../support/rotaCodes';
import { cell, openNewShift, openShift, radio, typeDuty } from './shiftSteps';
import {
  button,
  doubleTap,
  expect,
  expectAccessible,
  field,
  heading,
  openApp,
  openTab,
  tap,
  test,
} from './support';
import { savedRecords } from './support/storage';

test.use({ permissions: ['clipboard-write'] });

async function tapTwice(page, name) {
  expect(await doubleTap(button(page, name).last()), `${name}`).toHaveLength(1);
}

const expectSaved = (page, kind, count) =>
  expect.poll(() => savedRecords(page, kind)).toHaveLength(count);

test.describe('a double tap acts once, and reaches nothing underneath', () => {
  test('in setup and the rota', async ({ page }) => {
    await openApp(page, {
      freshInstall: true,
      changes: [aShift('2027-03-01')],
    });
    await radio(page, 'Weekly').click();
    for (const name of ['Save payday', 'Continue', 'Finish setup']) {
      await tapTwice(page, name);
    }
    await openTab(page, 'Calendar');
    await openNewShift(page);
    await typeDuty(page, 'Plant', 'Day', '06:00', '18:00');
    await tapTwice(page, 'Save shift');
    await tapTwice(page, 'Fill in');
    await cell(page, 3).tap();
    await tapTwice(page, /^Save/);
    await expectSaved(page, 'shifts', 3);

    await openNewShift(page);
    await tap(page, /^Repeat$/);
    await radio(page, '2 days 2 nights 4 off').click();
    await tapTwice(page, 'Close');
    await expectAccessible(page);
    await tapTwice(page, 'Keep editing');
    await tapTwice(page, 'Save pattern');
    await expectSaved(page, 'patterns', 1);

    await openShift(page, 1, /Ward A/);
    await tapTwice(page, 'Delete shift');
    await expectSaved(page, 'shifts', 2);
    await tapTwice(page, 'Undo');
    await expectSaved(page, 'shifts', 3);

    await openTab(page, 'Settings');
    await tap(page, /^Alarms/);
    await tap(page, 'Early shifts');
    await tapTwice(page, 'Save plan');
  });

  test('with people', async ({ page }) => {
    await openApp(page, { changes: [aShift('2027-03-10')] });
    await openTab(page, 'Calendar');
    await tapTwice(page, 'Share my rota');
    await tapTwice(page, /^Share$/);
    await tapTwice(page, /^(Back|Close)$/);
    await tapTwice(page, /^Add$/);
    await tapTwice(page, 'Add person');
    await tap(page, 'Paste rota code');
    await field(page, 'Rota code').fill(codeText([lateOn('2027-03-09')]));
    await tapTwice(page, 'Import rota');
    await expectSaved(page, 'people', 1);
    await tap(page, 'Known up to');
    await tap(page, 'Rename');
    await field(page, 'Name').fill('Sis');
    await tapTwice(page, 'Save name');
    await tapTwice(page, 'Remove person');
    await tapTwice(page, /^Remove$/);
    await expectSaved(page, 'people', 0);
  });

  test('with money', async ({ page }) => {
    await openApp(page, {
      changes: [easterPay, anAccount('Joint'), aBill('Gym', '2027-03-11')],
    });
    await tap(page, /^Add$/);
    await tapTwice(page, 'Add bill');
    await field(page, 'Name').fill('Energy');
    await field(page, 'Amount').fill('30');
    await field(page, 'First due date').fill('2027-03-12');
    await tap(page, 'Add account');
    await field(page, 'Account name').fill('Current');
    await tapTwice(page, 'Save account');
    await tapTwice(page, 'Save bill');
    await tapTwice(page, 'Mark Gym paid');
    await expect(heading(page, '£30.00 due before payday')).toBeVisible();

    await openTab(page, 'Money');
    await tap(page, /^Energy/);
    await tapTwice(page, 'Edit bill');
    await tapTwice(page, 'Delete bill');
    await tap(page, /^Joint/);
    await tapTwice(page, 'Delete');
    await tapTwice(page, 'Delete account');
    await expectSaved(page, 'accounts', 1);
  });
});
