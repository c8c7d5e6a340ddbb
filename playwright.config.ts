import { defineConfig } from '@playwright/test';
import { BRITISH_PHONE, systemChromium } from './scripts/chromium';

const port = process.env.PORT ?? '4173';
const baseURL = `http://127.0.0.1:${port}`;
const config = '-c dev/vite.config.mts --logLevel error';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  use: {
    ...BRITISH_PHONE,
    baseURL,
    actionTimeout: 15_000,
    launchOptions: systemChromium(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npx vite build ${config} && npx vite preview ${config} --host 127.0.0.1 --port ${port} --strictPort`,
    url: baseURL,
    // With PORT set, a running `npm run dev` is tested in place of a new build.
    reuseExistingServer: Boolean(process.env.PORT),
    timeout: 180_000,
  },
});
