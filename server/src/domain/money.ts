const DEFAULT_EXPONENT = 2;

/** ISO 4217 currencies whose exponent is not 2. */
const CURRENCIES_BY_EXPONENT = new Map([
  [0, 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF'],
  [3, 'BHD IQD JOD KWD LYD OMR TND'],
  [4, 'CLF UYW'],
]);

/** Returns the number of decimal digits in the minor unit of `currency`. */
export function getCurrencyExponent(currency: string): number {
  for (const [exponent, codes] of CURRENCIES_BY_EXPONENT) {
    if (codes.includes(currency)) return exponent;
  }
  return DEFAULT_EXPONENT;
}

export function convertMajorToMinor(amountMajor: number, currency: string): number {
  return amountMajor * 10 ** getCurrencyExponent(currency);
}

/** Returns `amount × numerator / denominator` in integer arithmetic, with halves rounded away from zero. */
export function scaleAmount(amount: number, numerator: number, denominator: number): number {
  const product = BigInt(amount) * BigInt(numerator);
  const divisor = BigInt(denominator);
  const signedDivisor = product < 0 ? -divisor : divisor;
  return Number((product * BigInt(2) + signedDivisor) / (divisor * BigInt(2)));
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/**
 * Parses a typed, non-negative amount with a point or comma as decimal separator into minor units.
 * Returns null when `text` is malformed or has more decimals than `currency`.
 */
export function parseMoney(text: string, currency: string): number | null {
  const exponent = getCurrencyExponent(currency);
  const [, whole = '', fraction = ''] = /^(\d{0,12})(?:[.,](\d*))?$/.exec(text.trim()) ?? [];
  if (whole + fraction === '' || fraction.length > exponent) return null;
  return Number(whole + fraction.padEnd(exponent, '0'));
}

/** Formats minor units without symbol or grouping, for form fields and CSV: 1299 GBP is `12.99`. */
export function formatDecimal(amountMinor: number, currency: string): string {
  const exponent = getCurrencyExponent(currency);
  return (amountMinor / 10 ** exponent).toFixed(exponent);
}

const formatterCache = new Map<string, Intl.NumberFormat>();

function getFormatter(currency: string, fractionDigits: number): Intl.NumberFormat {
  const cacheKey = `${currency}:${fractionDigits}`;
  const formatter =
    formatterCache.get(cacheKey) ??
    new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

/** Formats minor units for display: 1299 GBP is `£12.99`. */
export function formatMoney(amountMinor: number, currency: string): string {
  const exponent = getCurrencyExponent(currency);
  return getFormatter(currency, exponent).format(amountMinor / 10 ** exponent);
}

/** Formats minor units for display, rounded to major units: 2500 GBP is `£25`. */
export function formatWholeMoney(amountMinor: number, currency: string): string {
  return getFormatter(currency, 0).format(amountMinor / 10 ** getCurrencyExponent(currency));
}
