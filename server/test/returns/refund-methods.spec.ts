import {createCustomer, getBalance} from '../customers/support.js';
import {createOwnerClient, createStaffClient, setUpServer} from '../support/test-server.js';
import {buildReturn, createReturn, sellCopies, settlePayment} from './return-factories.js';

const server = setUpServer();
let owner;
let bookseller;
beforeEach(async () => {
  owner = await createOwnerClient(server);
  bookseller = await createStaffClient(server, owner.shop, 'bookseller');
});

function sellByCard() {
  return sellCopies(owner, 1, [{tender: 'card', amount: 1000}]);
}

describe('refund methods', () => {
  it('refunds an account sale to the account and pays out no cash', async () => {
    const customer = await createCustomer(owner, {creditLimitMinor: 5000});
    const sale = await sellCopies(owner, 2, [{tender: 'account', amount: 2000}], {customerId: customer.id});

    const {payments} = await createReturn(bookseller, sale, 2);

    expect(payments).toMatchObject([{tender: 'account', amount: -2000}]);
    expect(await getBalance(owner, customer)).toBe(0);
  });

  it.each(['original', 'card'])('refunds card 1000 and cash 2000 to each tender for method %s', async refundMethod => {
    const sale = await sellCopies(owner, 3, [
      {tender: 'cash', amount: 2000},
      {tender: 'card', amount: 1000},
    ]);

    const {payments} = await createReturn(bookseller, sale, 3, {refundMethod});

    expect(payments).toMatchObject([
      {tender: 'card', amount: -1000, status: 'pending', refundedPaymentId: sale.payments[1].id},
      {tender: 'cash', amount: -2000, status: 'succeeded'},
    ]);
  });

  it('needs approval to pay an account sale out in cash', async () => {
    const customer = await createCustomer(owner, {creditLimitMinor: 5000});
    const sale = await sellCopies(owner, 1, [{tender: 'account', amount: 1000}], {customerId: customer.id});

    const body = buildReturn(sale, 1, {refundMethod: 'cash', isReaderUnavailable: true});

    await bookseller.post('/returns', body).expect(403);
  });

  it('needs approval for cash in place of a card while the reader is available', async () => {
    await bookseller.post('/returns', buildReturn(await sellByCard(), 1, {refundMethod: 'cash'})).expect(403);
  });

  it('allows cash in place of a card when the reader is unavailable', async () => {
    const body = buildReturn(await sellByCard(), 1, {refundMethod: 'cash', isReaderUnavailable: true});

    await bookseller.post('/returns', body).expect(201);
  });

  it('credits the chosen customer when the sale has none', async () => {
    const customer = await createCustomer(owner);

    await createReturn(owner, await sellByCard(), 1, {refundMethod: 'account', customerId: customer.id});

    expect(await getBalance(owner, customer)).toBe(-1000);
  });

  it('returns 400 for account credit without a customer', async () => {
    await owner.post('/returns', buildReturn(await sellByCard(), 1, {refundMethod: 'account'})).expect(400);
  });

  it("returns 404 for credit to another shop's customer", async () => {
    const {id: customerId} = await createCustomer(await createOwnerClient(server));

    await owner.post('/returns', buildReturn(await sellByCard(), 1, {refundMethod: 'account', customerId})).expect(404);
  });
});

describe('a card refund', () => {
  let saleReturn;
  beforeEach(async () => {
    saleReturn = await createReturn(bookseller, await sellByCard(), 1);
  });

  function postRefund(refundMethod, clientId = crypto.randomUUID()) {
    return bookseller.post(`/returns/${saleReturn.id}/refunds`, {clientId, refundMethod});
  }

  async function listUnfinishedReturns() {
    return (await owner.get('/returns?filter=unfinished')).body.items;
  }

  it('leaves the unfinished list when it succeeds', async () => {
    await settlePayment(bookseller, saleReturn.payments[0], 'succeeded');

    expect(await listUnfinishedReturns()).toEqual([]);
  });

  it('is listed as due when it fails', async () => {
    await settlePayment(bookseller, saleReturn.payments[0], 'failed');

    expect(await listUnfinishedReturns()).toMatchObject([{refundStatus: 'due', amountDue: 1000}]);
  });

  it('cannot be replaced while it is pending', async () => {
    await postRefund('cash').expect(409);
  });

  it('falls back to cash without approval after it fails', async () => {
    await settlePayment(bookseller, saleReturn.payments[0], 'failed');

    const {body} = await postRefund('cash').expect(201);

    expect(body).toMatchObject({refundStatus: 'refunded', payments: [{}, {tender: 'cash', amount: -1000}]});
  });

  it('is retried once for a repeated clientId', async () => {
    await settlePayment(bookseller, saleReturn.payments[0], 'failed');
    const clientId = crypto.randomUUID();
    await postRefund('original', clientId);

    const {body} = await postRefund('original', clientId).expect(201);

    expect(body.payments.map(payment => payment.status)).toEqual(['failed', 'pending']);
  });
});
