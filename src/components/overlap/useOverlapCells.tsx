import { Text } from 'react-native';
import { TONES } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { SHIFT_LETTERS } from '../../constants/shiftLooks';
import { GROWTH, TYPE } from '../../constants/typography';
import { monthRange } from '../../domain/days';
import { dayInWords } from '../../domain/overlap/overlapWords';
import { initialsOf } from '../../domain/people/initials';
import { endsInMorning } from '../../domain/shifts/stints';
import { daysTogether } from '../../domain/overlap/verdict';
import { dutyTitle, TYPE_NAMES } from '../../domain/shifts/dutyWords';
import { useAppSelector } from '../../hooks/store';
import type { CellFormat } from '../../hooks/useCellFormat';
import { useLayout } from '../../hooks/useLayout';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { selectPeople } from '../../store/selectors/rotas';
import type { Month } from '../../types/days';
import type { Comparison, DayTogether, Lane } from '../../types/overlap';
import type { Duty } from '../../types/records/rota';
import { DATE_LINE } from '../calendar/cellStyles';
import type { DayCell } from '../calendar/MonthCell';
import CellLane, { laneSlots } from './CellLane';
import CellVerdict from './CellVerdict';

const LOOKS = {
  free: 'free',
  off: 'dashed',
  notShared: 'hatched',
  working: 'plain',
} as const;

/** Up to this many people each keep their own line in every cell. */
const FIXED_LANES = 3;

/** Each worker's first shift of the day, and how many they have. */
function atWork(lanes: readonly Lane[]) {
  return lanes.flatMap(({ person, stints }, line) => {
    const own = stints.filter(stint => !endsInMorning(stint));
    return own[0]
      ? { person, line, shift: own[0].shift, count: own.length }
      : [];
  });
}

/** Gives the month cells of a comparison, from the 1st on. */
export function useOverlapCells(format: CellFormat) {
  const styles = useStyles();
  const palette = useTheme();
  const { isNarrow } = useLayout();
  const initials = initialsOf(useAppSelector(selectPeople));
  const crowdLanes = format.large ? FIXED_LANES : 2;

  function labelOf(duty: Duty, initial: string): string {
    if ((isNarrow || initial.length > 1) && !format.large) {
      return SHIFT_LETTERS[duty.type];
    }
    if (duty.type === 'custom') {
      return duty.dutyName;
    }
    return format.large ? dutyTitle(duty) : TYPE_NAMES[duty.type];
  }

  function cellOf(together: DayTogether): DayCell {
    const { verdict, lanes } = together;
    const words = dayInWords(together, format.clock);
    const look = LOOKS[verdict];
    if (verdict === 'free' || verdict === 'off') {
      const color = verdict === 'free' ? TONES.free.ink : palette.success;
      return {
        words,
        look,
        content: <CellVerdict verdict={verdict} color={color} />,
      };
    }
    const isCrowd = lanes.length > FIXED_LANES;
    const slots = laneSlots(format)(isCrowd ? crowdLanes : lanes.length);
    const workers = atWork(lanes);
    const drawn = workers.slice(0, slots.length);
    const more =
      workers.reduce((sum, { count }) => sum + count, 0) - drawn.length;
    return {
      words,
      look,
      content: drawn.map(({ person, line, shift }, place) => {
        const initial = (person && initials.get(person.id)) ?? '';
        return (
          <CellLane
            key={place}
            person={person}
            initial={initial}
            type={shift.type}
            label={labelOf(shift, initial)}
            slot={slots[isCrowd ? place : line]!}
          />
        );
      }),
      marks: more > 0 && (
        <Text
          maxFontSizeMultiplier={GROWTH.tight}
          style={styles.more}
        >{`+${more}`}</Text>
      ),
    };
  }

  return ({ party }: Comparison, month: Month) =>
    daysTogether(party, monthRange(month)).map(cellOf);
}

const useStyles = themedStyles(palette => ({
  more: {
    ...TYPE.cell,
    position: 'absolute',
    right: SPACE.xs,
    lineHeight: DATE_LINE,
    color: palette.quiet,
  },
}));
