import {applyDiscount} from './pricing.ts';

/** The most lines in a purchase order, delivery or supplier return. */
export const MAX_DOCUMENT_LINE_COUNT = 1000;
export const MAX_LEAD_DAYS = 365;
/** The period of "sold recently". */
export const RECENT_SALES_DAYS = 30;

export const PURCHASE_ORDER_STATUSES = ['draft', 'sent', 'partReceived', 'received', 'cancelled'] as const;
export type PurchaseOrderStatus = (typeof PURCHASE_ORDER_STATUSES)[number];

/** The statuses in which each action is allowed. */
export const PURCHASE_ORDER_ACTIONS = {
  edit: ['draft'],
  send: ['draft'],
  receive: ['sent', 'partReceived'],
  close: ['partReceived'],
  cancel: ['draft', 'sent', 'partReceived'],
} satisfies Record<string, PurchaseOrderStatus[]>;

export const SUPPLIER_RETURN_STATUSES = ['draft', 'shipped', 'credited', 'cancelled'] as const;
export type SupplierReturnStatus = (typeof SUPPLIER_RETURN_STATUSES)[number];

export const SUPPLIER_RETURN_ACTIONS = {
  edit: ['draft'],
  ship: ['draft'],
  credit: ['shipped', 'credited'],
  cancel: ['draft'],
} satisfies Record<string, SupplierReturnStatus[]>;

export const SPECIAL_ORDER_STATUSES = ['waiting', 'ready', 'collected', 'cancelled'] as const;
export type SpecialOrderStatus = (typeof SPECIAL_ORDER_STATUSES)[number];

export const OPEN_SPECIAL_ORDER_STATUSES: SpecialOrderStatus[] = ['waiting', 'ready'];

export const SPECIAL_ORDER_ACTIONS = {
  reserve: ['waiting'],
  collect: ['ready'],
  cancel: OPEN_SPECIAL_ORDER_STATUSES,
} satisfies Record<string, SpecialOrderStatus[]>;

export const SPECIAL_ORDER_SOURCES = ['shop', 'website'] as const;
export type SpecialOrderSource = (typeof SPECIAL_ORDER_SOURCES)[number];

export function hasStatus({status}: {status: string}, statuses: readonly string[]): boolean {
  return statuses.includes(status);
}

export function getOutstandingQty({qtyOrdered, qtyReceived}: {qtyOrdered: number; qtyReceived: number}): number {
  return Math.max(qtyOrdered - qtyReceived, 0);
}

/**
 * Returns the expected cost of one copy from `supplier`: the cover price less the usual discount.
 * The title's recorded cost takes precedence if it comes from that supplier, or if the supplier has no discount.
 */
export function proposeUnitCost(
  title: {priceMinor: number; costMinor: number; supplierId: string | null},
  supplier: {id: string; discountPct: number} | undefined,
): number {
  if (!supplier?.discountPct || (title.costMinor > 0 && title.supplierId === supplier.id)) return title.costMinor;
  return applyDiscount(title.priceMinor, supplier.discountPct);
}
