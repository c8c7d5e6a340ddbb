import { memo } from 'react';
import { StyleSheet } from 'react-native';
import RotaWeekDay from '../../components/calendar/RotaWeekDay';
import Card from '../../components/common/Card';
import { SPACE } from '../../constants/layout';
import { useAppSelector } from '../../hooks/store';
import {
  selectShownDays,
  selectShownMarks,
} from '../../store/selectors/calendar';
import { selectClock, selectToday } from '../../store/selectors/surroundings';
import type { Day } from '../../types/days';

interface Props {
  selectedDay?: Day;
  onPressDay(day: Day): void;
}

function RotaWeek({ selectedDay, onPressDay }: Props) {
  const days = useAppSelector(selectShownDays);
  const marks = useAppSelector(selectShownMarks);
  const today = useAppSelector(selectToday);
  const clock = useAppSelector(selectClock);
  return (
    <Card divided style={styles.week}>
      {days.map((rotaDay, place) => (
        <RotaWeekDay
          key={place}
          rotaDay={rotaDay}
          mark={marks.get(rotaDay.day)}
          clock={clock}
          isToday={rotaDay.day === today}
          selected={rotaDay.day === selectedDay}
          onPress={onPressDay}
        />
      ))}
    </Card>
  );
}

export default memo(RotaWeek);

const styles = StyleSheet.create({
  week: { flexGrow: 1, paddingHorizontal: SPACE.sm },
});
