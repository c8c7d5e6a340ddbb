import type { Day, DayRange, Month } from '../../types/days';
import type { Draft } from '../../types/records/kind';
import type { Bill, BillFrequency, Terms } from '../../types/records/money';
import {
  addDays,
  addMonths,
  dayIn,
  dayOfMonth,
  daysBetween,
  earlierOf,
  laterOf,
  monthLength,
  monthOf,
  monthsBetween,
  yearOf,
} from '../days';

type Scheduled = Terms & { earlierTerms?: readonly Terms[] };

/** A due date as a bill's terms give it, before any record is laid over it. */
export interface Slot {
  terms: Terms;
  date: Day;
  period: string;
}

/** Payments are numbered from 0, the first due date. Empty when `last` is the lesser. */
interface Turns {
  first: number;
  last: number;
}

export const ALL_TIME: DayRange = { from: '0001-01-01', to: '9000-12-31' };

const EPOCH = '1970-01-01';

// Hundreds of bills ask about the same few days, so each is read or written once.
const countsByDay: Record<Day, Counts> = {};
const daysByCount: Record<number, Day> = {};
const monthsByCount: Record<number, Month> = {};

type Counts = ReturnType<typeof countsOf>;

function countsOf(day: Day) {
  return {
    days: daysBetween(EPOCH, day),
    months: monthsBetween(EPOCH, day),
    date: dayOfMonth(day),
    lastDate: monthLength(day),
  };
}

const STEPS: Record<BillFrequency, { size: number; inMonths: boolean }> = {
  once: { size: 1, inMonths: false },
  weekly: { size: 7, inMonths: false },
  fortnightly: { size: 14, inMonths: false },
  fourWeekly: { size: 28, inMonths: false },
  monthly: { size: 1, inMonths: true },
  quarterly: { size: 3, inMonths: true },
  yearly: { size: 12, inMonths: true },
};

/** Always counted from `start`, so a short month never pulls later dates forward. */
export function dateAtTurn(
  frequency: BillFrequency,
  start: Day,
  turn: number,
): Day {
  const { size, inMonths } = STEPS[frequency];
  const { days, months, date } = (countsByDay[start] ??= countsOf(start));
  const count = (inMonths ? months : days) + turn * size;
  return inMonths
    ? dayIn((monthsByCount[count] ??= addMonths(EPOCH, count)), date)
    : (daysByCount[count] ??= addDays(EPOCH, count));
}

/** A whole number on a due date, and a fraction between two. */
export function turnAt(frequency: BillFrequency, start: Day, day: Day): number {
  const { size, inMonths } = STEPS[frequency];
  const from = (countsByDay[start] ??= countsOf(start));
  const to = (countsByDay[day] ??= countsOf(day));
  if (!inMonths) {
    return (to.days - from.days) / size;
  }
  const due = Math.min(from.date, to.lastDate);
  return (to.months - from.months + (to.date - due) / 31) / size;
}

function turnsIn(terms: Terms, { from, to }: DayRange): Turns {
  const { frequency, firstDue, appliesFrom, lastDue } = terms;
  const start = appliesFrom ? laterOf(from, appliesFrom) : from;
  const end = lastDue ? earlierOf(to, lastDue) : to;
  const first = turnAt(frequency, firstDue, start);
  const last = turnAt(frequency, firstDue, end);
  return {
    first: Math.max(0, Math.ceil(first)),
    last: Math.min(frequency === 'once' ? 0 : Infinity, Math.floor(last)),
  };
}

function slotAt(terms: Terms, turn: number): Slot {
  const { frequency, firstDue, movedFrom } = terms;
  const date = dateAtTurn(frequency, firstDue, turn);
  const unmoved = movedFrom ? dateAtTurn(frequency, movedFrom, turn) : date;
  const start = STEPS[frequency].inMonths ? monthOf(unmoved) : unmoved;
  return { terms, date, period: `${start}-${frequency}` };
}

export function allTermsOf(bill: Scheduled): Terms[] {
  return bill.earlierTerms ? [...bill.earlierTerms, bill] : [bill];
}

