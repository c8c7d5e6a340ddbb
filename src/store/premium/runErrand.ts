import { hitchAfter } from '../../domain/premium/receipts';
import type { Billing } from '../../services/billing';
import type { Errand, Hitch } from '../../types/premium';
import type { CheckReceipts } from './checkReceipts';

const CALLS = {
  buy: 'purchase',
  restore: 'restore',
  recheck: 'status',
} as const;

/** Buys or restores, and says what stood in the way, if anything. */
export async function runErrand(
  errand: Errand,
  billing: Billing,
  check: CheckReceipts,
): Promise<Hitch | null> {
  const found = await billing[CALLS[errand]]().catch(() =>
    errand === 'buy' ? ('buyFailed' as const) : ('restoreFailed' as const),
  );
  if (typeof found === 'string') {
    return errand === 'restore' && found === 'cancelled' ? null : found;
  }
  const purchases = [found].flat();
  return hitchAfter(errand, purchases, await check(purchases));
}
