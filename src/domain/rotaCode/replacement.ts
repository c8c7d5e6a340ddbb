import type { Day } from '../../types/days';
import type { Change } from '../../types/records';
import type { Rota, RotaShift } from '../../types/rota';
import { addDays, eachDay } from '../days';
import { LOOKBACK_DAYS } from '../shifts/stints';
import { isKnown } from '../people/known';
import { put } from '../records/changes';
import { isSameDuty } from '../shifts/duty';
import { removeShifts } from '../shifts/edits';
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
  const days = new Map<Day, RotaShift[]>();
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

function startsAlike(a: RotaShift, b: RotaShift): boolean {
  return a.type === b.type && a.start === b.start;
}

/** A shift that stops short of the range is a lead-in's copy only if none that runs on is. */
function copiesOf(
  leadIns: readonly RotaShift[],
  stored: readonly RotaShift[],
  from: Day,
): RotaShift[] {
  const running = stored.filter(shift => runsInto(shift, from));
  const lengthened = leadIns.filter(
    leadIn => !running.some(shift => startsAlike(shift, leadIn)),
  );
  return stored.filter(
    shift =>
      running.includes(shift) ||
      leadIns.some(({ id }) => id === shift.id) ||
      lengthened.some(leadIn => startsAlike(shift, leadIn)),
  );
}

/** An imported shift on a day that is not known came as a lead-in, and goes when a code lacks it. */
function replacedBefore(
  from: Day,
  rota: Rota,
  date: Day,
  leadIns: readonly RotaShift[],
): RotaShift[] {
  const copies = copiesOf(leadIns, shiftsOn(rota, date), from);
  return leadIns.length > 0
    ? copies
    : copies.filter(shift => shift.imported && !isKnown(rota, date));
}

/** In its range a code replaces everything. Before it, only the stored copies of lead-ins. */
export function replacementsBy(code: RotaCode, rota: Rota): Replacement[] {
  const { from, to } = code;
  const incoming = incomingByDay(code, rota.personId);
  return eachDay({ from: addDays(from, -LOOKBACK_DAYS), to }).flatMap(date => {
    const after = incoming.get(date) ?? [];
    if (date >= from) {
      return { date, before: shiftsOn(rota, date), after };
    }
    const before = replacedBefore(from, rota, date, after);
    return before.length + after.length > 0 ? { date, before, after } : [];
  });
}

function isSameImport(a: RotaShift, b: RotaShift): boolean {
  return a.id === b.id && a.imported === b.imported && isSameDuty(a, b);
}

/** Writes nothing for a shift that an earlier code already put there. */
export function changesFor(
  rota: Rota,
  { before, after }: Replacement,
): Change[] {
  const going = before.filter(a => !after.some(b => isSameImport(a, b)));
  const coming = after.filter(a => !before.some(b => isSameImport(a, b)));
  return [
    ...removeShifts(rota, going).filter(
      ({ record }) => !coming.some(shift => shift.id === record.id),
    ),
    ...coming.map(shift => put('shifts', shift)),
  ];
}
