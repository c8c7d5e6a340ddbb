import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { ACCOUNT_LOOKS } from '../../constants/billLooks';
import { countInWords, UNASSIGNED } from '../../domain/bills/billWords';
import type { AccountStanding } from '../../domain/bills/standing';
import { totalInWords } from '../../domain/money/amounts';
import { useTheme } from '../../hooks/useTheme';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Text from '../common/Text';

interface Props {
  standing: AccountStanding;
  currency: string;
  hasPayday: boolean;
  onPress(): void;
}

function AccountCard({ standing, currency, hasPayday, onPress }: Props) {
  const palette = useTheme();
  const { account, due } = standing;
  const { icon, stripe } = ACCOUNT_LOOKS[account?.kind ?? 'unassigned'];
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
            <Text variant="heading" style={styles.sum}>
              {totalInWords(due, currency)}
            </Text>
          )
        }
        onPress={onPress}
      />
    </Card>
  );
}

export default memo(AccountCard);

const styles = StyleSheet.create({
  sum: { flexShrink: 1 },
});
