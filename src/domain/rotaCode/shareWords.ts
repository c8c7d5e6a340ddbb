import type { ClockStyle } from '../../types/conventions';
import type { Day } from '../../types/days';
import type { ShiftType } from '../../types/records/rota';
import { addDays, daysBetween, eachDay, yearOf } from '../days';
import { clockTime, longDay, rangeTitle } from '../dayWords';
import { clockMinutes, daysToFinish, isWork } from '../shifts/duty';
import { dutyHours } from '../shifts/dutyWords';
import { runsInto, sharedDuty, type SharedShift } from './format';
import type { SharedRota } from './write';

export interface PictureBar {
  tone: ShiftType | 'free';
  title: string;
  hours: string;
}

export interface PictureDay {
  date: Day;
  bars: PictureBar[];
}

/** Every word in the picture of a week. */
export interface WeekWording {
  owner: string;
  dates: string;
  days: PictureDay[];
}

function startingBar(shift: SharedShift, clock: ClockStyle): PictureBar {
  const duty = sharedDuty(shift);
  const length = clockMinutes(duty) / 60;
  if (duty.start && length >= 24) {
    return {
      tone: duty.type,
      title: `${Math.round(length)}-hour shift`,
      hours: `from ${clockTime(duty.start, clock)}`,
    };
  }
  const hours = duty.start ? dutyHours(duty, clock) : '';
  const title = duty.type === 'custom' ? 'At work' : `${duty.dutyName} shift`;
  return { tone: duty.type, title, hours };
}

function runningBar(
  shift: SharedShift,
  date: Day,
  clock: ClockStyle,
): PictureBar {
  const duty = sharedDuty(shift);
  if (daysToFinish(duty) > daysBetween(shift.date, date)) {
    return { tone: duty.type, title: 'Working all day', hours: '' };
  }
  return {
    tone: 'off',
    title: `Finishing a ${duty.type === 'night' ? 'night' : 'shift'}`,
    hours: duty.end ? `until ${clockTime(duty.end, clock)}` : '',
  };
}

function barsOn(date: Day, shared: SharedRota, clock: ClockStyle) {
  const starting = shared.shifts
    .filter(shift => shift.date === date && isWork(shift))
    .map(shift => startingBar(shift, clock));
  // In a run of nights, the row above already accounts for the morning.
  const needsFinish = starting.length === 0 || date === shared.from;
  const running = shared.shifts
    .filter(shift => runsInto(shift, date))
    .map(shift => runningBar(shift, date, clock))
    .filter(bar => needsFinish || bar.tone !== 'off');
  const free: PictureBar = { tone: 'free', title: 'Free all day', hours: '' };
  const bars = [...running, ...starting];
  return bars.length > 0 ? bars : [free];
}

function ownersOf({ name }: SharedRota): string {
  return name ? `${name}’s` : 'My';
}

/** The first of the shared weeks, worded for somebody who has never seen the app. */
export function weekWording(
  shared: SharedRota,
  clock: ClockStyle,
): WeekWording {
  const week = { from: shared.from, to: addDays(shared.from, 6) };
  return {
    owner: `${ownersOf(shared)} week`,
    dates: `${rangeTitle(week)} ${yearOf(week.to)}`,
    days: eachDay(week).map(date => ({
      date,
      bars: barsOn(date, shared, clock),
    })),
  };
}

/** The picture, for a screen reader. */
export function spokenWeek({ owner, dates, days }: WeekWording): string {
  const rows = days.map(({ date, bars }) => {
    const words = bars.map(bar => `${bar.title} ${bar.hours}`.trim());
    return `${longDay(date)}: ${words.join(', ')}`;
  });
  return [`${owner}, ${dates}`, ...rows].join('. ');
}

/** What goes with the picture, so that its reader knows what the code is for. */
export function coveringNote(shared: SharedRota, code: string): string {
  return `${ownersOf(shared)} rota, ${rangeTitle(shared)}. To see when we’re both free, copy this message and paste it into Rotapenny.\n\n${code}`;
}

/** "rota-8-14-March" */
export function rotaFileStem(shared: SharedRota): string {
  return `rota-${rangeTitle(shared).replace(/\W+/g, '-')}`;
}
