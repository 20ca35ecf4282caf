import {ConflictError} from '../common/errors.js';
import {Stocktake} from './stocktake.entity.js';

/** Whether `title` is one that `stocktake` counts. */
export const IS_IN_SCOPE_SQL = `(title.track_stock AND stocktake.location IN ('', title.location))`;

/**
 * Compares open stocktake $1 with the stock. `expected_qty` is the stock when the title was counted: `on_hand` less the
 * movements dated later. A queued sale is dated when it was made, so it does not matter when it arrived. Another
 * stocktake's correction describes no physical movement, so it stays in `expected_qty`.
 */
export const LIVE_LINES_SQL = `
  SELECT title.id AS title_id, title.cost_minor, line.counted_qty,
         CASE WHEN NOT ${IS_IN_SCOPE_SQL} THEN NULL
              WHEN line.counted_at IS NULL THEN title.on_hand
              ELSE title.on_hand - (
                SELECT coalesce(sum(qty), 0) FROM stock_movement
                WHERE title_id = title.id AND at > line.counted_at AND reason <> 'stocktake'
              )
         END AS expected_qty
  FROM stocktake
  JOIN title ON title.shop_id = stocktake.shop_id
  LEFT JOIN stocktake_line line ON line.stocktake_id = $1 AND line.title_id = title.id
  WHERE stocktake.id = $1 AND (line.title_id IS NOT NULL OR (${IS_IN_SCOPE_SQL} AND title.on_hand <> 0))`;

export function assertCounting({id, status}: Stocktake): void {
  if (status !== 'counting') throw new ConflictError('STOCKTAKE_CLOSED', `stocktake ${id} has status ${status}`);
}
