import { memo } from 'react';
import { clockTime } from '../../domain/dayWords';
import { useAppSelector } from '../../hooks/store';
import { selectClock } from '../../store/selectors/surroundings';
import type { Time } from '../../types/days';
import Field, { type FieldWords } from './Field';
import PickerControl from './PickerControl';

interface Props extends FieldWords {
  value: Time | undefined;
  onChange(time: Time): void;
}

function TimeField({ value, onChange, ...words }: Props) {
  const clock = useAppSelector(selectClock);
  return (
    <Field {...words}>
      <PickerControl
        mode="time"
        label={words.label}
        value={value || undefined}
        wording={value ? clockTime(value, clock) : 'Choose'}
        suggestion="09:00"
        invalid={!!words.error}
        onChange={onChange}
      />
    </Field>
  );
}

export default memo(TimeField);
