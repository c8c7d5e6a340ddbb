import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { firstToPay, hasBills } from '../../domain/bills/standing';
import { beyondTotalInWords } from '../../domain/bills/totalWords';
import { shortDay } from '../../domain/dayWords';
import { currencySymbol } from '../../domain/money/currencies';
import { useAppSelector } from '../../hooks/store';
import { useLayout } from '../../hooks/useLayout';
import { useShowMoney } from '../../hooks/useShowMoney';
import { selectStanding } from '../../store/selectors/money';
import { selectNextPayday } from '../../store/selectors/pay';
import {
  selectCurrency,
  selectToday,
} from '../../store/selectors/surroundings';
import DueRow from '../bills/DueRow';
import Button from '../common/Button';
import Card from '../common/Card';
import Coin from '../common/Coin';
import Pill from '../common/Pill';
import Spread from '../common/Spread';
import Text from '../common/Text';
import DueTotal from './DueTotal';

const ROWS = { phone: 3, tablet: 8 };

function DueCard() {
  const showMoney = useShowMoney();
  const rows = useLayout().isTablet ? ROWS.tablet : ROWS.phone;
  const standing = useAppSelector(selectStanding);
  const payday = useAppSelector(selectNextPayday);
  const currency = useAppSelector(selectCurrency);
  const today = useAppSelector(selectToday);
  const { overdue, due, onPayday } = standing;
  const more = overdue.length + due.length + onPayday.length - rows;
  const beyond =
    (payday || hasBills(standing)) &&
    beyondTotalInWords(standing, currency, today);
  const endsInRow = !payday && !beyond && overdue.length === 0;
  return (
    <Card divided>
      <View style={[styles.summary, endsInRow && styles.flush]}>
        <Spread>
          <Text variant="caps" tone="quiet">
            Due before payday
          </Text>
          {payday && (
            <View
              accessible
              role="group"
              aria-label={`Payday ${shortDay(payday.date)}`}
            >
              <Pill
                tone={TONES.amber}
                leading={<Coin symbol={currencySymbol(currency)} />}
                label={shortDay(payday.date)}
              />
            </View>
          )}
        </Spread>
        <DueTotal standing={standing} />
        {!!beyond && (
          <Text variant="detail" tone="quiet">
            {beyond}
          </Text>
        )}
      </View>
      {firstToPay(standing, rows).map(each => (
        <DueRow key={each.id} due={each} />
      ))}
      {more > 0 && (
        <Button
          compact
          variant="ghost"
          label={`See ${more} more`}
          onPress={showMoney}
        />
      )}
    </Card>
  );
}

export default memo(DueCard);

const styles = StyleSheet.create({
  summary: { gap: SPACE.xs, paddingVertical: SPACE.md },
  flush: { paddingBottom: 0 },
});
