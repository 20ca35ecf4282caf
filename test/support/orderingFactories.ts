import {buildShop} from './factories';

const TIME = '2026-01-05T10:00:00.000Z';

export function buildSupplier(fields = {}) {
  return {
    id: 'supplier-1',
    shopId: buildShop().id,
    name: 'Northgate',
    email: '',
    accountRef: '',
    leadDays: 2,
    discountPct: 40,
    archived: false,
    ...fields,
  };
}

/** An order for one copy of `title`, due on 7 January 2026. */
export function buildSentOrder(title, fields = {}) {
  const supplier = buildSupplier();
  return {
    id: 'order-1',
    number: 1,
    status: 'sent',
    supplierId: supplier.id,
    supplier,
    note: '',
    qtyOrdered: 1,
    qtyReceived: 0,
    qtyOutstanding: 1,
    total: 600,
    createdAt: TIME,
    sentAt: TIME,
    dueDate: '2026-01-07',
    lines: [{poId: 'order-1', titleId: title.id, title, qtyOrdered: 1, qtyReceived: 0, unitCost: 600}],
    deliveries: [],
    ...fields,
  };
}

export function buildDemand(title, fields = {}) {
  return {...title, onOrderQty: 0, draftQty: 0, specialOrderQty: 0, recentlySoldQty: 0, suggestedQty: 0, ...fields};
}

export function buildReadySpecialOrder(title) {
  return {
    id: 'special-1',
    titleId: title.id,
    title,
    qty: 1,
    reservedQty: 1,
    status: 'ready',
    source: 'shop',
    customerId: null,
    name: 'Ida Marsh',
    email: '',
    phone: '',
    note: '',
    createdAt: TIME,
    readyAt: TIME,
    closedAt: null,
  };
}
