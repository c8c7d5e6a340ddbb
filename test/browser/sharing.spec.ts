import { readFile } from 'node:fs/promises';
import { aPerson, aShift, early, night } from '../support/records';
import { codeText, lateOn } from '../support/rotaCodes';
import { button } from './shiftSteps';
import {
  countTaps,
  expect,
  expectAccessible,
  openApp,
  openTab,
  test,
} from './support';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const march = (page, date) =>
  page.getByRole('button', { name: new RegExp(`day ${date} March 2027`) });
const copy = (page, text) =>
  page.evaluate(copied => navigator.clipboard.writeText(copied), text);

async function openShareCard(page) {
  await openTab(page, 'Calendar');
  await button(page, 'Share my rota').click();
}

async function pasteRotaCode(page, name = '') {
  await button(page, 'Add').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Add person' })
    .click();
  if (name) {
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
  }
  await button(page, /^Paste rota code/).click();
}

/** The browser preview copies whatever text a phone would put on its share sheet. */
async function textSentBy(page, sending) {
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await copy(page, '');
  await sending();
  await expect.poll(clipboard).toContain('RP1:');
  return clipboard();
}

test('acceptance 10: a code from another phone adds its sender, and Overlap marks the shared free days', async ({
  page,
  otherPhone,
}) => {
  await openApp(otherPhone, {
    changes: [aShift('2027-03-07', night), aShift('2027-03-10')],
  });
  await openShareCard(otherPhone);
  await otherPhone.getByLabel('Your name').fill('Sister');
  await expectAccessible(otherPhone);
  const message = await textSentBy(otherPhone, () =>
    button(otherPhone, 'Share').click(),
  );

  await openApp(page, {
    changes: [aShift('2027-03-11'), aShift('2027-03-18')],
  });
  await copy(page, message);
  const taps = await countTaps(page, async () => {
    await pasteRotaCode(page);
    await expect(
      page.getByText(/^Wed 10: Early07:00\s–\s15:00$/),
    ).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Import rota').click();
  });
  expect(taps).toBeLessThanOrEqual(4);
  await expect(button(page, 'Sister')).toHaveAttribute('aria-pressed', 'true');
  await expect(march(page, 10)).toHaveAccessibleName(/Early, 07:00 to 15:00/);

  await button(page, 'Overlap').click();
  await expect(march(page, 12)).toHaveAccessibleName(/Free together/);
  await expect(march(page, 8)).toHaveAccessibleName(/Off together/);
  await expect(march(page, 15)).toHaveAccessibleName(/Not shared/);
  await expect(button(page, /2027.*Free together/)).toHaveCount(4);
});

test('sharing my week takes three taps, and sends a sharp picture', async ({
  page,
}) => {
  await openApp(page, { changes: [aShift('2027-03-10')] });
  const download = page.waitForEvent('download');
  const taps = await countTaps(page, async () => {
    await openShareCard(page);
    await button(page, 'Share').click();
  });
  expect(taps).toBeLessThanOrEqual(3);
  const picture = await download;
  expect(picture.suggestedFilename()).toBe('rota-8-14-March.png');
  const pngWidth = (await readFile(await picture.path())).readUInt32BE(16);
  expect(pngWidth).toBeGreaterThan(1000);
});

