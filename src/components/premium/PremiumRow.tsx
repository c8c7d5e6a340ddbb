import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { previewInWords } from '../../domain/premium/premiumWords';
import { useAppSelector } from '../../hooks/store';
import { selectIsPremium, selectPreview } from '../../store/selectors/premium';
import { selectClock, selectToday } from '../../store/selectors/surroundings';
import type { RootState } from '../../store/state';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import { PREMIUM_LOOK } from './premiumLooks';

function selectStanding(state: RootState): string {
  const preview = selectPreview(state);
  if (selectIsPremium(state)) {
    return 'Yours for good';
  }
  return preview.stage === 'unused'
    ? 'Automatic alarms, and no ads'
    : previewInWords(preview, selectToday(state), selectClock(state)).title;
}

/** Settings' way to Premium, for a divided card. */
function PremiumRow() {
  const navigation = useNavigation();
  const standing = useAppSelector(selectStanding);
  return (
    <ListRow
      title="Premium"
      detail={standing}
      leading={<IconTile {...PREMIUM_LOOK} />}
      onPress={() => navigation.navigate('Premium')}
    />
  );
}

export default memo(PremiumRow);
