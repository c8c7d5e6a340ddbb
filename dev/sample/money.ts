import { addDays, weekRange } from '../../src/domain/days';
import { put } from '../../src/domain/records/changes';
import type { Day } from '../../src/types/days';
import type { Change } from '../../src/types/records';
import { ONLY } from '../../src/types/records/kind';

/** Every four weeks, next on the Friday of the week after next. */
export function fourWeeklyPay(today: Day): Change {
  return put('paySchedule', {
    id: ONLY,
    frequency: 'fourWeekly',
    anchorDate: addDays(weekRange(today, 1).from, 18),
    weekendRule: 'before',
    region: 'englandWales',
  });
}
