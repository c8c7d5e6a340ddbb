import { memo } from 'react';
import { useAppSelector } from '../../hooks/store';
import { selectComingPlans } from '../../store/selectors/savings';
import type { Plan } from '../../types/savings';
import ShortList from '../common/ShortList';
import PlanRow from './PlanRow';

const rowFor = (plan: Plan) => <PlanRow key={plan.due.id} plan={plan} />;

function SavingFor() {
  const plans = useAppSelector(selectComingPlans);
  return <ShortList title="Saving for" items={plans} rowFor={rowFor} />;
}

export default memo(SavingFor);
