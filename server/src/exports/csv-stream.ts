import {applyDecorators, StreamableFile} from '@nestjs/common';
import {ApiBearerAuth, ApiOperation, ApiResponse} from '@nestjs/swagger';
import {Readable} from 'node:stream';
import Papa from 'papaparse';
import type {DataSource} from 'typeorm';
import {Access} from '../common/endpoint.decorator.js';
import {CSV_FORMULA_PATTERN} from '../domain/csv.js';
import type {Permission} from '../domain/permissions.js';

const FETCH_SIZE = 1000;
const BYTE_ORDER_MARK = '\uFEFF';
/** Text that looks escaped already gets another apostrophe, so that `unescapeFormula` restores it. */
const ESCAPED_FORMULA_PATTERN = /^'+[=+\-@\t\r]/;
const ESCAPE_PATTERN = new RegExp(`${CSV_FORMULA_PATTERN.source}|${ESCAPED_FORMULA_PATTERN.source}`);

export type CsvCell = string | number | null;

export interface CsvQuery<Row> {
  fileName: string;
  header: string[];
  sql: string;
  parameters: unknown[];
  formatRow: (row: Row) => CsvCell[];
}

export function unescapeFormula(cell: string): string {
  return ESCAPED_FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

function formatLines(rows: CsvCell[][]): string {
  return `${Papa.unparse(rows, {escapeFormulae: ESCAPE_PATTERN})}\r\n`;
}

async function* generateCsv<Row>(dataSource: DataSource, query: CsvQuery<Row>): AsyncGenerator<string> {
  const queryRunner = dataSource.createQueryRunner();
  const {manager} = queryRunner;
  try {
    await queryRunner.startTransaction();
    // A client that stops reading must not keep a pooled connection.
    await manager.query("SET LOCAL idle_in_transaction_session_timeout = '60s'");
    await manager.query(`DECLARE csv_cursor NO SCROLL CURSOR FOR ${query.sql}`, query.parameters);
    yield BYTE_ORDER_MARK + formatLines([query.header]);
    const fetchRows = () => manager.query<Row[]>(`FETCH ${FETCH_SIZE} FROM csv_cursor`);
    for (let rows = await fetchRows(); rows.length > 0; rows = await fetchRows()) {
      yield formatLines(rows.map(query.formatRow));
    }
  } finally {
    if (queryRunner.isTransactionActive && !queryRunner.isReleased) await queryRunner.rollbackTransaction();
    await queryRunner.release();
  }
}

/** Streams a query's rows from one snapshot, in constant memory, as CSV that a spreadsheet does not evaluate. */
export function streamCsv<Row>(dataSource: DataSource, query: CsvQuery<Row>): StreamableFile {
  return new StreamableFile(Readable.from(generateCsv(dataSource, query), {objectMode: false}), {
    type: 'text/csv; charset=utf-8',
    disposition: `attachment; filename="${query.fileName}"`,
  });
}

/** Declares a route that returns the result of `streamCsv`. */
export function CsvEndpoint({summary, access}: {summary: string; access: Permission}): MethodDecorator {
  return applyDecorators(
    Access(access),
    ApiOperation({summary}),
    ApiResponse({status: 200, description: summary, content: {'text/csv': {schema: {type: 'string'}}}}),
    ApiBearerAuth(),
  );
}
