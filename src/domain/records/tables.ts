import {
  KIND_NAMES,
  KINDS,
  type Change,
  type Entry,
  type Kind,
  type Records,
} from '../../types/records';
import {
  ONLY,
  placeById,
  type KindRow,
  type Page,
  type Place,
  type Shelf,
  type Stamped,
  type Table,
} from '../../types/records/kind';
import { rememberBy } from '../remember';

type Located = Pick<Change, 'kind' | 'record'>;

export const NO_RECORDS = Object.fromEntries(
  KIND_NAMES.map(kind => [kind, {}]),
) as Records;

export function placeOf({ kind, record }: Located): Place {
  return (KINDS[kind] as KindRow<Stamped>).placeOf(record);
}

/** The stored version of a record, deleted or not. */
export function storedVersion(
  records: Records,
  located: Located,
): Entry['record'] | undefined {
  const [shelf, page] = placeOf(located);
  return records[located.kind][shelf]?.[page]?.[located.record.id];
}

type Branch = Record<string, unknown>;

/**
 * Copies only the pages that change and the path to them, so that whatever
 * was derived from the others can be kept. A page that `removed` empties stays,
 * so that saving overwrites its text.
 */
export function withEntries(
  records: Records,
  entries: readonly Entry[],
  removed: readonly Entry[] = [],
): Records {
  const next = { ...records };
  const copies = new Set<unknown>();
  const own = (parent: Branch, key: string): Branch => {
    if (!copies.has(parent[key])) {
      parent[key] = { ...(parent[key] as Branch | undefined) };
      copies.add(parent[key]);
    }
    return parent[key] as Branch;
  };
  const pageOf = (entry: Entry) => {
    // Start-up places every record, and taking an array apart by pattern is slow without a JIT.
    const place = placeOf(entry);
    const page = next[entry.kind][place[0]]?.[place[1]];
    return copies.has(page)
      ? (page as Branch)
      : own(own(own(next, entry.kind), place[0]), place[1]);
  };
  for (const entry of removed) {
    delete pageOf(entry)[entry.record.id];
  }
  for (const entry of entries) {
    pageOf(entry)[entry.record.id] = entry.record;
  }
  return next;
}

/** Every record of these kinds, deleted or not. */
export function entriesOf(records: Records, kinds: readonly Kind[]): Entry[] {
  return kinds.flatMap(kind =>
    Object.values<Shelf<Stamped>>(records[kind])
      .flatMap(shelf => Object.values(shelf))
      .flatMap(page => Object.values(page))
      .map(record => ({ kind, record }) as Entry),
  );
}

const NONE: readonly never[] = [];

export function isLive(record: Stamped): boolean {
  return record.deletedAt === undefined;
}

const pageContents = rememberBy((page: Page<Stamped>) =>
  Object.values(page).filter(isLive),
);
const shelfContents = rememberBy((shelf: Shelf<Stamped>) =>
  Object.values(shelf).flatMap(pageContents),
);
const tableContents = rememberBy((table: Table<Stamped>) =>
  Object.values(table).flatMap(shelfContents),
);

// These three give the same array for as long as their argument is unchanged.

export function liveOnPage<R extends Stamped>(page?: Page<R>): readonly R[] {
  return page ? (pageContents(page) as R[]) : NONE;
}

export function liveOnShelf<R extends Stamped>(shelf?: Shelf<R>): readonly R[] {
  return shelf ? (shelfContents(shelf) as R[]) : NONE;
}

export function liveInTable<R extends Stamped>(table: Table<R>): readonly R[] {
  return tableContents(table) as R[];
}

/** For kinds placed with `placeById`. With no id, a kind's only record. */
export function liveById<R extends Stamped>(
  table: Table<R>,
  id: string = ONLY,
): R | undefined {
  const [shelf, page] = placeById({ id });
  const record = table[shelf]?.[page]?.[id];
  return record && isLive(record) ? record : undefined;
}
