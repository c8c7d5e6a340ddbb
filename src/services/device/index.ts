import type { Services } from '..';
import { deviceAlarms } from './alarms';
import { deviceBilling } from './billing';
import { deviceCrypto } from './crypto';
import { deviceKeychain } from './keychain';
import { deviceLocale } from './locale';
import { devicePickers } from './pickers';
import { deviceSharing } from './sharing';
import { deviceStorage } from './storage';

export const deviceServices: Services = {
  storage: deviceStorage,
  locale: deviceLocale,
  pickers: devicePickers,
  sharing: deviceSharing,
  keychain: deviceKeychain,
  crypto: deviceCrypto,
  alarms: deviceAlarms,
  billing: deviceBilling,
  cloud: null,
};
