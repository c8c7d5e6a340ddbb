import type { Contribution } from '../../types/records/savings';
import type { HistoryLine, Plan, Pot } from '../../types/savings';
import { daysBetween } from '../days';
import { dayAndMonth } from '../dayWords';
import { addedUp, latestSetting } from './pots';

function lineOf(contribution: Contribution, title: string, sign = 1) {
  const { id, date, enteredAt, amountMinor } = contribution;
  const changeMinor = sign * amountMinor;
  return { id, title, date, enteredAt, changeMinor, contribution };
}

function linesIn(pot: Pot): HistoryLine[] {
  const lines: HistoryLine[] = pot.deposits.map(deposit =>
    lineOf(
      deposit,
      deposit.payday
        ? `Step for ${dayAndMonth(deposit.payday.date)}`
        : 'Contribution',
    ),
  );
  if (pot.held) {
    lines.push(lineOf(pot.held, 'Earlier savings'));
  }
  return lines;
}

function editIn({ pots, savedMinor }: Plan): HistoryLine[] {
  const setting = latestSetting(pots);
  const changeMinor = savedMinor - addedUp(pots.flatMap(pot => pot.deposits));
  if (!setting || changeMinor === 0) {
    return [];
  }
  const { id, date, enteredAt } = setting;
  return [{ id, title: 'Amount edited', date, enteredAt, changeMinor }];
}

/** Newest first. The lines add up to what the plan has reached. */
export function historyOf(plan: Plan): HistoryLine[] {
  return [
    ...plan.pots.flatMap(linesIn),
    ...editIn(plan),
    ...plan.arrivals.map(move => lineOf(move, 'Carried over')),
    ...plan.departures.map(move => lineOf(move, 'Moved to renewal', -1)),
  ].sort((a, b) => daysBetween(a.date, b.date) || b.enteredAt - a.enteredAt);
}
