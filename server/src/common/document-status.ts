import {hasStatus} from '../domain/ordering.js';
import {ConflictError} from './errors.js';

interface Document {
  id: string;
  status: string;
}

export function assertStatus(document: Document, allowedStatuses: readonly string[]): void {
  if (hasStatus(document, allowedStatuses)) return;
  const message = `status ${document.status} of ${document.id} is not one of ${allowedStatuses.join(', ')}`;
  throw new ConflictError('DOCUMENT_STATUS_CONFLICT', message, {status: document.status});
}
