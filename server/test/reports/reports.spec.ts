import moment from 'moment-timezone';
import {buildLine, createCashSale, createTitle} from '../support/factories.js';
import {createOwnerClient, setUpServer} from '../support/test-server.js';

const server = setUpServer();
let owner;
beforeEach(async () => {
  owner = await createOwnerClient(server, {taxRatePct: 20, timeZone: 'Pacific/Auckland'});
});

function getDate(dayOffset = 0) {
  return moment.tz('Pacific/Auckland').add(dayOffset, 'days').format('YYYY-MM-DD');
}

async function getReport(name, query = `from=${getDate(-1)}&to=${getDate(1)}`) {
  const response = await owner.get(`/reports/${name}?${query}`).expect(200);
  return response.body.items;
}

function returnCopy(sale, restock = true) {
  const lines = [{saleLineId: sale.lines[0].id, qty: 1, restock}];
  return owner
    .post('/returns', {clientId: crypto.randomUUID(), saleId: sale.id, reason: 'unwanted', refundMethod: 'cash', lines})
    .expect(201);
}

describe('takings', () => {
  it('counts the cash kept, not the cash tendered', async () => {
    const title = await createTitle(owner, {priceMinor: 1800});
    await createCashSale(owner, [buildLine(title)], {payments: [{tender: 'cash', amount: 1800, tendered: 2000}]});

    expect(await getReport('takings')).toMatchObject([{tender: 'cash', amount: 1800}]);
  });

  it("splits days at the shop's midnight", async () => {
    const title = await createTitle(owner, {priceMinor: 1000});
    await createCashSale(owner, [buildLine(title)], {createdAt: '2026-03-06T23:59:59+13:00'});
    await createCashSale(owner, [buildLine(title, {qty: 2})], {createdAt: '2026-03-07T00:00:00+13:00'});
    await createCashSale(owner, [buildLine(title, {qty: 4})], {createdAt: '2026-03-08T00:00:00+13:00'});

    expect(await getReport('takings', 'from=2026-03-07&to=2026-03-07')).toEqual([
      {date: '2026-03-07', tender: 'cash', amount: 2000},
    ]);
  });

  it('subtracts refunds', async () => {
    const title = await createTitle(owner, {priceMinor: 1000});
    await returnCopy(await createCashSale(owner, [buildLine(title, {qty: 3})]));

    expect(await getReport('takings')).toMatchObject([{amount: 2000}]);
  });

  it('returns 400 when the range ends before it starts', async () => {
    const response = await owner.get('/reports/takings?from=2026-03-08&to=2026-03-07');

    expect(response.body).toMatchObject({statusCode: 400, details: {field: 'to'}});
  });
});

describe('title sales', () => {
  it('ranks titles by copies sold less copies returned', async () => {
    const emma = await createTitle(owner, {title: 'Emma'});
    const dune = await createTitle(owner, {title: 'Dune', priceMinor: 1200});
    await returnCopy(await createCashSale(owner, [buildLine(emma, {qty: 3}), buildLine(dune, {qty: 3})]));

    expect(await getReport('titles')).toMatchObject([
      {title: 'Dune', qty: 3, revenue: 3600},
      {title: 'Emma', qty: 2, revenue: 2000},
    ]);
  });

  it('lists only ISBNs for chart reporting', async () => {
    const book = await createTitle(owner, {isbn: '9780306406157'});
    const mug = await createTitle(owner, {title: 'Mug'});
    await createCashSale(owner, [buildLine(book), buildLine(mug)]);

    expect(await getReport('titles', `from=${getDate(-1)}&to=${getDate(1)}&scope=books`)).toMatchObject([
      {isbn: '9780306406157', qty: 1},
    ]);
  });
});

describe('tax', () => {
  it("equals the sum of the receipts' rounded tax", async () => {
    const card = await createTitle(owner, {priceMinor: 9});
    const book = await createTitle(owner, {priceMinor: 1000, taxRatePct: 0});
    const sales = [
      await createCashSale(owner, [buildLine(card), buildLine(book)]),
      await createCashSale(owner, [buildLine(card)]),
    ];

    expect(await getReport('tax')).toEqual([
      {taxRatePct: 0, gross: 1000, tax: 0},
      {taxRatePct: 20, gross: 18, tax: sales[0].tax + sales[1].tax},
    ]);
  });
});

describe('margin', () => {
  it('uses the cost at the time of sale', async () => {
    const title = await createTitle(owner, {priceMinor: 1200, costMinor: 600});
    await createCashSale(owner, [buildLine(title), buildLine(title)]);
    await owner.patch(`/titles/${title.id}`, {costMinor: 900});

    expect(await getReport('margin')).toMatchObject([{netRevenue: 2000, cost: 1200}]);
  });

  it('keeps the cost of a returned copy that is not restocked', async () => {
    const title = await createTitle(owner, {priceMinor: 1200, costMinor: 600});
    await returnCopy(await createCashSale(owner, [buildLine(title)]), false);

    expect(await getReport('margin')).toMatchObject([{netRevenue: 0, cost: 600}]);
  });
});

describe('stock', () => {
  it('values stock at cost, ignoring negative stock', async () => {
    await createTitle(owner, {costMinor: 600, onHand: 3});
    await createCashSale(owner, [buildLine(await createTitle(owner, {costMinor: 500, onHand: 0}))]);

    expect(await getReport('stock-value')).toMatchObject([{copyCount: 3, costValue: 1800}]);
  });

  it('lists stock that has not moved since the date as slow', async () => {
    await createTitle(owner, {costMinor: 600, onHand: 3});

    expect(await getReport('slow-stock', `since=${getDate(1)}`)).toMatchObject([
      {availableQty: 3, costValue: 1800, lastSoldAt: null},
    ]);
  });

  it('does not list new stock as slow', async () => {
    await createTitle(owner, {onHand: 3});

    expect(await getReport('slow-stock', `since=${getDate(-1)}`)).toEqual([]);
  });
});
