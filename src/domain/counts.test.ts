import { readDays, readMinutes, readWeeks } from './counts';

test.each([
  ['0', 0],
  [' 75 ', 75],
  ['75 min', 75],
  ['75m', 75],
  ['٧٥', 75],
  ['７５', 75],
  ['75 Minutes', 75],
  ['1:45', 105],
  ['01:05', 65],
  ['1h45', 105],
  ['1 hr 45 mins', 105],
  ['2 hours', 120],
  ['1.5h', 90],
])('"%s" is %i minutes', (text, minutes) => {
  expect(readMinutes(text)).toBe(minutes);
});

test.each([
  '',
  'min',
  '-5',
  '1.45',
  '1.30h',
  '1:',
  '1:5',
  '1:75',
  '1 45',
  '1e2',
  '2 days',
])('"%s" is no number of minutes', text => {
  expect(readMinutes(text)).toBeUndefined();
});

test('a count takes its own unit and no other', () => {
  expect(['8', '8 days', '8d'].map(readDays)).toEqual([8, 8, 8]);
  expect(readWeeks('2 weeks')).toBe(2);
  expect(readDays('2 weeks')).toBeUndefined();
  expect(readDays('1:30')).toBeUndefined();
});
