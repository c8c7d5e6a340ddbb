import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useAppSelector } from '../../hooks/store';
import { selectNextPayday } from '../../store/selectors/pay';
import {
  selectCurrency,
  selectToday,
} from '../../store/selectors/surroundings';
import type { Standing } from '../../types/money';
import Text from '../common/Text';
import DueTotal from './DueTotal';
import PaydayTimeline from './PaydayTimeline';

interface Props {
  standing: Standing;
}

function HeaderTotal({ standing }: Props) {
  const today = useAppSelector(selectToday);
  const payday = useAppSelector(selectNextPayday);
  const currency = useAppSelector(selectCurrency);
  return (
    <View style={styles.block}>
      <Text tone="onHeaderQuiet">Due before payday</Text>
      <DueTotal standing={standing} tone="onHeader" />
      {payday && (
        <PaydayTimeline
          today={today}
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
