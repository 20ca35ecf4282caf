import {createSentOrder, createSupplier, postDelivery} from '../ordering/support.js';
import {createTitle} from '../support/factories.js';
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
