import {Injectable, type OnModuleInit} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {ConflictError} from '../common/errors.js';
import {createIdempotently} from '../common/idempotency.js';
import {calculatePaidAmount, calculateRefundDue} from '../domain/sales.js';
import {Payment} from '../payments/payment.entity.js';
import {PaymentsService} from '../payments/payments.service.js';
import {incrementCounter} from '../shops/shop-counters.js';
import {ReservationsService} from './reservations.service.js';
import {SalePostingService} from './sale-posting.service.js';
import {loadSale, loadSeller, lockSale, type SaleDetail} from './sale-queries.js';
import {assertNoOverpayment, assertNoPendingPayment, assertOpen, clampToNow, convertToDraft} from './sale-rules.js';
import {Sale} from './sale.entity.js';
import type {AddSalePaymentBody} from './sales.schemas.js';

/** Cash is already in the drawer, so it is recorded whatever has happened to the sale. Any excess becomes `refundDue`. */
function assertPayable(sale: Sale, {tender, amount}: AddSalePaymentBody): void {
  if (tender === 'cash') return assertNoOverpayment(amount, sale.total);
  assertOpen(sale);
  assertNoPendingPayment(sale);
  assertNoOverpayment(amount, sale.total - calculatePaidAmount(sale.payments));
}

/** Takes payments for a sale that the server already has. */
@Injectable()
export class SalePaymentsService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly payments: PaymentsService,
    private readonly posting: SalePostingService,
    private readonly reservations: ReservationsService,
  ) {}

  onModuleInit(): void {
    this.payments.registerSettlementHandler('saleId', async (manager, {shopId, saleId, at}) => {
      if (saleId) await this.applyPayments(manager, await lockSale(manager, shopId, saleId), at);
    });
  }

  addPayment(actor: Actor, saleId: string, body: AddSalePaymentBody): Promise<SaleDetail> {
    const {manager} = this.dataSource;
    const shopId = actor.shop.id;
    return createIdempotently(
      () => manager.transaction(transaction => this.insertPayment(transaction, actor, saleId, body)),
      async () => {
        const isRepeat = await manager.existsBy(Payment, {shopId, saleId, clientId: body.clientId});
        return isRepeat ? loadSale(manager, shopId, saleId) : null;
      },
    );
  }

  private async insertPayment(manager: EntityManager, actor: Actor, saleId: string, body: AddSalePaymentBody) {
    const shopId = actor.shop.id;
    const sale = await lockSale(manager, shopId, saleId);
    assertPayable(sale, body);
    const isCash = body.tender === 'cash';
    const seller = await loadSeller(manager, actor, isCash ? body.staffId : undefined);
    const at = clampToNow(isCash ? body.createdAt : undefined);

    const source = {shopId, saleId, staffId: seller.id, tillId: body.tillId, at};
    const customer = body.tender === 'account' ? await this.assignAccountCustomer(manager, sale, body) : null;
    const payments = await this.payments.recordPayments(manager, source, [convertToDraft(body)]);
    await this.posting.postAccountEntries(manager, sale, customer, payments);
    sale.payments.push(...payments);
    await this.applyPayments(manager, sale, at);
    return sale;
  }

  /** Locks the customer whose account pays, who may be chosen after the sale was opened. A sale has one account. */
  private async assignAccountCustomer(manager: EntityManager, sale: SaleDetail, body: AddSalePaymentBody) {
    const customerId = body.customerId ?? sale.customerId;
    if (customerId !== sale.customerId && sale.payments.some(payment => payment.tender === 'account')) {
      throw new ConflictError('ACCOUNT_DIFFERS', `Sale ${sale.id} is part-paid by Customer ${sale.customerId}`);
    }
    // The lock order puts a reservation before the customer.
    await this.reservations.lockReservation(manager, sale);
    const customer = await this.posting.lockCustomer(manager, sale.shopId, customerId);
    const changes = {customerId, orderReference: body.orderReference ?? sale.orderReference};
    await manager.update(Sale, sale.id, changes);
    Object.assign(sale, changes, {customerName: customer?.name ?? null});
    return customer;
  }

  /** Brings a locked sale in step with its payments. */
  private async applyPayments(manager: EntityManager, sale: Sale, paidAt: Date): Promise<void> {
    if (sale.status === 'open' && calculatePaidAmount(sale.payments) >= sale.total) {
      await this.completeSale(manager, sale, paidAt);
    }
    const refundDue = calculateRefundDue(sale);
    if (refundDue !== sale.refundDue) await manager.update(Sale, sale.id, {refundDue});
    sale.refundDue = refundDue;
  }

  private async completeSale(manager: EntityManager, sale: Sale, paidAt: Date): Promise<void> {
    const reservedLines = await this.reservations.lockReservation(manager, sale);
    await this.posting.lockTitles(manager, sale.shopId, [...sale.lines, ...(reservedLines ?? [])]);
    const receiptNo = await incrementCounter(manager, sale.shopId, 'receiptNo');
    const changes = {status: 'paid', receiptNo, createdAt: paidAt} as const;
    await manager.update(Sale, sale.id, changes);
    Object.assign(sale, changes);
    await this.posting.removeStock(manager, sale);
    if (reservedLines) await this.reservations.completeReservation(manager, sale);
  }
}
