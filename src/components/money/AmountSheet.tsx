import { memo } from 'react';
import type { GenericSchema } from 'valibot';
import { figureOf } from '../../domain/money/amounts';
import { currencySymbol } from '../../domain/money/currencies';
import { useForm } from '../../hooks/useForm';
import FormSheet from '../common/FormSheet';
import TextField from '../common/TextField';

interface Props {
  title: string;
  label: string;
  hint: string;
  currency: string;
  amountMinor: number;
  schema: GenericSchema<{ amount: string }, { amount: number }>;
  onSave(amountMinor: number): void;
  onClose(): void;
}

function AmountSheet({
  title,
  label,
  hint,
  currency,
  amountMinor,
  schema,
  onSave,
  onClose,
}: Props) {
  const form = useForm(schema, {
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

export default memo(AmountSheet);
