import type { Services } from '..';
import { deviceLocale } from './locale';
import { deviceSharing } from './sharing';
import { deviceStorage } from './storage';

export const deviceServices: Services = {
  storage: deviceStorage,
  locale: deviceLocale,
  sharing: deviceSharing,
};
