import {Unzip, UnzipInflate} from 'fflate';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import readWorkbookSheets from 'read-excel-file/node';
import {ApiError, BadRequestError} from '../../common/errors.js';
import {BYTES_PER_MEGABYTE, IMPORT_LIMITS} from '../../domain/imports.js';
import {assertTableSize, isBlankRow, type TableRow} from './table.js';

/** Deflate expands by at most about 1,000, so one slice stays below 20 MB. */
const SLICE_BYTE_COUNT = 16 * 1024;
/** The precision that a spreadsheet displays. Further digits are floating-point error. */
const SIGNIFICANT_DIGIT_COUNT = 15;
const MAX_SHEET_ROW_NUMBER = 1_048_576;
/** Matches the start tag of a row, or of a cell that has content, and captures its column and row. */
const ADDRESS_PATTERN = /<(?:\w+:)?(?:c|row)\s[^<>]*?\br=["']([A-Z]*)(\d+)["'][^<>]*(?<!\/)>/g;
const MAX_TAG_LENGTH = 200;

export function isZipArchive(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
}

function getColumnNumber(letters: string): number {
  return letters.split('').reduce((total, letter) => total * 26 + parseInt(letter, 36) - 9, 0);
}

function assertExpandedSize(byteCount: number): void {
  const {expandedWorkbookMegabytes} = IMPORT_LIMITS;
  if (byteCount > expandedWorkbookMegabytes * BYTES_PER_MEGABYTE) {
    throw new BadRequestError('IMPORT_WORKBOOK_TOO_LARGE', `workbook expands past ${expandedWorkbookMegabytes} MB`);
  }
}

/** Returns a function that takes a sheet's XML in pieces, and throws when the rectangle of its cells is too large. */
function createSheetSizeCheck(): (data: Uint8Array) => void {
  let tail = '';
  let rowCount = 0;
  let columnCount = 0;
  return data => {
    const xml = tail + Buffer.from(data).toString('latin1');
    for (const [, letters = '', digits] of xml.matchAll(ADDRESS_PATTERN)) {
      // A formatted row without cells costs little, unless its number is impossible.
      if (letters === '' && Number(digits) <= MAX_SHEET_ROW_NUMBER) continue;
      rowCount = Math.max(rowCount, Number(digits));
      columnCount = Math.max(columnCount, getColumnNumber(letters));
    }
    tail = xml.slice(-MAX_TAG_LENGTH);
    assertTableSize(rowCount, columnCount);
  };
}

/** Inflates the archive without keeping it. The workbook reader has no limits, and allocates every sheet whole. */
async function assertWorkbookSize(bytes: Buffer): Promise<void> {
  let declaredByteCount = 0;
  let inflatedByteCount = 0;
  const archive = new Unzip(entry => {
    declaredByteCount += entry.originalSize ?? 0;
    assertExpandedSize(declaredByteCount);
    const checkSheetSize = createSheetSizeCheck();
    entry.ondata = (error, data) => {
      if (error) throw error;
      inflatedByteCount += data.length;
      assertExpandedSize(inflatedByteCount);
      if (entry.name.includes('worksheets/')) checkSheetSize(data);
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTE_COUNT) {
    archive.push(bytes.subarray(offset, offset + SLICE_BYTE_COUNT), offset + SLICE_BYTE_COUNT >= bytes.length);
    await yieldToEventLoop();
  }
}

function formatCell(value: unknown): string {
  if (typeof value === 'number') return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  return typeof value === 'string' || typeof value === 'boolean' ? String(value) : '';
}

export interface Sheet {
  name: string;
  rows: TableRow[];
}

/** Returns the non-blank rows of each sheet of an XLSX file. */
export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    await assertWorkbookSize(bytes);
    const sheets = await readWorkbookSheets(bytes);
    return sheets.map(({sheet, data}) => ({
      name: sheet,
      rows: data
        .map((values, index) => ({rowNumber: index + 1, cells: values.map(formatCell)}))
        .filter(row => !isBlankRow(row.cells)),
    }));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new BadRequestError('IMPORT_UNREADABLE', `file is not a valid XLSX workbook: ${String(error)}`);
  }
}
