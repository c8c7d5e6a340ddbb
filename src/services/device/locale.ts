import {
  getCountry,
  getCurrencies,
  uses24HourClock,
} from 'react-native-localize';
import { weekStartIn } from '../../domain/weekStart';
import type { DeviceLocale } from '../locale';

export const deviceLocale: DeviceLocale = {
  conventions: () => ({
    weekStart: weekStartIn(getCountry()),
    clock: uses24HourClock() ? 24 : 12,
    currency: getCurrencies()[0] ?? 'GBP',
  }),
};
