import type { LucideIcon } from 'lucide-react-native';
import Coffee from 'lucide-react-native/icons/coffee';
import Moon from 'lucide-react-native/icons/moon';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ShiftType } from '../types/records/rota';

export const SHIFT_ICONS: Record<ShiftType, LucideIcon> = {
  early: Sunrise,
  day: Sun,
  late: Sunset,
  night: Moon,
  off: Coffee,
  custom: Star,
};

export const SHIFT_LETTERS: Record<ShiftType, string> = {
  early: 'E',
  day: 'D',
  late: 'L',
  night: 'N',
  off: 'Off',
  custom: 'C',
};