test('a rota file with hidden times is attached to a person entered by hand', async ({
  page,
  otherPhone,
}) => {
  await openApp(otherPhone, { changes: [aShift('2027-03-10', night)] });
  await openShareCard(otherPhone);
  await otherPhone.getByRole('switch', { name: 'Show times' }).click();
  await expect(
    otherPhone.getByRole('img', { name: /^My week/ }),
  ).not.toContainText(/\d:\d\d|ICU/);
  await button(otherPhone, 'Increase Weeks').click();
  const download = otherPhone.waitForEvent('download');
  await button(otherPhone, /^Send a rota file/).click();
  await button(otherPhone, 'Only share up to Sun 14 Mar').click();
  const file = await (await download).path();

  await openApp(page, {
    changes: [aPerson('Partner'), aShift('2027-03-10', early, 'Partner')],
  });
  await copy(page, 'Something private');
  await pasteRotaCode(page);
  await expect(page.getByText(/^Copy the message/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Rota code' })).toHaveValue(
    '',
  );
  await expectAccessible(page);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose file').click();
  await (await chooser).setFiles(file);
  await page.getByLabel('Whose rota is this?').click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Partner' }).click();
  await expect(page.getByText('Wed 10: Early → Night')).toBeVisible();
  await expect(page.getByText('This replaces your own edits')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Import rota').click();
  await expect(march(page, 10)).toHaveAccessibleName(/2027, Night\D*$/);
  await expect(march(page, 15)).toHaveAccessibleName(/Not shared/);

  await button(page, 'Undo').click();
  await expect(march(page, 10)).toHaveAccessibleName(/Ward A/);
});

test('three weekly codes from one sender build up one person, under the name typed first', async ({
  page,
  otherPhone,
}) => {
  await openApp(otherPhone, {
    changes: [
      aShift('2027-03-14', night),
      aShift('2027-03-17'),
      aShift('2027-03-23'),
    ],
  });
  await openShareCard(otherPhone);
  await openApp(page);
  for (const name of ['Sis', undefined, undefined]) {
    const code = await textSentBy(otherPhone, () =>
      button(otherPhone, 'Copy code').click(),
    );
    await button(otherPhone, 'Next week').click();
    await copy(page, code);
    await pasteRotaCode(page, name);
    await expect(page.getByText('New shifts')).toBeVisible();
    await button(page, 'Import rota').click();
  }
  await expect(button(page, 'Sis')).toHaveAttribute('aria-pressed', 'true');
  await expect(button(page, 'Friend')).toHaveCount(0);
  await expect(march(page, 14)).toHaveAccessibleName(
    'Sunday 14 March 2027, Night, 19:30 to 08:00',
  );
  await expect(march(page, 17)).toHaveAccessibleName(/Early/);
  await expect(march(page, 23)).toHaveAccessibleName(/Early/);
  await expect(march(page, 29)).toHaveAccessibleName(/Not shared/);
});

test('a cut-off code is refused with its cause, and adds nobody', async ({
  page,
}) => {
  await openApp(page);
  await copy(page, codeText([lateOn('2027-03-09')]).slice(0, -12));
  await pasteRotaCode(page);
  await button(page, 'Import rota').click();
  await expect(page.getByRole('alert')).toContainText(
    /This rota code couldn't be read.*cut off/,
  );
  await expectAccessible(page);
  await page.reload();
  await openTab(page, 'Calendar');
  await expect(button(page, 'My rota')).toBeVisible();
  await expect(button(page, 'Sister')).toHaveCount(0);
});

test('saying that one blank week is free answers for no earlier one', async ({
  page,
}) => {
  await openApp(page, { changes: [aShift('2027-03-03')] });
  await openShareCard(page);
  await button(page, 'Next week').click();
  await textSentBy(page, async () => {
    await button(page, 'Copy code').click();
    await button(page, 'Yes, share them as free').click();
  });
  await textSentBy(page, () => button(page, 'Copy code').click());

  await button(page, 'Previous week').click();
  await button(page, 'Increase Weeks').click();
  await button(page, 'Copy code').click();
  await expect(page.getByRole('dialog')).toContainText(
    'no shifts entered from Mon 8 Mar to Sun 21 Mar',
  );
  await expectAccessible(page);
});

test('a first code is offered to the person entered by hand under its name', async ({
  page,
}) => {
  await openApp(page, { changes: [aPerson('sister')] });
  await copy(page, codeText([lateOn('2027-03-09')]));
  await pasteRotaCode(page);
  const whose = button(page, /^Whose rota is this/);
  await expect(whose).toContainText('sister');
  await whose.click();
  await page.getByRole('radio', { name: 'Somebody new' }).click();
  const name = page.getByRole('textbox', { name: 'Name' });
  await expect(name).toHaveValue('Sister 2');

  await name.fill('Big sister');
  await copy(page, codeText([], { sender: 'another', name: 'Dad' }));
  await button(page, 'Paste').click();
  await expect(name).toHaveValue('Dad');
  await name.fill('Pa');
  await button(page, 'Import rota').click();
  await expect(button(page, 'Pa')).toHaveAttribute('aria-pressed', 'true');
});
