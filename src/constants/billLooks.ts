import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Car from 'lucide-react-native/icons/car';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Droplets from 'lucide-react-native/icons/droplets';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Music from 'lucide-react-native/icons/music';
import PawPrint from 'lucide-react-native/icons/paw-print';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TrainFront from 'lucide-react-native/icons/train-front';
import Tv from 'lucide-react-native/icons/tv';
import Wifi from 'lucide-react-native/icons/wifi';
import Zap from 'lucide-react-native/icons/zap';
import { TONES, type Tone } from './colors';

interface Logo {
  label: string;
  /** Without one, the tile shows the bill's initial. */
  icon?: LucideIcon;
  tone: Tone;
}

const LOGOS = {
  initial: { label: 'Initial', tone: TONES.violet },
  home: { label: 'Home', icon: House, tone: TONES.pink },
  energy: { label: 'Energy', icon: Zap, tone: TONES.amber },
  heating: { label: 'Heating', icon: Flame, tone: TONES.orange },
  water: { label: 'Water', icon: Droplets, tone: TONES.cyan },
  council: { label: 'Council', icon: Landmark, tone: TONES.blue },
  broadband: { label: 'Broadband', icon: Wifi, tone: TONES.cyan },
  phone: { label: 'Phone', icon: Smartphone, tone: TONES.green },
  tv: { label: 'TV', icon: Tv, tone: TONES.pink },
  music: { label: 'Music', icon: Music, tone: TONES.green },
  car: { label: 'Car', icon: Car, tone: TONES.violet },
  travel: { label: 'Travel', icon: TrainFront, tone: TONES.blue },
  insurance: { label: 'Insurance', icon: ShieldCheck, tone: TONES.blue },
  loan: { label: 'Loan', icon: CreditCard, tone: TONES.violet },
  health: { label: 'Health', icon: HeartPulse, tone: TONES.pink },
  gym: { label: 'Gym', icon: Dumbbell, tone: TONES.orange },
  children: { label: 'Children', icon: Baby, tone: TONES.amber },
  pet: { label: 'Pet', icon: PawPrint, tone: TONES.orange },
  shopping: { label: 'Shopping', icon: ShoppingBasket, tone: TONES.green },
  work: { label: 'Work', icon: Briefcase, tone: TONES.slate },
} satisfies Record<string, Logo>;

export type LogoKey = keyof typeof LOGOS;

export const LOGO_KEYS = Object.keys(LOGOS);

/** A key from a newer version of the app is drawn as the initial. */
export function logoFor(key: string): Logo {
  return LOGOS[LOGO_KEYS.includes(key) ? (key as LogoKey) : 'initial'];
}
