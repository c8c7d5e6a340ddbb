import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { isDeepStrictEqual } from 'node:util';
import {
  entitlementPath,
  type CloudEntitlement,
} from '../../src/types/callables';
import { NO_ENTITLEMENT } from './entitlement';

/** A deleted user's ID tokens work for up to an hour more. The mark outlasts them. */
const MARK_KEPT_MS = 2 * 60 * 60 * 1000;

function closedMark(database: Firestore, uid: string) {
  return database.collection('closedAccounts').doc(uid);
}

/** The one place that writes an entitlement. It writes nothing if nothing changes. */
export function changeEntitlement<Changed extends CloudEntitlement>(
  database: Firestore,
  uid: string,
  change: (held: CloudEntitlement) => Changed,
): Promise<Changed> {
  const document = database.doc(entitlementPath(uid));
  return database.runTransaction(async transaction => {
    const [saved, closed] = await transaction.getAll(
      document,
      closedMark(database, uid),
    );
    if (closed?.exists) {
      throw new HttpsError('unauthenticated', 'This account was deleted.');
    }
    const held = { ...NO_ENTITLEMENT, ...saved?.data() };
    const changed = change(held);
    if (!isDeepStrictEqual(changed, held)) {
      transaction.set(document, { ...changed, updatedAt: Date.now() });
    }
    return changed;
  });
}

/** Marks the account closed first, so that the rules stop another device from uploading again. */
export async function eraseAccountData(
  database: Firestore,
  uid: string,
): Promise<void> {
  await closedMark(database, uid).set({});
  // Throttled, 20,000 records would keep the user waiting for 40 seconds.
  const writer = database.bulkWriter({ throttling: false });
  await database.recursiveDelete(database.collection('users').doc(uid), writer);
  await writer.close();
}

/** Only once the user is gone: a half-deleted account that reopened would pass for a synced one. */
export async function letMarkExpire(
  database: Firestore,
  uid: string,
): Promise<void> {
  await closedMark(database, uid).set({
    expiresAt: new Date(Date.now() + MARK_KEPT_MS),
  });
}
