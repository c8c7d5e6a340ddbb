import fc from 'fast-check';
import { aCycle, aKnownRange, comparing } from '../../../test/support/overlap';
import { aPerson, aShift, leave } from '../../../test/support/records';
import { hoursAllAtWork, hoursAllFree } from './hours';
import { dayTogether, freeDaysIn } from './verdict';

// The check paints every worked minute onto a strip, and uses none of the
// app's rules. Its twelve days cross the end of a year.

const DAY = 1440;
const DAYS = 12;
const iso = minute => new Date(Date.UTC(2026, 11, 26, 0, minute)).toISOString();
const dateOf = index => iso(index * DAY).slice(0, 10);
const upTo = length => Array.from({ length }, (_, index) => index);
const MINUTES = upTo(DAY);

const minutes = (min, max) =>
  fc.oneof(
    fc.integer({ min, max }),
    fc.integer({ min, max: Math.floor(max / 240) }).map(count => count * 240),
  );
const anyDay = fc.nat(DAYS - 1);
const anyWork = fc.record({
  start: minutes(0, DAY - 1),
  length: fc.oneof(minutes(1, 720), minutes(1, 2 * DAY)),
  hidden: fc.nat(7).map(draw => draw === 7),
});
const anyRota = fc.record({
  shifts: fc.array(fc.tuple(anyDay, anyWork), { maxLength: 5 }),
  leaveDay: anyDay,
  known: fc.tuple(fc.nat(3), fc.integer({ min: 7, max: DAYS })),
  patterns: fc.array(
    fc.record({
      cycle: fc.stringMatching(/^[x-]{1,6}$/),
      from: anyDay,
      days: fc.nat(8),
      work: anyWork,
    }),
    { maxLength: 1 },
  ),
});

function dutyFor({ start, length, hidden }) {
  const times = {
    start: iso(start).slice(11, 16),
    end: iso(start + length).slice(11, 16),
  };
  return {
    dutyName: 'Duty',
    type: 'custom',
    midnights: Math.floor((start + length - 1) / DAY),
    ...(hidden ? {} : times),
  };
}

function changesFor(rota, index) {
  const id = index === 0 ? null : `p${index}`;
  return [
    ...(id ? [aPerson(id), aKnownRange(id, ...rota.known.map(dateOf))] : []),
    aShift(dateOf(rota.leaveDay), leave, id),
    ...rota.shifts.map(([day, work]) => aShift(dateOf(day), dutyFor(work), id)),
    ...rota.patterns.map(({ cycle, from, days, work }) =>
      aCycle(id, cycle, dateOf(from), {
        duty: dutyFor(work),
        endDate: dateOf(from + days),
      }),
    ),
  ];
}

function paint(rota, index) {
  const shifts = [...rota.shifts];
  const known = new Uint8Array(DAYS)
    .fill(index === 0 ? 1 : 0)
    .fill(1, rota.known[0], rota.known[1] + 1);
  for (const { cycle, from, days, work } of rota.patterns) {
    known.fill(1, from, from + days + 1);
    const steps = upTo(days + 1).filter(
      step => cycle[step % cycle.length] === 'x',
    );
    shifts.push(...steps.map(step => [from + step, work]));
  }
  const shown = new Uint8Array(DAYS * DAY);
  const hidden = new Uint8Array(DAYS * DAY + 1);
  for (const [day, work] of shifts) {
    const from = day * DAY + work.start;
    (work.hidden ? hidden : shown).fill(1, from, from + work.length);
  }
  return { known, shown, hidden, starts: shifts.map(([day]) => day) };
}

function runsOf(holds) {
  const marks = MINUTES.map(minute => (holds(minute) ? 'x' : '-')).join('');
  return [...marks.matchAll(/x+/g)].map(run => ({
    from: run.index,
    to: run.index + run[0].length,
  }));
}

function expected(strips, day) {
  const at = day * DAY;
  const known = strips.every(strip => strip.known[day]);
  const hasAny = layer =>
    strips.some(strip => strip[layer].subarray(at, at + DAY).includes(1));
  // Of a duty with hidden times, only the midnights that it crosses can be told.
  const busy = strips.some(
    strip =>
      strip.starts.includes(day) ||
      strip.shown[at + DAY / 2] ||
      (strip.hidden[at + DAY] && strip.hidden[at + DAY - 1]),
  );
  const [verdict] = [
    ['notShared', !known],
    ['working', busy],
    ['off', hasAny('shown') || hasAny('hidden')],
    ['free', true],
  ].find(([, holds]) => holds);
  return {
    verdict,
    free:
      known && !hasAny('hidden')
        ? runsOf(minute => strips.every(strip => !strip.shown[at + minute]))
        : undefined,
    atWork: runsOf(minute => strips.every(strip => strip.shown[at + minute])),
  };
}

test('Overlap agrees with a minute-by-minute check', () => {
  const seen = new Set();
  fc.assert(
    fc.property(fc.array(anyRota, { minLength: 2, maxLength: 4 }), rotas => {
      const { party } = comparing(rotas.flatMap(changesFor));
      const strips = rotas.map(paint);
      const wanted = upTo(DAYS).map(day => expected(strips, day));
      const found = upTo(DAYS)
        .map(day => dayTogether(party, dateOf(day)))
        .map(day => ({
          verdict: day.verdict,
          free: hoursAllFree(day),
          atWork: hoursAllAtWork(day),
        }));
      expect(found).toEqual(wanted);
      expect(
        freeDaysIn(party, { from: dateOf(2), to: dateOf(DAYS - 1) }),
      ).toEqual(
        upTo(DAYS)
          .filter(day => day >= 2 && wanted[day].verdict === 'free')
          .map(dateOf),
      );
      wanted.forEach(day => seen.add(day.verdict));
    }),
    { seed: 20270310, numRuns: 200 },
  );
  expect(seen).toEqual(new Set(['free', 'off', 'notShared', 'working']));
});
