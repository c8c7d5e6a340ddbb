import { memo } from 'react';
import { figureOf } from '../../domain/money/amounts';
import { currencySymbol } from '../../domain/money/currencies';
import { balanceFormSchema } from '../../domain/savings/savingsForms';
import { useForm } from '../../hooks/useForm';
import TextField from '../common/TextField';
import FormSheet from '../money/FormSheet';

interface Props {
  title: string;
  label: string;
  hint: string;
  currency: string;
  amountMinor: number;
  mostMinor?: number;
  onSave(amountMinor: number): void;
  onClose(): void;
}

function BalanceSheet({
  title,
  label,
  hint,
  currency,
  amountMinor,
  mostMinor,
  onSave,
  onClose,
}: Props) {
  const form = useForm(balanceFormSchema(currency, mostMinor), {
    amount: amountMinor > 0 ? figureOf({ amountMinor, currency }) : '',
  });
  const save = form.submit(({ amount }) => {
    onSave(amount);
    onClose();
  });
  return (
    <FormSheet
      title={title}
      saveLabel="Save amount"
      dirty={form.dirty}
      onSave={save}
      onClose={onClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={label}
        hint={hint}
        inputMode="decimal"
        prefix={currencySymbol(currency)}
        onSubmitEditing={save}
        {...form.field('amount')}
      />
    </FormSheet>
  );
}

export default memo(BalanceSheet);
