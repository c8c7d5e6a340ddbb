import { wrap } from '../../domain/days';
import { weekdayName } from '../../domain/dayWords';
import { FREQUENCY_NAMES } from '../../domain/paydays/payWords';
import type { Weekday } from '../../types/days';
import { PAY_FREQUENCIES } from '../../types/records/pay';

export const FREQUENCY_OPTIONS = PAY_FREQUENCIES.map(value => ({
  value,
  label: FREQUENCY_NAMES[value],
}));

/** From Monday to Sunday. */
export const WEEKDAY_OPTIONS = Array.from({ length: 7 }, (_, index) => {
  const value = wrap(index + 1, 7) as Weekday;
  return { value, label: weekdayName(value) };
});

export function monthlyOptions(weekday: Weekday) {
  return [
    { value: 'date', label: 'A set date', detail: 'Such as the 28th' },
    {
      value: 'lastWorkingDay',
      label: 'Last working day',
      detail: 'The last day of the month that banks are open',
    },
    {
      value: 'lastWeekday',
      label: `Last ${weekdayName(weekday)}`,
      detail: 'Or the last of any other day of the week',
    },
  ] as const;
}

export const WEEKEND_OPTIONS = [
  { value: 'none', label: 'Same day' },
  { value: 'before', label: 'Paid before' },
  { value: 'after', label: 'Paid after' },
] as const;

export const REGION_OPTIONS = [
  { value: 'englandWales', label: 'England and Wales' },
  { value: 'scotland', label: 'Scotland' },
  { value: 'ni', label: 'Northern Ireland' },
  { value: 'none', label: 'None, only weekends' },
] as const;
