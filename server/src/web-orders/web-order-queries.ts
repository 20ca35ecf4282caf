import moment from 'moment-timezone';
import type {EntityManager, FindOptionsWhere} from 'typeorm';
import {NotFoundError} from '../common/errors.js';
import {loadWebsiteSettings} from '../website/website-settings.entity.js';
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

/** The last day of the collection period counts until local midnight. */
export async function calculateCollectBy(manager: EntityManager, {shop}: WebOrder): Promise<Date> {
  const {collectionDays} = await loadWebsiteSettings(manager, shop.id);
  return moment.tz(shop.timeZone).add(collectionDays, 'days').endOf('day').toDate();
}
