import type { Change } from '../src/types/records';
import { fillDatabase, PREVIEW_DATABASE } from './database';

declare global {
  interface Window {
    /** Only on seed.html, where tests and benchmarks call it before they start the app. */
    seedPreview(changes: readonly Change[]): Promise<void>;
  }
}

window.seedPreview = changes => fillDatabase(PREVIEW_DATABASE, changes);
