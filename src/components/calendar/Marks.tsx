import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DayMark } from '../../types/calendar';
import Coin from '../common/Coin';
import { DATE_LINE } from './cellStyles';

interface Props {
  mark: DayMark;
  /** Places it beside a month cell's date. */
  inCell?: boolean;
}

function Marks({ mark, inCell }: Props) {
  return (
    <View style={[styles.line, inCell && styles.besideDate]}>
      {!!mark.coin && <Coin symbol={mark.coin} size={14} />}
    </View>
  );
}

export default memo(Marks);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  besideDate: {
    position: 'absolute',
    top: 0,
    left: DATE_LINE + 1,
    height: DATE_LINE,
  },
});
