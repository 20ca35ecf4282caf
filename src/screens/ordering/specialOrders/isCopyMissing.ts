import {isReservedStockMissing} from '#domain/stock';
import type {SpecialOrder} from '../../../services/api';

/** Returns whether `order` holds copies of a title that has fewer on hand than all orders hold together. */
export function isCopyMissing({reservedQty, closedAt, title}: SpecialOrder): boolean {
  return closedAt === null && reservedQty > 0 && isReservedStockMissing(title);
}
