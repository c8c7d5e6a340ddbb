import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { memo, useState, type ReactNode } from 'react';
import { monthOf } from '../../domain/days';
import { datesInWords } from '../../domain/shifts/dutyWords';
import type { Day, Weekday } from '../../types/days';
import type { Rota } from '../../types/rota';
import Chip from '../common/Chip';
import Columns from '../common/Columns';
import DateField from '../common/DateField';
import Field from '../common/Field';
import FieldFace from '../common/FieldFace';
import Touchable from '../common/Touchable';
import DatesSheet from './DatesSheet';

const WIDTHS = [5, 4];

interface Props {
  rota: Rota;
  value: Day[];
  error?: string;
  /** The date is only the editor's guess, so the calendar opens with none selected. */
  guessed: boolean;
  today: Day;
  weekStart: Weekday;
  /** Offered beside Assign to dates, until there are several. */
  patternButton: ReactNode;
  onChange(dates: Day[]): void;
}

function WhenFields({
  rota,
  value: dates,
  error,
  guessed,
  today,
  weekStart,
  patternButton,
  onChange,
}: Props) {
  const [assigning, setAssigning] = useState(false);
  const [guess] = useState(guessed ? dates : undefined);
  const assign = () => setAssigning(true);
  return (
    <>
      {dates.length > 1 ? (
        <Field label="Dates" hint={datesInWords(dates, today)}>
          <Touchable aria-label={`${dates.length} dates`} onPress={assign}>
            <FieldFace
              wording={`${dates.length} dates`}
              icon={CalendarDays}
              blank={false}
              invalid={false}
            />
          </Touchable>
        </Field>
      ) : (
        <DateField
          label="Date"
          value={dates[0]}
          error={error}
          onChange={date => onChange([date])}
        />
      )}
      <Columns weights={WIDTHS}>
        <Chip label="Assign to dates" icon={CalendarDays} onPress={assign} />
        {dates.length < 2 && patternButton}
      </Columns>
      {assigning && (
        <DatesSheet
          rota={rota}
          dates={dates === guess ? [] : dates}
          opensAt={monthOf(dates[0] ?? today)}
          today={today}
          weekStart={weekStart}
          onChange={onChange}
          onClose={() => setAssigning(false)}
        />
      )}
    </>
  );
}

export default memo(WhenFields);
