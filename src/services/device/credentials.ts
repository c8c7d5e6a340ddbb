import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import {
  GoogleSignin,
  type ConfigureParams,
} from '@react-native-google-signin/google-signin';
import type { Credential } from '../credentials';

function required(token: string | null | undefined): string {
  if (!token) {
    throw new Error('The sign-in prompt gave no token');
  }
  return token;
}

export async function askGoogle(
  clients: ConfigureParams,
): Promise<Credential | null> {
  GoogleSignin.configure(clients);
  await GoogleSignin.hasPlayServices();
  const answer = await GoogleSignin.signIn();
  if (answer.type === 'cancelled') {
    return null;
  }
  // Firebase keeps the session. Google's own would skip the choice of account next time.
  await GoogleSignin.signOut();
  return { idToken: required(answer.data.idToken) };
}

/** The library makes a nonce, sends Apple its hash and returns the original. */
export async function askAppleOnIos(): Promise<Credential | null> {
  try {
    const answer = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    });
    const authorizationCode = required(answer.authorizationCode);
    return {
      idToken: required(answer.identityToken),
      rawNonce: answer.nonce,
      revocation: { authorizationCode, flow: 'native' },
    };
  } catch (error) {
    if ((error as { code?: string }).code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

export async function askAppleOnAndroid(service: {
  clientId: string;
  redirectUri: string;
}): Promise<Credential | null> {
  // Configuring is what makes a new nonce.
  appleAuthAndroid.configure({
    ...service,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.EMAIL,
  });
  try {
    const answer = await appleAuthAndroid.signIn();
    return {
      idToken: required(answer.id_token),
      rawNonce: answer.nonce,
      revocation: { authorizationCode: answer.code, flow: 'web' },
    };
  } catch (error) {
    // The library puts this code in the message.
    if ((error as Error).message === appleAuthAndroid.Error.SIGNIN_CANCELLED) {
      return null;
    }
    throw error;
  }
}
