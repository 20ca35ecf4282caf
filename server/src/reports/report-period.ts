import {getDayStart, getNextDayStart, type DateRange} from '../common/local-dates.js';
import type {Shop} from '../shops/shop.entity.js';

/** Returns the SQL parameters $1 to $3 of a report: the shop's id, and the instants that start and follow `range`. */
export function getPeriodParameters({id, timeZone}: Shop, {from, to}: DateRange): [string, Date, Date] {
  return [id, getDayStart(from, timeZone), getNextDayStart(to, timeZone)];
}

/** Voided sales count in no period. */
export const SALE_IN_PERIOD =
  "sale.shop_id = $1 AND sale.status = 'paid' AND sale.created_at >= $2 AND sale.created_at < $3";

/** A return counts in the period in which it was made, not in that of its sale. */
export const RETURN_IN_PERIOD = 'return.shop_id = $1 AND return.created_at >= $2 AND return.created_at < $3';

export const RETURNED_LINES = `return
  JOIN return_line ON return_line.return_id = return.id
  JOIN sale_line line ON line.id = return_line.sale_line_id`;
