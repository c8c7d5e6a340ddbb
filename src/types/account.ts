export const PROVIDERS = ['apple', 'google'] as const;

export type Provider = (typeof PROVIDERS)[number];

export interface CloudUser {
  uid: string;
  /** Both, where Apple and Google vouch for the same address. */
  providers: Provider[];
  email: string | null;
}

/** `otherProvider`: the address already has an account that signs in the other way. */
export type CloudFault = 'refused' | 'unreachable' | 'otherProvider';

export type CloudOutcome = 'done' | 'cancelled' | CloudFault;

/** What becomes of the device's records when it leaves an account. */
export type Parting = 'keep' | 'clear';
