import {createOwnerClient, createStaffClient, setUpServer} from '../support/test-server.js';
import {createCustomer, listEntries, postAccountSale} from './support.js';

const server = setUpServer();
let owner;

beforeEach(async () => {
  owner = await createOwnerClient(server);
});

async function listNames(query) {
  const response = await owner.get(`/customers?${new URLSearchParams(query)}`).expect(200);
  return response.body.items.map(customer => customer.name);
}

describe('creating and editing', () => {
  it('creates one customer when a clientId is repeated', async () => {
    const fields = {clientId: crypto.randomUUID(), openingBalanceMinor: 500};
    await createCustomer(owner, fields);

    const repeated = await createCustomer(owner, fields);

    expect(repeated.balanceMinor).toBe(500);
    expect(await listNames({})).toHaveLength(1);
  });

  it('posts an opening balance as an entry', async () => {
    const customer = await createCustomer(owner, {openingBalanceMinor: 4500});

    expect(await listEntries(owner, customer)).toMatchObject([{kind: 'opening', amount: 4500}]);
  });

  it.each([{name: ' '}, {email: 'not an address'}, {creditLimitMinor: -1}, {discountPct: 101}, {name: 'a\0b'}])(
    'returns 400 for %j',
    async fields => {
      await owner.post('/customers', {name: 'Abbey School', ...fields}).expect(400);
    },
  );

  it('ignores balanceMinor in an edit', async () => {
    const customer = await createCustomer(owner, {openingBalanceMinor: 4500});

    const response = await owner.patch(`/customers/${customer.id}`, {balanceMinor: 0}).expect(200);

    expect(response.body.balanceMinor).toBe(4500);
  });

  it.each(['', '/entries', '/statement?from=2026-01-01&to=2026-01-31'])(
    'returns 404 to another shop for GET /customers/:id%s',
    async suffix => {
      const customer = await createCustomer(await createOwnerClient(server));

      await owner.get(`/customers/${customer.id}${suffix}`).expect(404);
    },
  );
});

describe('a bookseller', () => {
  let bookseller;

  beforeEach(async () => {
    bookseller = await createStaffClient(server, owner.shop, 'bookseller');
  });

  it('creates a customer with no credit and no discount', async () => {
    expect(await createCustomer(bookseller)).toMatchObject({creditLimitMinor: 0, discountPct: 0});
  });

  it.each(['creditLimitMinor', 'discountPct', 'openingBalanceMinor'])('gets 403 for a new %s', async field => {
    await bookseller.post('/customers', {name: 'Abbey School', [field]: 10}).expect(403);
  });

  it.each(['creditLimitMinor', 'discountPct'])('gets 403 for a changed %s', async field => {
    const customer = await createCustomer(owner);

    await bookseller.patch(`/customers/${customer.id}`, {[field]: 10}).expect(403);
  });

  it('edits contact details beside an unchanged credit limit', async () => {
    const customer = await createCustomer(owner, {creditLimitMinor: 5000});

    await bookseller.patch(`/customers/${customer.id}`, {phone: '01632 960 221', creditLimitMinor: 5000}).expect(200);
  });

  it('gets 403 for an erasure', async () => {
    const customer = await createCustomer(owner);

    await bookseller.post(`/customers/${customer.id}/erase`).expect(403);
  });
});

describe('listing', () => {
  it.each(['zoe', 'HARL zo', 'zh@example', '07700900', '900 518'])('finds a customer by "%s"', async q => {
    await createCustomer(owner, {name: 'Zoë Harland', email: 'zh@example.com', phone: '07700 900 518'});
    await createCustomer(owner, {name: 'Abbey School'});

    expect(await listNames({q})).toEqual(['Zoë Harland']);
  });

  it('finds a customer by an edited name', async () => {
    const customer = await createCustomer(owner, {name: 'Ann Smith'});

    await owner.patch(`/customers/${customer.id}`, {name: 'Ann Jones'}).expect(200);

    expect(await listNames({q: 'jones'})).toEqual(['Ann Jones']);
  });

  it('pages in name order, ignoring case and accents', async () => {
    for (const name of ['Zed', 'de Vries', 'Émile']) await createCustomer(owner, {name});

    const {body: firstPage} = await owner.get('/customers?limit=2').expect(200);

    expect(firstPage.items).toMatchObject([{name: 'de Vries'}, {name: 'Émile'}]);
    expect(await listNames({cursor: firstPage.nextCursor})).toEqual(['Zed']);
  });

  it('counts each filter and sums debts without netting credit', async () => {
    await createCustomer(owner, {creditLimitMinor: 5000, openingBalanceMinor: 5000});
    await createCustomer(owner, {creditLimitMinor: 100, openingBalanceMinor: 200});
    await createCustomer(owner, {openingBalanceMinor: -300});

    const response = await owner.get('/customers/counts').expect(200);

    expect(response.body).toEqual({all: 3, owing: 2, overLimit: 1, inCredit: 1, totalOwedMinor: 5200});
  });
});

describe('erasing', () => {
  it('removes the personal details and keeps the balance', async () => {
    const details = {email: 'ann@example.com', phone: '07700', address: '1 Quay', notes: 'Likes poetry'};
    const customer = await createCustomer(owner, {name: 'Ann Smith', ...details, openingBalanceMinor: 700});

    await owner.post(`/customers/${customer.id}/erase`).expect(200);

    const [row] = await server.dataSource.query('SELECT * FROM customer WHERE id = $1', [customer.id]);
    expect(JSON.stringify(row)).not.toMatch(/smith|ann@|07700|quay|poetry/i);
    expect(row.balance_minor).toBe(700);
  });

  it('keeps the sales without the name', async () => {
    const customer = await createCustomer(owner, {name: 'Ann Smith', creditLimitMinor: 5000});
    const {body: sale} = await postAccountSale(owner, customer, 1000);

    await owner.post(`/customers/${customer.id}/erase`).expect(200);

    const response = await owner.get(`/sales/${sale.id}`).expect(200);
    expect(response.body).toMatchObject({total: 1000, customerName: 'Erased customer'});
  });

  it('lists an erased customer only while they have a balance', async () => {
    const settled = await createCustomer(owner);
    const owing = await createCustomer(owner, {openingBalanceMinor: 700});

    for (const {id} of [settled, owing]) await owner.post(`/customers/${id}/erase`).expect(200);

    const response = await owner.get('/customers').expect(200);
    expect(response.body.items).toMatchObject([{id: owing.id}]);
  });

  it('returns 409 for an edit of an erased customer', async () => {
    const customer = await createCustomer(owner);
    await owner.post(`/customers/${customer.id}/erase`).expect(200);

    await owner.patch(`/customers/${customer.id}`, {name: 'Ann'}).expect(409);
  });
});
