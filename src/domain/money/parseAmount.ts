import type { Result } from '../../types/result';
import { inPlainCharacters } from '../plainCharacters';
import { figureOf, moneyInWords } from './amounts';
import { currencyOptions, currencySymbol, decimalsOf } from './currencies';

const LARGEST = 1_000_000;
const LONGEST_TEXT = 40;

const SIGN_AND_FIGURE = /^([^\d.,]*)([\d.,' ]*)(\D*)$/;
/** In threes with one kind of mark, or the Indian way: 1,00,000. */
const GROUPED =
  /^[1-9]\d{0,2}([.,' ])\d{3}(\1\d{3})*$|^[1-9]\d?(,\d\d)+,\d{3}$/;

function refusal(reason: string) {
  return { ok: false, reason } as const;
}

/** People leave the country off a symbol: "$" for "NZ$", "kr" for "Skr". */
function isSignOf(sign: string, currency: string): boolean {
  const symbol = currencySymbol(currency).toUpperCase();
  return (
    sign === currency ||
    sign === symbol ||
    (['$', '¥', 'KR'].includes(sign) && symbol.endsWith(sign))
  );
}

function digitsOf(
  figure: string,
  currency: string,
): Result<{ whole: string; fraction: string }> {
  // Before three digits, one mark has its usual meaning and the other is unclear.
  const hasThousandths = decimalsOf(currency) === 3;
  const [, before, mark, after] =
    /^([1-9]\d{0,2})([.,])(\d{3})$/.exec(figure) ?? [];
  if (mark === (hasThousandths ? ',' : '.')) {
    const amountMinor = Number(
      `${before}${after!.slice(0, decimalsOf(currency))}`,
    );
    const small = figureOf({ amountMinor, currency });
    return refusal(
      `${figure} could mean two things. Type ${before}${after} or ${small}`,
    );
  }
  const point =
    GROUPED.test(figure) && mark !== '.' ? -1 : figure.search(/[.,]\d*$/);
  const whole = point < 0 ? figure : figure.slice(0, point);
  const fraction = point < 0 ? '' : figure.slice(point + 1);
  const isSound =
    /\d/.test(figure) &&
    (/^\d*$/.test(whole) || GROUPED.test(whole)) &&
    (point < 0 || !whole.includes(figure[point]!));
  return isSound
    ? { ok: true, value: { whole: whole.replace(/\D/g, ''), fraction } }
    : notANumber(currency);
}

function notANumber(currency: string) {
  return refusal(
    `Enter a number, such as ${figureOf({ amountMinor: 1250, currency })}`,
  );
}

/** Reads an amount as people type it, into minor units. It never rounds or guesses. */
export function parseAmount(
  text: string,
  currency: string,
  allowsZero = false,
): Result<number> {
  const tooSmall = refusal(
    allowsZero ? 'Enter zero or more' : 'Enter an amount above zero',
  );
  const typed = inPlainCharacters(text);
  if (typed === '') {
    return refusal('Enter an amount');
  }
  const parts = typed.length <= LONGEST_TEXT && SIGN_AND_FIGURE.exec(typed);
  if (!parts) {
    return notANumber(currency);
  }
  const sign = `${parts[1]}${parts[3]}`.trim().toUpperCase();
  if (/[-−–]/.test(parts[1]!)) {
    return tooSmall;
  }
  if (sign && !isSignOf(sign, currency)) {
    return currencyOptions().some(({ value }) => isSignOf(sign, value))
      ? refusal(
          `This bill is in ${currency}. Change its currency to use ${sign}`,
        )
      : notANumber(currency);
  }
  const digits = digitsOf(parts[2]!.trim(), currency);
  if (!digits.ok) {
    return digits;
  }
  const { whole, fraction } = digits.value;
  const decimals = decimalsOf(currency);
  if (/[1-9]/.test(fraction.slice(decimals))) {
    return refusal(
      decimals === 0
        ? `${currency} has no decimals`
        : `Use ${decimals} decimal places at most`,
    );
  }
  const value = Number(
    whole + fraction.slice(0, decimals).padEnd(decimals, '0'),
  );
  const amountMinor = LARGEST * 10 ** decimals;
  if (value > amountMinor) {
    return refusal(`Enter ${moneyInWords({ amountMinor, currency })} or less`);
  }
  return value > 0 || allowsZero ? { ok: true, value } : tooSmall;
}
