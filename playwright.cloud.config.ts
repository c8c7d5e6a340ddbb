import { defineConfig } from '@playwright/test';
import preview from './playwright.config';

/** Needs the emulators, which `npm run test:cloud` starts. */
export default defineConfig({
  ...preview,
  testDir: 'test/cloud',
  timeout: 120_000,
  expect: { timeout: 30_000 },
});
