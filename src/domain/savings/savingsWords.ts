import type { Day } from '../../types/days';
import type { Due } from '../../types/money';
import type { Plan } from '../../types/savings';
import { dayAndMonth } from '../dayWords';
import { moneyInWords } from '../money/amounts';
import { counted } from '../words';
import { openSteps } from './plan';

export function amountFor({ currency }: Due, amountMinor: number): string {
  return moneyInWords({ amountMinor, currency });
}

function stepsInWords(plan: Plan): string {
  const amounts = openSteps(plan).map(step =>
    amountFor(plan.due, step.amountMinor),
  );
  const opening = `${counted(amounts.length, 'payday')}, ${amounts[0]}`;
  const last = amounts[amounts.length - 1];
  if (amounts.length === 1) {
    return opening;
  }
  return last === amounts[0]
    ? `${opening} each`
    : `${opening} each (last ${last})`;
}

/** "6 paydays, £100.00 each", or why there are no steps. */
export function stageInWords(plan: Plan): string {
  switch (plan.stage) {
    case 'saving':
      return stepsInWords(plan);
    case 'saved':
      return 'Fully saved';
    case 'paid':
      return 'Paid';
    case 'overdue':
      return 'Overdue — pay in full';
    case 'noSchedule':
      return 'Set your payday to see the steps';
    case 'payInFull':
      return 'Due before next payday — pay in full';
    case 'short':
      return 'No more paydays before it is due';
  }
}

/** "£240.00 of £600.00 · due 20 Aug" */
export function progressInWords(plan: Plan, today: Day): string {
  const { due, reachedMinor, stage } = plan;
  const progress =
    stage === 'saved'
      ? stageInWords(plan)
      : `${amountFor(due, reachedMinor)} of ${moneyInWords(due)}`;
  return `${progress} · due ${dayAndMonth(due.date, today)}`;
}
