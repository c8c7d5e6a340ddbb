import { alarmKinds } from './alarms';
import { deviceKinds } from './device';
import type { Draft, KindRow, Table } from './kind';
import { moneyKinds } from './money';
import { payKinds } from './pay';
import { rotaKinds } from './rota';
import { savingsKinds } from './savings';
import { sharingKinds } from './sharing';
import { syncKinds } from './sync';

/** The one table of record kinds. Saving, sync and backup all go through it. */
export const KINDS = {
  ...rotaKinds,
  ...sharingKinds,
  ...payKinds,
  ...moneyKinds,
  ...savingsKinds,
  ...alarmKinds,
  ...syncKinds,
  ...deviceKinds,
};

export type Kind = keyof typeof KINDS;

export const KIND_NAMES = Object.keys(KINDS) as Kind[];

export type RecordOf<K extends Kind> = {
  [N in Kind]: (typeof KINDS)[N] extends KindRow<infer R> ? R : never;
}[K];

/** Everything the user has, deleted records included. */
export type Records = { readonly [K in Kind]: Table<RecordOf<K>> };

/** A stored record with its kind. */
export type Entry = { [K in Kind]: { kind: K; record: RecordOf<K> } }[Kind];

/** What a rule asks the store to write. */
export type Change = {
  [K in Kind]: { kind: K; record: Draft<RecordOf<K>>; deleted: boolean };
}[Kind];
