import * as v from 'valibot';
import { KINDS, type Entry, type Kind } from '../../types/records';

/** The version of the records' shapes, wherever they are kept. */
export const FORMAT_VERSION = 1;

export function isKind(name: string): name is Kind {
  return Object.keys(KINDS).includes(name);
}

/** The one check of a record that comes from outside the running app. */
export function decodeEntry(kind: Kind, value: unknown): Entry | undefined {
  const parsed = v.safeParse(KINDS[kind].schema, value);
  return parsed.success
    ? ({ kind, record: parsed.output } as Entry)
    : undefined;
}
