import { memo } from 'react';
import Button from '../../components/common/Button';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import Text from '../../components/common/Text';
import Benefits from '../../components/premium/Benefits';
import Caveats from '../../components/premium/Caveats';
import Checkout from '../../components/premium/Checkout';
import PremiumHero from '../../components/premium/PremiumHero';
import PreviewCard from '../../components/premium/PreviewCard';
import RestoreCard from '../../components/premium/RestoreCard';
import { useAppSelector } from '../../hooks/store';
import { selectAlarmState } from '../../store/selectors/alarms';
import {
  selectCanBuy,
  selectPremiumSource,
  selectPreview,
} from '../../store/selectors/premium';
import type { RootProps } from '../../types/navigation';

function PremiumScreen({ navigation }: RootProps<'Premium'>) {
  const source = useAppSelector(selectPremiumSource);
  const canBuy = useAppSelector(selectCanBuy);
  const hasPreviewed = useAppSelector(selectPreview).stage !== 'unused';
  const canRing = useAppSelector(selectAlarmState) !== 'unsupported';
  const isOffered = !source && canBuy;

  const preview = !source && canRing && (
    <Section title="Free preview">
      <PreviewCard />
    </Section>
  );
  const toAlarms = canRing && !!source && (
    <Button
      label="Go to shift alarms"
      onPress={() => navigation.navigate('Alarms', undefined, { pop: true })}
    />
  );
  return (
    <Screen
      header={
        <Header title="Premium" onBack={navigation.goBack}>
          <PremiumHero standing={source ?? 'free'} />
        </Header>
      }
      footer={isOffered ? <Checkout /> : toAlarms}
    >
      <Caveats canRing={canRing} />
      {hasPreviewed && preview}
      <Section title={source ? 'What you have' : 'What you get'}>
        <Benefits owned={!!source} />
      </Section>
      {!hasPreviewed && preview}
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
