import {Injectable, type StreamableFile} from '@nestjs/common';
import {Cron, CronExpression} from '@nestjs/schedule';
import moment from 'moment';
import {DataSource, LessThan, Not, type EntityManager} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import type {TemporaryFile} from '../common/file-upload.js';
import {truncateText} from '../common/plain-text.js';
import {loadPage, type Page} from '../common/pagination.js';
import {loadRecord, lockRecord} from '../common/shop-records.js';
import {formatProblem} from '../domain/import-problems.js';
import type {ImportKind} from '../domain/imports.js';
import {streamCsv, unescapeFormula} from '../exports/csv-stream.js';
import {LiveUpdatesGateway} from '../live-updates/live-updates.gateway.js';
import {detectSource, matchColumns} from './columns/match-columns.js';
import {readTable, type Table} from './files/read-table.js';
import {ImportChunk} from './import-chunk.entity.js';
import {ImportJob} from './import-job.entity.js';
import {assertImportStatus} from './import-status.js';
import {ImportRow} from './import-row.entity.js';
import {ImportRunnerService} from './import-runner.service.js';
import type {ListImportRowsQuery} from './imports.schemas.js';
import {TAGS_BY_KIND} from './record-importers.js';

const CHUNK_ROW_COUNT = 500;
const SAMPLE_ROW_COUNT = 2000;
const MAX_SAMPLE_LENGTH = 80;
const RETENTION_DAYS = 7;

function describeTable(kind: ImportKind, {sheetName, headers, rows}: Table) {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const source = detectSource(kind, headers);
  const mapping = matchColumns(kind, source, headers, sampleRows);
  const getSample = (index: number) => sampleRows.find(row => row.cells[index]?.trim())?.cells[index] ?? '';
  const endsInDelimiter = sampleRows.every(row => row.cells.length > headers.length);
  return {
    sheetName,
    headers,
    mapping,
    sourceName: source?.name ?? '',
    samples: headers.map((_, index) => truncateText(getSample(index), MAX_SAMPLE_LENGTH)),
    columnCount: endsInDelimiter ? Math.min(...sampleRows.map(row => row.cells.length)) : headers.length,
    rowCount: rows.length,
  };
}

@Injectable()
export class ImportsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly runner: ImportRunnerService,
    private readonly liveUpdates: LiveUpdatesGateway,
  ) {}

  async listImports({shop}: Actor): Promise<Page<ImportJob>> {
    return {items: await this.dataSource.manager.findBy(ImportJob, {shopId: shop.id}), nextCursor: null};
  }

  private getImport({shop}: Actor, id: string): Promise<ImportJob> {
    return loadRecord(this.dataSource.manager, ImportJob, shop.id, id);
  }

  /** Stores the file's rows with a suggested mapping, in place of the shop's previous import of `kind`. */
  async createImport({shop, staff}: Actor, kind: ImportKind, file: TemporaryFile): Promise<ImportJob> {
    const table = await readTable(kind, file.path);
    return this.dataSource.transaction(async manager => {
      await this.deletePreviousImport(manager, shop.id, kind);
      const fields = {shopId: shop.id, staffId: staff.id, kind, fileName: file.originalname};
      const job = await manager.save(manager.create(ImportJob, {...fields, ...describeTable(kind, table)}));
      for (let chunkIndex = 0; chunkIndex * CHUNK_ROW_COUNT < table.rows.length; chunkIndex++) {
        const rows = table.rows.slice(chunkIndex * CHUNK_ROW_COUNT, (chunkIndex + 1) * CHUNK_ROW_COUNT);
        await manager.insert(ImportChunk, {jobId: job.id, chunkIndex, rows});
      }
      return job;
    });
  }

  async listRows(actor: Actor, id: string, {filter, ...pageQuery}: ListImportRowsQuery): Promise<Page<ImportRow>> {
    await this.getImport(actor, id);
    const builder = this.dataSource.manager
      .createQueryBuilder(ImportRow, 'row')
      .where({jobId: id})
      .andWhere(filter === 'notice' ? "outcome <> 'refused' AND problems <> '[]'" : {outcome: filter});
    return loadPage(builder, pageQuery, {keys: ['rowNumber'], direction: 'ASC'});
  }

  /** Starts a previewed import or resumes a failed one. A repeated request changes nothing. */
  async startImport({shop, staff}: Actor, id: string): Promise<ImportJob> {
    const startedJob = await this.dataSource.transaction(async manager => {
      const job = await lockRecord(manager, ImportJob, shop.id, id);
      if (job.status === 'importing' || job.status === 'completed') return job;
      assertImportStatus(job, ['previewed', 'failed']);
      await manager.delete(ImportChunk, {jobId: id});
      return manager.save(Object.assign(job, {status: 'importing', staffId: staff.id, failureCount: 0}));
    });
    this.runner.scheduleRun();
    return startedJob;
  }

  /** Also stops an import in progress. The batches that it has written remain. */
  async deleteImport({shop}: Actor, id: string): Promise<void> {
    const job = await this.dataSource.transaction(async manager =>
      manager.remove(await lockRecord(manager, ImportJob, shop.id, id)),
    );
    if (job.status === 'importing') this.liveUpdates.publishChange(shop.id, TAGS_BY_KIND[job.kind]);
  }

  /** The file keeps the original columns, so it can be corrected and imported. */
  async exportRefusedRows(actor: Actor, id: string): Promise<StreamableFile> {
    const {headers} = await this.getImport(actor, id);
    return streamCsv<Pick<ImportRow, 'rowNumber' | 'problems' | 'cells'>>(this.dataSource, {
      fileName: 'refused-rows.csv',
      header: ['Row', 'Why it was refused', ...headers],
      sql: `SELECT row_number AS "rowNumber", problems, cells FROM import_row
            WHERE job_id = $1 AND outcome = 'refused' ORDER BY row_number`,
      parameters: [id],
      formatRow: ({rowNumber, problems, cells}) => [
        rowNumber,
        problems.map(formatProblem).join(' '),
        ...cells.map(cell => unescapeFormula(cell.trim())),
      ],
    });
  }

  /** An import holds a copy of customers' details, which must not outlive its use. */
  @Cron(CronExpression.EVERY_HOUR)
  async deleteExpiredImports(): Promise<void> {
    const createdAt = LessThan(moment().subtract(RETENTION_DAYS, 'days').toDate());
    await this.dataSource.manager.delete(ImportJob, {createdAt, status: Not('importing')});
  }

  private async deletePreviousImport(manager: EntityManager, shopId: string, kind: ImportKind): Promise<void> {
    // Serialises simultaneous uploads, which may have no row to lock.
    await manager.query('SELECT pg_advisory_xact_lock(hashtext($1))', [`import:${shopId}:${kind}`]);
    const job = await manager.findOne(ImportJob, {where: {shopId, kind}, lock: {mode: 'pessimistic_write'}});
    if (!job) return;
    assertImportStatus(job, ['uploaded', 'previewed', 'failed', 'completed']);
    await manager.remove(job);
  }
}
