const TIME = '2026-06-01T10:00:00.000Z';
const SALE_FIELDS = {
  id: 'sale-1',
  clientId: 'sale-client-1',
  receiptNo: 7,
  status: 'paid',
  total: 2000,
  refundDue: 0,
  customerName: null,
  createdAt: TIME,
};

export function buildSaleSummary() {
  return {...SALE_FIELDS, firstTitle: 'Middlemarch', lineCount: 1, itemCount: 2, returnedCount: 0, tenders: ['cash']};
}

export function buildSaleDetails(fields = {}) {
  const pricing = {qty: 2, unitPrice: 1000, listPrice: 1000, discountPct: 0, taxRatePct: 20, lineTotal: 2000};
  return {
    sale: {
      ...SALE_FIELDS,
      shopId: 'shop-1',
      staffId: 'staff-1',
      staffName: 'Ada Owner',
      customerId: null,
      orderReference: '',
      webOrderId: null,
      subtotal: 2000,
      tax: 333,
      voidedAt: null,
      voidReason: '',
      syncedAt: TIME,
      lines: [{id: 'line-1', saleId: 'sale-1', titleId: 'title-1', title: 'Middlemarch', returnedQty: 0, ...pricing}],
      payments: [],
    },
    customerEmail: '',
    saleAgeDays: 1,
    refundSources: [{paymentId: 'payment-1', tender: 'cash', refundableAmount: 2000, isOnline: false}],
    returns: [],
    ...fields,
  };
}

export function buildRefund(fields = {}) {
  return {
    id: 'refund-1',
    clientId: 'refund-client-1',
    saleId: null,
    returnId: 'return-1',
    webOrderId: null,
    customerId: null,
    refundedPaymentId: 'payment-1',
    tender: 'cash',
    isOnline: false,
    amount: -1000,
    tendered: null,
    status: 'succeeded',
    processorRef: null,
    cardName: null,
    cardLastFour: null,
    reference: '',
    message: '',
    tillId: null,
    at: TIME,
    ...fields,
  };
}

export function buildSaleReturn(fields = {}) {
  return {
    id: 'return-1',
    clientId: 'return-client-1',
    number: 1,
    saleId: 'sale-1',
    receiptNo: 7,
    customerId: null,
    customerName: null,
    staffId: 'staff-1',
    staffName: 'Ada Owner',
    approvedBy: null,
    approverName: null,
    reason: 'unwanted',
    note: '',
    refundMethod: 'original',
    refundStatus: 'refunded',
    amountDue: 0,
    total: 1000,
    tax: 167,
    createdAt: TIME,
    lines: [
      {
        returnId: 'return-1',
        saleLineId: 'line-1',
        title: 'Middlemarch',
        taxRatePct: 20,
        qty: 1,
        amount: 1000,
        tax: 167,
        restock: true,
      },
    ],
    payments: [buildRefund()],
    ...fields,
  };
}

export function buildCashUp() {
  return {
    id: 'cash-up-1',
    tillId: 'till-1',
    tillName: 'Front counter',
    openingFloat: 5000,
    openedAt: TIME,
    openedBy: {name: 'Ada Owner'},
    closedAt: null,
    closedBy: null,
    note: '',
    tenderTotals: [],
    movements: [],
    paidIn: 0,
    paidOut: 0,
    expectedCash: 5000,
    countedCash: null,
    variance: null,
    lateCash: 0,
  };
}
