import * as v from 'valibot';
import type { Day, DayRange } from '../../types/days';
import { dayField } from '../../types/records/fields';
import type { PayRule } from '../../types/records/pay';
import { addDays, isWithin } from '../days';
import { dayAndMonth } from '../dayWords';
import { paydaysFrom, paydaysIn, standingMoves, type Payday } from './paydays';

const REACH_DAYS = 31;

/** The dates to which a payday can be moved. */
export function reachOf({ date, movedFrom = date }: Payday): DayRange {
  return {
    from: addDays(movedFrom, -REACH_DAYS),
    to: addDays(movedFrom, REACH_DAYS),
  };
}

export function moveSchema(payday: Payday) {
  const reach = reachOf(payday);
  const refusal = `Choose a date from ${dayAndMonth(reach.from)} to ${dayAndMonth(reach.to)}`;
  return v.object({
    date: v.pipe(
      dayField,
      v.check(date => isWithin(date, reach), refusal),
    ),
  });
}

/** The hand moves once `payday` is on `date`. Moving it to where the rules had it puts it back. */
export function movesWith(schedule: PayRule, payday: Payday, date: Day) {
  const { usual, movedFrom = payday.date } = payday;
  const others = standingMoves(schedule).filter(move => move.usual !== usual);
  return date === movedFrom ? others : [...others, { usual, date }];
}

/** The next paydays, after any that the user moved into the past and may yet put back. */
export function comingPaydays(
  schedule: PayRule,
  today: Day,
  count: number,
): Payday[] {
  const lately = { from: addDays(today, -REACH_DAYS), to: addDays(today, -1) };
  const paidEarly = paydaysIn(schedule, lately).filter(
    ({ movedFrom }) => movedFrom && movedFrom >= today,
  );
  return [...paidEarly, ...paydaysFrom(schedule, today, count)];
}
