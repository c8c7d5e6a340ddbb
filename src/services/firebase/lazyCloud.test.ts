import { memoryStorage, settled } from '../../../test/support/services';
import { lazyCloud } from './lazyCloud';

const SESSION = { user: { uid: 'u', providers: ['apple'], email: null } };
const REVOCATION = { authorizationCode: 'code', flow: 'native' };

async function launch(storage = memoryStorage(), saved = null) {
  let tell;
  const connection = {
    watchSession: listener => (tell = listener)(saved),
    signIn: jest.fn(async () => tell(SESSION)),
    signOut: async () => tell(null),
    call: jest.fn(),
  };
  const connect = jest.fn(async () => connection);
  const apple = jest.fn(async () => ({ idToken: 't', revocation: REVOCATION }));
  const cloud = lazyCloud({ prompts: { apple }, storage, connect });
  const told = [];
  cloud.watchSession(session => told.push(session));
  await settled();
  return { cloud, connect, connection, apple, told };
}

test('Firebase is loaded at launch only while somebody is signed in', async () => {
  const storage = memoryStorage();
  const first = await launch(storage);
  expect(first.told).toEqual([null]);
  expect(first.connect).not.toHaveBeenCalled();
  await first.cloud.signIn('apple');

  const second = await launch(storage, SESSION);
  expect(second.told).toEqual([SESSION]);
  await second.cloud.signOut();

  expect((await launch(storage)).connect).not.toHaveBeenCalled();
});

test('a failed load is tried again', async () => {
  const { cloud, connect } = await launch();
  connect.mockRejectedValueOnce(new Error('No such chunk'));
  expect(await cloud.signIn('apple')).toBe('refused');
  expect(await cloud.signIn('apple')).toBe('done');
});

test.each([
  ['auth/network-request-failed', 'unreachable'],
  ['auth/account-exists-with-different-credential', 'otherProvider'],
  ['auth/user-disabled', 'refused'],
])('%s is %s', async (code, outcome) => {
  const { cloud, connection } = await launch();
  connection.signIn.mockRejectedValue(Object.assign(new Error(), { code }));
  expect(await cloud.signIn('apple')).toBe(outcome);
  expect(cloud.session()).toBeNull();
});

test('closing Apple’s prompt deletes nothing', async () => {
  const { cloud, connection, apple } = await launch();
  await cloud.signIn('apple');
  apple.mockResolvedValueOnce(null);
  expect(await cloud.deleteAccount()).toBe('cancelled');
  expect(connection.call).not.toHaveBeenCalled();

  expect(await cloud.deleteAccount()).toBe('done');
  expect(connection.call).toHaveBeenCalledWith('deleteAccount', {
    apple: REVOCATION,
  });
});
