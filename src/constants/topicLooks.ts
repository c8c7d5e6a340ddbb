import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Archive from 'lucide-react-native/icons/archive';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Cloud from 'lucide-react-native/icons/cloud';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Repeat from 'lucide-react-native/icons/repeat';
import Users from 'lucide-react-native/icons/users';
import { TONES } from './colors';

/** Each part of the app has one icon and colour, wherever it is named. */
export const TOPIC_LOOKS = {
  shifts: { icon: CalendarPlus, tone: TONES.amber },
  patterns: { icon: Repeat, tone: TONES.cyan },
  people: { icon: Users, tone: TONES.green },
  paydays: { icon: HandCoins, tone: TONES.amber },
  savings: { icon: PiggyBank, tone: TONES.violet },
  alarms: { icon: AlarmClock, tone: TONES.pink },
  sync: { icon: Cloud, tone: TONES.blue },
  backup: { icon: Archive, tone: TONES.violet },
};
