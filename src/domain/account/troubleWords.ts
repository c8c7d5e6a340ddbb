import type { CloudFault, Provider } from '../../types/account';
import { PROVIDER_NAMES } from './userWords';

export function signInTrouble(provider: Provider, fault: CloudFault): string {
  const other = PROVIDER_NAMES[provider === 'apple' ? 'google' : 'apple'];
  return {
    refused: `Signing in with ${PROVIDER_NAMES[provider]} didn’t work. Nothing is lost, and you can try again.`,
    unreachable:
      'Sign-in can’t be reached. Nothing is lost: check your connection and try again.',
    otherProvider: `That address already has an account. Sign in with ${other} to use it.`,
  }[fault];
}

export const SIGN_OUT_TROUBLE =
  'You’re still signed in, because this device’s storage didn’t answer. Try again.';

const UNCONFIRMED =
  'We couldn’t confirm it’s you, so your account is still there. Try again with the account you signed in with.';

export const DELETION_TROUBLES: Record<CloudFault | 'device', string> = {
  refused: UNCONFIRMED,
  otherProvider: UNCONFIRMED,
  unreachable:
    'Deleting your account didn’t finish. Check your connection and try again.',
  device:
    'Your account has been deleted, but its data is still on this device. Uninstall Rotapenny to remove it.',
};
