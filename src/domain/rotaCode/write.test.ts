import fc from 'fast-check';
import { inflateSync } from 'node:zlib';
import { Buffer } from 'node:buffer';
import {
  applied,
  aShift,
  early,
  leave,
  night,
} from '../../../test/support/records';
import { addDays, timeFromMinutes } from '../days';
import { rotaIn } from '../shifts/rota';
import { coveringNote, weekWording } from './shareWords';
import { readRotaCode } from './read';
import { blankWeeks, sharedRota, whyTooFull, writeRotaCode } from './write';

const NOW = Date.parse('2027-03-06T09:00:00.123Z');
const week = { from: '2027-03-08', to: '2027-03-14' };
const twoDays = { ...early, type: 'day', end: '07:00', midnights: 2 };

const mine = changes => rotaIn(applied(changes), null);
const share = (changes, choices) =>
  sharedRota(mine(changes), { ...week, name: '', showTimes: true, ...choices });
const rows = (shared, clock = 24) =>
  weekWording(shared, clock).days.map(day =>
    day.bars.map(bar => `${bar.title} ${bar.hours}`.trim()).join(' / '),
  );

test('shares only my own shifts, with those that run into the week', () => {
  expect(
    share([
      aShift('2027-03-05', twoDays),
      aShift('2027-03-06', twoDays),
      aShift('2027-03-06', night),
      aShift('2027-03-07', { ...early, end: '00:00' }),
      aShift('2027-03-09', { ...early, location: 'North wing' }),
      aShift('2027-03-10', early, 'partner'),
      aShift('2027-03-11', leave),
      aShift('2027-03-15'),
    ]),
  ).toStrictEqual({
    ...week,
    shifts: [
      {
        date: '2027-03-06',
        type: 'day',
        start: '07:00',
        end: '07:00',
        midnights: 2,
      },
      { date: '2027-03-09', type: 'early', start: '07:00', end: '15:00' },
      { date: '2027-03-11', type: 'off' },
    ],
  });
});

describe('the picture', () => {
  const changes = [
    aShift('2027-03-07', night),
    aShift('2027-03-08', night),
    aShift('2027-03-10', leave),
    aShift('2027-03-11', twoDays),
  ];

  test('never calls the morning after a night free', () => {
    expect(rows(share(changes))).toEqual([
      'Finishing a night until 08:00 / Night shift 19:30 – 08:00 next day',
      'Finishing a night until 08:00',
      'Free all day',
      '48-hour shift from 07:00',
      'Working all day',
      'Finishing a shift until 07:00',
      'Free all day',
    ]);
  });

  test('names any duty of a day or more by its length', () => {
    const long = aShift('2027-03-08', {
      ...twoDays,
      end: '19:00',
      midnights: 1,
    });
    expect(rows(share([long])).slice(0, 2)).toEqual([
      '36-hour shift from 07:00',
      'Finishing a shift until 19:00',
    ]);
  });

  test('follows the 12-hour clock', () => {
    expect(rows(share(changes), 12)[1]).toBe('Finishing a night until 8:00am');
  });

  test('shows the first of several weeks, and whose it is', () => {
    const shared = share(changes, { to: '2027-04-04', name: ' Sister ' });
    expect(weekWording(shared, 24)).toMatchObject({
      owner: 'Sister’s week',
      dates: '8 – 14 March 2027',
      days: { length: 7 },
    });
  });
});

test.each([
  [[], { from: '2027-03-08', to: '2027-03-21' }],
  [['2027-03-01'], { from: '2027-03-08', to: '2027-03-21' }],
  [['2027-03-09'], { from: '2027-03-15', to: '2027-03-21' }],
  [['2027-03-15'], undefined],
  [['2027-06-01'], undefined],
])('with shifts on %j, the weeks to confirm as free are %j', (dates, blank) => {
  const rota = mine(dates.map(date => aShift(date)));
  expect(blankWeeks(rota, { ...week, to: '2027-03-21' }, 1)).toEqual(blank);
});

test('writes no code that it would refuse', () => {
  const crowded = Array.from({ length: 201 }, (_, index) =>
    aShift(addDays(week.from, index % 84), {
      ...early,
      dutyName: `Visit ${index}`,
    }),
  );
  const shared = share(crowded, { to: '2027-05-30' });
  expect(whyTooFull(shared)).toMatch(/201 shifts.*fewer weeks/);
  expect(writeRotaCode(shared, 'me', NOW).ok).toBe(false);
});

const anyShift = fc
  .record({
    day: fc.integer({ min: -4, max: 30 }),
    type: fc.constantFrom('early', 'day', 'late', 'night', 'off', 'custom'),
    from: fc.nat(1439),
    length: fc.integer({ min: 1, max: 2880 }),
  })
  .map(({ day, type, from, length }) =>
    aShift(addDays(week.from, day), {
      dutyName: 'Secret duty',
      location: 'Secret place',
      type,
      start: timeFromMinutes(from),
      end: timeFromMinutes(from + length),
      midnights: Math.floor((from + length - 1) / 1440),
    }),
  );
const anyRota = fc.array(anyShift, { maxLength: 40, size: 'max' });
const anyEnd = fc
  .integer({ min: 1, max: 12 })
  .map(weeks => addDays(week.from, weeks * 7 - 1));

test('any code reads back as it was written', () => {
  const anyName = fc.string({ unit: 'binary', maxLength: 20 });
  fc.assert(
    fc.property(
      anyRota,
      anyEnd,
      anyName,
      fc.boolean(),
      (changes, to, name, showTimes) => {
        const shared = share(changes, { to, name, showTimes });
        const message = coveringNote(
          shared,
          writeRotaCode(shared, 'me', NOW).value,
        );
        expect(readRotaCode(message).value).toEqual({
          ...shared,
          sender: 'me',
          sentAt: '2027-03-06T09:00:00Z',
        });
      },
    ),
    { seed: 3 },
  );
});

test('no hidden time, duty name or location reaches a code or a picture', () => {
  fc.assert(
    fc.property(anyRota, anyEnd, fc.boolean(), (changes, to, showTimes) => {
      const shared = share(changes, { to, showTimes });
      const payload = writeRotaCode(shared, 'me', NOW).value.slice(4, -1);
      const code = JSON.parse(inflateSync(Buffer.from(payload, 'base64')));
      const sent = [
        { ...code, sentAt: '' },
        weekWording(shared, 24),
        coveringNote(shared, ''),
      ];
      const untimed = showTimes
        ? code.shifts.filter(shift => shift.type === 'off')
        : sent;
      expect(JSON.stringify(sent)).not.toMatch(/Secret/);
      expect(JSON.stringify(untimed)).not.toMatch(/\d:\d\d/);
    }),
    { seed: 3 },
  );
});
