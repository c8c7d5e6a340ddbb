import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getDoc,
  getFirestore,
  setDoc,
} from 'firebase/firestore/lite';
import { HOST, PROJECT_ID } from '../../../dev/emulators/addresses';
import { entitlementPath } from '../../../src/types/callables';
import { ports } from './users';

/** The database as the server sees it: the emulator applies no rules to the token "owner". */
export const serverData = getFirestore(
  initializeApp({ projectId: PROJECT_ID }, 'server'),
);
connectFirestoreEmulator(serverData, HOST, ports.firestore, {
  mockUserToken: 'owner',
});

export async function stored(path: string) {
  return (await getDoc(doc(serverData, path))).data();
}

export function plant(path: string, data: object) {
  return setDoc(doc(serverData, path), data);
}

export function entitlementOf({ uid }: { uid: string }) {
  return stored(entitlementPath(uid));
}
