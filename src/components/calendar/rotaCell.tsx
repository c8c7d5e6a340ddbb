import { SHIFT_LETTERS } from '../../constants/shiftLooks';
import {
  briefTime,
  runningWords,
  spokenDuty,
} from '../../domain/calendar/cellWords';
import { clockTime } from '../../domain/dayWords';
import { endsInMorning, fillsDay } from '../../domain/shifts/stints';
import { rememberBy } from '../../domain/remember';
import { dutyTitle, TYPE_NAMES } from '../../domain/shifts/dutyWords';
import type { CellFormat } from '../../hooks/useCellFormat';
import type { Stint } from '../../types/overlap';
import type { Duty } from '../../types/records/rota';
import type { DayCell } from './MonthCell';
import ShiftFace from './ShiftFace';

interface DayOfRota {
  shifts: readonly Duty[];
  running?: readonly Stint[];
  known?: boolean;
}

const BLANK: DayCell = {};

/** A tablet has room for the type's name; a phone shows its letter. */
function faceOf(duty: Duty, times: string, more: number, format: CellFormat) {
  const { large } = format;
  const { type, dutyName } = duty;
  const namesType = large && dutyName !== TYPE_NAMES[type];
  const letter = large ? '' : SHIFT_LETTERS[type];
  return (
    <ShiftFace
      type={type}
      name={dutyName}
      lines={namesType ? `${TYPE_NAMES[type]}\n${times}` : times}
      corner={more > 0 ? `${letter} +${more}`.trim() : letter}
      format={format}
    />
  );
}

function timesOf({ start, end }: Duty, { clock, large }: CellFormat): string {
  if (!start || !end) {
    return '';
  }
  return large
    ? `${clockTime(start, clock)}–${clockTime(end, clock)}`
    : `${briefTime(start, clock)}\n${briefTime(end, clock)}`;
}

function shiftsCell(shifts: readonly Duty[], format: CellFormat): DayCell {
  const first = shifts[0]!;
  const times = timesOf(first, format);
  return {
    words: shifts.map(shift => spokenDuty(shift, format.clock)).join(', '),
    content: faceOf(first, times, shifts.length - 1, format),
  };
}

const cellsByDuty = rememberBy((_: CellFormat) => new Map<string, DayCell>());

/** A rota repeats a few duties, so each is worded once. */
function dutyCell(duty: Duty, format: CellFormat): DayCell {
  const cells = cellsByDuty(format);
  const key = `${duty.type}${duty.start}${duty.end}${duty.dutyName}`;
  let cell = cells.get(key);
  if (!cell) {
    cell = shiftsCell([duty], format);
    cells.set(key, cell);
  }
  return cell;
}

/** The morning after a night stays blank. A duty that takes more of the day is shown on it. */
function runningCell(running: readonly Stint[], format: CellFormat): DayCell {
  const stint = running.find(each => !endsInMorning(each));
  if (!stint) {
    return BLANK;
  }
  const { shift } = stint;
  const times =
    shift.end && !fillsDay(stint)
      ? `until\n${briefTime(shift.end, format.clock)}`
      : 'all day';
  return {
    words: `${dutyTitle(shift, ', ')}, continues ${runningWords(stint, format.clock)}`,
    content: faceOf(
      shift,
      format.large ? runningWords(stint, format.clock) : times,
      0,
      format,
    ),
  };
}

/** One day of one rota, as a month cell. */
export function rotaCell(
  { shifts, running = [], known = true }: DayOfRota,
  format: CellFormat,
): DayCell {
  let cell: DayCell;
  if (shifts.length > 1) {
    cell = shiftsCell(shifts, format);
  } else {
    cell = shifts[0]
      ? dutyCell(shifts[0], format)
      : runningCell(running, format);
  }
  if (known) {
    return cell;
  }
  const words = cell.words ? `${cell.words}, Not shared` : 'Not shared';
  return { words, content: cell.content, look: 'hatched' };
}
