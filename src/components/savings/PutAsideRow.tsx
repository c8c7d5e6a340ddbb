import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { shortDay } from '../../domain/dayWords';
import type { StepDue } from '../../domain/savings/plan';
import { amountFor } from '../../domain/savings/savingsWords';
import { useAppSelector } from '../../hooks/store';
import { selectToday } from '../../store/selectors/surroundings';
import ListRow from '../common/ListRow';
import TopicTile from '../common/TopicTile';

interface Props {
  row: StepDue;
}

function PutAsideRow({ row: { due, step } }: Props) {
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const { bill, period } = due;
  const day = step.date === today ? 'today' : shortDay(step.date, today);
  return (
    <ListRow
      title={`Put aside ${amountFor(due, step.amountMinor)}`}
      detail={`${bill.name} · ${day}`}
      leading={<TopicTile topic="savings" />}
      onPress={() =>
        navigation.navigate('SavingsPlan', { billId: bill.id, period })
      }
    />
  );
}

export default memo(PutAsideRow);
