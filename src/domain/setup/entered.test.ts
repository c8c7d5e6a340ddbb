import { applied, aShift, leave, night } from '../../../test/support/records';
import { put } from '../records/changes';
import { rotaIn } from '../shifts/rota';
import { enteredDuties } from './entered';

test('each duty entered is one line, however many dates it has', () => {
  const records = applied([
    aShift('2027-04-02'),
    aShift('2027-03-11'),
    aShift('2028-01-03', leave),
    put('patterns', {
      id: 'p',
      personId: null,
      cycleDays: 2,
      startOffset: 0,
      startDate: '2027-05-03',
      duties: [{ key: 'a', mask: [true, false], templateShift: night }],
    }),
  ]);
  const lines = enteredDuties(rotaIn(records, null), '2027-03-10').map(
    ({ duty, when }) => `${duty.dutyName}: ${when}`,
  );
  expect(lines).toEqual([
    'Ward A: 2 dates from Thu 11 Mar',
    'Leave: Mon 3 Jan 2028',
    'ICU: Repeats from Mon 3 May',
  ]);
});
