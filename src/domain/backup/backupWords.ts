import type { Entry, Kind } from '../../types/records';
import { counted, listed } from '../words';

const NAMED: [kind: Kind, one: string, many?: string][] = [
  ['shifts', 'shift'],
  ['patterns', 'pattern'],
  ['people', 'person', 'people'],
  ['bills', 'bill'],
];

/** "104 shifts, 1 pattern and 9 bills". No line breaks after a number. */
export function holdingsInWords(entries: readonly Entry[]): string {
  const shown = entries.filter(
    ({ kind, record }) => !(kind === 'bills' && record.historyOnly),
  );
  const held = NAMED.flatMap(([kind, one, many]) => {
    const count = shown.filter(entry => entry.kind === kind).length;
    return count > 0 ? counted(count, one, many).replace(' ', '\u00a0') : [];
  });
  return listed(held) || 'No shifts or bills';
}
