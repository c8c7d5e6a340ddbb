import type { Page } from '@playwright/test';
import { field, tap } from './support';

export const PASSPHRASE = 'four on four off';

export async function chooseFile(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Import backup');
  await (
    await chooser
  ).setFiles({
    name: 'DOC-0001',
    mimeType: 'application/octet-stream',
    buffer,
  });
}

export async function unlock(page: Page, passphrase: string) {
  await field(page, 'Passphrase').fill(passphrase);
  await tap(page, 'Unlock');
}
