import type { Day } from '../../../types/days';
import type { Change, Records } from '../../../types/records';
import type { Rota } from '../../../types/rota';
import { addDays } from '../../days';
import { drop } from '../../records/changes';
import { liveInTable, liveOnShelf } from '../../records/tables';
import { rotaIn } from '../../shifts/rota';
import { lacks, type Meeting } from './meeting';

/** When the newest code for any of these days was sent, or 0. */
function newestCode(rota: Rota, from: Day, to: Day): number {
  const sent = liveOnShelf(rota.known)
    .filter(range => range.from <= to && range.to >= from)
    .map(({ sentAt = 0 }) => sentAt);
  return Math.max(0, ...sent);
}

function outdatedIn(side: Records, other: Records): Change[] {
  return liveInTable(other.people).flatMap(({ id }) => {
    const [own, others] = [rotaIn(side, id), rotaIn(other, id)];
    return liveOnShelf(own.shifts)
      .filter(shift => shift.imported)
      .filter(lacks(other, 'shifts'))
      .filter(({ date, midnights }) => {
        const rival = newestCode(others, date, date);
        return (
          rival > 0 && rival > newestCode(own, date, addDays(date, midnights))
        );
      })
      .map(shift => drop('shifts', shift));
  });
}

/** Where the two sides imported different codes from one sender, the newer replaces its days. */
export function outdatedImports({ device, account }: Meeting): Change[] {
  return [...outdatedIn(device, account), ...outdatedIn(account, device)];
}
