import type { PayFrequency, PayRule } from '../../types/records/pay';
import { dayOfMonth, weekdayOf } from '../days';
import { weekdayName } from '../dayWords';
import { listed, ordinal } from '../words';
import { CYCLE_DAYS } from './usualDates';

export const FREQUENCY_NAMES: Record<PayFrequency, string> = {
  weekly: 'Weekly',
  fortnightly: 'Fortnightly',
  fourWeekly: 'Every four weeks',
  twiceMonthly: 'Twice a month',
  monthly: 'Monthly',
};

export function isLastWorkingDay(schedule: PayRule): boolean {
  return (
    schedule.frequency === 'monthly' &&
    schedule.lastWeekday === undefined &&
    schedule.weekendRule === 'before' &&
    dayOfMonth(schedule.anchorDate) === 31
  );
}

function usualDayInWords(schedule: PayRule): string {
  const { frequency, anchorDate, secondDay, lastWeekday } = schedule;
  if (CYCLE_DAYS[frequency]) {
    return `${weekdayName(weekdayOf(anchorDate))}s`;
  }
  if (frequency === 'twiceMonthly' && secondDay) {
    const days = [dayOfMonth(anchorDate), secondDay].sort((a, b) => a - b);
    return `the ${listed(days.map(day => (day === 31 ? 'last day' : ordinal(day))))}`;
  }
  if (lastWeekday !== undefined) {
    return `the last ${weekdayName(lastWeekday)}`;
  }
  return isLastWorkingDay(schedule)
    ? 'the last working day'
    : `the ${ordinal(dayOfMonth(anchorDate))}`;
}

/** "Monthly on the 28th", "Every four weeks on Fridays". */
export function scheduleInWords(schedule: PayRule): string {
  return `${FREQUENCY_NAMES[schedule.frequency]} on ${usualDayInWords(schedule)}`;
}
