import {sumBy} from '#domain/money';
import {calculateLineTotal} from '#domain/pricing';
import {calculatePaidAmount} from '#domain/sales';

const TIME = '2026-03-07T10:00:00.000Z';

function buildPayment(id, {clientId, tender, amount, tendered = null, isPending, reference = '', tillId}) {
  return {
    id,
    clientId,
    saleId: 'sale-1',
    returnId: null,
    webOrderId: null,
    customerId: null,
    refundedPaymentId: null,
    tender,
    isOnline: false,
    amount,
    tendered,
    status: isPending ? 'pending' : 'succeeded',
    processorRef: null,
    cardName: null,
    cardLastFour: null,
    reference,
    message: '',
    tillId,
    at: TIME,
  };
}

function buildOpenSale({clientId, lines}) {
  const total = sumBy(lines, calculateLineTotal);
  return {
    id: 'sale-1',
    shopId: 'shop-1',
    clientId,
    receiptNo: null,
    staffId: 'staff-1',
    staffName: 'Ada Owner',
    customerId: null,
    customerName: null,
    orderReference: '',
    webOrderId: null,
    status: 'open',
    subtotal: total,
    tax: 0,
    total,
    refundDue: 0,
    voidedAt: null,
    voidReason: '',
    createdAt: TIME,
    syncedAt: TIME,
    lines: [],
    payments: [],
  };
}

/** Makes `server` hold one sale, `sale-1`, that takes payments. Returns the sale, which later requests fill in. */
export function addSaleRoutes(server) {
  const sale = {};
  const updateStatus = () =>
    Object.assign(sale, calculatePaidAmount(sale.payments) >= sale.total && {status: 'paid', receiptNo: 1});

  server.setResponse('POST /sales', ({body}) => Object.assign(sale, buildOpenSale(body)));
  server.setResponse('GET /sales/sale-1', () => sale);
  server.setResponse('POST /sales/sale-1/payments', ({body}) => {
    if (sale.payments.some(payment => payment.clientId === body.clientId)) return sale;
    const payment = buildPayment(`payment-${sale.payments.length + 1}`, body);
    sale.payments.push(payment);
    server.setResponse(`POST /payments/${payment.id}/settlement`, request => {
      Object.assign(payment, request.body);
      updateStatus();
      return payment;
    });
    return updateStatus();
  });
  return sale;
}
