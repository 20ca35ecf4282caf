import {sumBy} from '../../src/domain/money.js';
import {calculateLineTotal} from '../../src/domain/pricing.js';

export async function createTitle(client, fields = {}) {
  const response = await client.post('/titles', {title: 'Middlemarch', priceMinor: 1000, ...fields}).expect(201);
  return response.body;
}

export async function getTitle(client, id) {
  const response = await client.get(`/titles/${id}`).expect(200);
  return response.body;
}

export function buildLine(title, fields = {}) {
  return {titleId: title.id, qty: 1, unitPrice: title.priceMinor, discountPct: 0, ...fields};
}

/** Returns the body of a sale paid exactly in cash. */
export function buildCashSale(lines, fields = {}) {
  const payments = [{tender: 'cash', amount: sumBy(lines, calculateLineTotal)}];
  return {clientId: crypto.randomUUID(), lines, payments, ...fields};
}

export async function createCashSale(client, lines, fields = {}) {
  const response = await client.post('/sales', buildCashSale(lines, fields)).expect(201);
  return response.body;
}
