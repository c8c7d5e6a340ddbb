import { addDays, weekRange } from '../../src/domain/days';
import { put } from '../../src/domain/records/changes';
import type { Day } from '../../src/types/days';
import type { Change } from '../../src/types/records';
import { ONLY } from '../../src/types/records/kind';
import { seededChance } from './chance';
import { fourWeeklyPay } from './money';
import {
  fireWatch,
  irregularShifts,
  knownWeeks,
  NURSING,
  person,
  SHOP_WORK,
} from './rotas';

/** A nurse, with a partner on a repeating watch and a sister whose rota runs out soon. */
export function sampleLife(today: Day): Change[] {
  const chance = seededChance(7);
  const thisWeek = weekRange(today, 1);
  const from = addDays(thisWeek.from, -8 * 7);
  const rostered = { from, to: addDays(thisWeek.to, 8 * 7) };
  const shared = { from, to: addDays(thisWeek.to, 7) };
  return [
    put('setup', { id: ONLY }),
    fourWeeklyPay(today),
    ...irregularShifts(null, NURSING, rostered, chance),
    person('partner', 'Partner', 0),
    fireWatch('partner', from),
    person('sister', 'Sister', 1),
    ...irregularShifts('sister', SHOP_WORK, shared, chance),
    ...knownWeeks('sister', shared),
  ];
}
