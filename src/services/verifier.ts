import type { PurchaseAnswer, Receipt } from '../types/callables';
import type { Cloud } from './cloud';

export interface Verifier {
  /** Rejects when the server or the store gives no answer. */
  verify(receipt: Receipt): Promise<PurchaseAnswer>;
}

/** With no cloud nothing can be verified, so nothing is sold. */
export function cloudVerifier(cloud: Cloud | null): Verifier | undefined {
  return cloud
    ? { verify: receipt => cloud.call('verifyPurchase', receipt) }
    : undefined;
}
