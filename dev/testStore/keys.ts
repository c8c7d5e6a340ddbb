import { generateKeyPairSync } from 'node:crypto';

/** A P-256 pair in PEM, the kind that Apple signs with and issues. */
export function newKeys() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}
