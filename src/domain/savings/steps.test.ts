import fc from 'fast-check';
import { splitIntoSteps } from './steps';

test.each([
  [60000, 10, Array(10).fill(6000)],
  [1000, 52, Array(50).fill(20)],
  [10000, 3, [3334, 3334, 3332]],
  [1, 5, [1]],
  [0, 5, []],
  [-100, 5, []],
  [100, 0, []],
])('splits %d over %d paydays', (remaining, count, steps) => {
  expect(splitIntoSteps(remaining, count)).toEqual(steps);
});

test('steps are whole, positive, no more than the paydays, and add up exactly', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e9 }),
      fc.integer({ min: 1, max: 120 }),
      (remaining, count) => {
        const steps = splitIntoSteps(remaining, count);
        expect(steps.length).toBeLessThanOrEqual(count);
        expect(steps.every(step => Number.isInteger(step) && step > 0)).toBe(
          true,
        );
        expect(steps.reduce((sum, step) => sum + step)).toBe(remaining);
      },
    ),
    { seed: 5, numRuns: 500 },
  );
});
