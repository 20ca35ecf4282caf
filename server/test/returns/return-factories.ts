import {buildLine, createTitle} from '../support/factories.js';

export async function settlePayment(client, payment, status = 'succeeded') {
  const outcome = {status, processorRef: status === 'succeeded' ? `ref-${payment.id}` : null};
  await client.post(`/payments/${payment.id}/settlement`, outcome).expect(200);
}

/** Sells `lines` for `payments`, approves each card payment, and returns the paid sale. */
async function createPaidSale(client, lines, payments, fields = {}) {
  const {body} = await client.post('/sales', {clientId: crypto.randomUUID(), lines, payments, ...fields}).expect(201);
  for (const payment of body.payments.filter(({status}) => status === 'pending')) await settlePayment(client, payment);
  return (await client.get(`/sales/${body.id}`)).body;
}

/** Sells `qty` copies of a new title that costs 1000. */
export async function sellCopies(client, qty, payments, fields = {}) {
  const title = await createTitle(client, {priceMinor: 1000, onHand: 10});
  return createPaidSale(client, [buildLine(title, {qty})], payments, fields);
}

/** Returns the body that returns `qty` copies of the sale's first line. */
export function buildReturn(sale, qty, fields = {}) {
  return {
    clientId: crypto.randomUUID(),
    saleId: sale.id,
    reason: 'unwanted',
    refundMethod: 'original',
    lines: [{saleLineId: sale.lines[0].id, qty}],
    ...fields,
  };
}

export async function createReturn(client, sale, qty, fields = {}) {
  const response = await client.post('/returns', buildReturn(sale, qty, fields)).expect(201);
  return response.body;
}
