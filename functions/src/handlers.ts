import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import {
  HttpsError,
  onCall,
  type CallableOptions,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { FUNCTIONS_REGION, type Callables } from '../../src/types/callables';
import { changeEntitlement, eraseAccountData, letMarkExpire } from './accounts';
import { revokeAppleSignIn, type AppleId } from './appleId';
import {
  answerFor,
  NO_ENTITLEMENT,
  withPreview,
  withPurchases,
} from './entitlement';
import { readRequest } from './requests';
import { applePurchases, type AppStore } from './stores/appStore';
import { googlePurchases, type PlayStore } from './stores/playStore';

/** Each is asked for only when a call needs it: secrets cannot be read any sooner. */
interface Vendors {
  appStores(): AppStore[];
  playStore(): PlayStore;
  appleId(): AppleId;
}

type Secrets = Partial<Record<keyof Callables, CallableOptions['secrets']>>;

function signedIn(uid: string | undefined): string {
  if (!uid) {
    throw new HttpsError('unauthenticated', 'Sign in first.');
  }
  return uid;
}

/** No verdict from Apple or Google is an error to try again, never a "no". */
async function ask<Answer>(question: () => Promise<Answer>): Promise<Answer> {
  try {
    return await question();
  } catch (error) {
    // Not the whole error, which holds the request and its credentials.
    const { status, httpStatusCode, apiError } = Object(error);
    logger.error(`Apple or Google gave no verdict. ${error}`, {
      status: httpStatusCode ?? status,
      apiError,
    });
    throw new HttpsError('unavailable', 'Try again later.');
  }
}

/** A call whose answer was lost is sent again, and must succeed again. */
function unlessAlreadyDeleted(error: unknown): undefined {
  if (
    error instanceof FirebaseAuthError &&
    error.code === 'auth/user-not-found'
  ) {
    return undefined;
  }
  throw error;
}

export function buildCallables(vendors: Vendors, secrets: Secrets = {}) {
  function callable<Name extends keyof Callables>(
    name: Name,
    respond: (
      request: Callables[Name]['request'],
      uid: string | undefined,
    ) => Promise<Callables[Name]['answer']>,
  ) {
    return onCall(
      {
        region: FUNCTIONS_REGION,
        maxInstances: 10,
        timeoutSeconds: 300,
        secrets: secrets[name] ?? [],
      },
      ({ data, auth }) => respond(readRequest(name, data), auth?.uid),
    );
  }

  const verifyPurchase = callable('verifyPurchase', async (receipt, uid) => {
    const purchases = await ask(() =>
      receipt.store === 'apple'
        ? applePurchases(vendors.appStores(), receipt)
        : googlePurchases(vendors.playStore(), getFirestore(), receipt),
    );
    const entitlement = uid
      ? await changeEntitlement(getFirestore(), uid, held =>
          withPurchases(held, purchases),
        )
      : withPurchases(NO_ENTITLEMENT, purchases);
    return answerFor(purchases, entitlement);
  });

  const startPreview = callable('startPreview', async ({ startedAt }, uid) => {
    const { previewStartedAt, previewEndsAt } = await changeEntitlement(
      getFirestore(),
      signedIn(uid),
      held => withPreview(held, startedAt, Date.now()),
    );
    return { previewStartedAt, previewEndsAt };
  });

  // The user goes last, so that whatever fails before it can be tried again.
  const deleteAccount = callable('deleteAccount', async ({ apple }, caller) => {
    const uid = signedIn(caller);
    const user = await getAuth().getUser(uid).catch(unlessAlreadyDeleted);
    const atApple = user?.providerData.find(p => p.providerId === 'apple.com');
    if (atApple) {
      const revoked =
        apple &&
        (await ask(() =>
          revokeAppleSignIn(vendors.appleId(), atApple.uid, apple),
        ));
      if (!revoked) {
        throw new HttpsError('failed-precondition', 'Confirm with Apple.');
      }
    }
    await eraseAccountData(getFirestore(), uid);
    await getAuth().deleteUser(uid).catch(unlessAlreadyDeleted);
    await letMarkExpire(getFirestore(), uid);
    return null;
  });

  return { verifyPurchase, startPreview, deleteAccount };
}
