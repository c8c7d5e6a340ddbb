import { oneAtATime } from '../oneAtATime';
import { selectToday } from '../selectors/surroundings';
import type { ListenerKit } from '../state';
import { payAutomaticBills } from '../thunks/autoPaid';

/**
 * Catches up whenever the bills or the day change: on opening, after an edit or
 * a sync, at midnight, and on coming back to the foreground on a later day.
 */
export function keepBillsPaid({ listen, dispatch }: ListenerKit) {
  const pass = oneAtATime(() => dispatch(payAutomaticBills()));
  listen({
    predicate: (_, state, previous) =>
      state.records.bills !== previous.records.bills ||
      state.records.occurrences !== previous.records.occurrences ||
      selectToday(state) !== selectToday(previous),
    effect: pass,
  });
  return pass;
}
