import type { Day } from '../../types/days';
import type { Due, Ledger } from '../../types/money';
import type { PayRule } from '../../types/records/pay';
import type {
  Plan,
  PlanStage,
  SavingsBook,
  SavingsStep,
} from '../../types/savings';
import { nextUnpaid } from '../bills/ledger';
import { addDays, daysBetween, laterOf } from '../days';
import { paydayAfter, paydaysIn } from '../paydays/paydays';
import { dueAfter, dueBefore, dueOfPeriod, fundsFor } from './funds';
import { addedUp, heldIn, savedIn } from './pots';
import { splitIntoSteps } from './steps';

export interface StepDue {
  due: Due;
  step: SavingsStep;
}

export function isSavedFor(bill: Ledger['bill']): boolean {
  return !!(bill.helpSave || bill.splitMonthly);
}

function stageOf(
  due: Due,
  leftMinor: number,
  schedule: PayRule | undefined,
  today: Day,
): PlanStage {
  if (due.status === 'paid') {
    return 'paid';
  }
  if (leftMinor === 0) {
    return 'saved';
  }
  if (due.date < today) {
    return 'overdue';
  }
  if (!schedule) {
    return 'noSchedule';
  }
  const firstPayday = paydayAfter(schedule, addDays(today, -1));
  return firstPayday.date < due.date ? 'saving' : 'payInFull';
}

function planFor(
  book: SavingsBook,
  due: Due,
  schedule: PayRule | undefined,
  today: Day,
): Plan {
  const { pots, foreign, arrivals, departures } = fundsFor(book, due);
  const previous = dueBefore(book.ledger, due.date);
  const savedMinor = savedIn(pots);
  const heldMinor = heldIn(pots);
  const carriedMinor = heldMinor + addedUp(arrivals);
  const movedOnMinor = addedUp(departures);
  const reachedMinor = savedMinor + carriedMinor - movedOnMinor;
  const leftMinor = Math.max(0, due.amountMinor - reachedMinor);
  const stage = stageOf(due, leftMinor, schedule, today);

  const ticked = pots
    .flatMap(({ deposits }) => deposits)
    .flatMap(tick =>
      tick.payday
        ? { ...tick.payday, amountMinor: tick.amountMinor, tick }
        : [],
    );
  const span = {
    from: laterOf(today, previous?.date ?? today),
    to: addDays(due.date, -1),
  };
  const paydays = (
    schedule && stage === 'saving' ? paydaysIn(schedule, span) : []
  ).filter(
    ({ usual, date }) =>
      !ticked.some(step => step.usual === usual || step.date === date),
  );
  const open = splitIntoSteps(leftMinor, paydays.length).map(
    (amountMinor, place) => {
      const { date, usual } = paydays[place]!;
      return { date, usual, amountMinor };
    },
  );

  return {
    due,
    previous,
    renewal: dueAfter(book.ledger, due.date),
    stage: stage === 'saving' && open.length === 0 ? 'short' : stage,
    steps: [...ticked, ...open].sort((a, b) => daysBetween(b.date, a.date)),
    pots,
    arrivals,
    departures,
    savedMinor,
    heldMinor,
    carriedMinor,
    movedOnMinor,
    reachedMinor,
    leftMinor,
    uncounted: foreign
      .map(pot => ({
        currency: pot.currency,
        amountMinor: savedIn([pot]) + heldIn([pot]),
      }))
      .filter(({ amountMinor }) => amountMinor > 0),
  };
}

/**
 * Without a period, or with one that has gone: the next due date's plan, or
 * else the last. One that is overdue and holds savings comes first.
 */
export function planToShow(
  book: SavingsBook,
  schedule: PayRule | undefined,
  today: Day,
  period?: string,
): Plan | undefined {
  const { ledger } = book;
  const planOf = (due?: Due) => due && planFor(book, due, schedule, today);
  const named = period && dueOfPeriod(ledger, period);
  if (named) {
    return planOf(named);
  }
  const last = dueBefore(ledger, addDays(today, 1));
  const owing = last?.status === 'unpaid' ? planOf(last) : undefined;
  return owing?.reachedMinor
    ? owing
    : planOf(nextUnpaid(ledger, today) ?? last);
}

export function openSteps({ steps }: Plan): SavingsStep[] {
  return steps.filter(({ tick }) => !tick);
}

/** What a due date holds beyond its price. */
export function spareIn({ due, reachedMinor }: Plan): number {
  return Math.max(0, reachedMinor - due.amountMinor);
}

/** The most that can go to the renewal, counting what already has. */
export function movableFrom(plan: Plan): number {
  return plan.renewal?.currency === plan.due.currency
    ? plan.reachedMinor + plan.movedOnMinor
    : 0;
}

/** Today's step if it is payday and the step is open, or else the next payday's. */
export function stepDue(
  book: SavingsBook,
  schedule: PayRule,
  today: Day,
): StepDue | undefined {
  for (const day of [today, paydayAfter(schedule, today).date]) {
    const due = nextUnpaid(book.ledger, addDays(day, 1));
    const [step] = due ? openSteps(planFor(book, due, schedule, today)) : [];
    if (due && step?.date === day) {
      return { due, step };
    }
  }
  return undefined;
}
