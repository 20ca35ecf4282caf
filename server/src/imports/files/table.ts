import {BadRequestError} from '../../common/errors.js';
import {IMPORT_LIMITS} from '../../domain/imports.js';

/** The header must be among this many rows at the top, which do not count towards the row limit. */
export const HEADER_SEARCH_ROW_COUNT = 30;

export interface TableRow {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  cells: string[];
}

export function isBlankRow(cells: string[]): boolean {
  return cells.every(cell => cell.trim() === '');
}

export function createRowLimitError(): BadRequestError {
  return new BadRequestError('IMPORT_TOO_MANY_ROWS', `file exceeds rowCount ${IMPORT_LIMITS.rowCount}`);
}

/** Readers call it as they go, so that an oversized file is refused before it is in memory. */
export function assertTableSize(rowCount: number, columnCount: number): void {
  if (rowCount > IMPORT_LIMITS.rowCount + HEADER_SEARCH_ROW_COUNT) throw createRowLimitError();
  if (columnCount > IMPORT_LIMITS.columnCount || rowCount * columnCount > IMPORT_LIMITS.cellCount) {
    const message = `rowCount ${rowCount} by columnCount ${columnCount} exceeds the column or cell limit`;
    throw new BadRequestError('IMPORT_TOO_MANY_COLUMNS', message);
  }
}
