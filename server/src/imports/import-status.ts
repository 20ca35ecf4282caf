import {ConflictError} from '../common/errors.js';
import type {ImportStatus} from '../domain/imports.js';
import type {ImportJob} from './import-job.entity.js';

export function assertImportStatus({id, status}: ImportJob, expectedStatuses: ImportStatus[]): void {
  if (expectedStatuses.includes(status)) return;
  const message = `ImportJob ${id} has status ${status}; expected ${expectedStatuses.join(' or ')}`;
  throw new ConflictError('IMPORT_WRONG_STATUS', message, {status});
}
