import type { CloudOutcome, CloudUser, Provider } from '../types/account';
import type { Callables, CloudEntitlement } from '../types/callables';
import type { CloudRecords } from './cloudRecords';

export interface Session {
  user: CloudUser;
  records: CloudRecords;
}

export interface Cloud {
  /** The ways to sign in that this device offers. */
  providers: readonly Provider[];
  session(): Session | null;
  /** Tells of the saved session or its absence, then of each change. Called once. */
  watchSession(listener: (session: Session | null) => void): void;
  signIn(provider: Provider): Promise<CloudOutcome>;
  signOut(): Promise<void>;
  /** Removes the user and their cloud data. The device is still to be signed out. */
  deleteAccount(): Promise<CloudOutcome>;
  /** Works signed in or out. */
  call<Name extends keyof Callables>(
    name: Name,
    request: Callables[Name]['request'],
  ): Promise<Callables[Name]['answer']>;
  /** Gives null when the server holds none, and nothing while offline. Returns the way to stop. */
  watchEntitlement(
    uid: string,
    listener: (entitlement: CloudEntitlement | null) => void,
  ): () => void;
}
