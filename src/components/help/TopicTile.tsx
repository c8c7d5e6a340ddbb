import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Archive from 'lucide-react-native/icons/archive';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Cloud from 'lucide-react-native/icons/cloud';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Repeat from 'lucide-react-native/icons/repeat';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { TONES } from '../../constants/colors';
import type { HelpTopic } from '../../types/help';
import IconTile from '../common/IconTile';

const LOOKS = {
  shifts: { icon: CalendarPlus, tone: TONES.orange },
  patterns: { icon: Repeat, tone: TONES.indigo },
  people: { icon: Users, tone: TONES.pink },
  paydays: { icon: HandCoins, tone: TONES.amber },
  savings: { icon: PiggyBank, tone: TONES.green },
  alarms: { icon: AlarmClock, tone: TONES.cyan },
  sync: { icon: Cloud, tone: TONES.blue },
  backup: { icon: Archive, tone: TONES.violet },
};

interface Props {
  topic: HelpTopic;
}

function TopicTile({ topic }: Props) {
  return <IconTile {...LOOKS[topic]} />;
}

export default memo(TopicTile);
