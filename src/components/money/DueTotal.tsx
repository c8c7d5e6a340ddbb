import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { memo } from 'react';
import { whenDue } from '../../domain/bills/billWords';
import { totalInWords } from '../../domain/money/amounts';
import { useAppSelector } from '../../hooks/store';
import { selectPayWindow } from '../../store/selectors/money';
import { selectCurrency } from '../../store/selectors/surroundings';
import type { Standing } from '../../types/money';
import Chip from '../common/Chip';
import Figure from './Figure';
import OverduePill from './OverduePill';
import Spread from './Spread';

interface Props {
  standing: Standing;
  periodsAhead?: number;
  tone?: 'text' | 'onHeader';
}

/** The total before payday, with what is overdue beside it. */
function DueTotal({ standing, periodsAhead, tone = 'text' }: Props) {
  const navigation = useNavigation();
  const currency = useAppSelector(selectCurrency);
  const window = useAppSelector(state => selectPayWindow(state, periodsAhead));
  const total = totalInWords(standing.due, currency);
  return (
    <Spread>
      {window.payday ? (
        <Figure sum={total} meaning={`due ${whenDue(window)}`} tone={tone} />
      ) : (
        <Chip
          icon={CalendarClock}
          label="Set your payday"
          onPress={() => navigation.navigate('PaySchedule')}
        />
      )}
      <OverduePill overdue={standing.overdue} currency={currency} />
    </Spread>
  );
}

export default memo(DueTotal);
