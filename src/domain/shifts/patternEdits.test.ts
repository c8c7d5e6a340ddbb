import fc from 'fast-check';
import * as v from 'valibot';
import { aShift, early, leave } from '../../../test/support/records';
import { presetForm, workedRota } from '../../../test/support/rotas';
import { patternSchema } from '../../types/records/rota';
import { addDays } from '../days';
import { liveOnShelf } from '../records/tables';
import { editShift, removeShifts } from './edits';
import { addPattern, editPattern, formOfPattern } from './patternEdits';
import { unplacedDuty, withStep } from './patternForm';
import { editPatternDuty, endParts, partsOfSeries } from './series';

const START = '2027-03-01';
const day = date => addDays(START, date - 1);
const form = presetForm('2 days 2 nights 4 off', START);
const running = () => workedRota().run(addPattern, form);
const strip = mine => mine.strip(START, 20);

function redraw(mine, changed, from = undefined) {
  const [{ id }] = liveOnShelf(mine.rota.patterns);
  return mine.run(
    editPattern,
    id,
    { ...formOfPattern(mine.rota, id), ...changed },
    from,
  );
}

function endFrom(rota, shift, from) {
  return endParts(partsOfSeries(rota, shift.patternId), from);
}

test.each([
  [
    'editing this day',
    (rota, shift) => editShift(rota, shift, early, [shift.date], 1),
    'DDNN....DWNN....DDNN',
  ],
  [
    'editing this and later days',
    (rota, shift) => editPatternDuty(rota, shift, early, shift.date),
    'DDNN....DWNN....WWNN',
  ],
  [
    'editing the whole pattern',
    (rota, shift) => editPatternDuty(rota, shift, early),
    'WWNN....WWNN....WWNN',
  ],
  [
    'moving this day',
    (rota, shift) => editShift(rota, shift, shift, [day(14)], 1),
    'DDNN....D.NN.D..DDNN',
  ],
  [
    'deleting this day',
    (rota, shift) => removeShifts(rota, [shift]),
    'DDNN....D.NN....DDNN',
  ],
  [
    'deleting this and later days',
    (rota, shift) => endFrom(rota, shift, shift.date),
    'DDNN....D...........',
  ],
  ['deleting the whole pattern', endFrom, '....................'],
])('%s', (_, rule, expected) => {
  const mine = running();
  expect(strip(mine.run(rule, mine.on(day(10))[0]))).toBe(expected);
});

describe('a pattern changed from one day on', () => {
  const split = () => {
    const mine = running();
    return mine.run(editPatternDuty, mine.on(day(10))[0], early, day(10));
  };

  test('is still one pattern to delete', () => {
    const mine = split();
    expect(strip(mine.run(endFrom, mine.on(day(17))[0]))).toBe('.'.repeat(20));
  });

  test('keeps each part’s times when all of it is renamed', () => {
    const mine = split();
    const [shift] = mine.on(day(17));
    mine.run(editPatternDuty, shift, { ...early, dutyName: 'Theatre' });
    expect([...mine.on(day(1)), ...mine.on(day(17))]).toMatchObject([
      { dutyName: 'Theatre', end: '19:00' },
      { dutyName: 'Theatre', end: '15:00' },
    ]);
  });

  test.each([
    [{}, 'DDNNN...DWNNN...WWNN'],
    [{ endDate: day(11) }, 'DDNNN...DWN.........'],
    [{ endDate: day(5) }, 'DDNNN...............'],
    [{ startDate: day(17) }, '................WWNN'],
  ])(
    'keeps each part’s duty when a night is added throughout, with %j',
    (dates, expected) => {
      for (const openedOn of [day(1), day(17)]) {
        const mine = split();
        const [{ patternId }] = mine.on(openedOn);
        const opened = formOfPattern(mine.rota, patternId);
        const [days, nights] = opened.duties;
        const duties = [days, { ...nights, mask: nights.mask.with(4, true) }];
        mine.run(editPattern, patternId, { ...opened, duties, ...dates });
        expect(strip(mine)).toBe(expected);
      }
    },
  );

  test('keeps its history when only its end moves', () => {
    const mine = split();
    expect(strip(redraw(mine, { endDate: day(17) }))).toBe(
      'DDNN....DWNN....W...',
    );
    expect(strip(redraw(mine, { endDate: undefined }))).toBe(
      'DDNN....DWNN....WWNN',
    );
    expect(strip(redraw(mine, { endDate: day(3) }))).toBe(
      'DDN.................',
    );
  });
});

