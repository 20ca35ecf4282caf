import {Injectable} from '@nestjs/common';
import type {EntityManager} from 'typeorm';
import {BadRequestError} from '../common/errors.js';
import {AccountLedgerService} from '../customers/account-ledger.service.js';
import type {Customer} from '../customers/customer.entity.js';
import type {Payment} from '../payments/payment.entity.js';
import {StockService, type LockedTitles, type StockChange} from '../stock/stock.service.js';
import type {Sale} from './sale.entity.js';

function listStockChanges({lines}: Sale, direction: 1 | -1): StockChange[] {
  return lines.flatMap(({titleId, qty}) => (titleId === null ? [] : [{titleId, qty: direction * qty}]));
}

/** Writes the effects of a sale on stock and on its customer's account. */
@Injectable()
export class SalePostingService {
  constructor(
    private readonly ledger: AccountLedgerService,
    private readonly stock: StockService,
  ) {}

  async lockCustomer(manager: EntityManager, shopId: string, customerId?: string | null): Promise<Customer | null> {
    return customerId ? this.ledger.lockCustomer(manager, shopId, customerId) : null;
  }

  /** Posts the account tenders among `payments`. Throws a 409 if they exceed the credit limit. */
  async postAccountEntries(
    manager: EntityManager,
    sale: Sale,
    customer: Customer | null,
    payments: Payment[],
  ): Promise<void> {
    for (const {amount, staffId, at} of payments.filter(payment => payment.tender === 'account')) {
      if (!customer) {
        throw new BadRequestError('CUSTOMER_REQUIRED', 'tender account requires customerId', {field: 'customerId'});
      }
      const kind = amount > 0 ? 'sale' : 'void';
      await this.ledger.postEntry(manager, customer, {
        kind,
        amount,
        staffId,
        saleId: sale.id,
        reference: sale.orderReference,
        at,
      });
    }
  }

  lockTitles(manager: EntityManager, shopId: string, lines: {titleId: string | null}[]): Promise<LockedTitles> {
    return this.stock.lockTitles(
      manager,
      shopId,
      lines.flatMap(line => line.titleId ?? []),
    );
  }

  /** Takes a paid sale's copies out of stock. Its titles must be locked. */
  async removeStock(manager: EntityManager, sale: Sale): Promise<void> {
    const {shopId, staffId, id, receiptNo, createdAt} = sale;
    await this.stock.recordMovements(
      manager,
      {shopId, staffId, reason: 'sale', refId: id, refNumber: receiptNo ?? undefined, at: createdAt},
      listStockChanges(sale, -1),
    );
  }

  /** Puts a voided sale's copies back. */
  async restoreStock(manager: EntityManager, sale: Sale, staffId: string): Promise<void> {
    const {shopId, id, receiptNo, voidReason} = sale;
    await this.lockTitles(manager, shopId, sale.lines);
    await this.stock.recordMovements(
      manager,
      {shopId, staffId, reason: 'void', refId: id, refNumber: receiptNo ?? undefined, note: voidReason},
      listStockChanges(sale, 1),
    );
  }
}
