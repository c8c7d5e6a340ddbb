import { memo } from 'react';
import { currencySymbol } from '../../domain/money/currencies';
import { useAppSelector } from '../../hooks/store';
import { selectPaydayOn } from '../../store/selectors/pay';
import { selectCurrency } from '../../store/selectors/surroundings';
import type { Day } from '../../types/days';
import Card from '../common/Card';
import Coin from '../common/Coin';
import ListRow from '../common/ListRow';

interface Props {
  day: Day;
}

/** Nothing unless pay arrives on the day. */
function PaydayCard({ day }: Props) {
  const payday = useAppSelector(state => selectPaydayOn(state, day));
  const currency = useAppSelector(selectCurrency);
  return payday ? (
    <Card divided>
      <ListRow
        leading={<Coin symbol={currencySymbol(currency)} size={28} />}
        title={payday.reason ? `Payday, ${payday.reason}` : 'Payday'}
      />
    </Card>
  ) : null;
}

export default memo(PaydayCard);
