import { memo } from 'react';
import { useAppSelector } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import type { AdPlace } from '../../services/ads';
import {
  selectEntitlementRead,
  selectIsPremium,
} from '../../store/selectors/premium';

interface Props {
  place: AdPlace;
}

/** Has no box of its own, so an empty slot takes no space. */
function AdSpace({ place }: Props) {
  const { ads } = useServices();
  const isFree = useAppSelector(
    state => selectEntitlementRead(state) && !selectIsPremium(state),
  );
  return ads && isFree ? <ads.Banner place={place} /> : null;
}

export default memo(AdSpace);
