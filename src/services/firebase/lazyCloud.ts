import { PROVIDERS, type CloudOutcome } from '../../types/account';
import type { Cloud, Session } from '../cloud';
import type { CredentialPrompts } from '../credentials';
import type { DeviceStorage } from '../storage';
import type { Connection } from './connection';
import { faultOf } from './faults';

/** Says whether Firebase has a saved session, which it would have to be loaded to tell. */
const HAS_SESSION_KEY = 'hasSession';

interface Parts {
  prompts: CredentialPrompts;
  storage: DeviceStorage;
  /** Imports Firebase, which nothing that this file imports may do. */
  connect(): Promise<Connection>;
}

/** A cloud that loads Firebase at its first use, so that planning alone never does. */
export function lazyCloud({ prompts, storage, connect }: Parts): Cloud {
  let loading: Promise<Connection> | undefined;
  let session: Session | null = null;
  let listener: ((session: Session | null) => void) | undefined;

  function adopt(next: Session | null) {
    session = next;
    // If this is not saved, the next launch starts signed out and loses nothing.
    storage.setMany({ [HAS_SESSION_KEY]: String(!!next) }).catch(() => {});
    listener?.(next);
  }

  async function load() {
    try {
      const loaded = await connect();
      loaded.watchSession(adopt);
      return loaded;
    } catch (error) {
      loading = undefined;
      throw error;
    }
  }

  const connection = () => (loading ??= load());

  async function resume() {
    const saved = await storage.getMany([HAS_SESSION_KEY]);
    if (saved[HAS_SESSION_KEY] === 'true') {
      await connection();
    }
  }

  const outcomeOf = (attempt: () => Promise<CloudOutcome>) =>
    attempt().catch(faultOf);

  return {
    providers: PROVIDERS.filter(provider => prompts[provider]),

    session: () => session,

    watchSession(watcher) {
      const begin = () => {
        listener = watcher;
        watcher(session);
      };
      resume().then(begin, begin);
    },

    signIn: provider =>
      outcomeOf(async () => {
        const credential = await prompts[provider]?.();
        if (!credential) {
          return 'cancelled';
        }
        await (await connection()).signIn(provider, credential);
        return 'done';
      }),

    signOut: async () => (await connection()).signOut(),

    deleteAccount: () =>
      outcomeOf(async () => {
        const proof = session?.user.providers.includes('apple')
          ? await prompts.apple?.()
          : undefined;
        if (proof === null) {
          return 'cancelled';
        }
        const request = proof?.revocation ? { apple: proof.revocation } : {};
        await (await connection()).call('deleteAccount', request);
        return 'done';
      }),

    call: async (name, request) => (await connection()).call(name, request),

    watchEntitlement(uid, watcher) {
      const watching = connection().then(
        loaded => loaded.watchEntitlement(uid, watcher),
        () => undefined,
      );
      return () => {
        watching.then(stop => stop?.());
      };
    },
  };
}
