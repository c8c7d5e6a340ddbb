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
import Spread from '../common/Spread';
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
  const note = filling ? '' : notes.join(', ');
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
        {(!!note || mark) && (
          <View style={styles.inset}>
            <Spread>
              {!!note && (
                <Text variant="detail" tone="quiet" style={styles.wrapping}>
                  {note}
                </Text>
              )}
              {mark && (
                <View style={styles.money}>
                  <Marks mark={mark} />
                  <Text variant="label" tone="quiet" style={styles.wrapping}>
                    {mark.words}
                  </Text>
                </View>
              )}
            </Spread>
          </View>
        )}
        {filling && (
          <ShiftBlock duty={filling.shift} hours="Continues all day" />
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
      </View>
    </Touchable>
  );
}

export default memo(RotaWeekDay);

const useStyles = themedStyles(palette => ({
  line: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xxs,
    paddingVertical: SPACE.xs,
  },
  plans: { flex: 1, gap: SPACE.xxs },
  inset: { paddingHorizontal: SPACE.md },
  wrapping: { flexShrink: 1 },
  money: {
    flexShrink: 1,
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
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
