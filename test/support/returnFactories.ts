import {buildPayment, buildSale} from './factories';

export function buildSaleSummary() {
  return {...buildSale(), firstTitle: 'Middlemarch', lineCount: 1, itemCount: 2, returnedCount: 0, tenders: ['cash']};
}

export function buildSaleDetails(fields = {}) {
  const pricing = {qty: 2, unitPrice: 1000, listPrice: 1000, discountPct: 0, taxRatePct: 20, lineTotal: 2000};
  return {
    sale: buildSale({
      lines: [{id: 'line-1', saleId: 'sale-1', titleId: 'title-1', title: 'Middlemarch', returnedQty: 0, ...pricing}],
    }),
    customerEmail: '',
    saleAgeDays: 1,
    refundSources: [{paymentId: 'payment-1', tender: 'cash', refundableAmount: 2000, isOnline: false}],
    returns: [],
    ...fields,
  };
}

export function buildRefund(fields = {}) {
  return buildPayment({
    id: 'refund-1',
    clientId: 'refund-client-1',
    returnId: 'return-1',
    refundedPaymentId: 'payment-1',
    amount: -1000,
    ...fields,
  });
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
    createdAt: '2026-06-01T10:00:00.000Z',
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
