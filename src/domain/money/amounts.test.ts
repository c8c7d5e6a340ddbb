import { moneyInWords, roughly, totalInWords } from './amounts';
import { currencyOptions, currencySymbol } from './currencies';

const sum = (amountMinor, currency) => ({ amountMinor, currency });

test.each([
  [5, 'GBP', '£0.05'],
  [100000000, 'GBP', '£1,000,000.00'],
  [1200, 'JPY', '¥1,200'],
  [1200, 'KWD', 'KWD\u00a01.200'],
  [1200, 'THB', 'THB\u00a012.00'],
])('%i in %s reads %s', (amountMinor, currency, words) => {
  expect(moneyInWords({ amountMinor, currency })).toBe(words);
});

test('currencies are never added together, and the home one leads', () => {
  const sums = [sum(3000, 'EUR'), sum(40000, 'GBP'), sum(2000, 'GBP')];
  expect(totalInWords(sums, 'GBP')).toBe('£420.00 + €30.00');
  expect(totalInWords(sums, 'EUR')).toBe('€30.00 + £420.00');
  expect(totalInWords([], 'JPY')).toBe('¥0');
});

test('any device currency is offered, once, and no two share a symbol', () => {
  const codes = currencyOptions('THB', 'THB', 'GBP', undefined).map(
    ({ value }) => value,
  );
  expect(codes.slice(0, 3)).toEqual(['THB', 'GBP', 'EUR']);
  expect(new Set(codes.map(currencySymbol)).size).toBe(codes.length);
});

test.each([
  [40, '£1'],
  [13175, '£132'],
  [99950, '£1k'],
  [123456, '£1.2k'],
  [100000000, '£1m'],
])('%i pence is roughly %s', (amountMinor, words) => {
  expect(roughly({ amountMinor, currency: 'GBP' })).toBe(words);
});
