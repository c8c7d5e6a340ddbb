import type { ArrivedDoc, CloudDoc, Span } from '../types/sync';

/** The server answered, and said no. Any other failure is an outage. */
export class CloudRefusal extends Error {}

export interface CollectionWatcher {
  /** Up to date with the server, given these changes since the last call. */
  onCurrent(docs: ArrivedDoc[]): void;
  /** Out of touch. It reconnects by itself. */
  onOffline(): void;
  /** Nothing more will come. */
  onEnded(cause: unknown): void;
}

/** One user's records in the cloud. */
export interface CloudRecords {
  uid: string;
  /** In milliseconds, true to within a second. */
  serverTime(): Promise<number>;
  count(collection: string): Promise<number>;
  /** Up to `most` documents, in the order in which the server took them. */
  list(
    collection: string,
    most: number,
    after?: ArrivedDoc,
  ): Promise<ArrivedDoc[]>;
  read(collection: string, id: string): Promise<ArrivedDoc | undefined>;
  /** All or none. While offline it waits. */
  write(docs: readonly CloudDoc[]): Promise<void>;
  /** Gives the function that stops watching. */
  watch(
    collection: string,
    spans: readonly Span[],
    watcher: CollectionWatcher,
  ): () => void;
}
