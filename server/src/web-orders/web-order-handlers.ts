import {Injectable, type OnModuleInit} from '@nestjs/common';
import {Any, type EntityManager} from 'typeorm';
import {ConflictError} from '../common/errors.js';
import {ERASED_NAME, type Customer} from '../customers/customer.entity.js';
import {CustomersService} from '../customers/customers.service.js';
import {isActionAllowed} from '../domain/web-orders.js';
import {ReservationsService, type ReservationHandler} from '../sales/reservations.service.js';
import {getSoldQty} from '../sales/sale-rules.js';
import type {Sale} from '../sales/sale.entity.js';
import {StockService} from '../stock/stock.service.js';
import {calculateCollectBy, findWebOrder, lockWebOrder} from './web-order-queries.js';
import {findShortLine} from './web-order-stock.js';
import {WebOrderTransitionsService} from './web-order-transitions.service.js';
import {WebOrder} from './web-order.entity.js';

const ERASED_DETAILS = {
  shopperName: ERASED_NAME,
  shopperEmail: '',
  shopperPhone: '',
  address: '',
  note: '',
  tracking: null,
  cancelNote: '',
};

/** Throws while one of the customer's orders is open, because the shop needs the details to fulfil it. */
async function eraseShopperDetails(manager: EntityManager, {shopId, email}: Customer): Promise<void> {
  if (email === '') return;
  const orders = await manager.find(WebOrder, {
    where: {shopId, shopperEmail: email},
    order: {number: 'ASC'},
    lock: {mode: 'for_no_key_update'},
  });
  const openOrder = orders.find(order => isActionAllowed(order, 'cancel'));
  if (openOrder) {
    const {id, number, status} = openOrder;
    throw new ConflictError('WEB_ORDER_OPEN', `WebOrder ${id} of the customer has status ${status}`, {number});
  }
  await manager.update(WebOrder, {id: Any(orders.map(order => order.id))}, ERASED_DETAILS);
}

/** Applies other modules' events to web orders: a reservation paid at the till, and a customer's erasure. */
@Injectable()
export class WebOrderHandlers implements OnModuleInit, ReservationHandler {
  constructor(
    private readonly reservations: ReservationsService,
    private readonly customers: CustomersService,
    private readonly stock: StockService,
    private readonly transitions: WebOrderTransitionsService,
  ) {}

  onModuleInit(): void {
    this.reservations.registerHandler('webOrder', this);
    this.customers.registerErasureHandler(eraseShopperDetails);
  }

  async lockReservation(manager: EntityManager, shopId: string, id: string) {
    if (!(await manager.existsBy(WebOrder, {id, shopId}))) return null;
    const order = await lockWebOrder(manager, {id});
    return isActionAllowed(order, 'payAtTill') ? order.lines : null;
  }

  async completeReservation(manager: EntityManager, id: string, sale: Sale): Promise<void> {
    const order = await lockWebOrder(manager, {id, shopId: sale.shopId});
    await this.transitions.applyAction(manager, order, 'payAtTill', {saleId: sale.id, staffId: sale.staffId});
  }

  async reopenReservation(manager: EntityManager, id: string, sale: Sale): Promise<void> {
    const order = await findWebOrder(manager, {id, saleId: sale.id});
    if (!order || order.lines.some(({titleId, qty}) => getSoldQty(sale, titleId) < qty)) return;
    // The till may have oversold a title meanwhile, so the restored copies are not always available.
    const titles = await this.stock.lockTitles(
      manager,
      order.shopId,
      order.lines.map(line => line.titleId),
    );
    if (findShortLine(order.lines, titles)) return;
    const changes = {saleId: null, collectBy: await calculateCollectBy(manager, order), staffId: sale.voidedBy};
    await this.transitions.applyAction(manager, order, 'voidSale', changes);
  }
}
