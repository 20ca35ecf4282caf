import {createCustomer} from '../customers/support.js';
import {buildLine, createTitle} from '../support/factories.js';
import {createOwnerClient, createStaffClient, setUpServer} from '../support/test-server.js';

const server = setUpServer();
let owner, title;
beforeEach(async () => {
  owner = await createOwnerClient(server);
  title = await createTitle(owner);
});

function buildBasket(fields = {}) {
  const line = {...buildLine(title), id: crypto.randomUUID(), title: title.title, taxRatePct: null};
  return {clientId: crypto.randomUUID(), label: 'Green coat', lines: [line], ...fields};
}

async function listLabels(client) {
  const response = await client.get('/parked-baskets');
  return response.body.items.map(basket => basket.label);
}

describe('parked baskets', () => {
  it('hands the lines, customer and reservation to another till', async () => {
    const customer = await createCustomer(owner, {name: 'Ada'});
    const reservation = {kind: 'webOrder', id: crypto.randomUUID()};
    const basket = buildBasket({customerId: customer.id, reservation});
    const bookseller = await createStaffClient(server, owner.shop, 'bookseller');
    await owner.post('/parked-baskets', basket).expect(201);

    const response = await bookseller.post(`/parked-baskets/${basket.clientId}/resumption`);

    expect(response.body).toMatchObject({lines: basket.lines, customer: {name: 'Ada'}, reservation});
  });

  it('lets only one of two tills resume a basket', async () => {
    const {body: basket} = await owner.post('/parked-baskets', buildBasket());
    const path = `/parked-baskets/${basket.id}/resumption`;

    const responses = await Promise.all([owner.post(path), owner.post(path)]);

    expect(responses.map(response => response.status)).toEqual(expect.arrayContaining([200, 409]));
  });

  it('lists a basket once when its upload is repeated', async () => {
    const basket = buildBasket({label: 'Green coat'});

    await owner.post('/parked-baskets', basket);
    await owner.post('/parked-baskets', basket).expect(201);

    expect(await listLabels(owner)).toEqual(['Green coat']);
  });

  it('does not park a resumed basket again when its upload is repeated', async () => {
    const basket = buildBasket();
    await owner.post('/parked-baskets', basket);
    await owner.post(`/parked-baskets/${basket.clientId}/resumption`);

    await owner.post('/parked-baskets', basket);

    expect(await listLabels(owner)).toEqual([]);
  });

  it("refuses another shop's title", async () => {
    const otherOwner = await createOwnerClient(server);

    await otherOwner.post('/parked-baskets', buildBasket()).expect(404);
  });

  it('removes the name of an erased customer from a label', async () => {
    const customer = await createCustomer(owner, {name: 'Ida Marsh'});
    await owner.post('/parked-baskets', buildBasket({label: 'Ida Marsh', customerId: customer.id})).expect(201);

    await owner.post(`/customers/${customer.id}/erase`).expect(200);

    expect(await listLabels(owner)).toEqual(['Erased customer']);
  });
});
