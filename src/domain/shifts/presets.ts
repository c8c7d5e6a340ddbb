import type { Duty } from '../../types/records/rota';
import { DAY_MINUTES } from '../days';
import { clockMinutes, isWork, midnightsFor } from './duty';

export interface Preset {
  name: string;
  /** One letter a day: W the one working duty, D days, N nights, 1 or 2 a duty of that many days. */
  cycle: string;
  /** The cycle's first day is a Monday, so the start date decides its step. */
  weekly?: true;
}

export const PRESETS: readonly Preset[] = [
  { name: '4 on 4 off', cycle: 'WWWW....' },
  { name: '2 days 2 nights 4 off', cycle: 'DDNN....' },
  { name: 'Mon–Fri', cycle: 'WWWWW..', weekly: true },
  { name: '2-2-3', cycle: 'WW..WWW..WW...', weekly: true },
  { name: 'DuPont', cycle: 'NNNN...DDD.NNN...DDDD.......' },
  { name: '24/48', cycle: '1..' },
  { name: '48/96', cycle: '2.....' },
];

const DAYS: Duty = {
  dutyName: 'Day',
  type: 'day',
  start: '07:00',
  end: '19:00',
  midnights: 0,
};
const OFFICE_HOURS: Duty = { ...DAYS, start: '09:00', end: '17:00' };
const NIGHTS: Duty = {
  dutyName: 'Night',
  type: 'night',
  start: '19:00',
  end: '07:00',
  midnights: 1,
};
const ON_DUTY: Duty = { dutyName: 'On duty', type: 'custom', midnights: 0 };

function lastingDays(duty: Duty, days: number): Duty {
  const start = duty.start ?? '08:00';
  return { ...duty, start, end: start, midnights: midnightsFor(start, days) };
}

/** A duty of a day or more cannot be worked on days in a row, so it takes the usual times. */
function fitted(duty: Duty, { start, end, midnights }: Duty): Duty {
  return clockMinutes(duty) < DAY_MINUTES
    ? duty
    : { ...duty, start, end, midnights };
}

/** A 12-hour duty hands over to its opposite, so 06:00–18:00 days give 18:00–06:00 nights. */
function opposite(duty: Duty | undefined, usual: Duty): Duty {
  if (!duty?.start || !duty.end || clockMinutes(duty) !== DAY_MINUTES / 2) {
    return usual;
  }
  const { start: end, end: start } = duty;
  const midnights = midnightsFor(end, end < start ? 1 : 0);
  return { ...usual, start, end, midnights };
}

/** The duty that each of a preset's letters stands for: the first of the user's own that suits it. */
export function presetDuties(
  preset: Preset,
  own: readonly Duty[],
): Record<string, Duty> {
  const working = own.filter(isWork);
  const [first] = working;
  const day = working.find(duty => duty.type !== 'night');
  const night = working.find(duty => duty.type === 'night');
  const usual = preset.cycle.length === 7 ? OFFICE_HOURS : DAYS;
  return {
    W: fitted(first ?? usual, usual),
    D: day ? fitted(day, DAYS) : opposite(night, DAYS),
    N: night ? fitted(night, NIGHTS) : opposite(day, NIGHTS),
    1: lastingDays(first ?? ON_DUTY, 1),
    2: lastingDays(first ?? ON_DUTY, 2),
  };
}
