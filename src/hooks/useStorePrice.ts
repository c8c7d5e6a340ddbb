import { useCallback, useEffect, useState } from 'react';
import { useServices } from './useServices';

type Offer =
  | { stage: 'asking' | 'unreachable' | 'notOnSale' }
  | { stage: 'priced'; price: string };

/** Asks the store for Premium's price, and gives a way to ask again. */
export function useStorePrice(): [Offer, () => void] {
  const { billing } = useServices();
  const [offer, setOffer] = useState<Offer>({ stage: 'asking' });

  const ask = useCallback(() => {
    setOffer({ stage: 'asking' });
    billing?.price().then(
      price =>
        setOffer(price ? { stage: 'priced', price } : { stage: 'notOnSale' }),
      () => setOffer({ stage: 'unreachable' }),
    );
  }, [billing]);
  useEffect(ask, [ask]);

  return [offer, ask];
}
