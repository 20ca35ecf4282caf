export const TITLE_FORMATS = ['hardback', 'paperback', 'other'] as const;
export type TitleFormat = (typeof TITLE_FORMATS)[number];

export const FORMAT_LABELS: Record<TitleFormat, string> = {
  hardback: 'Hardback',
  paperback: 'Paperback',
  other: 'Other',
};

export const MOVEMENT_REASONS = [
  'opening',
  'sale',
  'void',
  'return',
  'receive',
  'adjust',
  'supplierReturn',
  'stocktake',
  'webReserve',
  'webRelease',
  'specialOrderReserve',
  'specialOrderRelease',
] as const;
export type MovementReason = (typeof MOVEMENT_REASONS)[number];

export const MOVEMENT_REASON_LABELS: Record<MovementReason, string> = {
  opening: 'Opening stock',
  sale: 'Sold',
  void: 'Sale voided',
  return: 'Returned',
  receive: 'Received',
  adjust: 'Adjusted',
  supplierReturn: 'Returned to supplier',
  stocktake: 'Stocktake',
  webReserve: 'Reserved online',
  webRelease: 'Reservation released',
  specialOrderReserve: 'Put aside for a customer',
  specialOrderRelease: 'Reservation released',
};

export function getAvailableStock({onHand, reserved}: {onHand: number; reserved: number}): number {
  return onHand - reserved;
}

/** Returns whether a copy that an order holds has been sold to someone else or written off. */
export function isReservedStockMissing(title: {onHand: number; reserved: number}): boolean {
  return title.reserved > 0 && getAvailableStock(title) < 0;
}
