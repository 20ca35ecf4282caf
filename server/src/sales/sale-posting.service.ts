import {Injectable} from '@nestjs/common';
import type {EntityManager} from 'typeorm';
import {StockService, type LockedTitles, type StockChange} from '../stock/stock.service.js';
import type {ReservedLine} from './reservations.service.js';
import type {Sale} from './sale.entity.js';

function listStockChanges({lines}: Sale, direction: 1 | -1): StockChange[] {
  return lines.flatMap(({titleId, qty}) => (titleId === null ? [] : [{titleId, qty: direction * qty}]));
}

/** Writes the effects of a sale on stock. */
@Injectable()
export class SalePostingService {
  constructor(private readonly stock: StockService) {}

  lockTitles(
    manager: EntityManager,
    shopId: string,
    lines: ({titleId: string | null} | ReservedLine)[],
  ): Promise<LockedTitles> {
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
}
