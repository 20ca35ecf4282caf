import type {EntityManager} from 'typeorm';
import {ConflictError, NotFoundError} from '../common/errors.js';
import type {ImportStatus} from '../domain/imports.js';
import {ImportJob} from './import-job.entity.js';

export async function lockImportJob(manager: EntityManager, shopId: string, id: string): Promise<ImportJob> {
  const job = await manager.findOne(ImportJob, {where: {id, shopId}, lock: {mode: 'for_no_key_update'}});
  if (!job) throw new NotFoundError('ImportJob', id);
  return job;
}

export function assertStatus({id, status}: ImportJob, expectedStatuses: ImportStatus[]): void {
  if (expectedStatuses.includes(status)) return;
  const message = `ImportJob ${id} has status ${status}; expected ${expectedStatuses.join(' or ')}`;
  throw new ConflictError('IMPORT_WRONG_STATUS', message, {status});
}
