import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { dueHeading, laterInWords } from '../../domain/bills/billWords';
import { wasAutoPaid } from '../../domain/bills/ledger';
import { moneyInWords } from '../../domain/money/amounts';
import { useAppSelector } from '../../hooks/store';
import { selectNextPayday } from '../../store/selectors/pay';
import { selectToday } from '../../store/selectors/surroundings';
import type { LaterBill, Standing } from '../../types/money';
import ListRow from '../common/ListRow';
import ShortList from '../common/ShortList';
import BillLogo from './BillLogo';
import DueList from './DueList';

interface Props {
  standing: Standing;
  periodsAhead: number;
  /** Stands between what is still to pay and the rest. */
  children?: ReactNode;
}

function BillLists({ standing, periodsAhead, children }: Props) {
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const hasPayday = !!useAppSelector(selectNextPayday);
  const { overdue, due, onPayday, paid, later } = standing;
  const laterRow = (each: LaterBill) => (
    <ListRow
      key={each.bill.id}
      title={each.bill.name}
      detail={laterInWords(each, today)}
      leading={<BillLogo bill={each.bill} />}
      trailing={each.next && moneyInWords(each.next)}
      onPress={() =>
        navigation.navigate('BillDetail', { billId: each.bill.id })
      }
    />
  );
  if (periodsAhead > 0) {
    return (
      <>
        <DueList title="To pay" dues={due} />
        <DueList title="Due on the payday after" dues={onPayday} />
        <DueList title="Already paid" dues={paid} />
        <DueList title="Overdue" dues={overdue} />
      </>
    );
  }
  return (
    <>
      <DueList title="Overdue" dues={overdue} />
      <DueList title={dueHeading(hasPayday)} dues={due} />
      <DueList title="Due on payday" dues={onPayday} />
      {children}
      <DueList title="Paid automatically" dues={paid.filter(wasAutoPaid)} />
      <DueList
        title={hasPayday ? 'Paid this period' : 'Paid lately'}
        dues={paid.filter(each => !wasAutoPaid(each))}
      />
      <ShortList
        title="Later"
        items={later.filter(({ next }) => next)}
        rowFor={laterRow}
      />
      <ShortList
        title="Finished"
        items={later.filter(({ next }) => !next)}
        rowFor={laterRow}
      />
    </>
  );
}

export default memo(BillLists);
