import {AccountLedgerService} from '../../src/customers/account-ledger.service.js';
import {buildLine, createTitle} from '../support/factories.js';

export async function createCustomer(client, fields = {}) {
  const response = await client.post('/customers', {name: 'Abbey School', ...fields}).expect(201);
  return response.body;
}

export async function getBalance(client, customer) {
  const response = await client.get(`/customers/${customer.id}`).expect(200);
  return response.body.balanceMinor;
}

export async function listEntries(client, customer) {
  const response = await client.get(`/customers/${customer.id}/entries`).expect(200);
  return response.body.items;
}

export async function postAccountSale(client, customer, amount, fields = {}) {
  const title = await createTitle(client, {priceMinor: amount});
  return client.post('/sales', {
    clientId: crypto.randomUUID(),
    customerId: customer.id,
    lines: [buildLine(title)],
    payments: [{tender: 'account', amount}],
    ...fields,
  });
}

export function postAccountPayment(client, customer, fields) {
  return client.post(`/customers/${customer.id}/payments`, {clientId: crypto.randomUUID(), ...fields});
}

/** Posts `[time, kind, amount, saleId?]` entries through the ledger, because no route backdates one. */
export function postDatedEntries(server, customer, entries) {
  const ledger = server.app.get(AccountLedgerService);
  return server.dataSource.transaction(async manager => {
    const locked = await ledger.lockCustomer(manager, customer.shopId, customer.id);
    for (const [time, kind, amount, saleId] of entries) {
      await ledger.postEntry(manager, locked, {at: new Date(time), kind, amount, saleId, staffId: null});
    }
  });
}
