import { aShift, early, leave } from '../../../test/support/records';
import { presetForm, workedRota } from '../../../test/support/rotas';
import { isKnown } from '../people/known';
import { liveOnShelf } from '../records/tables';
import { addShifts, editShift, setDay, withdrawShift } from './edits';
import { addPattern, editPattern } from './patternEdits';
import { blankPattern, withStep } from './patternForm';
import { shiftsOn } from './rota';
import { endParts } from './series';

const MONDAY = 1;
const START = '2027-03-01';
const REST_DAY = '2027-03-05';
const form = presetForm('4 on 4 off', START);
const first = (rota, day) => shiftsOn(rota, day)[0];

/** Turns the pattern's rest days into working days. */
function turnOver(rota) {
  const [{ id }] = liveOnShelf(rota.patterns);
  return editPattern(rota, id, { ...form, startOffset: 4 });
}

describe('a shift on a pattern’s rest day', () => {
  test.each([
    ['added', rota => addShifts(rota, early, [REST_DAY], MONDAY)],
    ['filled in', rota => setDay(rota, REST_DAY, [early])],
    [
      'moved there',
      rota => editShift(rota, first(rota, START), early, [REST_DAY], MONDAY),
    ],
  ])('%s is not doubled by a later edit', (_, enter) => {
    const mine = workedRota().run(addPattern, form).run(enter).run(turnOver);
    expect(mine.strip(START, 8)).toBe('....WDDD');
  });

  test.each([
    ['deleted', rota => withdrawShift(rota, first(rota, REST_DAY), MONDAY)],
    ['cleared', rota => setDay(rota, REST_DAY, [])],
    [
      'moved away',
      rota =>
        editShift(rota, first(rota, REST_DAY), early, ['2027-03-20'], MONDAY),
    ],
  ])('%s gives the day back to the pattern', (_, remove) => {
    const mine = workedRota()
      .run(addPattern, form)
      .run(addShifts, early, [REST_DAY], MONDAY)
      .run(remove);
    expect(mine.strip(START, 8)).toBe('DDDD....');
    expect(mine.run(turnOver).strip(START, 8)).toBe('....DDDD');
  });
});

describe('leave that is booked before a pattern reaches it', () => {
  const booked = () =>
    workedRota([aShift('2027-03-02', leave), aShift(REST_DAY, leave)]);

  test('stays free under a new pattern, and through its later edits', () => {
    const mine = booked().run(addPattern, form);
    expect(mine.strip(START, 8)).toBe('DLDDL...');
    expect(mine.run(turnOver).strip(START, 8)).toBe('.L..LDDD');
  });

  test.each([
    ['ends later', { endDate: START }],
    ['starts earlier', { startDate: '2027-03-09' }],
  ])('stays free when a pattern %s', (_, dates) => {
    const mine = booked().run(addPattern, { ...form, ...dates });
    const [{ id }] = liveOnShelf(mine.rota.patterns);
    expect(mine.run(editPattern, id, form).strip(START, 8)).toBe('DLDDL...');
  });

  test('keeps its day whole where the pattern repeats some of it', () => {
    const rest = { ...leave, dutyName: 'Rest' };
    const mine = workedRota([aShift(START, leave), aShift(START, rest)]);
    const before = mine.strip(START, 1);
    mine.run(addPattern, blankPattern(START, rest));
    expect(mine.on(START)).toHaveLength(2);
    expect(mine.strip(START, 8)).toBe(`${before}......R`);
  });

  test('on another device stays free when the cycle is redrawn', () => {
    const mine = workedRota()
      .run(addPattern, form)
      .run(() => [aShift(REST_DAY, leave)]);
    expect(mine.run(turnOver).strip(START, 8)).toBe('....LDDD');
  });

  test('leaves a working day blank when it is deleted, and gives a rest day back', () => {
    const cancel = (rota, day) => withdrawShift(rota, first(rota, day), MONDAY);
    const mine = booked()
      .run(addPattern, form)
      .run(cancel, '2027-03-02')
      .run(cancel, REST_DAY);
    expect(mine.strip(START, 8)).toBe('D.DD....');
    expect(mine.run(turnOver).strip(START, 8)).toBe('....DDDD');
  });

  test('for part of a working day holds nothing back', () => {
    const mine = workedRota([aShift(START), aShift(START, leave)]);
    mine.run(addPattern, presetForm('4 on 4 off', START, early));
    expect(mine.strip(START, 2)).toBe('(WL)W');
  });
});

test.each([
  [
    'swapped',
    rota => editShift(rota, first(rota, START), early, [START], MONDAY),
  ],
  [
    'left with one of its two shifts',
    rota => withdrawShift(rota, first(rota, START), MONDAY),
  ],
])('a person’s day that was %s stays known without its pattern', (_, edit) => {
  const watch = presetForm('2 days 2 nights 4 off', START);
  const { rota } = workedRota([], 'partner')
    .run(addPattern, withStep(watch, 0, watch.duties))
    .run(edit)
    .run(({ patterns }) => endParts(liveOnShelf(patterns)));
  expect(
    [START, '2027-03-07', '2027-03-08'].map(day => isKnown(rota, day)),
  ).toEqual([true, true, false]);
});
