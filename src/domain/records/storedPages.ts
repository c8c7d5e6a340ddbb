import { KIND_NAMES, type Entry, type Records } from '../../types/records';
import type { Stamped, Table } from '../../types/records/kind';
import { parsedJson } from '../json';
import { decodeEntry, FORMAT_VERSION, isKind } from './decode';

export const FORMAT_KEY = 'format';

const PAGE_PREFIX = 'page/';
const SET_ASIDE_PREFIX = 'damaged/';

export function isPageKey(key: string): boolean {
  return key.startsWith(PAGE_PREFIX);
}

/** Where a copy of a damaged page's text is kept. */
export function setAsideKey(pageKey: string, now: number): string {
  return `${SET_ASIDE_PREFIX}${now}/${pageKey}`;
}

/** Holds a damaged page's text from when the user dismisses the warning until the page is replaced. */
export function dismissedKey(pageKey: string): string {
  return `${SET_ASIDE_PREFIX}dismissed/${pageKey}`;
}

export function isSetAsideKey(key: string): boolean {
  return key.startsWith(SET_ASIDE_PREFIX);
}

function changedIn<T>(
  before: Readonly<Record<string, T>> | undefined,
  after: Readonly<Record<string, T>>,
): [string, T][] {
  return before === after
    ? []
    : Object.entries(after).filter(([key, part]) => part !== before?.[key]);
}

/** What to write so that storage holding `before` holds `after`: only the pages that differ. */
export function pagesToWrite(
  before: Records,
  after: Records,
): Record<string, string> {
  const texts: Record<string, string> = { [FORMAT_KEY]: `${FORMAT_VERSION}` };
  for (const kind of KIND_NAMES) {
    const old: Table<Stamped> = before[kind];
    const table: Table<Stamped> = after[kind];
    for (const [shelfName, shelf] of changedIn(old, table)) {
      for (const [pageName, page] of changedIn(old[shelfName], shelf)) {
        texts[`${PAGE_PREFIX}${kind}/${shelfName}/${pageName}`] =
          JSON.stringify(Object.values(page));
      }
    }
  }
  return texts;
}

/** Gives the records that can be read, and says whether that is all of them. */
export function readPage(
  key: string,
  text: string,
): { entries: Entry[]; whole: boolean } {
  const kind = key.split('/')[1] ?? '';
  const values = parsedJson(text);
  if (!isKind(kind) || !Array.isArray(values)) {
    return { entries: [], whole: false };
  }
  const entries = values.flatMap(value => decodeEntry(kind, value) ?? []);
  return { entries, whole: entries.length === values.length };
}
