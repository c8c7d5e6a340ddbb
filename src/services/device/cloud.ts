import { Platform } from 'react-native';
import { appleOnAndroid, firebase, google } from '../../../cloud.config.json';
import type { Cloud } from '../cloud';
import type { CredentialPrompts } from '../credentials';
import { lazyCloud } from '../firebase/lazyCloud';
import { askAppleOnAndroid, askAppleOnIos, askGoogle } from './credentials';
import { deviceStorage } from './storage';

/** A provider whose settings are blank is not offered. */
const prompts: CredentialPrompts =
  Platform.OS === 'ios'
    ? {
        apple: askAppleOnIos,
        google: google.iosClientId
          ? () => askGoogle({ iosClientId: google.iosClientId })
          : undefined,
      }
    : {
        apple: appleOnAndroid.clientId
          ? () => askAppleOnAndroid(appleOnAndroid)
          : undefined,
        google: google.webClientId
          ? () => askGoogle({ webClientId: google.webClientId })
          : undefined,
      };

async function connect() {
  const { phoneConnection } = await import('../firebase/phoneConnection');
  return phoneConnection(firebase);
}

export const deviceCloud: Cloud | null = Object.values(firebase).every(Boolean)
  ? lazyCloud({ prompts, storage: deviceStorage, connect })
  : null;
