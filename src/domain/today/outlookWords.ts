import type { ClockStyle } from '../../types/conventions';
import type { Day } from '../../types/days';
import { addDays, daysBetween, weekdayOf } from '../days';
import { distanceInWords, shortDay, weekdayName } from '../dayWords';
import { dutyHours, dutyTitle } from '../shifts/dutyWords';
import type { ShiftInView } from './outlook';

/** "Still running", "Later today", "Tomorrow", "Mon 15 Mar · in 5 days". */
export function stageInWords(
  { shift, stage }: ShiftInView,
  today: Day,
): string {
  switch (stage) {
    case 'running':
      return shift.date === today ? 'On now' : 'Still running';
    case 'later':
      return 'Later today';
    case 'finished':
      return 'Finished';
    case 'allDay':
      return 'Today';
    case 'next':
      return shift.date === addDays(today, 1)
        ? 'Tomorrow'
        : `${shortDay(shift.date, today)} · ${distanceInWords(shift.date, today)}`;
  }
}

/** "ends today", "ends Friday", for a shift that runs past its own date. */
export function finishInWords(
  { shift }: ShiftInView,
  today: Day,
): string | undefined {
  if (shift.midnights === 0) {
    return undefined;
  }
  const lastDay = addDays(shift.date, shift.midnights);
  return daysBetween(today, lastDay) > 1
    ? `ends ${weekdayName(weekdayOf(lastDay))}`
    : `ends ${distanceInWords(lastDay, today)}`;
}

/** "Tomorrow, Ward A, Early, 07:00 to 15:00, North wing" */
export function shiftAloud(
  entry: ShiftInView,
  today: Day,
  clock: ClockStyle,
): string {
  const { shift } = entry;
  return [
    stageInWords(entry, today),
    dutyTitle(shift, ', '),
    dutyHours(shift, clock, ' to '),
    shift.location,
  ]
    .filter(Boolean)
    .join(', ');
}
