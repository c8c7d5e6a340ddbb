import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { monthIn, yearOf } from '../../domain/days';
import { monthTitle, shortMonthName } from '../../domain/dayWords';
import type { Month } from '../../types/days';
import ArrowStepper from '../common/ArrowStepper';
import Button from '../common/Button';
import Chip from '../common/Chip';
import Sheet from '../common/Sheet';

interface Props {
  month: Month;
  onPressIn(month: Month): void;
  onPick(month: Month): void;
  onToday(): void;
  onClose(): void;
}

function MonthPicker({ month, onPressIn, onPick, onToday, onClose }: Props) {
  const [year, setYear] = useState(yearOf(month));
  const months = Array.from({ length: 12 }, (_, place) =>
    monthIn(year, place + 1),
  );
  const closing = (act: () => void) => () => {
    onClose();
    act();
  };
  return (
    <Sheet
      title="Go to a month"
      onClose={onClose}
      footer={
        <Button
          variant="outline"
          label="Go to today"
          onPress={closing(onToday)}
        />
      }
    >
      <ArrowStepper
        noun="year"
        title={String(year)}
        onPrevious={() => setYear(year - 1)}
        onNext={() => setYear(year + 1)}
      />
      <View style={styles.months}>
        {months.map((each, place) => (
          <View key={place} style={styles.third}>
            <Chip
              label={shortMonthName(each)}
              name={monthTitle(each)}
              selected={each === month}
              onPressIn={() => onPressIn(each)}
              onPress={closing(() => onPick(each))}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

export default memo(MonthPicker);

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  third: { flexGrow: 1, flexBasis: '30%' },
});
