import { memo } from 'react';
import { useAppSelector } from '../../hooks/store';
import { selectPremiumLeavesWithAccount } from '../../store/selectors/premium';
import Banner from '../common/Banner';

/** Shown before leaving an account that this device has Premium from. */
function PremiumWarning() {
  return useAppSelector(selectPremiumLeavesWithAccount) ? (
    <Banner
      kind="warning"
      message="Premium and automatic alarms will stop on this device, as they come with your account."
    />
  ) : null;
}

export default memo(PremiumWarning);
