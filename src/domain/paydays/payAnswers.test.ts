import * as v from 'valibot';
import {
  answersFor,
  nextUsualChoices,
  payAnswersSchema,
  scheduleFrom,
} from './payAnswers';
import { paydaysBetween, paydaysFrom } from './paydays';
import { scheduleInWords } from './payWords';

const today = '2027-02-10';
const answering = given => ({ ...answersFor(undefined, today), ...given });

describe.each([
  ['Weekly on Sundays', { frequency: 'weekly', weekday: 0 }, '02-14 02-21'],
  [
    'Fortnightly on Fridays',
    { frequency: 'fortnightly', nextUsual: '2027-02-19' },
    '02-19 03-05',
  ],
  [
    'Every four weeks on Fridays',
    {
      frequency: 'fourWeekly',
      nextUsual: '2027-02-26',
      weekendRule: 'before',
      region: 'ni',
    },
    '02-26 03-25',
  ],
  [
    'Twice a month on the 15th and 30th',
    { frequency: 'twiceMonthly', firstDay: 30, secondDay: 15 },
    '02-15 02-28',
  ],
  [
    'Twice a month on the 15th and last day',
    { frequency: 'twiceMonthly', firstDay: 15, secondDay: 31 },
    '02-15 02-28',
  ],
  ['Monthly on the 31st', { firstDay: 31, secondDay: 15 }, '02-28 03-31'],
  [
    'Monthly on the last working day',
    { monthlyOn: 'lastWorkingDay' },
    '02-26 03-31',
  ],
  [
    'Monthly on the last Sunday',
    { monthlyOn: 'lastWeekday', weekday: 0 },
    '02-28 03-28',
  ],
])('%s', (words, given, next) => {
  const schedule = scheduleFrom(answering(given), today);

  test('gives the next paydays, and is described so', () => {
    const dates = paydaysFrom(schedule, today, 2).map(p => p.date.slice(5));
    expect(dates.join(' ')).toBe(next);
    expect(scheduleInWords(schedule)).toBe(words);
  });

  test('is unchanged by opening and saving it years later', () => {
    const later = '2031-04-11';
    const resaved = scheduleFrom(answersFor(schedule, later), later);
    expect(paydaysBetween(resaved, today, later)).toEqual(
      paydaysBetween(schedule, today, later),
    );
  });
});

test('paydays start out unmoved', () => {
  expect(scheduleFrom(answering({ firstDay: 28 }), today)).toStrictEqual({
    frequency: 'monthly',
    anchorDate: '2027-01-28',
    weekendRule: 'none',
  });
});

test.each([
  [{}, 'Choose a day'],
  [{ frequency: 'fortnightly' }, 'Choose your next payday'],
  [{ frequency: 'twiceMonthly', firstDay: 1 }, 'Choose a day'],
  [
    { frequency: 'twiceMonthly', firstDay: 1, secondDay: 1 },
    'Choose two different days',
  ],
])('%j is no schedule yet: %s', (given, message) => {
  const { issues } = v.safeParse(payAnswersSchema, answering(given));
  expect(issues.map(issue => issue.message)).toEqual([message]);
  expect(scheduleFrom(answering(given), today)).toBeUndefined();
});

test('every week of the cycle is offered, today included', () => {
  const given = answering({ frequency: 'fortnightly', weekday: 3 });
  expect(nextUsualChoices(given, today)).toEqual([today, '2027-02-17']);
});

test('a hand move is kept only while its payday is', () => {
  const handMoves = [{ usual: '2027-12-28', date: '2027-12-17' }];
  const kept = firstDay =>
    scheduleFrom(answering({ firstDay, handMoves }), today).handMoves;
  expect(kept(28)).toEqual(handMoves);
  expect(kept(27)).toBeUndefined();
});
