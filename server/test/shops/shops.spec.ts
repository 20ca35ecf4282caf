import {deleteAllData} from '../../dev/test-shops.js';
import {createCustomer} from '../customers/support.js';
import {buildLine, createCashSale, createTitle} from '../support/factories.js';
import {createClient, createOwnerClient, setUpServer} from '../support/test-server.js';

const SHOP_FIELDS = {name: 'Café Brontë Books', currency: 'JPY', taxRatePct: 10};

async function verifyAddress(server, email) {
  await createClient(server).post('/auth/start', {email});
  return createClient(server).post('/auth/verify', {email, code: server.mailCatcher.getSignInCode(email)});
}

describe('shop setup', () => {
  const server = setUpServer();
  beforeEach(() => deleteAllData(server));

  async function signIn(email) {
    return createClient(server, (await verifyAddress(server, email)).body);
  }

  it('makes the first user the owner, with the same token', async () => {
    const client = await signIn('first@example.com');

    await client.post('/shop', SHOP_FIELDS).expect(201);

    expect((await client.get('/auth/session')).body.staff).toMatchObject({email: 'first@example.com', role: 'owner'});
  });

  it('derives the slug and the defaults', async () => {
    const client = await signIn('first@example.com');

    const response = await client.post('/shop', SHOP_FIELDS);

    expect(response.body).toMatchObject({slug: 'cafe-bronte-books', returnsDays: 30, managerRefundLimit: 50});
  });

  it('lets only one of two simultaneous users create the shop', async () => {
    const clients = [await signIn('first@example.com'), await signIn('second@example.com')];

    const responses = await Promise.all(clients.map(client => client.post('/shop', SHOP_FIELDS)));

    expect(responses.map(response => response.status)).toEqual(expect.arrayContaining([201, 409]));
  });

  it.each([{currency: 'ZZZ'}, {timeZone: 'Mars/Olympus'}, {taxRatePct: 101}, {name: ' '}])(
    'returns 400 for %j',
    async fields => {
      const client = await signIn('first@example.com');

      const response = await client.post('/shop', {...SHOP_FIELDS, ...fields});

      expect(response.body).toMatchObject({statusCode: 400, details: {field: Object.keys(fields)[0]}});
    },
  );

  it('fixes the currency after the first sale', async () => {
    const owner = await createOwnerClient(server, {currency: 'GBP'});
    await createCashSale(owner, [buildLine(await createTitle(owner))]);

    const response = await owner.patch('/shop', {currency: 'EUR'});

    expect(response.body).toMatchObject({statusCode: 409, code: 'CURRENCY_LOCKED'});
  });

  it('fixes the currency after a payment that has no receipt', async () => {
    const owner = await createOwnerClient(server, {currency: 'GBP'});
    const customer = await createCustomer(owner, {name: 'Abbey School'});
    const payment = {clientId: crypto.randomUUID(), tender: 'cash', amount: 500};
    await owner.post(`/customers/${customer.id}/payments`, payment).expect(201);

    await owner.patch('/shop', {currency: 'JPY'}).expect(409);
  });
});

describe('with OWNER_EMAIL', () => {
  const server = setUpServer({OWNER_EMAIL: 'owner@example.com'});

  it.each([
    ['owner@example.com', 200],
    ['other@example.com', 403],
  ])('answers %s with %i on an empty server', async (email, expectedStatus) => {
    expect((await verifyAddress(server, email)).status).toBe(expectedStatus);
  });
});
