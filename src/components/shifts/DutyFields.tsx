import { memo } from 'react';
import { clockMinutes, isWork, minutesWorked } from '../../domain/shifts/duty';
import {
  dutyOfForm,
  finishDay,
  finishProblem,
  hasHiddenTimes,
  withTimes,
  withType,
  type DutyForm,
} from '../../domain/shifts/dutyForm';
import { lengthInWords } from '../../domain/shifts/dutyWords';
import type { Day } from '../../types/days';
import Columns from '../common/Columns';
import Segmented from '../common/Segmented';
import TextField from '../common/TextField';
import TimeField from '../common/TimeField';
import TypeField from './TypeField';

const FINISH_DAYS = ['Same day', 'Next day', 'Two days later'].map(
  (label, value) => ({ label, value }),
);

interface Props {
  values: DutyForm;
  errors: Partial<Record<keyof DutyForm, string>>;
  /** Where the duty is for one day, its length allows for a clock change. */
  date?: Day;
  onChange(changed: Partial<DutyForm>): void;
}

function lengthHint(values: DutyForm, date?: Day): string {
  if (hasHiddenTimes(values)) {
    return 'The times weren’t shared. You can leave them blank.';
  }
  const duty = dutyOfForm(values);
  const byTheClock = clockMinutes(duty);
  const real = date ? minutesWorked({ ...duty, date }) : byTheClock;
  return real === byTheClock || real <= 0
    ? `Lasts ${lengthInWords(byTheClock)}`
    : `Lasts ${lengthInWords(real)}, as the clocks change`;
}

function DutyFields({ values, errors, date, onChange }: Props) {
  const retime = ({ type, start, end, daysLater, ownTimes }: DutyForm) =>
    onChange({ type, start, end, daysLater, ownTimes });
  return (
    <>
      <TextField
        label="Duty name"
        placeholder={isWork(values) ? 'Such as Ward A' : 'Such as Annual leave'}
        autoCapitalize="sentences"
        returnKeyType="done"
        value={values.dutyName}
        error={errors.dutyName}
        onChange={dutyName => onChange({ dutyName })}
      />
      <TypeField
        value={values.type}
        onChange={type => retime(withType(values, type))}
      />
      {isWork(values) && (
        <>
          <Columns>
            <TimeField
              label="Start"
              value={values.start}
              error={errors.start}
              onChange={start => retime(withTimes(values, { start }))}
            />
            <TimeField
              label="Finish"
              value={values.end}
              error={errors.end}
              onChange={end => retime(withTimes(values, { end }))}
            />
          </Columns>
          <Segmented
            hideLabel
            label="Day it ends"
            options={FINISH_DAYS}
            value={finishDay(values)}
            error={errors.daysLater}
            hint={finishProblem(values) ?? lengthHint(values, date)}
            onChange={daysLater => onChange({ daysLater })}
          />
        </>
      )}
    </>
  );
}

export default memo(DutyFields);
