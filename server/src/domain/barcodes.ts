function removeSeparators(input: string): string {
  return input.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

/** Returns the GS1 check digit for `digits`, an EAN or UPC without its last digit. */
export function calculateCheckDigit(digits: string): string {
  const weightedSum = digits
    .split('')
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return String((10 - (weightedSum % 10)) % 10);
}

function hasValidCheckDigit(code: string): boolean {
  return calculateCheckDigit(code.slice(0, -1)) === code.slice(-1);
}

function convertIsbn10(isbn10: string): string | null {
  const weightedSum = isbn10
    .split('')
    .reduce((sum, digit, index) => sum + (digit === 'X' ? 10 : Number(digit)) * (10 - index), 0);
  if (weightedSum % 11 !== 0) return null;
  const digits = `978${isbn10.slice(0, 9)}`;
  return digits + calculateCheckDigit(digits);
}

/** Returns the 13 digits of an ISBN-13 or ISBN-10, ignoring separators and a 2- or 5-digit add-on; null if invalid. */
export function normalizeIsbn(input: string): string | null {
  const code = removeSeparators(input);
  if (/^\d{9}[\dX]$/.test(code)) return convertIsbn10(code);
  const isbn13 = /^(97[89]\d{10})(\d{2}|\d{5})?$/.exec(code)?.[1];
  return isbn13 && hasValidCheckDigit(isbn13) ? isbn13 : null;
}

/**
 * Returns the stored form of an EAN-13, EAN-8, UPC-A or shop code; null if invalid.
 * A UPC-A is stored as the equivalent EAN-13, because scanners report either.
 */
export function normalizeBarcode(input: string): string | null {
  const code = removeSeparators(input);
  if (/^\d{12,13}$/.test(code)) return hasValidCheckDigit(code) ? code.padStart(13, '0') : null;
  return /^[A-Z0-9._/]{1,32}$/.test(code) ? code : null;
}

/** Returns the values of `isbn` or `barcode` that scanned or typed `input` can denote; empty if it is invalid. */
export function getLookupCodes(input: string): string[] {
  const codes = [normalizeIsbn(input), normalizeBarcode(input)];
  return [...new Set(codes)].filter(code => code !== null);
}
