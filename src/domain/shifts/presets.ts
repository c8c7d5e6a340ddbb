import type { Duty } from '../../types/records/rota';
import { DAY_MINUTES } from '../days';
import { clockSpan, isWork, midnightsFor } from './duty';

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

/** A 12-hour duty hands over to its opposite, so 06:00–18:00 days give 18:00–06:00 nights. */
function opposite(duty: Duty, usual: Duty): Duty {
  const span = clockSpan(duty);
  const { start: end, end: start } = duty;
  return span && start && end && span.to - span.from === DAY_MINUTES / 2
    ? {
        ...usual,
        start,
        end,
        midnights: midnightsFor(end, end < start ? 1 : 0),
      }
    : usual;
}

/** The duty that each of a preset's letters stands for, built around the user's own if they gave one. */
export function presetDuties(
  preset: Preset,
  typed?: Duty,
): Record<string, Duty> {
  const own = typed && isWork(typed) ? typed : undefined;
  const inPair = (usual: Duty) =>
    own && (own.type === 'night') === (usual.type === 'night')
      ? own
      : own
        ? opposite(own, usual)
        : usual;
  return {
    W: own ?? (preset.cycle.length === 7 ? OFFICE_HOURS : DAYS),
    D: inPair(DAYS),
    N: inPair(NIGHTS),
    1: lastingDays(own ?? ON_DUTY, 1),
    2: lastingDays(own ?? ON_DUTY, 2),
  };
}
