import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../../constants/colors';
import {
  dueTotalInWords,
  overdueInWords,
  whenDue,
} from '../../domain/bills/totalWords';
import { useAppSelector } from '../../hooks/store';
import { selectPayWindow } from '../../store/selectors/money';
import { selectCurrency } from '../../store/selectors/surroundings';
import type { Standing } from '../../types/money';
import Pill from '../common/Pill';
import Spread from '../common/Spread';
import Figure from './Figure';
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
  const overdue = overdueInWords(standing.overdue, currency);
  const total = dueTotalInWords(standing, currency);
  return (
    <Spread>
      {window.payday ? (
        <Figure sum={total} meaning={`due ${whenDue(window)}`} tone={tone} />
      ) : (
        <View style={styles.across}>
          <SetPayday onHeader={tone === 'onHeader'} />
        </View>
      )}
      {standing.overdue.length > 0 && (
        <Pill
          icon={CircleAlert}
          tone={TONES.overdue}
          label={window.payday ? `+ ${overdue}` : overdue}
        />
      )}
    </Spread>
  );
}

export default memo(DueTotal);

const styles = StyleSheet.create({ across: { width: '100%' } });
