import type { Provider } from '../../types/account';

export const PROVIDER_NAMES: Record<Provider, string> = {
  apple: 'Apple',
  google: 'Google',
};

/** An address that is too long for its line breaks before the @, not inside a word. */
export function breakable(email: string | null): string | undefined {
  return email?.replace('@', '\u200b@');
}
