import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { moneyInWords } from '../../domain/money/amounts';
import { amountFor } from '../../domain/savings/savingsWords';
import type { Plan } from '../../types/savings';
import BillFigure from '../bills/BillFigure';
import ProgressBar from '../common/ProgressBar';
import Spread from '../common/Spread';
import Text from '../common/Text';

interface Props {
  plan: Plan;
}

/** The header's figure, over a line like the one that leads to payday on Money. */
function PlanProgress({ plan: { due, reachedMinor, leftMinor } }: Props) {
  const reached = amountFor(due, reachedMinor);
  const target = moneyInWords(due);
  const percent = Math.min(100, (100 * reachedMinor) / due.amountMinor);
  return (
    <View style={styles.block}>
      <BillFigure
        bill={due.bill}
        caption={due.bill.name}
        sum={reached}
        meaning={`of ${target} put aside`}
      />
      <ProgressBar onHeader label="Put aside" value={percent / 100} />
      <Spread>
        <Text variant="detail" tone="onHeaderQuiet">
          {Math.floor(percent)}% of {target}
        </Text>
        {leftMinor > 0 && due.status !== 'paid' && (
          <Text variant="detailStrong" tone="onHeader">
            {amountFor(due, leftMinor)} to go
          </Text>
        )}
      </Spread>
    </View>
  );
}

export default memo(PlanProgress);

const styles = StyleSheet.create({ block: { gap: SPACE.sm } });
