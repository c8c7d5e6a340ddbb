import { PROVIDER_NAMES } from '../../src/domain/account/userWords';
import type {
  Credential,
  CredentialPrompts,
} from '../../src/services/credentials';
import type { Provider } from '../../src/types/account';
import { appleCodeFor } from '../testStore/client';

const dialog = document.querySelector<HTMLDialogElement>('#login')!;

/** The Auth emulator takes a token's claims, as JSON, in place of the token. */
function credentialFor(email: string): Credential {
  return {
    idToken: JSON.stringify({ sub: email, email, email_verified: true }),
    revocation: { authorizationCode: appleCodeFor(email), flow: 'native' },
  };
}

async function ask(provider: Provider): Promise<Credential | null> {
  dialog.querySelector('h1')!.textContent =
    `${PROVIDER_NAMES[provider]} test login`;
  dialog.returnValue = '';
  dialog.show();
  await new Promise(closed => {
    dialog.addEventListener('close', closed, { once: true });
  });
  switch (dialog.returnValue) {
    case 'continue':
      return credentialFor(dialog.querySelector('input')!.value.toLowerCase());
    case 'refuse':
      return { idToken: 'not a token' };
    default:
      return null;
  }
}

export const testLogins: CredentialPrompts = {
  apple: () => ask('apple'),
  google: () => ask('google'),
};
