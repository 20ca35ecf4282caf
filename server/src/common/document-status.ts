import type {EntityManager, EntityTarget} from 'typeorm';
import {hasStatus} from '../domain/ordering.js';
import {ConflictError, NotFoundError} from './errors.js';

interface Document {
  id: string;
  status: string;
}

/** Locks and returns one of the shop's orders or returns, without its relations. */
export async function lockDocument<Entity extends Document>(
  manager: EntityManager,
  entity: EntityTarget<Entity> & {name: string},
  shopId: string,
  id: string,
): Promise<Entity> {
  const document = await manager
    .createQueryBuilder(entity, 'document')
    .where({id, shopId})
    .setLock('for_no_key_update')
    .getOne();
  if (!document) throw new NotFoundError(entity.name, id);
  return document;
}

export function assertStatus(document: Document, allowedStatuses: readonly string[]): void {
  if (hasStatus(document, allowedStatuses)) return;
  const message = `status ${document.status} of ${document.id} is not one of ${allowedStatuses.join(', ')}`;
  throw new ConflictError('DOCUMENT_STATUS_CONFLICT', message, {status: document.status});
}
