import { APP_ID } from '../../functions/src/stores/purchase';
import { PREMIUM_PRODUCT_ID } from '../../src/types/callables';
import type { Sale } from './client';

export interface KeptSale extends Sale {
  /** Seventeen digits, from which transaction ids, tokens and order numbers are made. */
  id: string;
}

export type Sales = Map<string, KeptSale>;

export function productIdOf({ product = 'premium' }: Sale): string {
  return product === 'premium' ? PREMIUM_PRODUCT_ID : `${APP_ID}.${product}`;
}
