import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager, type FindOptionsWhere} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {BadRequestError, NotFoundError} from '../common/errors.js';
import {createIdempotently} from '../common/idempotency.js';
import {LIMITS} from '../domain/limits.js';
import {sumBy} from '../domain/money.js';
import {calculateLineTotal, calculateTotals} from '../domain/pricing.js';
import {Payment} from '../payments/payment.entity.js';
import {incrementCounter} from '../shops/shop-counters.js';
import {Staff} from '../staff/staff.entity.js';
import {StockService} from '../stock/stock.service.js';
import {SaleLine} from './sale-line.entity.js';
import {buildSaleLines} from './sale-lines.js';
import {Sale} from './sale.entity.js';
import type {CreateSaleBody} from './sales.schemas.js';

/** Returns whether the payments cover the total. Throws if they exceed it, or if it exceeds the limit. */
function checkFullyPaid({lines, payments}: CreateSaleBody): boolean {
  const total = sumBy(lines, calculateLineTotal);
  const paidAmount = sumBy(payments, payment => payment.amount);
  if (total > LIMITS.amount) throw new BadRequestError('TOTAL_TOO_LARGE', `total ${total} exceeds ${LIMITS.amount}`);
  if (paidAmount > total) throw new BadRequestError('OVERPAYMENT', `payments ${paidAmount} exceed total ${total}`);
  return paidAmount === total;
}

@Injectable()
export class SalesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly stock: StockService,
  ) {}

  async getSale({shop}: Actor, id: string): Promise<Sale> {
    const sale = await this.findSale({id, shopId: shop.id});
    if (!sale) throw new NotFoundError('Sale', id);
    return sale;
  }

  createSale(actor: Actor, body: CreateSaleBody): Promise<Sale> {
    return createIdempotently(
      () => this.dataSource.transaction(manager => this.insertSale(manager, actor, body)),
      () => this.findSale({clientId: body.clientId, shopId: actor.shop.id}),
    );
  }

  private async findSale(where: FindOptionsWhere<Sale>): Promise<Sale | null> {
    const [sale] = await this.dataSource.manager.find(Sale, {
      where,
      relations: {lines: true, payments: true},
      order: {lines: {lineIndex: 'ASC'}, payments: {at: 'ASC'}},
    });
    return sale ?? null;
  }

  private async insertSale(manager: EntityManager, actor: Actor, body: CreateSaleBody): Promise<Sale> {
    const {shop} = actor;
    const id = crypto.randomUUID();
    const now = new Date();
    const isPaid = checkFullyPaid(body);
    // Every sale paid wholly in cash comes through a device's queue.
    const isQueued = isPaid && body.payments.every(payment => payment.tender === 'cash');
    const createdAt = isQueued && body.createdAt && body.createdAt < now ? body.createdAt : now;
    const staffId = isQueued ? await this.resolveSellerId(manager, actor, body.staffId) : actor.staff.id;

    const titles = await this.stock.lockTitles(
      manager,
      shop.id,
      body.lines.map(line => line.titleId),
    );
    const lines = buildSaleLines(body.lines, {saleId: id, shop, titles, isQueued});
    const {subtotal, tax, total} = calculateTotals(lines);
    const receiptNo = isPaid ? await incrementCounter(manager, shop.id, 'receiptNo') : null;
    const payments = body.payments.map<Payment>(({tender, amount, tendered = amount}) => ({
      id: crypto.randomUUID(),
      shopId: shop.id,
      saleId: id,
      tender,
      amount,
      tendered,
      status: 'succeeded',
      processorRef: null,
      staffId,
      tillId: body.tillId ?? null,
      at: createdAt,
    }));
    const sale: Sale = {
      id,
      shopId: shop.id,
      clientId: body.clientId,
      receiptNo,
      staffId,
      customerId: null,
      status: isPaid ? 'paid' : 'open',
      subtotal,
      tax,
      total,
      createdAt,
      syncedAt: now,
      lines,
      payments,
    };

    await manager.insert(Sale, sale);
    await manager.insert(SaleLine, lines);
    await manager.insert(Payment, payments);
    if (receiptNo !== null) {
      await this.stock.recordMovements(
        manager,
        {shopId: shop.id, staffId, reason: 'sale', refId: id, refNumber: receiptNo, at: createdAt},
        body.lines.map(({titleId, qty}) => ({titleId, qty: -qty})),
      );
    }
    return sale;
  }

  /** A queued sale keeps its seller, who may have been deactivated since. */
  private async resolveSellerId(manager: EntityManager, {shop, staff}: Actor, sellerId = staff.id): Promise<string> {
    if (sellerId !== staff.id && !(await manager.existsBy(Staff, {id: sellerId, shopId: shop.id}))) {
      throw new NotFoundError('Staff', sellerId);
    }
    return sellerId;
  }
}
