import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { stamped } from '../src/domain/records/changes';
import { pagesToWrite } from '../src/domain/records/storedPages';
import { NO_RECORDS, withEntries } from '../src/domain/records/tables';
import { KINDS, type Change, type Entry } from '../src/types/records';

export const PREVIEW_DATABASE = 'rotapenny';

function assertReadable({ kind, record }: Entry) {
  const { issues } = v.safeParse(KINDS[kind].schema, record);
  if (issues) {
    throw new Error(`Cannot seed ${kind} ${record.id}: ${v.summarize(issues)}`);
  }
}

/** Leaves a browser database as if the app had saved these changes and nothing else. */
export async function fillDatabase(name: string, changes: readonly Change[]) {
  const entries = stamped(NO_RECORDS, changes, Date.now());
  entries.forEach(assertReadable);
  const storage = createAsyncStorage(name);
  await storage.clear();
  if (entries.length > 0) {
    const records = withEntries(NO_RECORDS, entries);
    await storage.setMany(pagesToWrite(NO_RECORDS, records));
  }
}
