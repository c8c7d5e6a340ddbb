import { publishedHolidays } from '../../../test/fixtures/bankHolidays';
import { REGIONS } from '../../types/records/pay';
import { holidayOn, holidaysIn } from './holidays';
import { isWeekend } from './weekdays';

const datesIn = (region, year) => holidaysIn(region, year).map(h => h.date);

test.each(REGIONS)('%s agrees with GOV.UK from 2012 to 2028', region => {
  const worked = {};
  for (let year = 2012; year <= 2028; year++) {
    worked[year] = datesIn(region, year)
      .map(date => date.slice(5).replace('-', ''))
      .join(' ');
  }
  expect(worked).toEqual(publishedHolidays[region]);
});

test.each([
  ['englandWales', '2027-03-26', 'Good Friday'],
  ['englandWales', '2027-12-27', 'Christmas Day'],
  ['englandWales', '2027-12-28', 'Boxing Day'],
  ['englandWales', '2022-12-26', 'Boxing Day'],
  ['englandWales', '2022-12-27', 'Christmas Day'],
  ['scotland', '2027-01-04', '2nd January'],
  ['ni', '2024-03-18', 'St Patrick’s Day'],
])('in %s, %s is %s', (region, date, title) => {
  expect(holidayOn(region, date)).toEqual({ region, date, title });
});

test.each(['2038-04-23', '2049-04-16', '2076-04-17', '2285-03-20'])(
  'Good Friday is right in an extreme year: %s',
  date => {
    expect(holidayOn('ni', date).title).toBe('Good Friday');
  },
);

test.each([
  ['englandWales', 8],
  ['scotland', 9],
  ['ni', 10],
])('no year runs out: %s keeps %i separate weekdays', (region, count) => {
  for (let year = 2029; year <= 2200; year++) {
    const weekdays = datesIn(region, year).filter(date => !isWeekend(date));
    expect(new Set(weekdays).size).toBe(count);
  }
});
