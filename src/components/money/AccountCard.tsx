import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Inbox from 'lucide-react-native/icons/inbox';
import Landmark from 'lucide-react-native/icons/landmark';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { UNASSIGNED } from '../../domain/bills/billWords';
import type { AccountStanding } from '../../domain/bills/standing';
import { countInWords, dueTotalInWords } from '../../domain/bills/totalWords';
import { useAppSelector } from '../../hooks/store';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { selectNextPayday } from '../../store/selectors/pay';
import { selectCurrency } from '../../store/selectors/surroundings';
import type { TabbedProps } from '../../types/navigation';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Text from '../common/Text';

/** `stripe` names a colour of the palette. */
const LOOKS = {
  bank: { icon: Landmark, stripe: 'tabOn' },
  credit: { icon: CreditCard, stripe: 'accent' },
  unassigned: { icon: Inbox, stripe: 'tabOff' },
} as const;

interface Props {
  standing: AccountStanding;
  periodsAhead: number;
}

function AccountCard({ standing, periodsAhead }: Props) {
  const navigation = useNavigation<TabbedProps<'Money'>['navigation']>();
  const palette = useTheme();
  const { titleGrowth } = useLayout();
  const currency = useAppSelector(selectCurrency);
  const hasPayday = !!useAppSelector(selectNextPayday);
  const { account } = standing;
  const { icon, stripe } = LOOKS[account?.kind ?? 'unassigned'];
  return (
    <Card divided accent={palette[stripe]}>
      <ListRow
        title={account?.name ?? UNASSIGNED}
        detail={countInWords(standing, currency)}
        leading={
          <IconTile
            icon={icon}
            tone={{ ink: palette.link, fill: palette.tint }}
          />
        }
        trailing={
          hasPayday && (
            <Text
              variant="heading"
              maxFontSizeMultiplier={titleGrowth}
              style={styles.sum}
            >
              {dueTotalInWords(standing, currency)}
            </Text>
          )
        }
        onPress={() =>
          navigation.navigate('AccountDetail', {
            accountId: account?.id ?? null,
            periodsAhead,
          })
        }
      />
    </Card>
  );
}

export default memo(AccountCard);

const styles = StyleSheet.create({
  sum: { flexShrink: 1 },
});
