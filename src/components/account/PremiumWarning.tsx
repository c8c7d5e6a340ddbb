import { memo } from 'react';
import { useAppSelector } from '../../hooks/store';
import { selectPremiumLeavesWithAccount } from '../../store/selectors/premium';
import Banner from '../common/Banner';

/** Shown before leaving an account that this device has Premium from. */
function PremiumWarning() {
  return useAppSelector(selectPremiumLeavesWithAccount) ? (
    <Banner
      kind="warning"
      message="Premium comes with your account, so it will stop on this device, and so will automatic alarms."
    />
  ) : null;
}

export default memo(PremiumWarning);
