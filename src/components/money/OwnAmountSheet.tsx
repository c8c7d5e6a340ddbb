import { memo } from 'react';
import { amountFormSchema } from '../../domain/bills/billForm';
import { shortDayWithYear } from '../../domain/dayWords';
import { figureOf } from '../../domain/money/amounts';
import { currencySymbol } from '../../domain/money/currencies';
import { useAppDispatch } from '../../hooks/store';
import { useForm } from '../../hooks/useForm';
import { setOwnAmount } from '../../store/thunks/money';
import type { Due } from '../../types/money';
import TextField from '../common/TextField';
import FormSheet from './FormSheet';

interface Props {
  due: Due;
  onClose(): void;
}

function OwnAmountSheet({ due, onClose }: Props) {
  const dispatch = useAppDispatch();
  const form = useForm(amountFormSchema(due.currency), {
    amount: figureOf(due),
  });
  const save = form.submit(({ amount }) => {
    if (amount !== due.amountMinor) {
      dispatch(setOwnAmount(due, amount));
    }
    onClose();
  });
  return (
    <FormSheet
      title={shortDayWithYear(due.date)}
      saveLabel="Save amount"
      dirty={form.dirty}
      onSave={save}
      onClose={onClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label="Amount"
        hint="For this due date only."
        inputMode="decimal"
        prefix={currencySymbol(due.currency)}
        {...form.field('amount')}
      />
    </FormSheet>
  );
}

export default memo(OwnAmountSheet);
