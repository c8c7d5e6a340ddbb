import type { LucideIcon } from 'lucide-react-native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Shirt from 'lucide-react-native/icons/shirt';
import { TONES, type Tone } from '../../constants/colors';
import { TOPIC_LOOKS } from '../../constants/topicLooks';
import type { AlarmKind } from '../../types/alarms';

export const ALARM_LOOKS: Record<AlarmKind, { icon: LucideIcon; tone: Tone }> =
  {
    wake: TOPIC_LOOKS.alarms,
    ready: { icon: Shirt, tone: TONES.blue },
    leave: { icon: DoorOpen, tone: TONES.green },
  };
