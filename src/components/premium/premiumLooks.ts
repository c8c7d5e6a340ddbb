import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import Crown from 'lucide-react-native/icons/crown';
import Gift from 'lucide-react-native/icons/gift';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { TONES } from '../../constants/colors';

export const PREMIUM_LOOK = { icon: Crown, tone: TONES.coin };

export const PREVIEW_LOOKS = {
  unused: { icon: Gift, tone: TONES.pink },
  running: { icon: Hourglass, tone: TONES.violet },
  ended: { icon: AlarmClockOff, tone: TONES.amber },
};
