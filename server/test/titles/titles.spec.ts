import {createTitle, getTitle} from '../support/factories.js';
import {createOwnerClient, createStaffClient, setUpServer} from '../support/test-server.js';

const server = setUpServer();
let owner;
beforeEach(async () => {
  owner = await createOwnerClient(server);
});

describe('titles', () => {
  it('stores an ISBN-10 as 13 digits', async () => {
    expect(await createTitle(owner, {isbn: '0-306-40615-2'})).toMatchObject({isbn: '9780306406157'});
  });

  it.each([{isbn: '9780306406158'}, {title: 'a\0b'}, {priceMinor: 1.5}, {priceMinor: 2 ** 31}])(
    'returns 400 naming the field for %j',
    async fields => {
      const response = await owner.post('/titles', {title: 'Emma', priceMinor: 799, ...fields});

      expect(response.body).toMatchObject({statusCode: 400, details: {field: Object.keys(fields)[0]}});
    },
  );

  it('returns 409 for a duplicate ISBN', async () => {
    await createTitle(owner, {isbn: '9780306406157'});

    const response = await owner.post('/titles', {title: 'Emma', priceMinor: 799, isbn: '9780306406157'});

    expect(response.body).toMatchObject({statusCode: 409, code: 'DUPLICATE_ISBN'});
  });

  it('allows several items without an ISBN', async () => {
    await createTitle(owner, {isbn: ''});

    expect(await createTitle(owner, {isbn: ''})).toMatchObject({isbn: null});
  });

  it('creates one title for a repeated clientId', async () => {
    const fields = {clientId: crypto.randomUUID(), onHand: 3};
    const first = await createTitle(owner, fields);

    expect(await createTitle(owner, fields)).toEqual(first);
  });

  it('never writes stock when a title is edited', async () => {
    const title = await createTitle(owner, {onHand: 3});

    const response = await owner.patch(`/titles/${title.id}`, {onHand: 9, location: 'A1'});

    expect(response.body).toMatchObject({onHand: 3, location: 'A1'});
  });

  it('returns 403 when a bookseller changes the price of their own title', async () => {
    const bookseller = await createStaffClient(server, owner.shop, 'bookseller');
    const title = await createTitle(bookseller, {priceMinor: 1000});

    expect((await bookseller.patch(`/titles/${title.id}`, {priceMinor: 1})).status).toBe(403);
  });
});

describe('stock adjustment', () => {
  it('applies a repeated request once', async () => {
    const {id} = await createTitle(owner, {onHand: 3});
    const body = {clientId: crypto.randomUUID(), qty: -1, reason: 'Damaged'};

    await Promise.all([1, 2].map(() => owner.post(`/titles/${id}/adjustments`, body).expect(201)));

    expect(await getTitle(owner, id)).toMatchObject({onHand: 2});
  });

  it('needs a reason', async () => {
    const {id} = await createTitle(owner);

    const response = await owner.post(`/titles/${id}/adjustments`, {
      clientId: crypto.randomUUID(),
      qty: 1,
      reason: ' ',
    });

    expect(response.body).toMatchObject({statusCode: 400, details: {field: 'reason'}});
  });

  it('cannot be rewritten in the database', async () => {
    await createTitle(owner, {onHand: 3});

    await expect(server.dataSource.query('UPDATE stock_movement SET qty = 4')).rejects.toThrow('append-only');
  });
});

describe('catalogue changes', () => {
  it('returns 409 for a cursor that is ahead of a restored database', async () => {
    await createTitle(owner);
    const {cursor} = (await owner.get('/catalogue/changes')).body;
    await server.dataSource.query('UPDATE shop_counter SET change_version = 0 WHERE shop_id = $1', [owner.shop.id]);

    const response = await owner.get(`/catalogue/changes?cursor=${cursor}`);

    expect(response.body).toMatchObject({statusCode: 409, code: 'CATALOGUE_RESTORED'});
  });

  it('returns only the titles changed after the cursor', async () => {
    const emma = await createTitle(owner, {title: 'Emma'});
    await createTitle(owner, {title: 'Dune'});
    const {cursor} = (await owner.get('/catalogue/changes')).body;
    await owner.patch(`/titles/${emma.id}`, {priceMinor: 500});

    const response = await owner.get(`/catalogue/changes?cursor=${cursor}`);

    expect(response.body.items).toMatchObject([{title: 'Emma', priceMinor: 500}]);
  });
});
