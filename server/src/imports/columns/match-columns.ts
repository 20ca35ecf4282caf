import {IMPORT_FIELDS, type ColumnMapping, type ImportField, type ImportKind} from '../../domain/imports.js';
import {tokenizeText} from '../../domain/search.js';
import type {TableRow} from '../files/table.js';
import {parseIsbnCell, removeSpreadsheetNotation} from '../rows/parse-codes.js';
import {IMPORT_SOURCES, PLAIN_COLUMNS, type ImportSource} from './import-sources.js';

const MAX_HEADER_LENGTH = 200;
/** Fields for which people add a column of their own to another system's export. */
const BOOK_FIELDS: ImportField[] = ['author', 'isbn', 'publisher', 'format'];

/** Drops case, spacing, punctuation and a currency code in brackets. */
function normalizeHeader(header: string): string {
  const name = header.slice(0, MAX_HEADER_LENGTH).replace(/\([a-z]{3}\)\s*$/i, '');
  return tokenizeText(name.replace('%', ' percent')).join('');
}

function listKnownHeaders(kind: ImportKind): Set<string> {
  const columnSets = [PLAIN_COLUMNS, ...IMPORT_SOURCES.map(source => source.columns)];
  const names = columnSets.flatMap(columns => IMPORT_FIELDS[kind].flatMap(field => columns[field] ?? []));
  return new Set(names.map(normalizeHeader));
}

const KNOWN_HEADERS = {titles: listKnownHeaders('titles'), customers: listKnownHeaders('customers')};

export function countKnownHeaders(kind: ImportKind, cells: string[]): number {
  return new Set(cells.map(normalizeHeader).filter(header => KNOWN_HEADERS[kind].has(header))).size;
}

/** Returns the indexes of the columns that have one of `names`, in the order of `names`. */
export function findColumnIndexes(headers: string[], names: string[] = []): number[] {
  const normalizedHeaders = headers.map(normalizeHeader);
  return names.flatMap(name => {
    const expected = normalizeHeader(name);
    const isMatch = (header: string) => (name.endsWith('*') ? header.startsWith(expected) : header === expected);
    return normalizedHeaders.flatMap((header, index) => (isMatch(header) ? [index] : []));
  });
}

export function detectSource(kind: ImportKind, headers: string[]): ImportSource | undefined {
  if (kind !== 'titles') return undefined;
  return IMPORT_SOURCES.find(({signature}) => signature.every(name => findColumnIndexes(headers, [name]).length > 0));
}

/** Of several candidates, an ISBN comes from the column with the most valid ones, and the rest from the first in use. */
function chooseColumn(field: ImportField, indexes: number[], sampleRows: TableRow[]): number | undefined {
  const getCells = (index: number) => sampleRows.map(row => row.cells[index]?.trim() ?? '');
  if (field !== 'isbn') return indexes.find(index => getCells(index).some(Boolean)) ?? indexes[0];
  const countIsbns = (index: number) => getCells(index).map(removeSpreadsheetNotation).filter(parseIsbnCell).length;
  return indexes.toSorted((left, right) => countIsbns(right) - countIsbns(left))[0];
}

export function matchColumns(
  kind: ImportKind,
  source: ImportSource | undefined,
  headers: string[],
  sampleRows: TableRow[],
): ColumnMapping {
  const mapping: ColumnMapping = {};
  for (const field of IMPORT_FIELDS[kind]) {
    const acceptsPlainName = !source || BOOK_FIELDS.includes(field);
    const names = [...(acceptsPlainName ? (PLAIN_COLUMNS[field] ?? []) : []), ...(source?.columns[field] ?? [])];
    const index = chooseColumn(field, findColumnIndexes(headers, names), sampleRows);
    if (index !== undefined) mapping[field] = index;
  }
  return mapping;
}
