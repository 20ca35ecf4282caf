import {Injectable} from '@nestjs/common';
import type {EntityManager} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {calculateTotals} from '../domain/pricing.js';
import {PaymentsService} from '../payments/payments.service.js';
import {incrementCounter} from '../shops/shop-counters.js';
import {SaleLine} from './sale-line.entity.js';
import {SalePostingService} from './sale-posting.service.js';
import {SALE_DEFAULTS} from './sale-rules.js';
import {Sale} from './sale.entity.js';

export interface WebOrderSaleInput {
  webOrderId: string;
  /** The gateway's id of the payment that paid for the order. A surplus payment is no part of the sale. */
  paymentRef: string;
  /** As the shopper was charged. Shipping is a line whose `titleId` is null. */
  lines: Pick<SaleLine, 'titleId' | 'title' | 'qty' | 'unitPrice' | 'taxRatePct'>[];
  at?: Date;
}

@Injectable()
export class WebOrderSalesService {
  constructor(
    private readonly payments: PaymentsService,
    private readonly posting: SalePostingService,
  ) {}

  /**
   * Inserts the paid sale of a web order that was paid online, links the order's payment to it and lowers `onHand`.
   * The caller locks the order first, and releases its reserved copies afterwards.
   */
  async insertWebOrderSale(manager: EntityManager, {shop, staff}: Actor, input: WebOrderSaleInput): Promise<Sale> {
    const {webOrderId, paymentRef, at = new Date()} = input;
    const id = crypto.randomUUID();
    const titles = await this.posting.lockTitles(manager, shop.id, input.lines);
    const lines = input.lines.map<SaleLine>(({titleId, title, qty, unitPrice, taxRatePct}, lineIndex) => ({
      id: crypto.randomUUID(),
      saleId: id,
      lineIndex,
      titleId,
      title,
      qty,
      unitPrice,
      listPrice: unitPrice,
      unitCost: titleId === null ? 0 : titles.getTitle(titleId).costMinor,
      discountPct: 0,
      taxRatePct,
      lineTotal: qty * unitPrice,
      returnedQty: 0,
    }));
    const {subtotal, tax, total} = calculateTotals(lines);
    const sale: Sale = {
      ...SALE_DEFAULTS,
      id,
      shopId: shop.id,
      clientId: id,
      receiptNo: await incrementCounter(manager, shop.id, 'receiptNo'),
      staffId: staff.id,
      webOrderId,
      status: 'paid',
      subtotal,
      tax,
      total,
      createdAt: at,
      syncedAt: new Date(),
      lines,
      payments: [],
    };

    await manager.insert(Sale, sale);
    await manager.insert(SaleLine, lines);
    await this.payments.linkWebOrderPayment(manager, webOrderId, paymentRef, id);
    await this.posting.removeStock(manager, sale);
    return sale;
  }
}
