import { aCycle, aKnownRange } from '../support/overlap';
import { aPerson, aShift, night } from '../support/records';
import { button } from './shiftSteps';
import { expect, expectAccessible, openApp, openTab, test } from './support';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const sister = [
  aPerson('Sister'),
  aKnownRange('Sister', '2027-03-08', '2027-03-14'),
  aShift('2027-03-09', night, 'Sister'),
  aCycle('Sister', 'x-', '2027-03-01', { endDate: '2027-03-04' }),
];

const nameField = page => page.getByRole('textbox', { name: 'Name' });

async function openPeople(page) {
  await openTab(page, 'Settings');
  await button(page, /^People/).click();
}

async function openSistersRota(page) {
  await openApp(page, { changes: sister });
  await openTab(page, 'Calendar');
  await button(page, 'Sister').click();
}

test('a person added by name opens in the calendar, with no day shared', async ({
  page,
}) => {
  await openApp(page);
  await openPeople(page);
  await expect(page.getByText('No people yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add person').click();
  await nameField(page).fill('   ');
  await button(page, 'Add person').click();
  await expect(page.getByText('Enter a name')).toBeVisible();
  await expectAccessible(page);

  await nameField(page).fill(' Partner ');
  await button(page, 'Add person').click();
  await expect(button(page, 'Partner')).toHaveAttribute('aria-pressed', 'true');
  await expect(button(page, /March 2027, Not shared/)).toHaveCount(31);
});

test('a new name and colour survive a restart, and no two people share a name', async ({
  page,
}) => {
  await openApp(page, { changes: [...sister, aPerson('Partner')] });
  await openPeople(page);
  await expectAccessible(page);
  await button(page, /Sister Known up to Sun 14 Mar/).click();
  await page.getByRole('radio', { name: 'Blue' }).click();
  await expectAccessible(page);
  await button(page, 'Rename').click();
  await nameField(page).fill('partner ');
  await button(page, 'Save name').click();
  await expect(
    page.getByText('You already have someone with this name'),
  ).toBeVisible();
  await expectAccessible(page);
  await nameField(page).fill('Big sister');
  await button(page, 'Save name').click();
  await expect(page.getByRole('heading', { name: 'Big sister' })).toBeVisible();

  await page.reload();
  await openPeople(page);
  await button(page, /Big sister Known/).click();
  await expect(page.getByRole('radio', { name: 'Blue' })).toBeChecked();
});

test('removing a person asks first, and Undo brings back their whole rota', async ({
  page,
}) => {
  await openSistersRota(page);
  await button(page, /Known up to Sun 14 Mar/).click();
  await button(page, 'Remove person').click();
  await expect(page.getByText('Remove Sister?')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Remove').click();
  await expect(button(page, 'My rota')).toHaveAttribute('aria-pressed', 'true');
  await expect(button(page, 'Sister')).toHaveCount(0);

  await button(page, 'Undo').click();
  await expect(button(page, /^Wednesday 3 March 2027, Ward A/)).toBeVisible();
  await expect(button(page, /^Tuesday 9 March 2027, ICU/)).toBeVisible();
  await expect(button(page, /March 2027, Not shared/)).toHaveCount(20);
});

test('Ask for more shares a request that says how far the rota goes', async ({
  page,
}) => {
  await openSistersRota(page);
  await expectAccessible(page);
  await button(page, 'Ask for more').click();
  await expect
    .poll(() => page.evaluate('navigator.clipboard.readText()'))
    .toContain('I have your rota up to Sun 14 Mar.');
});
