import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { memo } from 'react';
import { withOverdue } from '../../domain/bills/totalWords';
import { currencySymbol } from '../../domain/money/currencies';
import { useAppSelector } from '../../hooks/store';
import { selectCurrency } from '../../store/selectors/surroundings';
import type { Due } from '../../types/money';
import Coin from '../common/Coin';
import HeaderStrip from '../common/HeaderStrip';
import ListRow from '../common/ListRow';
import Text from '../common/Text';

const TITLE = 'Set your payday';
const DETAIL = 'See what is due before it';

interface Props {
  onHeader?: boolean;
  /** Mentioned where nothing else on the screen does. */
  overdue?: readonly Due[];
}

/** Stands in the total's place while there is no pay schedule. */
function SetPayday({ onHeader, overdue = [] }: Props) {
  const navigation = useNavigation();
  const currency = useAppSelector(selectCurrency);
  const open = () => navigation.navigate('PaySchedule');
  return onHeader ? (
    <HeaderStrip icon={HandCoins} label={TITLE} onPress={open}>
      <Text variant="row" tone="onHeader">
        {TITLE}
      </Text>
    </HeaderStrip>
  ) : (
    <ListRow
      title={TITLE}
      label={overdue.length === 0 ? TITLE : undefined}
      detail={withOverdue(DETAIL, overdue, currency)}
      leading={<Coin symbol={currencySymbol(currency)} size={40} />}
      onPress={open}
    />
  );
}

export default memo(SetPayday);
