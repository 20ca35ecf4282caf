import {v4 as createUuid} from 'uuid';
import {buildSearchText, normalizeText} from '#domain/search';

export function buildShop(fields = {}) {
  return {
    id: 'shop-1',
    slug: 'test-books',
    name: 'Test Books',
    currency: 'GBP',
    taxRatePct: 20,
    returnsDays: 30,
    managerRefundLimit: 5000,
    receiptFooter: '',
    timeZone: 'Europe/London',
    address: '',
    phone: '',
    taxNumber: '',
    webPublished: false,
    webBlurb: '',
    shippingFee: 0,
    createdAt: '2026-01-01T00:00:00.000Z',
    ...fields,
  };
}

export function buildStaff(fields = {}) {
  return {
    id: 'staff-1',
    shopId: 'shop-1',
    email: 'ada@example.com',
    name: 'Ada Owner',
    role: 'owner',
    active: true,
    ...fields,
  };
}

/** Returns a title that satisfies both the Title and the CatalogueTitle schema. */
export function buildTitle(fields = {}) {
  const title = {
    id: createUuid(),
    shopId: 'shop-1',
    isbn: null,
    barcode: null,
    title: 'Middlemarch',
    author: 'George Eliot',
    publisher: '',
    format: 'paperback',
    priceMinor: 1000,
    costMinor: 0,
    taxRatePct: null,
    onHand: 5,
    reserved: 0,
    reorderLevel: null,
    supplierId: null,
    location: '',
    coverId: null,
    description: '',
    onWeb: false,
    trackStock: true,
    openPrice: false,
    quickKey: false,
    archived: false,
    updatedAt: '2026-01-01T00:00:00.000Z',
    ...fields,
  };
  return {...title, sortTitle: normalizeText(title.title), searchText: buildSearchText(title)};
}

export function buildCustomer(fields = {}) {
  return {
    id: 'customer-1',
    shopId: 'shop-1',
    name: 'Abbey School',
    email: '',
    phone: '',
    address: '',
    notes: '',
    creditLimitMinor: 5000,
    balanceMinor: 4500,
    discountPct: 0,
    erasedAt: null,
    createdAt: '2026-01-01T00:00:00.000Z',
    ...fields,
  };
}

export function buildPayment(fields = {}) {
  return {
    id: 'payment-1',
    clientId: 'payment-client-1',
    saleId: null,
    returnId: null,
    webOrderId: null,
    customerId: null,
    refundedPaymentId: null,
    tender: 'cash',
    isOnline: false,
    amount: 1000,
    tendered: null,
    status: 'succeeded',
    processorRef: null,
    cardName: null,
    cardLastFour: null,
    reference: '',
    message: '',
    tillId: null,
    at: '2026-06-01T10:00:00.000Z',
    ...fields,
  };
}

export function buildSale(fields = {}) {
  return {
    id: 'sale-1',
    shopId: 'shop-1',
    clientId: 'sale-client-1',
    receiptNo: 7,
    staffId: 'staff-1',
    staffName: 'Ada Owner',
    customerId: null,
    customerName: null,
    orderReference: '',
    webOrderId: null,
    status: 'paid',
    subtotal: 2000,
    tax: 333,
    total: 2000,
    refundDue: 0,
    voidedAt: null,
    voidReason: '',
    createdAt: '2026-06-01T10:00:00.000Z',
    syncedAt: '2026-06-01T10:00:00.000Z',
    lines: [],
    payments: [],
    ...fields,
  };
}

export function buildPage(items) {
  return {items, nextCursor: null};
}
