import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import {createToken, hashToken} from '../auth/secrets.js';
import {BadRequestError, ConflictError, NotFoundError} from '../common/errors.js';
import {createIdempotently} from '../common/idempotency.js';
import {LIMITS} from '../domain/limits.js';
import {sumBy} from '../domain/money.js';
import {isActionAllowed, type WebOrderState} from '../domain/web-orders.js';
import {LiveUpdatesGateway} from '../live-updates/live-updates.gateway.js';
import {incrementCounter} from '../shops/shop-counters.js';
import type {Shop} from '../shops/shop.entity.js';
import {StockService} from '../stock/stock.service.js';
import {WebOrderLine} from './web-order-line.entity.js';
import {WebOrderMailService} from './web-order-mail.service.js';
import {describeOrder} from './web-order-messages.js';
import {findWebOrder, loadWebOrder, lockWebOrder} from './web-order-queries.js';
import {assertInStock, mergeLines, type OrderedQty} from './web-order-stock.js';
import {WebOrderTransitionsService} from './web-order-transitions.service.js';
import {WebOrder} from './web-order.entity.js';

type ShopperField = 'shopperName' | 'shopperEmail' | 'shopperPhone' | 'note' | 'address';

export interface OrderRequest extends Pick<WebOrder, 'clientId' | 'fulfilment' | 'paymentMethod' | ShopperField> {
  lines: OrderedQty[];
  /** The price of the lines as the shopper saw it. */
  expectedSubtotal: number;
}

/** A shopper may withdraw an order until money has been taken for it. */
export function isCancellableByShopper(order: WebOrderState): boolean {
  return order.paymentMethod === 'till' ? isActionAllowed(order, 'cancel') : order.status === 'new';
}

export function isConfirmable(order: WebOrder, confirmationToken: string): boolean {
  return isActionAllowed(order, 'confirm') && order.confirmationTokenHash === hashToken(confirmationToken);
}

/** What a shopper does to an order. */
@Injectable()
export class CheckoutService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly stock: StockService,
    private readonly transitions: WebOrderTransitionsService,
    private readonly mail: WebOrderMailService,
    private readonly liveUpdates: LiveUpdatesGateway,
  ) {}

  findOrderByClientId(shop: Shop, clientId: string): Promise<WebOrder | null> {
    return findWebOrder(this.dataSource.manager, {shopId: shop.id, clientId});
  }

  async getOrderByToken(shop: Shop, token: string): Promise<WebOrder> {
    const order = await findWebOrder(this.dataSource.manager, {shopId: shop.id, token});
    if (!order) throw new NotFoundError('WebOrder', 'with this token');
    return order;
  }

  /** Creates a `new` order, once per `clientId`. It reserves nothing until it is paid or confirmed. */
  async placeOrder(shop: Shop, request: OrderRequest): Promise<WebOrder> {
    const order = await createIdempotently(
      () => this.dataSource.transaction(manager => this.insertOrder(manager, shop, request)),
      () => this.findOrderByClientId(shop, request.clientId),
    );
    this.liveUpdates.publishChange(shop.id, ['WebOrders']);
    return order;
  }

  confirmReservation(order: WebOrder, confirmationToken: string): Promise<void> {
    return this.changeOrder(order, async (manager, lockedOrder) => {
      if (!isConfirmable(lockedOrder, confirmationToken)) return;
      await this.transitions.acceptOrder(manager, lockedOrder, 'confirm');
    });
  }

  withdrawOrder(order: WebOrder): Promise<void> {
    return this.changeOrder(order, async (manager, lockedOrder) => {
      if (!isCancellableByShopper(lockedOrder)) return;
      await this.transitions.cancelOrder(manager, lockedOrder, {reason: 'shopper'});
    });
  }

  private async changeOrder(
    {id, shopId}: WebOrder,
    applyChange: (manager: EntityManager, lockedOrder: WebOrder) => Promise<void>,
  ): Promise<void> {
    await this.dataSource.transaction(async manager => applyChange(manager, await lockWebOrder(manager, {id})));
    this.liveUpdates.publishChange(shopId, ['WebOrders', 'Titles']);
  }

  private async insertOrder(manager: EntityManager, shop: Shop, request: OrderRequest): Promise<WebOrder> {
    const {lines: requestedLines, expectedSubtotal, ...fields} = request;
    const id = crypto.randomUUID();
    const lines = await this.priceLines(manager, shop, mergeLines(requestedLines));
    const subtotal = sumBy(lines, line => line.qty * line.unitPrice);
    const shippingFee = request.fulfilment === 'ship' ? shop.shippingFee : 0;
    const total = subtotal + shippingFee;
    if (subtotal !== expectedSubtotal) {
      throw new ConflictError('PRICE_CHANGED', `expectedSubtotal ${expectedSubtotal} differs from ${subtotal}`);
    }
    if (total > LIMITS.amount) throw new BadRequestError('TOTAL_TOO_LARGE', `total ${total} exceeds ${LIMITS.amount}`);

    const confirmationToken = request.paymentMethod === 'till' ? createToken() : null;
    await manager.insert(WebOrder, {
      ...fields,
      id,
      shopId: shop.id,
      number: await incrementCounter(manager, shop.id, 'webOrderNo'),
      token: createToken(),
      confirmationTokenHash: confirmationToken && hashToken(confirmationToken),
      status: 'new',
      shippingFee,
      shippingTaxRatePct: shop.taxRatePct,
      total,
    });
    await manager.insert(
      WebOrderLine,
      lines.map(line => ({...line, webOrderId: id})),
    );
    const order = await loadWebOrder(manager, {id});
    if (confirmationToken) await this.mail.enqueueMessage(manager, order, describeOrder(order), confirmationToken);
    return order;
  }

  private async priceLines(manager: EntityManager, shop: Shop, lines: OrderedQty[]) {
    if (lines.length === 0) throw new BadRequestError('BASKET_EMPTY', 'lines must not be empty');
    const titleIds = lines.map(line => line.titleId);
    const titles = await this.stock.lockTitles(manager, shop.id, titleIds);
    assertInStock(lines, titles);
    return lines.map(({titleId, qty}) => {
      const {title, author, priceMinor, taxRatePct, onWeb, archived} = titles.getTitle(titleId);
      if (!onWeb || archived) throw new NotFoundError('Title', titleId);
      return {titleId, qty, title, author, unitPrice: priceMinor, taxRatePct: taxRatePct ?? shop.taxRatePct};
    });
  }
}
