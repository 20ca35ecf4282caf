import {sumBy} from '#domain/money';
import {calculateLineTotal} from '#domain/pricing';
import {calculatePaidAmount} from '#domain/sales';
import {buildPayment, buildSale} from './factories';

function buildSalePayment(id, {clientId, tender, amount, tendered = null, isPending, reference = '', tillId}) {
  const status = isPending ? 'pending' : 'succeeded';
  return buildPayment({id, clientId, saleId: 'sale-1', tender, amount, tendered, status, reference, tillId});
}

function buildOpenSale({clientId, lines}) {
  const total = sumBy(lines, calculateLineTotal);
  return buildSale({clientId, receiptNo: null, status: 'open', subtotal: total, tax: 0, total});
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
    const payment = buildSalePayment(`payment-${sale.payments.length + 1}`, body);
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
