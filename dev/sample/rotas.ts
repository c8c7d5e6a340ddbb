import { addDays, eachDay, earlierOf } from '../../src/domain/days';
import { put } from '../../src/domain/records/changes';
import type { Day, DayRange, Time } from '../../src/types/days';
import type { Change } from '../../src/types/records';
import {
  rotaShelf,
  type Duty,
  type RotaId,
  type ShiftType,
} from '../../src/types/records/rota';
import type { Chance } from './chance';

/** The runs of days that a job is rostered in. */
type Job = readonly (readonly Duty[])[];

function duty(dutyName: string, type: ShiftType, start: Time, end: Time): Duty {
  return { dutyName, type, start, end, midnights: end < start ? 1 : 0 };
}

const early = duty('Ward 7', 'early', '07:15', '14:45');
const late = duty('Ward 7', 'late', '13:45', '21:15');
const longDay = duty('A&E', 'day', '07:15', '19:45');
const night = duty('HDU', 'night', '19:15', '07:45');
const course = duty('Course', 'custom', '09:30', '16:30');
const leave: Duty = { dutyName: 'Leave', type: 'off', midnights: 0 };

export const NURSING: Job = [
  [early, early, late],
  [early, early, late, late],
  [longDay, longDay],
  [longDay, early, course],
  [night, night, night],
  [late, night, night],
  [early, longDay, leave, leave],
];

const opening = duty('Open', 'early', '06:30', '14:30');
const closing = duty('Close', 'late', '14:00', '22:30');

export const SHOP_WORK: Job = [
  [opening, opening, opening],
  [opening, opening, closing, closing],
  [closing, closing],
];

export function person(id: string, name: string, position: number): Change {
  return put('people', { id, name, colour: position, addedAt: position });
}

/** Runs of shifts with two or three days off between them, each shift a record. */
export function irregularShifts(
  personId: RotaId,
  job: Job,
  { from, to }: DayRange,
  chance: Chance,
): Change[] {
  const changes: Change[] = [];
  let run: readonly Duty[] = [];
  let date = from;
  while (date <= to) {
    const last = run;
    run = chance.oneOf(job.filter(each => each !== last));
    for (const shift of run) {
      if (date <= to) {
        const id = `${rotaShelf(personId)}_${date}`;
        changes.push(put('shifts', { ...shift, id, personId, date }));
      }
      date = addDays(date, 1);
    }
    date = addDays(date, 2 + chance.below(2));
  }
  return changes;
}

export function knownWeeks(personId: string, range: DayRange): Change[] {
  return eachDay(range)
    .filter((_, index) => index % 7 === 0)
    .map(from =>
      put('knownRanges', {
        id: `${personId}_${from}`,
        personId,
        from,
        to: earlierOf(addDays(from, 6), range.to),
      }),
    );
}

/** Two days, two nights and four off, with no end. */
export function fireWatch(personId: string, startDate: Day): Change {
  const cycleDays = 8;
  const on = (...days: number[]) =>
    Array.from({ length: cycleDays }, (_, day) => days.includes(day));
  return put('patterns', {
    id: `watch_${personId}`,
    personId,
    cycleDays,
    startDate,
    startOffset: 0,
    duties: [
      {
        key: 'days',
        mask: on(0, 1),
        templateShift: duty('Station', 'day', '09:00', '19:00'),
      },
      {
        key: 'nights',
        mask: on(2, 3),
        templateShift: duty('Station', 'night', '19:00', '09:00'),
      },
    ],
  });
}
