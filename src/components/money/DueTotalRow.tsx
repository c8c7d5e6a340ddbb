import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { memo } from 'react';
import { TONES } from '../../constants/colors';
import { withOverdue } from '../../domain/bills/totalWords';
import { shortDay } from '../../domain/dayWords';
import { totalInWords } from '../../domain/money/amounts';
import { useAppSelector } from '../../hooks/store';
import { useShowMoney } from '../../hooks/useShowMoney';
import { selectHasBills, selectStanding } from '../../store/selectors/money';
import { selectNextPayday } from '../../store/selectors/pay';
import { selectCurrency } from '../../store/selectors/surroundings';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';

function DueTotalRow() {
  const navigation = useNavigation();
  const showMoney = useShowMoney();
  const hasBills = useAppSelector(selectHasBills);
  const { due, overdue } = useAppSelector(selectStanding);
  const payday = useAppSelector(selectNextPayday);
  const currency = useAppSelector(selectCurrency);
  if (!hasBills) {
    return null;
  }
  const row = payday
    ? {
        title: `${totalInWords(due, currency)} due before payday`,
        detail: `Payday ${shortDay(payday.date)}`,
        onPress: showMoney,
      }
    : {
        title: 'Set your payday',
        detail: 'See what is due before it',
        onPress: () => navigation.navigate('PaySchedule'),
      };
  return (
    <Card divided>
      <ListRow
        {...row}
        detail={withOverdue(row.detail, overdue, currency)}
        leading={<IconTile icon={Wallet} tone={TONES.amber} />}
      />
    </Card>
  );
}

export default memo(DueTotalRow);
