import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import {isUtf8} from 'node:buffer';
import Papa from 'papaparse';
import {BadRequestError} from '../../common/errors.js';
import {assertTableSize, HEADER_SEARCH_ROW_COUNT, isBlankRow, type TableRow} from './table.js';

const DELIMITERS = ['\t', ';', ',', '|'];
const CHUNK_LENGTH = 256 * 1024;

/** Returns the number of cells that are known column names. */
type HeaderScorer = (cells: string[]) => number;

/**
 * Prefers the delimiter that reveals a known header, then the one that splits the most rows.
 * Papa's own guess is misled by a title line and by decimal commas.
 */
function chooseDelimiter(sample: string, scoreHeader: HeaderScorer): string | undefined {
  const candidates = DELIMITERS.map(delimiter => {
    const {data} = Papa.parse<string[]>(sample, {delimiter, preview: HEADER_SEARCH_ROW_COUNT});
    const splitRows = data.filter(cells => cells.length > 1);
    return {delimiter, headerScore: Math.max(0, ...splitRows.map(scoreHeader)), splitRowCount: splitRows.length};
  });
  candidates.sort((left, right) => right.headerScore - left.headerScore || right.splitRowCount - left.splitRowCount);
  return candidates[0]?.delimiter;
}

/** Returns the non-blank rows of a CSV or TSV file. It yields to the event loop between chunks. */
export function readDelimitedText(bytes: Buffer, scoreHeader: HeaderScorer): Promise<TableRow[]> {
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  if (text.includes('\0') || /^\s*(<|%PDF)/.test(text)) {
    throw new BadRequestError('IMPORT_UNREADABLE', 'file is not CSV, TSV or XLSX');
  }
  const sample = text.slice(0, CHUNK_LENGTH);
  const rows: TableRow[] = [];
  let rowNumber = 0;
  let columnCount = 0;

  function appendRows({data, errors}: Papa.ParseResult<string[]>): void {
    // A row that the chunk cuts short can have an error too. It is parsed again with the next chunk.
    const errorRowIndex = errors.find(error => (error.row ?? 0) < data.length)?.row;
    if (errorRowIndex !== undefined) {
      const details = {rowNumber: rowNumber + errorRowIndex + 1};
      throw new BadRequestError('IMPORT_UNMATCHED_QUOTE', `unmatched quote at row ${details.rowNumber}`, details);
    }
    for (const cells of data) {
      rowNumber++;
      if (isBlankRow(cells)) continue;
      rows.push({rowNumber, cells});
      columnCount = Math.max(columnCount, cells.length);
    }
    assertTableSize(rows.length, columnCount);
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter: chooseDelimiter(sample, scoreHeader),
      // Splitting at LF also reads CRLF and a mixture of the two, because cells are trimmed.
      newline: /^[^\n]*?\r(?!\n)/.test(sample) ? '\r' : '\n',
      chunkSize: CHUNK_LENGTH,
      chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        setImmediate(() => {
          try {
            appendRows(result);
            parser.resume();
          } catch (error) {
            reject(error);
          }
        });
      },
      complete: () => resolve(rows),
    });
  });
}
