import { memo } from 'react';
import { useAppDispatch } from '../../hooks/store';
import { markDue } from '../../store/thunks/money';
import type { Due } from '../../types/money';
import RoundTick from '../money/RoundTick';

interface Props {
  due: Due;
  /** What its row is called. */
  name: string;
}

function DueTick({ due, name }: Props) {
  const dispatch = useAppDispatch();
  const opposite = due.status === 'paid' ? 'unpaid' : 'paid';
  return (
    <RoundTick
      label={`Mark ${name} ${opposite}`}
      ticked={due.status === 'paid'}
      onPress={() => dispatch(markDue(due, opposite))}
    />
  );
}

export default memo(DueTick);
