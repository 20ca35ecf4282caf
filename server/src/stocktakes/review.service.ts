import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {loadOffsetPage, type Page} from '../common/pagination.js';
import {loadRecord} from '../common/shop-records.js';
import {LIVE_LINES_SQL} from './stocktake-queries.js';
import {Stocktake} from './stocktake.entity.js';
import type {ReviewLine, ReviewQuery, ReviewSummary} from './stocktakes.schemas.js';

const POSTED_LINES_SQL = `
  SELECT title_id, cost_minor, counted_qty, expected_qty
  FROM stocktake JOIN stocktake_line ON stocktake_id = stocktake.id WHERE stocktake.id = $1 AND shop_id = $2`;

type SummaryRow = ReviewSummary['titleCounts'] & Omit<ReviewSummary, 'titleCounts'>;

@Injectable()
export class ReviewService {
  constructor(private readonly dataSource: DataSource) {}

  async getSummary(actor: Actor, id: string): Promise<ReviewSummary> {
    const [{missingValue, surplusValue, uncountedValue, ...titleCounts}] = await this.dataSource.query<[SummaryRow]>(
      `${await this.buildReviewCte(actor, id)}
       SELECT count(*) FILTER (WHERE review_group = 'difference') AS difference,
              count(*) FILTER (WHERE review_group = 'uncounted') AS uncounted,
              count(*) FILTER (WHERE review_group = 'match') AS match,
              count(*) FILTER (WHERE review_group = 'elsewhere') AS elsewhere,
              coalesce(-sum(value) FILTER (WHERE review_group = 'difference' AND value < 0), 0) AS "missingValue",
              coalesce(sum(value) FILTER (WHERE review_group = 'difference' AND value > 0), 0) AS "surplusValue",
              coalesce(-sum(value) FILTER (WHERE review_group = 'uncounted'), 0) AS "uncountedValue"
       FROM review`,
      [id, actor.shop.id],
    );
    return {titleCounts, missingValue, surplusValue, uncountedValue};
  }

  /** Pages by offset, because the order is by a value that is calculated for every line in any case. */
  async listLines(actor: Actor, id: string, query: ReviewQuery): Promise<Page<ReviewLine>> {
    const reviewCte = await this.buildReviewCte(actor, id);
    return loadOffsetPage(query, (limit, offset) =>
      this.dataSource.query<ReviewLine[]>(
        `${reviewCte}
         SELECT title.id, title.title, title.author, title.location, title.cover_id AS "coverId",
           counted_qty AS "countedQty", expected_qty AS "expectedQty", difference_qty AS "differenceQty",
           value AS "differenceValue"
         FROM review JOIN title ON title.id = review.title_id
         WHERE review_group = $3
         ORDER BY abs(value) DESC, title.sort_title, title.id
         LIMIT $4 OFFSET $5`,
        [id, actor.shop.id, query.group, limit, offset],
      ),
    );
  }

  /** Returns a WITH clause that defines `review` for stocktake $1 of shop $2. Throws a 404 for another shop's `id`. */
  private async buildReviewCte({shop}: Actor, id: string): Promise<string> {
    const {status} = await loadRecord(this.dataSource.manager, Stocktake, shop.id, id);
    return `
      WITH compared AS (${status === 'posted' ? POSTED_LINES_SQL : LIVE_LINES_SQL}), review AS (
        SELECT compared.*, difference_qty, difference_qty::bigint * cost_minor AS value,
               CASE WHEN expected_qty IS NULL THEN 'elsewhere' WHEN counted_qty IS NULL THEN 'uncounted'
                    WHEN difference_qty = 0 THEN 'match' ELSE 'difference' END AS review_group
        FROM compared, LATERAL (SELECT coalesce(coalesce(counted_qty, 0) - expected_qty, 0) AS difference_qty) difference
      )`;
  }
}
