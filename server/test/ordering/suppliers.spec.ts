import {createTitle, getTitle} from '../support/factories.js';
import {createOwnerClient, createStaffClient, setUpServer} from '../support/test-server.js';
import {createSentOrder, createSupplier, getBody, postDelivery} from './support.js';

const server = setUpServer();
let owner;
let supplier;
beforeEach(async () => {
  owner = await createOwnerClient(server);
  supplier = await createSupplier(owner, {name: 'Northgate Books', discountPct: 35, leadDays: 3});
});

function setArchived(archived) {
  return owner.patch(`/suppliers/${supplier.id}`, {archived}).expect(200);
}

async function listNames(query = '') {
  const {items} = await getBody(owner, `/suppliers${query}`);
  return items.map(item => item.name);
}

describe('suppliers', () => {
  it('includes the shopId', () => {
    expect(supplier.shopId).toBe(owner.shop.id);
  });

  it('changes only the given fields', async () => {
    const response = await owner.patch(`/suppliers/${supplier.id}`, {accountRef: 'HL-204'});

    expect(response.body).toMatchObject({accountRef: 'HL-204', leadDays: 3, discountPct: 35});
  });

  it('finds a supplier by a part of its name', async () => {
    await createSupplier(owner, {name: 'Tern Press'});

    expect((await getBody(owner, '/suppliers?q=tern')).items).toMatchObject([{name: 'Tern Press'}]);
  });

  it('returns 403 when a bookseller creates a supplier', async () => {
    const bookseller = await createStaffClient(server, owner.shop, 'bookseller');

    await bookseller.post('/suppliers', {name: 'Tern Press'}).expect(403);
  });
});

describe('an archived supplier', () => {
  it.each([
    ['', ['Tern Press']],
    ['?filter=archived', ['Northgate Books']],
    ['?filter=all', ['Northgate Books', 'Tern Press']],
  ])('GET /suppliers%s lists %j', async (query, expectedNames) => {
    await createSupplier(owner, {name: 'Tern Press'});

    await setArchived(true);

    expect(await listNames(query)).toEqual(expectedNames);
  });

  it('is listed again when restored', async () => {
    await setArchived(true);

    await setArchived(false);

    expect(await listNames()).toEqual(['Northgate Books']);
  });

  it('can still deliver an open order', async () => {
    const title = await createTitle(owner, {onHand: 0});
    const order = await createSentOrder(owner, supplier, [{titleId: title.id, qtyOrdered: 2}]);
    await setArchived(true);

    await postDelivery(owner, order, [{titleId: title.id, qty: 2}]).expect(201);

    expect(await getTitle(owner, title.id)).toMatchObject({onHand: 2});
  });
});
