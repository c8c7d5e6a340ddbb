import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { whenDue } from '../../domain/bills/totalWords';
import { totalInWords } from '../../domain/money/amounts';
import { useAppSelector } from '../../hooks/store';
import { selectPayWindow } from '../../store/selectors/money';
import { selectCurrency } from '../../store/selectors/surroundings';
import type { Standing } from '../../types/money';
import Spread from '../common/Spread';
import Figure from './Figure';
import OverduePill from './OverduePill';
import SetPayday from './SetPayday';

interface Props {
  standing: Standing;
  periodsAhead?: number;
  tone?: 'text' | 'onHeader';
}

/** The total before payday, with what is overdue beside it. */
function DueTotal({ standing, periodsAhead, tone = 'text' }: Props) {
  const currency = useAppSelector(selectCurrency);
  const window = useAppSelector(state => selectPayWindow(state, periodsAhead));
  const total = totalInWords(standing.due, currency);
  return (
    <Spread>
      {window.payday ? (
        <Figure sum={total} meaning={`due ${whenDue(window)}`} tone={tone} />
      ) : (
        <View style={styles.across}>
          <SetPayday onHeader={tone === 'onHeader'} />
        </View>
      )}
      <OverduePill overdue={standing.overdue} currency={currency} />
    </Spread>
  );
}

export default memo(DueTotal);

const styles = StyleSheet.create({ across: { width: '100%' } });
