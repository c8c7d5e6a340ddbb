import { memo, useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { addMonths } from '../../domain/days';
import { monthTitle } from '../../domain/dayWords';
import type { Month } from '../../types/days';
import MonthGrid from '../calendar/MonthGrid';
import ArrowStepper from '../common/ArrowStepper';

interface Props extends Omit<ComponentProps<typeof MonthGrid>, 'month'> {
  opensAt: Month;
}

/** A month with its own arrows, for use inside a form. */
function SmallMonth({ opensAt, ...grid }: Props) {
  const [month, setMonth] = useState(opensAt);
  return (
    <View style={styles.stack}>
      <ArrowStepper
        noun="month"
        title={monthTitle(month)}
        onPrevious={() => setMonth(addMonths(month, -1))}
        onNext={() => setMonth(addMonths(month, 1))}
      />
      <MonthGrid {...grid} grow month={month} />
    </View>
  );
}

export default memo(SmallMonth);

const styles = StyleSheet.create({
  stack: { flexGrow: 1, gap: SPACE.sm },
});
