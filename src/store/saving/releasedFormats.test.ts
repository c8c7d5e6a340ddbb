import { webcrypto } from 'node:crypto';
import { readFileSync } from 'node:fs';
import storeV1 from '../../../test/fixtures/store-v1.json';
import { memoryStorage } from '../../../test/support/services';
import { openBackup, writeBackup } from '../../domain/backup/backup';
import { readEnvelope } from '../../domain/backup/envelope';
import { isLive, NO_RECORDS, withEntries } from '../../domain/records/tables';
import { KIND_NAMES, KINDS } from '../../types/records';
import { readDevice } from './readDevice';

// The fixtures are what users hold. They are never regenerated: a new format adds its own.

const job = {
  crypto: webcrypto,
  passphrase: 'four on four off',
  onProgress: async () => {},
};

const stored = Object.entries(storeV1)
  .filter(([key]) => key.startsWith('page/'))
  .flatMap(([key, text]) =>
    JSON.parse(text).map(record => ({ kind: key.split('/')[1], record })),
  );
const backedUp = stored.filter(
  ({ kind, record }) => KINDS[kind].backedUp && isLive(record),
);
const asRecords = entries => withEntries(NO_RECORDS, entries);

async function recordsInBackup(text) {
  const envelope = await readEnvelope(webcrypto, text);
  return asRecords((await openBackup(envelope.value, job)).value.entries);
}

test('a version 1 device store opens whole', async () => {
  const { entries, damaged } = await readDevice(memoryStorage(storeV1));
  expect([...damaged]).toEqual([]);
  expect(asRecords(entries)).toEqual(asRecords(stored));
});

test('a version 1 backup opens whole', async () => {
  const text = readFileSync('test/fixtures/backup-v1.txt', 'utf8');
  expect(await recordsInBackup(text)).toEqual(asRecords(backedUp));
});

test('a backup round-trips every backed-up kind of record', async () => {
  expect(new Set(backedUp.map(entry => entry.kind))).toEqual(
    new Set(KIND_NAMES.filter(kind => KINDS[kind].backedUp)),
  );
  const written = await writeBackup(asRecords(stored), 0, job);
  expect(await recordsInBackup(written.value)).toEqual(asRecords(backedUp));
});
