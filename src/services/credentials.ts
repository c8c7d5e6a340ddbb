import type { Provider } from '../types/account';
import type { AppleAuthorization } from '../types/callables';

/** Apple's or Google's word for who the user is. */
export interface Credential {
  idToken: string;
  /** Apple's token holds the hash of this. */
  rawNonce?: string;
  /** Lets the server revoke Apple's grant. */
  revocation?: AppleAuthorization;
}

/** Each opens its provider's own prompt, and gives null if the user closes it. */
export type CredentialPrompts = {
  [Name in Provider]?: () => Promise<Credential | null>;
};
