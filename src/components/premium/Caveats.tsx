import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useAppSelector } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { selectUser } from '../../store/selectors/account';
import {
  selectCanBuy,
  selectIsPremium,
  selectPremiumLeavesWithAccount,
} from '../../store/selectors/premium';
import Banner from '../common/Banner';

interface Props {
  canRing: boolean;
}

/** What is particular about Premium on this device. */
function Caveats({ canRing }: Props) {
  const navigation = useNavigation();
  const { cloud } = useServices();
  const user = useAppSelector(selectUser);
  const isPremium = useAppSelector(selectIsPremium);
  const canBuy = useAppSelector(selectCanBuy);
  const isTheAccounts = useAppSelector(selectPremiumLeavesWithAccount);
  const signIn = {
    label: 'Sign in',
    onPress: () => navigation.navigate('Account'),
  };
  return (
    <>
      {!isPremium && !canBuy && (
        <Banner
          title="Buying is not available on this device"
          message={
            cloud
              ? 'If you have Premium on another device, use the same account on both to have it here.'
              : 'Your planned wake-up, get-ready and leave-by times still show for free.'
          }
          action={cloud && !user ? signIn : undefined}
        />
      )}
      {!canRing && (
        <Banner
          kind="warning"
          title="This device can’t set automatic alarms"
          message="Here, Premium only removes ads."
        />
      )}
      {isTheAccounts && (
        <Banner message="Premium comes from your account, and stays on this device while you’re signed in." />
      )}
    </>
  );
}

export default memo(Caveats);
