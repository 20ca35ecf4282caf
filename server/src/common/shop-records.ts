import {Any, type EntityManager, type ObjectType} from 'typeorm';
import {NotFoundError} from './errors.js';

interface ShopRecord {
  id: string;
  shopId: string;
}

/** Returns one of the shop's rows, without its relations. Throws a 404 for an unknown `id` or another shop's. */
export async function loadRecord<Entity extends ShopRecord>(
  manager: EntityManager,
  entity: ObjectType<Entity>,
  shopId: string,
  id: string,
): Promise<Entity> {
  const record = await manager.createQueryBuilder(entity, 'record').where({id, shopId}).getOne();
  if (!record) throw new NotFoundError(entity.name, id);
  return record;
}

/** Like `loadRecord`, and locks the row until the transaction ends. */
export async function lockRecord<Entity extends ShopRecord>(
  manager: EntityManager,
  entity: ObjectType<Entity>,
  shopId: string,
  id: string,
): Promise<Entity> {
  const record = await manager
    .createQueryBuilder(entity, 'record')
    .where({id, shopId})
    .setLock('for_no_key_update')
    .getOne();
  if (!record) throw new NotFoundError(entity.name, id);
  return record;
}

/** Throws a 404 unless each of `ids` is one of the shop's rows. */
export async function assertRecordsExist(
  manager: EntityManager,
  entity: ObjectType<ShopRecord>,
  shopId: string,
  ids: string[],
): Promise<void> {
  const records = await manager.find(entity, {select: {id: true}, where: {shopId, id: Any(ids)}});
  const knownIds = new Set(records.map(record => record.id));
  const unknownId = ids.find(id => !knownIds.has(id));
  if (unknownId) throw new NotFoundError(entity.name, unknownId);
}
