import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { memo, useMemo, useState } from 'react';
import BillSummary from '../../components/bills/BillSummary';
import DateRow from '../../components/bills/DateRow';
import DueChoices from '../../components/bills/DueChoices';
import OwnAmountSheet from '../../components/bills/OwnAmountSheet';
import Banner from '../../components/common/Banner';
import EmptyState from '../../components/common/EmptyState';
import Header from '../../components/common/Header';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import ShortList from '../../components/common/ShortList';
import Text from '../../components/common/Text';
import BillSavings from '../../components/savings/BillSavings';
import { timelineOf } from '../../domain/bills/timeline';
import { totalInWords } from '../../domain/money/amounts';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { selectLedger } from '../../store/selectors/money';
import { selectToday } from '../../store/selectors/surroundings';
import { removeBill } from '../../store/thunks/money';
import type { Due } from '../../types/money';
import type { RootProps } from '../../types/navigation';

function BillDetailScreen({ navigation, route }: RootProps<'BillDetail'>) {
  const { billId } = route.params;
  const dispatch = useAppDispatch();
  const { close } = useLeaveGuard(false);
  const today = useAppSelector(selectToday);
  const ledger = useAppSelector(state => selectLedger(state, billId));
  const timeline = useMemo(
    () => ledger && timelineOf(ledger, today),
    [ledger, today],
  );
  const [chosen, setChosen] = useState<Due>();
  const [repricing, setRepricing] = useState<Due>();

  if (!ledger || !timeline) {
    return (
      <Screen header={<Header title="Bill" onBack={close} />}>
        <EmptyState
          icon={ReceiptText}
          title="This bill was deleted"
          message="Go back to see your other bills."
        />
      </Screen>
    );
  }

  const { bill } = ledger;
  const { overdue, coming, past } = timeline;
  const paid = past.filter(({ status }) => status === 'paid');
  const rowFor = (due: Due) => (
    <DateRow key={due.id} due={due} today={today} onPress={setChosen} />
  );
  const header = (
    <Header
      title={bill.name}
      onBack={close}
      actions={
        !bill.historyOnly && (
          <IconButton
            variant="header"
            icon={Pencil}
            label="Edit bill"
            onPress={() => navigation.navigate('BillEditor', { billId })}
          />
        )
      }
    >
      <BillSummary bill={bill} today={today} />
    </Header>
  );

  const history = (
    <>
      {!bill.historyOnly && <BillSavings billId={billId} />}
      <ShortList
        title="Paid history"
        total={totalInWords(paid, bill.currency)}
        empty="Nothing paid yet."
        items={past}
        rowFor={rowFor}
      />
    </>
  );

  return (
    <Screen header={header} aside={history}>
      {bill.historyOnly ? (
        <Banner
          message="This bill was deleted, and its history kept."
          action={{
            label: 'Delete history',
            onPress() {
              close();
              dispatch(removeBill(ledger, false));
            },
          }}
        />
      ) : (
        coming.length === 0 && <Banner message="It has no more due dates." />
      )}
      <ShortList
        title="Overdue"
        total={totalInWords(overdue, bill.currency)}
        items={overdue}
        rowFor={rowFor}
      />
      <ShortList
        title="Coming up"
        firstRows={3}
        items={coming}
        rowFor={rowFor}
      />
      {overdue.length + coming.length > 0 && (
        <Text centred variant="detail" tone="quiet">
          Tap a date to change or skip it.
        </Text>
      )}
      {chosen && (
        <DueChoices
          due={chosen}
          onChangeAmount={setRepricing}
          onClose={() => setChosen(undefined)}
        />
      )}
      {repricing && (
        <OwnAmountSheet
          due={repricing}
          onClose={() => setRepricing(undefined)}
        />
      )}
    </Screen>
  );
}

export default memo(BillDetailScreen);
