import type { Services } from '..';
import { deviceCrypto } from './crypto';
import { deviceKeychain } from './keychain';
import { deviceLocale } from './locale';
import { devicePickers } from './pickers';
import { deviceSharing } from './sharing';
import { deviceStorage } from './storage';

export const deviceServices: Omit<Services, 'alarms'> = {
  storage: deviceStorage,
  locale: deviceLocale,
  pickers: devicePickers,
  sharing: deviceSharing,
  keychain: deviceKeychain,
  crypto: deviceCrypto,
  cloud: null,
};
