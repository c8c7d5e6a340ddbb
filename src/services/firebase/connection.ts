import {
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signOut,
  type Auth,
  type User,
} from 'firebase/auth';
import { doc, onSnapshot, terminate, type Firestore } from 'firebase/firestore';
import { httpsCallable, type Functions } from 'firebase/functions';
import { PROVIDERS, type CloudUser, type Provider } from '../../types/account';
import {
  entitlementPath,
  type Callables,
  type CloudEntitlement,
} from '../../types/callables';
import type { Cloud } from '../cloud';
import type { Credential } from '../credentials';
import { firestoreRecords } from './records';

const PROVIDER_IDS: Record<Provider, string> = {
  apple: 'apple.com',
  google: 'google.com',
};

const PATIENCE_MS: Record<keyof Callables, number> = {
  verifyPurchase: 30_000,
  startPreview: 30_000,
  deleteAccount: 300_000,
};

export interface Connection extends Pick<
  Cloud,
  'watchSession' | 'signOut' | 'call' | 'watchEntitlement'
> {
  signIn(provider: Provider, credential: Credential): Promise<void>;
}

/** The products of one Firebase app. */
interface Products {
  auth: Auth;
  functions: Functions;
  /** Gives a new instance once the last has been terminated. */
  openFirestore(): Firestore;
}

function described({ uid, email, providerData }: User): CloudUser {
  const providers = PROVIDERS.filter(provider =>
    providerData.some(
      ({ providerId }) => providerId === PROVIDER_IDS[provider],
    ),
  );
  return { uid, email, providers };
}

/** Settles once the saved session has been read, so that no call goes without it. */
export async function connectionTo({
  auth,
  functions,
  openFirestore,
}: Products): Promise<Connection> {
  let opened: Firestore | undefined;
  const firestore = () => (opened ??= openFirestore());

  // Until it is terminated, Firestore would give one user's cache to the next.
  function closeFirestore() {
    if (opened) {
      terminate(opened).catch(() => {});
      opened = undefined;
    }
  }

  await auth.authStateReady();

  return {
    watchSession(listener) {
      let current: User | null | undefined;
      const follow = (user: User | null) => {
        if (user === current) {
          return;
        }
        if (current || !user) {
          listener(null);
          closeFirestore();
        }
        current = user;
        if (user) {
          const records = firestoreRecords(firestore(), user);
          listener({ user: described(user), records });
        }
      };
      follow(auth.currentUser);
      onAuthStateChanged(auth, follow);
    },

    async signIn(provider, { idToken, rawNonce }) {
      const issuer = new OAuthProvider(PROVIDER_IDS[provider]);
      await signInWithCredential(
        auth,
        issuer.credential({ idToken, rawNonce }),
      );
    },

    signOut: () => signOut(auth),

    async call(name, request) {
      const send = httpsCallable<
        typeof request,
        Callables[typeof name]['answer']
      >(functions, name, { timeout: PATIENCE_MS[name] });
      return (await send(request)).data;
    },

    watchEntitlement: (uid, listener) =>
      onSnapshot(
        doc(firestore(), entitlementPath(uid)),
        { includeMetadataChanges: true },
        snapshot => {
          // Offline, the empty cache says that there is no such document.
          if (!snapshot.metadata.fromCache) {
            listener((snapshot.data() as CloudEntitlement | undefined) ?? null);
          }
        },
        // The last known entitlement stands.
        () => {},
      ),
  };
}
