import { existsSync } from 'node:fs';
import path from 'node:path';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const KEEP_OFF_THE_NETWORK = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

function findOnPath(): string {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const found = COMMANDS.flatMap(command =>
    folders.map(folder => path.join(folder, command)),
  ).find(file => existsSync(file));
  if (!found) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its program.',
    );
  }
  return found;
}

/** How to start the system's own Chromium. */
export function systemChromium(...flags: string[]): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH || findOnPath(),
    args: ['--disable-gpu', ...KEEP_OFF_THE_NETWORK, ...flags],
  };
}

export const BRITISH_PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
} satisfies BrowserContextOptions;
