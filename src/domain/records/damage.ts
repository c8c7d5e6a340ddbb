import { monthTitle } from '../dayWords';
import { listed } from '../words';

const MOST_NAMED = 3;

/** Names the months whose shifts are affected, since those would otherwise look free. */
export function damageMessage(pageKeys: readonly string[]): string {
  const months = [
    ...new Set(pageKeys.flatMap(key => key.match(/\d{4}-\d\d$/) ?? [])),
  ].sort();
  const named = months.slice(0, MOST_NAMED).map(monthTitle);
  if (months.length > MOST_NAMED) {
    named.push('later months');
  }
  const what = named.length ? `, including shifts in ${listed(named)}` : '';
  return `Some saved data couldn’t be read${what}. It is kept untouched on this device, and everything else is here.`;
}
