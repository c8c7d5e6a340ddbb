// The emulator's entry: the real handlers and the vendors' real clients, aimed at the test store.
import './stayOffline';
import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { initializeApp } from 'firebase-admin/app';
import fetch from 'node-fetch';
import { buildCallables } from '../../functions/src/handlers';
import { APP_ID } from '../../functions/src/stores/purchase';
import { emulatorPorts, HOST } from '../emulators/addresses';
import { newKeys } from '../testStore/keys';

const origin = `http://${HOST}:${emulatorPorts(process.env.EMULATOR_PORT).testStore}`;
const { privateKey } = newKeys();

class LoopbackAppStoreClient extends AppStoreServerAPIClient {
  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ) {
    return fetch(`${origin}${path}?${query}`, { method, body, headers });
  }
}

function appStore(environment: Environment) {
  const root = Buffer.from(process.env.TEST_STORE_ROOT ?? '', 'base64');
  return {
    verifier: new SignedDataVerifier([root], false, environment, APP_ID, 1),
    client: new LoopbackAppStoreClient(
      privateKey,
      'test-key',
      'test-issuer',
      APP_ID,
      environment,
    ),
  };
}

function playStore() {
  const login = new auth.OAuth2();
  login.setCredentials({ access_token: 'test-token' });
  return androidpublisher({
    version: 'v3',
    rootUrl: origin,
    auth: login,
    retry: false,
  });
}

initializeApp();

export const { verifyPurchase, startPreview, deleteAccount } = buildCallables({
  appStores: () => [Environment.PRODUCTION, Environment.SANDBOX].map(appStore),
  playStore,
  appleId: () => ({
    origin,
    teamId: 'test-team',
    keyId: 'test-key',
    privateKey,
    web: { serviceId: `${APP_ID}.web`, redirectUri: `${origin}/signed-in` },
  }),
});
