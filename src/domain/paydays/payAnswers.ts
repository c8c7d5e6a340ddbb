import * as v from 'valibot';
import type { Day } from '../../types/days';
import {
  payScheduleSchema,
  REGIONS,
  type PayRule,
} from '../../types/records/pay';
import {
  addDays,
  dayIn,
  dayOfMonth,
  monthIn,
  monthOf,
  weekdayOf,
  yearOf,
} from '../days';
import { standingMoves } from './paydays';
import { isLastWorkingDay } from './payWords';
import { CYCLE_DAYS, inStepWith } from './usualDates';
import { lastWeekdayIn, weekdayFrom } from './weekdays';

// The editor asks for the usual day, never for the latest payday, which may
// itself have been moved or clamped.

const FRIDAY = 5;
const stored = payScheduleSchema.entries;

const answers = v.object({
  frequency: stored.frequency,
  weekday: v.unwrap(stored.lastWeekday),
  /** Tells which weeks are pay weeks, for fortnightly and four-weekly pay. */
  nextUsual: v.optional(stored.anchorDate),
  monthlyOn: v.picklist(['date', 'lastWorkingDay', 'lastWeekday']),
  firstDay: stored.secondDay,
  secondDay: stored.secondDay,
  weekendRule: stored.weekendRule,
  region: v.picklist([...REGIONS, 'none']),
  handMoves: stored.handMoves,
});

export type PayAnswers = v.InferOutput<typeof answers>;

/** Which questions follow from the answers so far. */
export function questionsFor({
  frequency,
  monthlyOn,
  weekendRule,
}: PayAnswers) {
  const cycleDays = CYCLE_DAYS[frequency] ?? 0;
  const monthly = frequency === 'monthly' && monthlyOn;
  return {
    monthlyOn: frequency === 'monthly',
    weekday: cycleDays > 0 || monthly === 'lastWeekday',
    nextUsual: cycleDays > 7,
    firstDay: frequency === 'twiceMonthly' || monthly === 'date',
    secondDay: frequency === 'twiceMonthly',
    weekendRule: monthly !== 'lastWorkingDay',
    region: monthly === 'lastWorkingDay' || weekendRule !== 'none',
  };
}

function answered(question: 'nextUsual' | 'firstDay' | 'secondDay') {
  return (given: PayAnswers) =>
    !questionsFor(given)[question] || given[question] !== undefined;
}

export const payAnswersSchema = v.pipe(
  answers,
  v.forward(v.check(answered('nextUsual'), 'Choose your next payday'), [
    'nextUsual',
  ]),
  v.forward(v.check(answered('firstDay'), 'Choose a day'), ['firstDay']),
  v.forward(v.check(answered('secondDay'), 'Choose a day'), ['secondDay']),
  v.forward(
    v.check(
      given =>
        !questionsFor(given).secondDay ||
        !given.secondDay ||
        given.secondDay !== given.firstDay,
      'Choose two different days',
    ),
    ['secondDay'],
  ),
);

const UNANSWERED: PayAnswers = {
  frequency: 'monthly',
  weekday: FRIDAY,
  monthlyOn: 'date',
  weekendRule: 'none',
  region: 'none',
};

export function answersFor(
  schedule: PayRule | undefined,
  today: Day,
): PayAnswers {
  if (!schedule) {
    return UNANSWERED;
  }
  const { frequency, anchorDate, weekendRule, lastWeekday } = schedule;
  const { secondDay, handMoves, region = 'none' } = schedule;
  const common: PayAnswers = {
    ...UNANSWERED,
    frequency,
    weekendRule,
    region,
    handMoves,
  };
  const cycleDays = CYCLE_DAYS[frequency];
  if (cycleDays) {
    const nextUsual = inStepWith(anchorDate, cycleDays, today);
    return { ...common, weekday: weekdayOf(anchorDate), nextUsual };
  }
  if (lastWeekday !== undefined) {
    return { ...common, monthlyOn: 'lastWeekday', weekday: lastWeekday };
  }
  return isLastWorkingDay(schedule)
    ? { ...common, monthlyOn: 'lastWorkingDay' }
    : { ...common, firstDay: dayOfMonth(anchorDate), secondDay };
}

/** The dates that could be the next unmoved payday: one for each week of the cycle. */
export function nextUsualChoices(given: PayAnswers, today: Day): Day[] {
  const first = weekdayFrom(today, given.weekday);
  const length = (CYCLE_DAYS[given.frequency] ?? 0) / 7;
  return Array.from({ length }, (_, week) => addDays(first, week * 7));
}

function timingOf(given: PayAnswers, today: Day): Partial<PayRule> {
  const asked = questionsFor(given);
  // January has every day of the month, so an anchor there is never clamped.
  const january = monthIn(yearOf(today), 1);
  if (asked.firstDay) {
    return {
      anchorDate: given.firstDay ? dayIn(january, given.firstDay) : undefined,
      ...(asked.secondDay && { secondDay: given.secondDay }),
    };
  }
  if (!asked.monthlyOn) {
    return {
      anchorDate: asked.nextUsual
        ? given.nextUsual
        : weekdayFrom(today, given.weekday),
    };
  }
  return asked.weekday
    ? {
        anchorDate: lastWeekdayIn(monthOf(today), given.weekday),
        lastWeekday: given.weekday,
      }
    : { anchorDate: dayIn(january, 31), weekendRule: 'before' };
}

/** Undefined until every question that applies has its answer. */
export function scheduleFrom(
  given: PayAnswers,
  today: Day,
): PayRule | undefined {
  const { anchorDate, ...timing } = timingOf(given, today);
  if (!anchorDate || !v.safeParse(payAnswersSchema, given).success) {
    return undefined;
  }
  const schedule: PayRule = {
    frequency: given.frequency,
    anchorDate,
    weekendRule: given.weekendRule,
    ...(given.region !== 'none' && { region: given.region }),
    ...timing,
  };
  const handMoves = standingMoves({ ...schedule, handMoves: given.handMoves });
  return handMoves.length > 0 ? { ...schedule, handMoves } : schedule;
}
