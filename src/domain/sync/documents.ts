import {
  KIND_NAMES,
  KINDS,
  type Entry,
  type Kind,
  type Records,
} from '../../types/records';
import type { Stamped } from '../../types/records/kind';
import type { CloudDoc } from '../../types/sync';
import { parsedJson } from '../json';
import { decodeEntry, FORMAT_VERSION } from '../records/decode';
import { liveInTable } from '../records/tables';

/** Each kind that syncs, with its cloud collection. */
export const COLLECTIONS: ReadonlyMap<Kind, string> = new Map(
  KIND_NAMES.flatMap(kind => {
    const { collection } = KINDS[kind];
    return collection ? [[kind, collection] as const] : [];
  }),
);

export const SYNCED_KINDS = [...COLLECTIONS.keys()];

export function syncableCount(records: Records): number {
  return SYNCED_KINDS.reduce(
    (sum, kind) => sum + liveInTable<Stamped>(records[kind]).length,
    0,
  );
}

/** Nothing for a document that this version of the app cannot read. */
export function entryIn(kind: Kind, doc: CloudDoc): Entry | undefined {
  const entry =
    doc.format <= FORMAT_VERSION
      ? decodeEntry(kind, parsedJson(doc.body))
      : undefined;
  return entry?.record.id === doc.id && entry.record.updatedAt === doc.updatedAt
    ? entry
    : undefined;
}

type Version = Pick<CloudDoc, 'updatedAt' | 'deviceId'>;

/** The one merge rule. The security rules apply it too. */
export function isLater(a: Version, b: Version): boolean {
  return a.updatedAt === b.updatedAt
    ? a.deviceId > b.deviceId
    : a.updatedAt > b.updatedAt;
}

export function restamped({ kind, record }: Entry, updatedAt: number): Entry {
  const deletion = record.deletedAt !== undefined && { deletedAt: updatedAt };
  return { kind, record: { ...record, updatedAt, ...deletion } } as Entry;
}
