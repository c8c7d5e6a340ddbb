import type { Result } from '../../types/result';
import type { WebCrypto } from '../../types/webCrypto';
import { FORMAT_VERSION } from '../records/decode';
import { checksumOf } from './cipher';

const LIMIT_MB = 50;
export const BACKUP_BYTE_LIMIT = LIMIT_MB * 1024 * 1024;

export const TOO_LARGE = `A backup can be ${LIMIT_MB} MB at most, and this is larger.`;
export const DAMAGED = 'This backup is cut off or damaged.';
const NO_BACKUP = 'This file isn’t a Rotapenny backup.';
const NEWER =
  'This backup comes from a newer Rotapenny. Update the app to restore it.';

const TITLE = 'Rotapenny-backup:';
const OPENING = new RegExp(`^${TITLE}(\\d+);`);
const SALT_SHAPE = /^[A-Za-z0-9+/]{21}[AQgw]==$/;

export interface Envelope {
  salt: string;
  parts: string[];
}

/** Sealed with each part, so that none can be dropped, moved or read as another version. */
export function partContext(index: number, count: number): string {
  return `${TITLE}${FORMAT_VERSION};${index + 1}/${count}`;
}

export async function envelopeText(
  crypto: WebCrypto,
  { salt, parts }: Envelope,
): Promise<Result<string>> {
  const fields = [`${TITLE}${FORMAT_VERSION}`, salt, ...parts];
  fields.push(await checksumOf(crypto, fields.join(';')));
  const text = `${fields.join(';\n')}\n`;
  return text.length > BACKUP_BYTE_LIMIT
    ? { ok: false, reason: TOO_LARGE }
    : { ok: true, value: text };
}

/** Needs no passphrase, so a damaged file is never blamed on a mistyped one. */
export async function readEnvelope(
  crypto: WebCrypto,
  text: string,
): Promise<Result<Envelope>> {
  const compact = text.replace(/\s+/g, '');
  const opening = OPENING.exec(compact);
  if (!opening) {
    return { ok: false, reason: NO_BACKUP };
  }
  if (Number(opening[1]) > FORMAT_VERSION) {
    return { ok: false, reason: NEWER };
  }
  const fields = compact.split(';');
  const checksum = fields.pop();
  const [, salt = '', ...parts] = fields;
  const isWhole =
    SALT_SHAPE.test(salt) &&
    parts.length > 0 &&
    !/[^ -~]/.test(compact) &&
    checksum === (await checksumOf(crypto, fields.join(';')));
  return isWhole
    ? { ok: true, value: { salt, parts } }
    : { ok: false, reason: DAMAGED };
}
