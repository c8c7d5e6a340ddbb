import { getAuth } from 'firebase/auth';
import {
  disableNetwork,
  enableNetwork,
  getFirestore,
  setLogLevel,
  terminate,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { entriesOf, liveInTable } from '../../../src/domain/records/tables';
import { SYNCED_KINDS } from '../../../src/domain/sync/documents';
import { firestoreRecords } from '../../../src/services/firebase/records';
import { commit } from '../../../src/store/commit';
import { selectSyncStatus } from '../../../src/store/selectors/sync';
import {
  syncRetried,
  syncStarted,
  syncStopped,
} from '../../../src/store/slices/sync';
import { launchStore, memoryStorage, settled } from '../../support/services';
import { closeApps, signedInApp } from './users';

/** The emulator can break a busy stream, after which the SDK waits up to 90 seconds. */
const PATIENCE_MS = 120_000;

const devices = [];

// Refusals are expected here, and the SDK warns of each.
setLogLevel('error');

/** Tries the assertions until they hold. */
export async function eventually(assertions) {
  const deadline = performance.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await assertions();
    } catch (failure) {
      if (performance.now() > deadline) {
        throw failure;
      }
      await pause(20);
    }
  }
}

/** The real service, behind a line that can fail and that counts the documents read. */
function overLine(cloud, line) {
  return {
    ...cloud,
    serverTime: () =>
      line.down ? Promise.reject(new Error('Offline')) : cloud.serverTime(),
    async list(...query) {
      const docs = await cloud.list(...query);
      line.reads += docs.length;
      return docs;
    },
    async write(docs) {
      await line.stalled;
      await cloud.write(docs);
      await (line.deaf && new Promise(() => {}));
    },
    watch: (collection, spans, watcher) =>
      cloud.watch(collection, spans, {
        ...watcher,
        onCurrent(docs) {
          line.reads += docs.length;
          return line.deaf || line.stalled || watcher.onCurrent(docs);
        },
      }),
  };
}

/** The app's store on its own storage, signed out. */
export async function aDevice(changes = []) {
  let storage = memoryStorage();
  let firestore;
  const device = {
    store: await launchStore({ storage }),
    /** While it is `deaf`, requests get out and no answer gets back. */
    line: { down: false, deaf: false, reads: 0 },
    cloud: undefined,
    run: action => device.store.dispatch(action),
    edit: (...edits) => device.run(commit(edits)),
    select: selector => selector(device.store.getState()),
    live: kind => liveInTable(device.store.getState().records[kind]),
    names: (kind = 'people') =>
      device
        .live(kind)
        .map(({ name }) => name)
        .sort(),
    storedText: () => Object.values(storage.texts).join(),

    /** Every record that syncs, deleted or not. */
    contents: () =>
      Object.fromEntries(
        entriesOf(device.store.getState().records, SYNCED_KINDS).map(
          ({ kind, record }) => [`${kind}/${record.id}`, record],
        ),
      ),

    reaches: status =>
      eventually(() => expect(device.select(selectSyncStatus)).toBe(status)),

    async signIn(subject, status = 'synced') {
      const { app } = await signedInApp('google.com', subject);
      firestore = getFirestore(app);
      device.line = { down: false, deaf: false, reads: 0 };
      device.cloud = firestoreRecords(firestore, getAuth(app).currentUser);
      device.run(syncStarted(overLine(device.cloud, device.line)));
      await device.reaches(status);
    },

    async goOffline() {
      device.line.down = true;
      await disableNetwork(firestore);
    },

    async goOnline() {
      // The SDK fails an assertion if a network that is up is enabled again.
      if (device.line.down) {
        device.line.down = false;
        await enableNetwork(firestore);
        device.run(syncRetried());
      }
    },

    /** The listeners fall silent, and writes wait for `resumeWriting`. */
    stall() {
      device.line.stalled = new Promise(resume => {
        device.resumeWriting = resume;
      });
    },

    /** Ends the process and opens the app again: only storage is left. */
    async kill(damage = {}) {
      await settled();
      storage = memoryStorage({ ...storage.texts, ...damage });
      device.run(syncStopped());
      await terminate(firestore);
      device.store = await launchStore({ storage });
    },
  };
  device.edit(...changes);
  devices.push(device);
  return device;
}

export function inStep(...group) {
  return eventually(() => {
    for (const device of group) {
      expect(device.select(selectSyncStatus)).toBe('synced');
      expect(device.contents()).toEqual(group[0].contents());
    }
  });
}

/** A phone and a tablet on a new account that holds these changes. */
export async function twoDevices(changes = []) {
  const user = randomUUID();
  const [phone, tablet] = [await aDevice(changes), await aDevice()];
  await phone.signIn(user);
  await tablet.signIn(user);
  await inStep(phone, tablet);
  return { user, phone, tablet };
}

export async function closeDevices() {
  devices.splice(0).forEach(device => device.run(syncStopped()));
  await closeApps();
}
