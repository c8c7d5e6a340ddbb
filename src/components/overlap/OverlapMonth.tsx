import { memo } from 'react';
import { Text } from 'react-native';
import { TONES } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { SHIFT_LETTERS } from '../../constants/shiftLooks';
import { TYPE } from '../../constants/typography';
import { monthRange } from '../../domain/days';
import { dayInWords } from '../../domain/overlap/overlapWords';
import { endsInMorning } from '../../domain/overlap/stints';
import { daysTogether } from '../../domain/overlap/verdict';
import { dutyTitle, TYPE_NAMES } from '../../domain/shifts/dutyWords';
import { useCellFormat } from '../../hooks/useCellFormat';
import { useLayout } from '../../hooks/useLayout';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import type { Day, Month } from '../../types/days';
import type { Comparison, DayTogether, Lane } from '../../types/overlap';
import type { Duty } from '../../types/records/rota';
import { CELL_TEXT_GROWTH, DATE_LINE } from '../calendar/cellStyles';
import type { DayCell } from '../calendar/MonthCell';
import MonthGrid from '../calendar/MonthGrid';
import CellLane, { laneSlots, overlapRowHeight } from './CellLane';
import CellVerdict from './CellVerdict';

const LOOKS = {
  free: 'free',
  off: 'dashed',
  notShared: 'hatched',
  working: 'plain',
} as const;

/** Up to this many people each keep their own line in every cell. */
const FIXED_LANES = 3;

interface Props {
  comparison: Comparison;
  month: Month;
  selected?: Day;
  onPressDay(day: Day): void;
}

function atWork(lanes: readonly Lane[]) {
  return lanes.flatMap(({ person, stints }, line) => {
    const stint = stints.find(each => !endsInMorning(each));
    return stint ? { person, line, shift: stint.shift } : [];
  });
}

function OverlapMonth({ comparison, month, selected, onPressDay }: Props) {
  const { party, today, weekStart, clock } = comparison;
  const styles = useStyles();
  const palette = useTheme();
  const format = useCellFormat();
  const { isNarrow } = useLayout();
  const days = daysTogether(party, monthRange(month));
  const isCrowd = party.length > FIXED_LANES;
  const crowdLanes = format.large ? FIXED_LANES : 2;
  const slots = laneSlots(format)(isCrowd ? crowdLanes : party.length);

  function labelOf(duty: Duty): string {
    if (format.large) {
      return dutyTitle(duty);
    }
    if (isNarrow) {
      return SHIFT_LETTERS[duty.type];
    }
    return duty.type === 'custom' ? duty.dutyName : TYPE_NAMES[duty.type];
  }

  function cellOf(together: DayTogether): DayCell {
    const { verdict } = together;
    const words = dayInWords(together, clock);
    const look = LOOKS[verdict];
    if (verdict === 'free' || verdict === 'off') {
      const color = verdict === 'free' ? TONES.free.ink : palette.success;
      return {
        words,
        look,
        content: <CellVerdict verdict={verdict} color={color} />,
      };
    }
    const workers = atWork(together.lanes);
    const more = workers.length - slots.length;
    return {
      words,
      look,
      content: workers
        .slice(0, slots.length)
        .map(({ person, line, shift }, place) => (
          <CellLane
            key={place}
            person={person}
            type={shift.type}
            label={labelOf(shift)}
            slot={slots[isCrowd ? place : line]!}
          />
        )),
      marks: more > 0 && (
        <Text
          maxFontSizeMultiplier={CELL_TEXT_GROWTH}
          style={styles.more}
        >{`+${more}`}</Text>
      ),
    };
  }

  return (
    <MonthGrid
      grow
      month={month}
      weekStart={weekStart}
      today={today}
      rowHeight={overlapRowHeight(format)}
      selectedDay={selected}
      cellFor={(_, index) => cellOf(days[index]!)}
      onPressDay={onPressDay}
    />
  );
}

export default memo(OverlapMonth);

const useStyles = themedStyles(palette => ({
  more: {
    ...TYPE.cell,
    position: 'absolute',
    right: SPACE.xs,
    lineHeight: DATE_LINE,
    color: palette.quiet,
  },
}));
