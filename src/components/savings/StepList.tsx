import { memo } from 'react';
import { roughDistance } from '../../domain/bills/billWords';
import { shortDay } from '../../domain/dayWords';
import { openSteps } from '../../domain/savings/plan';
import { addedUp } from '../../domain/savings/pots';
import { amountFor } from '../../domain/savings/savingsWords';
import { useAppDispatch } from '../../hooks/store';
import { toggleStep } from '../../store/thunks/savings';
import type { Day } from '../../types/days';
import type { Plan, SavingsStep } from '../../types/savings';
import ListRow from '../common/ListRow';
import ShortList from '../common/ShortList';
import RoundTick from '../money/RoundTick';

interface Props {
  plan: Plan;
  today: Day;
}

/** Past paydays are left to the history, so that the next step is always near the top. */
function StepList({ plan, today }: Props) {
  const dispatch = useAppDispatch();
  const open = openSteps(plan);
  const left = `${open.length} left · ${amountFor(plan.due, addedUp(open))}`;

  const rowFor = (step: SavingsStep) => {
    const day = shortDay(step.date, today);
    const amount = amountFor(plan.due, step.amountMinor);
    return (
      <ListRow
        key={`${step.tick?.period ?? plan.due.period} ${step.usual}`}
        title={day}
        detail={
          step.tick ? 'Put aside' : `Payday ${roughDistance(step.date, today)}`
        }
        trailing={amount}
        control={
          <RoundTick
            label={`${step.tick ? 'Untick' : 'Tick'} ${amount} for ${day}`}
            ticked={!!step.tick}
            onPress={() => dispatch(toggleStep(plan, step))}
          />
        }
      />
    );
  };

  return (
    <ShortList
      title="Steps"
      total={open.length > 0 ? left : undefined}
      items={plan.steps.filter(({ date }) => date >= today)}
      rowFor={rowFor}
    />
  );
}

export default memo(StepList);
