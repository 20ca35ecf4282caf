// JavaScript, because a worker thread loads this file directly, also when the tests run the uncompiled sources.
import {parentPort, workerData} from 'node:worker_threads';
import readWorkbookSheets from 'read-excel-file/node';

/** The precision that a spreadsheet displays. Further digits are floating-point error. */
const SIGNIFICANT_DIGIT_COUNT = 15;

/** @param {unknown} value */
function formatCell(value) {
  if (typeof value === 'number') return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  return typeof value === 'string' || typeof value === 'boolean' ? String(value) : '';
}

const sheets = await readWorkbookSheets(Buffer.from(workerData));
parentPort?.postMessage(sheets.map(({sheet, data}) => ({name: sheet, cells: data.map(row => row.map(formatCell))})));
