import type { Day, DayRange, Month } from '../../types/days';
import type { PayFrequency, PayRule } from '../../types/records/pay';
import {
  addDays,
  dayIn,
  dayOfMonth,
  daysBetween,
  eachMonth,
  isWithin,
  wrap,
} from '../days';
import { lastWeekdayIn } from './weekdays';

/** Days between paydays, for the frequencies that count in weeks. */
export const CYCLE_DAYS: Partial<Record<PayFrequency, number>> = {
  weekly: 7,
  fortnightly: 14,
  fourWeekly: 28,
};

function usualDatesIn(schedule: PayRule, month: Month): Day[] {
  const { frequency, anchorDate, secondDay, lastWeekday } = schedule;
  if (frequency === 'monthly' && lastWeekday !== undefined) {
    return [lastWeekdayIn(month, lastWeekday)];
  }
  const first = dayIn(month, dayOfMonth(anchorDate));
  return frequency === 'twiceMonthly' && secondDay
    ? [...new Set([first, dayIn(month, secondDay)])].sort()
    : [first];
}

/** The first day on or after `from` that is a whole number of cycles from the anchor. */
export function inStepWith(anchor: Day, cycleDays: number, from: Day): Day {
  return addDays(from, wrap(daysBetween(from, anchor), cycleDays));
}

/** Where paydays fall before a weekend, a holiday or the user moves any. */
export function usualDates(schedule: PayRule, range: DayRange): Day[] {
  const cycleDays = CYCLE_DAYS[schedule.frequency];
  if (!cycleDays) {
    return eachMonth(range)
      .flatMap(month => usualDatesIn(schedule, month))
      .filter(day => isWithin(day, range));
  }
  const first = inStepWith(schedule.anchorDate, cycleDays, range.from);
  const length = Math.floor(daysBetween(first, range.to) / cycleDays) + 1;
  return Array.from({ length }, (_, step) => addDays(first, step * cycleDays));
}

export function isUsualDate(schedule: PayRule, day: Day): boolean {
  return usualDates(schedule, { from: day, to: day }).length > 0;
}
