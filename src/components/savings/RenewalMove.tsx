import Forward from 'lucide-react-native/icons/forward';
import { memo, useState } from 'react';
import { TONES } from '../../constants/colors';
import { shortDayWithYear } from '../../domain/dayWords';
import { movableFrom, spareIn } from '../../domain/savings/plan';
import { balanceFormSchema } from '../../domain/savings/savingsForms';
import { amountFor } from '../../domain/savings/savingsWords';
import { useAppDispatch } from '../../hooks/store';
import { moveToRenewal } from '../../store/thunks/savings';
import type { Plan } from '../../types/savings';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import AmountSheet from '../money/AmountSheet';

interface Props {
  plan: Plan;
}

function RenewalMove({ plan }: Props) {
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState(false);
  const { due, renewal, movedOnMinor } = plan;
  const movable = movableFrom(plan);
  if (!renewal || movable === 0) {
    return null;
  }
  const most = amountFor(due, movable);
  const opening =
    movedOnMinor > 0 ? `${amountFor(due, movedOnMinor)} moved` : 'Carry over';
  return (
    <>
      <Card divided>
        <ListRow
          title="Move to renewal"
          detail={`${opening} to ${shortDayWithYear(renewal.date)}`}
          leading={<IconTile icon={Forward} tone={TONES.blue} />}
          onPress={() => setOpen(true)}
        />
      </Card>
      {open && (
        <AmountSheet
          title="Move to renewal"
          label="Amount to carry over"
          hint={`Up to ${most} in all. It stops counting for this due date.`}
          currency={due.currency}
          amountMinor={movedOnMinor || spareIn(plan)}
          schema={balanceFormSchema(due.currency, movable)}
          onSave={amount => dispatch(moveToRenewal(plan, amount))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export default memo(RenewalMove);
