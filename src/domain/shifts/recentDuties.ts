import type { Month } from '../../types/days';
import type { Page } from '../../types/records/kind';
import type { Duty, Pattern, Shift } from '../../types/records/rota';
import type { Rota } from '../../types/rota';
import { daysBetween, monthsBetween } from '../days';
import { liveOnPage, liveOnShelf } from '../records/tables';
import { rememberBy } from '../remember';
import { distinctDuties, dutyOf, isWork } from './duty';

const MONTHS_READ = 24;
const MOST_DUTIES = 30;

type Use = Duty & Pick<Shift, 'updatedAt' | 'date'>;

function latestFirst(uses: readonly Use[]): Use[] {
  return distinctDuties(
    [...uses].sort(
      (a, b) => b.updatedAt - a.updatedAt || daysBetween(a.date, b.date),
    ),
  );
}

/** A shift whose sender hid its times is not a duty that can be entered again. */
const usesOnPage = rememberBy((page: Page<Shift>) =>
  latestFirst(liveOnPage(page).filter(shift => shift.start || !isWork(shift))),
);

function usesInPattern({ duties, updatedAt, startDate }: Pattern): Use[] {
  return duties.map(duty => ({
    ...duty.templateShift,
    updatedAt,
    date: startDate,
  }));
}

/**
 * The duties used before on a rota, latest first. It reads the patterns and
 * the filled months nearest to `month`, so years of history cost nothing.
 */
export function recentDuties(rota: Rota, month: Month): Duty[] {
  const distance = (other: Month) => Math.abs(monthsBetween(month, other));
  const stored = Object.entries(rota.shifts ?? {})
    .sort(([a], [b]) => distance(a) - distance(b))
    .slice(0, MONTHS_READ)
    .flatMap(([, page]) => usesOnPage(page));
  const repeating = liveOnShelf(rota.patterns).flatMap(usesInPattern);
  return latestFirst([...stored, ...repeating])
    .slice(0, MOST_DUTIES)
    .map(dutyOf);
}
