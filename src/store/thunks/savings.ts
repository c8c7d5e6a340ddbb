import {
  contributed,
  heldSet,
  movedOn,
  savedSet,
  stepTicked,
  withdrawn,
  type Moment,
} from '../../domain/savings/entries';
import { amountFor } from '../../domain/savings/savingsWords';
import type { Day } from '../../types/days';
import type { Change } from '../../types/records';
import type { Contribution } from '../../types/records/savings';
import type { Plan, SavingsStep } from '../../types/savings';
import { commit } from '../commit';
import { selectToday } from '../selectors/surroundings';
import type { Thunk } from '../state';

function enter(changesAt: (at: Moment) => Change[], message: string): Thunk {
  return (dispatch, getState) => {
    const at = { today: selectToday(getState()), now: Date.now() };
    dispatch(commit(changesAt(at), message));
  };
}

export function addContribution(plan: Plan, amountMinor: number, date: Day) {
  return enter(
    at => contributed(plan, { amountMinor, date }, at),
    `${amountFor(plan.due, amountMinor)} put aside`,
  );
}

export function removeContribution(plan: Plan, contribution: Contribution) {
  const amount = amountFor(plan.due, contribution.amountMinor);
  return commit(
    withdrawn(plan, contribution),
    `${amount} ${contribution.movedTo ? 'moved back' : 'removed'}`,
  );
}

export function toggleStep(plan: Plan, step: SavingsStep) {
  return step.tick
    ? removeContribution(plan, step.tick)
    : enter(
        at => stepTicked(plan, step, at),
        `${amountFor(plan.due, step.amountMinor)} put aside`,
      );
}

export function setSavedAmount(plan: Plan, amountMinor: number) {
  return enter(
    at => savedSet(plan, amountMinor, at),
    `Saved amount set to ${amountFor(plan.due, amountMinor)}`,
  );
}

export function setEarlierSavings(plan: Plan, amountMinor: number) {
  return enter(
    at => heldSet(plan, amountMinor, at),
    `Earlier savings set to ${amountFor(plan.due, amountMinor)}`,
  );
}

export function moveToRenewal(plan: Plan, amountMinor: number) {
  return enter(
    at => movedOn(plan, amountMinor, at),
    `${amountFor(plan.due, amountMinor)} carried over`,
  );
}
