import type { FirebaseApp } from 'firebase/app';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { testStore } from '../../../dev/testStore/client';
import { FUNCTIONS_REGION, type Callables } from '../../../src/types/callables';
import { ports } from './users';

export const shop = testStore(ports.testStore);

export async function call(
  { app }: { app: FirebaseApp },
  name: keyof Callables,
  request: unknown,
) {
  const functions = getFunctions(app, FUNCTIONS_REGION);
  return (await httpsCallable(functions, name)(request)).data;
}
