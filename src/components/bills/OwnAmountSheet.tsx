import { memo } from 'react';
import { shortDayWithYear } from '../../domain/dayWords';
import { amountFormSchema } from '../../domain/money/amountForm';
import { useAppDispatch } from '../../hooks/store';
import { setOwnAmount } from '../../store/thunks/money';
import type { Due } from '../../types/money';
import AmountSheet from '../money/AmountSheet';

interface Props {
  due: Due;
  onClose(): void;
}

function OwnAmountSheet({ due, onClose }: Props) {
  const dispatch = useAppDispatch();
  return (
    <AmountSheet
      title={shortDayWithYear(due.date)}
      label="Amount"
      hint="For this due date only."
      currency={due.currency}
      amountMinor={due.amountMinor}
      schema={amountFormSchema(due.currency)}
      onSave={amount => {
        if (amount !== due.amountMinor) {
          dispatch(setOwnAmount(due, amount));
        }
      }}
      onClose={onClose}
    />
  );
}

export default memo(OwnAmountSheet);
