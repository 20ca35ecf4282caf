import type {EntityManager, SelectQueryBuilder} from 'typeorm';
import {Delivery} from './delivery.entity.js';
import {PurchaseOrderLine} from './purchase-order-line.entity.js';
import {PurchaseOrder} from './purchase-order.entity.js';

/** Selects the shop's orders with their supplier and line totals. */
export function selectOrderSummaries(manager: EntityManager, shopId: string): SelectQueryBuilder<PurchaseOrder> {
  return manager
    .createQueryBuilder(PurchaseOrder, 'po')
    .addSelect(['po.qtyOrdered', 'po.qtyReceived', 'po.qtyOutstanding', 'po.total'])
    .innerJoinAndSelect('po.supplier', 'supplier')
    .where({shopId});
}

export async function findOrderDetail(
  manager: EntityManager,
  shopId: string,
  id: string,
): Promise<PurchaseOrder | null> {
  const order = await selectOrderSummaries(manager, shopId).andWhere({id}).getOne();
  if (!order) return null;
  order.lines = await manager.find(PurchaseOrderLine, {
    where: {poId: id},
    relations: {title: true},
    order: {title: {sortTitle: 'ASC', id: 'ASC'}},
  });
  order.deliveries = await manager.find(Delivery, {
    where: {purchaseOrderId: id},
    relations: {staff: true},
    order: {at: 'ASC'},
  });
  return order;
}

type LineValues = Pick<PurchaseOrderLine, 'titleId' | 'qtyOrdered' | 'qtyReceived' | 'unitCost'>;

/** Inserts or replaces `lines` in one statement. The order must be locked. */
export async function upsertOrderLines(manager: EntityManager, orderId: string, lines: LineValues[]): Promise<void> {
  await manager.query(
    `INSERT INTO purchase_order_line (purchase_order_id, title_id, qty_ordered, qty_received, unit_cost)
     SELECT $1, * FROM jsonb_to_recordset($2) AS line ("titleId" uuid, "qtyOrdered" int, "qtyReceived" int, "unitCost" int)
     ON CONFLICT (purchase_order_id, title_id) DO UPDATE
     SET qty_ordered = excluded.qty_ordered, qty_received = excluded.qty_received, unit_cost = excluded.unit_cost`,
    [orderId, JSON.stringify(lines)],
  );
}
