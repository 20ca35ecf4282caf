import {z} from 'zod';
import {idSchema} from '../common/schemas.js';
import {WEBSITE_LIMITS} from '../domain/website.js';
import {mergeLines, type OrderedQty} from '../web-orders/web-order-stock.js';

export const BASKET_COOKIE = 'basket';
export const BASKET_MAX_AGE_MS = 30 * 86_400_000;

const lineSchema = z.tuple([idSchema, z.coerce.number().int().min(1).max(WEBSITE_LIMITS.basketQty)]);

/** Returns `<titleId>_<qty>` pairs separated by dots. Prices are never taken from the browser. */
export function encodeBasket(lines: readonly OrderedQty[]): string {
  return lines.map(({titleId, qty}) => `${titleId}_${qty}`).join('.');
}

/** Drops malformed lines, and sums the lines of one title. */
export function decodeBasket(text: unknown): OrderedQty[] {
  if (typeof text !== 'string') return [];
  const lines = text.split('.', WEBSITE_LIMITS.basketLineCount).flatMap(pair => {
    const {data} = lineSchema.safeParse(pair.split('_'));
    return data ? [{titleId: data[0], qty: data[1]}] : [];
  });
  return mergeLines(lines);
}

/** Sets, rather than adds to, the quantity, so that a form submitted twice has one effect. A `qty` of 0 removes. */
export function setBasketQty(lines: readonly OrderedQty[], change: OrderedQty): OrderedQty[] {
  const index = lines.findIndex(line => line.titleId === change.titleId);
  return (index === -1 ? [...lines, change] : lines.with(index, change)).filter(line => line.qty > 0);
}
