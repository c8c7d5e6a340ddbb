import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { distanceInWords, shortDayWithYear } from '../../domain/dayWords';
import type { Day } from '../../types/days';
import type { Plan } from '../../types/savings';
import IconButton from '../common/IconButton';
import Text from '../common/Text';

interface Props {
  plan: Plan;
  today: Day;
  onShow(period: string): void;
}

function DueStepper({
  plan: { due, previous, renewal },
  today,
  onShow,
}: Props) {
  return (
    <View style={styles.line}>
      <IconButton
        variant="tinted"
        icon={ChevronLeft}
        label="Previous due date"
        disabled={!previous}
        onPress={() => previous && onShow(previous.period)}
      />
      <View aria-live="polite" style={styles.words}>
        <Text centred role="heading" variant="row">
          Due {shortDayWithYear(due.date)}
        </Text>
        <Text centred variant="detail" tone="quiet">
          {distanceInWords(due.date, today)}
        </Text>
      </View>
      <IconButton
        variant="tinted"
        icon={ChevronRight}
        label="Next due date"
        disabled={!renewal}
        onPress={() => renewal && onShow(renewal.period)}
      />
    </View>
  );
}

export default memo(DueStepper);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
