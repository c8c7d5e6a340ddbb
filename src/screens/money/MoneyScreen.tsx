import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { memo, useEffect, useState } from 'react';
import BillLists from '../../components/bills/BillLists';
import LaterBills from '../../components/bills/LaterBills';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Header from '../../components/common/Header';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import AccountCard from '../../components/money/AccountCard';
import AccountSheet from '../../components/money/AccountSheet';
import HeaderTotal from '../../components/money/HeaderTotal';
import PeriodStepper from '../../components/money/PeriodStepper';
import AdSpace from '../../components/premium/AdSpace';
import SavingFor from '../../components/savings/SavingFor';
import { hasBills } from '../../domain/bills/standing';
import { useAppSelector } from '../../hooks/store';
import { useLayout } from '../../hooks/useLayout';
import {
  selectAccountStandings,
  selectStanding,
} from '../../store/selectors/money';
import { selectNextPayday } from '../../store/selectors/pay';
import type { TabbedProps } from '../../types/navigation';

function MoneyScreen({ navigation }: TabbedProps<'Money'>) {
  const [addingAccount, setAddingAccount] = useState(false);
  const [stepped, setStepped] = useState(0);
  const { hasTwoColumns } = useLayout();
  const hasPayday = !!useAppSelector(selectNextPayday);
  const periodsAhead = hasPayday ? stepped : 0;
  const standing = useAppSelector(state => selectStanding(state, periodsAhead));
  const anyBills = hasBills(standing);
  const cards = useAppSelector(state =>
    selectAccountStandings(state, periodsAhead),
  ).filter(card => card.account || hasBills(card));

  // Other tabs link here from this period's total, so leaving the tab steps back.
  useEffect(() => {
    const tabs = navigation.getParent();
    return tabs?.addListener('blur', () => {
      const { routes, index } = tabs.getState();
      if (routes[index]?.name !== 'MoneyArea') {
        setStepped(0);
      }
    });
  }, [navigation]);

  const newBill = {
    icon: Plus,
    label: 'Add bill',
    onPress: () => navigation.navigate('BillEditor'),
  };
  const newAccount = {
    icon: Plus,
    label: 'Add account',
    onPress: () => setAddingAccount(true),
  };

  const later = periodsAhead === 0 && <LaterBills later={standing.later} />;
  const lists = (
    <>
      {!anyBills && (
        <EmptyState
          icon={Wallet}
          title="No bills yet"
          message="Add your bills to see what each account has to cover before payday."
        >
          <Button {...newBill} label="Add your first bill" />
          {cards.length === 0 && <Button variant="outline" {...newAccount} />}
        </EmptyState>
      )}
      <BillLists standing={standing} periodsAhead={periodsAhead}>
        {!hasTwoColumns && <SavingFor />}
      </BillLists>
      {!hasTwoColumns && later}
      <AdSpace place="money" />
    </>
  );

  return (
    <Screen
      wide
      aside={cards.length > 0 && lists}
      header={
        <Header
          title="Money"
          actions={
            <>
              <IconButton
                variant="header"
                icon={CalendarCheck}
                label="Bills calendar"
                onPress={() => navigation.navigate('BillsCalendar')}
              />
              <IconButton variant="header" {...newBill} />
            </>
          }
        >
          <HeaderTotal standing={standing} periodsAhead={periodsAhead} />
        </Header>
      }
    >
      {hasPayday && (anyBills || periodsAhead > 0) && (
        <PeriodStepper periodsAhead={periodsAhead} onChange={setStepped} />
      )}
      {cards.length > 0 && (
        <Section title="Accounts" action={newAccount}>
          {cards.map(card => (
            <AccountCard
              key={card.account?.id ?? ''}
              standing={card}
              periodsAhead={periodsAhead}
            />
          ))}
        </Section>
      )}
      {hasTwoColumns && <SavingFor />}
      {hasTwoColumns && later}
      {cards.length === 0 && lists}
      {addingAccount && (
        <AccountSheet onClose={() => setAddingAccount(false)} />
      )}
    </Screen>
  );
}

export default memo(MoneyScreen);
