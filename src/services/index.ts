import type { AlarmScheduler } from './alarms';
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
  alarms: AlarmScheduler;
}
