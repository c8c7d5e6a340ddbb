/** @jest-environment node */
import { deleteApp, initializeApp } from 'firebase/app';
import { getFunctions, httpsCallable } from 'firebase/functions';
// eslint-disable-next-line @react-native/no-deep-imports -- a phone has it only as a global
import { URL as PhoneURL } from 'react-native/Libraries/Blob/URL';
import { functionsAddress } from './functionsAddress';

afterEach(() => jest.restoreAllMocks());

test('with a phone’s URL class, a call goes to the project’s region', async () => {
  const sent = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response('{"data":null}'));
  jest.spyOn(globalThis, 'URL').mockImplementation(url => new PhoneURL(url));
  const app = initializeApp({ projectId: 'demo-rota' });

  const functions = getFunctions(app, functionsAddress(app.options));
  await httpsCallable(functions, 'deleteAccount')({});
  await deleteApp(app);
  expect(sent.mock.calls.map(([address]) => address)).toEqual([
    'https://europe-west2-demo-rota.cloudfunctions.net/deleteAccount',
  ]);
});
