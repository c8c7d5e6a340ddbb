import type { RotaDay } from '../../types/calendar';
import type { RotaShift } from '../../types/rota';
import { rememberBy } from '../remember';
import { isWork, minutesWorked } from '../shifts/duty';
import { lengthInWords } from '../shifts/dutyWords';
import { counted } from '../words';

const lengthOf = rememberBy<RotaShift, number>(minutesWorked);

/** "17 shifts · 154 hours". A shift counts whole on the day it starts, and leave does not count. */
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
