import { memo } from 'react';
import { useAppDispatch } from '../../hooks/store';
import { markDue } from '../../store/thunks/money';
import type { Due } from '../../types/money';
import PaidTick from '../money/PaidTick';

interface Props {
  due: Due;
  /** What its row is called. */
  name: string;
}

function DueTick({ due, name }: Props) {
  const dispatch = useAppDispatch();
  const opposite = due.status === 'paid' ? 'unpaid' : 'paid';
  return (
    <PaidTick
      label={`Mark ${name} ${opposite}`}
      paid={due.status === 'paid'}
      onPress={() => dispatch(markDue(due, opposite))}
    />
  );
}

export default memo(DueTick);
