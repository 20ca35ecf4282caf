import type {QueuedSale} from './SaleQueue';

/** Returns, by title id, the copies sold on this device that the server's stock does not include yet. */
export function countQueuedCopies(entries: QueuedSale[]): Map<string, number> {
  const qtyByTitleId = new Map<string, number>();
  for (const {titleId, qty} of entries.flatMap(entry => entry.body.lines)) {
    qtyByTitleId.set(titleId, (qtyByTitleId.get(titleId) ?? 0) + qty);
  }
  return qtyByTitleId;
}