test('a new cycle can begin from one day, leaving the earlier ones', () => {
  const duties = [{ ...unplacedDuty(early), mask: [true, false] }];
  expect(strip(redraw(running(), { cycleDays: 2, duties }, day(11)))).toBe(
    'DDNN....DDW.W.W.W.W.',
  );
});

test('deleting one of a day’s two duties keeps the other', () => {
  const mine = workedRota().run(addPattern, withStep(form, 0, form.duties));
  mine.run(removeShifts, [mine.on(START)[0]]);
  expect(mine.strip(START, 9)).toBe('NDNN....(DN)');
});

test('a pattern made from a shift takes that shift over', () => {
  const mine = workedRota([aShift(START)]).run(
    addPattern,
    presetForm('4 on 4 off', START, early),
  );
  expect(mine.strip(START, 5)).toBe('WWWW.');
  expect(
    mine.run(editPatternDuty, mine.on(START)[0], leave).strip(START, 5),
  ).toBe('LLLL.');
});

test('the same pattern twice shows each shift once, and one delete removes it', () => {
  const mine = running().run(addPattern, form);
  expect(mine.run(removeShifts, mine.on(START)).strip(START, 5)).toBe('.DNN.');
});

test('a new pattern can replace the current one from its start', () => {
  expect(
    strip(
      running().run(addPattern, presetForm('Mon–Fri', day(10), early), true),
    ),
  ).toBe('DDNN....DWWW..WWWWW.');
});

describe('for any cycle', () => {
  const anyCycle = fc.array(fc.constantFrom('A', 'B', '.'), {
    minLength: 1,
    maxLength: 56,
    size: 'max',
  });
  const anyDay = fc.integer({ min: 1, max: 40 }).map(day);
  const drawn = cycle => ({
    cycleDays: cycle.length,
    startOffset: 0,
    duties: ['A', 'B'].map(dutyName => ({
      ...unplacedDuty({ ...early, dutyName }),
      mask: cycle.map(letter => letter === dutyName),
    })),
  });

  test('jumping years ahead agrees with counting day by day', () => {
    fc.assert(
      fc.property(
        anyCycle,
        fc.nat(55),
        fc.nat(3650),
        (cycle, offset, ahead) => {
          const startOffset = offset % cycle.length;
          const mine = workedRota().run(addPattern, {
            ...drawn(cycle),
            startDate: START,
            startOffset,
          });
          const counted = cycle
            .join('')
            .repeat(3800 / cycle.length + 1)
            .slice(startOffset + ahead);
          expect(mine.strip(addDays(START, ahead), 60)).toBe(
            counted.slice(0, 60),
          );
        },
      ),
      { seed: 2 },
    );
  });

  test('swapped, moved and deleted days stay so through any later edits', () => {
    const anyEdit = fc.record({
      cycle: fc.option(anyCycle, { freq: 3 }),
      date: anyDay,
      whole: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(anyEdit, { maxLength: 6 }), edits => {
        const mine = running();
        mine.run(editShift, mine.on(day(10))[0], leave, [day(10)], 1);
        mine.run(removeShifts, [...mine.on(day(11)), ...mine.on(day(12))]);
        mine.run(editShift, mine.on(day(9))[0], early, [day(12)], 1);
        for (const { cycle, date, whole } of edits) {
          const from = whole ? undefined : date;
          const [shift] = mine.on(date);
          if (cycle) {
            redraw(mine, drawn(cycle), from);
          } else if (shift?.patternId) {
            mine.run(editPatternDuty, shift, { ...early, dutyName: 'X' }, from);
          }
          expect(mine.strip(day(9), 4)).toBe('.L.W');
          expect(mine.strip(START, 60)).not.toContain('(');
          liveOnShelf(mine.rota.patterns).forEach(part =>
            v.parse(patternSchema, part),
          );
        }
      }),
      { seed: 3 },
    );
  });
});

test('a replacement leaves a pattern that starts after its own end', () => {
  const march = {
    ...presetForm('Mon–Fri', '2027-03-01'),
    endDate: '2027-03-31',
  };
  const worked = workedRota()
    .run(addPattern, presetForm('4 on 4 off', '2027-09-06'))
    .run(addPattern, march, true);
  expect(worked.strip('2027-09-06', 8)).toBe('DDDD....');
});
