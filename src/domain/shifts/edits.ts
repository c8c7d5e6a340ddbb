import type { Day, DayRange, Weekday } from '../../types/days';
import type { Change } from '../../types/records';
import type { Duty } from '../../types/records/rota';
import type { Rota, RotaShift } from '../../types/rota';
import { weekRange } from '../days';
import { drop, freshId, put } from '../records/changes';
import { liveOnShelf } from '../records/tables';
import {
  dutyOf,
  isIdenticalDuty,
  isSameDuty,
  isWork,
  missingFrom,
} from './duty';
import { gapIn, restDayGaps, shiftsOn, standingShifts } from './rota';

/** Whatever is written this way was entered by hand, so it is never `imported`. */
function written(rota: Rota, duty: Duty, date: Day, id = freshId()): Change {
  return put('shifts', { ...dutyOf(duty), id, personId: rota.personId, date });
}

/** Entering somebody's shift says that the blank days of its week are free. */
export function weeksMadeKnown(
  { personId }: Rota,
  dates: readonly Day[],
  weekStart: Weekday,
): Change[] {
  if (personId === null) {
    return [];
  }
  const firstDays = new Set(dates.map(date => weekRange(date, weekStart).from));
  return [...firstDays].map(from =>
    put('knownRanges', {
      id: `${personId}_week_${from}`,
      personId,
      ...weekRange(from, weekStart),
    }),
  );
}

/**
 * A day taken out of a pattern outlasts it, so its week is stored. Correcting
 * any other shift says nothing about the rest of its week.
 */
function weekKeptKnown(rota: Rota, shift: RotaShift, weekStart: Weekday) {
  return shift.patternId ? weeksMadeKnown(rota, [shift.date], weekStart) : [];
}

const only = (date: Day): DayRange => ({ from: date, to: date });

/** Takes rest days out of their patterns, so that no later edit to one puts a shift there. */
export function holdRestDays(rota: Rota, range: DayRange): Change[] {
  return restDayGaps(rota, range).map(gap => put('patternGaps', gap));
}

/** A rest day that loses the shifts entered on it follows its pattern again. */
function releaseRestDay(rota: Rota, date: Day): Change[] {
  const shifts = shiftsOn(rota, date);
  return shifts.some(shift => !shift.patternId && !shift.imported)
    ? restDayGaps(rota, only(date)).map(gap => drop('patternGaps', gap))
    : [];
}

/** A gap takes the whole day out of its pattern, so the day's other duties are stored. */
function removeFromDay(rota: Rota, date: Day, going: RotaShift[]): Change[] {
  const isGoing = (duty: Duty) => going.some(gone => isSameDuty(gone, duty));
  const broken = liveOnShelf(rota.patterns).filter(pattern =>
    standingShifts(rota, pattern, only(date)).some(isGoing),
  );
  const staying = shiftsOn(rota, date).filter(
    shift => !isGoing(shift) && broken.some(({ id }) => id === shift.patternId),
  );
  return [
    ...going.filter(gone => !gone.patternId).map(gone => drop('shifts', gone)),
    ...broken.map(pattern => put('patternGaps', gapIn(pattern, date))),
    ...staying.map(shift => written(rota, shift, date, shift.id)),
  ];
}

/** Takes shifts off the calendar, whether stored or given by a pattern. */
export function removeShifts(
  rota: Rota,
  shifts: readonly RotaShift[],
): Change[] {
  return [...new Set(shifts.map(shift => shift.date))].flatMap(date =>
    removeFromDay(
      rota,
      date,
      shifts.filter(shift => shift.date === date),
    ),
  );
}

/** The user deletes one shift, or moves it away. */
export function withdrawShift(
  rota: Rota,
  shift: RotaShift,
  weekStart: Weekday,
): Change[] {
  const isAlone = shiftsOn(rota, shift.date).length === 1;
  return [
    ...removeShifts(rota, [shift]),
    ...(isAlone
      ? releaseRestDay(rota, shift.date)
      : weekKeptKnown(rota, shift, weekStart)),
  ];
}

/** Those of the dates that do not have this shift yet. */
export function datesWithout(
  rota: Rota,
  duty: Duty,
  dates: readonly Day[],
): Day[] {
  return [...new Set(dates)].filter(
    date => !shiftsOn(rota, date).some(shift => isSameDuty(shift, duty)),
  );
}

/** The working shifts on the dates that this leave would be added to. */
export function workUnderLeave(
  rota: Rota,
  duty: Duty,
  dates: readonly Day[],
): RotaShift[] {
  return isWork(duty)
    ? []
    : datesWithout(rota, duty, dates).flatMap(date =>
        shiftsOn(rota, date).filter(isWork),
      );
}

export function addShifts(
  rota: Rota,
  duty: Duty,
  dates: readonly Day[],
  weekStart: Weekday,
): Change[] {
  const wanted = datesWithout(rota, duty, dates);
  return [
    ...wanted.map(date => written(rota, duty, date)),
    ...wanted.flatMap(date => holdRestDays(rota, only(date))),
    ...weeksMadeKnown(rota, wanted, weekStart),
  ];
}

function replaceDuty(rota: Rota, shift: RotaShift, duty: Duty): Change[] {
  const hasTwin = shiftsOn(rota, shift.date).some(
    other => other.id !== shift.id && isSameDuty(other, duty),
  );
  const removal = removeShifts(rota, [shift]);
  return hasTwin
    ? removal
    : [
        ...removal.filter(change => change.record.id !== shift.id),
        written(rota, duty, shift.date, shift.id),
      ];
}

/**
 * Makes one shift this duty on these dates. Leaving its own date out moves it.
 * The rest of its pattern, if it has one, is left alone.
 */
export function editShift(
  rota: Rota,
  shift: RotaShift,
  duty: Duty,
  dates: readonly Day[],
  weekStart: Weekday,
): Change[] {
  const elsewhere = dates.filter(date => date !== shift.date);
  const copies = addShifts(rota, duty, elsewhere, weekStart);
  if (!dates.includes(shift.date)) {
    return [...withdrawShift(rota, shift, weekStart), ...copies];
  }
  return isIdenticalDuty(shift, duty)
    ? copies
    : [
        ...replaceDuty(rota, shift, duty),
        ...weekKeptKnown(rota, shift, weekStart),
        ...copies,
      ];
}

/** Leaves a day with just these duties, touching none that it has already. */
export function setDay(
  rota: Rota,
  date: Day,
  duties: readonly Duty[],
): Change[] {
  const before = shiftsOn(rota, date);
  return [
    ...removeShifts(rota, missingFrom(duties, before)),
    ...missingFrom(before, duties).map(duty => written(rota, duty, date)),
    ...(duties.length > 0
      ? holdRestDays(rota, only(date))
      : releaseRestDay(rota, date)),
  ];
}
