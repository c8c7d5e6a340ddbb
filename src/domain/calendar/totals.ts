import type { RotaDay } from '../../types/calendar';
import type { RotaShift } from '../../types/rota';
import { rememberBy } from '../remember';
import { isWork, minutesWorked } from '../shifts/duty';
import { counted } from '../words';

/** "8 h", "12 h 30 min", "45 min". */
export function lengthInWords(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [hours && `${hours} h`, rest && `${rest} min`]
    .filter(Boolean)
    .join(' ');
}

const lengthOf = rememberBy<RotaShift, number>(minutesWorked);

/** "17 shifts · 154 h 30 min". A shift counts whole on the day it starts, and leave does not count. */
export function totalsInWords(days: readonly RotaDay[]): string {
  const worked = days.flatMap(day => day.shifts).filter(isWork);
  if (worked.length === 0) {
    return days.some(day => day.known) ? 'No shifts' : 'Not shared';
  }
  const shifts = counted(worked.length, 'shift');
  const minutes = worked.reduce((sum, shift) => sum + lengthOf(shift), 0);
  if (minutes === 0) {
    return shifts;
  }
  const hedge = worked.every(shift => shift.start) ? '' : 'at least ';
  return `${shifts} · ${hedge}${lengthInWords(minutes)}`;
}
