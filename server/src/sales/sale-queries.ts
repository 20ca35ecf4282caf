import type {EntityManager, FindOptionsWhere} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {NotFoundError} from '../common/errors.js';
import {loadRecord} from '../common/shop-records.js';
import {Staff} from '../staff/staff.entity.js';
import {Sale} from './sale.entity.js';

/** A sale with its lines, payments and names, as `saleSchema` describes it. */
export interface SaleDetail extends Sale {
  staffName: string;
  customerName: string | null;
}

export async function findSale(manager: EntityManager, where: FindOptionsWhere<Sale>): Promise<SaleDetail | null> {
  const [sale] = await manager.find(Sale, {
    where,
    relations: {lines: true, payments: true, staff: true, customer: true},
    order: {lines: {lineIndex: 'ASC'}, payments: {sequenceNo: 'ASC'}},
  });
  if (!sale) return null;
  return Object.assign(sale, {staffName: sale.staff?.name ?? '', customerName: sale.customer?.name ?? null});
}

export async function loadSale(manager: EntityManager, shopId: string, id: string): Promise<SaleDetail> {
  const sale = await findSale(manager, {id, shopId});
  if (!sale) throw new NotFoundError('Sale', id);
  return sale;
}

/** Locks in a statement of its own, so that the load sees what the previous holder of the lock committed. */
export async function lockSale(manager: EntityManager, shopId: string, id: string): Promise<SaleDetail> {
  await manager.find(Sale, {select: {id: true}, where: {id, shopId}, lock: {mode: 'for_no_key_update'}});
  return loadSale(manager, shopId, id);
}

/** Queued cash keeps its seller, who may have been deactivated since. */
export async function loadSeller(manager: EntityManager, {shop, staff}: Actor, sellerId = staff.id): Promise<Staff> {
  return sellerId === staff.id ? staff : loadRecord(manager, Staff, shop.id, sellerId);
}
