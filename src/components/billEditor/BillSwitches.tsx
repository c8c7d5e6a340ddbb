import { memo } from 'react';
import type { billFormSchema } from '../../domain/bills/billForm';
import { useAppSelector } from '../../hooks/store';
import type { useForm } from '../../hooks/useForm';
import { selectSavingsPreview } from '../../store/selectors/savings';
import type { Ledger } from '../../types/money';
import Card from '../common/Card';
import SwitchRow from '../common/SwitchRow';

interface Props {
  form: ReturnType<typeof useForm<typeof billFormSchema>>;
  /** The bill as the form has it, once it says enough. */
  draft?: Ledger;
}

function BillSwitches({ form, draft }: Props) {
  const { frequency, helpSave, splitMonthly } = form.values;
  const isSaving = frequency === 'yearly' ? helpSave : splitMonthly;
  const plan = useAppSelector(state =>
    draft && isSaving
      ? selectSavingsPreview(state, draft)
      : 'Put a little aside each payday',
  );
  return (
    <Card divided>
      {frequency === 'yearly' && (
        <SwitchRow
          label="Help me save"
          detail={plan}
          {...form.field('helpSave')}
        />
      )}
      {frequency === 'monthly' && (
        <SwitchRow
          label="Split across paydays"
          detail={plan}
          {...form.field('splitMonthly')}
        />
      )}
      <SwitchRow
        label="Paid automatically"
        detail="Direct Debit or standing order"
        {...form.field('autoPaid')}
      />
    </Card>
  );
}

export default memo(BillSwitches);
