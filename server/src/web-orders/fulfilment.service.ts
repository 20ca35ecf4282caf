import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {WEB_ORDER_TRANSITIONS, type WebOrderAction} from '../domain/web-orders.js';
import {WebOrderSalesService, type WebOrderSaleInput} from '../sales/web-order-sales.service.js';
import {calculateCollectBy, lockWebOrder} from './web-order-queries.js';
import {assertActionAllowed, WebOrderTransitionsService} from './web-order-transitions.service.js';
import {WebOrder} from './web-order.entity.js';

function buildSaleLines({lines, shippingFee, shippingTaxRatePct}: WebOrder): WebOrderSaleInput['lines'] {
  if (shippingFee === 0) return lines;
  return [...lines, {titleId: null, title: 'Delivery', qty: 1, unitPrice: shippingFee, taxRatePct: shippingTaxRatePct}];
}

/** What staff do to an order. */
@Injectable()
export class FulfilmentService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly transitions: WebOrderTransitionsService,
    private readonly sales: WebOrderSalesService,
  ) {}

  markPicked(actor: Actor, id: string): Promise<void> {
    return this.runAction(actor, id, 'markPicked', (manager, order) =>
      this.transitions.applyAction(manager, order, 'markPicked'),
    );
  }

  markReady(actor: Actor, id: string): Promise<void> {
    return this.runAction(actor, id, 'markReady', async (manager, order) => {
      const collectBy = order.paymentMethod === 'till' ? await calculateCollectBy(manager, order) : null;
      await this.transitions.applyAction(manager, order, 'markReady', {collectBy});
    });
  }

  /** Hands over an order that was paid online, and records its sale. */
  completeOrder(actor: Actor, id: string, action: 'markShipped' | 'markCollected', tracking = ''): Promise<void> {
    return this.runAction(actor, id, action, async (manager, order) => {
      const {paymentRef} = order;
      if (paymentRef === null) throw new Error(`WebOrder ${id} with status ${order.status} has no paymentRef`);
      const lines = buildSaleLines(order);
      const sale = await this.sales.insertWebOrderSale(manager, actor, {webOrderId: id, paymentRef, lines});
      const changes = {saleId: sale.id, tracking: tracking || null, staffId: actor.staff.id};
      await this.transitions.applyAction(manager, order, action, changes);
    });
  }

  cancelOrder(actor: Actor, id: string, note?: string): Promise<void> {
    return this.runAction(actor, id, 'cancel', (manager, order) =>
      this.transitions.cancelOrder(manager, order, {reason: 'shop', note, staffId: actor.staff.id}),
    );
  }

  async dismissPaymentWarning({shop}: Actor, id: string): Promise<void> {
    await this.dataSource.manager.update(WebOrder, {id, shopId: shop.id}, {paymentWarning: null});
  }

  /** Skips an order that already has the action's resulting status, which makes a repeated request harmless. */
  private runAction(
    {shop}: Actor,
    id: string,
    action: WebOrderAction,
    applyChange: (manager: EntityManager, lockedOrder: WebOrder) => Promise<void>,
  ): Promise<void> {
    return this.dataSource.transaction(async manager => {
      const order = await lockWebOrder(manager, {id, shopId: shop.id});
      if (order.status === WEB_ORDER_TRANSITIONS[action].to) return;
      assertActionAllowed(order, action);
      await applyChange(manager, order);
    });
  }
}
