import type { Records } from '../../../types/records';
import type { RotaId } from '../../../types/records/rota';
import type { RotaShift } from '../../../types/rota';
import { addDays, daysBetween, laterOf } from '../../days';
import { shortDay } from '../../dayWords';
import { liveOnShelf } from '../../records/tables';
import { removeShifts } from '../../shifts/edits';
import { patternShifts, rotaIn, shiftsOn } from '../../shifts/rota';
import { endParts } from '../../shifts/series';
import { isSameName } from '../../words';
import { lacks, type Copy, type Meeting } from './meeting';

const PATTERN_DAYS_COMPARED = 56;

/** Nobody starts two shifts at once, whatever each was called. */
function isAlike(a: RotaShift, b: RotaShift): boolean {
  return (
    a.date === b.date &&
    a.start === b.start &&
    (!!a.start || isSameName(a.dutyName, b.dutyName))
  );
}

/** Each shift stored only on one side, with the other side's like of it. */
function twinsOf(
  side: Records,
  other: Records,
  rotaId: RotaId,
): [RotaShift, RotaShift][] {
  const otherRota = rotaIn(other, rotaId);
  return liveOnShelf(rotaIn(side, rotaId).shifts)
    .filter(lacks(other, 'shifts'))
    .flatMap(shift =>
      shiftsOn(otherRota, shift.date)
        .filter(lacks(side, 'shifts'))
        .filter(twin => isAlike(shift, twin))
        .map((twin): [RotaShift, RotaShift] => [shift, twin]),
    );
}

function shiftCopies(
  { device, account, today }: Meeting,
  rotaId: RotaId,
): Copy[] {
  const [here, there] = [rotaIn(device, rotaId), rotaIn(account, rotaId)];
  const copy = (stored: RotaShift, own: RotaShift, accounts: RotaShift) => ({
    name: `${stored.dutyName} on ${shortDay(stored.date, today)}`,
    keeping: {
      device: removeShifts(there, [accounts]),
      account: removeShifts(here, [own]),
    },
  });
  return [
    ...twinsOf(device, account, rotaId).map(([own, twin]) =>
      copy(own, own, twin),
    ),
    ...twinsOf(account, device, rotaId)
      .filter(([, own]) => own.patternId)
      .map(([stored, own]) => copy(stored, own, stored)),
  ];
}

function patternCopies(
  { device, account, today }: Meeting,
  rotaId: RotaId,
): Copy[] {
  const onlyIn = (side: Records, other: Records) =>
    liveOnShelf(rotaIn(side, rotaId).patterns).filter(lacks(other, 'patterns'));
  // Where several end one of the account's, the earliest has the last word.
  const latestFirst = onlyIn(device, account).sort((a, b) =>
    daysBetween(a.startDate, b.startDate),
  );
  return latestFirst.flatMap(pattern => {
    const from = laterOf(today, pattern.startDate);
    const range = { from, to: addDays(from, PATTERN_DAYS_COMPARED) };
    const shifts = patternShifts(pattern, range);
    return onlyIn(account, device).flatMap(twin => {
      const shared = patternShifts(twin, range).find(other =>
        shifts.some(shift => isAlike(shift, other)),
      );
      return shared
        ? {
            name: `${shared.dutyName} (repeating)`,
            keeping: {
              device: endParts([twin], pattern.startDate),
              account: endParts([pattern]),
            },
          }
        : [];
    });
  });
}

export function rotaCopies(meeting: Meeting, rotaId: RotaId): Copy[] {
  return [...patternCopies(meeting, rotaId), ...shiftCopies(meeting, rotaId)];
}
