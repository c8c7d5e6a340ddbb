import { addDays, weekRange } from '../../src/domain/days';
import { put } from '../../src/domain/records/changes';
import type { Day } from '../../src/types/days';
import type { Change } from '../../src/types/records';
import { ONLY } from '../../src/types/records/kind';
import { seededChance } from './chance';
import {
  ACCOUNTS,
  billWithHistory,
  fourWeeklyPay,
  type SampleBill,
} from './money';
import {
  fireWatch,
  irregularShifts,
  knownWeeks,
  NURSING,
  person,
  SHOP_WORK,
} from './rotas';

const BILLS: SampleBill[] = [
  { name: 'Rent', amountMinor: 795_00, dueIn: -9, autoPaid: true },
  { name: 'Union fees', amountMinor: 16_82, dueIn: -6 },
  { name: 'Water', amountMinor: 38_60, dueIn: -2 },
  { name: 'Electricity', amountMinor: 84_30, dueIn: 1 },
  { name: 'Council tax', amountMinor: 139_00, dueIn: 4, autoPaid: true },
  { name: 'Phone', amountMinor: 18_50, dueIn: 6, accountId: 'card' },
  { name: 'Broadband', amountMinor: 29_99, dueIn: 9 },
  { name: 'Gym', amountMinor: 26_00, dueIn: 11, accountId: 'card' },
  {
    name: 'Car insurance',
    amountMinor: 548_20,
    dueIn: 75,
    frequency: 'yearly',
    savedMinor: 230_00,
    accountId: 'card',
  },
];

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
    ...ACCOUNTS,
    ...BILLS.flatMap(bill => billWithHistory(bill, 1, today)),
    ...irregularShifts(null, NURSING, rostered, chance),
    person('partner', 'Partner', 0),
    fireWatch('partner', from),
    person('sister', 'Sister', 1),
    ...irregularShifts('sister', SHOP_WORK, shared, chance),
    ...knownWeeks('sister', shared),
  ];
}
