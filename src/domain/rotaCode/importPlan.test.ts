import fc from 'fast-check';
import * as v from 'valibot';
import { aCycle } from '../../../test/support/overlap';
import { aPerson, aShift, early, night } from '../../../test/support/records';
import { aCode, lateOn, nightOn } from '../../../test/support/rotaCodes';
import { KINDS } from '../../types/records';
import { addDays } from '../days';
import { isKnown } from '../people/known';
import { put, reversalOf, stamped } from '../records/changes';
import { liveInTable, NO_RECORDS, withEntries } from '../records/tables';
import { removeShifts } from '../shifts/edits';
import { editPattern, formOfPattern } from '../shifts/patternEdits';
import { rotaIn, shiftsIn, shiftsOn } from '../shifts/rota';
import { planImport } from './importPlan';
import { arrivalInWords, differenceInWords } from './importWords';

const WEEK = { from: '2027-03-08', to: '2027-03-14' };
const NEXT_WEEK = { from: '2027-03-15', to: '2027-03-21' };
const LATER = { sentAt: '2027-03-07T09:00:00Z' };

const line = ({ title, detail }) => (detail ? `${title} (${detail})` : title);

/** One device, whose clock moves on with each change. */
function aPhone(...initial) {
  let now = 0;
  const phone = {
    records: NO_RECORDS,
    save(changes) {
      const entries = stamped(phone.records, changes, (now += 1000));
      entries.forEach(({ kind, record }) =>
        v.parse(KINDS[kind].schema, record),
      );
      phone.records = withEntries(phone.records, entries);
      return phone;
    },
    plan: (code, choice = {}) => planImport(code, phone.records, choice, now),
    take: (code, choice) => phone.save(phone.plan(code, choice).changes),
    people: () => liveInTable(phone.records.people),
    rota: () => rotaIn(phone.records, phone.people()[0].id),
    march: () =>
      shiftsIn(phone.rota(), { from: '2027-03-06', to: '2027-03-21' }).map(
        shift => `${shift.date.slice(8)} ${shift.dutyName} ${shift.end}`,
      ),
    preview: (code, choice) =>
      phone
        .plan(code, choice)
        .differences.map(day => line(differenceInWords(day, code, 24))),
  };
  return phone.save(initial);
}

test('a first code adds its sender, known for its range but not for its lead-in', () => {
  const code = aCode([
    nightOn('2027-03-07'),
    { date: '2027-03-09', type: 'late' },
  ]);
  const phone = aPhone();
  expect(
    phone.plan(code).arrivals.map(day => line(arrivalInWords(day, code, 24))),
  ).toEqual([
    'Sun 7: Night (20:00 – 07:30 next day)',
    'Tue 9: Late (Times not shared)',
  ]);
  phone.take(code);
  expect(phone.people()).toMatchObject([{ name: 'Sister' }]);
  expect(phone.march()).toEqual(['07 Night 07:30', '09 Late undefined']);
  expect(
    ['07', '08', '14', '15'].map(day =>
      isKnown(phone.rota(), `2027-03-${day}`),
    ),
  ).toEqual([false, true, true, false]);
});

test.each([
  [undefined, 'Friend'],
  [' \n ', 'Friend'],
  ['Big\nsister', 'Big sister'],
  [`${'a'.repeat(39)}😀`, 'a'.repeat(39)],
])('a sender who calls themselves %j is stored as %j', (name, stored) => {
  expect(aPhone().take(aCode([], { name })).people()[0].name).toBe(stored);
});

test('a second code replaces only its own range, under the name I gave', () => {
  const phone = aPhone()
    .take(
      aCode([lateOn('2027-03-09'), lateOn('2027-03-16')], { to: '2027-03-21' }),
      { name: 'Sis' },
    )
    .take(aCode([nightOn('2027-03-17')], { ...NEXT_WEEK, ...LATER }));
  expect(phone.people()).toMatchObject([{ name: 'Sis' }]);
  expect(phone.march()).toEqual(['09 Late 22:00', '17 Night 07:30']);
});

