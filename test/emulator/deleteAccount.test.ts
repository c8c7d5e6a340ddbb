import { getAuth } from 'firebase/auth';
import { appleCodeFor } from '../../dev/testStore/client';
import { call, shop } from './support/callables';
import { entitlementOf, plant, stored } from './support/serverData';
import { closeApps, signedInApp, signedOutApp } from './support/users';

afterEach(closeApps);

async function userWithData(provider?) {
  const user = await signedInApp(provider);
  const paths = ['shifts/a', 'bills/b', 'entitlement/current'].map(
    path => `users/${user.uid}/${path}`,
  );
  await Promise.all(paths.map(path => plant(path, { updatedAt: 1 })));

  async function remains() {
    const documents = await Promise.all(paths.map(stored));
    const signIn = await getAuth(user.app)
      .currentUser.reload()
      .then(() => true)
      .catch(() => false);
    return { documents: documents.filter(Boolean).length, signIn };
  }
  return { ...user, remains };
}

const EVERYTHING = { documents: 3, signIn: true };
const NOTHING = { documents: 0, signIn: false };

test("deleting removes the user and their data, and nobody else's", async () => {
  const [user, neighbour] = [await userWithData(), await userWithData()];
  await call(user, 'deleteAccount', { apple: undefined, uid: neighbour.uid });
  expect(await user.remains()).toEqual(NOTHING);
  expect(await neighbour.remains()).toEqual(EVERYTHING);
  const { expiresAt } = await stored(`closedAccounts/${user.uid}`);
  expect(expiresAt.toMillis()).toBeGreaterThan(Date.now() + 3_600_000);
});

test('a device that has not heard can delete again, but brings nothing back', async () => {
  const user = await userWithData();
  await call(user, 'deleteAccount', {});
  expect(await call(user, 'deleteAccount', {})).toBeNull();
  await expect(
    call(user, 'startPreview', { startedAt: Date.now() }),
  ).rejects.toMatchObject({ code: 'functions/unauthenticated' });
  expect(await entitlementOf(user)).toBeUndefined();
});

test.each(['native', 'web'])("Apple's %s sign-in is revoked", async flow => {
  const user = await userWithData('apple.com');
  const authorizationCode = appleCodeFor(user.subject);
  await call(user, 'deleteAccount', { apple: { authorizationCode, flow } });
  expect(await shop.revoked()).toContain(user.subject);
  expect(await user.remains()).toEqual(NOTHING);
});

test.each([
  ['no code', () => undefined, 'failed-precondition'],
  ['a spent code', me => appleCodeFor(me, 'spent'), 'failed-precondition'],
  ["another user's code", () => appleCodeFor('sister'), 'failed-precondition'],
  ['Apple down', me => appleCodeFor(me, 'outage'), 'unavailable'],
])('with %s, nothing is revoked or deleted', async (_, codeFor, error) => {
  const user = await userWithData('apple.com');
  const revoked = await shop.revoked();
  const authorizationCode = codeFor(user.subject);
  const apple = authorizationCode && { authorizationCode, flow: 'native' };
  await expect(call(user, 'deleteAccount', { apple })).rejects.toMatchObject({
    code: `functions/${error}`,
  });
  expect(await shop.revoked()).toEqual(revoked);
  expect(await user.remains()).toEqual(EVERYTHING);
});

test('it needs a signed-in user', async () => {
  await expect(call(signedOutApp(), 'deleteAccount', {})).rejects.toMatchObject(
    { code: 'functions/unauthenticated' },
  );
});
