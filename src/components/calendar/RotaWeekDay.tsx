import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { runningWords, spokenDuty } from '../../domain/calendar/cellWords';
import { longDayWithYear } from '../../domain/dayWords';
import { fillsDay } from '../../domain/shifts/stints';
import { dutyHours } from '../../domain/shifts/dutyWords';
import { themedStyles } from '../../hooks/useTheme';
import type { DayMark, RotaDay } from '../../types/calendar';
import type { ClockStyle } from '../../types/conventions';
import type { Day } from '../../types/days';
import DateTile from '../common/DateTile';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { hatching } from './cellStyles';
import Marks from './Marks';
import ShiftBlock from './ShiftBlock';

interface Props {
  rotaDay: RotaDay;
  mark?: DayMark;
  clock: ClockStyle;
  isToday: boolean;
  selected: boolean;
  onPress(day: Day): void;
}

function RotaWeekDay({
  rotaDay,
  mark,
  clock,
  isToday,
  selected,
  onPress,
}: Props) {
  const styles = useStyles();
  const { day, shifts, running, known } = rotaDay;
  const isFree = known && shifts.length + running.length === 0;
  const notes = isFree
    ? ['Free all day']
    : running.map(
        stint => `${stint.shift.dutyName} ${runningWords(stint, clock)}`,
      );
  const filling = running.find(fillsDay);
  const sentence = [
    longDayWithYear(day),
    ...notes,
    ...shifts.map(shift => spokenDuty(shift, clock)),
    !known && 'Not shared',
    mark?.words,
  ];
  return (
    <Touchable
      aria-label={sentence.filter(Boolean).join(', ')}
      onPress={() => onPress(day)}
      style={styles.line}
    >
      <DateTile day={day} isToday={isToday} selected={selected} />
      <View style={styles.plans}>
        {filling && (
          <ShiftBlock duty={filling.shift} hours="Continues all day" />
        )}
        {!filling && notes.length > 0 && (
          <Text variant="detail" tone="quiet" style={styles.inset}>
            {notes.join(', ')}
          </Text>
        )}
        {shifts.map((shift, place) => (
          <ShiftBlock
            key={place}
            duty={shift}
            hours={dutyHours(shift, clock)}
          />
        ))}
        {!known && (
          <View style={styles.unknown}>
            <Text variant="detailStrong" tone="quiet" style={styles.plate}>
              Not shared
            </Text>
          </View>
        )}
        {mark && (
          <View style={[styles.money, styles.inset]}>
            <Marks mark={mark} />
            <Text variant="label" tone="quiet">
              {mark.words}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

export default memo(RotaWeekDay);

const useStyles = themedStyles(palette => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginHorizontal: -SPACE.sm,
    paddingVertical: 3,
  },
  plans: { flex: 1, gap: SPACE.xs },
  inset: { paddingLeft: SPACE.md },
  money: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  unknown: {
    ...hatching(palette),
    minHeight: 50,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.field,
  },
  plate: {
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.cell,
    backgroundColor: palette.card,
  },
}));
