import {createSale, pickTitles} from './saleOperations';

export function repriceTitle(till) {
  const updateTitleBody = {priceMinor: till.random.nextInteger(500, 2500)};
  return till.callApi('updateTitle', {id: till.random.pickItem(till.titles).id, updateTitleBody});
}

/** Leaves one or two copies, so that shoppers and tills compete for the last. */
export function adjustStock(till) {
  const title = till.random.pickItem(till.titles, 2);
  const qty = title.reserved + till.random.nextInteger(1, 2) - title.onHand || 1;
  return till.callApi('adjustStock', {
    id: title.id,
    adjustStockBody: {clientId: crypto.randomUUID(), qty, reason: 'Count'},
  });
}

export async function orderAndReceive(till, {supplierId}) {
  const lines = pickTitles(till, 6).map(title => ({titleId: title.id, qtyOrdered: 8}));
  const {id} = await till.callApi('createPurchaseOrder', {
    createPurchaseOrderBody: {clientId: crypto.randomUUID(), supplierId, lines},
  });
  await till.callApi('sendPurchaseOrder', {id});
  const receivedLines = lines.map(({titleId}) => ({titleId, qty: till.random.nextInteger(4, 8)}));
  const order = await till.callApi('receivePurchaseOrder', {
    id,
    receiveOrderBody: {clientId: crypto.randomUUID(), lines: receivedLines},
  });
  await till.callApi('closePurchaseOrder', {id});
  return order;
}

export async function returnToSupplier(till, {supplierId}) {
  const lines = [{titleId: till.random.pickItem(till.titles).id, qty: 1}];
  const created = await till.callApi('createSupplierReturn', {
    createSupplierReturnBody: {clientId: crypto.randomUUID(), supplierId, lines},
  });
  return (
    created && till.callApi('shipSupplierReturn', {id: created.id, shipSupplierReturnBody: {authorisationRef: 'RA1'}})
  );
}

export async function countStock(till) {
  const stocktake = await till.callApi('createStocktake', {createStocktakeBody: {clientId: crypto.randomUUID()}});
  if (!stocktake) return null;
  const counts = pickTitles(till, 5).map(title => ({
    clientId: crypto.randomUUID(),
    titleId: title.id,
    qty: title.reserved + 2,
  }));
  await till.callApi('addStocktakeCounts', {id: stocktake.id, addCountsBody: {counts}});
  return till.callApi('postStocktake', {id: stocktake.id, postStocktakeBody: {zeroesUncounted: false}});
}

export async function handleSpecialOrder(till, shop) {
  const title = till.random.pickItem(till.titles);
  const createSpecialOrderBody = {
    clientId: crypto.randomUUID(),
    titleId: title.id,
    qty: 1,
    name: 'Ada',
    email: 'ada@example.com',
  };
  const {id} = await till.callApi('createSpecialOrder', {createSpecialOrderBody});
  if (!(await till.callApi('reserveSpecialOrder', {id}))) return till.callApi('cancelSpecialOrder', {id});
  return createSale(till, shop, {
    reservation: {kind: 'specialOrder', id},
    lines: [{titleId: title.id, qty: 1, unitPrice: title.priceMinor}],
    payments: [{tender: 'cash', amount: title.priceMinor}],
  });
}

export async function fulfilWebOrder(till, shop) {
  const {items} = await till.callApi('listWebOrders', {
    filter: till.random.pickItem(['paid', 'paid', 'picking']),
    limit: 2,
  });
  if (items.length === 0) return null;
  const {id, status, paymentMethod, fulfilment, total} = till.random.pickItem(items);
  if (till.random.nextFraction() < 0.25) return till.callApi('cancelWebOrder', {id, cancelWebOrderBody: {}});
  if (status === 'paid') await till.callApi('markWebOrderPicked', {id});
  if (fulfilment === 'ship') return till.callApi('markWebOrderShipped', {id, shipWebOrderBody: {tracking: 'AB1'}});
  if (paymentMethod === 'online') return till.callApi('markWebOrderCollected', {id});

  const {lines} = await till.callApi('getWebOrder', {id});
  const saleLines = lines.map(({titleId, qty, unitPrice}) => ({titleId, qty, unitPrice}));
  return createSale(till, shop, {
    reservation: {kind: 'webOrder', id},
    lines: saleLines,
    payments: [{tender: 'cash', amount: total}],
  });
}
