import { memoryAlarms } from '../../dev/alarms';
import { createStore } from '../../src/store/createStore';
import { openRequested } from '../../src/store/slices/saving';
import { memoryKeychain } from './premium';

/** Storage in memory. While `broken` is set, every call is refused. */
export function memoryStorage(texts = {}) {
  const working =
    call =>
    async (...values) => {
      if (storage.broken) {
        throw new Error('Storage is full');
      }
      return call(...values);
    };
  const storage = {
    texts,
    writes: [],
    broken: false,
    getAllKeys: working(() => Object.keys(texts)),
    getMany: working(keys =>
      Object.fromEntries(keys.map(key => [key, texts[key] ?? null])),
    ),
    setMany: working(entries => {
      storage.writes.push(entries);
      Object.assign(texts, entries);
    }),
  };
  return storage;
}

/** Lets every promise that is not waiting for a timer settle. */
export async function settled() {
  for (let turn = 0; turn < 100; turn++) {
    await undefined;
  }
}

export function testServices(services = {}) {
  return {
    storage: memoryStorage(),
    locale: {
      conventions: () => ({ weekStart: 1, clock: 24, currency: 'GBP' }),
    },
    alarms: memoryAlarms(),
    keychain: memoryKeychain(),
    cloud: null,
    ...services,
  };
}

/** A store that has tried to open its storage, as at launch. */
export async function launchStore(services = {}) {
  const store = createStore(testServices(services));
  store.dispatch(openRequested());
  await settled();
  return store;
}
