import moment from 'moment-timezone';
import {setTestPin} from '../../dev/test-shops.js';
import {sumBy} from '../../src/domain/money.js';
import {buildLine, createCashSale, createTitle, getTitle} from '../support/factories.js';
import {createOwnerClient, createStaffClient, setUpServer} from '../support/test-server.js';
import {buildReturn, createReturn, sellCopies} from './return-factories.js';

const server = setUpServer();
let owner;
let bookseller;
beforeEach(async () => {
  owner = await createOwnerClient(server, {taxRatePct: 20, returnsDays: 30, timeZone: 'Pacific/Auckland'});
  bookseller = await createStaffClient(server, owner.shop, 'bookseller');
});

function sellForCash(qty, fields = {}) {
  return sellCopies(owner, qty, [{tender: 'cash', amount: qty * 1000}], fields);
}

function getPastDay(daysAgo) {
  return moment.tz('Pacific/Auckland').subtract(daysAgo, 'days');
}

describe('POST /returns', () => {
  it('raises onHand by the restocked copies', async () => {
    const sale = await sellForCash(2);

    const saleReturn = await createReturn(bookseller, sale, 1);

    expect(saleReturn).toMatchObject({number: 1, total: 1000, tax: 167, refundStatus: 'refunded', approvedBy: null});
    expect(await getTitle(owner, sale.lines[0].titleId)).toMatchObject({onHand: 9});
  });

  it('does not restock a damaged copy by default', async () => {
    const sale = await sellForCash(2);

    await createReturn(bookseller, sale, 1, {reason: 'damaged'});

    expect(await getTitle(owner, sale.lines[0].titleId)).toMatchObject({onHand: 8});
  });

  it('returns 409 and refunds nothing when qty exceeds what is left', async () => {
    const sale = await sellForCash(2);
    await createReturn(bookseller, sale, 1);

    const response = await bookseller.post('/returns', buildReturn(sale, 2)).expect(409);

    expect(response.body.code).toBe('RETURN_QTY_EXCEEDED');
    const {body} = await owner.get(`/sales/${sale.id}/details`);
    expect(body.refundSources).toMatchObject([{refundableAmount: 1000}]);
  });

  it('accepts only one of two concurrent returns of the last copy', async () => {
    const sale = await sellForCash(1);

    const responses = await Promise.all([1, 1].map(qty => owner.post('/returns', buildReturn(sale, qty))));

    expect(responses.map(response => response.status)).toEqual(expect.arrayContaining([201, 409]));
  });

  it('returns the first result for a repeated clientId', async () => {
    const sale = await sellForCash(2);
    const body = buildReturn(sale, 1);

    const [first, second] = await Promise.all([owner.post('/returns', body), owner.post('/returns', body)]);

    expect(second.body).toEqual(first.body);
    expect(await getTitle(owner, sale.lines[0].titleId)).toMatchObject({onHand: 9});
  });

  it('returns 400 when a sale line is named twice', async () => {
    const sale = await sellForCash(1);
    const line = {saleLineId: sale.lines[0].id, qty: 1};

    await owner.post('/returns', buildReturn(sale, 1, {lines: [line, line]})).expect(400);
  });

  it("returns 404 for another sale's line", async () => {
    const [sale, otherSale] = [await sellForCash(1), await sellForCash(1)];

    await owner.post('/returns', buildReturn(sale, 1, {saleId: otherSale.id})).expect(404);
  });

  it('returns 409 for a sale that is not paid', async () => {
    const sale = await sellCopies(owner, 1, []);

    await owner.post('/returns', buildReturn(sale, 1)).expect(409);
  });

  it('takes back a free copy without a payment', async () => {
    const sale = await createCashSale(owner, [buildLine(await createTitle(owner), {discountPct: 100})]);

    expect(await createReturn(owner, sale, 1)).toMatchObject({total: 0, payments: [], refundStatus: 'refunded'});
  });
});

describe('refund amounts', () => {
  it('sum to 17925 when 10 × 2390 at 25% off are returned one at a time', async () => {
    const title = await createTitle(owner, {priceMinor: 2390});
    const sale = await createCashSale(owner, [buildLine(title, {qty: 10, discountPct: 25})]);

    const returns = [];
    for (let count = 0; count < 10; count++) returns.push(await createReturn(owner, sale, 1));

    expect(sumBy(returns, ({total}) => total)).toBe(17925);
  });

  it("sum to the sale's tax when its lines are returned separately", async () => {
    const title = await createTitle(owner, {priceMinor: 999});
    const sale = await createCashSale(owner, [buildLine(title), buildLine(title), buildLine(title)]);

    const taxes = [];
    for (const {id} of sale.lines) {
      taxes.push((await createReturn(owner, sale, 1, {lines: [{saleLineId: id, qty: 1}]})).tax);
    }

    expect({saleTax: sale.tax, taxes}).toEqual({saleTax: 500, taxes: [167, 166, 167]});
  });

  it("use the sale's tax rate after the shop's has changed", async () => {
    const sale = await sellForCash(1);
    await owner.patch('/shop', {taxRatePct: 5}).expect(200);

    expect(await createReturn(owner, sale, 1)).toMatchObject({tax: 167});
  });
});

describe('approval', () => {
  it('is not needed on the last local day of the window', async () => {
    const sale = await sellForCash(1, {createdAt: getPastDay(30).startOf('day').toISOString()});

    await bookseller.post('/returns', buildReturn(sale, 1)).expect(201);
  });

  it('is needed from local midnight after the window', async () => {
    const sale = await sellForCash(1, {createdAt: getPastDay(31).endOf('day').toISOString()});

    const response = await bookseller.post('/returns', buildReturn(sale, 1)).expect(403);

    expect(response.body).toMatchObject({code: 'APPROVAL_REQUIRED', details: {reasons: ['pastWindow']}});
  });

  it('is not needed for exactly managerRefundLimit', async () => {
    await bookseller.post('/returns', buildReturn(await sellForCash(6), 5)).expect(201);
  });

  it("is needed when a sale's refunds together exceed managerRefundLimit", async () => {
    const sale = await sellForCash(6);
    await createReturn(bookseller, sale, 5);

    const response = await bookseller.post('/returns', buildReturn(sale, 1)).expect(403);

    expect(response.body.details.reasons).toEqual(['aboveLimit']);
  });

  it('records the manager who entered their PIN', async () => {
    const approval = await setTestPin(server, owner.staff);

    const saleReturn = await createReturn(bookseller, await sellForCash(6), 6, {approval});

    expect(saleReturn).toMatchObject({staffId: bookseller.staff.id, approvedBy: owner.staff.id});
  });

  it('stores no return for a wrong PIN', async () => {
    const approval = {...(await setTestPin(server, owner.staff)), pin: '000001'};

    await bookseller.post('/returns', buildReturn(await sellForCash(6), 6, {approval})).expect(403);

    expect((await owner.get('/returns')).body.items).toEqual([]);
  });
});
