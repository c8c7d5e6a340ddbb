import { memo } from 'react';
import type { DayMark } from '../../types/calendar';
import Marks from '../calendar/Marks';
import MonthKey from '../calendar/MonthKey';

const BILL_MARKS: DayMark[] = [
  { words: 'Unpaid', bill: 'due' },
  { words: 'Paid', bill: 'paid' },
  { words: 'Overdue', bill: 'overdue' },
];

interface Props {
  /** The symbol on a payday's coin, if the month has one. */
  coin?: string;
}

function BillsKey({ coin }: Props) {
  const marks = coin ? [...BILL_MARKS, { words: 'Payday', coin }] : BILL_MARKS;
  return (
    <MonthKey
      entries={marks.map(mark => ({
        words: mark.words,
        mark: <Marks mark={mark} />,
      }))}
    />
  );
}

export default memo(BillsKey);
