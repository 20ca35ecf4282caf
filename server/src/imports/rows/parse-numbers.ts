import currencyCodes from 'currency-codes';

export type DecimalSeparator = '.' | ',';

export interface NumberText {
  isNegative: boolean;
  /** Digits with points and commas. */
  digits: string;
  /** The text around the number, such as a currency or percent sign. */
  unit: string;
}

export interface Decimal {
  whole: string;
  fraction: string;
}

const MAX_NUMBER_LENGTH = 60;
const EXPANDED_DECIMAL_COUNT = 6;
const CURRENCY_CODES = new Set(currencyCodes.codes());
/** One separator before exactly three digits, as in `1,234`. */
const AMBIGUOUS_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Rewrites `1.25E+3` as `1250.000000`, keeping its decimal separator. */
function expandExponent(text: string): string {
  if (!/^-?\d+([.,]\d+)?E[+-]?\d{1,2}$/i.test(text)) return text;
  const expanded = Number(text.replace(',', '.')).toFixed(EXPANDED_DECIMAL_COUNT);
  return text.includes(',') ? expanded.replace('.', ',') : expanded;
}

/** Separates sign, digits and unit. It accepts `(12.50)`, `12.50-`, `12,-`, `1 234,50` and `1'234.50`. */
export function splitNumber(cell: string): NumberText | null {
  if (cell.length > MAX_NUMBER_LENGTH) return null;
  const text = expandExponent(cell.normalize('NFKC'))
    .replace(/^'/, '')
    .replace(/[−–]/g, '-')
    .replace(/(?<=\d)[.,]-+/, '')
    .replace(/(?<=\d)[\s'’](?=\d{3}(?!\d))/g, '')
    .replace(/(?<=\p{L})\./gu, '');
  const [, prefix = '', digits, suffix = ''] = /^([^\d.,]*)([\d.,]*\d[.,]?)([^\d.,]*)$/.exec(text) ?? [];
  if (!digits) return null;
  const affixes = prefix + suffix;
  return {isNegative: /-|\(.*\)/.test(affixes), digits, unit: affixes.replace(/[\s()+-]/g, '')};
}

/** Returns the decimal separator that `digits` proves, if any. */
export function detectDecimalSeparator(digits: string): DecimalSeparator | undefined {
  if (AMBIGUOUS_DIGITS.test(digits)) return undefined;
  const separators = digits.replace(/\d/g, '');
  if (/^,*\.$|^,{2,}$/.test(separators)) return '.';
  return /^\.*,$|^\.{2,}$/.test(separators) ? ',' : undefined;
}

/** `defaultSeparator` decides a number that could be read both ways. Returns null for malformed grouping. */
export function parseDecimal(digits: string, defaultSeparator?: DecimalSeparator): Decimal | 'ambiguous' | null {
  const separator = detectDecimalSeparator(digits) ?? defaultSeparator;
  if (!separator && AMBIGUOUS_DIGITS.test(digits)) return 'ambiguous';
  const [whole = '', fraction = '', ...rest] = digits.split(separator ?? '.');
  const isWellFormed = /^(\d*|\d{1,3}([.,]\d{2,3})*[.,]\d{3})$/.test(whole) && /^\d*$/.test(fraction);
  return isWellFormed && rest.length === 0 ? {whole: whole.replace(/\D/g, ''), fraction} : null;
}

/** Returns `decimal × 10^exponent`, rounded half up. `isExact` overlooks floating-point error such as 12.990000001. */
export function scaleDecimal({whole, fraction}: Decimal, exponent: number): {value: number; isExact: boolean} {
  const remainder = Number(`0.${fraction.slice(exponent)}`);
  const value = Number(whole + fraction.slice(0, exponent).padEnd(exponent, '0')) + Math.round(remainder);
  return {value, isExact: Math.abs(remainder - Math.round(remainder)) < 1e-4};
}

export function getCurrencySymbol(currency: string): string {
  const formatter = new Intl.NumberFormat('en', {style: 'currency', currency, currencyDisplay: 'narrowSymbol'});
  return formatter.formatToParts(0).find(part => part.type === 'currency')?.value ?? currency;
}

export function isCurrencyUnit(unit: string): boolean {
  return /^[A-Z]{0,3}\p{Sc}$/u.test(unit) || CURRENCY_CODES.has(unit.toUpperCase());
}
