import type { Services } from '..';
import { deviceLocale } from './locale';
import { devicePickers } from './pickers';
import { deviceSharing } from './sharing';
import { deviceStorage } from './storage';

export const deviceServices: Omit<Services, 'alarms'> = {
  storage: deviceStorage,
  locale: deviceLocale,
  pickers: devicePickers,
  sharing: deviceSharing,
};
