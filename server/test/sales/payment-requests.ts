import {buildLine, createTitle} from '../support/factories.js';

/** Posts a sale of one copy of a new title that costs `total` and has 3 in stock. */
export async function postSale(client, total, payments, fields = {}) {
  const title = await createTitle(client, {priceMinor: total, onHand: 3});
  return client.post('/sales', {clientId: crypto.randomUUID(), lines: [buildLine(title)], payments, ...fields});
}

export async function createSale(client, total, payments, fields = {}) {
  const response = await postSale(client, total, payments, fields);
  expect(response.status).toBe(201);
  return response.body;
}

export function postPayment(client, sale, payment) {
  return client.post(`/sales/${sale.id}/payments`, {clientId: crypto.randomUUID(), ...payment});
}

export function settleLastPayment(client, sale, outcome) {
  return client.post(`/payments/${sale.payments.at(-1).id}/settlement`, outcome);
}

export async function getSale(client, sale) {
  return (await client.get(`/sales/${sale.id}`).expect(200)).body;
}

export async function getOnHand(client, sale) {
  return (await client.get(`/titles/${sale.lines[0].titleId}`)).body.onHand;
}
