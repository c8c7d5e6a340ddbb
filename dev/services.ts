import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Services } from '../src/services';
import { deviceLocale } from '../src/services/device/locale';
import { memoryAlarms } from './alarms';
import { browserPickers } from './pickers';
import { browserSharing } from './sharing';

/** Storage and locale are the libraries' own browser builds. */
export function browserServices(databaseName: string): Services {
  return {
    storage: createAsyncStorage(databaseName),
    locale: deviceLocale,
    pickers: browserPickers,
    sharing: browserSharing,
    crypto,
    alarms: memoryAlarms(),
    cloud: null,
  };
}
