import { initializeApp } from 'firebase/app';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  initializeAuth,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { connectionTo } from '../../src/services/firebase/connection';
import { FUNCTIONS_REGION } from '../../src/types/callables';
import { emulatorPorts, HOST, PROJECT_ID } from '../emulators/addresses';

export function emulatedConnection() {
  const ports = emulatorPorts(import.meta.env.EMULATOR_PORT);
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' });

  const auth = initializeAuth(app, { persistence: browserLocalPersistence });
  connectAuthEmulator(auth, `http://${HOST}:${ports.auth}`, {
    disableWarnings: true,
  });

  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectFunctionsEmulator(functions, HOST, ports.functions);

  function openFirestore() {
    const firestore = getFirestore(app);
    connectFirestoreEmulator(firestore, HOST, ports.firestore);
    return firestore;
  }

  return connectionTo({ auth, functions, openFirestore });
}
