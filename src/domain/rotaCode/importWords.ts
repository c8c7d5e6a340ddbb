import type { ClockStyle } from '../../types/conventions';
import type { Day, DayRange } from '../../types/days';
import type { Duty } from '../../types/records/rota';
import { daysBetween, dayOfMonth, weekdayOf } from '../days';
import { shortDay, shortWeekdayName } from '../dayWords';
import { isWork } from '../shifts/duty';
import { dutyHours, dutyTitle, TYPE_NAMES } from '../shifts/dutyWords';
import { counted, listed } from '../words';
import type { Replacement } from './replacement';

const FORTNIGHT = 14;
const DAYS_NAMED = 4;

/** "Tue 9", with the month where the range is long enough to need it. */
function dayLabel(day: Day, { from, to }: DayRange): string {
  return daysBetween(from, to) < FORTNIGHT
    ? `${shortWeekdayName(weekdayOf(day))} ${dayOfMonth(day)}`
    : shortDay(day);
}

function withHours(duty: Duty, clock: ClockStyle): string {
  const name = TYPE_NAMES[duty.type];
  if (duty.start) {
    return `${name} ${dutyHours(duty, clock)}`;
  }
  const length = ['', ' overnight', ' over two nights'][duty.midnights];
  return isWork(duty) ? `${name}${length} (no times)` : name;
}

/** "Tue 9: Late → Off", in the fewest words that tell the two apart. */
export function differenceInWords(
  { date, before, after }: Replacement,
  range: DayRange,
  clock: ClockStyle,
): string {
  const sides = (word: (duty: Duty) => string, blank: string) =>
    [before, after].map(shifts => shifts.map(word).join(' + ') || blank);
  const wordings = [
    sides(duty => TYPE_NAMES[duty.type], TYPE_NAMES.off),
    sides(duty => withHours(duty, clock), TYPE_NAMES.off),
  ];
  const telling =
    wordings.find(([was, now]) => was !== now) ??
    sides(
      duty => dutyTitle(duty) + (duty.location ? ` at ${duty.location}` : ''),
      'Blank',
    );
  return `${dayLabel(date, range)}: ${telling.join(' → ')}`;
}

/** "Tue 9: Early 06:00 – 14:00", for a day that had not been shared before. */
export function arrivalInWords(
  { date, after }: Replacement,
  range: DayRange,
  clock: ClockStyle,
): string {
  const shifts = after.map(duty => withHours(duty, clock));
  return `${dayLabel(date, range)}: ${shifts.join(' + ')}`;
}

/** "Tue 9 and Wed 10", or "12 days". */
export function daysInWords(days: readonly Day[], range: DayRange): string {
  return days.length > DAYS_NAMED
    ? counted(days.length, 'day')
    : listed(days.map(day => dayLabel(day, range)));
}
