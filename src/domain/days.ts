import type { Day, DayRange, Month, Time, Weekday } from '../types/days';

// Days are counted in UTC, where each lasts 24 hours. Only `dayAt`, `timeAt`
// and `instantOf` look at the device's time zone.

export const DAY_MINUTES = 1440;
export const MINUTE_MS = 60_000;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;

function twoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/** A remainder that is never negative, for cycles that run both ways. */
export function wrap(value: number, length: number): number {
  return ((value % length) + length) % length;
}

/** Days since 1970-01-01. */
export function dayNumber(day: Day): number {
  return Date.parse(day) / DAY_MS;
}

export function addDays(day: Day, count: number): Day {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return dayNumber(to) - dayNumber(from);
}

export function weekdayOf(day: Day): Weekday {
  return new Date(day).getUTCDay() as Weekday;
}

export function yearOf(dayOrMonth: Day | Month): number {
  return Number(dayOrMonth.slice(0, 4));
}

/** January is 1. */
export function monthNumberOf(dayOrMonth: Day | Month): number {
  return Number(dayOrMonth.slice(5, 7));
}

export function dayOfMonth(day: Day): number {
  return Number(day.slice(8));
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function monthIn(year: number, monthNumber: number): Month {
  return `${String(year).padStart(4, '0')}-${twoDigits(monthNumber)}`;
}

function monthCount(month: Month): number {
  return yearOf(month) * 12 + monthNumberOf(month) - 1;
}

export function addMonths(month: Month, count: number): Month {
  const total = monthCount(month) + count;
  return monthIn(Math.floor(total / 12), (total % 12) + 1);
}

export function monthsBetween(from: Month, to: Month): number {
  return monthCount(to) - monthCount(from);
}

export function monthLength(month: Month): number {
  return new Date(
    Date.UTC(yearOf(month), monthNumberOf(month), 0),
  ).getUTCDate();
}

/** The 31st of a shorter month is its last day. */
export function dayIn(month: Month, wanted: number): Day {
  const clamped = wanted > 28 ? Math.min(wanted, monthLength(month)) : wanted;
  return `${month}-${twoDigits(clamped)}`;
}

export function monthRange(month: Month): DayRange {
  return { from: dayIn(month, 1), to: dayIn(month, 31) };
}

export function weekRange(day: Day, weekStart: Weekday): DayRange {
  const from = addDays(day, -wrap(weekdayOf(day) - weekStart, 7));
  return { from, to: addDays(from, 6) };
}

export function isWithin(day: Day, range: DayRange): boolean {
  return day >= range.from && day <= range.to;
}

export function earlierOf(a: Day, b: Day): Day {
  return a < b ? a : b;
}

export function laterOf(a: Day, b: Day): Day {
  return a > b ? a : b;
}

export function eachMonth({ from, to }: DayRange): Month[] {
  const length = monthsBetween(monthOf(from), monthOf(to)) + 1;
  return Array.from({ length }, (_, index) => addMonths(monthOf(from), index));
}

export function eachDay(range: DayRange): Day[] {
  const days: Day[] = [];
  for (const month of eachMonth(range)) {
    const first = month === monthOf(range.from) ? dayOfMonth(range.from) : 1;
    const last =
      month === monthOf(range.to) ? dayOfMonth(range.to) : monthLength(month);
    for (let date = first; date <= last; date++) {
      days.push(`${month}-${twoDigits(date)}`);
    }
  }
  return days;
}

/** Minutes since midnight. */
export function minutesOf(time: Time): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function timeFromMinutes(minutes: number): Time {
  const inDay = wrap(minutes, DAY_MINUTES);
  return `${twoDigits(Math.floor(inDay / 60))}:${twoDigits(inDay % 60)}`;
}

export function dayAt(instant: number): Day {
  const date = new Date(instant);
  return dayIn(
    monthIn(date.getFullYear(), date.getMonth() + 1),
    date.getDate(),
  );
}

export function timeAt(instant: number): Time {
  const date = new Date(instant);
  return timeFromMinutes(date.getHours() * 60 + date.getMinutes());
}

/** When the device's clock shows this day and time. */
export function instantOf(day: Day, time: Time): number {
  return new Date(
    yearOf(day),
    monthNumberOf(day) - 1,
    dayOfMonth(day),
    0,
    minutesOf(time),
  ).getTime();
}
