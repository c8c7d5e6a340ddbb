import { memo } from 'react';
import { SIZE } from '../../constants/layout';
import { useLayout } from '../../hooks/useLayout';
import HeaderLead from '../common/HeaderLead';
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
    <HeaderLead
      accessible
      aria-live="polite"
      tile={<IconTile {...PREMIUM_LOOK} size={SIZE.touch} />}
    >
      <Text variant={isNarrow ? 'row' : 'heading'} tone="onHeader">
        {claim}
      </Text>
      <Text variant="detail" tone="onHeaderQuiet">
        {terms}
      </Text>
    </HeaderLead>
  );
}

export default memo(PremiumHero);
