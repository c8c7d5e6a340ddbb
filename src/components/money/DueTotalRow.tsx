import { memo } from 'react';
import { dueTotalInWords, withOverdue } from '../../domain/bills/totalWords';
import { shortDay } from '../../domain/dayWords';
import { currencySymbol } from '../../domain/money/currencies';
import { useAppSelector } from '../../hooks/store';
import { useShowMoney } from '../../hooks/useShowMoney';
import { selectHasBills, selectStanding } from '../../store/selectors/money';
import { selectNextPayday } from '../../store/selectors/pay';
import { selectCurrency } from '../../store/selectors/surroundings';
import Card from '../common/Card';
import Coin from '../common/Coin';
import ListRow from '../common/ListRow';
import SetPayday from './SetPayday';

function DueTotalRow() {
  const showMoney = useShowMoney();
  const hasBills = useAppSelector(selectHasBills);
  const standing = useAppSelector(selectStanding);
  const { overdue } = standing;
  const payday = useAppSelector(selectNextPayday);
  const currency = useAppSelector(selectCurrency);
  if (!hasBills) {
    return null;
  }
  return (
    <Card divided>
      {payday ? (
        <ListRow
          title={`${dueTotalInWords(standing, currency)} due before payday`}
          detail={withOverdue(
            `Payday ${shortDay(payday.date)}`,
            overdue,
            currency,
          )}
          leading={<Coin symbol={currencySymbol(currency)} size={40} />}
          onPress={showMoney}
        />
      ) : (
        <SetPayday overdue={overdue} />
      )}
    </Card>
  );
}

export default memo(DueTotalRow);
