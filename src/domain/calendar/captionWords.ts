import type { RotaDay } from '../../types/calendar';
import type { Participant } from '../../types/overlap';
import type { RotaShift } from '../../types/rota';
import { rememberBy } from '../remember';
import { isWork, minutesWorked } from '../shifts/duty';
import { lengthInWords } from '../shifts/dutyWords';
import { counted, listed } from '../words';

/** What one line holds on a small phone. */
const LONGEST_CAPTION = 30;

const lengthOf = rememberBy<RotaShift, number>(minutesWorked);

/** "17 shifts · 154 hours". A shift counts whole on the day it starts, and leave does not count. */
export function totalsInWords(days: readonly RotaDay[]): string {
  const worked = days.flatMap(day => day.shifts).filter(isWork);
  if (worked.length === 0) {
    const isWorked = days.some(day => day.running.length > 0);
    const none = isWorked ? 'No shift starts' : 'No shifts';
    return days.some(day => day.known) ? none : 'Not shared';
  }
  const shifts = counted(worked.length, 'shift');
  const minutes = worked.reduce((sum, shift) => sum + lengthOf(shift), 0);
  if (minutes === 0) {
    return shifts;
  }
  const hedge = worked.every(shift => shift.start) ? '' : 'at least ';
  return `${shifts} · ${hedge}${lengthInWords(minutes)}`;
}

/** "You and Partner", or "You and 9 others" where the names would run on. */
export function partyInWords(party: readonly Participant[]): string {
  const named = listed(party.map(({ person }) => person?.name ?? 'You'));
  return named.length > LONGEST_CAPTION
    ? `You and ${counted(party.length - 1, 'other')}`
    : named;
}
