import type { Services } from '..';
import { cloudVerifier } from '../verifier';
import { deviceAlarms } from './alarms';
import { deviceBilling } from './billing';
import { deviceCloud } from './cloud';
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
  cloud: deviceCloud,
  verifier: cloudVerifier(deviceCloud),
};
