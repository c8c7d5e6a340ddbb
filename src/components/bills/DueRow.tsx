import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { dueInWords, statusInWords } from '../../domain/bills/billWords';
import { moneyInWords } from '../../domain/money/amounts';
import { useAppSelector } from '../../hooks/store';
import { selectToday } from '../../store/selectors/surroundings';
import type { Due } from '../../types/money';
import ListRow from '../common/ListRow';
import BillLogo from './BillLogo';
import DueTick from './DueTick';

interface Props {
  due: Due;
  /** Under a heading that already gives its date. */
  undated?: boolean;
  /** Runs before the bill opens. */
  onLeave?(): void;
}

function DueRow({ due, undated, onLeave }: Props) {
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const { bill } = due;
  return (
    <ListRow
      title={bill.name}
      detail={undated ? statusInWords(due, today) : dueInWords(due, today)}
      leading={<BillLogo bill={bill} />}
      trailing={moneyInWords(due)}
      onPress={() => {
        onLeave?.();
        navigation.navigate('BillDetail', { billId: bill.id });
      }}
      control={!bill.historyOnly && <DueTick due={due} name={bill.name} />}
    />
  );
}

export default memo(DueRow);
