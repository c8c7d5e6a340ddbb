import type { Day } from './days';
import type { Entry } from './records';
import type { PayRule } from './records/pay';

/** A record as the cloud holds it, at `users/{uid}/{collection}/{id}`. */
export interface CloudDoc {
  collection: string;
  id: string;
  format: number;
  /** The whole record, as JSON. */
  body: string;
  updatedAt: number;
  deviceId: string;
  queuedAt: number;
}

export interface ArrivedDoc extends CloudDoc {
  /** When the server took it, in microseconds. A batch shares one time. */
  syncedAt: number;
}

/** A stretch of `syncedAt`, without its ends. */
export interface Span {
  after: number;
  before?: number;
}

/** What sync changes on the device in one save. */
export interface SyncUpdate {
  entries: Entry[];
  /** Taken out altogether, before `entries` are put in. */
  removed?: Entry[];
}

/** The server's time, and the device's just before and after asking for it. */
export interface ClockReading {
  server: number;
  askedAt: number;
  answeredAt: number;
}

export type SyncStatus =
  'off' | 'asking' | 'waiting' | 'offline' | 'notSynced' | 'synced';

export interface SyncProgress {
  direction: 'down' | 'up';
  done: number;
  total: number;
}

export interface RivalSchedule {
  rule: PayRule;
  /** Its payday where the two schedules first differ. */
  payday: Day;
}

export type SyncQuestion =
  | { about: 'otherAccount' }
  | { about: 'paySchedule'; device: RivalSchedule; account: RivalSchedule }
  | { about: 'copies'; names: string[] };

/** Whose to keep. */
export type SyncAnswer = 'device' | 'account' | 'both';
