import type { GenericSchema } from 'valibot';

export interface Stamped {
  id: string;
  updatedAt: number;
  deletedAt?: number;
}

/** A record as a rule makes it, before the store stamps it. */
export type Draft<R> = Omit<R, 'updatedAt' | 'deletedAt'>;

/** A shelf is what one screen reads together (one rota, one bill); a page bounds one write. */
export type Place = readonly [shelf: string, page: string];

export type Page<R> = Readonly<Record<string, R>>;
export type Shelf<R> = Readonly<Record<string, Page<R>>>;
export type Table<R> = Readonly<Record<string, Shelf<R>>>;

export interface KindRow<R extends Stamped> {
  schema: GenericSchema<unknown, R>;
  /** The cloud collection under `users/{uid}/`, or null for what stays on the device. */
  collection: string | null;
  backedUp: boolean;
  /** May read only fields that never change for an id. */
  placeOf(record: Draft<R>): Place;
}

export function defineKind<R extends Stamped>(row: KindRow<R>): KindRow<R> {
  return row;
}

/** The id of the record of a kind that has just one. */
export const ONLY = 'only';

/** The place of a kind with few records: one shelf, spread over pages by id. */
export function placeById({ id }: { id: string }): Place {
  return ['all', id.slice(0, 1)];
}

/** The row of a small kind that never leaves the device. */
export const onDevice = {
  collection: null,
  backedUp: false,
  placeOf: placeById,
};
