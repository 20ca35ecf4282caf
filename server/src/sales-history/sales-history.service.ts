import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {countDaysSince} from '../common/local-dates.js';
import type {Page} from '../common/pagination.js';
import {findReturns} from '../returns/return-queries.js';
import {ReturnRefundsService} from '../returns/return-refunds.service.js';
import {loadSale} from '../sales/sale-queries.js';
import {SaleSearchService} from './sale-search.service.js';
import type {ListSalesQuery, SaleSummary} from './sales-history.schemas.js';

@Injectable()
export class SalesHistoryService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly refunds: ReturnRefundsService,
    private readonly search: SaleSearchService,
  ) {}

  async listSales({shop}: Actor, query: ListSalesQuery): Promise<Page<SaleSummary>> {
    const {items, nextCursor} = await this.search.findSales(shop, query);
    return {items: await this.loadSummaries(items.map(sale => sale.id)), nextCursor};
  }

  async getSaleDetails({shop}: Actor, id: string) {
    const {manager} = this.dataSource;
    const sale = await loadSale(manager, shop.id, id);
    return {
      sale,
      customerEmail: sale.customer?.email ?? '',
      saleAgeDays: countDaysSince(sale.createdAt, shop.timeZone),
      refundSources: await this.refunds.listRefundSources(manager, id),
      returns: await findReturns(manager, {saleId: id}),
    };
  }

  private loadSummaries(saleIds: string[]): Promise<SaleSummary[]> {
    return this.dataSource.query(
      `SELECT sale.id, sale.client_id AS "clientId", receipt_no AS "receiptNo", sale.status, total, refund_due AS "refundDue",
              sale.created_at AS "createdAt", customer.name AS "customerName", line.*,
              ARRAY(SELECT DISTINCT tender FROM payment
                    WHERE sale_id = sale.id AND status = 'succeeded' AND amount > 0 ORDER BY tender) AS tenders
       FROM unnest($1::uuid[]) WITH ORDINALITY AS requested (id, sale_index)
       JOIN sale USING (id)
       LEFT JOIN customer ON customer.id = sale.customer_id
       CROSS JOIN LATERAL (
         SELECT (array_agg(title ORDER BY line_index))[1] AS "firstTitle", count(*) AS "lineCount",
                sum(qty) AS "itemCount", sum(returned_qty) AS "returnedCount"
         FROM sale_line WHERE sale_id = sale.id
       ) line
       ORDER BY sale_index`,
      [saleIds],
    );
  }
}
