import type { Day } from '../../types/days';
import type { Region } from '../../types/records/pay';
import { addDays, dayIn, monthIn, yearOf } from '../days';
import { isWeekend, lastWeekdayIn, weekdayFrom } from './weekdays';

interface Holiday {
  region: Region;
  date: Day;
  title: string;
}

interface Occasion {
  date: Day;
  title: string;
  /** Absent where all three regions have it. */
  only?: readonly Region[];
}

const SUNDAY = 0;
const MONDAY = 1;
const EARLY_MAY = 'Early May bank holiday';
const SPRING = 'Spring bank holiday';
const SUMMER = 'Summer bank holiday';
const SCOTLAND = ['scotland'] as const;
const NORTHERN_IRELAND = ['ni'] as const;
const NOT_SCOTLAND = ['englandWales', 'ni'] as const;

/** Holidays added or moved by proclamation, as GOV.UK lists them. */
const ONE_OFFS: readonly (Occasion & { replaces?: string })[] = [
  { date: '2012-06-04', title: SPRING, replaces: SPRING },
  { date: '2012-06-05', title: 'Queen’s Diamond Jubilee' },
  { date: '2020-05-08', title: `${EARLY_MAY} (VE day)`, replaces: EARLY_MAY },
  { date: '2022-06-02', title: SPRING, replaces: SPRING },
  { date: '2022-06-03', title: 'Platinum Jubilee bank holiday' },
  {
    date: '2022-09-19',
    title: 'Bank Holiday for the State Funeral of Queen Elizabeth II',
  },
  {
    date: '2023-05-08',
    title: 'Bank holiday for the coronation of King Charles III',
  },
  { date: '2026-06-15', title: 'World Cup bank holiday', only: SCOTLAND },
];

/** The Sunday after the Gregorian calendar's first full moon of spring. */
function easterSunday(year: number): Day {
  const lunarYear = year % 19;
  const century = Math.floor(year / 100);
  const drift =
    century - Math.floor(century / 4) - Math.floor((8 * century + 13) / 25);
  const moon = (19 * lunarYear + 15 + drift) % 30;
  const shortened = moon === 29 || (moon === 28 && lunarYear > 10);
  const fullMoon = addDays(
    dayIn(monthIn(year, 3), 21),
    shortened ? moon - 1 : moon,
  );
  return weekdayFrom(addDays(fullMoon, 1), SUNDAY);
}

function yearlyOccasions(year: number): Occasion[] {
  const on = (month: number, day: number) => dayIn(monthIn(year, month), day);
  const firstMonday = (month: number) => weekdayFrom(on(month, 1), MONDAY);
  const lastMonday = (month: number) =>
    lastWeekdayIn(monthIn(year, month), MONDAY);
  const easter = easterSunday(year);
  return [
    { date: on(1, 1), title: 'New Year’s Day' },
    { date: on(1, 2), title: '2nd January', only: SCOTLAND },
    { date: on(3, 17), title: 'St Patrick’s Day', only: NORTHERN_IRELAND },
    { date: addDays(easter, -2), title: 'Good Friday' },
    { date: addDays(easter, 1), title: 'Easter Monday', only: NOT_SCOTLAND },
    { date: firstMonday(5), title: EARLY_MAY },
    { date: lastMonday(5), title: SPRING },
    {
      date: on(7, 12),
      title: 'Battle of the Boyne (Orangemen’s Day)',
      only: NORTHERN_IRELAND,
    },
    { date: firstMonday(8), title: SUMMER, only: SCOTLAND },
    { date: lastMonday(8), title: SUMMER, only: NOT_SCOTLAND },
    { date: on(11, 30), title: 'St Andrew’s Day', only: SCOTLAND },
    { date: on(12, 25), title: 'Christmas Day' },
    { date: on(12, 26), title: 'Boxing Day' },
  ];
}

/** In date order. A holiday at a weekend is given as its substitute: the next free weekday. */
export function holidaysIn(region: Region, year: number): Holiday[] {
  const oneOffs = ONE_OFFS.filter(({ date }) => yearOf(date) === year);
  const occasions = yearlyOccasions(year)
    .filter(({ title }) => !oneOffs.some(({ replaces }) => replaces === title))
    .concat(oneOffs)
    .filter(({ only }) => !only || only.includes(region));
  const taken = new Set(occasions.map(({ date }) => date));
  const substituteFor = (date: Day): Day => {
    if (isWeekend(date) || taken.has(date)) {
      return substituteFor(addDays(date, 1));
    }
    taken.add(date);
    return date;
  };
  return occasions
    .map(({ date, title }) => ({
      region,
      date: isWeekend(date) ? substituteFor(date) : date,
      title,
    }))
    .sort((a, b) => (a.date < b.date ? -1 : 1));
}

const yearsWorkedOut = new Map<string, Holiday[]>();

export function holidayOn(region: Region, day: Day): Holiday | undefined {
  const key = `${region}${yearOf(day)}`;
  const holidays = yearsWorkedOut.get(key) ?? holidaysIn(region, yearOf(day));
  yearsWorkedOut.set(key, holidays);
  return holidays.find(({ date }) => date === day);
}
