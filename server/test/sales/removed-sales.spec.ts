import {RemovedSale} from '../../src/removed-sales/removed-sale.entity.js';
import {createOwnerClient, setUpServer} from '../support/test-server.js';

const server = setUpServer();
let owner;
beforeEach(async () => {
  owner = await createOwnerClient(server);
});

function postRemovedSale(fields = {}) {
  return owner.post('/removed-sales', {
    clientId: crypto.randomUUID(),
    queueEntryJson: '{}',
    lines: [{title: 'Emma', qty: 2}],
    amount: 1598,
    soldAt: '2026-01-01T10:00:00.000Z',
    reason: 'Rung up again',
    ...fields,
  });
}

async function listRemovedSales(client) {
  return (await client.get('/removed-sales').expect(200)).body.items;
}

describe('a removed sale', () => {
  it('is listed with its reason and the manager who removed it', async () => {
    await postRemovedSale({amount: 1598, reason: 'Rung up again'}).expect(201);

    expect(await listRemovedSales(owner)).toMatchObject([
      {amount: 1598, reason: 'Rung up again', removedBy: {name: owner.staff.name}},
    ]);
  });

  it('keeps an invalid request verbatim', async () => {
    const queueEntryJson = JSON.stringify({body: {lines: [{titleId: 'not\0an id', qty: -1}]}});

    await postRemovedSale({queueEntryJson}).expect(201);

    expect(await server.dataSource.manager.existsBy(RemovedSale, {queueEntryJson})).toBe(true);
  });

  it('accepts an amount above the limit of a sale', async () => {
    await postRemovedSale({amount: 9_000_000_000}).expect(201);

    expect(await listRemovedSales(owner)).toMatchObject([{amount: 9_000_000_000}]);
  });

  it('is recorded once per clientId', async () => {
    const clientId = crypto.randomUUID();
    await postRemovedSale({clientId, reason: 'First'}).expect(201);

    await postRemovedSale({clientId, reason: 'Second'}).expect(201);

    expect(await listRemovedSales(owner)).toMatchObject([{reason: 'First'}]);
  });

  it('is not listed for another shop', async () => {
    await postRemovedSale().expect(201);

    expect(await listRemovedSales(await createOwnerClient(server))).toEqual([]);
  });
});
