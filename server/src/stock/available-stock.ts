import {ConflictError} from '../common/errors.js';
import {getAvailableStock} from '../domain/stock.js';
import type {Title} from '../titles/title.entity.js';

/** `title` must be locked. */
export function assertAvailableStock(title: Title, qty: number): void {
  const availableQty = Math.max(getAvailableStock(title), 0);
  if (qty <= availableQty) return;
  const message = `qty ${qty} exceeds available stock ${availableQty} of Title ${title.id}`;
  throw new ConflictError('NOT_ENOUGH_AVAILABLE', message, {title: title.title, availableQty});
}
