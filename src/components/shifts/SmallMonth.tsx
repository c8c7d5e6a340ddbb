import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { addMonths } from '../../domain/days';
import { monthTitle } from '../../domain/dayWords';
import type { Month } from '../../types/days';
import MonthGrid from '../calendar/MonthGrid';
import IconButton from '../common/IconButton';
import Text from '../common/Text';

interface Props extends Omit<ComponentProps<typeof MonthGrid>, 'month'> {
  opensAt: Month;
}

/** A month with its own arrows, for use inside a form. */
function SmallMonth({ opensAt, ...grid }: Props) {
  const [month, setMonth] = useState(opensAt);
  return (
    <>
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
      <MonthGrid {...grid} grow month={month} />
    </>
  );
}

export default memo(SmallMonth);

const styles = StyleSheet.create({
  turner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
