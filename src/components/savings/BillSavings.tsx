import { memo } from 'react';
import { isSavedFor } from '../../domain/savings/plan';
import { useAppSelector } from '../../hooks/store';
import { selectPlan } from '../../store/selectors/savings';
import Card from '../common/Card';
import PlanRow from './PlanRow';

interface Props {
  billId: string;
}

/** Money already put aside stays in reach after saving is switched off. */
function BillSavings({ billId }: Props) {
  const plan = useAppSelector(state => selectPlan(state, billId));
  if (!plan || !(isSavedFor(plan.due.bill) || plan.reachedMinor > 0)) {
    return null;
  }
  return (
    <Card divided>
      <PlanRow unnamed plan={plan} />
    </Card>
  );
}

export default memo(BillSavings);
