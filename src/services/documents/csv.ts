import {Buffer} from 'buffer';
import Papa from 'papaparse';
import {CSV_FORMULA_PATTERN} from '#domain/csv';
import type {GeneratedFile} from '../../platform/Files';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Creates a CSV file whose text cells stay text in a spreadsheet. Format amounts with `formatDecimal`. */
export function createCsvFile(name: string, header: string[], rows: (string | number | null)[][]): GeneratedFile {
  const text = Papa.unparse([header, ...rows], {escapeFormulae: CSV_FORMULA_PATTERN});
  return {name, mimeType: 'text/csv', bytes: Buffer.from(BYTE_ORDER_MARK + text)};
}
