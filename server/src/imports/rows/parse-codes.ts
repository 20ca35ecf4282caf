import {normalizeBarcode, normalizeIsbn} from '../../domain/barcodes.js';

const SCIENTIFIC_NOTATION = /^(\d)(?:[.,](\d+))?E\+?(\d\d)$/i;

/** Undoes how spreadsheets write long numbers: `="978…"`, `'978…`, `978….0`, `9,780,…` and exact `9.78…E+12`. */
export function removeSpreadsheetNotation(cell: string): string {
  const [, firstDigit, otherDigits = '', exponent] = SCIENTIFIC_NOTATION.exec(cell) ?? [];
  if (otherDigits.length === Number(exponent)) return firstDigit + otherDigits;
  if (/^\d{1,3}([,.]\d{3}){2,}$/.test(cell)) return cell.replace(/\D/g, '');
  return cell.replace(/^="(.*)"$|^'(.*)$|^(\d+)[.,]0+$/, '$1$2$3');
}

export function isRoundedCode(code: string): boolean {
  return SCIENTIFIC_NOTATION.test(code) && /[.,+]/.test(code);
}

/** Also accepts an `ISBN` prefix, and an ISBN-10 that has lost its leading zeros. */
export function parseIsbnCell(code: string): string | null {
  const digits = code.replace(/^ISBN(-1[03])?:?\s*/i, '');
  return normalizeIsbn(/^\d{6,8}[\dX]$/i.test(digits) && !/^0+$/.test(digits) ? digits.padStart(10, '0') : digits);
}

/** Returns the stored form of an EAN-13, also from a UPC-A without its leading zero or a GTIN-14 with one. */
export function parseEanCell(code: string): string | null {
  const digits = /^0?(\d{11,13})$/.exec(code.replace(/[\s-]/g, ''))?.[1];
  return digits ? normalizeBarcode(digits.padStart(13, '0')) : null;
}

/** One in eleven arbitrary ten-digit codes is a valid ISBN-10, so only a column's codes together can tell. */
export function areIsbn10Codes(tenDigitCodes: string[]): boolean {
  const validCount = tenDigitCodes.filter(normalizeIsbn).length;
  return validCount >= 3 && validCount >= 0.9 * tenDigitCodes.length;
}
