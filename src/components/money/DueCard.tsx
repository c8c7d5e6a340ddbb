import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { shortDay } from '../../domain/dayWords';
import { totalInWords } from '../../domain/money/amounts';
import { currencySymbol } from '../../domain/money/currencies';
import { useAppSelector } from '../../hooks/store';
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

const ROWS = 3;

function DueCard() {
  const showMoney = useShowMoney();
  const standing = useAppSelector(selectStanding);
  const payday = useAppSelector(selectNextPayday);
  const currency = useAppSelector(selectCurrency);
  const today = useAppSelector(selectToday);
  const { overdue, due, onPayday, later } = standing;
  const unpaid = [...overdue, ...due, ...onPayday];
  const next = unpaid.length === 0 ? later[0]?.next : undefined;
  return (
    <Card divided>
      <View style={styles.summary}>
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
        {onPayday.length > 0 && (
          <Text variant="detail" tone="quiet">
            Then {totalInWords(onPayday, currency)} on payday itself
          </Text>
        )}
        {next && (
          <Text variant="detail" tone="quiet">
            Nothing to pay until {next.bill.name} on{' '}
            {shortDay(next.date, today)}
          </Text>
        )}
      </View>
      {unpaid.slice(0, ROWS).map(each => (
        <DueRow key={each.id} due={each} />
      ))}
      {unpaid.length > ROWS && (
        <Button
          compact
          variant="ghost"
          label={`See ${unpaid.length - ROWS} more`}
          onPress={showMoney}
        />
      )}
    </Card>
  );
}

export default memo(DueCard);

const styles = StyleSheet.create({
  summary: { gap: SPACE.xs, paddingVertical: SPACE.md },
});
