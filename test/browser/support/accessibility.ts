import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

async function seriousFindings(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}

/** Looks again after a finding, because text that is still fading in has too little contrast. */
export async function expectAccessible(page: Page) {
  await expect
    .poll(() => seriousFindings(page), { timeout: 20_000 })
    .toEqual([]);
}
