import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { emulatorPorts, HOST, PROJECT_ID } from '../../dev/emulators/addresses';
import { button } from '../browser/shiftSteps';
import { expect, openApp } from '../browser/support';

const ports = emulatorPorts(process.env.EMULATOR_PORT);

export const emulator = (name: keyof typeof ports) =>
  `http://${HOST}:${ports[name]}`;

const DOCUMENTS = `${emulator('firestore')}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;

/** An address that no other test signs in with. */
export const someone = () => `${randomUUID().slice(0, 13)}@example.com`;

export const syncCard = (page: Page) =>
  page.getByRole('status', { name: 'Sync' });

export const expectSynced = (page: Page) =>
  expect(syncCard(page)).toContainText(/^Synced/);

export const openCloudApp = (page: Page, start = {}) =>
  openApp(page, { ...start, path: '/cloud.html' });

/** From a tab, or from a screen over the tabs. */
export async function openTab(page: Page, name: string) {
  const tab = page.getByRole('tab', { name });
  await tab.or(button(page, 'Back')).first().waitFor();
  if (!(await tab.isVisible())) {
    await button(page, 'Back').click();
  }
  await tab.click();
}

export async function openAccount(page: Page) {
  await openTab(page, 'Settings');
  await button(page, /^Account/).click();
}

export async function logIn(page: Page, email: string, provider = 'Google') {
  await button(page, `Sign in with ${provider}`).click();
  const prompt = page.getByRole('dialog', { name: 'test login' });
  await prompt.getByLabel('Email').fill(email);
  await button(prompt, 'Continue').click();
}

/** Ends on Account, synced. */
export async function signIn(page: Page, email: string, provider?: string) {
  await openAccount(page);
  await logIn(page, email, provider);
  await expectSynced(page);
}

export async function signOut(page: Page, parting: 'Keep' | 'Remove') {
  await button(page, 'Sign out').click();
  await button(page, new RegExp(`^${parting} it`)).click();
  await expect(page.getByText('Not signed in')).toBeVisible();
}

/** The emulators' documented way for a test to act as the server. */
async function asServer(method: string, url: string, body?: object) {
  const response = await fetch(url, {
    method,
    headers: {
      Authorization: 'Bearer owner',
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(body),
  });
  expect(response.status).toBe(200);
  return response.json();
}

export async function uidOf(email: string) {
  const { users } = await asServer(
    'POST',
    `${emulator('auth')}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:lookup`,
    { email: [email] },
  );
  return users?.[0].localId;
}

export async function countInCloud(uid: string, collection: string) {
  const { documents = [] } = await asServer(
    'GET',
    `${DOCUMENTS}/users/${uid}/${collection}`,
  );
  return documents.length;
}

/** Puts a later format in a record's place, too old for a listener to hear. Returns the way to undo it. */
export async function refuseWritesTo(uid: string, path: string) {
  const record = `${DOCUMENTS}/users/${uid}/${path}`;
  const fields = {
    format: { integerValue: 2 },
    syncedAt: { timestampValue: new Date(0) },
  };
  await asServer('PATCH', record, { fields });
  return () => asServer('DELETE', record);
}
