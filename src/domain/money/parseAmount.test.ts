import fc from 'fast-check';
import { figureOf, moneyInWords } from './amounts';
import { currencyOptions } from './currencies';
import { parseAmount } from './parseAmount';

test.each([
  ['12', 'GBP', 1200],
  ['12.5', 'GBP', 1250],
  ['£1,234.56', 'GBP', 123456],
  ['14,99', 'GBP', 1499],
  ['1.234,56', 'GBP', 123456],
  ['1 234,56', 'GBP', 123456],
  ['1,200', 'GBP', 120000],
  ['1\u202f234,56\u00a0€', 'EUR', 123456],
  ['\u200e£ 19.99\n', 'GBP', 1999],
  ['.5', 'GBP', 50],
  ['12.', 'GBP', 1200],
  ['12 gbp', 'GBP', 1200],
  ['1,000,000.00', 'GBP', 100000000],
  ['1.000.000', 'EUR', 100000000],
  ['1’234.50', 'CHF', 123450],
  ['₹1,00,000', 'INR', 10000000],
  ['$20', 'NZD', 2000],
  ['99 kr', 'SEK', 9900],
  ['￥１，２００', 'JPY', 1200],
  ['١٢٫٥', 'GBP', 1250],
  ['\u061c١٬٢٣٤٫٥٦', 'GBP', 123456],
  ['۷۸۹٫۴۰', 'GBP', 78940],
  ['١٤،٩٩', 'GBP', 1499],
  ['١٬٢٠٠', 'KWD', 1200000],
  ['١٫٢٠٠', 'KWD', 1200],
  ['1200.00', 'JPY', 1200],
  ['12.345', 'KWD', 12345],
])('%j in %s is %i', (text, currency, value) => {
  expect(parseAmount(text, currency)).toEqual({ ok: true, value });
});

test.each([
  ['1.200', 'GBP', '1.200 could mean two things. Type 1200 or 1.20'],
  ['12.345', 'GBP', '12.345 could mean two things. Type 12345 or 12.34'],
  ['1,200', 'KWD', '1,200 could mean two things. Type 1200 or 1.200'],
  [' ', 'GBP', 'Enter an amount'],
  ['0.00', 'GBP', 'Enter an amount above zero'],
  ['-£5', 'GBP', 'Enter an amount above zero'],
  ['1000000.01', 'GBP', 'Enter £1,000,000.00 or less'],
  ['1234.567', 'GBP', 'Use 2 decimal places at most'],
  ['12.5', 'JPY', 'JPY has no decimals'],
  ['€30', 'GBP', 'This bill is in GBP. Change its currency to use €'],
])('%j in %s is refused: %s', (text, currency, reason) => {
  expect(parseAmount(text, currency)).toEqual({ ok: false, reason });
});

test.each([
  'abc',
  '£',
  '.',
  '1e3',
  '1.2.3',
  '1,23,4',
  '12 50',
  '1,200,50',
  '5k',
  '10-12',
  '9'.repeat(99),
])('%j is not a number', text => {
  expect(parseAmount(text, 'GBP')).toEqual({
    ok: false,
    reason: 'Enter a number, such as 12.50',
  });
});

test('every amount that the app writes reads back as itself', () => {
  const codes = currencyOptions('KWD', 'THB').map(({ value }) => value);
  const sums = fc.record({
    amountMinor: fc.integer({ min: 1, max: 1_000_000 }),
    currency: fc.constantFrom(...codes),
  });
  fc.assert(
    fc.property(sums, sum => {
      for (const text of [figureOf(sum), moneyInWords(sum)]) {
        expect(parseAmount(text, sum.currency).value).toBe(sum.amountMinor);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a saved amount may be zero, but no less', () => {
  expect(parseAmount('0.00', 'GBP', true)).toEqual({ ok: true, value: 0 });
  expect(parseAmount('-1', 'GBP', true).reason).toBe('Enter zero or more');
});

test('any text is refused in words, or read with every digit that was typed', () => {
  const typed = fc.oneof(
    fc.string({
      unit: fc.constantFrom(..."0012359..,, '’-£$€e\u00a0５٣½²"),
      maxLength: 8,
    }),
    fc.string({ unit: 'binary', maxLength: 60, size: 'max' }),
  );
  const digits = text =>
    text
      .replace(/٣/g, '3')
      .replace(/\D/g, '')
      .replace(/^0+|0+$/g, '');
  fc.assert(
    fc.property(typed, fc.constantFrom('GBP', 'JPY', 'KWD'), (text, code) => {
      const { ok, value, reason } = parseAmount(text, code);
      expect(ok ? `${value}` : reason).toMatch(ok ? /^[1-9]\d*$/ : / \w+ /);
      expect(reason ?? '').not.toMatch(/NaN|undefined/);
      expect(!ok || digits(`${value}`) === digits(text.normalize('NFKC'))).toBe(
        true,
      );
    }),
    { seed: 2, numRuns: 3000 },
  );
});
