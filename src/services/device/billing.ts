import { PREMIUM_PRODUCT_ID } from '../../types/callables';
import type { StorePurchase } from '../../types/premium';
import type { Billing } from '../billing';
import NativeAppStoreBilling, {
  type SignedTransaction,
  type Spec,
} from './specs/NativeAppStoreBilling';

function asPurchase({ transactionId, jws }: SignedTransaction): StorePurchase {
  return {
    id: transactionId,
    receipt: { store: 'apple', signedTransaction: jws },
  };
}

export function billingOver(native: Spec): Billing {
  /** A subscription has a transaction for every renewal, and the server needs only one. */
  async function newestOfEachProduct(): Promise<StorePurchase[]> {
    const history = await native.transactions();
    const newest = new Map(
      history
        .sort((a, b) => a.purchasedAt - b.purchasedAt)
        .map(transaction => [transaction.productId, transaction]),
    );
    return [...newest.values()].map(asPurchase);
  }

  return {
    price: async () => (await native.price(PREMIUM_PRODUCT_ID)) ?? null,

    async purchase() {
      const result = await native.purchase(PREMIUM_PRODUCT_ID);
      if (result.transaction) {
        return asPurchase(result.transaction);
      }
      return result.pending ? 'pending' : 'cancelled';
    },

    restore: async () =>
      (await native.syncAccount()) ? newestOfEachProduct() : 'cancelled',

    status: newestOfEachProduct,

    finish: id => native.finish(id),

    onPurchase(listener) {
      native.onTransaction(transaction => listener(asPurchase(transaction)));
      native.watchTransactions();
    },
  };
}

/** Only iOS has the module: Google Play sells nothing without its billing library. */
export const deviceBilling = NativeAppStoreBilling
  ? billingOver(NativeAppStoreBilling)
  : undefined;
