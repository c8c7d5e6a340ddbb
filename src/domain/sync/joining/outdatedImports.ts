import type { Day } from '../../../types/days';
import type { Change, Records } from '../../../types/records';
import type { Rota } from '../../../types/rota';
import { addDays } from '../../days';
import { drop, put } from '../../records/changes';
import { liveInTable, liveOnShelf } from '../../records/tables';
import { isIdenticalDuty } from '../../shifts/duty';
import { rotaIn } from '../../shifts/rota';
import type { Meeting } from './meeting';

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
    const rivals = new Map(liveOnShelf(others.shifts).map(it => [it.id, it]));
    return liveOnShelf(own.shifts).flatMap(shift => {
      const { date, midnights, imported } = shift;
      const rival = rivals.get(shift.id);
      if (!imported || (rival?.imported && isIdenticalDuty(shift, rival))) {
        return [];
      }
      const sentAt = newestCode(others, date, date);
      // A night may have come as the lead-in of a code for the days after it.
      if (
        !sentAt ||
        sentAt <= newestCode(own, date, addDays(date, midnights))
      ) {
        return [];
      }
      return rival ? put('shifts', rival) : drop('shifts', shift);
    });
  });
}

/** Where the two sides imported different codes from one sender, the newer replaces its days. */
export function outdatedImports({ device, account }: Meeting): Change[] {
  return [...outdatedIn(device, account), ...outdatedIn(account, device)];
}
