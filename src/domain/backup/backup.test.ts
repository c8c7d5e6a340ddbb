import { webcrypto } from 'node:crypto';
import fc from 'fast-check';
import * as v from 'valibot';
import { aBill } from '../../../test/support/money';
import { aPerson, applied, aShift } from '../../../test/support/records';
import { addDays } from '../days';
import { drop, put } from '../records/changes';
import { liveInTable } from '../records/tables';
import { openBackup, restoreChanges, writeBackup } from './backup';
import { holdingsInWords } from './backupWords';
import { DAMAGED, envelopeText, readEnvelope } from './envelope';
import { newPassphraseSchema } from './passphrase';

const job = (passphrase = 'crème brûlée', onProgress = async () => {}) => ({
  crypto: webcrypto,
  passphrase,
  onProgress,
});

async function read(file, passphrase = undefined) {
  const envelope = await readEnvelope(webcrypto, file);
  return envelope.ok ? openBackup(envelope.value, job(passphrase)) : envelope;
}

const kept = aShift('2027-03-10');
const records = applied([
  kept,
  drop('shifts', aShift('2027-03-11').record),
  aPerson('p', { name: 'Sœur "1"; <b> 💚' }),
  put('setup', { id: 'only' }),
]);
const whole = {
  ok: true,
  value: {
    madeAt: 5,
    entries: ['shifts', 'people'].map(kind => ({
      kind,
      record: liveInTable(records[kind])[0],
    })),
  },
};
let text;

beforeAll(async () => {
  text = (await writeBackup(records, 5, job())).value;
});

test.each([
  ['as written', file => file],
  [
    'with Windows line ends and a byte order mark',
    file => `\ufeff${file.replace(/\n/g, '\r\n')}`,
  ],
  ['wrapped by e-mail', file => file.replace(/.{60}/g, '$&\n')],
])(
  'a backup opens %s, without deleted or device-only records',
  async (_, resave) => {
    expect(await read(resave(text))).toEqual(whole);
  },
);

test('a passphrase is the same however its accents were typed', async () => {
  expect(await read(text, 'crème brûlée '.normalize('NFD'))).toEqual(whole);
  expect(await read(text, 'creme brulee')).toEqual({
    ok: false,
    reason: 'Incorrect passphrase',
  });
});

test('a passphrase that was left blank is asked for', async () => {
  expect((await read(text, '')).reason).toBe('Enter the backup’s passphrase');
});

test.each([
  ['No shifts or bills', []],
  ['1\u00a0shift and 2\u00a0people', [kept, aPerson('a'), aPerson('b')]],
  [
    '1\u00a0bill',
    [
      aBill('Rent', '2027-03-01'),
      aBill('Gym', '2027-03-01', { historyOnly: true }),
    ],
  ],
])('a backup is said to hold: %s', (words, entries) => {
  expect(holdingsInWords(entries)).toBe(words);
});

test.each([
  ['an empty file', () => '', /isn’t a Rotapenny backup/],
  ['a rota code', () => 'RP1:eNpNjLEK;', /isn’t a Rotapenny backup/],
  ['a later version', file => file.replace(':1;', ':2;'), /newer Rotapenny/],
])('%s is not blamed on the passphrase', async (_, make, reason) => {
  expect((await read(make(text))).reason).toMatch(reason);
});

test('a file cut off or altered anywhere is refused as such', async () => {
  const places = fc.nat(text.length - 2).filter(at => text[at] !== '\n');
  await fc.assert(
    fc.asyncProperty(places, fc.nat(0xffff), async (at, code) => {
      const other = String.fromCharCode(code % 2 ? code : code % 128);
      fc.pre(other !== text[at]);
      for (const file of [
        text.slice(0, at),
        text.slice(0, at) + other + text.slice(at + 1),
      ]) {
        expect((await read(file)).reason).toMatch(/damaged|isn’t a|newer/);
      }
    }),
    { seed: 11, numRuns: 300 },
  );
});

test.each([
  ['swapped', ([label, a, b]) => [label, b, a]],
  ['dropped', parts => parts.slice(0, 2)],
  ['not base64', ([label, a]) => [label, a, '!']],
])(
  'parts that were %s are refused, even with a new checksum',
  async (_, alter) => {
    const { salt, parts } = (await readEnvelope(webcrypto, text)).value;
    const altered = await envelopeText(webcrypto, {
      salt,
      parts: alter(parts),
    });
    expect((await read(altered.value)).ok).toBe(false);
  },
);

test('one unreadable record refuses the whole backup', async () => {
  const written = await writeBackup(
    applied([kept, aShift('2027-02-30')]),
    5,
    job(),
  );
  expect(await read(written.value)).toEqual({ ok: false, reason: DAMAGED });
});

test('a large backup reports its progress', async () => {
  const many = Array.from({ length: 2500 }, (_, n) =>
    aShift(addDays('2020-01-01', n)),
  );
  const shares = [];
  const written = await writeBackup(
    applied(many),
    5,
    job(undefined, async share => shares.push(share)),
  );
  expect(shares).toEqual([0.25, 0.5, 0.75, 1]);
  expect((await read(written.value)).value.entries).toHaveLength(2500);
});

test('a restore replaces the data and leaves the device’s own records', () => {
  const later = applied(
    [drop('shifts', kept.record), aShift('2027-04-01'), aPerson('p')],
    records,
  );
  const restored = applied(restoreChanges(later, whole.value.entries), later);
  expect(liveInTable(restored.shifts)).toMatchObject([kept.record]);
  expect(liveInTable(restored.people)).toMatchObject([
    { name: 'Sœur "1"; <b> 💚' },
  ]);
  expect(restored.setup).toBe(later.setup);
});

test.each([
  ['seven77', 'seven77', 'Use at least 8 characters'],
  ['💚💚💚💚', '💚💚💚💚', 'Use at least 8 characters'],
  ['eight888', 'eight889', 'The two passphrases don’t match'],
])('the passphrase %s, repeated as %s: %s', (passphrase, again, message) => {
  expect(
    v.safeParse(newPassphraseSchema, { passphrase, again }).issues[0].message,
  ).toBe(message);
});
