import type { Day } from '../../types/days';
import type { Stint } from '../../types/overlap';
import type { Duty } from '../../types/records/rota';
import { addDays } from '../days';
import { dutySignature } from './duty';

/** A day of duties that are still being drawn, with those that run into it. */
export function unsavedDay(dutiesOn: (day: Day) => readonly Duty[], day: Day) {
  const running = [2, 1].flatMap((daysIn): Stint[] => {
    const date = addDays(day, -daysIn);
    return dutiesOn(date)
      .filter(duty => duty.midnights >= daysIn)
      .map(duty => ({
        daysIn,
        shift: { ...duty, id: dutySignature(duty), personId: null, date },
      }));
  });
  return { shifts: dutiesOn(day), running };
}
