import { memo } from 'react';
import { dayAndMonth, weekdayName } from '../../domain/dayWords';
import {
  nextUsualChoices,
  questionsFor,
  type PayAnswers,
} from '../../domain/paydays/payAnswers';
import type { PayForm } from '../../hooks/usePayForm';
import ChipChoice from '../common/ChipChoice';
import Columns from '../common/Columns';
import Segmented from '../common/Segmented';
import SelectField from '../common/SelectField';
import DayOfMonthField from './DayOfMonthField';
import {
  FREQUENCY_OPTIONS,
  monthlyOptions,
  REGION_OPTIONS,
  WEEKDAY_OPTIONS,
  WEEKEND_OPTIONS,
} from './payOptions';

interface Props {
  form: PayForm;
}

function PayFields({ form }: Props) {
  const { values, field, today } = form;
  const asked = questionsFor(values);

  /** A new frequency or weekday keeps the chosen next payday only if it is still on offer. */
  function changeCycle(changed: Partial<PayAnswers>) {
    const offered = nextUsualChoices({ ...values, ...changed }, today);
    form.patch({
      ...changed,
      nextUsual: offered.find(day => day === values.nextUsual),
    });
  }

  return (
    <>
      <ChipChoice
        label="How often are you paid?"
        options={FREQUENCY_OPTIONS}
        value={values.frequency}
        onChange={frequency => changeCycle({ frequency })}
      />
      <Columns>
        {asked.monthlyOn && (
          <SelectField
            label="Paid on"
            options={monthlyOptions(values.weekday)}
            {...field('monthlyOn')}
          />
        )}
        {asked.weekday && (
          <SelectField
            label="Day of the week"
            options={WEEKDAY_OPTIONS}
            value={values.weekday}
            onChange={weekday => changeCycle({ weekday })}
          />
        )}
        {asked.firstDay && (
          <DayOfMonthField
            label={asked.secondDay ? 'First payday' : 'Day of the month'}
            {...field('firstDay')}
          />
        )}
        {asked.secondDay && (
          <DayOfMonthField label="Second payday" {...field('secondDay')} />
        )}
      </Columns>
      {asked.nextUsual && (
        <ChipChoice
          label={`Which ${weekdayName(values.weekday)} is your next payday?`}
          hint="Choose the usual date, even if that pay will come early or late."
          options={nextUsualChoices(values, today).map(day => ({
            value: day,
            label: dayAndMonth(day),
          }))}
          {...field('nextUsual')}
        />
      )}
      {asked.weekendRule && (
        <Segmented
          label="If it falls on a weekend or bank holiday"
          options={WEEKEND_OPTIONS}
          {...field('weekendRule')}
        />
      )}
      {asked.region && (
        <SelectField
          label="Bank holidays"
          options={REGION_OPTIONS}
          {...field('region')}
        />
      )}
    </>
  );
}

export default memo(PayFields);
