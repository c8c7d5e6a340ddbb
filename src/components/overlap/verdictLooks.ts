import Bed from 'lucide-react-native/icons/bed';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Heart from 'lucide-react-native/icons/heart';
import { TONES } from '../../constants/colors';
import { themedStyles } from '../../hooks/useTheme';

export const VERDICT_ICONS = { free: Heart, off: Bed, notShared: EyeOff };

/** The ground of a marked day, in a week row and in the key. */
export const useVerdictGrounds = themedStyles(palette => ({
  free: { backgroundColor: TONES.free.fill, borderColor: TONES.free.fill },
  off: { borderStyle: 'dashed', borderColor: palette.success },
}));
