import type { Sum } from '../../types/money';
import { currencySymbol, decimalsOf } from './currencies';

/** "1,234.56" */
export function figureOf({ amountMinor, currency }: Sum): string {
  const decimals = decimalsOf(currency);
  const digits = String(amountMinor).padStart(decimals + 1, '0');
  const point = digits.length - decimals;
  const whole = digits.slice(0, point).replace(/\B(?=(\d{3})+$)/g, ',');
  return decimals === 0 ? whole : `${whole}.${digits.slice(point)}`;
}

/** "£1,234.56", or "CHF 12.00". */
export function moneyInWords(sum: Sum): string {
  const symbol = currencySymbol(sum.currency);
  const last = symbol.slice(-1);
  const isLetter = last.toLowerCase() !== last.toUpperCase();
  return `${symbol}${isLetter ? '\u00a0' : ''}${figureOf(sum)}`;
}

/** Short enough for a month cell: "£132", "£1.2k", "£1m". */
export function roughly({ amountMinor, currency }: Sum): string {
  const whole = Math.ceil(amountMinor / 10 ** decimalsOf(currency));
  const near = whole < 1000 ? whole : Number(whole.toPrecision(2));
  const thousands = Math.min(2, Math.floor((String(near).length - 1) / 3));
  const unit = ['', 'k', 'm'][thousands];
  return `${currencySymbol(currency)}${near / 1000 ** thousands}${unit}`;
}

/** One sum for each currency: `home` first, then by code. */
export function totalsOf(sums: readonly Sum[], home: string): Sum[] {
  const totals = new Map<string, number>();
  for (const { amountMinor, currency } of sums) {
    totals.set(currency, (totals.get(currency) ?? 0) + amountMinor);
  }
  const rank = ({ currency }: Sum) => (currency === home ? '' : currency);
  return [...totals]
    .map(([currency, amountMinor]) => ({ amountMinor, currency }))
    .sort((a, b) => (rank(a) < rank(b) ? -1 : 1));
}

/** "£420.00 + €30.00". Nothing at all is a zero in the `home` currency. */
export function totalInWords(sums: readonly Sum[], home: string): string {
  return sums.length === 0
    ? moneyInWords({ amountMinor: 0, currency: home })
    : totalsOf(sums, home).map(moneyInWords).join(' + ');
}
