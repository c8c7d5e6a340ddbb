import type { Weekday } from '../types/days';

// From Unicode CLDR's week data. Everywhere else, the week starts on Monday.
const COUNTRIES: [Weekday, string][] = [
  [
    0,
    'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE ' +
      'KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT ' +
      'TW UM US VE VI WS YE ZA ZW',
  ],
  [5, 'MV'],
  [6, 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'],
];

export function weekStartIn(country: string): Weekday {
  const match = COUNTRIES.find(([, list]) => list.split(' ').includes(country));
  return match ? match[0] : 1;
}
