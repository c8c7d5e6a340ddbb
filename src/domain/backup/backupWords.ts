import type { Kind } from '../../types/records';
import { dayAt } from '../days';
import { shortDayWithYear } from '../dayWords';
import { counted, listed } from '../words';
import type { BackupContents } from './backup';

export function restoreWarning(
  { madeAt, entries }: BackupContents,
  isSignedIn: boolean,
): string {
  const count = (kind: Kind) =>
    entries.filter(entry => entry.kind === kind).length;
  const held = listed([
    counted(count('shifts'), 'shift'),
    counted(count('patterns'), 'pattern'),
    counted(count('people'), 'person', 'people'),
    counted(count('bills'), 'bill'),
  ]);
  const where = isSignedIn
    ? 'on every device that uses your account'
    : 'on this device';
  return `This backup was made on ${shortDayWithYear(dayAt(madeAt))} and holds ${held}. It replaces your data ${where}.`;
}
