import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  serverTimestamp,
  setDoc,
  setLogLevel,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { HOST, PROJECT_ID } from '../../dev/emulators/addresses';
import { COLLECTIONS } from '../../src/domain/sync/documents';
import { ports } from './support/users';

const uid = randomUUID();
const MINUTE_MS = 60_000;

let environment;
let as;

function aRecord(fields = {}) {
  const whole = {
    format: 1,
    body: '{}',
    updatedAt: 100,
    deviceId: 'm',
    queuedAt: 100,
    syncedAt: serverTimestamp(),
    ...fields,
  };
  return Object.fromEntries(
    Object.entries(whole).filter(([, value]) => value !== undefined),
  );
}

const asServer = (path, fields) =>
  environment.withSecurityRulesDisabled(server =>
    setDoc(doc(server.firestore(), path), fields),
  );

const aShiftDoc = () => doc(as.owner, `users/${uid}/shifts/${randomUUID()}`);

function isAllowed(attempt) {
  return attempt.then(
    () => true,
    refusal => {
      expect(refusal.code).toBe('permission-denied');
      return false;
    },
  );
}

/** Tries every operation as everybody, and lists what each was allowed. */
async function allowedIn(path, id = 'current') {
  await asServer(`${path}/${id}`, aRecord());
  const operations = {
    get: db => getDocFromServer(doc(db, path, id)),
    list: db => getDocsFromServer(collection(db, path)),
    create: db => setDoc(doc(db, path, randomUUID()), aRecord()),
    update: db => setDoc(doc(db, path, id), aRecord({ updatedAt: 200 })),
    delete: db => deleteDoc(doc(db, path, id)),
  };
  const allowed = { owner: [], other: [], signedOut: [] };
  for (const [who, names] of Object.entries(allowed)) {
    for (const [name, attempt] of Object.entries(operations)) {
      if (await isAllowed(attempt(as[who]))) {
        names.push(name);
      }
    }
  }
  return allowed;
}

const onlyOwner = (...owner) => ({ owner, other: [], signedOut: [] });

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: HOST, port: ports.firestore },
  });
  as = {
    owner: environment.authenticatedContext(uid).firestore(),
    other: environment.authenticatedContext(randomUUID()).firestore(),
    signedOut: environment.unauthenticatedContext().firestore(),
  };
});

afterAll(() => environment.cleanup());

test.each([...COLLECTIONS.values()])(
  'only the owner reads and writes %s, and nobody deletes',
  async name => {
    expect(await allowedIn(`users/${uid}/${name}`)).toEqual(
      onlyOwner('get', 'list', 'create', 'update'),
    );
  },
);

test('the owner reads the entitlement, and no client writes it', async () => {
  const path = `users/${uid}/entitlement`;
  const current = doc(as.owner, path, 'current');
  await assertFails(setDoc(current, { premium: true, source: 'purchase' }));
  expect(await allowedIn(path)).toEqual(onlyOwner('get', 'list'));
  await assertFails(updateDoc(current, { premium: true }));
});

test.each([
  ['the user’s own document', 'users'],
  ['roles under the user', `users/${uid}/roles`],
  ['roles at the top', 'roles'],
  ['anything under a record', `users/${uid}/shifts/current/shifts`],
  ['past orders', 'pastOrders'],
])('no client touches %s', async (_, path) => {
  expect(await allowedIn(path, uid)).toEqual(onlyOwner());
  await assertFails(setDoc(doc(as.owner, path, uid), { role: 'admin' }));
});

test('no query spans users', async () => {
  const everybodys = collectionGroup(as.owner, 'shifts');
  expect(await isAllowed(getDocsFromServer(everybodys))).toBe(false);
});

test('a deleted account takes no more reads or writes, and cannot reopen itself', async () => {
  const gone = randomUUID();
  const db = environment.authenticatedContext(gone).firestore();
  const shift = doc(db, `users/${gone}/shifts/one`);
  await assertSucceeds(setDoc(shift, aRecord()));
  expect(await allowedIn('closedAccounts', gone)).toEqual(onlyOwner());
  await assertFails(deleteDoc(doc(db, 'closedAccounts', gone)));
  await assertFails(setDoc(shift, aRecord()));
  await assertFails(getDocFromServer(shift));
});

test.each([
  ['Premium', { premium: true }],
  ['a role', { role: 'admin' }],
  ['too large a body', { body: 'x'.repeat(200_001) }],
  ['too long a device id', { deviceId: 'x'.repeat(41) }],
  ['a stamp from the future', { updatedAt: Date.now() + 15 * MINUTE_MS }],
  ['a negative stamp', { updatedAt: -1 }],
  ['its own idea of the server’s time', { syncedAt: Timestamp.fromMillis(1) }],
  ...Object.keys(aRecord()).flatMap(field => [
    [`no ${field}`, { [field]: undefined }],
    [`a list for ${field}`, { [field]: [1] }],
  ]),
])('a record with %s is refused', async (_, fields) => {
  expect(await isAllowed(setDoc(aShiftDoc(), aRecord(fields)))).toBe(false);
});

test.each([
  ['a later version', { updatedAt: 101, deviceId: 'a' }, true],
  ['a clock a minute fast', { updatedAt: Date.now() + MINUTE_MS }, true],
  ['the same version again', {}, true],
  ['a tie from a later device', { deviceId: 'n' }, true],
  ['a tie from an earlier device', { deviceId: 'l' }, false],
  ['an automatic tie', { deviceId: '-z' }, false],
  ['an earlier version', { updatedAt: 99, deviceId: 'z' }, false],
  ['an older format', { updatedAt: 101, format: 1 }, false],
])('%s: %j replaces a record: %s', async (_, fields, allowed) => {
  const shift = aShiftDoc();
  await setDoc(shift, aRecord({ format: 2 }));
  const replacing = setDoc(shift, aRecord({ format: 2, ...fields }));
  expect(await isAllowed(replacing)).toBe(allowed);
});
