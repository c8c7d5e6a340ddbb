import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { shortDay } from '../../domain/dayWords';
import {
  stepOf,
  withStartDate,
  yearEndFrom,
  type PatternForm,
} from '../../domain/shifts/patternForm';
import { ordinal } from '../../domain/words';
import Chip from '../common/Chip';
import DateField from '../common/DateField';
import SelectField from '../common/SelectField';

interface Props {
  form: PatternForm;
  endError?: string;
  onChange(changed: Partial<PatternForm>): void;
}

function PatternDates({ form, endError, onChange }: Props) {
  const yearEnd = yearEndFrom(form.startDate);
  const steps = Array.from({ length: form.cycleDays }, (_, step) => ({
    value: step,
    label: `${ordinal(step + 1)}: ${stepOf(form, step).words}`,
  }));
  return (
    <>
      <DateField
        label="Start date"
        value={form.startDate}
        onChange={day => onChange(withStartDate(form, day))}
      />
      {form.cycleDays > 1 && form.duties.length > 0 && (
        <SelectField
          label={`Which day of the cycle is ${shortDay(form.startDate)}?`}
          options={steps}
          value={form.startOffset % form.cycleDays}
          onChange={startOffset => onChange({ startOffset })}
        />
      )}
      <DateField
        label="End date"
        placeholder="Optional"
        value={form.endDate}
        error={endError}
        onChange={endDate => onChange({ endDate })}
      />
      <View style={styles.shortcuts}>
        <Chip
          label="No end"
          selected={!form.endDate}
          onPress={() => onChange({ endDate: undefined })}
        />
        <Chip
          label="After a year"
          selected={form.endDate === yearEnd}
          onPress={() => onChange({ endDate: yearEnd })}
        />
      </View>
    </>
  );
}

export default memo(PatternDates);

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
