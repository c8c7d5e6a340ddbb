import { base64, utf8 } from '@scure/base';
import type { Bytes, WebCrypto } from '../../types/webCrypto';
import { plainPassphrase } from './passphrase';

const ROUNDS = 600_000;
const SALT_BYTES = 16;
const IV_BYTES = 12;

const bytesOf = (text: string) => utf8.decode(text) as Bytes;
const toBase64 = (data: ArrayBuffer) => base64.encode(new Uint8Array(data));
const fromBase64 = (text: string) => base64.decode(text) as Bytes;

function randomBytes(crypto: WebCrypto, length: number): Bytes {
  const bytes = new Uint8Array(length);
  crypto.getRandomValues(bytes);
  return bytes;
}

export function freshSalt(crypto: WebCrypto): string {
  return base64.encode(randomBytes(crypto, SALT_BYTES));
}

export async function checksumOf(crypto: WebCrypto, text: string) {
  return toBase64(await crypto.subtle.digest('SHA-256', bytesOf(text)));
}

/** A sealed text opens only with the same passphrase, salt and `context`. */
export async function cipherFor(
  crypto: WebCrypto,
  passphrase: string,
  salt: string,
) {
  const { subtle } = crypto;
  const secret = await subtle.importKey(
    'raw',
    bytesOf(plainPassphrase(passphrase)),
    { name: 'PBKDF2' },
    false,
    ['deriveKey'],
  );
  const key = await subtle.deriveKey(
    {
      name: 'PBKDF2',
      hash: 'SHA-256',
      salt: fromBase64(salt),
      iterations: ROUNDS,
    },
    secret,
    { name: 'AES-GCM', length: 256 },
    false,
    ['encrypt', 'decrypt'],
  );
  const gcm = (iv: Bytes, context: string) =>
    ({ name: 'AES-GCM', iv, additionalData: bytesOf(context) }) as const;

  return {
    async seal(text: string, context: string): Promise<string> {
      const iv = randomBytes(crypto, IV_BYTES);
      const sealed = await subtle.encrypt(gcm(iv, context), key, bytesOf(text));
      // Twelve bytes need no padding, so the two join into one base64 text.
      return base64.encode(iv) + toBase64(sealed);
    },
    async unseal(sealed: string, context: string): Promise<string> {
      const bytes = fromBase64(sealed);
      const how = gcm(bytes.slice(0, IV_BYTES), context);
      const plain = await subtle.decrypt(how, key, bytes.slice(IV_BYTES));
      return utf8.encode(new Uint8Array(plain));
    },
  };
}
