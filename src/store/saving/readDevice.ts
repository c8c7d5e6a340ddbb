import { FORMAT_VERSION } from '../../domain/records/decode';
import {
  FORMAT_KEY,
  isPageKey,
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
  const contents: DeviceContents = { entries: [], damaged: new Map() };
  while (keys.length > 0) {
    const texts = await storage.getMany(keys.splice(0, KEYS_PER_READ));
    for (const [key, text] of Object.entries(texts)) {
      const page = readPage(key, text ?? '');
      contents.entries.push(...page.entries);
      if (!page.whole) {
        contents.damaged.set(key, text ?? '');
      }
    }
  }
  return contents;
}
