import {Buffer} from 'buffer';
import Papa from 'papaparse';
import {CSV_FORMULA_PATTERN} from '#domain/csv';
import type {GeneratedFile} from '../../platform/Files';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Downloaded `text` has lost its byte order mark on some platforms and not on others. */
export function createCsvFileFromText(name: string, text: string): GeneratedFile {
  const bytes = Buffer.from(text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text);
  return {name, mimeType: 'text/csv', bytes};
}

/** Creates a CSV file whose text cells stay text in a spreadsheet. Format amounts with `formatDecimal`. */
export function createCsvFile(name: string, header: string[], rows: (string | number | null)[][]): GeneratedFile {
  return createCsvFileFromText(name, Papa.unparse([header, ...rows], {escapeFormulae: CSV_FORMULA_PATTERN}));
}
