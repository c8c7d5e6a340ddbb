import fc from 'fast-check';
import { Buffer } from 'node:buffer';
import {
  aCode,
  codeText,
  lateOn,
  nightOn,
  packed,
} from '../../../test/support/rotaCodes';
import { readRotaCode } from './read';

const shifts = [nightOn('2027-03-07'), lateOn('2027-03-09')];
const text = codeText(shifts);
const reading = { ok: true, value: aCode(shifts) };
const refusal = cause => ({ ok: false, reason: expect.stringMatching(cause) });
const brokenBy = filler => text.replace(/.{31}/g, `$&${filler}`);
const withShift = fields => codeText([{ ...lateOn('2027-03-09'), ...fields }]);
const paddedTo = size => packed(JSON.stringify(aCode(shifts)).padEnd(size));

test('reads a code that Python’s zlib wrote', () => {
  expect(
    readRotaCode(
      'RP1:eJxtjkEOgjAQRa9CZg3JUFSQnWfQlcZFY1shkULKGGNIT+GZvJedxgVEk27mzft/OsGordIO6gSGSonH2uJlBWkCVnaa6f79ujsGQaQdMRIoygyLDDcH3NaI4R3ZMK7vFvuKKfVzlsfysWkNjYGfJlCS9CJVxtRziNS214ZihKT7Xg/3mISP84xlXcS5a1W0uTf3afJbneO8+sbb/56Ye70x4M/+AznHTOY=;',
    ),
  ).toEqual({
    ok: true,
    value: aCode(
      [
        nightOn('2027-03-07'),
        { date: '2027-03-10', type: 'late' },
        { date: '2027-03-12', type: 'off' },
      ],
      { name: 'Sœur' },
    ),
  });
});

test.each([
  ['inside a greeting', `Hi; here it is ${text} see you; x`],
  ['after a mention of its first letters', `Copy from RP1: onwards; ${text}`],
  ['over several lines', brokenBy('\r\n')],
  ['with spaces in it', brokenBy(' \u00a0')],
  ['quoted twice in an e-mail', `> > ${brokenBy('\n> > ')}`],
  ['quoted with bars', brokenBy('\n| ')],
  ['in a saved e-mail', brokenBy('=\r\n').replace(/[=]*;$/, '=3D;')],
  ['that was taken for a link', text.replace('RP1', 'rp1')],
  ['saved as UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le').toString()],
  ['with invisible break points', brokenBy('\u200b\u00ad')],
  ['saved with a byte-order mark', `\ufeff${text}\n`],
  ['pasted twice', text + text],
  ['after a cut-off try', `${text.slice(0, 50)}\n${text}`],
  [
    'with fields from a later app',
    codeText(
      shifts.map(shift => ({ ...shift, ward: 4 })),
      { colour: 'red' },
    ),
  ],
  ['that unpacks to exactly 64 KB', paddedTo(65536)],
])('reads a code %s', (_, pasted) => {
  expect(readRotaCode(pasted)).toEqual(reading);
});

test.each([
  ['200 shifts', codeText(Array(200).fill(lateOn('2027-03-09')))],
  ['366 days', codeText([], { to: '2028-03-07' })],
  ['a finish at midnight', withShift({ end: '00:00' })],
  ['a 24-hour duty', withShift({ end: '14:00', midnights: 1 })],
  [
    'a 48-hour duty from two days before',
    withShift({ date: '2027-03-06', end: '14:00', midnights: 2 }),
  ],
])('accepts %s', (_, pasted) => {
  expect(readRotaCode(pasted).ok).toBe(true);
});

function withBadChecksum() {
  const bytes = Buffer.from(text.slice(4, -1), 'base64');
  bytes[bytes.length - 1] += 1;
  return `RP1:${bytes.toString('base64')};`;
}

test.each([
  ['no code', 'See you on Thursday', /no rota code/],
  ['a bad checksum', withBadChecksum(), /damaged/],
  ['a lost end', text.slice(0, -20), /cut off/],
  ['a lost start', text.slice(20), /cut off/],
  ['a lost middle', text.slice(0, 40) + text.slice(80), /damaged/],
  ['a later version', text.replace('RP1', 'RP2'), /newer/],
  ['two different codes', `${text}\n${codeText([])}`, /more than one/],
  ['something other than JSON', packed('hello'), /not a complete rota/],
  ['no sender', codeText([], { sender: undefined }), /not a complete rota/],
  ['30 February', codeText([], { from: '2027-02-30' }), /impossible date/],
  [
    'the year 9999',
    codeText([], { from: '9999-12-31', to: '9999-12-31' }),
    /impossible date/,
  ],
  [
    'an impossible sending',
    codeText([], { sentAt: '2027-03-06T25:00:00Z' }),
    /impossible time/,
  ],
  ['a start at 24:00', withShift({ start: '24:00' }), /impossible time/],
  ['a finish before the start', withShift({ end: '06:00' }), /impossible time/],
  ['a finish at the start', withShift({ end: '14:00' }), /impossible time/],
  ['a start with no finish', withShift({ end: undefined }), /impossible time/],
  ['three midnights', withShift({ midnights: 3 }), /impossible time/],
  ['an unknown type', withShift({ type: 'twilight' }), /unknown type/],
  ['a shift after the range', withShift({ date: '2027-03-15' }), /outside/],
  [
    'a shift that ends before the range',
    withShift({ date: '2027-03-07', end: '00:00' }),
    /outside/,
  ],
  ['a night two days before', codeText([nightOn('2027-03-06')]), /outside/],
  ['201 shifts', codeText(Array(201).fill(lateOn('2027-03-09'))), /200 shifts/],
  ['367 days', codeText([], { to: '2028-03-08' }), /366 days/],
  ['a backwards range', codeText([], { to: '2027-03-07' }), /end before/],
  ['a byte over 64 KB', paddedTo(65537), /64 KB/],
  ['over 1 MB of text', text.padEnd(1024 * 1024 + 1), /1 MB/],
])('refuses %s, and says why', (_, pasted, cause) => {
  expect(readRotaCode(pasted)).toEqual(refusal(cause));
});

test('stops unpacking 100 MB long before its end, which is damaged', () => {
  const bomb = packed(Buffer.alloc(100 * 1024 * 1024));
  expect(readRotaCode(`${bomb.slice(0, -9)};`)).toEqual(refusal(/64 KB/));
});

test('a damaged code is refused or reads the same', () => {
  const damage = fc.tuple(
    fc.nat(text.length),
    fc.nat(6),
    fc.string({ maxLength: 4 }),
  );
  fc.assert(
    fc.property(fc.array(damage, { minLength: 1, maxLength: 3 }), blows => {
      const damaged = blows.reduce(
        (rest, [at, lost, gained]) =>
          rest.slice(0, at) + gained + rest.slice(at + lost),
        text,
      );
      const result = readRotaCode(damaged);
      expect(result).toEqual(result.ok ? reading : refusal(/\.$/));
    }),
    { seed: 3, numRuns: 1000 },
  );
});

test('no value in any field makes the reader throw or speak in jargon', () => {
  const keys = Object.keys({ ...aCode(), ...shifts[0] });
  fc.assert(
    fc.property(fc.constantFrom(...keys), fc.jsonValue(), (key, value) => {
      const result = readRotaCode(
        codeText([{ ...shifts[0], [key]: value }], { [key]: value }),
      );
      expect(result.ok || /^(Its?|What it) .*\.$/.test(result.reason)).toBe(
        true,
      );
    }),
    { seed: 3, numRuns: 500 },
  );
});
