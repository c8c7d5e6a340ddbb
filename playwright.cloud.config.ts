import { defineConfig } from '@playwright/test';
import preview from './playwright.config';

/** Needs the emulators, which `npm run test:cloud` starts. */
export default defineConfig<{ expectedErrors: RegExp }>({
  ...preview,
  testDir: 'test/cloud',
  timeout: 300_000,
  expect: { timeout: 90_000 },
  use: {
    ...preview.use,
    actionTimeout: 90_000,
    // What Firestore logs when a connection is slow or drops, before it carries on.
    expectedErrors:
      /Failed to load resource|Could not reach Cloud Firestore|cleardot\.gif.*Content Security Policy/,
  },
});
