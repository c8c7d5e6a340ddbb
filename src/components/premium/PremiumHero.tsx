import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useLayout } from '../../hooks/useLayout';
import IconTile from '../common/IconTile';
import Text from '../common/Text';
import { PREMIUM_LOOK } from './premiumLooks';

const WORDS = {
  free: ['Alarms that follow your rota', 'One payment. No subscription.'],
  purchase: ['You have Premium', 'It’s yours for good. Thank you.'],
  legacy: ['You have Premium', 'Yours for good, as a former subscriber.'],
} as const;

interface Props {
  standing: keyof typeof WORDS;
}

function PremiumHero({ standing }: Props) {
  const { isNarrow } = useLayout();
  const [claim, terms] = WORDS[standing];
  return (
    <View style={styles.line}>
      <IconTile {...PREMIUM_LOOK} size={isNarrow ? 44 : 56} />
      <View accessible aria-live="polite" style={styles.words}>
        <Text variant={isNarrow ? 'row' : 'heading'} tone="onHeader">
          {claim}
        </Text>
        <Text variant={isNarrow ? 'detail' : 'body'} tone="onHeaderQuiet">
          {terms}
        </Text>
      </View>
    </View>
  );
}

export default memo(PremiumHero);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  words: { flex: 1, gap: SPACE.xxs },
});
