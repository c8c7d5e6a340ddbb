import { memo } from 'react';
import { rememberBy } from '../../domain/remember';
import { useCellFormat } from '../../hooks/useCellFormat';
import type { DayMark, DayMarks, RotaDay } from '../../types/calendar';
import type { Day, Month, Weekday } from '../../types/days';
import type { Comparison } from '../../types/overlap';
import { overlapRowHeight } from '../overlap/CellLane';
import { useOverlapCells } from '../overlap/useOverlapCells';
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
  /** Shown in place of the days and marks. The grid is the same, so its cells are reused. */
  comparison?: Comparison;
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

function RotaMonth({ days, marks, comparison, ...grid }: Props) {
  const format = useCellFormat();
  const overlapCells = useOverlapCells(format);
  const together = comparison && overlapCells(comparison, grid.month);
  const rowHeight = days.some(day => day.shifts.length > 1)
    ? format.rowHeight
    : format.snugRowHeight;
  return (
    <MonthGrid
      {...grid}
      grow
      rowHeight={together ? overlapRowHeight(format) : rowHeight}
      cellFor={(day, index) =>
        together?.[index] ??
        marked(rotaCell(days[index]!, format), marks.get(day))
      }
    />
  );
}

export default memo(RotaMonth);
