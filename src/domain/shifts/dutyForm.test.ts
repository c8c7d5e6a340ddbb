import fc from 'fast-check';
import * as v from 'valibot';
import { early, leave, night } from '../../../test/support/records';
import { dutySchema } from '../../types/records/rota';
import { timeFromMinutes } from '../days';
import { minutesWorked } from './duty';
import {
  BLANK_DUTY,
  dutyFormSchema,
  dutyOfForm,
  dutySoFar,
  formOfDuty,
  withTimes,
  withType,
} from './dutyForm';
import { briefHours, dutyHours } from './dutyWords';

const typed = fields => ({ ...BLANK_DUTY, dutyName: 'Ward A', ...fields });
const refusals = form =>
  (v.safeParse(dutyFormSchema, form).issues ?? []).map(issue => issue.message);

test.each([
  ['07:00', '15:00', undefined, 8, '07:00 – 15:00', '07:00–15:00'],
  ['19:30', '08:00', undefined, 12.5, '19:30 – 08:00 next day', '19:30–08:00'],
  ['16:00', '00:00', undefined, 8, '16:00 – 00:00', '16:00–00:00'],
  ['08:00', '08:00', 1, 24, '08:00 – 08:00 next day', '08:00, 24 h'],
  ['08:00', '08:00', 2, 48, '08:00 – 08:00 two days later', '08:00, 48 h'],
  ['00:00', '00:00', 1, 24, '00:00 – 00:00 next day', '00:00, 24 h'],
  ['00:00', '00:00', 2, 48, '00:00 – 00:00 two days later', '00:00, 48 h'],
])(
  '%s to %s, %s days later, lasts %d hours',
  (start, end, daysLater, hours, words, brief) => {
    const duty = dutyOfForm(typed({ start, end, daysLater }));
    expect(minutesWorked({ ...duty, date: '2027-01-15' })).toBe(hours * 60);
    expect([dutyHours(duty, 24), briefHours(duty, 24)]).toEqual([words, brief]);
  },
);

test('brief 12-hour times leave out whole hours’ minutes', () => {
  expect(briefHours(night, 12)).toBe('7:30pm–8am');
});

test('a night is an hour shorter when the clocks go forward, and longer when they go back', () => {
  const eves = {
    'Europe/London': ['2027-03-27', '2027-10-30'],
    'America/Los_Angeles': ['2027-03-13', '2027-11-06'],
    'Pacific/Auckland': ['2027-09-25', '2027-04-03'],
  }[Intl.DateTimeFormat().resolvedOptions().timeZone];
  const hours = eves.map(
    date =>
      minutesWorked({ date, start: '22:00', end: '06:00', midnights: 1 }) / 60,
  );
  expect(hours).toEqual([7, 9]);
});

test.each([
  [{ dutyName: '  ' }, /Enter a duty name/],
  [{ dutyName: 'x'.repeat(41) }, /40 characters/],
  [{ location: 'x'.repeat(81) }, /80 characters/],
  [{ start: '08:00', end: '08:00' }, /same as start/],
  [{ start: '00:00', end: '00:00' }, /same as start/],
  [{ start: '22:00', end: '06:00', daysLater: 0 }, /before start/],
  [{ start: undefined }, /Choose a start/],
])('%j is refused', (fields, message) => {
  expect(refusals(typed(fields))).toEqual([expect.stringMatching(message)]);
});

test('leave needs no times and keeps none', () => {
  const form = typed({ dutyName: ' Leave ', type: 'off', end: '09:00' });
  expect(refusals(form)).toEqual([]);
  expect(dutyOfForm(form)).toStrictEqual(leave);
});

test('a type suggests times until the user has given their own', () => {
  expect(dutyOfForm(withType(withType(typed({}), 'night'), 'early'))).toEqual(
    early,
  );
  expect(
    withType(withTimes(BLANK_DUTY, { start: '06:45' }), 'night'),
  ).toMatchObject({ start: '06:45', end: '17:00' });
  expect(dutyOfForm(withType(formOfDuty(night), 'late'))).toEqual({
    ...night,
    type: 'late',
  });
});

test('a night retimed as a day finishes that day, but a 48-hour duty stays long', () => {
  const retimed = duty =>
    dutyOfForm(
      withTimes(withTimes(formOfDuty(duty), { start: '09:00' }), {
        end: '17:00',
      }),
    ).midnights;
  expect(retimed(night)).toBe(0);
  expect(retimed({ ...night, start: '08:00', midnights: 2 })).toBe(2);
});

describe('a shift shared without its times', () => {
  const hidden = { dutyName: 'Night', type: 'night', midnights: 1 };
  const form = formOfDuty(hidden);

  test('is renamed without them, and still runs into the morning', () => {
    const renamed = { ...form, dutyName: 'ICU' };
    expect(refusals(renamed)).toEqual([]);
    expect(dutyOfForm(renamed)).toStrictEqual({ ...hidden, dutyName: 'ICU' });
  });

  test('is given none by a change of type', () => {
    expect(dutyOfForm(withType(form, 'late'))).toStrictEqual({
      ...hidden,
      type: 'late',
      midnights: 0,
    });
  });

  test('needs both once it has one', () => {
    expect(refusals(withTimes(form, { start: '20:00' }))).toEqual([
      'Choose a start and a finish',
    ]);
  });
});

test('a half-typed duty is carried into a pattern whole', () => {
  expect(dutySoFar(BLANK_DUTY)).toBeUndefined();
  expect(dutySoFar(withType(BLANK_DUTY, 'early'))).toEqual({
    ...early,
    dutyName: 'Early',
  });
});

test('whatever the form accepts can be stored, has a length and reopens unchanged', () => {
  const time = fc
    .integer({ min: 0, max: 23 })
    .map(hour => timeFromMinutes(hour * 60));
  const fields = fc.record({
    start: time,
    end: time,
    daysLater: fc.constantFrom(undefined, 0, 1, 2),
  });
  fc.assert(
    fc.property(fields.map(typed), form => {
      fc.pre(refusals(form).length === 0);
      const duty = v.parse(dutySchema, dutyOfForm(form));
      expect(minutesWorked({ ...duty, date: '2027-01-15' })).toBeGreaterThan(0);
      expect(dutyOfForm(formOfDuty(duty))).toEqual(duty);
    }),
    { seed: 1, numRuns: 500 },
  );
});
