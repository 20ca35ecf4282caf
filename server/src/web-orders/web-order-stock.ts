import {ConflictError} from '../common/errors.js';
import {getAvailableStock} from '../domain/stock.js';
import type {LockedTitles} from '../stock/stock.service.js';
import type {Title} from '../titles/title.entity.js';

export interface OrderedQty {
  titleId: string;
  qty: number;
}

/** Returns how many copies the website may sell. An open price is typed at the till, so it has none to sell. */
export function getOrderableQty(title: Pick<Title, 'onHand' | 'reserved' | 'trackStock' | 'openPrice'>): number {
  if (title.openPrice) return 0;
  return title.trackStock ? Math.max(0, getAvailableStock(title)) : Infinity;
}

/** Returns one line per title, in order of first appearance. */
export function mergeLines(lines: readonly OrderedQty[]): OrderedQty[] {
  const qtyByTitleId = new Map<string, number>();
  for (const {titleId, qty} of lines) qtyByTitleId.set(titleId, (qtyByTitleId.get(titleId) ?? 0) + qty);
  return [...qtyByTitleId].map(([titleId, qty]) => ({titleId, qty}));
}

/** `lines` must be merged. */
export function findShortLine(lines: readonly OrderedQty[], titles: LockedTitles): OrderedQty | undefined {
  return lines.find(({titleId, qty}) => qty > getOrderableQty(titles.getTitle(titleId)));
}

export function assertInStock(lines: readonly OrderedQty[], titles: LockedTitles): void {
  const line = findShortLine(lines, titles);
  if (line) {
    throw new ConflictError(
      'INSUFFICIENT_STOCK',
      `qty ${line.qty} exceeds the available stock of Title ${line.titleId}`,
    );
  }
}
