import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { laterInWords } from '../../domain/bills/totalWords';
import { moneyInWords } from '../../domain/money/amounts';
import { useAppSelector } from '../../hooks/store';
import { selectToday } from '../../store/selectors/surroundings';
import type { LaterBill } from '../../types/money';
import ListRow from '../common/ListRow';
import ShortList from '../common/ShortList';
import BillLogo from './BillLogo';

interface Props {
  later: readonly LaterBill[];
}

/** The bills with nothing to pay by payday. */
function LaterBills({ later }: Props) {
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const rowFor = (each: LaterBill) => (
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
  return (
    <>
      <ShortList
        title="Later"
        items={later.filter(({ next }) => next)}
        rowFor={rowFor}
      />
      <ShortList
        title="Finished"
        items={later.filter(({ next }) => !next)}
        rowFor={rowFor}
      />
    </>
  );
}

export default memo(LaterBills);
