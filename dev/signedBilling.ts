import type { StorePurchase } from '../src/types/premium';
import { browserBilling, type Product } from './billing';
import { emulatorPorts } from './emulators/addresses';
import { outcomes } from './standIns';
import { testStore, type Sale } from './testStore/client';

const shop = testStore(emulatorPorts(import.meta.env.EMULATOR_PORT).testStore);

function saleOf(product: Product): Sale {
  const { verifier } = outcomes();
  const payment = product === 'trial' ? 'trial' : 'paid';
  return {
    store: 'apple',
    product: product === 'premium' ? 'premium' : 'subscription',
    payments: [verifier === 'refunded' ? 'refunded' : payment],
    outage: verifier === 'outage',
  };
}

async function signed(product: Product): Promise<StorePurchase> {
  const key = `test-store/${product}`;
  const sell = async () => {
    const purchase = await shop.sell(saleOf(product));
    localStorage.setItem(key, JSON.stringify(purchase));
    return purchase;
  };
  const sold: StorePurchase | null = JSON.parse(
    localStorage.getItem(key) ?? 'null',
  );
  // The test store forgets its sales when the emulators stop.
  return sold
    ? shop.change(sold.id, saleOf(product)).then(() => sold, sell)
    : sell();
}

/** The stand-in store, with receipts that the emulated function can verify. */
export function signedBilling() {
  return browserBilling(signed);
}
