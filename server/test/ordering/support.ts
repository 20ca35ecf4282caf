export async function createSupplier(client, fields = {}) {
  const response = await client.post('/suppliers', {name: 'Northgate Books', ...fields}).expect(201);
  return response.body;
}

export async function createDraftOrder(client, supplier, lines) {
  const body = {clientId: crypto.randomUUID(), supplierId: supplier.id, lines};
  const response = await client.post('/purchase-orders', body).expect(201);
  return response.body;
}

export async function createSentOrder(client, supplier, lines) {
  const {id} = await createDraftOrder(client, supplier, lines);
  const response = await client.post(`/purchase-orders/${id}/send`).expect(200);
  return response.body;
}

export function postDelivery(client, order, lines, fields = {}) {
  return client.post(`/purchase-orders/${order.id}/deliveries`, {clientId: crypto.randomUUID(), lines, ...fields});
}

export async function createSpecialOrder(client, title, fields = {}) {
  const body = {clientId: crypto.randomUUID(), titleId: title.id, qty: 1, name: 'Ida Marsh', ...fields};
  const response = await client.post('/special-orders', body).expect(201);
  return response.body;
}

export async function getBody(client, path) {
  const response = await client.get(path).expect(200);
  return response.body;
}
