import type { WebCrypto } from '../types/webCrypto';
import type { AdSlot } from './ads';
import type { AlarmScheduler } from './alarms';
import type { Billing } from './billing';
import type { Cloud } from './cloud';
import type { Keychain } from './keychain';
import type { DeviceLocale } from './locale';
import type { PickerServices } from './pickers';
import type { SharingServices } from './sharing';
import type { DeviceStorage } from './storage';
import type { Verifier } from './verifier';

/** Everything outside the app. An entry point builds these and hands them to `App`. */
export interface Services {
  storage: DeviceStorage;
  locale: DeviceLocale;
  pickers: PickerServices;
  sharing: SharingServices;
  crypto: WebCrypto;
  alarms: AlarmScheduler;
  keychain: Keychain;
  billing?: Billing;
  verifier?: Verifier;
  ads?: AdSlot;
  /** Null in a build with no Firebase settings. */
  cloud: Cloud | null;
}
