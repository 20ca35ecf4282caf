/** Ids for a request body: a new `clientId`, and rows of the caller's own shop. */
export interface BodyIds {
  clientId: string;
  supplierId: string;
  titleId: string;
}

export interface RouteEntry {
  /** Who may call the route. `session` is anyone signed in, with or without a shop. */
  access: 'public' | 'session' | 'staff' | 'managers';
  /** A valid body, for a route with an `{id}` that an empty body does not satisfy. */
  buildBody?: (ids: BodyIds) => object;
  query?: Record<string, string>;
  hasImage?: boolean;
}

/** Keyed by method and OpenAPI path. Each file in routes/ holds one area's part. */
export type RouteTable = Record<string, RouteEntry>;

export const ROUTE_TABLE: RouteTable = Object.assign(
  {},
  ...Object.values(import.meta.glob('./routes/*.ts', {eager: true, import: 'default'})),
);

/** The entity that a path's `{id}` denotes, by the path's first segment. */
export const ENTITY_NAMES = {
  'cash-ups': 'CashUp',
  customers: 'Customer',
  imports: 'ImportJob',
  'parked-baskets': 'ParkedBasket',
  payments: 'Payment',
  'purchase-orders': 'PurchaseOrder',
  returns: 'Return',
  sales: 'Sale',
  'special-orders': 'SpecialOrder',
  staff: 'Staff',
  stocktakes: 'Stocktake',
  'supplier-returns': 'SupplierReturn',
  suppliers: 'Supplier',
  titles: 'Title',
  'web-orders': 'WebOrder',
};
