import {Injectable} from '@nestjs/common';
import {Any, DataSource, type EntityManager} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {assertStatus} from '../common/document-status.js';
import {lockRecord} from '../common/shop-records.js';
import {SPECIAL_ORDER_ACTIONS} from '../domain/ordering.js';
import {getAvailableStock} from '../domain/stock.js';
import {MailService} from '../mail/mail.service.js';
import {assertAvailableStock} from '../stock/available-stock.js';
import {StockService, type LockedTitles, type StockChange} from '../stock/stock.service.js';
import type {Title} from '../titles/title.entity.js';
import {buildCancelledMail, buildReadyMail} from './special-order-mails.js';
import {SpecialOrder} from './special-order.entity.js';

export interface Allocation {
  specialOrderId: string;
  qty: number;
}

/** Reserves and releases the copies of special orders. A special order is locked before its title. */
@Injectable()
export class SpecialOrderStockService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly stock: StockService,
    private readonly mail: MailService,
  ) {}

  /** Returns the orders oldest first, which is the order of allocation. */
  lockWaitingOrders(manager: EntityManager, shopId: string, titleIds: string[]): Promise<SpecialOrder[]> {
    return manager.find(SpecialOrder, {
      where: {shopId, status: 'waiting', titleId: Any(titleIds)},
      order: {createdAt: 'ASC', id: 'ASC'},
      lock: {mode: 'for_no_key_update'},
    });
  }

  /** Reserves `receivedLines` for `waitingOrders`, as far as the copies go. */
  async allocateCopies(
    manager: EntityManager,
    actor: Actor,
    waitingOrders: SpecialOrder[],
    titles: LockedTitles,
    receivedLines: StockChange[],
  ): Promise<Allocation[]> {
    const remainingQtyByTitleId = new Map(receivedLines.map(line => [line.titleId, line.qty]));
    const allocations: Allocation[] = [];
    for (const order of waitingOrders) {
      const title = titles.getTitle(order.titleId);
      const remainingQty = remainingQtyByTitleId.get(title.id) ?? 0;
      const qty = Math.min(order.qty - order.reservedQty, remainingQty);
      if (qty === 0 || !title.trackStock) continue;
      remainingQtyByTitleId.set(title.id, remainingQty - qty);
      await this.reserveCopies(manager, actor, order, title, qty);
      allocations.push({specialOrderId: order.id, qty});
    }
    return allocations;
  }

  /** Completes a waiting order from the copies on the shelf. */
  reserveFromStock(actor: Actor, id: string): Promise<void> {
    return this.dataSource.transaction(async manager => {
      const order = await lockRecord(manager, SpecialOrder, actor.shop.id, id);
      if (order.status === 'ready') return;
      assertStatus(order, SPECIAL_ORDER_ACTIONS.reserve);
      const title = await this.stock.lockTitle(manager, order.shopId, order.titleId);
      const qty = order.qty - order.reservedQty;
      assertAvailableStock(title, qty);
      await this.reserveCopies(manager, actor, order, title, qty);
    });
  }

  cancelOrder(actor: Actor, id: string): Promise<void> {
    return this.dataSource.transaction(async manager => {
      const order = await lockRecord(manager, SpecialOrder, actor.shop.id, id);
      if (order.status === 'cancelled') return;
      assertStatus(order, SPECIAL_ORDER_ACTIONS.cancel);
      const title = await this.stock.lockTitle(manager, order.shopId, order.titleId);
      await this.closeOrder(manager, order, {status: 'cancelled'}, actor.staff.id);
      if (order.email) await this.mail.enqueueMail(manager, buildCancelledMail(actor.shop, order, title));
    });
  }

  /** Releases the order's copies. The order and its title must be locked. */
  async closeOrder(
    manager: EntityManager,
    order: SpecialOrder,
    outcome: {status: 'collected'; saleId: string} | {status: 'cancelled'},
    staffId: string,
  ): Promise<void> {
    await manager.update(SpecialOrder, order.id, {...outcome, reservedQty: 0, closedAt: new Date()});
    await this.releaseCopies(manager, order, order.reservedQty, staffId);
  }

  /**
   * Reserves a collected order's copies again. If the till has oversold the title meanwhile, the order takes the
   * available copies and waits for the rest. The order must be locked.
   */
  async reopenOrder(manager: EntityManager, order: SpecialOrder, staffId: string | null): Promise<void> {
    const {id, shopId, titleId, qty} = order;
    const title = await this.stock.lockTitle(manager, shopId, titleId);
    const reservedQty = Math.min(qty, Math.max(getAvailableStock(title), 0));
    const progress = reservedQty === qty ? ({status: 'ready'} as const) : ({status: 'waiting', readyAt: null} as const);
    await manager.update(SpecialOrder, id, {...progress, reservedQty, saleId: null, closedAt: null});
    await this.stock.recordMovements(manager, {shopId, staffId, reason: 'specialOrderReserve', refId: id}, [
      {titleId, qty: 0, reservedQty},
    ]);
  }

  /** Lowers the title's `reserved`. The caller updates the order. */
  releaseCopies(
    manager: EntityManager,
    {id, shopId, titleId}: SpecialOrder,
    qty: number,
    staffId: string,
  ): Promise<void> {
    return this.stock.recordMovements(manager, {shopId, staffId, reason: 'specialOrderRelease', refId: id}, [
      {titleId, qty: 0, reservedQty: -qty},
    ]);
  }

  private async reserveCopies(
    manager: EntityManager,
    {shop, staff}: Actor,
    order: SpecialOrder,
    title: Title,
    qty: number,
  ): Promise<void> {
    const reservedQty = order.reservedQty + qty;
    const isReady = reservedQty === order.qty;
    await manager.update(
      SpecialOrder,
      order.id,
      isReady ? {reservedQty, status: 'ready', readyAt: new Date()} : {reservedQty},
    );
    await this.stock.recordMovements(
      manager,
      {shopId: shop.id, staffId: staff.id, reason: 'specialOrderReserve', refId: order.id},
      [{titleId: title.id, qty: 0, reservedQty: qty}],
    );
    if (isReady && order.email) await this.mail.enqueueMail(manager, buildReadyMail(shop, order, title));
  }
}