test.each([
  [[], ['Tue 9: Late → Off']],
  [[{ date: '2027-03-09', type: 'off' }], ['Tue 9: Late → Off']],
  [
    [lateOn('2027-03-09'), nightOn('2027-03-10')],
    ['Wed 10: Off → Night (20:00 – 07:30 next day)'],
  ],
  [
    [{ ...lateOn('2027-03-09'), end: '23:00' }],
    ['Tue 9: Late (14:00 – 22:00 → 14:00 – 23:00)'],
  ],
  [
    [{ date: '2027-03-09', type: 'late' }],
    ['Tue 9: Late (14:00 – 22:00 → Times not shared)'],
  ],
  [
    [lateOn('2027-03-09'), { date: '2027-03-10', type: 'off' }],
    ['Wed 10: Off (Blank → Off)'],
  ],
  [[lateOn('2027-03-09')], []],
])('the preview of %j lists %j', (shifts, lines) => {
  const phone = aPhone().take(aCode([lateOn('2027-03-09')]));
  expect(phone.preview(aCode(shifts, LATER))).toEqual(lines);
  expect(phone.plan(aCode(shifts, LATER)).handEdits).toEqual([]);
});

test('a code is older only than one for the same days', () => {
  const phone = aPhone().take(aCode([], LATER));
  expect(phone.plan(aCode()).newerSentAt).toBe(Date.parse(LATER.sentAt));
  expect(phone.plan(aCode([], NEXT_WEEK)).newerSentAt).toBeUndefined();
});

test('my own code is pointed out, and never changes my rota', () => {
  const phone = aPhone(
    put('sharer', { id: 'only', sender: 'me' }),
    aShift('2027-03-09'),
  );
  const code = aCode([], { sender: 'me' });
  expect(phone.plan(code).isOwnCode).toBe(true);
  expect(phone.plan(aCode()).isOwnCode).toBe(false);
  expect(shiftsIn(rotaIn(phone.take(code).records, null), WEEK)).toHaveLength(
    1,
  );
});

test('shifts added or deleted by hand are pointed out before they are replaced', () => {
  const code = aCode([lateOn('2027-03-09'), lateOn('2027-03-10')]);
  const phone = aPhone().take(code);
  phone.save([
    ...removeShifts(phone.rota(), shiftsOn(phone.rota(), '2027-03-09')),
    aShift('2027-03-12', early, phone.rota().personId),
  ]);
  expect(phone.plan(code).handEdits).toEqual(['2027-03-09', '2027-03-12']);
  expect(phone.take(code).march()).toEqual(['09 Late 22:00', '10 Late 22:00']);
});

test('an import that was undone leaves nothing behind', () => {
  const phone = aPhone().take(aCode([lateOn('2027-03-09')]));
  const update = aCode([nightOn('2027-03-10')], LATER);
  const undo = reversalOf(phone.records, phone.plan(update).changes);
  expect(phone.take(update).save(undo).march()).toEqual(['09 Late 22:00']);
  expect(phone.plan(update).handEdits).toEqual([]);
});

test('a new sender attached to a person replaces their pattern in its range only', () => {
  const phone = aPhone(
    aPerson('Partner'),
    aCycle('Partner', 'x------', '2027-03-01'),
  );
  const code = aCode([lateOn('2027-03-09')]);
  const choice = { attachTo: 'Partner' };
  expect(phone.preview(code, choice)).toEqual([
    'Mon 8: Early → Off',
    'Tue 9: Off → Late (14:00 – 22:00)',
  ]);
  expect(phone.plan(code, choice).handEdits).toEqual(['2027-03-08']);
  expect(phone.take(code, choice).march()).toEqual([
    '09 Late 22:00',
    '15 Ward A 15:00',
  ]);
  expect(phone.take(aCode([], NEXT_WEEK)).people()).toMatchObject([
    { name: 'Partner' },
  ]);
});

test.each([
  ['Sister', 'sister', 'sister 2'],
  ['a'.repeat(40), 'a'.repeat(40), `${'a'.repeat(38)} 2`],
])('beside %j, a new sender called %j becomes %j', (held, name, given) => {
  const phone = aPhone(aPerson('Partner', { name: held }));
  expect(phone.plan(aCode([], { name })).person.name).toBe(given);
  expect(phone.plan(aCode(), { name }).person.name).toBe(given);
});

