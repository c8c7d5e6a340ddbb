import X from 'lucide-react-native/icons/x';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { earlierOf, isWithin, laterOf } from '../../domain/days';
import { shortDayWithYear } from '../../domain/dayWords';
import { useAppSelector } from '../../hooks/store';
import { selectToday } from '../../store/selectors/surroundings';
import type { Day } from '../../types/days';
import Field, { type FieldWords } from './Field';
import IconButton from './IconButton';
import PickerControl from './PickerControl';

interface Props extends FieldWords {
  value: Day | undefined;
  onChange(day: Day): void;
  /** Given where the date is optional. */
  onClear?(): void;
  placeholder?: string;
  min?: Day;
  max?: Day;
}

function DateField({
  value,
  onChange,
  onClear,
  placeholder = 'Choose a date',
  min = '1970-01-01',
  max = '2099-12-31',
  ...words
}: Props) {
  const today = useAppSelector(selectToday);
  const [refusal, setRefusal] = useState<{ keeping: Day | undefined }>();
  const error =
    refusal && refusal.keeping === value
      ? `Choose a date from ${shortDayWithYear(min)} to ${shortDayWithYear(max)}`
      : words.error;

  function take(day: Day) {
    const fits = isWithin(day, { from: min, to: max });
    setRefusal(fits ? undefined : { keeping: value });
    if (fits) {
      onChange(day);
    }
  }

  return (
    <Field {...words} error={error}>
      <View style={styles.line}>
        <View style={styles.grown}>
          <PickerControl
            mode="date"
            label={words.label}
            value={value || undefined}
            wording={value ? shortDayWithYear(value) : placeholder}
            suggestion={earlierOf(laterOf(today, min), max)}
            min={min}
            max={max}
            invalid={!!error}
            onChange={take}
          />
        </View>
        {onClear && !!value && (
          <IconButton
            variant="tinted"
            icon={X}
            label={`Clear ${words.label.toLowerCase()}`}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

export default memo(DateField);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  grown: { flex: 1 },
});
