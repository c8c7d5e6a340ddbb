import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { memo } from 'react';
import BillLists from '../../components/bills/BillLists';
import LaterBills from '../../components/bills/LaterBills';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Header from '../../components/common/Header';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import AccountActions from '../../components/money/AccountActions';
import HeaderTotal from '../../components/money/HeaderTotal';
import { ACCOUNT_KIND_NAMES, UNASSIGNED } from '../../domain/bills/billWords';
import { hasBills } from '../../domain/bills/standing';
import { useAppSelector } from '../../hooks/store';
import { selectAccountStanding } from '../../store/selectors/money';
import type { TabbedProps } from '../../types/navigation';

function AccountDetailScreen({
  navigation,
  route,
}: TabbedProps<'AccountDetail'>) {
  const { accountId, periodsAhead = 0 } = route.params;
  const standing = useAppSelector(state =>
    selectAccountStanding(state, accountId, periodsAhead),
  );
  const { account } = standing;
  const back = () => navigation.popTo('Money');
  const openEditor = () =>
    navigation.navigate('BillEditor', { accountId: account?.id });
  const anyBills = hasBills(standing);
  const rest = (
    <>
      {periodsAhead === 0 && <LaterBills later={standing.later} />}
      {account && <AccountActions account={account} onDeleted={back} />}
    </>
  );
  const isSplit = anyBills && !!account;
  return (
    <Screen
      aside={isSplit && rest}
      header={
        <Header
          title={account?.name ?? UNASSIGNED}
          eyebrow={
            account ? ACCOUNT_KIND_NAMES[account.kind] : 'Bills with no account'
          }
          onBack={back}
          actions={
            <IconButton
              variant="header"
              icon={Plus}
              label="Add bill"
              onPress={openEditor}
            />
          }
        >
          <HeaderTotal standing={standing} periodsAhead={periodsAhead} />
        </Header>
      }
    >
      {!anyBills && (
        <EmptyState
          icon={ReceiptText}
          title="No bills here"
          message="Add a bill, or open one and change its payment account."
        >
          <Button icon={Plus} label="Add a bill here" onPress={openEditor} />
        </EmptyState>
      )}
      <BillLists standing={standing} periodsAhead={periodsAhead} />
      {!isSplit && rest}
    </Screen>
  );
}

export default memo(AccountDetailScreen);
