import { memo } from 'react';
import Banner from '../../components/common/Banner';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import Text from '../../components/common/Text';
import Benefits from '../../components/premium/Benefits';
import Checkout from '../../components/premium/Checkout';
import PremiumHero from '../../components/premium/PremiumHero';
import PreviewCard from '../../components/premium/PreviewCard';
import RestoreCard from '../../components/premium/RestoreCard';
import { useAppSelector } from '../../hooks/store';
import {
  selectCanBuy,
  selectPremiumLeavesWithAccount,
  selectPremiumSource,
} from '../../store/selectors/premium';
import type { RootProps } from '../../types/navigation';

function PremiumScreen({ navigation }: RootProps<'Premium'>) {
  const source = useAppSelector(selectPremiumSource);
  const canBuy = useAppSelector(selectCanBuy);
  const isTheAccounts = useAppSelector(selectPremiumLeavesWithAccount);
  const isOffered = !source && canBuy;
  return (
    <Screen
      header={
        <Header title="Premium" onBack={navigation.goBack}>
          <PremiumHero standing={source ?? 'free'} />
        </Header>
      }
      footer={isOffered && <Checkout />}
    >
      {!source && !canBuy && (
        <Banner
          title="Buying is not available on this device"
          message="If you have Premium on another device, sign in on both to use it here."
        />
      )}
      {isTheAccounts && (
        <Banner message="Premium comes from your account, and stays on this device while you’re signed in." />
      )}
      <Section title={source ? 'What you have' : 'What you get'}>
        <Benefits owned={!!source} />
      </Section>
      {!source && (
        <Section title="Free preview">
          <PreviewCard />
        </Section>
      )}
      {isOffered && (
        <Section title="Already paid?">
          <RestoreCard />
        </Section>
      )}
      <Text variant="detail" tone="quiet" centred>
        Shifts and bills are free and unlimited for everyone.
      </Text>
    </Screen>
  );
}

export default memo(PremiumScreen);
