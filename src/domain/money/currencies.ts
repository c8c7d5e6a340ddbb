/** No two share a symbol, so a total in several currencies is never unclear. */
const LISTED: Record<string, readonly [name: string, symbol?: string]> = {
  GBP: ['British pound', '£'],
  EUR: ['Euro', '€'],
  USD: ['US dollar', '$'],
  AUD: ['Australian dollar', 'A$'],
  BRL: ['Brazilian real', 'R$'],
  CAD: ['Canadian dollar', 'C$'],
  CNY: ['Chinese yuan', 'CN¥'],
  CZK: ['Czech koruna', 'Kč'],
  DKK: ['Danish krone', 'Dkr'],
  HKD: ['Hong Kong dollar', 'HK$'],
  HUF: ['Hungarian forint', 'Ft'],
  INR: ['Indian rupee', '₹'],
  JPY: ['Japanese yen', '¥'],
  MXN: ['Mexican peso', 'MX$'],
  NZD: ['New Zealand dollar', 'NZ$'],
  NGN: ['Nigerian naira', '₦'],
  NOK: ['Norwegian krone', 'Nkr'],
  PKR: ['Pakistani rupee', 'Rs'],
  PHP: ['Philippine peso', '₱'],
  PLN: ['Polish złoty', 'zł'],
  RON: ['Romanian leu', 'lei'],
  SGD: ['Singapore dollar', 'S$'],
  ZAR: ['South African rand', 'R'],
  KRW: ['South Korean won', '₩'],
  SEK: ['Swedish krona', 'Skr'],
  CHF: ['Swiss franc'],
  TRY: ['Turkish lira', '₺'],
  AED: ['UAE dirham'],
};

// The ISO 4217 currencies that do not have two decimals.
const WHOLE = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF';
const THOUSANDTHS = 'BHD IQD JOD KWD LYD OMR TND';

export function decimalsOf(currency: string): number {
  if (WHOLE.includes(currency)) {
    return 0;
  }
  return THOUSANDTHS.includes(currency) ? 3 : 2;
}

/** The code itself, where no symbol is known. */
export function currencySymbol(currency: string): string {
  return LISTED[currency]?.[1] ?? currency;
}

/** The listed currencies, after any of `also` that are not among them. */
export function currencyOptions(...also: (string | undefined)[]) {
  const unlisted = also.filter(
    (code): code is string => !!code && !LISTED[code],
  );
  return [...new Set(unlisted), ...Object.keys(LISTED)].map(code => ({
    value: code,
    label: code,
    detail: LISTED[code]?.[0],
  }));
}
