import type {ColumnMapping, ImportField} from '../../domain/imports.js';
import type {TableRow} from '../files/table.js';
import {areIsbn10Codes} from './parse-codes.js';
import {detectDecimalSeparator, splitNumber, type DecimalSeparator} from './parse-numbers.js';

const NUMBER_FIELDS: ImportField[] = ['priceMinor', 'costMinor', 'onHand', 'creditLimitMinor', 'balanceMinor'];
const CODE_FIELDS: ImportField[] = ['barcode', 'sku'];

/** What only the whole file can tell about a cell. */
export interface FileProfile {
  /** Undefined when the file's numbers show no decimal separator, or both. */
  decimalSeparator: DecimalSeparator | undefined;
  /** The code fields whose ten-digit values are ISBNs. */
  isbn10Fields: ImportField[];
}

export async function buildFileProfile(
  chunks: AsyncIterable<TableRow[]>,
  mapping: ColumnMapping,
): Promise<FileProfile> {
  const separators = new Set<DecimalSeparator>();
  const codeColumns = CODE_FIELDS.map(field => ({field, tenDigitCodes: [] as string[]}));
  for await (const rows of chunks) {
    const getCells = (field: ImportField) => rows.map(row => row.cells[mapping[field] ?? -1]?.trim() ?? '');
    for (const cell of NUMBER_FIELDS.flatMap(getCells)) {
      const separator = cell && detectDecimalSeparator(splitNumber(cell)?.digits ?? '');
      if (separator) separators.add(separator);
    }
    for (const {field, tenDigitCodes} of codeColumns) {
      tenDigitCodes.push(...getCells(field).filter(cell => /^(\d-?){9}[\dX]$/i.test(cell)));
    }
  }
  return {
    decimalSeparator: separators.size === 1 ? [...separators][0] : undefined,
    isbn10Fields: codeColumns.filter(column => areIsbn10Codes(column.tenDigitCodes)).map(column => column.field),
  };
}
