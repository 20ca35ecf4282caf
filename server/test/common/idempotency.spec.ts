import {createSentOrder, createSupplier, postDelivery} from '../ordering/support.js';
import {createTitle, getTitle} from '../support/factories.js';
import {createOwnerClient, setUpServer} from '../support/test-server.js';

const server = setUpServer();

describe('a clientId of a different request', () => {
  it.each([
    ['/titles', {title: 'Middlemarch', priceMinor: 1000}],
    ['/customers', {name: 'Ida Marsh'}],
    ['/suppliers', {name: 'Northgate Books'}],
  ])('is refused by POST %s when another shop has used it', async (path, fields) => {
    const body = {clientId: crypto.randomUUID(), ...fields};
    await (await createOwnerClient(server)).post(path, body).expect(201);

    const response = await (await createOwnerClient(server)).post(path, body);

    expect(response.body).toMatchObject({statusCode: 400, code: 'CLIENT_ID_IN_USE'});
  });

  it('is refused for a delivery against another order', async () => {
    const owner = await createOwnerClient(server);
    const [supplier, {id: titleId}] = await Promise.all([createSupplier(owner), createTitle(owner)]);
    const createOrder = () => createSentOrder(owner, supplier, [{titleId, qtyOrdered: 1}]);
    const clientId = crypto.randomUUID();
    await postDelivery(owner, await createOrder(), [{titleId, qty: 1}], {clientId}).expect(201);

    const response = await postDelivery(owner, await createOrder(), [{titleId, qty: 1}], {clientId});

    expect(response.body).toMatchObject({statusCode: 400, code: 'CLIENT_ID_IN_USE'});
  });
});

describe('a repeated clientId with a changed body', () => {
  async function adjustTwice(firstFields, secondFields) {
    const owner = await createOwnerClient(server);
    const {id} = await createTitle(owner, {onHand: 10});
    const body = {clientId: crypto.randomUUID(), reason: 'Found in the window'};
    await owner.post(`/titles/${id}/adjustments`, {...body, ...firstFields});
    const response = await owner.post(`/titles/${id}/adjustments`, {...body, ...secondFields});
    return {response, title: await getTitle(owner, id)};
  }

  it('is refused', async () => {
    const {response} = await adjustTwice({qty: 1}, {qty: 2});

    expect(response.body).toMatchObject({statusCode: 409, code: 'CLIENT_ID_REUSED'});
  });

  it('leaves the first result standing', async () => {
    const {title} = await adjustTwice({qty: 1}, {qty: 2});

    expect(title.onHand).toBe(11);
  });

  it('is accepted when the first request was refused', async () => {
    const {title} = await adjustTwice({qty: 0}, {qty: 2});

    expect(title.onHand).toBe(12);
  });
});
