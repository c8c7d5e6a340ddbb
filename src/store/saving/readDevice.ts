import { FORMAT_VERSION } from '../../domain/records/decode';
import {
  dismissedKey,
  FORMAT_KEY,
  isPageKey,
  isSetAsideKey,
  readPage,
} from '../../domain/records/storedPages';
import type { DeviceStorage } from '../../services/storage';
import type { Entry } from '../../types/records';

/** SQLite on older Android takes at most 999 values in one query. */
const KEYS_PER_READ = 500;

interface DeviceContents {
  entries: Entry[];
  /** The text of each page that could not be read whole, by its key. */
  damaged: Map<string, string>;
  /** The keys of those whose warning has not been dismissed. */
  newlyDamaged: string[];
}

async function readPages(storage: DeviceStorage, keys: string[]) {
  return Object.entries(await storage.getMany(keys)).map(([key, stored]) => {
    const text = stored ?? '';
    return { key, text, ...readPage(key, text) };
  });
}

export async function readDevice(
  storage: DeviceStorage,
): Promise<DeviceContents | 'newerFormat'> {
  const [allKeys, format] = await Promise.all([
    storage.getAllKeys(),
    storage.getMany([FORMAT_KEY]),
  ]);
  if (Number(format[FORMAT_KEY]) > FORMAT_VERSION) {
    return 'newerFormat';
  }
  const keys = allKeys.filter(isPageKey);
  // All are asked for at once, so storage fetches the next while one is checked.
  const reads: ReturnType<typeof readPages>[] = [];
  while (keys.length > 0) {
    reads.push(readPages(storage, keys.splice(0, KEYS_PER_READ)));
  }
  const pages = (await Promise.all(reads)).flat();
  const damaged = pages.filter(page => !page.whole);
  const dismissed = damaged.length
    ? await storage.getMany(allKeys.filter(isSetAsideKey))
    : {};
  return {
    entries: pages.flatMap(page => page.entries),
    damaged: new Map(damaged.map(({ key, text }) => [key, text])),
    newlyDamaged: damaged
      .filter(({ key, text }) => dismissed[dismissedKey(key)] !== text)
      .map(page => page.key),
  };
}
