import {Unzip, UnzipInflate, unzipSync} from 'fflate';
import {once} from 'node:events';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {Worker} from 'node:worker_threads';
import {ApiError, BadRequestError} from '../../common/errors.js';
import {IMPORT_LIMITS} from '../../domain/imports.js';
import {BYTES_PER_MEGABYTE} from '../../domain/limits.js';
import {assertTableSize, isBlankRow, type TableRow} from './table.js';

/** Deflate expands by at most about 1,000, so one slice stays below 5 MB. */
const SLICE_BYTE_COUNT = 4 * 1024;
const MAX_SHEET_ROW_NUMBER = 1_048_576;
/** Matches the start tag of a row, or of a cell that has content, and captures its column and row. */
const ADDRESS_PATTERN = /<(?:\w+:)?(?:c|row)\s[^<>]*?\br=["']([A-Z]*)(\d+)["'][^<>]*(?<!\/)>/g;
const MAX_TAG_LENGTH = 200;

interface ParsedSheet {
  name: string;
  cells: string[][];
}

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

/** Reads only the archive's directory, which refuses most oversized workbooks at once. */
function assertListedSize(bytes: Buffer): void {
  let byteCount = 0;
  unzipSync(bytes, {
    filter(entry) {
      byteCount += entry.originalSize;
      assertExpandedSize(byteCount);
      return false;
    },
  });
}

/** Inflates the archive without keeping it. The workbook reader has no limits, and allocates every sheet whole. */
async function assertInflatedSize(bytes: Buffer): Promise<void> {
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

/** The workbook reader is synchronous, and would stall every request for seconds on a large file. */
async function parseInWorker(bytes: Buffer): Promise<ParsedSheet[]> {
  const worker = new Worker(new URL('./workbook-worker.js', import.meta.url), {workerData: bytes});
  const [sheets] = (await once(worker, 'message')) as [ParsedSheet[]];
  return sheets;
}

export interface Sheet {
  name: string;
  rows: TableRow[];
}

/** Returns the non-blank rows of each sheet of an XLSX file. */
export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    assertListedSize(bytes);
    await assertInflatedSize(bytes);
    const sheets = await parseInWorker(bytes);
    return sheets.map(sheet => ({
      name: sheet.name,
      rows: sheet.cells.map((cells, index) => ({rowNumber: index + 1, cells})).filter(row => !isBlankRow(row.cells)),
    }));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new BadRequestError('IMPORT_UNREADABLE', `file is not a valid XLSX workbook: ${String(error)}`);
  }
}
