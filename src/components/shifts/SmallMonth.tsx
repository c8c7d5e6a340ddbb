import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import {
  addMonths,
  eachDay,
  monthRange,
  weekdayOf,
  weekRange,
} from '../../domain/days';
import { monthTitle, shortWeekdayName } from '../../domain/dayWords';
import type { Day, Month, Weekday } from '../../types/days';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import Text from '../common/Text';
import SevenAcross from './SevenAcross';

interface Props {
  opensAt: Month;
  weekStart: Weekday;
  renderDay(day: Day): ReactNode;
}

/** A month with its own arrows, for use inside a form. */
function SmallMonth({ opensAt, weekStart, renderDay }: Props) {
  const [month, setMonth] = useState(opensAt);
  const { from, to } = monthRange(month);
  const firstWeek = weekRange(from, weekStart);
  return (
    <Card style={styles.tight}>
      <View style={styles.turner}>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text role="heading" aria-live="polite" variant="row">
          {monthTitle(month)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <SevenAcross>
        {[
          ...eachDay(firstWeek).map(day => (
            <Text
              key={day}
              aria-hidden
              variant="label"
              tone="quiet"
              centred
              numberOfLines={1}
            >
              {shortWeekdayName(weekdayOf(day))}
            </Text>
          )),
          ...eachDay({ from: firstWeek.from, to }).map(day =>
            day < from ? null : renderDay(day),
          ),
        ]}
      </SevenAcross>
    </Card>
  );
}

export default memo(SmallMonth);

const styles = StyleSheet.create({
  tight: { padding: SPACE.sm, gap: 0 },
  turner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
