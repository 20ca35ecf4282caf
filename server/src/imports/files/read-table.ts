import {readFile} from 'node:fs/promises';
import {BadRequestError} from '../../common/errors.js';
import {IMPORT_LIMITS, type ImportKind} from '../../domain/imports.js';
import {countKnownHeaders} from '../columns/match-columns.js';
import {readDelimitedText} from './read-delimited-text.js';
import {isZipArchive, readWorkbook, type Sheet} from './read-workbook.js';
import {createRowLimitError, HEADER_SEARCH_ROW_COUNT, type TableRow} from './table.js';

export interface Table {
  /** Blank unless the sheet was chosen from several. */
  sheetName: string;
  headers: string[];
  rows: TableRow[];
}

function countFilledCells(row: TableRow): number {
  return row.cells.filter(cell => cell.trim() !== '').length;
}

/** Returns the top row with the most known column names, or else the first that is too wide to be a title line. */
function findFirstTableRow(kind: ImportKind, rows: TableRow[]): {index: number; headerScore: number} {
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const scores = topRows.map(row => countKnownHeaders(kind, row.cells));
  const headerScore = Math.max(0, ...scores);
  if (headerScore > 1) return {index: scores.indexOf(headerScore), headerScore};
  const maxWidth = Math.max(...topRows.map(countFilledCells));
  const index = topRows.findIndex(row => countFilledCells(row) > maxWidth / 2);
  return {index, headerScore: scores[index] ?? 0};
}

function looksLikeData(cells: string[]): boolean {
  return cells.some(cell => /@|^\P{L}*\d\P{L}*$/u.test(cell));
}

function convertSheetToTable(kind: ImportKind, {name, rows}: Sheet): Table & {headerScore: number} {
  const {index, headerScore} = findFirstTableRow(kind, rows);
  const firstCells = rows[index]?.cells ?? [];
  const hasHeader = headerScore > 1 || !looksLikeData(firstCells);
  const isRepeatedHeader = (row: TableRow) => hasHeader && firstCells.every((cell, i) => cell === row.cells[i]);
  return {
    sheetName: name,
    headerScore,
    headers: firstCells.map((cell, columnIndex) => (hasHeader && cell.trim()) || `Column ${columnIndex + 1}`),
    rows: rows.slice(index).filter(row => !isRepeatedHeader(row)),
  };
}

/** Reads an uploaded file. Of several sheets it takes the one with the most known column names. */
export async function readTable(kind: ImportKind, path: string): Promise<Table> {
  const bytes = await readFile(path);
  const sheets = isZipArchive(bytes)
    ? await readWorkbook(bytes)
    : [{name: '', rows: await readDelimitedText(bytes, cells => countKnownHeaders(kind, cells))}];
  const tables = sheets.map(sheet => convertSheetToTable(kind, sheet)).filter(table => table.rows.length > 0);
  const [table] = tables.toSorted((left, right) => right.headerScore - left.headerScore);

  if (!table) throw new BadRequestError('IMPORT_EMPTY', 'file has no rows below its header');
  if (table.rows.length > IMPORT_LIMITS.rowCount) throw createRowLimitError();
  return {...table, sheetName: tables.length > 1 ? table.sheetName : ''};
}
