import { memo, useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useStorePrice } from '../../hooks/useStorePrice';
import { errandBegan, hitchSeen } from '../../store/slices/premium';
import type { Errand } from '../../types/premium';
import Banner from '../common/Banner';
import Button from '../common/Button';
import HitchBanner from './HitchBanner';

/** The Buy button, under whatever the last try came to. */
function Checkout() {
  const dispatch = useAppDispatch();
  const errand = useAppSelector(state => state.premium.errand);
  const hitch = useAppSelector(state => state.premium.hitch);
  const [offer, askAgain] = useStorePrice();

  useEffect(
    () => () => {
      dispatch(hitchSeen());
    },
    [dispatch],
  );

  const buttonFor = (own: Errand, label: string) => (
    <Button
      label={label}
      busy={errand === own}
      disabled={!!errand}
      onPress={() => dispatch(errandBegan(own))}
    />
  );

  function nextStep() {
    if (hitch === 'unconfirmed' || errand === 'recheck') {
      return buttonFor('recheck', 'Check again');
    }
    switch (offer.stage) {
      case 'priced':
        return buttonFor('buy', `Buy Premium for ${offer.price}`);
      case 'asking':
        return <Button busy label="Getting the price" onPress={askAgain} />;
      case 'unreachable':
        return (
          <Banner
            kind="warning"
            message="The store couldn’t be reached."
            action={{ label: 'Try again', onPress: askAgain }}
          />
        );
      case 'notOnSale':
        return (
          <Banner
            title="The store isn’t offering Premium"
            message="In-app purchases may be turned off in this device’s settings."
          />
        );
    }
  }

  return (
    <>
      {hitch && <HitchBanner hitch={hitch} />}
      {nextStep()}
    </>
  );
}

export default memo(Checkout);
