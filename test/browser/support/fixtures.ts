import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';

const ANOTHER_HOST = /^https?:\/\/(?!127\.0\.0\.1[:/])/;

interface Fixtures {
  /** Console errors that a test provokes on purpose: `test.use({ expectedErrors: /…/ })`. */
  expectedErrors: RegExp | null;
  /** A page in a second browser profile, with storage of its own. */
  otherPhone: Page;
}

/** Starts collecting faults, and returns the check that there were none. */
async function watch(context: BrowserContext, expected: RegExp | null) {
  const errors: string[] = [];
  const requestsOut: string[] = [];
  context.on('console', message => {
    if (message.type() === 'error') {
      errors.push(message.text());
    }
  });
  context.on('weberror', thrown => errors.push(String(thrown.error())));
  await context.route(ANOTHER_HOST, route => {
    requestsOut.push(route.request().url());
    return route.abort();
  });
  return () => {
    expect(requestsOut, 'requests that tried to leave 127.0.0.1').toEqual([]);
    expect(
      errors.filter(error => !expected?.test(error)),
      'console errors and uncaught errors',
    ).toEqual([]);
  };
}

export const test = base.extend<Fixtures>({
  expectedErrors: [null, { option: true }],

  context: async ({ context, expectedErrors }, provide) => {
    const expectNoFaults = await watch(context, expectedErrors);
    await provide(context);
    expectNoFaults();
  },

  otherPhone: async ({ browser, expectedErrors }, provide) => {
    const context = await browser.newContext();
    const expectNoFaults = await watch(context, expectedErrors);
    await provide(await context.newPage());
    await context.close();
    expectNoFaults();
  },
});
