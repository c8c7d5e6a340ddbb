import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { daysBetween } from '../../domain/days';
import { shortDay } from '../../domain/dayWords';
import { currencySymbol } from '../../domain/money/currencies';
import type { Payday } from '../../domain/paydays/paydays';
import { useLayout } from '../../hooks/useLayout';
import { themedStyles } from '../../hooks/useTheme';
import type { Day } from '../../types/days';
import type { Due } from '../../types/money';
import Coin from '../common/Coin';
import Text from '../common/Text';

const DOT = 12;

interface Props {
  today: Day;
  from: Day;
  payday: Payday;
  due: readonly Due[];
  currency: string;
}

/** The days up to payday, with a dot on each that has a bill to pay. */
function PaydayTimeline({ today, from, payday, due, currency }: Props) {
  const styles = useStyles();
  const { isNarrow } = useLayout();
  const length = daysBetween(from, payday.date);
  const days = [...new Set(due.map(({ date }) => date))];
  return (
    <View>
      <View aria-hidden style={styles.line}>
        <View style={styles.rail}>
          {days.map(day => (
            <View
              key={day}
              style={[
                styles.stop,
                { left: `${(daysBetween(from, day) / length) * 100}%` },
              ]}
            />
          ))}
        </View>
        <Coin symbol={currencySymbol(currency)} size={22} />
      </View>
      <View style={styles.ends}>
        <Text variant="detail" tone="onHeaderQuiet">
          {from === today ? 'Today' : shortDay(from)}
        </Text>
        <Text variant="detail" tone="onHeaderQuiet" style={styles.far}>
          Payday {shortDay(payday.date)}
          {!isNarrow && payday.reason && ` (${payday.reason})`}
        </Text>
      </View>
    </View>
  );
}

export default memo(PaydayTimeline);

const useStyles = themedStyles(palette => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  rail: {
    flex: 1,
    height: 4,
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: palette.headerGlass,
  },
  stop: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    borderRadius: RADIUS.round,
    backgroundColor: palette.tabOn,
  },
  ends: { flexDirection: 'row', gap: SPACE.md, paddingTop: SPACE.xxs },
  far: { flex: 1, textAlign: 'right' },
}));
