import jwt from 'jsonwebtoken';
import * as v from 'valibot';
import type { AppleAuthorization } from '../../src/types/callables';
import { APP_ID, STORE_TIMEOUT_MS } from './stores/purchase';

/** What it takes to speak to Sign in with Apple's REST API. */
export interface AppleId {
  origin: string;
  teamId: string;
  keyId: string;
  privateKey: string;
  /** Android signs in on Apple's web page, under a Services ID with a return address. */
  web: { serviceId: string; redirectUri: string };
}

const Tokens = v.object({ id_token: v.string(), refresh_token: v.string() });
const SpentCode = v.object({ error: v.literal('invalid_grant') });

function post(
  apple: AppleId,
  clientId: string,
  path: string,
  fields: Record<string, string>,
) {
  const secret = jwt.sign({}, apple.privateKey, {
    algorithm: 'ES256',
    keyid: apple.keyId,
    issuer: apple.teamId,
    subject: clientId,
    audience: 'https://appleid.apple.com',
    expiresIn: '5m',
  });
  return fetch(new URL(path, apple.origin), {
    method: 'POST',
    body: new URLSearchParams({
      client_id: clientId,
      client_secret: secret,
      ...fields,
    }),
    signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
  });
}

/** False, with nothing revoked, if the code is spent or belongs to another Apple user. */
export async function revokeAppleSignIn(
  apple: AppleId,
  appleUserId: string,
  { authorizationCode, flow }: AppleAuthorization,
): Promise<boolean> {
  const clientId = flow === 'web' ? apple.web.serviceId : APP_ID;
  const exchange = await post(apple, clientId, '/auth/token', {
    grant_type: 'authorization_code',
    code: authorizationCode,
    ...(flow === 'web' && { redirect_uri: apple.web.redirectUri }),
  });
  const answer: unknown = await exchange.json();
  if (v.is(SpentCode, answer)) {
    return false;
  }
  if (!v.is(Tokens, answer)) {
    throw new Error(`Apple answered ${exchange.status} for the code.`);
  }
  if (jwt.decode(answer.id_token, { json: true })?.sub !== appleUserId) {
    return false;
  }
  const revocation = await post(apple, clientId, '/auth/revoke', {
    token: answer.refresh_token,
    token_type_hint: 'refresh_token',
  });
  if (!revocation.ok) {
    throw new Error(`Apple answered ${revocation.status} for the revocation.`);
  }
  return true;
}
