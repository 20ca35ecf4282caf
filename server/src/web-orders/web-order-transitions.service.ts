import {Injectable} from '@nestjs/common';
import type {EntityManager} from 'typeorm';
import {ConflictError} from '../common/errors.js';
import {
  isActionAllowed,
  isStockReserved,
  WEB_ORDER_TRANSITIONS,
  type CancelReason,
  type WebOrderAction,
} from '../domain/web-orders.js';
import {Payment} from '../payments/payment.entity.js';
import {StockService, type LockedTitles} from '../stock/stock.service.js';
import {OnlineRefundsService} from './online-refunds.service.js';
import {WebOrderMailService} from './web-order-mail.service.js';
import {describeOrder} from './web-order-messages.js';
import {findShortLine} from './web-order-stock.js';
import {WebOrder} from './web-order.entity.js';

type OrderChanges = Partial<
  Pick<WebOrder, 'paymentRef' | 'tracking' | 'cancelReason' | 'cancelNote' | 'saleId' | 'collectBy'>
>;

interface Cancellation {
  reason: CancelReason;
  note?: string;
  staffId?: string;
}

export function assertActionAllowed(order: WebOrder, action: WebOrderAction): void {
  if (isActionAllowed(order, action)) return;
  const {status, fulfilment, paymentMethod} = order;
  const message = `${action} is not allowed with status ${status}, fulfilment ${fulfilment} and paymentMethod ${paymentMethod}`;
  throw new ConflictError('WEB_ORDER_STATUS_CHANGED', message, {status});
}

/** Picking and packing are the shop's business, and a shopper who collects is at the counter. */
function shouldMailShopper(order: WebOrder, action: WebOrderAction): boolean {
  if (action === 'markReady') return order.fulfilment === 'collect';
  // An abandoned order's e-mail address is unverified.
  if (action === 'cancel') return order.cancelReason !== 'expired';
  return action === 'payOnline' || action === 'confirm' || action === 'markShipped';
}

/** The only writer of a web order's status. Each method needs the order locked, and updates it in place. */
@Injectable()
export class WebOrderTransitionsService {
  constructor(
    private readonly stock: StockService,
    private readonly refunds: OnlineRefundsService,
    private readonly mail: WebOrderMailService,
  ) {}

  /** Changes the status, reserves or releases the copies to match it, and e-mails the shopper. */
  async applyAction(
    manager: EntityManager,
    order: WebOrder,
    action: WebOrderAction,
    {staffId, ...changes}: OrderChanges & {staffId?: string | null} = {},
  ): Promise<void> {
    assertActionAllowed(order, action);
    const status = WEB_ORDER_TRANSITIONS[action].to;
    if (isStockReserved(status) !== isStockReserved(order.status)) {
      await this.recordReservation(manager, order, isStockReserved(status) ? 'webReserve' : 'webRelease', staffId);
    }
    const fields = {...changes, status, updatedAt: new Date()};
    await manager.update(WebOrder, order.id, fields);
    Object.assign(order, fields);
    if (shouldMailShopper(order, action)) await this.mail.enqueueMessage(manager, order, describeOrder(order));
  }

  /** Accepts a `new` order that was paid or confirmed. If its stock has gone meanwhile, cancels it instead. */
  async acceptOrder(manager: EntityManager, order: WebOrder, action: 'payOnline' | 'confirm'): Promise<void> {
    const shortLine = findShortLine(order.lines, await this.lockTitles(manager, order));
    if (shortLine) await this.cancelOrder(manager, order, {reason: 'outOfStock'});
    else await this.applyAction(manager, order, action);
  }

  async cancelOrder(manager: EntityManager, order: WebOrder, {reason, note = '', staffId}: Cancellation) {
    await this.applyAction(manager, order, 'cancel', {cancelReason: reason, cancelNote: note, staffId});
    if (order.paymentRef === null) return;
    const payment = await manager.findOneByOrFail(Payment, {webOrderId: order.id, processorRef: order.paymentRef});
    await this.refunds.refundPayment(manager, payment, staffId);
  }

  lockTitles(manager: EntityManager, {shopId, lines}: WebOrder): Promise<LockedTitles> {
    const titleIds = lines.map(line => line.titleId);
    return this.stock.lockTitles(manager, shopId, titleIds);
  }

  private async recordReservation(
    manager: EntityManager,
    order: WebOrder,
    reason: 'webReserve' | 'webRelease',
    staffId: string | null = null,
  ): Promise<void> {
    await this.lockTitles(manager, order);
    const titleIds = order.lines.map(line => line.titleId);
    // A title that was untracked when it was ordered has no reserved copies to release.
    const changes =
      reason === 'webReserve'
        ? order.lines.map(({titleId, qty}) => ({titleId, qty: 0, reservedQty: qty}))
        : await this.stock.listReleaseChanges(manager, order.id, titleIds);
    await this.stock.recordMovements(
      manager,
      {shopId: order.shopId, staffId, reason, refId: order.id, refNumber: order.number},
      changes,
    );
  }
}
