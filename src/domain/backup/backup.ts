import * as v from 'valibot';
import {
  KIND_NAMES,
  KINDS,
  type Change,
  type Entry,
  type Records,
} from '../../types/records';
import { instantField } from '../../types/records/fields';
import type { Result } from '../../types/result';
import type { WebCrypto } from '../../types/webCrypto';
import { parsedJson } from '../json';
import { drop, put } from '../records/changes';
import { decodeEntry } from '../records/decode';
import {
  entriesOf,
  isLive,
  liveInTable,
  NO_RECORDS,
  storedVersion,
  withEntries,
} from '../records/tables';
import { cipherFor, freshSalt } from './cipher';
import { DAMAGED, envelopeText, partContext, type Envelope } from './envelope';
import { WRONG_PASSPHRASE } from './passphrase';

const RECORDS_PER_PART = 1000;

const BACKED_UP = KIND_NAMES.filter(kind => KINDS[kind].backedUp);

const labelSchema = v.object({ madeAt: instantField });
const partSchema = v.object({
  kind: v.picklist(BACKED_UP),
  records: v.array(v.unknown()),
});

export interface BackupJob {
  crypto: WebCrypto;
  passphrase: string;
  /** Told the share done after each part. The job waits for it, so a screen can draw. */
  onProgress(share: number): Promise<void>;
}

export interface BackupContents {
  madeAt: number;
  entries: Entry[];
}

export async function writeBackup(
  records: Records,
  madeAt: number,
  { crypto, passphrase, onProgress }: BackupJob,
): Promise<Result<string>> {
  const contents: object[] = [{ madeAt }];
  for (const kind of BACKED_UP) {
    const live = liveInTable<Entry['record']>(records[kind]);
    for (let from = 0; from < live.length; from += RECORDS_PER_PART) {
      contents.push({
        kind,
        records: live.slice(from, from + RECORDS_PER_PART),
      });
    }
  }
  const salt = freshSalt(crypto);
  const { seal } = await cipherFor(crypto, passphrase, salt);
  const parts: string[] = [];
  for (const content of contents) {
    parts.push(
      await seal(
        JSON.stringify(content),
        partContext(parts.length, contents.length),
      ),
    );
    await onProgress(parts.length / contents.length);
  }
  return envelopeText(crypto, { salt, parts });
}

/** Undefined unless every record in the part can be read. */
function entriesIn(content: unknown): Entry[] | undefined {
  if (!v.is(partSchema, content)) {
    return undefined;
  }
  const entries = content.records.map(each => decodeEntry(content.kind, each));
  return entries.every(entry => entry !== undefined) ? entries : undefined;
}

/** Gives all of a backup or none of it. */
export async function openBackup(
  { salt, parts }: Envelope,
  { crypto, passphrase, onProgress }: BackupJob,
): Promise<Result<BackupContents>> {
  if (!passphrase) {
    return { ok: false, reason: 'Enter the backup’s passphrase' };
  }
  const { unseal } = await cipherFor(crypto, passphrase, salt);
  const contentOf = (index: number) =>
    unseal(parts[index]!, partContext(index, parts.length)).then(
      parsedJson,
      () => undefined,
    );

  const label = await contentOf(0);
  if (!v.is(labelSchema, label)) {
    return { ok: false, reason: WRONG_PASSPHRASE };
  }
  const entries: Entry[] = [];
  for (let index = 1; index < parts.length; index++) {
    const found = entriesIn(await contentOf(index));
    if (!found) {
      return { ok: false, reason: DAMAGED };
    }
    entries.push(...found);
    await onProgress((index + 1) / parts.length);
  }
  return { ok: true, value: { madeAt: label.madeAt, entries } };
}

/**
 * What the backup lacks is marked deleted, or sync would bring it back. The
 * sender id stays, since other people's phones know the user by it.
 */
export function restoreChanges(
  records: Records,
  entries: readonly Entry[],
): Change[] {
  const restored = withEntries(NO_RECORDS, entries);
  const lacking = entriesOf(records, BACKED_UP)
    .filter(entry => isLive(entry.record) && !storedVersion(restored, entry))
    .map(({ kind, record }) => (kind === 'sharer' ? put : drop)(kind, record));
  return [...lacking, ...entries.map(({ kind, record }) => put(kind, record))];
}
