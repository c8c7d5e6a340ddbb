import type { DayEntry } from '../../types/calendar';
import type { ClockStyle } from '../../types/conventions';
import type { Day } from '../../types/days';
import type { Participant } from '../../types/overlap';
import { weekdayOf } from '../days';
import { weekdayName } from '../dayWords';
import { overlapNote, overlappingShifts } from '../shifts/clashes';
import { dutyHours, dutyTitle, rotaName } from '../shifts/dutyWords';
import { runningWords } from './cellWords';
import { rotaDays } from './rotaDays';

function dotted(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** What one rota has on a day. The morning after a night is never called free. */
export function dayEntries(
  { person, rota }: Participant,
  day: Day,
  clock: ClockStyle,
): DayEntry[] {
  const { shifts, running, known } = rotaDays(rota, { from: day, to: day })[0]!;
  const whose = person?.name ?? rotaName();
  const entries: DayEntry[] = [
    ...running.map(stint => ({
      key: stint.shift.id,
      person,
      title:
        person?.name ??
        `${stint.shift.dutyName}, from ${weekdayName(weekdayOf(stint.shift.date))}`,
      detail: `Still working ${runningWords(stint, clock)}`,
      shift: stint.shift,
    })),
    ...shifts.map(shift => ({
      key: shift.id,
      person,
      title: person?.name ?? dutyTitle(shift),
      detail: dotted(
        person && dutyTitle(shift),
        dutyHours(shift, clock),
        shift.location,
      ),
      shift,
      note: overlapNote(overlappingShifts(rota, shift)),
    })),
  ];
  if (!known || entries.length === 0) {
    const unknown = entries.length
      ? 'Rest of the day not shared'
      : 'Not shared';
    const detail = known ? 'Free all day' : unknown;
    entries.push({ key: person?.id ?? whose, person, title: whose, detail });
  }
  return entries;
}
