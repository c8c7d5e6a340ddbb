import type { Billing } from '../src/services/billing';
import type { StorePurchase } from '../src/types/premium';
import type { Verifier } from '../src/services/verifier';
import type { PurchaseAnswer } from '../src/types/callables';
import {
  onOutcomesPicked,
  outcomes,
  pickOutcomes,
  type Outcomes,
} from './standIns';

export type Product = Exclude<Outcomes['owns'], 'nothing'>;

async function unsigned(product: Product): Promise<StorePurchase> {
  return {
    id: product,
    receipt: { store: 'apple', signedTransaction: product },
  };
}

function reachStore() {
  if (outcomes().store === 'unreachable') {
    throw new Error('The stand-in store cannot be reached');
  }
  return outcomes();
}

export function browserBilling(purchaseOf = unsigned): Billing | undefined {
  if (outcomes().store === 'none') {
    return undefined;
  }
  const status = async () => {
    const { owns } = outcomes();
    return owns === 'nothing' ? [] : [await purchaseOf(owns)];
  };
  return {
    status,
    price: async () => (reachStore().store === 'restricted' ? null : '£4.99'),
    async purchase() {
      const { purchase } = reachStore();
      if (purchase === 'failed') {
        throw new Error('The stand-in purchase failed');
      }
      if (purchase !== 'purchased') {
        return purchase;
      }
      pickOutcomes({ owns: 'premium' });
      return purchaseOf('premium');
    },
    async restore() {
      const { restore } = reachStore();
      if (restore === 'failed') {
        throw new Error('The stand-in restore failed');
      }
      if (restore === 'cancelled') {
        return restore;
      }
      if (restore !== 'nothing') {
        pickOutcomes({ owns: restore });
      }
      return status();
    },
    async finish() {},
    onPurchase(listener) {
      onOutcomesPicked(async () => (await status()).forEach(listener));
    },
  };
}

const ANSWERS: Record<string, PurchaseAnswer> = {
  premium: { premium: true, source: 'purchase' },
  subscription: { premium: true, source: 'legacy' },
};

export const browserVerifier: Verifier = {
  async verify(receipt) {
    const { verifier } = outcomes();
    if (verifier === 'outage') {
      throw new Error('The stand-in verifier is down');
    }
    if (verifier !== 'honest') {
      return { premium: false, reason: verifier };
    }
    const product = receipt.store === 'apple' ? receipt.signedTransaction : '';
    return ANSWERS[product] ?? { premium: false, reason: 'unverified' };
  },
};
