import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {BadRequestError} from '../common/errors.js';
import {createIdempotently} from '../common/idempotency.js';
import {insertRows} from '../database/insert-rows.js';
import {LIMITS} from '../domain/limits.js';
import {sumBy} from '../domain/money.js';
import {calculateLineTotal, calculateTotals} from '../domain/pricing.js';
import {calculatePaidAmount} from '../domain/sales.js';
import {PaymentsService} from '../payments/payments.service.js';
import {incrementCounter} from '../shops/shop-counters.js';
import {ReservationsService} from './reservations.service.js';
import {SaleLine} from './sale-line.entity.js';
import {buildSaleLines} from './sale-lines.js';
import {SalePostingService} from './sale-posting.service.js';
import {findSale, loadSale, loadSeller, type SaleDetail} from './sale-queries.js';
import {assertNoOverpayment, clampToNow, convertToDraft, SALE_DEFAULTS} from './sale-rules.js';
import {Sale} from './sale.entity.js';
import type {CreateSaleBody} from './sales.schemas.js';

/** Returns whether the payments cover the total. Throws if they exceed it, or if it exceeds the limit. */
function checkFullyPaid({lines, payments}: CreateSaleBody): boolean {
  const total = sumBy(lines, calculateLineTotal);
  if (total > LIMITS.amount) throw new BadRequestError('TOTAL_TOO_LARGE', `total ${total} exceeds ${LIMITS.amount}`);
  assertNoOverpayment(
    sumBy(payments, payment => payment.amount),
    total,
  );
  return calculatePaidAmount(payments.map(convertToDraft)) === total;
}

@Injectable()
export class SalesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly payments: PaymentsService,
    private readonly posting: SalePostingService,
    private readonly reservations: ReservationsService,
  ) {}

  getSale({shop}: Actor, id: string): Promise<SaleDetail> {
    return loadSale(this.dataSource.manager, shop.id, id);
  }

  createSale(actor: Actor, body: CreateSaleBody): Promise<SaleDetail> {
    return createIdempotently(
      () => this.dataSource.transaction(manager => this.insertSale(manager, actor, body)),
      () => findSale(this.dataSource.manager, {clientId: body.clientId, shopId: actor.shop.id}),
    );
  }

  private async insertSale(manager: EntityManager, actor: Actor, body: CreateSaleBody): Promise<SaleDetail> {
    const {shop} = actor;
    const id = crypto.randomUUID();
    const isPaid = checkFullyPaid(body);
    // Every sale paid wholly in cash comes through a device's queue.
    const isQueued = isPaid && body.payments.every(payment => payment.tender === 'cash');
    const seller = await loadSeller(manager, actor, isQueued ? body.staffId : undefined);
    const reservationLink = {
      shopId: shop.id,
      reservationKind: body.reservation?.kind ?? null,
      reservationId: body.reservation?.id ?? null,
    };

    const reservedLines = await this.reservations.lockReservation(manager, reservationLink);
    const customer = await this.posting.lockCustomer(manager, shop.id, body.customerId);
    const titles = await this.posting.lockTitles(manager, shop.id, [...body.lines, ...(reservedLines ?? [])]);
    const lines = buildSaleLines(body.lines, {saleId: id, shop, titles, isQueued, reservedLines: reservedLines ?? []});
    const {subtotal, tax, total} = calculateTotals(lines);
    const sale: SaleDetail = {
      ...SALE_DEFAULTS,
      ...reservationLink,
      id,
      clientId: body.clientId,
      receiptNo: isPaid ? await incrementCounter(manager, shop.id, 'receiptNo') : null,
      staffId: seller.id,
      staffName: seller.name,
      customerId: customer?.id ?? null,
      customerName: customer?.name ?? null,
      orderReference: body.orderReference ?? '',
      status: isPaid ? 'paid' : 'open',
      subtotal,
      tax,
      total,
      createdAt: clampToNow(isPaid ? body.createdAt : undefined),
      syncedAt: new Date(),
      lines,
      payments: [],
    };

    await insertRows(manager, Sale, [sale]);
    await insertRows(manager, SaleLine, lines);
    sale.payments = await this.payments.recordPayments(
      manager,
      {shopId: shop.id, saleId: id, staffId: seller.id, tillId: body.tillId, at: sale.createdAt},
      body.payments.map(convertToDraft),
    );
    await this.posting.postAccountEntries(manager, sale, customer, sale.payments);
    if (isPaid) await this.posting.removeStock(manager, sale);
    if (isPaid && reservedLines) await this.reservations.completeReservation(manager, sale);
    return sale;
  }
}
