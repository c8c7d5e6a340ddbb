import { webcrypto as crypto } from 'node:crypto';
import { launchStore } from '../../../test/support/services';
import { openBackup } from '../../domain/backup/backup';
import { readEnvelope } from '../../domain/backup/envelope';
import { exportBackup, restoreBackup } from './backup';
import { ensureSharer } from './sharing';

const job = {
  crypto,
  passphrase: 'four on four off',
  onProgress: async () => {},
};
const senderOf = store => store.dispatch(ensureSharer()).sender;

async function exported(isTaken) {
  const shareFile = jest.fn(async () => isTaken);
  const store = await launchStore({ sharing: { shareFile } });
  await store.dispatch(exportBackup(job));
  return { store, text: shareFile.mock.calls[0][0].text };
}

test('a backup from before my first code still makes a new phone the same sender', async () => {
  const { store, text } = await exported(true);
  const envelope = await readEnvelope(crypto, text);
  const newPhone = await launchStore();
  newPhone.dispatch(
    restoreBackup((await openBackup(envelope.value, job)).value),
  );
  expect(senderOf(newPhone)).toBe(senderOf(store));
});

test('restoring a backup that has no sender id keeps mine', async () => {
  const store = await launchStore();
  const sender = senderOf(store);
  store.dispatch(restoreBackup({ entries: [] }));
  expect(senderOf(store)).toBe(sender);
});

test.each([
  [true, 'Backup exported'],
  [false, undefined],
])('with a place chosen: %s, an export says %s', async (isTaken, message) => {
  const { store } = await exported(isTaken);
  expect(store.getState().toast?.message).toBe(message);
});
