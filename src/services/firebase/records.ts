import { FirebaseError } from 'firebase/app';
import type { User } from 'firebase/auth';
import {
  collection,
  doc,
  documentId,
  getCountFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  writeBatch,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type { ArrivedDoc, Span } from '../../types/sync';
import {
  CloudRefusal,
  type CloudRecords,
  type CollectionWatcher,
} from '../cloudRecords';

const REFUSALS = [
  'permission-denied',
  'invalid-argument',
  'auth/user-disabled',
  'auth/user-token-expired',
];

/** A listener also falls behind for a moment in ordinary use. */
const OUTAGE_MS = 2000;

/** A new one starts behind, with whatever Firestore has in memory. */
const SLOWEST_START_MS = 20_000;

const WITH_METADATA = { includeMetadataChanges: true };

function explained(cause: unknown): unknown {
  return cause instanceof FirebaseError && REFUSALS.includes(cause.code)
    ? new CloudRefusal(cause.code)
    : cause;
}

function rethrow(cause: unknown): never {
  throw explained(cause);
}

function timestampAt(micros: number): Timestamp {
  return new Timestamp(Math.floor(micros / 1e6), (micros % 1e6) * 1000);
}

/** The rules vouch for the fields. The body is checked by whoever reads it. */
function arrived(snapshot: QueryDocumentSnapshot): ArrivedDoc {
  const fields = snapshot.data();
  const { seconds, nanoseconds } = fields.syncedAt as Timestamp;
  return {
    ...(fields as ArrivedDoc),
    collection: snapshot.ref.parent.id,
    id: snapshot.id,
    syncedAt: seconds * 1e6 + Math.floor(nanoseconds / 1000),
  };
}

function within(records: Query, { after, before }: Span): Query {
  const later = query(records, where('syncedAt', '>', timestampAt(after)));
  return before
    ? query(later, where('syncedAt', '<', timestampAt(before)))
    : later;
}

/** Passes on only what the server has confirmed, once every query has caught up. */
function watchAll(queries: Query[], watcher: CollectionWatcher): () => void {
  const behind = new Set(queries);
  const docs: ArrivedDoc[] = [];
  let outage: ReturnType<typeof setTimeout> | undefined;
  let patienceMs = SLOWEST_START_MS;
  const stops = queries.map(part =>
    onSnapshot(
      part,
      WITH_METADATA,
      snapshot => {
        for (const change of snapshot.docChanges(WITH_METADATA)) {
          if (
            change.type !== 'removed' &&
            !change.doc.metadata.hasPendingWrites
          ) {
            docs.push(arrived(change.doc));
          }
        }
        if (snapshot.metadata.fromCache) {
          behind.add(part);
          outage ??= setTimeout(watcher.onOffline, patienceMs);
          return;
        }
        behind.delete(part);
        if (behind.size === 0) {
          clearTimeout(outage);
          outage = undefined;
          patienceMs = OUTAGE_MS;
          watcher.onCurrent(docs.splice(0));
        }
      },
      cause => watcher.onEnded(explained(cause)),
    ),
  );
  return () => {
    clearTimeout(outage);
    stops.forEach(stop => stop());
  };
}

export function firestoreRecords(
  firestore: Firestore,
  user: User,
): CloudRecords {
  const named = (name: string) =>
    collection(firestore, 'users', user.uid, name);

  return {
    uid: user.uid,

    async serverTime() {
      const { claims } = await user.getIdTokenResult(true).catch(rethrow);
      // A token's issue time is rounded down to the second.
      return Number(claims.iat) * 1000 + 500;
    },

    async count(name) {
      const counted = await getCountFromServer(named(name)).catch(rethrow);
      return counted.data().count;
    },

    async list(name, most, after) {
      const page = query(
        named(name),
        orderBy('syncedAt'),
        orderBy(documentId()),
        ...(after ? [startAfter(timestampAt(after.syncedAt), after.id)] : []),
        limit(most),
      );
      const { docs } = await getDocsFromServer(page).catch(rethrow);
      return docs.map(arrived);
    },

    async read(name, id) {
      // Only a transaction's read is sure to pass by the listeners' cache.
      const snapshot = await runTransaction(firestore, transaction =>
        transaction.get(doc(named(name), id)),
      ).catch(rethrow);
      return snapshot.exists() ? arrived(snapshot) : undefined;
    },

    async write(docs) {
      const batch = writeBatch(firestore);
      for (const { collection: name, id, ...fields } of docs) {
        batch.set(doc(named(name), id), {
          ...fields,
          syncedAt: serverTimestamp(),
        });
      }
      await batch.commit().catch(rethrow);
    },

    watch: (name, spans, watcher) =>
      watchAll(
        spans.map(span => within(named(name), span)),
        watcher,
      ),
  };
}
