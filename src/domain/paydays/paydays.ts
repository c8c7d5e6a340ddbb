import type { Day, DayRange } from '../../types/days';
import type { PayRule } from '../../types/records/pay';
import { addDays, isWithin } from '../days';
import { shortDay } from '../dayWords';
import { holidayOn } from './holidays';
import { isUsualDate, usualDates } from './usualDates';
import { isWeekend } from './weekdays';

export interface Payday {
  /** When the pay arrives. */
  date: Day;
  /** Where it falls before any move. */
  usual: Day;
  /** Why it moved: "early for Good Friday", "after the weekend", "moved from Fri 24 Dec". */
  reason?: string;
  /** Where the rules had put a payday that the user moved. */
  movedFrom?: Day;
}

/** No run of weekend days and bank holidays lasts a week. */
const LONGEST_MOVE = 7;
const SEARCH_DAYS = 62;

/** Titles that would not read well after "early for". */
const WORDY_TITLE = /holiday|\(/i;

/** Why banks are shut on a day, if they are. */
function closureOn({ region }: PayRule, day: Day): string | undefined {
  if (isWeekend(day)) {
    return 'the weekend';
  }
  const title = region && holidayOn(region, day)?.title;
  return title && WORDY_TITLE.test(title) ? 'the bank holiday' : title;
}

function placedByRule(schedule: PayRule, usual: Day): Payday {
  const closure = schedule.weekendRule !== 'none' && closureOn(schedule, usual);
  if (!closure) {
    return { date: usual, usual };
  }
  const early = schedule.weekendRule === 'before';
  let date = usual;
  while (closureOn(schedule, date)) {
    date = addDays(date, early ? -1 : 1);
  }
  return { date, usual, reason: `${early ? 'early for' : 'after'} ${closure}` };
}

function placed(schedule: PayRule, usual: Day): Payday {
  const byRule = placedByRule(schedule, usual);
  const date = schedule.handMoves?.find(move => move.usual === usual)?.date;
  if (!date || date === byRule.date) {
    return byRule;
  }
  const reason = `moved from ${shortDay(byRule.date)}`;
  return { date, usual, reason, movedFrom: byRule.date };
}

/** The hand moves whose payday the schedule still has. */
export function standingMoves(schedule: PayRule) {
  return (schedule.handMoves ?? []).filter(({ usual }) =>
    isUsualDate(schedule, usual),
  );
}

/**
 * In date order. Two paydays on one date count once, and the one moved by hand
 * stands for both, so that it can be put back.
 */
export function paydaysIn(schedule: PayRule, range: DayRange): Payday[] {
  const nearby = usualDates(schedule, {
    from: addDays(range.from, -LONGEST_MOVE),
    to: addDays(range.to, LONGEST_MOVE),
  });
  const movedByHand = standingMoves(schedule).map(({ usual }) => usual);
  const byDate = new Map<Day, Payday>();
  for (const usual of [...nearby, ...movedByHand]) {
    const payday = placed(schedule, usual);
    if (isWithin(payday.date, range)) {
      byDate.set(payday.date, payday);
    }
  }
  return [...byDate.values()].sort((a, b) => (a.date < b.date ? -1 : 1));
}

export function paydaysBetween(schedule: PayRule, from: Day, to: Day): Day[] {
  return paydaysIn(schedule, { from, to }).map(({ date }) => date);
}

/** The first `count` paydays on or after a day. */
export function paydaysFrom(
  schedule: PayRule,
  day: Day,
  count: number,
): Payday[] {
  const found: Payday[] = [];
  for (
    let from = day;
    found.length < count;
    from = addDays(from, SEARCH_DAYS)
  ) {
    const to = addDays(from, SEARCH_DAYS - 1);
    found.push(...paydaysIn(schedule, { from, to }));
  }
  return found.slice(0, count);
}

/** Strictly after `today`: on payday, that pay has to cover the bills until the next. */
export function paydayAfter(schedule: PayRule, today: Day): Payday {
  return paydaysFrom(schedule, addDays(today, 1), 1)[0]!;
}
