import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import type { Day } from '../../types/days';
import type { Plan } from '../../types/savings';
import Button from '../common/Button';
import ContributionSheet from './ContributionSheet';

interface Props {
  plan: Plan;
  today: Day;
}

function AddContribution({ plan, today }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        icon={Plus}
        label="Add contribution"
        onPress={() => setOpen(true)}
      />
      {open && (
        <ContributionSheet
          plan={plan}
          today={today}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export default memo(AddContribution);
