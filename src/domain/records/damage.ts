import type { Kind } from '../../types/records';
import { monthTitle } from '../dayWords';
import { listed } from '../words';

const MOST_NAMED = 3;

/** The kinds without which a day or a total would look right and be wrong. */
const KIND_WORDS: [Kind, string][] = [
  ['patterns', 'shift patterns'],
  ['patternGaps', 'shift patterns'],
  ['people', 'people'],
  ['paySchedule', 'your pay schedule'],
  ['accounts', 'accounts'],
  ['bills', 'bills'],
  ['occurrences', 'payments'],
  ['savingsPlans', 'savings'],
  ['contributions', 'savings'],
  ['alarmPlans', 'alarms'],
  ['alarmSwitch', 'alarms'],
];

function shiftsNamed(pageKeys: readonly string[]): string[] {
  const months = pageKeys.flatMap(
    key => /^page\/shifts\/.*(\d{4}-\d\d)$/.exec(key)?.[1] ?? [],
  );
  const named = [...new Set(months)].sort().map(monthTitle);
  if (named.length > MOST_NAMED) {
    named.splice(MOST_NAMED, Infinity, 'later months');
  }
  return named.length ? [`shifts in ${listed(named)}`] : [];
}

export function damageMessage(pageKeys: readonly string[]): string {
  const kinds = KIND_WORDS.filter(([kind]) =>
    pageKeys.some(key => key.startsWith(`page/${kind}/`)),
  ).map(([, words]) => words);
  const named = [...new Set(kinds), ...shiftsNamed(pageKeys)];
  const what = named.length ? `, including ${listed(named)}` : '';
  return `Some saved data couldn’t be read${what}. It is kept untouched on this device. Check what is missing, or restore a backup.`;
}
