import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { memo, useState } from 'react';
import { TONES } from '../../constants/colors';
import { balanceFormSchema } from '../../domain/savings/savingsForms';
import { amountFor } from '../../domain/savings/savingsWords';
import { useAppDispatch } from '../../hooks/store';
import { setEarlierSavings, setSavedAmount } from '../../store/thunks/savings';
import type { Plan } from '../../types/savings';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import TopicTile from '../common/TopicTile';
import AmountSheet from '../money/AmountSheet';

interface Props {
  plan: Plan;
}

/** The amounts that make up a plan's progress. Each row opens its own field. */
function PlanBalances({ plan }: Props) {
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState<'saved' | 'held'>();
  const { due, savedMinor, heldMinor, carriedMinor } = plan;
  const arrived = amountFor(due, carriedMinor - heldMinor);
  const shared = {
    currency: due.currency,
    schema: balanceFormSchema(due.currency),
    onClose: () => setOpen(undefined),
  };
  return (
    <>
      <Card divided>
        <ListRow
          title="Saved so far"
          leading={<TopicTile topic="savings" />}
          trailing={amountFor(due, savedMinor)}
          onPress={() => setOpen('saved')}
        />
        <ListRow
          title="Carry-over"
          leading={<IconTile icon={CornerDownRight} tone={TONES.cyan} />}
          trailing={amountFor(due, carriedMinor)}
          onPress={() => setOpen('held')}
        />
      </Card>
      {open === 'saved' && (
        <AmountSheet
          title="Saved so far"
          label="Saved amount"
          hint="All you have put aside for this due date, apart from carry-over."
          amountMinor={savedMinor}
          onSave={amount => dispatch(setSavedAmount(plan, amount))}
          {...shared}
        />
      )}
      {open === 'held' && (
        <AmountSheet
          title="Carry-over"
          label="Earlier savings"
          hint={
            carriedMinor > heldMinor
              ? `On top of the ${arrived} moved from the due date before.`
              : 'What you already held for this bill before starting the plan.'
          }
          amountMinor={heldMinor}
          onSave={amount => dispatch(setEarlierSavings(plan, amount))}
          {...shared}
        />
      )}
    </>
  );
}

export default memo(PlanBalances);
