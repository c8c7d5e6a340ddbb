import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { dueInWords } from '../../domain/bills/billWords';
import { moneyInWords } from '../../domain/money/amounts';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectToday } from '../../store/selectors/surroundings';
import { markDue } from '../../store/thunks/money';
import type { Due } from '../../types/money';
import ListRow from '../common/ListRow';
import BillLogo from './BillLogo';
import PaidTick from './PaidTick';

interface Props {
  due: Due;
  /** Runs before the bill's editor opens. */
  onLeave?(): void;
}

function DueRow({ due, onLeave }: Props) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const { bill } = due;
  const opposite = due.status === 'paid' ? 'unpaid' : 'paid';
  const face = {
    title: bill.name,
    detail: dueInWords(due, today),
    leading: <BillLogo bill={bill} />,
    trailing: moneyInWords(due),
  };
  if (bill.historyOnly) {
    return <ListRow {...face} />;
  }
  return (
    <ListRow
      {...face}
      onPress={() => {
        onLeave?.();
        navigation.navigate('BillEditor', { billId: bill.id });
      }}
      control={
        <PaidTick
          label={`Mark ${bill.name} ${opposite}`}
          paid={due.status === 'paid'}
          onPress={() => dispatch(markDue(due, opposite))}
        />
      }
    />
  );
}

export default memo(DueRow);
