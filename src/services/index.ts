import type { WebCrypto } from '../types/webCrypto';
import type { AlarmScheduler } from './alarms';
import type { Cloud } from './cloud';
import type { DeviceLocale } from './locale';
import type { PickerServices } from './pickers';
import type { SharingServices } from './sharing';
import type { DeviceStorage } from './storage';

/** Everything outside the app. An entry point builds these and hands them to `App`. */
export interface Services {
  storage: DeviceStorage;
  locale: DeviceLocale;
  pickers: PickerServices;
  sharing: SharingServices;
  crypto: WebCrypto;
  alarms: AlarmScheduler;
  /** Null in a build with no Firebase settings. */
  cloud: Cloud | null;
}
