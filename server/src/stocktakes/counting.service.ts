import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {loadPage, type Page, type PageQuery} from '../common/pagination.js';
import {assertRecordsExist, loadRecord, lockRecord} from '../common/shop-records.js';
import {Title} from '../titles/title.entity.js';
import {StocktakeCount} from './stocktake-count.entity.js';
import {StocktakeLine} from './stocktake-line.entity.js';
import {assertCounting, IS_IN_SCOPE_SQL} from './stocktake-queries.js';
import {Stocktake} from './stocktake.entity.js';
import type {AddCountsBody, CountedTitle, CountTotals, Progress} from './stocktakes.schemas.js';

/** Recalculates the lines of `titleIds` from each one's last recount and the counts since. */
function updateLines(manager: EntityManager, stocktakeId: string, titleIds: string[]): Promise<CountTotals['totals']> {
  return manager.query(
    `WITH scan AS (
       SELECT * FROM stocktake_count WHERE stocktake_id = $1 AND title_id = ANY($2)
     ), recount AS (
       SELECT DISTINCT ON (title_id) * FROM scan WHERE is_recount ORDER BY title_id, counted_at DESC, client_id
     )
     INSERT INTO stocktake_line (stocktake_id, title_id, counted_qty, counted_at)
     SELECT $1, title_id, greatest(sum(scan.qty), 0), min(scan.counted_at)
     FROM scan LEFT JOIN recount USING (title_id)
     WHERE recount.client_id IS NULL OR scan.client_id = recount.client_id OR scan.counted_at > recount.counted_at
     GROUP BY title_id
     ON CONFLICT (stocktake_id, title_id)
     DO UPDATE SET counted_qty = excluded.counted_qty, counted_at = excluded.counted_at, updated_at = now()
     RETURNING title_id AS "titleId", counted_qty AS "countedQty"`,
    [stocktakeId, titleIds],
  );
}

@Injectable()
export class CountingService {
  constructor(private readonly dataSource: DataSource) {}

  /** Ignores a count whose `clientId` is stored already. */
  addCounts({shop, staff}: Actor, stocktakeId: string, {counts}: AddCountsBody): Promise<CountTotals> {
    const receivedAtMs = Date.now();
    const titleIds = [...new Set(counts.map(count => count.titleId))];
    const rows = counts.map<StocktakeCount>(({ageMs, ...count}) => ({
      ...count,
      stocktakeId,
      staffId: staff.id,
      countedAt: new Date(receivedAtMs - ageMs),
    }));
    return this.dataSource.transaction(async manager => {
      assertCounting(await lockRecord(manager, Stocktake, shop.id, stocktakeId));
      await assertRecordsExist(manager, Title, shop.id, titleIds);
      await manager.createQueryBuilder().insert().into(StocktakeCount).values(rows).orIgnore().execute();
      return {totals: await updateLines(manager, stocktakeId, titleIds)};
    });
  }

  async getProgress({shop}: Actor, id: string): Promise<Progress> {
    const {manager} = this.dataSource;
    await loadRecord(manager, Stocktake, shop.id, id);
    const [progress] = await manager.query<[Progress]>(
      `SELECT count(line.counted_qty) AS "countedTitleCount", coalesce(sum(line.counted_qty), 0) AS "countedCopyCount",
              count(*) FILTER (WHERE line.counted_qty IS NULL AND title.on_hand <> 0) AS "uncountedTitleCount"
       FROM stocktake
       JOIN title ON title.shop_id = $2 AND ${IS_IN_SCOPE_SQL}
       LEFT JOIN stocktake_line line ON line.stocktake_id = $1 AND line.title_id = title.id
       WHERE stocktake.id = $1`,
      [id, shop.id],
    );
    return progress;
  }

  async listCountedTitles({shop}: Actor, id: string, query: PageQuery): Promise<Page<CountedTitle>> {
    const {manager} = this.dataSource;
    await loadRecord(manager, Stocktake, shop.id, id);
    const builder = manager
      .createQueryBuilder(StocktakeLine, 'line')
      .innerJoinAndSelect('line.title', 'title')
      .where('line.stocktakeId = :id AND line.countedQty IS NOT NULL', {id});
    const {items, nextCursor} = await loadPage(builder, query, {keys: ['updatedAt', 'titleId'], direction: 'DESC'});
    return {items: items.map(line => ({...line.title, countedQty: line.countedQty ?? 0})), nextCursor};
  }
}
