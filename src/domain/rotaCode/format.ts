import * as v from 'valibot';
import type { Day } from '../../types/days';
import { dayField, timeField } from '../../types/records/fields';
import { SHIFT_TYPES, type Duty } from '../../types/records/rota';
import { daysBetween, isWithin } from '../days';
import { clockSpan, dutyOf, isWork } from '../shifts/duty';
import { TYPE_NAMES } from '../shifts/dutyWords';

export const SHIFT_LIMIT = 200;
const RANGE_LIMIT = 366;
const SENDER_LIMIT = 64;
const PLAUSIBLE_DAYS = { from: '1971-01-01', to: '2999-12-31' };

const NO_SUCH_DATE = 'It holds an impossible date.';
const NO_SUCH_TIME = 'It holds an impossible time.';

function isPlausibleDay(text: string): boolean {
  return v.is(dayField, text) && isWithin(text, PLAUSIBLE_DAYS);
}

const day = v.pipe(v.string(), v.check(isPlausibleDay, NO_SUCH_DATE));

const time = v.pipe(
  v.string(),
  v.check(text => v.is(timeField, text), NO_SUCH_TIME),
);

const timestamp = v.pipe(
  v.string(),
  v.check(text => isPlausibleDay(text.slice(0, 10)), NO_SUCH_DATE),
  v.isoTimestamp(NO_SUCH_TIME),
  v.check(text => Date.parse(text) > 0, NO_SUCH_TIME),
);

const sharedShiftSchema = v.object({
  date: day,
  type: v.picklist(SHIFT_TYPES, 'It holds an unknown type of shift.'),
  start: v.optional(time),
  end: v.optional(time),
  midnights: v.optional(v.picklist([0, 1, 2], NO_SUCH_TIME)),
});

export type SharedShift = v.InferOutput<typeof sharedShiftSchema>;

/** A code carries no duty names, so a shared shift is named after its type. */
export function sharedDuty(shift: SharedShift): Duty {
  const { type, start, end, midnights = 0 } = shift;
  const timing = isWork(shift) ? { start, end, midnights } : {};
  return dutyOf({ dutyName: TYPE_NAMES[type], type, midnights: 0, ...timing });
}

/** Whether a shift starts before a day and is still running when that day begins. */
export function runsInto(shift: SharedShift, later: Day): boolean {
  return (
    isWork(shift) &&
    shift.date < later &&
    daysBetween(shift.date, later) <= (shift.midnights ?? 0)
  );
}

function hasPossibleTimes({ start, end, midnights = 0 }: SharedShift): boolean {
  const span = clockSpan({ start, end, midnights });
  return span ? span.to > span.from : !start && !end;
}

/** The JSON inside a version 1 code. Each message is a cause to show under the refusal. */
export const rotaCodeSchema = v.pipe(
  v.object({
    sender: v.pipe(v.string(), v.nonEmpty(), v.maxLength(SENDER_LIMIT)),
    name: v.optional(v.string()),
    sentAt: timestamp,
    from: day,
    to: day,
    shifts: v.pipe(
      v.array(
        v.pipe(sharedShiftSchema, v.check(hasPossibleTimes, NO_SUCH_TIME)),
      ),
      v.maxLength(SHIFT_LIMIT, `It holds more than ${SHIFT_LIMIT} shifts.`),
    ),
  }),
  v.check(code => code.from <= code.to, 'Its dates end before they begin.'),
  v.check(
    code => daysBetween(code.from, code.to) < RANGE_LIMIT,
    `It covers more than ${RANGE_LIMIT} days.`,
  ),
  v.check(
    code =>
      code.shifts.every(
        shift => isWithin(shift.date, code) || runsInto(shift, code.from),
      ),
    'It holds a shift outside the dates that it covers.',
  ),
);

export type RotaCode = v.InferOutput<typeof rotaCodeSchema>;
