import type { ShiftType } from '../types/records/rota';

const BOTH_THEMES = {
  header: '#1E1B4B',
  onHeader: '#FFFFFF',
  onHeaderQuiet: '#C7D2FE',
  headerGlass: 'rgba(255, 255, 255, 0.13)',
  tabBar: '#1E293B',
  tabOn: '#22D3EE',
  tabOnFill: 'rgba(34, 211, 238, 0.13)',
  tabOff: '#94A3B8',
  accent: '#7C3AED',
  onAccent: '#FFFFFF',
  onPrimary: '#FFFFFF',
};

const LIGHT = {
  ...BOTH_THEMES,
  page: '#F0F4FF',
  card: '#FFFFFF',
  /** A faint band on a card. */
  raised: '#F8FAFC',
  hairline: '#E2E8F0',
  /** The edge of a field or an unticked control. */
  outline: '#64748B',
  text: '#1E293B',
  quiet: '#475569',
  link: '#4338CA',
  primary: '#312E81',
  /** A wash behind link-coloured icons and text. */
  tint: '#E0E7FF',
  toast: '#1E293B',
  accentText: '#6D28D9',
  danger: '#B91C1C',
  success: '#166534',
  scrim: 'rgba(11, 16, 32, 0.6)',
  shadow: 'rgba(30, 27, 75, 0.07)',
};

export type Palette = typeof LIGHT;

export const PALETTES: Record<'light' | 'dark', Palette> = {
  light: LIGHT,
  dark: {
    ...BOTH_THEMES,
    page: '#0B1020',
    card: '#171E36',
    raised: '#1E2743',
    hairline: '#2A3454',
    outline: '#7F8EAD',
    text: '#F1F5F9',
    quiet: '#B4C0D4',
    link: '#A5B4FC',
    primary: '#4F46E5',
    tint: '#262C5C',
    toast: '#3A466E',
    accentText: '#C4B5FD',
    danger: '#FCA5A5',
    success: '#86EFAC',
    scrim: 'rgba(0, 0, 0, 0.7)',
    shadow: 'rgba(0, 0, 0, 0.25)',
  },
};

export const HEADER_CIRCLES = {
  violet: 'rgba(124, 58, 237, 0.2)',
  white: 'rgba(255, 255, 255, 0.06)',
  cyan: 'rgba(34, 211, 238, 0.12)',
};

/** Text or an icon in `ink` is readable on `fill`, in either theme. */
export interface Tone {
  ink: string;
  fill: string;
}

const GREEN = { ink: '#14532D', fill: '#BBF7D0' };
const RED = { ink: '#991B1B', fill: '#FEE2E2' };

export const TONES = {
  amber: { ink: '#78350F', fill: '#FEF3C7' },
  cyan: { ink: '#155E75', fill: '#CFFAFE' },
  pink: { ink: '#9D174D', fill: '#FCE7F3' },
  indigo: { ink: '#FFFFFF', fill: '#3730A3' },
  slate: { ink: '#475569', fill: '#F1F5F9' },
  violet: { ink: '#5B21B6', fill: '#EDE9FE' },
  blue: { ink: '#1E40AF', fill: '#DBEAFE' },
  orange: { ink: '#9A3412', fill: '#FFEDD5' },
  green: GREEN,
  red: RED,
  free: GREEN,
  freeStrong: { ink: '#FFFFFF', fill: '#166534' },
  overdue: RED,
  coin: { ink: '#451A03', fill: '#FBBF24' },
} satisfies Record<string, Tone>;

export const SHIFT_TONES: Record<ShiftType, Tone> = {
  early: TONES.amber,
  day: TONES.cyan,
  late: TONES.pink,
  night: TONES.indigo,
  off: TONES.slate,
  custom: TONES.violet,
};

const MY_COLOR = '#22D3EE';

export const PEOPLE_COLORS = [
  '#FB923C',
  '#A3E635',
  '#F472B6',
  '#A78BFA',
  '#FDE047',
  '#34D399',
  '#60A5FA',
  '#F87171',
  '#D6BFA0',
  '#F0ABFC',
];

export const ON_PERSON = '#0F172A';

/** `null` is the user. */
export function personColor(person: { colour: number } | null): string {
  return person
    ? PEOPLE_COLORS[person.colour % PEOPLE_COLORS.length]!
    : MY_COLOR;
}
