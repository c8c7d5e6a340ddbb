import { memo } from 'react';
import type { billFormSchema } from '../../domain/bills/billForm';
import type { useForm } from '../../hooks/useForm';
import Card from '../common/Card';
import SwitchRow from '../common/SwitchRow';

interface Props {
  form: ReturnType<typeof useForm<typeof billFormSchema>>;
  /** What saving for the bill would take, once the form says enough. */
  plan?: string;
}

function BillSwitches({
  form,
  plan = 'Put a little aside each payday',
}: Props) {
  const { frequency } = form.values;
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
