import { memo } from 'react';
import { statusInWords } from '../../domain/bills/billWords';
import { shortDay } from '../../domain/dayWords';
import { moneyInWords } from '../../domain/money/amounts';
import type { Day } from '../../types/days';
import type { Due } from '../../types/money';
import ListRow from '../common/ListRow';
import DueTick from './DueTick';

interface Props {
  due: Due;
  today: Day;
  onPress(due: Due): void;
}

/** A due date among others of the same bill. */
function DateRow({ due, today, onPress }: Props) {
  const day = shortDay(due.date, today);
  const isSkipped = due.status === 'skipped';
  const isFixed = due.bill.historyOnly;
  return (
    <ListRow
      title={day}
      detail={statusInWords(due, today)}
      trailing={!isSkipped && moneyInWords(due)}
      onPress={isFixed ? undefined : () => onPress(due)}
      control={!isSkipped && !isFixed && <DueTick due={due} name={day} />}
    />
  );
}

export default memo(DateRow);
