import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { progressInWords } from '../../domain/savings/savingsWords';
import { useAppSelector } from '../../hooks/store';
import { selectToday } from '../../store/selectors/surroundings';
import type { Plan } from '../../types/savings';
import BillLogo from '../bills/BillLogo';
import ListRow from '../common/ListRow';
import ProgressBar from '../common/ProgressBar';
import TopicTile from '../common/TopicTile';

interface Props {
  plan: Plan;
  /** On the bill's own screen, where its name and logo would only repeat. */
  unnamed?: boolean;
}

function PlanRow({ plan, unnamed }: Props) {
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const { bill, period, amountMinor } = plan.due;
  return (
    <ListRow
      title={unnamed ? 'Savings plan' : bill.name}
      detail={progressInWords(plan, today)}
      leading={
        unnamed ? <TopicTile topic="savings" /> : <BillLogo bill={bill} />
      }
      onPress={() =>
        navigation.navigate('SavingsPlan', { billId: bill.id, period })
      }
    >
      <ProgressBar
        label={`Saved for ${bill.name}`}
        value={plan.reachedMinor / amountMinor}
      />
    </ListRow>
  );
}

export default memo(PlanRow);
