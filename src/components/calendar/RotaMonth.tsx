import { memo } from 'react';
import { rememberBy } from '../../domain/remember';
import { useCellFormat } from '../../hooks/useCellFormat';
import type { DayMark, DayMarks, RotaDay } from '../../types/calendar';
import type { Day, Month, Weekday } from '../../types/days';
import Marks from './Marks';
import type { DayCell } from './MonthCell';
import MonthGrid from './MonthGrid';
import { rotaCell } from './rotaCell';

interface Props {
  month: Month;
  weekStart: Weekday;
  today: Day;
  days: readonly RotaDay[];
  marks: DayMarks;
  selectedDay?: Day;
  onPressDay(day: Day): void;
}

const drawn = rememberBy((mark: DayMark) => <Marks mark={mark} inCell />);

function marked(cell: DayCell, mark: DayMark | undefined): DayCell {
  if (!mark) {
    return cell;
  }
  const words = cell.words ? `${cell.words}, ${mark.words}` : mark.words;
  return { ...cell, words, marks: drawn(mark) };
}

function RotaMonth({ days, marks, ...grid }: Props) {
  const format = useCellFormat();
  return (
    <MonthGrid
      {...grid}
      grow
      rowHeight={format.rowHeight}
      cellFor={(day, index) =>
        marked(rotaCell(days[index]!, format), marks.get(day))
      }
    />
  );
}

export default memo(RotaMonth);
