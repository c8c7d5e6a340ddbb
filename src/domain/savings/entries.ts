import type { Day } from '../../types/days';
import type { Due } from '../../types/money';
import type { Change, RecordOf, Records } from '../../types/records';
import type { Contribution, Goal } from '../../types/records/savings';
import type { Plan, Pot, SavingsStep } from '../../types/savings';
import { addDays, daysBetween, earlierOf } from '../days';
import { drop, freshId, put } from '../records/changes';
import { liveOnShelf, storedVersion } from '../records/tables';
import { isCountedIn } from './pots';

// Whatever must count once takes its id from the due date, so that two devices
// write the same record. Only an added contribution has an id of its own.

export interface Moment {
  today: Day;
  now: number;
}

/** A later renewal passes on from halfway, clear of any small move of the date before it. */
function goalOf(due: Due, previous: Due | undefined, today: Day): Goal {
  const passesOnFrom =
    previous && previous.date >= today
      ? addDays(due.date, Math.ceil(daysBetween(due.date, previous.date) / 2))
      : earlierOf(today, due.date);
  return { period: due.period, passesOnFrom };
}

/** Each entry is later than those before it, even if the clock has gone back. */
function entryFor(plan: Plan, name: string, amountMinor: number, at: Moment) {
  const { due, previous, pots } = plan;
  const earlier = pots
    .flatMap(({ setting, deposits }) => [setting, ...deposits])
    .map(record => (record?.enteredAt ?? 0) + 1);
  return {
    id: `${due.id}_${due.currency}_${name}`,
    billId: due.bill.id,
    ...goalOf(due, previous, at.today),
    currency: due.currency,
    amountMinor,
    date: at.today,
    enteredAt: Math.max(at.now, ...earlier),
  };
}

export function contributed(
  plan: Plan,
  { amountMinor, date }: { amountMinor: number; date: Day },
  at: Moment,
): Change[] {
  const entry = entryFor(plan, freshId(), amountMinor, at);
  return [put('contributions', { ...entry, source: 'saved', date })];
}

export function stepTicked(
  plan: Plan,
  { usual, date, amountMinor }: SavingsStep,
  at: Moment,
): Change[] {
  const entry = entryFor(plan, usual, amountMinor, at);
  const payday = { usual, date };
  return [put('contributions', { ...entry, source: 'saved', payday })];
}

/** Inherited savings are part of the new amount, so their own pots are emptied. */
export function savedSet(plan: Plan, amountMinor: number, at: Moment) {
  const entry = {
    ...entryFor(plan, 'saved', amountMinor, at),
    paydays: plan.steps.filter(({ tick }) => tick).map(({ usual }) => usual),
  };
  const emptied = plan.pots
    .filter(({ period }) => period !== entry.period)
    .map(({ period, passesOnFrom }) => ({
      ...entry,
      id: entry.id.replace(entry.period, period),
      period,
      passesOnFrom,
      amountMinor: 0,
    }));
  return [entry, ...emptied].map(record => put('savingsPlans', record));
}

/** Leaves the due date with one record of that source, or none for a zero. */
function soleEntry(
  plan: Plan,
  fields: { source: 'held' | 'moved'; movedTo?: Goal },
  amountMinor: number,
  at: Moment,
): Change[] {
  const entry = {
    ...entryFor(plan, fields.source, amountMinor, at),
    ...fields,
  };
  const dropped = plan.pots
    .flatMap(pot => pot[fields.source] ?? [])
    .filter(({ id }) => amountMinor === 0 || id !== entry.id)
    .map(record => drop('contributions', record));
  return amountMinor > 0 ? [...dropped, put('contributions', entry)] : dropped;
}

export function heldSet(plan: Plan, amountMinor: number, at: Moment) {
  return soleEntry(plan, { source: 'held' }, amountMinor, at);
}

export function movedOn(plan: Plan, amountMinor: number, at: Moment) {
  const movedTo = plan.renewal && goalOf(plan.renewal, plan.due, at.today);
  return movedTo
    ? soleEntry(plan, { source: 'moved', movedTo }, amountMinor, at)
    : [];
}

/** The saved amount that was set with a deposit in it, and the inherited pots' that were emptied into it. */
function settingsAround(pots: readonly Pot[], deposit: Contribution) {
  const own = pots.find(({ deposits }) =>
    deposits.some(({ id }) => id === deposit.id),
  )?.setting;
  return own && isCountedIn(own, deposit)
    ? pots.flatMap(({ setting }) =>
        setting?.enteredAt === own.enteredAt ? setting : [],
      )
    : [];
}

/** A saved amount that was set with the contribution in it comes down by as much. */
export function withdrawn(plan: Plan, contribution: Contribution): Change[] {
  const { amountMinor, payday } = contribution;
  const lowered = settingsAround(plan.pots, contribution).map(setting =>
    put('savingsPlans', {
      ...setting,
      amountMinor: Math.max(0, setting.amountMinor - amountMinor),
      paydays: setting.paydays.filter(usual => usual !== payday?.usual),
    }),
  );
  return [drop('contributions', contribution), ...lowered];
}

export function savingsDropped(records: Records, billId: string): Change[] {
  return [
    ...liveOnShelf(records.savingsPlans[billId]).map(record =>
      drop('savingsPlans', record),
    ),
    ...liveOnShelf(records.contributions[billId]).map(record =>
      drop('contributions', record),
    ),
  ];
}

/** When two copies of a bill become one, their savings merge as two devices' would. */
export function savingsFolded(
  copy: { records: Records; billId: string },
  kept: { records: Records; billId: string },
): Change[] {
  const { billId } = kept;
  const taken = (['savingsPlans', 'contributions'] as const).flatMap(kind =>
    liveOnShelf<RecordOf<typeof kind>>(copy.records[kind][copy.billId]).flatMap(
      record => {
        const id = billId + record.id.slice(copy.billId.length);
        const change = put(kind, { ...record, id, billId });
        const rival = storedVersion(kept.records, change);
        const isOutdated =
          rival && 'enteredAt' in rival && rival.enteredAt > record.enteredAt;
        return isOutdated ? [] : [change];
      },
    ),
  );
  return [...savingsDropped(copy.records, copy.billId), ...taken];
}
