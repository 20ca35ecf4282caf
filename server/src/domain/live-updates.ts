/** Cache tags. A query provides them; a mutation invalidates them on every device of the shop. */
export const RESOURCE_TAGS = [
  'Shop',
  'Staff',
  'Titles',
  'Sales',
  'ParkedBaskets',
  'Customers',
  'Returns',
  'CashUps',
  'Reports',
  'Suppliers',
  'PurchaseOrders',
  'SupplierReturns',
  'Stocktakes',
  'WebOrders',
  'SpecialOrders',
  'Website',
  'Imports',
  'Devices',
] as const;
export type ResourceTag = (typeof RESOURCE_TAGS)[number];

/** The socket.io events from server to app. They carry no data: the app fetches what changed. */
export interface LiveUpdateEvents {
  changed: (tags: ResourceTag[]) => void;
}
