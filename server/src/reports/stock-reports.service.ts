import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {getDayStart} from '../common/local-dates.js';
import {loadOffsetPage, type Page} from '../common/pagination.js';
import type {Shop} from '../shops/shop.entity.js';
import type {SlowStockQuery, SlowStockRow, StockValueRow} from './reports.schemas.js';

@Injectable()
export class StockReportsService {
  constructor(private readonly dataSource: DataSource) {}

  /** Values today's stock by location. A title with negative stock counts as none. */
  getStockValue(shop: Shop): Promise<StockValueRow[]> {
    return this.dataSource.query<StockValueRow[]>(
      `SELECT location, count(*) AS "titleCount", sum(on_hand) AS "copyCount",
              sum(on_hand::bigint * cost_minor) AS "costValue", sum(on_hand::bigint * price_minor) AS "retailValue"
       FROM title WHERE shop_id = $1 AND on_hand > 0
       GROUP BY location ORDER BY location`,
      [shop.id],
    );
  }

  /** Lists the titles in stock that have neither sold nor arrived since the date, those with most money in them first. */
  listSlowStock(shop: Shop, query: SlowStockQuery): Promise<Page<SlowStockRow>> {
    return loadOffsetPage(query, (limit, offset) =>
      this.dataSource.query<SlowStockRow[]>(
        `SELECT slow.*, (SELECT max(at) FROM stock_movement WHERE title_id = slow.id AND reason = 'sale') AS "lastSoldAt"
         FROM (
           SELECT id, isbn, title, author, cover_id AS "coverId", location, on_hand - reserved AS "availableQty",
                  (on_hand - reserved)::bigint * cost_minor AS "costValue"
           FROM title
           WHERE shop_id = $1 AND on_hand > reserved AND NOT EXISTS (
             SELECT FROM stock_movement WHERE title_id = title.id AND at >= $2 AND reason IN ('sale', 'receive', 'opening')
           )
           ORDER BY "costValue" DESC, id LIMIT $3 OFFSET $4
         ) slow ORDER BY "costValue" DESC, id`,
        [shop.id, getDayStart(query.since, shop.timeZone), limit, offset],
      ),
    );
  }
}
