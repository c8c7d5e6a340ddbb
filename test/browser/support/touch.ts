import type { Locator, Page } from '@playwright/test';

const MOVES_PER_STOP = 6;

/** Lifting in motion starts a fling, and Chromium spends the next tap on stopping it. */
const REST_MS = 200;

/** How often a finger came down during the job. A drag is one; typing with `fill` is none. */
export async function countTaps(page: Page, job: () => Promise<unknown>) {
  const counter = await page.evaluateHandle(() => {
    const seen = { taps: 0 };
    window.addEventListener('pointerdown', () => seen.taps++, true);
    return seen;
  });
  await job();
  return counter.evaluate(seen => seen.taps);
}

async function centreOf(target: Locator) {
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Two taps on one spot, 150 ms apart by the page's clock, whatever lies there
 * by the second. Gives the names of the controls that the finger touched.
 */
export async function doubleTap(target: Locator) {
  const page = target.page();
  await target.click({ trial: true });
  const { x, y } = await centreOf(target);
  const touched = await page.evaluateHandle(() => {
    const names: string[] = [];
    window.addEventListener(
      'pointerdown',
      event => {
        const control = (event.target as Element).closest(
          'button, input, [tabindex]:not([aria-modal])',
        );
        if (control) {
          names.push(control.ariaLabel ?? control.textContent);
        }
      },
      true,
    );
    return names;
  });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 3000);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(150);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(500);
  await page.clock.resume();
  return touched.jsonValue();
}

/** Puts a finger on the first stop, moves it through the others and lifts it. */
export async function touchDrag(page: Page, ...stops: Locator[]) {
  const [first, ...rest] = await Promise.all(stops.map(centreOf));
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await touch('touchStart', first);
  let from = first;
  for (const to of rest) {
    for (let move = 1; move <= MOVES_PER_STOP; move++) {
      await touch('touchMove', {
        x: from.x + ((to.x - from.x) * move) / MOVES_PER_STOP,
        y: from.y + ((to.y - from.y) * move) / MOVES_PER_STOP,
      });
    }
    from = to;
  }
  await page.waitForTimeout(REST_MS);
  await touch('touchEnd');
  await session.detach();
}
