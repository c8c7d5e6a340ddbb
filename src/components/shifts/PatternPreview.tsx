import { memo } from 'react';
import { monthOf } from '../../domain/days';
import { unsavedDay } from '../../domain/shifts/unsavedDay';
import { useCellFormat } from '../../hooks/useCellFormat';
import type { Day, Weekday } from '../../types/days';
import type { Duty } from '../../types/records/rota';
import { rotaCell } from '../calendar/rotaCell';
import Field from '../common/Field';
import SmallMonth from './SmallMonth';

interface Props {
  /** The preview turns to this day's month whenever that changes. */
  from: Day;
  today: Day;
  weekStart: Weekday;
  dutiesOn(day: Day): readonly Duty[];
}

function PatternPreview({ from, dutiesOn, ...calendar }: Props) {
  const format = useCellFormat(true);
  return (
    <Field label="Preview">
      <SmallMonth
        {...calendar}
        key={monthOf(from)}
        opensAt={monthOf(from)}
        rowHeight={format.rowHeight}
        cellFor={day => rotaCell(unsavedDay(dutiesOn, day), format)}
      />
    </Field>
  );
}

export default memo(PatternPreview);
