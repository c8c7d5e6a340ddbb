import * as v from 'valibot';
import { early, night } from '../../../test/support/records';
import { presetForm, workedRota } from '../../../test/support/rotas';
import { addDays } from '../days';
import { overlappingShifts } from './clashes';
import { minutesWorked } from './duty';
import { addPattern } from './patternEdits';
import {
  blankPattern,
  patternFormSchema,
  presetOf,
  withCycleDays,
  withStartDate,
  withStep,
  yearEndFrom,
} from './patternForm';
import { shiftsIn } from './rota';

const MONDAY = '2027-01-04';
const strip = (form, length) =>
  workedRota().run(addPattern, form).strip(MONDAY, length);
const templates = form => form.duties.map(duty => duty.templateShift);

test.each([
  ['4 on 4 off', 'DDDD....', 42],
  ['2 days 2 nights 4 off', 'DDNN....', 42],
  ['Mon–Fri', 'DDDDD..', 40],
  ['2-2-3', 'DD..DDD..DD...', 42],
  ['DuPont', 'NNNN...DDD.NNN...DDDD.......', 42],
  ['24/48', 'O..', 56],
  ['48/96', 'O.....', 56],
])('%s repeats as %s, at %i hours a week', (name, cycle, hours) => {
  const form = presetForm(name, MONDAY);
  const { rota } = workedRota().run(addPattern, form);
  const shifts = shiftsIn(rota, {
    from: MONDAY,
    to: addDays(MONDAY, cycle.length - 1),
  });
  const minutes = shifts.reduce((sum, shift) => sum + minutesWorked(shift), 0);
  expect(strip(form, cycle.length * 3)).toBe(cycle.repeat(3));
  expect((minutes * 7) / cycle.length / 60).toBe(hours);
  expect(shifts.flatMap(shift => overlappingShifts(rota, shift))).toEqual([]);
  expect(presetOf(form).name).toBe(name);
});

test('Mon–Fri stays on its weekdays wherever it starts', () => {
  const form = presetForm('Mon–Fri', '2027-01-06');
  expect(strip(form, 14)).toBe('..DDD..DDDDD..');
  expect(strip(withStartDate(form, '2027-01-09'), 14)).toBe('.......DDDDD..');
  expect(strip(withStartDate(form, '2026-12-20'), 7)).toBe('DDDDD..');
});

test('a pattern can start part-way through its cycle, and includes its end date', () => {
  const form = {
    ...presetForm('2 days 2 nights 4 off', MONDAY),
    startOffset: 3,
    endDate: '2027-01-11',
  };
  expect(strip(form, 12)).toBe('N....DDN....');
});

test('a preset is built around the duty already typed', () => {
  const longDay = { ...early, start: '06:00', end: '18:00' };
  expect(templates(presetForm('4 on 4 off', MONDAY, night))).toEqual([night]);
  expect(templates(presetForm('DuPont', MONDAY, night))).toMatchObject([
    night,
    { start: '07:00', end: '19:00' },
  ]);
  expect(
    templates(presetForm('2 days 2 nights 4 off', MONDAY, longDay)),
  ).toMatchObject([
    longDay,
    { type: 'night', start: '18:00', end: '06:00', midnights: 1 },
  ]);
  expect(templates(presetForm('48/96', MONDAY, early))).toEqual([
    { ...early, end: '07:00', midnights: 2 },
  ]);
});

test('another preset keeps both of a pattern’s duties', () => {
  expect(templates(presetForm('DuPont', MONDAY, early, night))).toEqual([
    night,
    early,
  ]);
});

test('a 48-hour duty keeps its name but not its length on days in a row', () => {
  const [tour] = templates(presetForm('48/96', MONDAY, early));
  expect(templates(presetForm('Mon–Fri', MONDAY, tour))).toEqual([
    { ...early, start: '09:00', end: '17:00' },
  ]);
  expect(templates(presetForm('DuPont', MONDAY, tour))).toMatchObject([
    { dutyName: 'Night', start: '19:00' },
    { ...early, end: '19:00' },
  ]);
});

test('typing 10 as the length passes through 1 and loses no days', () => {
  const form = withCycleDays(
    withCycleDays(presetForm('2 days 2 nights 4 off', MONDAY), 1),
    10,
  );
  expect(strip(withStep(form, 9, form.duties), 11)).toBe('DDNN.....(DN)D');
});

test('typing a length keeps the day of the cycle that the pattern starts on', () => {
  const form = { ...presetForm('4 on 4 off', MONDAY), startOffset: 6 };
  const typed = withCycleDays(withCycleDays(form, 1), 10);
  expect(strip(typed, 10)).toBe('....DDDD..');
});

test('a start past the end of a shortened cycle is stored within it', () => {
  const form = { ...presetForm('4 on 4 off', MONDAY), startOffset: 6 };
  const [{ record }] = addPattern(workedRota().rota, withCycleDays(form, 5));
  expect(record).toMatchObject({ cycleDays: 5, startOffset: 1 });
});

test.each([
  ['no duty on any day', blankPattern(MONDAY), 'duties'],
  [
    'an end before its start',
    { ...blankPattern(MONDAY, early), endDate: '2027-01-03' },
    'endDate',
  ],
  ['57 days', withCycleDays(blankPattern(MONDAY, early), 57), 'cycleDays'],
])('a pattern with %s is refused', (_, form, field) => {
  expect(v.safeParse(patternFormSchema, form).issues.map(v.getDotPath)).toEqual(
    [field],
  );
});

test.each([
  ['2027-03-10', '2028-03-09'],
  ['2027-03-01', '2028-02-29'],
  ['2028-02-29', '2029-02-28'],
  ['2027-01-01', '2027-12-31'],
])('a year from %s ends on %s', (start, end) => {
  expect(yearEndFrom(start)).toBe(end);
});
