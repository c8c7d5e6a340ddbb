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
import Text from '../common/Text';
import OverduePill from './OverduePill';
import Spread from './Spread';

/** The most characters that the smallest phone fits on a line at full size. */
const LONGEST_FIGURE = 15;

interface Props {
  standing: Standing;
  periodsAhead?: number;
  tone?: 'text' | 'onHeader';
}

/** The total before payday, with what is overdue beside it. */
function DueTotal({ standing, periodsAhead, tone }: Props) {
  const navigation = useNavigation();
  const currency = useAppSelector(selectCurrency);
  const window = useAppSelector(state => selectPayWindow(state, periodsAhead));
  const total = totalInWords(standing.due, currency);
  return (
    <Spread>
      {window.payday ? (
        <Text
          role="heading"
          aria-label={`${total} due ${whenDue(window)}`}
          variant={total.length > LONGEST_FIGURE ? 'title' : 'figure'}
          tone={tone}
        >
          {total}
        </Text>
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
