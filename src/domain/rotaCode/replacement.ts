import type { Day } from '../../types/days';
import type { Change } from '../../types/records';
import type { Rota, RotaShift } from '../../types/rota';
import { eachDay } from '../days';
import { drop, put } from '../records/changes';
import { dutySignature } from '../shifts/duty';
import { shiftsOn } from '../shifts/rota';
import { runsInto, sharedDuty, type RotaCode } from './format';

/** The shifts that a code takes off one day of a rota, and those it puts there. */
export interface Replacement {
  date: Day;
  before: readonly RotaShift[];
  after: readonly RotaShift[];
}

/**
 * Ids come from the code, so two devices that import it write the same records.
 * A day's shifts are numbered apart by how far they run, which gives a lead-in
 * the id that it has in the code for its own week.
 */
function incomingByDay(code: RotaCode, personId: Rota['personId']) {
  const days = new Map<Day, RotaShift[]>(eachDay(code).map(day => [day, []]));
  for (const shift of code.shifts) {
    const { date } = shift;
    const duty = sharedDuty(shift);
    const others = days.get(date) ?? [];
    const place = others.filter(it => it.midnights === duty.midnights).length;
    const id = `${personId}_${date}_${duty.midnights}_${place}`;
    days.set(date, [
      ...others,
      { ...duty, id, personId, date, imported: true },
    ]);
  }
  return days;
}

function isVersionOf(stored: RotaShift, leadIn: RotaShift): boolean {
  return (
    stored.id === leadIn.id ||
    (stored.type === leadIn.type && stored.start === leadIn.start)
  );
}

/** In its range a code replaces everything. Before it, only the stored copies of its lead-ins. */
export function replacementsBy(code: RotaCode, rota: Rota): Replacement[] {
  return Array.from(incomingByDay(code, rota.personId), ([date, after]) => ({
    date,
    before: shiftsOn(rota, date).filter(
      stored =>
        date >= code.from ||
        runsInto(stored, code.from) ||
        after.some(leadIn => isVersionOf(stored, leadIn)),
    ),
    after,
  })).sort((a, b) => (a.date < b.date ? -1 : 1));
}

function takenOff(shift: RotaShift): Change {
  const { id, personId, date, dutyKey } = shift;
  return dutyKey
    ? put('patternGaps', { id, personId, date, dutyKey })
    : drop('shifts', shift);
}

/** Writes nothing for a shift that an earlier code already put there. */
export function changesFor({ before, after }: Replacement): Change[] {
  const isStored = (shift: RotaShift) =>
    before.some(
      stored =>
        stored.id === shift.id &&
        stored.imported &&
        dutySignature(stored) === dutySignature(shift),
    );
  return [
    ...before.filter(({ id }) => !after.some(it => it.id === id)).map(takenOff),
    ...after.filter(shift => !isStored(shift)).map(it => put('shifts', it)),
  ];
}
