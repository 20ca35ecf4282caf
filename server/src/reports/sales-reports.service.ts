import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import type {DateRange} from '../common/local-dates.js';
import {loadOffsetPage, type Page} from '../common/pagination.js';
import type {Shop} from '../shops/shop.entity.js';
import {getPeriodParameters, RETURN_IN_PERIOD, RETURNED_LINES, SALE_IN_PERIOD} from './report-period.js';
import type {MarginRow, SalesSummary, TakingsRow, TaxRow, TitleSalesQuery, TitleSalesRow} from './reports.schemas.js';

@Injectable()
export class SalesReportsService {
  constructor(private readonly dataSource: DataSource) {}

  /** Payments towards account balances are listed apart, because their sales have counted already as `account`. */
  async getTakings(shop: Shop, range: DateRange): Promise<{items: TakingsRow[]; accountPayments: TakingsRow[]}> {
    const rows = await this.dataSource.query<(TakingsRow & {isAccountPayment: boolean})[]>(
      `SELECT (at AT TIME ZONE $4)::date AS date, tender, customer_id IS NOT NULL AS "isAccountPayment", sum(amount) AS amount
       FROM payment WHERE shop_id = $1 AND status = 'succeeded' AND at >= $2 AND at < $3
       GROUP BY 1, 2, 3 ORDER BY 1, 2`,
      [...getPeriodParameters(shop, range), shop.timeZone],
    );
    return {
      items: rows.filter(row => !row.isAccountPayment),
      accountPayments: rows.filter(row => row.isAccountPayment),
    };
  }

  async getSummary(shop: Shop, range: DateRange): Promise<SalesSummary> {
    const [summary] = await this.dataSource.query<[SalesSummary]>(
      `SELECT * FROM
         (SELECT count(*) AS "saleCount", coalesce(sum(total), 0) AS "salesTotal" FROM sale WHERE ${SALE_IN_PERIOD}) sales,
         (SELECT count(*) AS "returnCount", coalesce(sum(total), 0) AS "returnsTotal" FROM return WHERE ${RETURN_IN_PERIOD}) returns`,
      getPeriodParameters(shop, range),
    );
    return summary;
  }

  /** Lists titles by copies sold less copies returned. */
  listTitleSales(shop: Shop, query: TitleSalesQuery): Promise<Page<TitleSalesRow>> {
    return loadOffsetPage(query, (limit, offset) =>
      this.dataSource.query<TitleSalesRow[]>(
        `WITH total AS (
           SELECT title_id, sum(qty) AS qty, sum(amount) AS revenue FROM (
             SELECT title_id, qty, line_total AS amount
             FROM sale JOIN sale_line line ON line.sale_id = sale.id WHERE ${SALE_IN_PERIOD}
             UNION ALL
             SELECT title_id, -return_line.qty, -return_line.amount FROM ${RETURNED_LINES} WHERE ${RETURN_IN_PERIOD}
           ) line GROUP BY title_id HAVING sum(qty) <> 0
         )
         SELECT id, isbn, title, author, cover_id AS "coverId", qty, revenue
         FROM total JOIN title ON title.id = title_id
         WHERE $4 = 'all' OR isbn IS NOT NULL
         ORDER BY qty DESC, revenue DESC, id LIMIT $5 OFFSET $6`,
        [...getPeriodParameters(shop, query), query.scope, limit, offset],
      ),
    );
  }

  /** Rounds once per sale and rate, as `calculateTotals` does, so that the sum equals the receipts' tax. */
  getTax(shop: Shop, range: DateRange): Promise<TaxRow[]> {
    return this.dataSource.query<TaxRow[]>(
      `SELECT tax_rate_pct AS "taxRatePct", sum(gross) AS gross, sum(tax) AS tax FROM (
         SELECT tax_rate_pct, sum(line_total) AS gross, round(sum(line_total) * tax_rate_pct / (100 + tax_rate_pct)) AS tax
         FROM sale JOIN sale_line line ON line.sale_id = sale.id WHERE ${SALE_IN_PERIOD}
         GROUP BY tax_rate_pct, CASE WHEN tax_rate_pct > 0 THEN sale.id END
         UNION ALL
         SELECT tax_rate_pct, -return_line.amount, -return_line.tax FROM ${RETURNED_LINES} WHERE ${RETURN_IN_PERIOD}
       ) band GROUP BY tax_rate_pct ORDER BY tax_rate_pct`,
      getPeriodParameters(shop, range),
    );
  }

  /** A returned copy gives its cost back only if it was restocked. */
  getMargin(shop: Shop, range: DateRange): Promise<MarginRow[]> {
    return this.dataSource.query<MarginRow[]>(
      `SELECT (at AT TIME ZONE $4)::date AS date, sum(net_revenue) AS "netRevenue", sum(cost) AS cost,
              sum(uncosted_qty) AS "uncostedCopyCount"
       FROM (
         SELECT sale.created_at AS at, CASE WHEN line_index = 0 THEN sale.total - sale.tax ELSE 0 END AS net_revenue,
                qty::bigint * unit_cost AS cost, CASE WHEN unit_cost = 0 AND title_id IS NOT NULL THEN qty ELSE 0 END AS uncosted_qty
         FROM sale JOIN sale_line line ON line.sale_id = sale.id WHERE ${SALE_IN_PERIOD}
         UNION ALL
         SELECT return.created_at, return_line.tax - return_line.amount,
                CASE WHEN restock THEN -return_line.qty::bigint * unit_cost ELSE 0 END, 0
         FROM ${RETURNED_LINES} WHERE ${RETURN_IN_PERIOD}
       ) line GROUP BY 1 ORDER BY 1`,
      [...getPeriodParameters(shop, range), shop.timeZone],
    );
  }
}
