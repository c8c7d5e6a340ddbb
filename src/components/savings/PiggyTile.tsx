import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { memo } from 'react';
import { TONES } from '../../constants/colors';
import IconTile from '../common/IconTile';

function PiggyTile() {
  return <IconTile icon={PiggyBank} tone={TONES.violet} />;
}

export default memo(PiggyTile);
