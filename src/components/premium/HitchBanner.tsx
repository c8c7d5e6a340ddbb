import { memo, type ComponentProps } from 'react';
import type { Hitch } from '../../types/premium';
import Banner from '../common/Banner';

const BANNERS: Record<Hitch, ComponentProps<typeof Banner>> = {
  pending: {
    title: 'Waiting for approval',
    message: 'Premium turns on by itself once the store takes the payment.',
  },
  cancelled: {
    title: 'Purchase cancelled',
    message: 'You haven’t been charged.',
  },
  buyFailed: {
    kind: 'error',
    title: 'The purchase didn’t go through',
    message: 'Check your connection and payment method, then try again.',
  },
  restoreFailed: {
    kind: 'error',
    title: 'Your purchases couldn’t be looked up',
    message: 'Check your connection, then try again.',
  },
  nothingToRestore: {
    title: 'Nothing to restore',
    message: 'Check that this device uses the store account that paid.',
  },
  unconfirmed: {
    kind: 'warning',
    title: 'Your purchase isn’t confirmed yet',
    message:
      'There’s no need to pay again. Rotapenny checks each time you open it.',
  },
  unverified: {
    kind: 'error',
    title: 'That purchase couldn’t be verified',
    message: 'If you were charged, try Restore purchase in a few minutes.',
  },
  notQualified: {
    title: 'No paid purchase found',
    message: 'A free trial on its own doesn’t qualify for Premium.',
  },
  refunded: {
    kind: 'warning',
    title: 'Your purchase was refunded',
    message: 'Premium has ended. Your alarm plans are kept.',
  },
};

interface Props {
  hitch: Hitch;
}

function HitchBanner({ hitch }: Props) {
  return <Banner {...BANNERS[hitch]} />;
}

export default memo(HitchBanner);
