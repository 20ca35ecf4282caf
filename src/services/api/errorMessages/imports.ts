import {IMPORT_LIMITS} from '#domain/imports';
import {formatNumber} from '../../../utils/text';
import type {ErrorMessages} from './types';

export const importMessages: ErrorMessages = {
  IMPORT_FILE_TOO_LARGE: ({details}) =>
    `That file is larger than ${String(details.maxMegabytes)} MB. Split it and import each part.`,
  IMPORT_TOO_MANY_ROWS: `That file has more than ${formatNumber(IMPORT_LIMITS.rowCount)} rows. Split it and import each part.`,
  IMPORT_TOO_MANY_COLUMNS: 'That file has too many columns for its length. Delete the ones you don’t need.',
  IMPORT_WORKBOOK_TOO_LARGE: `That workbook unpacks to more than ${IMPORT_LIMITS.expandedWorkbookMegabytes} MB. Save the sheet you need as CSV.`,
  IMPORT_UNREADABLE: 'That file can’t be read. Save it as CSV or as an Excel workbook (.xlsx) without a password.',
  IMPORT_EMPTY: 'That file has no rows to import, only headings or nothing at all.',
  IMPORT_UNMATCHED_QUOTE: ({details}) =>
    `Row ${String(details.rowNumber)} has a quotation mark that isn’t closed where its cell ends. Correct it, or save the file as an Excel workbook.`,
  IMPORT_NAME_UNMAPPED: 'Choose the column that holds the title or name.',
  IMPORT_WRONG_STATUS: 'Someone else is running this import. Wait for it to finish.',
  ONIX_NOT_RECOGNISED: 'That isn’t an ONIX file. If it came as a ZIP, unpack it and choose the XML file inside.',
  ONIX_MALFORMED: ({details}) =>
    `That ONIX file is damaged at line ${String(details.lineNumber)}, so nothing was read. Ask its sender for another copy.`,
  ONIX_WRONG_ENCODING:
    'That ONIX file isn’t in the character encoding it declares, so nothing was read. Ask its sender for another copy.',
};
