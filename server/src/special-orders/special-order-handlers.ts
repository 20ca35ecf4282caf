import {Injectable, type OnModuleInit} from '@nestjs/common';
import type {EntityManager} from 'typeorm';
import {ERASED_NAME, type Customer} from '../customers/customer.entity.js';
import {CustomersService} from '../customers/customers.service.js';
import {hasStatus, SPECIAL_ORDER_ACTIONS} from '../domain/ordering.js';
import {ReservationsService, type ReservationHandler, type ReservedLine} from '../sales/reservations.service.js';
import {getSoldQty} from '../sales/sale-rules.js';
import type {Sale} from '../sales/sale.entity.js';
import {SpecialOrderStockService} from './special-order-stock.service.js';
import {SpecialOrder} from './special-order.entity.js';

/** Matches by e-mail address too, because a request from the website has no `customerId`. */
async function eraseContactDetails(manager: EntityManager, {id, shopId, email}: Customer): Promise<void> {
  const conditions = [{shopId, customerId: id}, ...(email ? [{shopId, email}] : [])];
  await manager.update(SpecialOrder, conditions, {name: ERASED_NAME, email: '', phone: '', note: ''});
}

/** Connects special orders to the sale that collects them and to the erasure of a customer. */
@Injectable()
export class SpecialOrderHandlers implements OnModuleInit, ReservationHandler {
  constructor(
    private readonly customers: CustomersService,
    private readonly reservations: ReservationsService,
    private readonly orderStock: SpecialOrderStockService,
  ) {}

  onModuleInit(): void {
    this.customers.registerErasureHandler(eraseContactDetails);
    this.reservations.registerHandler('specialOrder', this);
  }

  async lockReservation(manager: EntityManager, shopId: string, id: string): Promise<ReservedLine[] | null> {
    const order = await manager.findOne(SpecialOrder, {where: {id, shopId}, lock: {mode: 'for_no_key_update'}});
    return order && hasStatus(order, SPECIAL_ORDER_ACTIONS.collect) ? [{titleId: order.titleId}] : null;
  }

  /** Copies that the sale does not include stay reserved, as a smaller order. */
  async completeReservation(manager: EntityManager, id: string, sale: Sale): Promise<void> {
    const order = await manager.findOneByOrFail(SpecialOrder, {id});
    const soldQty = getSoldQty(sale, order.titleId);
    if (soldQty >= order.qty) {
      return this.orderStock.closeOrder(manager, order, {status: 'collected', saleId: sale.id}, sale.staffId);
    }
    const remainingQty = order.qty - soldQty;
    await manager.update(SpecialOrder, id, {qty: remainingQty, reservedQty: remainingQty});
    await this.orderStock.releaseCopies(manager, order, soldQty, sale.staffId);
  }

  async reopenReservation(manager: EntityManager, id: string, sale: Sale): Promise<void> {
    const order = await manager.findOneBy(SpecialOrder, {id, saleId: sale.id, title: {trackStock: true}});
    if (order) await this.orderStock.reopenOrder(manager, order, sale.voidedBy);
  }
}
