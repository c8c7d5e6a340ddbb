import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { daysTogether } from '../../domain/overlap/verdict';
import type { Day, DayRange } from '../../types/days';
import type { Comparison } from '../../types/overlap';
import Card from '../common/Card';
import HoursCard from './HoursCard';
import TimeAxis from './TimeAxis';
import WeekRow, { TRACK_INSETS } from './WeekRow';

interface Props {
  comparison: Comparison;
  week: DayRange;
  onPressDay(day: Day): void;
}

function OverlapWeek({ comparison, week, onPressDay }: Props) {
  const { party, today, clock } = comparison;
  const days = daysTogether(party, week);
  return (
    <View style={styles.cards}>
      <Card style={styles.timeline}>
        <View style={TRACK_INSETS}>
          <TimeAxis clock={clock} />
        </View>
        {days.map((together, place) => (
          <WeekRow
            key={place}
            together={together}
            isToday={together.day === today}
            clock={clock}
            onPress={onPressDay}
          />
        ))}
      </Card>
      <HoursCard comparison={comparison} days={days} />
    </View>
  );
}

export default memo(OverlapWeek);

const styles = StyleSheet.create({
  cards: { gap: SPACE.md },
  timeline: { gap: SPACE.xxs, padding: SPACE.sm },
});