/** Names every field, so that spreading it over a bill also clears the absent ones. */
export function termsIn(source: Terms): Terms {
  const { amountMinor, currency, frequency, firstDue, lastDue } = source;
  const { appliesFrom, movedFrom, paidBefore } = source;
  const dates = { firstDue, lastDue, appliesFrom, movedFrom, paidBefore };
  return { amountMinor, currency, frequency, ...dates };
}

export function withoutBlanks<Fields extends object>(fields: Fields): Fields {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  ) as Fields;
}

/** A change that would start after the bill has ended is none: the terms before it are the bill's own. */
export function withoutLapsedChange(bill: Draft<Bill>): Draft<Bill> {
  const { appliesFrom, lastDue, earlierTerms = [] } = bill;
  const previous = earlierTerms[earlierTerms.length - 1];
  return previous && appliesFrom && lastDue && lastDue < appliesFrom
    ? withoutBlanks({
        ...bill,
        ...termsIn(previous),
        plannedFrom: previous.appliesFrom,
        earlierTerms: earlierTerms.slice(0, -1),
      })
    : bill;
}

function slotsBy(bill: Scheduled, turnsOf: (terms: Terms) => Turns): Slot[] {
  const slots: Slot[] = [];
  for (const terms of allTermsOf(bill)) {
    const { first, last } = turnsOf(terms);
    for (let turn = first; turn <= last; turn++) {
      slots.push(slotAt(terms, turn));
    }
  }
  return slots;
}

export function slotsIn(bill: Scheduled, range: DayRange): Slot[] {
  return slotsBy(bill, terms => turnsIn(terms, range));
}

export function dueDatesBetween(bill: Scheduled, from: Day, to: Day): Day[] {
  const dates =
    bill.earlierTerms?.flatMap(terms => dueDatesBetween(terms, from, to)) ?? [];
  const { first, last } = turnsIn(bill, { from, to });
  for (let turn = first; turn <= last; turn++) {
    dates.push(dateAtTurn(bill.frequency, bill.firstDue, turn));
  }
  return dates;
}

/** The first slot in the range under each of the bill's terms. */
function firstSlots(bill: Scheduled, range: DayRange): Slot[] {
  return slotsBy(bill, terms => {
    const { first, last } = turnsIn(terms, range);
    return { first, last: Math.min(first, last) };
  });
}

/** The last slot in the range under each of the bill's terms. */
export function lastSlots(bill: Scheduled, range: DayRange): Slot[] {
  return slotsBy(bill, terms => {
    const { first, last } = turnsIn(terms, range);
    return { first: Math.max(first, last), last };
  });
}

export function slotFrom(bill: Scheduled, from: Day): Slot | undefined {
  return firstSlots(bill, { ...ALL_TIME, from })[0];
}

/** The terms behind a due date. With none, the latest. */
export function termsOn(bill: Scheduled, date?: Day): Terms {
  return (date && slotFrom(bill, date)?.terms) || bill;
}

export function before(day: Day): DayRange {
  return { ...ALL_TIME, to: addDays(day, -1) };
}

/** The years that name the periods of the slots in a range. */
export function periodYears(bill: Scheduled, range: DayRange): number[] {
  const years = [...firstSlots(bill, range), ...lastSlots(bill, range)].map(
    ({ period }) => yearOf(period),
  );
  const first = Math.min(...years);
  const length = years.length && Math.max(...years) - first + 1;
  return Array.from({ length }, (_, index) => first + index);
}

/** The slots whose records would share a year's page. */
export function slotsOfYear(bill: Scheduled, year: number): Slot[] {
  return slotsBy(bill, terms => {
    const { first, last } = turnsIn(terms, ALL_TIME);
    const start = terms.movedFrom ?? terms.firstDue;
    const turnOn = (day: string) =>
      turnAt(terms.frequency, start, `${year}-${day}`);
    return {
      first: Math.max(first, Math.ceil(turnOn('01-01'))),
      last: Math.min(last, Math.floor(turnOn('12-31'))),
    };
  });
}

export function slotOfPeriod(
  bill: Scheduled,
  period: string,
): Slot | undefined {
  return slotsOfYear(bill, yearOf(period)).find(slot => slot.period === period);
}
