import {Injectable} from '@nestjs/common';
import {Any, DataSource, type EntityManager} from 'typeorm';
import {assertPermission, type Actor} from '../auth/actor.js';
import {assertStatus} from '../common/document-status.js';
import {ConflictError} from '../common/errors.js';
import {createIdempotently} from '../common/idempotency.js';
import {loadRecord, lockRecord} from '../common/shop-records.js';
import {sumBy} from '../domain/money.js';
import {proposeUnitCost, PURCHASE_ORDER_ACTIONS} from '../domain/ordering.js';
import {incrementCounter} from '../shops/shop-counters.js';
import {SpecialOrderStockService} from '../special-orders/special-order-stock.service.js';
import {SpecialOrder} from '../special-orders/special-order.entity.js';
import {StockService, type LockedTitles} from '../stock/stock.service.js';
import {Supplier} from '../suppliers/supplier.entity.js';
import {Delivery} from './delivery.entity.js';
import {PurchaseOrderLine} from './purchase-order-line.entity.js';
import {selectOrderSummaries, upsertOrderLines} from './purchase-order-queries.js';
import {PurchaseOrder} from './purchase-order.entity.js';
import type {DeliveryInput, ReceiveOrderBody, ReceiveWithoutOrderBody} from './purchase-orders.schemas.js';

export interface DeliveryResult {
  qty: number;
  purchaseOrder: PurchaseOrder;
  allocations: {qty: number; specialOrder: SpecialOrder}[];
}

interface DeliveryLocks {
  waitingOrders: SpecialOrder[];
  titles: LockedTitles;
}

@Injectable()
export class ReceivingService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly stock: StockService,
    private readonly specialOrderStock: SpecialOrderStockService,
  ) {}

  receiveOrder(actor: Actor, id: string, body: ReceiveOrderBody): Promise<DeliveryResult> {
    return this.runDelivery(actor, id, body, async manager => {
      const order = await lockRecord(manager, PurchaseOrder, actor.shop.id, id);
      assertStatus(order, PURCHASE_ORDER_ACTIONS.receive);
      const supplier = await loadRecord(manager, Supplier, order.shopId, order.supplierId);
      const orderLines = await manager.findBy(PurchaseOrderLine, {poId: id});
      const linesByTitleId = new Map(orderLines.map(line => [line.titleId, line]));
      const locks = await this.lockDelivery(manager, actor, body);

      const changedLines = body.lines.map(({titleId, qty, unitCost}) => {
        const line = linesByTitleId.get(titleId);
        const {qtyOrdered = 0, qtyReceived = 0} = line ?? {};
        if (qtyReceived + qty > qtyOrdered && !body.isExcessConfirmed) {
          const message = `qtyReceived ${qtyReceived} + qty ${qty} exceeds qtyOrdered ${qtyOrdered} of Title ${titleId}`;
          throw new ConflictError('DELIVERY_EXCEEDS_ORDER', message, {titleId});
        }
        const expectedCost = line?.unitCost ?? proposeUnitCost(locks.titles.getTitle(titleId), supplier);
        return {titleId, qtyOrdered, qtyReceived: qtyReceived + qty, unitCost: unitCost ?? expectedCost};
      });
      await upsertOrderLines(manager, id, changedLines);

      const {qtyOutstanding} = await selectOrderSummaries(manager, order.shopId).andWhere({id}).getOneOrFail();
      await manager.update(PurchaseOrder, id, {status: qtyOutstanding === 0 ? 'received' : 'partReceived'});
      await this.recordDelivery(manager, actor, order, body, locks);
    });
  }

  /** Records the delivery as an order that was never sent and is already `received`. */
  receiveWithoutOrder(actor: Actor, body: ReceiveWithoutOrderBody): Promise<DeliveryResult> {
    const {clientId: id, supplierId} = body;
    const shopId = actor.shop.id;
    return this.runDelivery(actor, id, body, async manager => {
      const supplier = await loadRecord(manager, Supplier, shopId, supplierId);
      const locks = await this.lockDelivery(manager, actor, body);
      const lines = body.lines.map(({titleId, qty, unitCost}) => ({
        titleId,
        qtyOrdered: qty,
        qtyReceived: qty,
        unitCost: unitCost ?? proposeUnitCost(locks.titles.getTitle(titleId), supplier),
      }));
      const number = await incrementCounter(manager, shopId, 'purchaseOrderNo');
      await manager.insert(PurchaseOrder, {id, shopId, supplierId, number, status: 'received'});
      await upsertOrderLines(manager, id, lines);
      await this.recordDelivery(manager, actor, {id, number}, body, locks);
    });
  }

  private async runDelivery(
    actor: Actor,
    purchaseOrderId: string,
    {clientId, updatesCosts}: DeliveryInput,
    insertDelivery: (manager: EntityManager) => Promise<void>,
  ): Promise<DeliveryResult> {
    if (updatesCosts) assertPermission(actor, 'prices:write');
    const {manager} = this.dataSource;
    const where = {id: clientId, purchaseOrderId, purchaseOrder: {shopId: actor.shop.id}};
    const {qty, allocations} = await createIdempotently(
      () => this.dataSource.transaction(insertDelivery).then(() => manager.findOneByOrFail(Delivery, where)),
      () => manager.findOneBy(Delivery, where),
    );

    const qtyBySpecialOrderId = new Map(allocations.map(allocation => [allocation.specialOrderId, allocation.qty]));
    const specialOrders = await manager.find(SpecialOrder, {
      where: {id: Any([...qtyBySpecialOrderId.keys()])},
      relations: {title: true},
      order: {createdAt: 'ASC'},
    });
    return {
      qty,
      purchaseOrder: await selectOrderSummaries(manager, actor.shop.id).andWhere({id: purchaseOrderId}).getOneOrFail(),
      allocations: specialOrders.map(specialOrder => ({
        specialOrder,
        qty: qtyBySpecialOrderId.get(specialOrder.id) ?? 0,
      })),
    };
  }

  private async lockDelivery(manager: EntityManager, {shop}: Actor, {lines}: DeliveryInput): Promise<DeliveryLocks> {
    const titleIds = lines.map(line => line.titleId);
    const waitingOrders = await this.specialOrderStock.lockWaitingOrders(manager, shop.id, titleIds);
    return {waitingOrders, titles: await this.stock.lockTitles(manager, shop.id, titleIds)};
  }

  /** The order's lines must already include the delivery. */
  private async recordDelivery(
    manager: EntityManager,
    actor: Actor,
    order: Pick<PurchaseOrder, 'id' | 'number'>,
    {clientId, reference = '', lines, updatesCosts}: DeliveryInput,
    {waitingOrders, titles}: DeliveryLocks,
  ): Promise<void> {
    const staffId = actor.staff.id;
    if (updatesCosts) {
      await manager.query(
        `UPDATE title SET cost_minor = line.unit_cost FROM purchase_order_line line
         WHERE line.purchase_order_id = $1 AND line.title_id = ANY($2) AND title.id = line.title_id`,
        [order.id, lines.map(line => line.titleId)],
      );
    }
    const source = {shopId: actor.shop.id, staffId, refId: order.id, refNumber: order.number};
    await this.stock.recordMovements(manager, {...source, reason: 'receive'}, lines);
    const allocations = await this.specialOrderStock.allocateCopies(manager, actor, waitingOrders, titles, lines);
    const qty = sumBy(lines, line => line.qty);
    await manager.insert(Delivery, {id: clientId, purchaseOrderId: order.id, reference, qty, allocations, staffId});
  }
}
