import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Services } from '../src/services';
import { deviceLocale } from '../src/services/device/locale';
import { browserAds } from './ads';
import { memoryAlarms } from './alarms';
import { browserBilling, browserVerifier } from './billing';
import { browserKeychain } from './keychain';
import { browserPickers } from './pickers';
import { browserSharing } from './sharing';
import { outcomes } from './standIns';

/** Storage and locale are the libraries' own browser builds. */
export function browserServices(databaseName: string): Services {
  return {
    storage: createAsyncStorage(databaseName),
    locale: deviceLocale,
    pickers: browserPickers,
    sharing: browserSharing,
    keychain: browserKeychain(databaseName),
    billing: browserBilling(),
    verifier: browserVerifier,
    ads: browserAds,
    crypto,
    alarms: memoryAlarms(() => {
      const { alarms, alarmRoom, notifications } = outcomes();
      return {
        device: alarms,
        limit: alarmRoom === 'two' ? 2 : undefined,
        notifications: notifications === 'on',
      };
    }),
    cloud: null,
  };
}
