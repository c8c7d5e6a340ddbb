import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import type { DayMark } from '../../types/calendar';
import Marks from '../calendar/Marks';
import Text from '../common/Text';

const BILL_MARKS: DayMark[] = [
  { words: 'Unpaid', bill: 'due' },
  { words: 'Paid', bill: 'paid' },
  { words: 'Overdue', bill: 'overdue' },
];

interface Props {
  /** The symbol on a payday's coin, if the month has one. */
  coin?: string;
}

function BillsKey({ coin }: Props) {
  const marks = coin ? [...BILL_MARKS, { words: 'Payday', coin }] : BILL_MARKS;
  return (
    <View aria-hidden style={styles.line}>
      {marks.map(mark => (
        <View key={mark.words} style={styles.pair}>
          <Marks mark={mark} />
          <Text variant="label" tone="quiet">
            {mark.words}
          </Text>
        </View>
      ))}
    </View>
  );
}

export default memo(BillsKey);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.lg,
  },
  pair: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
