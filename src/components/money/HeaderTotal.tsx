import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { whenDue } from '../../domain/bills/totalWords';
import { laterOf } from '../../domain/days';
import { useAppSelector } from '../../hooks/store';
import { selectPayWindow } from '../../store/selectors/money';
import { selectCurrency } from '../../store/selectors/surroundings';
import type { Standing } from '../../types/money';
import Text from '../common/Text';
import DueTotal from './DueTotal';
import PaydayTimeline from './PaydayTimeline';

interface Props {
  standing: Standing;
  periodsAhead: number;
}

function HeaderTotal({ standing, periodsAhead }: Props) {
  const window = useAppSelector(state => selectPayWindow(state, periodsAhead));
  const { lastPayday, today, payday } = window;
  const currency = useAppSelector(selectCurrency);
  return (
    <View style={styles.block}>
      <Text tone="onHeaderQuiet">Due {whenDue(window)}</Text>
      <DueTotal
        standing={standing}
        periodsAhead={periodsAhead}
        tone="onHeader"
      />
      {payday && (
        <PaydayTimeline
          today={today}
          from={laterOf(today, lastPayday)}
          payday={payday}
          due={standing.due}
          currency={currency}
        />
      )}
    </View>
  );
}

export default memo(HeaderTotal);

const styles = StyleSheet.create({
  block: { gap: SPACE.xs, paddingHorizontal: SPACE.xxs },
});
