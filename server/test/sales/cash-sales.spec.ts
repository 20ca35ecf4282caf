import {buildCashSale, buildLine, createCashSale, createTitle, getTitle} from '../support/factories.js';
import {createOwnerClient, setUpServer} from '../support/test-server.js';

const server = setUpServer();
let owner;
beforeEach(async () => {
  owner = await createOwnerClient(server, {taxRatePct: 20});
});

describe('POST /sales', () => {
  it('lowers onHand by one movement', async () => {
    const title = await createTitle(owner, {onHand: 3});

    await createCashSale(owner, [buildLine(title, {qty: 2})]);

    const movements = await owner.get(`/titles/${title.id}/movements`);
    expect(movements.body.items).toMatchObject([
      {reason: 'sale', qty: -2, refNumber: 1},
      {reason: 'opening', qty: 3},
    ]);
    expect(await getTitle(owner, title.id)).toMatchObject({onHand: 1});
  });

  it('rounds 1295 at 30% off to a total of 907 with tax 151', async () => {
    const title = await createTitle(owner, {priceMinor: 1295});

    const sale = await createCashSale(owner, [buildLine(title, {discountPct: 30})]);

    expect(sale).toMatchObject({total: 907, tax: 151});
  });

  it("taxes each line at its title's rate", async () => {
    const book = await createTitle(owner, {priceMinor: 1000, taxRatePct: 0});
    const mug = await createTitle(owner, {priceMinor: 1200});

    const sale = await createCashSale(owner, [buildLine(book), buildLine(mug)]);

    expect(sale.tax).toBe(200);
  });

  it('returns the first result for a repeated clientId', async () => {
    const title = await createTitle(owner, {onHand: 3});
    const body = buildCashSale([buildLine(title)]);
    const first = await owner.post('/sales', body);

    const repeat = await owner.post('/sales', body);

    expect(repeat.body).toEqual(first.body);
    expect(await getTitle(owner, title.id)).toMatchObject({onHand: 2});
  });

  it('leaves no gap in receipt numbers after concurrent repeats', async () => {
    const title = await createTitle(owner);
    const body = buildCashSale([buildLine(title)]);
    const responses = await Promise.all([1, 2, 3].map(() => owner.post('/sales', body)));

    const nextSale = await createCashSale(owner, [buildLine(title)]);

    expect([...responses.map(response => response.body.receiptNo), nextSale.receiptNo]).toEqual([1, 1, 1, 2]);
  });

  it('writes no movement for an untracked item', async () => {
    const giftWrap = await createTitle(owner, {trackStock: false});

    await createCashSale(owner, [buildLine(giftWrap)]);

    const movements = await owner.get(`/titles/${giftWrap.id}/movements`);
    expect(movements.body.items).toEqual([]);
  });

  it('keeps the price, tax rate and time of a queued sale', async () => {
    const title = await createTitle(owner, {priceMinor: 1200});
    const createdAt = '2026-03-07T10:00:00.000Z';

    const sale = await createCashSale(owner, [buildLine(title, {unitPrice: 1000, taxRatePct: 5})], {createdAt});

    expect(sale).toMatchObject({createdAt, lines: [{unitPrice: 1000, listPrice: 1200, taxRatePct: 5}]});
  });

  it('returns 409 when an unpaid sale has a stale price', async () => {
    const title = await createTitle(owner, {priceMinor: 1200});

    const response = await owner.post('/sales', buildCashSale([buildLine(title, {unitPrice: 1000})], {payments: []}));

    expect(response.body).toMatchObject({statusCode: 409, code: 'PRICE_CHANGED'});
  });

  it('returns 400 for a discount above 100', async () => {
    const title = await createTitle(owner);

    const response = await owner.post('/sales', buildCashSale([buildLine(title, {discountPct: 101})], {payments: []}));

    expect(response.body).toMatchObject({statusCode: 400, details: {field: 'lines.0.discountPct'}});
  });

  it("returns 404 for another shop's title", async () => {
    const foreignTitle = await createTitle(await createOwnerClient(server));

    const response = await owner.post('/sales', buildCashSale([buildLine(foreignTitle)]));

    expect(response.status).toBe(404);
  });
});
