import type { Page } from '../../types/records/kind';
import type { Contribution, SavingsPlan } from '../../types/records/savings';
import type { Pot, SavingsBook } from '../../types/savings';
import { laterOf } from '../days';
import { liveOnPage } from '../records/tables';
import { rememberBy } from '../remember';

const BLANK = {};

const potsOfYear = rememberBy((plans: Page<SavingsPlan>) =>
  rememberBy((contributions: Page<Contribution>) => {
    const pots: Record<string, Pot> = {};
    const potOf = (record: SavingsPlan | Contribution) => {
      const { period, currency, passesOnFrom } = record;
      const pot = (pots[`${period} ${currency}`] ??= {
        period,
        currency,
        passesOnFrom,
        deposits: [],
      });
      pot.passesOnFrom = laterOf(pot.passesOnFrom, passesOnFrom);
      return pot;
    };
    for (const setting of liveOnPage(plans)) {
      potOf(setting).setting = setting;
    }
    for (const contribution of liveOnPage(contributions)) {
      if (contribution.source === 'saved') {
        potOf(contribution).deposits.push(contribution);
      } else {
        potOf(contribution)[contribution.source] = contribution;
      }
    }
    return Object.values(pots);
  }),
);

export function potsIn({ plans, contributions }: SavingsBook): Pot[] {
  return Object.keys({ ...plans, ...contributions }).flatMap(year =>
    potsOfYear(plans?.[year] ?? BLANK)(contributions?.[year] ?? BLANK),
  );
}

export function addedUp(parts: readonly { amountMinor: number }[]): number {
  return parts.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
}

export function isCountedIn(setting: SavingsPlan, deposit: Contribution) {
  return (
    deposit.enteredAt <= setting.enteredAt ||
    (!!deposit.payday && setting.paydays.includes(deposit.payday.usual))
  );
}

/** The amount as last set, and what has been put aside since. */
export function savedIn(pots: readonly Pot[]): number {
  return addedUp(
    pots.flatMap(({ setting, deposits }): (SavingsPlan | Contribution)[] =>
      setting
        ? [setting, ...deposits.filter(one => !isCountedIn(setting, one))]
        : deposits,
    ),
  );
}

export function heldIn(pots: readonly Pot[]): number {
  return addedUp(pots.flatMap(({ held }) => held ?? []));
}

/** Of those written together, the one that holds the money. */
export function latestSetting(pots: readonly Pot[]): SavingsPlan | undefined {
  return pots
    .flatMap(({ setting }) => setting ?? [])
    .sort((a, b) => a.enteredAt - b.enteredAt || a.amountMinor - b.amountMinor)
    .pop();
}
