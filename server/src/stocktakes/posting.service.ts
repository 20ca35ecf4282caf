import {Injectable, type OnModuleInit} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {lockRecord} from '../common/shop-records.js';
import {StockService, type MovementSource, type StockChange} from '../stock/stock.service.js';
import {assertCounting, IS_IN_SCOPE_SQL, LIVE_LINES_SQL} from './stocktake-queries.js';
import {Stocktake} from './stocktake.entity.js';
import type {PostStocktakeBody} from './stocktakes.schemas.js';

/** Locks in id order like StockService.lockTitles, but without loading a whole shop's titles. */
async function lockTitlesInScope(manager: EntityManager, stocktakeId: string): Promise<void> {
  await manager.query(
    `SELECT count(*) FROM (
       SELECT FROM stocktake JOIN title ON title.shop_id = stocktake.shop_id AND ${IS_IN_SCOPE_SQL}
       WHERE stocktake.id = $1 ORDER BY title.id FOR NO KEY UPDATE OF title
     ) locked`,
    [stocktakeId],
  );
}

async function storeExpectedStock(manager: EntityManager, {id, shopId}: Stocktake): Promise<void> {
  await manager.query(
    `INSERT INTO stocktake_line (stocktake_id, title_id, expected_qty, cost_minor)
     SELECT $1, title_id, expected_qty, cost_minor FROM (${LIVE_LINES_SQL}) live
     ON CONFLICT (stocktake_id, title_id) DO UPDATE SET expected_qty = excluded.expected_qty, cost_minor = excluded.cost_minor`,
    [id, shopId],
  );
}

/** Skips a title that was sold or delivered during the stocktake, since it was evidently in the shop. */
async function zeroUncountedLines(manager: EntityManager, {id, createdAt}: Stocktake, countedAt: Date): Promise<void> {
  await manager.query(
    `UPDATE stocktake_line line SET counted_qty = 0, counted_at = $3
     WHERE stocktake_id = $1 AND counted_qty IS NULL
       AND NOT EXISTS (SELECT FROM stock_movement WHERE title_id = line.title_id AND at > $2)`,
    [id, createdAt, countedAt],
  );
}

@Injectable()
export class PostingService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly stock: StockService,
  ) {}

  onModuleInit(): void {
    this.stock.registerMovementHandler((manager, source, changes) => this.offsetLateSale(manager, source, changes));
  }

  /** A repeat returns the posted stocktake unchanged. */
  postStocktake({shop, staff}: Actor, id: string, {zeroesUncounted}: PostStocktakeBody): Promise<Stocktake> {
    return this.dataSource.transaction(async manager => {
      const stocktake = await lockRecord(manager, Stocktake, shop.id, id);
      if (stocktake.status === 'posted') return stocktake;
      assertCounting(stocktake);

      await lockTitlesInScope(manager, id);
      const closedAt = new Date();
      await storeExpectedStock(manager, stocktake);
      if (zeroesUncounted) await zeroUncountedLines(manager, stocktake, closedAt);
      const changes = await manager.query<StockChange[]>(
        `SELECT title_id AS "titleId", counted_qty - expected_qty AS qty
         FROM stocktake_line WHERE stocktake_id = $1 AND counted_qty <> expected_qty`,
        [id],
      );
      await this.stock.recordMovements(
        manager,
        {shopId: shop.id, reason: 'stocktake', staffId: staff.id, refId: id},
        changes,
      );
      return manager.save(Stocktake, {...stocktake, status: 'posted' as const, closedAt, closedBy: staff.id});
    });
  }

  /**
   * A queued sale can arrive after a stocktake that already missed its copies has been posted. Its movement would then
   * remove them twice, so this restores them and corrects the line of the first stocktake to count the title since.
   */
  private async offsetLateSale(manager: EntityManager, source: MovementSource, changes: StockChange[]): Promise<void> {
    if (source.reason !== 'sale' || !source.at) return;
    // Every sale comes here, and this takes a fraction of the time that the update takes to plan.
    const laterStocktakes = await manager.query<unknown[]>(
      'SELECT FROM stocktake WHERE shop_id = $1 AND closed_at > $2',
      [source.shopId, source.at],
    );
    if (laterStocktakes.length === 0) return;

    const [offsets] = await manager.query<[StockChange[], number]>(
      `WITH sold AS (
         SELECT title_id, sum(qty) AS qty FROM unnest($3::uuid[], $4::int[]) AS change (title_id, qty) GROUP BY 1
       ), first_count AS (
         SELECT DISTINCT ON (title_id) stocktake_id, title_id, sold.qty
         FROM stocktake
         JOIN stocktake_line line ON line.stocktake_id = stocktake.id
         JOIN sold USING (title_id)
         WHERE shop_id = $1 AND status = 'posted' AND closed_at > $2 AND counted_at > $2 AND expected_qty IS NOT NULL
         ORDER BY title_id, counted_at
       )
       UPDATE stocktake_line line SET expected_qty = expected_qty + first_count.qty
       FROM first_count WHERE line.stocktake_id = first_count.stocktake_id AND line.title_id = first_count.title_id
       RETURNING line.title_id AS "titleId", -first_count.qty AS qty`,
      [source.shopId, source.at, changes.map(change => change.titleId), changes.map(change => change.qty)],
    );
    await this.stock.recordMovements(
      manager,
      {shopId: source.shopId, reason: 'stocktake', staffId: null, note: 'Sold offline before it was counted'},
      offsets,
    );
  }
}
