import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { connectionTo } from './connection';
import { functionsAddress } from './functionsAddress';

// Firebase's React Native build exports this, and its typings leave it out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}

export function phoneConnection(options: FirebaseOptions) {
  const app = initializeApp(options);
  const persistence = getReactNativePersistence(
    createAsyncStorage('rotapenny-session'),
  );
  return connectionTo({
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app, functionsAddress(options)),
    openFirestore: () => getFirestore(app),
  });
}
