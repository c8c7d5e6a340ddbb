import type { PremiumSource } from '../../../src/types/callables';

/** The bundle id on iOS and the package name on Android. */
export const APP_ID = 'com.rotapenny.app';

export const STORE_TIMEOUT_MS = 10_000;

export type Payment = 'paid' | 'pending' | 'refunded' | 'free';

/** What a store says today of a Premium purchase, or of a former subscription as a whole. */
export interface Purchase {
  purchaseId: string;
  source: PremiumSource;
  payment: Payment;
}

/** One payment that was kept is enough, whatever became of the others. */
export function bestOf(payments: readonly Payment[]): Payment {
  const ranking = ['paid', 'pending', 'refunded'] as const;
  return ranking.find(payment => payments.includes(payment)) ?? 'free';
}
