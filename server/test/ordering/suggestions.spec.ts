import {buildLine, createCashSale, createTitle} from '../support/factories.js';
import {createOwnerClient, setUpServer} from '../support/test-server.js';
import {createDraftOrder, createSentOrder, createSpecialOrder, createSupplier, getBody} from './support.js';

const server = setUpServer();
let owner;
let supplier;
beforeEach(async () => {
  owner = await createOwnerClient(server);
  supplier = await createSupplier(owner);
});

async function listSuggestions(parameters = {}) {
  return (await getBody(owner, `/order-suggestions?${new URLSearchParams(parameters).toString()}`)).items;
}

describe('GET /order-suggestions', () => {
  it('lists only the titles at or below their reorder level', async () => {
    await createTitle(owner, {title: 'At', onHand: 2, reorderLevel: 2});
    await createTitle(owner, {title: 'Below', onHand: 0, reorderLevel: 2});
    await createTitle(owner, {title: 'Above', onHand: 3, reorderLevel: 2});
    await createTitle(owner, {title: 'Never', onHand: 0, reorderLevel: null});

    expect(await listSuggestions()).toMatchObject([
      {title: 'At', suggestedQty: 1},
      {title: 'Below', suggestedQty: 3},
    ]);
  });

  it('proposes 0 for a title at its level with 10 on order', async () => {
    const title = await createTitle(owner, {onHand: 2, reorderLevel: 2});
    await createSentOrder(owner, supplier, [{titleId: title.id, qtyOrdered: 10}]);

    expect(await listSuggestions()).toMatchObject([{onOrderQty: 10, suggestedQty: 0}]);
  });

  it('subtracts other drafts but not the excluded one', async () => {
    const title = await createTitle(owner, {onHand: 0, reorderLevel: 4});
    await createDraftOrder(owner, supplier, [{titleId: title.id, qtyOrdered: 1}]);
    const editedOrder = await createDraftOrder(owner, supplier, [{titleId: title.id, qtyOrdered: 2}]);

    expect(await listSuggestions({excludedOrderId: editedOrder.id})).toMatchObject([{draftQty: 1, suggestedQty: 4}]);
  });

  it('reports recent sales', async () => {
    const title = await createTitle(owner, {onHand: 3, reorderLevel: 2});
    await createCashSale(owner, [buildLine(title, {qty: 2})]);

    expect(await listSuggestions()).toMatchObject([{recentlySoldQty: 2}]);
  });

  it('includes a special order for a title without a reorder level', async () => {
    await createSpecialOrder(owner, await createTitle(owner, {onHand: 0}), {qty: 2});

    expect(await listSuggestions()).toMatchObject([{specialOrderQty: 2, suggestedQty: 2}]);
  });

  it("lists only the supplier's titles in the supplier scope", async () => {
    await createTitle(owner, {title: 'Preferred', reorderLevel: 1, supplierId: supplier.id});
    await createTitle(owner, {title: 'Other', reorderLevel: 1});

    expect(await listSuggestions({scope: 'supplier', supplierId: supplier.id})).toMatchObject([{title: 'Preferred'}]);
  });

  it('proposes the copies sold since the last order', async () => {
    const title = await createTitle(owner, {onHand: 20, reorderLevel: 0});
    const otherTitle = await createTitle(owner, {title: 'Emma'});
    await createCashSale(owner, [buildLine(title, {qty: 4})]);
    await createSentOrder(owner, supplier, [{titleId: otherTitle.id, qtyOrdered: 1}]);
    await createCashSale(owner, [buildLine(title, {qty: 3})]);

    expect(await listSuggestions({basis: 'sales', supplierId: supplier.id})).toMatchObject([{suggestedQty: 3}]);
  });
});

describe('POST /order-suggestions/lookup', () => {
  it("omits another shop's title", async () => {
    const title = await createTitle(owner);
    const foreignTitle = await createTitle(await createOwnerClient(server));

    const response = await owner.post('/order-suggestions/lookup', {titleIds: [title.id, foreignTitle.id]});

    expect(response.body.items).toMatchObject([{id: title.id}]);
  });
});
