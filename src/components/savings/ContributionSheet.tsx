import { memo } from 'react';
import { currencySymbol } from '../../domain/money/currencies';
import { contributionFormSchema } from '../../domain/savings/savingsForms';
import { useAppDispatch } from '../../hooks/store';
import { useForm } from '../../hooks/useForm';
import { addContribution } from '../../store/thunks/savings';
import type { Day } from '../../types/days';
import type { Plan } from '../../types/savings';
import DateField from '../common/DateField';
import FormSheet from '../common/FormSheet';
import TextField from '../common/TextField';

interface Props {
  plan: Plan;
  today: Day;
  onClose(): void;
}

function ContributionSheet({ plan, today, onClose }: Props) {
  const dispatch = useAppDispatch();
  const { currency } = plan.due;
  const form = useForm(contributionFormSchema(currency, today), {
    amount: '',
    date: today,
  });
  const save = form.submit(({ amount, date }) => {
    dispatch(addContribution(plan, amount, date));
    onClose();
  });
  return (
    <FormSheet
      title="New contribution"
      saveLabel="Save contribution"
      dirty={form.dirty}
      onSave={save}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label="Amount"
        inputMode="decimal"
        prefix={currencySymbol(currency)}
        {...form.field('amount')}
      />
      <DateField label="Date" {...form.field('date')} />
    </FormSheet>
  );
}

export default memo(ContributionSheet);
