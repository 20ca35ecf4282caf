import type {EntityManager, FindOptionsWhere} from 'typeorm';
import {NotFoundError} from '../common/errors.js';
import {WebOrder} from './web-order.entity.js';

/** Returns the order with its shop and lines. */
export async function findWebOrder(
  manager: EntityManager,
  where: FindOptionsWhere<WebOrder>,
): Promise<WebOrder | null> {
  const [order] = await manager.find(WebOrder, {
    where,
    relations: {shop: true, lines: true},
    order: {lines: {title: 'ASC'}},
  });
  return order ?? null;
}

export async function loadWebOrder(manager: EntityManager, where: {id: string; shopId?: string}): Promise<WebOrder> {
  const order = await findWebOrder(manager, where);
  if (!order) throw new NotFoundError('WebOrder', where.id);
  return order;
}

/** Locks the order until the transaction ends, then loads it. */
export async function lockWebOrder(manager: EntityManager, where: {id: string; shopId?: string}): Promise<WebOrder> {
  await manager.find(WebOrder, {select: {id: true}, where, lock: {mode: 'for_no_key_update'}});
  return loadWebOrder(manager, where);
}
