import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { repeatInWords, UNASSIGNED } from '../../domain/bills/billWords';
import { termsOn } from '../../domain/bills/dueDates';
import { moneyInWords } from '../../domain/money/amounts';
import { useAppSelector } from '../../hooks/store';
import { selectAccounts } from '../../store/selectors/money';
import type { Day } from '../../types/days';
import type { Draft } from '../../types/records/kind';
import type { Bill } from '../../types/records/money';
import Text from '../common/Text';
import Figure from '../money/Figure';
import BillLogo from './BillLogo';

interface Props {
  bill: Draft<Bill>;
  today: Day;
}

/** What a bill costs at present, how often, and how it is paid. */
function BillSummary({ bill, today }: Props) {
  const account = useAppSelector(selectAccounts).find(
    ({ id }) => id === bill.accountId,
  );
  const terms = termsOn(bill, today);
  return (
    <View style={styles.block}>
      <Figure sum={moneyInWords(terms)} meaning={repeatInWords(terms)} />
      <View style={styles.line}>
        <BillLogo bill={bill} size={SPACE.xxl} />
        <Text variant="detail" tone="onHeaderQuiet" style={styles.words}>
          {repeatInWords(terms)} · {account?.name ?? UNASSIGNED}
          {bill.autoPaid && ' · Paid automatically'}
        </Text>
      </View>
    </View>
  );
}

export default memo(BillSummary);

const styles = StyleSheet.create({
  block: { gap: SPACE.xs, paddingHorizontal: SPACE.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
});
