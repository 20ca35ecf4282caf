import {Injectable} from '@nestjs/common';
import moment from 'moment-timezone';
import {Any, DataSource, type EntityManager} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {assertStatus} from '../common/document-status.js';
import {ConflictError, NotFoundError} from '../common/errors.js';
import {createIdempotently} from '../common/idempotency.js';
import {buildContainsCondition} from '../common/list-filters.js';
import {loadPage, type Page} from '../common/pagination.js';
import {loadRecord, lockRecord} from '../common/shop-records.js';
import {MAX_DOCUMENT_LINE_COUNT, PURCHASE_ORDER_ACTIONS} from '../domain/ordering.js';
import {incrementCounter} from '../shops/shop-counters.js';
import {resolveUnitCosts} from '../suppliers/document-lines.js';
import {Supplier} from '../suppliers/supplier.entity.js';
import {PurchaseOrderLine} from './purchase-order-line.entity.js';
import {findOrderDetail, selectOrderSummaries, upsertOrderLines} from './purchase-order-queries.js';
import {PurchaseOrder} from './purchase-order.entity.js';
import type {
  CreatePurchaseOrderBody,
  ListPurchaseOrdersQuery,
  OrderLineInput,
  UpdatePurchaseOrderBody,
} from './purchase-orders.schemas.js';

type OrderKeys = Pick<PurchaseOrder, 'id' | 'shopId' | 'supplierId'>;

@Injectable()
export class PurchaseOrdersService {
  constructor(private readonly dataSource: DataSource) {}

  listOrders(
    {shop}: Actor,
    {status, supplierId, q, ...pageQuery}: ListPurchaseOrdersQuery,
  ): Promise<Page<PurchaseOrder>> {
    const builder = selectOrderSummaries(this.dataSource.manager, shop.id);
    if (status) builder.andWhere({status});
    if (supplierId) builder.andWhere({supplierId});
    if (q) builder.andWhere(buildContainsCondition("'order'", 'po.number', 'supplier.name'), {q});
    return loadPage(builder, pageQuery, {keys: ['number'], direction: 'DESC'});
  }

  async getOrder({shop}: Actor, id: string): Promise<PurchaseOrder> {
    const order = await findOrderDetail(this.dataSource.manager, shop.id, id);
    if (!order) throw new NotFoundError('PurchaseOrder', id);
    return order;
  }

  createOrder(actor: Actor, {clientId: id, supplierId, note, lines}: CreatePurchaseOrderBody): Promise<PurchaseOrder> {
    const keys = {id, shopId: actor.shop.id, supplierId};
    return createIdempotently(
      async () => {
        await this.dataSource.transaction(async manager => {
          const draftLines = await this.buildDraftLines(manager, keys, lines);
          const number = await incrementCounter(manager, keys.shopId, 'purchaseOrderNo');
          await manager.insert(PurchaseOrder, {...keys, number, note, status: 'draft'});
          await upsertOrderLines(manager, id, draftLines);
        });
        return this.getOrder(actor, id);
      },
      () => findOrderDetail(this.dataSource.manager, keys.shopId, id),
    );
  }

  updateOrder(actor: Actor, id: string, body: UpdatePurchaseOrderBody): Promise<PurchaseOrder> {
    return this.changeOrder(actor, id, async (manager, order) => {
      assertStatus(order, PURCHASE_ORDER_ACTIONS.edit);
      const {supplierId = order.supplierId, note = order.note, lines = [], removedTitleIds = []} = body;
      await manager.delete(PurchaseOrderLine, {poId: id, titleId: Any(removedTitleIds)});
      await upsertOrderLines(manager, id, await this.buildDraftLines(manager, {...order, supplierId}, lines));
      const lineCount = await manager.countBy(PurchaseOrderLine, {poId: id});
      if (lineCount > MAX_DOCUMENT_LINE_COUNT) {
        throw new ConflictError('TOO_MANY_ORDER_LINES', `lineCount ${lineCount} exceeds ${MAX_DOCUMENT_LINE_COUNT}`);
      }
      await manager.update(PurchaseOrder, id, {supplierId, note});
    });
  }

  sendOrder(actor: Actor, id: string): Promise<PurchaseOrder> {
    return this.changeOrder(actor, id, async (manager, order) => {
      if (order.status === 'sent') return;
      assertStatus(order, PURCHASE_ORDER_ACTIONS.send);
      if (!(await manager.existsBy(PurchaseOrderLine, {poId: id}))) {
        throw new ConflictError('DOCUMENT_EMPTY', `PurchaseOrder ${id} has no lines`);
      }
      const {leadDays} = await loadRecord(manager, Supplier, order.shopId, order.supplierId);
      const dueDate = moment.tz(actor.shop.timeZone).add(leadDays, 'days').format('YYYY-MM-DD');
      await manager.update(PurchaseOrder, id, {status: 'sent', sentAt: new Date(), dueDate});
    });
  }

  closeOrder(actor: Actor, id: string): Promise<PurchaseOrder> {
    return this.changeOrder(actor, id, async (manager, order) => {
      assertStatus(order, [...PURCHASE_ORDER_ACTIONS.close, 'received']);
      await manager.update(PurchaseOrder, id, {status: 'received'});
    });
  }

  cancelOrder(actor: Actor, id: string): Promise<PurchaseOrder> {
    return this.changeOrder(actor, id, async (manager, order) => {
      assertStatus(order, [...PURCHASE_ORDER_ACTIONS.cancel, 'cancelled']);
      await manager.update(PurchaseOrder, id, {status: 'cancelled'});
    });
  }

  private async changeOrder(
    actor: Actor,
    id: string,
    applyChange: (manager: EntityManager, lockedOrder: PurchaseOrder) => Promise<void>,
  ): Promise<PurchaseOrder> {
    await this.dataSource.transaction(async manager =>
      applyChange(manager, await lockRecord(manager, PurchaseOrder, actor.shop.id, id)),
    );
    return this.getOrder(actor, id);
  }

  private async buildDraftLines(manager: EntityManager, {shopId, supplierId}: OrderKeys, lines: OrderLineInput[]) {
    const supplier = await loadRecord(manager, Supplier, shopId, supplierId);
    return (await resolveUnitCosts(manager, supplier, lines)).map(line => ({...line, qtyReceived: 0}));
  }
}
