import type { Day, Month, Time } from '../../types/days';
import type { Pattern } from '../../types/records/rota';
import type { Rota, RotaShift } from '../../types/rota';
import {
  addDays,
  addMonths,
  DAY_MINUTES,
  daysBetween,
  laterOf,
  minutesOf,
  monthOf,
  monthRange,
} from '../days';
import { liveOnShelf } from '../records/tables';
import { clockSpan, isWork } from '../shifts/duty';
import { shiftsIn } from '../shifts/rota';

/** In the order in which they matter. */
const STAGES = ['running', 'later', 'finished', 'allDay', 'next'] as const;
const LONGEST_DUTY_DAYS = 2;

export interface ShiftInView {
  shift: RotaShift;
  stage: (typeof STAGES)[number];
}

function givesWork({ duties, cycleDays }: Pattern): boolean {
  return duties.some(
    ({ templateShift, mask }) =>
      isWork(templateShift) && mask.slice(0, cycleDays).includes(true),
  );
}

/** Passes over the months in which neither a stored shift nor a pattern could give work. */
function firstUsedMonth(rota: Rota, from: Month): Month | undefined {
  const repeating = liveOnShelf(rota.patterns)
    .filter(pattern => givesWork(pattern) && (pattern.endDate ?? from) >= from)
    .map(pattern => laterOf(monthOf(pattern.startDate), from));
  const stored = Object.keys(rota.shifts ?? {}).filter(month => month >= from);
  return [...repeating, ...stored].sort()[0];
}

function workAfter(rota: Rota, today: Day): RotaShift | undefined {
  let month = firstUsedMonth(rota, monthOf(today));
  while (month) {
    const found = shiftsIn(rota, monthRange(month)).find(
      shift => shift.date > today && isWork(shift),
    );
    if (found) {
      return found;
    }
    month = firstUsedMonth(rota, addMonths(month, 1));
  }
  return undefined;
}

function stageOf(
  shift: RotaShift,
  today: Day,
  time: Time,
): ShiftInView['stage'] {
  const span = clockSpan(shift);
  if (!span || !isWork(shift)) {
    return 'allDay';
  }
  const now = daysBetween(shift.date, today) * DAY_MINUTES + minutesOf(time);
  if (now < span.from) {
    return 'later';
  }
  return now < span.to ? 'running' : 'finished';
}

/**
 * Today's shifts and any still running from before, the most pressing first.
 * Where no more start today, the next working shift follows them.
 */
export function outlookOf(rota: Rota, today: Day, time: Time): ShiftInView[] {
  const from = addDays(today, -LONGEST_DUTY_DAYS);
  const current = shiftsIn(rota, { from, to: today })
    .map(shift => ({ shift, stage: stageOf(shift, today, time) }))
    .filter(({ shift, stage }) => shift.date === today || stage === 'running')
    .sort((a, b) => STAGES.indexOf(a.stage) - STAGES.indexOf(b.stage));
  const next =
    !current.some(({ stage }) => stage === 'later') && workAfter(rota, today);
  return next ? [...current, { shift: next, stage: 'next' }] : current;
}
