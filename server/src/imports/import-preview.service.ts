import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {BadRequestError} from '../common/errors.js';
import {lockRecord} from '../common/shop-records.js';
import {hasNameColumn, IMPORT_FIELDS, type ImportField} from '../domain/imports.js';
import type {TableRow} from './files/table.js';
import {ImportChunk} from './import-chunk.entity.js';
import {ImportJob} from './import-job.entity.js';
import {assertImportStatus} from './import-status.js';
import {ImportRow} from './import-row.entity.js';
import type {PreviewImportBody} from './imports.schemas.js';
import {RecordImporters} from './record-importers.js';
import {RowPlanner, type PlannedRow} from './row-planner.js';
import {FileLayout} from './rows/file-layout.js';
import {buildFileProfile} from './rows/file-profile.js';
import {getCurrencySymbol} from './rows/parse-numbers.js';

async function* readChunks(manager: EntityManager, jobId: string): AsyncGenerator<TableRow[]> {
  for (let chunkIndex = 0; ; chunkIndex++) {
    const chunk = await manager.findOneBy(ImportChunk, {jobId, chunkIndex});
    if (!chunk) return;
    yield chunk.rows;
  }
}

async function insertRows(manager: EntityManager, jobId: string, rows: PlannedRow[]): Promise<void> {
  await manager.query(
    `INSERT INTO import_row (job_id, row_number, outcome, record_id, record, changes, problems, cells)
     SELECT $1, input.* FROM jsonb_to_recordset($2) AS input
       ("rowNumber" int, outcome text, "recordId" uuid, record jsonb, changes jsonb, problems jsonb, cells jsonb)`,
    [jobId, JSON.stringify(rows)],
  );
}

function assertValidMapping({kind, mapping, headers}: ImportJob): void {
  const fields: readonly ImportField[] = IMPORT_FIELDS[kind];
  for (const [field, index] of Object.entries(mapping)) {
    if (!fields.includes(field as ImportField) || index >= headers.length) {
      const message = `mapping.${field} ${index} is not a field of ${kind} with a column index below ${headers.length}`;
      throw new BadRequestError('VALIDATION_FAILED', message, {field: `mapping.${field}`});
    }
  }
  if (!hasNameColumn(kind, mapping))
    throw new BadRequestError('IMPORT_NAME_UNMAPPED', 'mapping has no title or name field');
}

@Injectable()
export class ImportPreviewService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly importers: RecordImporters,
  ) {}

  /** Validates the whole file and stores each row's outcome. It changes no title or customer. */
  previewImport({shop}: Actor, id: string, body: PreviewImportBody): Promise<ImportJob> {
    return this.dataSource.transaction(async manager => {
      const job = await lockRecord(manager, ImportJob, shop.id, id);
      assertImportStatus(job, ['uploaded', 'previewed']);
      Object.assign(job, body, {createCount: 0, updateCount: 0, unchangedCount: 0, refusedCount: 0, noticeCount: 0});
      assertValidMapping(job);

      await manager.delete(ImportRow, {jobId: id});
      const planner = await this.createPlanner(manager, job, shop.currency);
      for await (const rows of readChunks(manager, id)) {
        const plannedRows = await planner.planRows(rows);
        await insertRows(manager, id, plannedRows);
        for (const {outcome, problems} of plannedRows) {
          job[`${outcome}Count`]++;
          if (outcome !== 'refused' && problems.length > 0) job.noticeCount++;
        }
      }
      // Without statistics on the new rows, every batch would read and sort all that remain.
      await manager.query('ANALYZE import_row (job_id, row_number, outcome)');
      job.status = 'previewed';
      return manager.save(job);
    });
  }

  private async createPlanner(manager: EntityManager, job: ImportJob, currency: string): Promise<RowPlanner> {
    const importer = this.importers[job.kind];
    return new RowPlanner({
      importer,
      updatesExisting: job.updatesExisting,
      findRecords: rows => importer.findRecords(manager, job.shopId, rows),
      context: {
        layout: new FileLayout(job),
        profile: await buildFileProfile(readChunks(manager, job.id), job.mapping),
        currency,
        currencySymbol: getCurrencySymbol(currency),
        allowsMissingPrice: job.allowsMissingPrice,
      },
    });
  }
}
