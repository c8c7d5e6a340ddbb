import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { dueHeading, laterInWords } from '../../domain/bills/billWords';
import { moneyInWords, totalInWords } from '../../domain/money/amounts';
import { useAppSelector } from '../../hooks/store';
import { selectNextPayday } from '../../store/selectors/pay';
import {
  selectCurrency,
  selectToday,
} from '../../store/selectors/surroundings';
import type { Due, LaterBill, Standing } from '../../types/money';
import ListRow from '../common/ListRow';
import BillLogo from './BillLogo';
import DueRow from './DueRow';
import ShortList from './ShortList';

function dueRow(due: Due) {
  return <DueRow key={due.id} due={due} />;
}

interface Props {
  standing: Standing;
}

function BillLists({ standing }: Props) {
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const currency = useAppSelector(selectCurrency);
  const hasPayday = !!useAppSelector(selectNextPayday);
  const listOf = (title: string, dues: readonly Due[]) => (
    <ShortList
      title={title}
      total={totalInWords(dues, currency)}
      items={dues}
      rowFor={dueRow}
    />
  );
  const laterRow = (later: LaterBill) => (
    <ListRow
      key={later.bill.id}
      title={later.bill.name}
      detail={laterInWords(later, today)}
      leading={<BillLogo bill={later.bill} />}
      trailing={later.next && moneyInWords(later.next)}
      onPress={() =>
        navigation.navigate('BillEditor', { billId: later.bill.id })
      }
    />
  );
  return (
    <>
      {listOf('Overdue', standing.overdue)}
      {listOf(dueHeading(hasPayday), standing.due)}
      {listOf('Due on payday', standing.onPayday)}
      {listOf(hasPayday ? 'Paid this period' : 'Paid lately', standing.paid)}
      <ShortList
        title="Later"
        items={standing.later.filter(({ next }) => next)}
        rowFor={laterRow}
      />
      <ShortList
        title="Finished"
        items={standing.later.filter(({ next }) => !next)}
        rowFor={laterRow}
      />
    </>
  );
}

export default memo(BillLists);
