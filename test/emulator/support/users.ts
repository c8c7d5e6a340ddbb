import { deleteApp, initializeApp, type FirebaseApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  OAuthProvider,
  signInWithCredential,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { randomUUID } from 'node:crypto';
import {
  emulatorPorts,
  HOST,
  PROJECT_ID,
} from '../../../dev/emulators/addresses';
import { FUNCTIONS_REGION } from '../../../src/types/callables';

export const ports = emulatorPorts(process.env.EMULATOR_PORT);

const open: FirebaseApp[] = [];

/** One device's Firebase app, connected to the emulators. */
export function signedOutApp() {
  const app = initializeApp(
    { projectId: PROJECT_ID, apiKey: 'emulator' },
    randomUUID(),
  );
  connectAuthEmulator(getAuth(app), `http://${HOST}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(getFirestore(app), HOST, ports.firestore);
  connectFunctionsEmulator(
    getFunctions(app, FUNCTIONS_REGION),
    HOST,
    ports.functions,
  );
  open.push(app);
  return { app };
}

/** The same provider and subject give the same user on another device. */
export async function signedInApp(
  provider: 'google.com' | 'apple.com' = 'google.com',
  subject: string = randomUUID(),
) {
  const { app } = signedOutApp();
  const { user } = await signInWithCredential(
    getAuth(app),
    new OAuthProvider(provider).credential({
      idToken: JSON.stringify({ sub: subject }),
    }),
  );
  return { app, uid: user.uid, subject };
}

export async function closeApps() {
  await Promise.all(open.splice(0).map(deleteApp));
}
