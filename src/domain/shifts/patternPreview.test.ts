import { aShift, early, leave, night } from '../../../test/support/records';
import { presetForm, workedRota } from '../../../test/support/rotas';
import { eachDay, monthRange } from '../days';
import { dutySignature } from './duty';
import { setDay } from './edits';
import { addPattern, editPattern } from './patternEdits';
import { withStep } from './patternForm';
import { previewPattern } from './patternPreview';

const weekdays = presetForm('Mon–Fri', '2027-03-08', early);
const march = dutiesOn =>
  eachDay(monthRange('2027-03')).map(day =>
    dutiesOn(day).map(dutySignature).sort(),
  );

/** Days on 1–4, 9–12, 17–20 and 25–28 March, with a swap, a deleted day and leave. */
const livedIn = () =>
  workedRota()
    .run(addPattern, presetForm('4 on 4 off', '2027-03-01'))
    .run(setDay, '2027-03-12', [night])
    .run(setDay, '2027-03-17', [])
    .run(setDay, '2027-03-18', [leave]);

test.each([false, true])(
  'a new pattern is saved as previewed (replacing: %s)',
  replacing => {
    const mine = livedIn();
    const { dutiesOn } = previewPattern(mine.rota, weekdays, { replacing });
    mine.run(addPattern, weekdays, replacing);
    expect(march(dutiesOn)).toEqual(march(day => mine.on(day)));
  },
);

test('an edited pattern is saved as previewed', () => {
  const mine = livedIn();
  const [{ patternId }] = mine.on('2027-03-01');
  const { dutiesOn } = previewPattern(mine.rota, weekdays, { patternId });
  mine.run(editPattern, patternId, weekdays);
  expect(march(dutiesOn)).toEqual(march(day => mine.on(day)));
});

describe('the note of an overlap', () => {
  const note = ({ rota }, form, intent = {}) =>
    previewPattern(rota, form, intent).overlapFrom(form.startDate);

  test('names another pattern’s shift, unless that pattern is replaced or edited', () => {
    const mine = livedIn();
    const [{ patternId }] = mine.on('2027-03-01');
    expect(note(mine, weekdays)).toBe('Overlaps Day on Tue 9 Mar');
    expect(note(mine, weekdays, { replacing: true })).toBeUndefined();
    expect(note(mine, weekdays, { patternId })).toBeUndefined();
  });

  test('names the night before one of its shifts', () => {
    expect(note(workedRota([aShift('2027-04-04', night)]), weekdays)).toBe(
      'Overlaps ICU on Sun 4 Apr',
    );
  });

  test('catches a 48-hour duty drawn on both of its days', () => {
    const tours = presetForm('48/96', '2027-03-01');
    expect(note(workedRota(), tours)).toBeUndefined();
    expect(note(workedRota(), withStep(tours, 1, tours.duties))).toBe(
      'Overlaps On duty on Tue 2 Mar',
    );
  });
});
