import {Injectable, Logger, type OnModuleDestroy} from '@nestjs/common';
import {Cron, CronExpression} from '@nestjs/schedule';
import {DataSource, In, MoreThan, type EntityManager} from 'typeorm';
import type {RowProblem} from '../domain/import-problems.js';
import {LiveUpdatesGateway} from '../live-updates/live-updates.gateway.js';
import {Shop} from '../shops/shop.entity.js';
import {Staff} from '../staff/staff.entity.js';
import {ImportJob} from './import-job.entity.js';
import {ImportRow} from './import-row.entity.js';
import {indexRecordsByKey, type RecordWrite} from './record-importer.js';
import {RecordImporters, TAGS_BY_KIND} from './record-importers.js';

/** A sale waits for at most one batch, which holds the shop's counter lock. */
const BATCH_SIZE = 250;
const MAX_FAILURE_COUNT = 5;
/** Every till reloads its lists on a published change, so a long import publishes only this often. */
const PUBLISH_INTERVAL_MS = 5000;

function convertRowToWrite({recordId, record, changes}: ImportRow): RecordWrite {
  return {recordId, values: recordId ? Object.fromEntries(changes.map(({field, to}) => [field, to])) : record};
}

/** Writes started imports. A batch commits together with the job's position, so any instance can continue any job. */
@Injectable()
export class ImportRunnerService implements OnModuleDestroy {
  private readonly logger = new Logger(ImportRunnerService.name);
  private isStopping = false;
  private currentRun: Promise<void> | undefined;

  constructor(
    private readonly dataSource: DataSource,
    private readonly importers: RecordImporters,
    private readonly liveUpdates: LiveUpdatesGateway,
  ) {}

  async onModuleDestroy(): Promise<void> {
    this.isStopping = true;
    await this.currentRun;
  }

  /** Starts writing in the background, unless this instance is already doing so. */
  @Cron(CronExpression.EVERY_SECOND)
  scheduleRun(): void {
    if (this.isStopping) return;
    this.currentRun ??= this.runStartedJobs()
      .catch((error: unknown) => this.logger.error(error))
      .finally(() => (this.currentRun = undefined));
  }

  private async runStartedJobs(): Promise<void> {
    for (const job of await this.dataSource.manager.findBy(ImportJob, {status: 'importing'})) {
      await this.runJob(job).catch((error: unknown) => this.recordFailure(job, error));
    }
  }

  private async runJob({id, shopId, kind}: ImportJob): Promise<void> {
    let publishTime = Date.now();
    while (!this.isStopping) {
      const job = await this.dataSource.transaction(manager => this.writeNextBatch(manager, id));
      if (!job) return;
      if (job.status === 'completed' || Date.now() - publishTime > PUBLISH_INTERVAL_MS) {
        this.liveUpdates.publishChange(shopId, TAGS_BY_KIND[kind]);
        publishTime = Date.now();
      }
    }
  }

  /** Returns null when the job is not importing, or another transaction has it. */
  private async writeNextBatch(manager: EntityManager, jobId: string): Promise<ImportJob | null> {
    const job = await manager.findOne(ImportJob, {
      where: {id: jobId, status: 'importing'},
      lock: {mode: 'for_no_key_update', onLocked: 'skip_locked'},
    });
    if (!job) return null;
    const rows = await manager.find(ImportRow, {
      where: {jobId, rowNumber: MoreThan(job.lastWrittenRowNumber), outcome: In(['create', 'update'])},
      order: {rowNumber: 'ASC'},
      take: BATCH_SIZE,
    });

    const staleRows = await this.findStaleRows(manager, job, rows);
    for (const row of staleRows) await this.refuseStaleRow(manager, job, row);
    const writes = rows.filter(row => !staleRows.includes(row)).map(convertRowToWrite);
    if (writes.length > 0) {
      const shop = await manager.findOneByOrFail(Shop, {id: job.shopId});
      const staff = await manager.findOneByOrFail(Staff, {id: job.staffId});
      await this.importers[job.kind].writeRecords(manager, {shop, staff}, writes);
    }

    job.writtenCount += writes.length;
    job.lastWrittenRowNumber = rows.at(-1)?.rowNumber ?? job.lastWrittenRowNumber;
    job.failureCount = 0;
    if (rows.length < BATCH_SIZE) job.status = 'completed';
    return manager.save(job);
  }

  /** Returns the rows whose code or e-mail address has been given to another record since the preview. */
  private async findStaleRows(manager: EntityManager, job: ImportJob, rows: ImportRow[]): Promise<ImportRow[]> {
    const importer = this.importers[job.kind];
    const getUniqueKeys = (row: ImportRow) => importer.getKeys(row.record).filter(key => key.uniqueField);
    const keyedRows = rows.filter(row => getUniqueKeys(row).length > 0);
    const records = await importer.findRecords(
      manager,
      job.shopId,
      keyedRows.map(row => row.record),
    );
    const recordsByKey = indexRecordsByKey(importer, records);
    return keyedRows.filter(row =>
      getUniqueKeys(row).some(key => recordsByKey.get(key.value)?.every(record => record.id !== row.recordId)),
    );
  }

  private async refuseStaleRow(manager: EntityManager, job: ImportJob, row: ImportRow): Promise<void> {
    const problems: RowProblem[] = [{code: 'CHANGED_MEANWHILE', column: '', value: '', detail: ''}];
    await manager.update(ImportRow, {jobId: job.id, rowNumber: row.rowNumber}, {outcome: 'refused', problems});
    job[`${row.outcome}Count`]--;
    job.refusedCount++;
    if (row.problems.length > 0) job.noticeCount--;
  }

  private async recordFailure({id, shopId, kind}: ImportJob, error: unknown): Promise<void> {
    this.logger.warn(`A batch of ImportJob ${id} failed: ${String(error)}`);
    await this.dataSource.query(
      `UPDATE import_job
       SET failure_count = failure_count + 1, status = CASE WHEN failure_count + 1 >= $2 THEN 'failed' ELSE status END
       WHERE id = $1 AND status = 'importing'`,
      [id, MAX_FAILURE_COUNT],
    );
    this.liveUpdates.publishChange(shopId, TAGS_BY_KIND[kind]);
  }
}
