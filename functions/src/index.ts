import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { initializeApp } from 'firebase-admin/app';
import {
  defineBoolean,
  defineInt,
  defineSecret,
  defineString,
} from 'firebase-functions/params';
import { buildCallables } from './handlers';
import { APP_ID, STORE_TIMEOUT_MS } from './stores/purchase';

const appAppleId = defineInt('APP_STORE_APP_ID');
const issuerId = defineString('APP_STORE_ISSUER_ID');
const storeKeyId = defineString('APP_STORE_KEY_ID');
const storeKey = defineSecret('APP_STORE_KEY');
const rootCertificates = defineString('APPLE_ROOT_CERTIFICATES');
const acceptSandbox = defineBoolean('APP_STORE_SANDBOX', { default: true });

const teamId = defineString('APPLE_TEAM_ID');
const signInKeyId = defineString('APPLE_SIGN_IN_KEY_ID');
const signInKey = defineSecret('APPLE_SIGN_IN_KEY');
const serviceId = defineString('APPLE_SERVICE_ID', { default: '' });
const redirectUri = defineString('APPLE_REDIRECT_URI', { default: '' });

/** The clients cache tokens and certificate checks, so an instance keeps them. */
function kept<Client>(make: () => Client): () => Client {
  let client: Client | undefined;
  return () => (client ??= make());
}

function appStore(environment: Environment) {
  const roots = rootCertificates.value().split(',');
  // Online checks judge a certificate by today's date, which fails a former subscriber's
  // old receipt. What counts is in any case fetched afresh from Apple.
  const onlineChecks = false;
  return {
    verifier: new SignedDataVerifier(
      roots.map(root => Buffer.from(root, 'base64')),
      onlineChecks,
      environment,
      APP_ID,
      appAppleId.value(),
    ),
    client: new AppStoreServerAPIClient(
      storeKey.value(),
      storeKeyId.value(),
      issuerId.value(),
      APP_ID,
      environment,
    ),
  };
}

initializeApp();

export const { verifyPurchase, startPreview, deleteAccount } = buildCallables(
  {
    appStores: kept(() => [
      appStore(Environment.PRODUCTION),
      // App Review and TestFlight buy in the sandbox, from the release build.
      ...(acceptSandbox.value() ? [appStore(Environment.SANDBOX)] : []),
    ]),
    playStore: kept(() =>
      androidpublisher({
        version: 'v3',
        timeout: STORE_TIMEOUT_MS,
        auth: new auth.GoogleAuth({
          scopes: 'https://www.googleapis.com/auth/androidpublisher',
        }),
      }),
    ),
    appleId: () => ({
      origin: 'https://appleid.apple.com',
      teamId: teamId.value(),
      keyId: signInKeyId.value(),
      privateKey: signInKey.value(),
      web: { serviceId: serviceId.value(), redirectUri: redirectUri.value() },
    }),
  },
  { verifyPurchase: [storeKey], deleteAccount: [signInKey] },
);
