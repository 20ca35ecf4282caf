import {ConflictError} from '../common/errors.js';
import {Stocktake} from './stocktake.entity.js';

/** Whether `title` is one that `stocktake` counts. */
export const IS_IN_SCOPE_SQL = `(title.track_stock AND stocktake.location IN ('', title.location))`;

/** Sums each title's movements since its count. The first count's time lets the index skip the shop's history. */
const LATER_MOVEMENTS_SQL = `
  SELECT title_id, sum(qty) AS qty
  FROM stock_movement JOIN stocktake_line USING (title_id)
  WHERE stocktake_id = $1 AND at > counted_at AND reason <> 'stocktake'
    AND at > (SELECT min(counted_at) FROM stocktake_line WHERE stocktake_id = $1)
  GROUP BY title_id`;

/**
 * Compares open stocktake $1 with the stock of shop $2. `expected_qty` is the stock when the title was counted: `on_hand`
 * less the movements dated later. A queued sale is dated when it was made, so it does not matter when it arrived. Another
 * stocktake's correction describes no physical movement, so it stays in `expected_qty`.
 */
export const LIVE_LINES_SQL = `
  SELECT title.id AS title_id, title.cost_minor, line.counted_qty,
         CASE WHEN ${IS_IN_SCOPE_SQL} THEN title.on_hand - coalesce(later.qty, 0) END AS expected_qty
  FROM stocktake
  JOIN title ON title.shop_id = $2
  LEFT JOIN stocktake_line line ON line.stocktake_id = $1 AND line.title_id = title.id
  LEFT JOIN (${LATER_MOVEMENTS_SQL}) later ON later.title_id = title.id
  WHERE stocktake.id = $1 AND (line.title_id IS NOT NULL OR (${IS_IN_SCOPE_SQL} AND title.on_hand <> 0))`;

export function assertCounting({id, status}: Stocktake): void {
  if (status !== 'counting') throw new ConflictError('STOCKTAKE_CLOSED', `stocktake ${id} has status ${status}`);
}