test('a later edit to a pattern leaves the days of a code alone', () => {
  const phone = aPhone(
    aPerson('Partner'),
    aCycle('Partner', 'xx-----', '2027-03-08', { id: 'weekly' }),
  ).take(aCode([lateOn('2027-03-10')]), { attachTo: 'Partner' });
  const moved = { ...formOfPattern(phone.rota(), 'weekly'), startOffset: 5 };
  phone.save(editPattern(phone.rota(), 'weekly', moved));
  expect(phone.march()).toEqual([
    '10 Late 22:00',
    '17 Ward A 15:00',
    '18 Ward A 15:00',
  ]);
});

describe('a lead-in', () => {
  const longerNight = aCode([{ ...nightOn('2027-03-14'), end: '09:00' }], {
    ...NEXT_WEEK,
    ...LATER,
  });

  test('replaces its stored copy, and leaves the rest of that day', () => {
    const morning = {
      date: '2027-03-14',
      type: 'early',
      start: '06:00',
      end: '10:00',
    };
    const phone = aPhone().take(aCode([morning, nightOn('2027-03-14')]));
    expect(phone.take(longerNight).march()).toEqual([
      '14 Early 10:00',
      '14 Night 09:00',
    ]);
  });

  test('with hidden times leaves another shift of its type on that day', () => {
    const daytime = { date: '2027-03-14', type: 'custom' };
    const overnight = { ...daytime, midnights: 1 };
    const next = aCode([overnight], NEXT_WEEK);
    const after = shifts => aPhone().take(aCode(shifts)).take(next).march();
    expect(after([daytime, overnight])).toHaveLength(2);
    expect(after([daytime])).toHaveLength(1);
  });

  test('makes an earlier code that lacks it an older one', () => {
    const phone = aPhone().take(longerNight);
    expect(phone.plan(aCode()).newerSentAt).toBe(Date.parse(LATER.sentAt));
    expect(phone.plan(aCode(longerNight.shifts)).newerSentAt).toBeUndefined();
  });

  test('goes when the next code for its week lacks it, unless its own day was shared', () => {
    const cancelled = aCode([], { ...NEXT_WEEK, ...LATER });
    const phone = aPhone().take(longerNight);
    expect(phone.preview(cancelled)).toEqual(['Sun 14: Night → Off']);
    expect(phone.take(cancelled).march()).toEqual([]);
    expect(
      phone.take(aCode(longerNight.shifts)).take(cancelled).march(),
    ).toEqual(['14 Night 09:00']);
  });

  test('replaces a copy that was entered by hand', () => {
    const phone = aPhone(
      aPerson('Partner'),
      aShift('2027-03-14', night, 'Partner'),
    );
    expect(phone.take(longerNight, { attachTo: 'Partner' }).march()).toEqual([
      '14 Night 09:00',
    ]);
  });
});

describe('any two codes', () => {
  const anyShift = fc
    .tuple(
      fc.nat(6),
      fc.constantFrom(
        lateOn,
        nightOn,
        date => ({ date, type: 'custom' }),
        date => ({ date, type: 'off' }),
      ),
    )
    .map(([day, shiftOn]) => shiftOn(addDays(WEEK.from, day)));
  const anyCode = fc
    .array(fc.oneof(anyShift, anyShift, fc.constant(nightOn('2027-03-07'))))
    .map(shifts => aCode(shifts));
  const forAny = check =>
    fc.assert(fc.property(anyCode, anyCode, check), { seed: 3 });

  test('importing the second twice changes nothing', () => {
    forAny((first, second) => {
      const plan = aPhone().take(first).take(second).plan(second);
      expect(plan).toMatchObject({
        changes: [],
        differences: [],
        arrivals: [],
      });
    });
  });

  test('a phone that missed the first ends with the same records for the week', () => {
    const stored = phone =>
      shiftsIn(phone.rota(), WEEK).map(shift => ({ ...shift, updatedAt: 0 }));
    forAny((first, second) => {
      expect(stored(aPhone().take(first).take(second))).toEqual(
        stored(aPhone().take(second)),
      );
    });
  });
});
