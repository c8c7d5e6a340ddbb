import Plus from 'lucide-react-native/icons/plus';
import { memo, useLayoutEffect, useRef, useState } from 'react';
import type { Day } from '../../types/days';
import type { Plan } from '../../types/savings';
import Button from '../common/Button';
import ContributionSheet from './ContributionSheet';

/** The button lies under the sheet's Save, where a double tap would land on it. */
const REST_MS = 450;

interface Props {
  plan: Plan;
  today: Day;
}

function AddContribution({ plan, today }: Props) {
  const [open, setOpen] = useState(false);
  const closedAt = useRef(0);
  useLayoutEffect(
    () => () => {
      if (open) {
        closedAt.current = Date.now();
      }
    },
    [open],
  );
  return (
    <>
      <Button
        icon={Plus}
        label="Add contribution"
        onPress={() =>
          setOpen(Math.abs(Date.now() - closedAt.current) > REST_MS)
        }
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
