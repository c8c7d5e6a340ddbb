import type { Day } from '../../types/days';
import type { Duty } from '../../types/records/rota';
import type { Rota } from '../../types/rota';
import { shortDay } from '../dayWords';
import { liveOnShelf } from '../records/tables';
import { dutySignature } from '../shifts/duty';

interface EnteredDuty {
  key: string;
  duty: Duty;
  /** "Thu 11 Mar", "5 dates from Thu 11 Mar", "Repeats from Thu 11 Mar". */
  when: string;
}

/** A new rota in a few lines: one for each duty. */
export function enteredDuties(rota: Rota, today: Day): EnteredDuty[] {
  const byDuty = new Map<string, { duty: Duty; dates: Day[] }>();
  for (const shift of liveOnShelf(rota.shifts)) {
    const key = dutySignature(shift);
    const same = byDuty.get(key) ?? { duty: shift, dates: [] };
    same.dates.push(shift.date);
    byDuty.set(key, same);
  }
  const dated = [...byDuty].map(([key, { duty, dates }]) => {
    const first = shortDay(dates.sort()[0]!, today);
    const when =
      dates.length > 1 ? `${dates.length} dates from ${first}` : first;
    return { key, duty, when };
  });
  const repeating = liveOnShelf(rota.patterns).flatMap(pattern =>
    pattern.duties.map(({ key, templateShift }) => ({
      key: `${pattern.id}_${key}`,
      duty: templateShift,
      when: `Repeats from ${shortDay(pattern.startDate, today)}`,
    })),
  );
  return [...dated, ...repeating];
}
