import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/layout';
import type { Ledger } from '../../types/money';
import Text from '../common/Text';
import Figure from '../money/Figure';
import BillLogo from './BillLogo';

interface Props {
  bill: Ledger['bill'];
  caption: string;
  sum: string;
  meaning: string;
}

/** A header's sum, beside the logo of the bill that it belongs to. */
function BillFigure({ bill, caption, sum, meaning }: Props) {
  return (
    <View style={styles.line}>
      <BillLogo bill={bill} size={SIZE.touch} />
      <View style={styles.words}>
        <Text variant="detail" tone="onHeaderQuiet">
          {caption}
        </Text>
        <Figure sum={sum} meaning={meaning} />
      </View>
    </View>
  );
}

export default memo(BillFigure);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1, paddingLeft: SPACE.xxs },
});
