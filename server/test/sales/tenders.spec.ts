import {ReservationsService} from '../../src/sales/reservations.service.js';
import {createCustomer, getBalance} from '../customers/support.js';
import {buildCashSale, buildLine, createTitle} from '../support/factories.js';
import {createOwnerClient, setUpServer} from '../support/test-server.js';
import {createSale, getOnHand, getSale, postPayment, postSale, settleLastPayment} from './payment-requests.js';

const server = setUpServer();
let owner;
beforeEach(async () => {
  owner = await createOwnerClient(server);
});

describe('POST /sales', () => {
  it.each(['card', 'voucher'])('gives a paid sale for a bare %s payment', async tender => {
    const sale = await createSale(owner, 1800, [{tender, amount: 1800}]);

    expect(sale).toMatchObject({status: 'paid', receiptNo: 1, payments: [{tender, status: 'succeeded'}]});
  });

  it('names the seller and the customer', async () => {
    const customer = await createCustomer(owner, {name: 'Abbey School'});

    const sale = await createSale(owner, 1800, [{tender: 'cash', amount: 1800}], {customerId: customer.id});

    expect(sale).toMatchObject({staffName: 'Test Owner', customerName: 'Abbey School'});
  });

  it('returns 409 and stores nothing when an account payment exceeds the credit limit', async () => {
    const customer = await createCustomer(owner, {creditLimitMinor: 5000, openingBalanceMinor: 4500});

    const response = await postSale(owner, 1000, [{tender: 'account', amount: 1000}], {customerId: customer.id});

    expect(response.body).toMatchObject({statusCode: 409, code: 'CREDIT_LIMIT_EXCEEDED'});
    expect(await createSale(owner, 500, [{tender: 'account', amount: 500}], {customerId: customer.id})).toMatchObject({
      receiptNo: 1,
    });
    expect(await getBalance(owner, customer)).toBe(5000);
  });

  it('accepts only one of two concurrent account sales that together exceed the limit', async () => {
    const customer = await createCustomer(owner, {creditLimitMinor: 1500});

    const responses = await Promise.all(
      [1, 2].map(() => postSale(owner, 1000, [{tender: 'account', amount: 1000}], {customerId: customer.id})),
    );

    expect(responses.map(response => response.status).toSorted((left, right) => left - right)).toEqual([201, 409]);
  });

  it('returns 400 for an account payment without a customer', async () => {
    const response = await postSale(owner, 1000, [{tender: 'account', amount: 1000}]);

    expect(response.body).toMatchObject({statusCode: 400, code: 'CUSTOMER_REQUIRED'});
  });

  it("returns 404 for another shop's customer", async () => {
    const customer = await createCustomer(await createOwnerClient(server), {creditLimitMinor: 5000});

    const response = await postSale(owner, 1000, [{tender: 'account', amount: 1000}], {customerId: customer.id});

    expect(response.status).toBe(404);
  });

  it('returns 400 for two payments with one clientId', async () => {
    const payment = {clientId: crypto.randomUUID(), tender: 'cash', amount: 500};

    const response = await postSale(owner, 1000, [payment, payment]);

    expect(response.status).toBe(400);
  });

  it('stores a cash sale whose reservation handler fails', async () => {
    server.app.get(ReservationsService).registerHandler('webOrder', {
      lockReservation: async () => [],
      completeReservation: manager => manager.query('SELECT 1 / 0'),
    });
    const reservation = {kind: 'webOrder', id: crypto.randomUUID()};

    const response = await owner.post('/sales', buildCashSale([buildLine(await createTitle(owner))], {reservation}));

    expect(await getSale(owner, response.body)).toMatchObject({status: 'paid'});
  });
});

describe('POST /sales/:id/payments', () => {
  it('keeps 3200 of 5000 in cash after 1500 by card on a total of 4700', async () => {
    const sale = await createSale(owner, 4700, [{tender: 'card', amount: 1500}]);

    const response = await postPayment(owner, sale, {tender: 'cash', amount: 3200, tendered: 5000});

    expect(response.body).toMatchObject({
      status: 'paid',
      receiptNo: 1,
      payments: [
        {tender: 'card', amount: 1500},
        {tender: 'cash', amount: 3200, tendered: 5000},
      ],
    });
    expect(await getOnHand(owner, sale)).toBe(2);
  });

  it('records a repeated clientId once', async () => {
    const customer = await createCustomer(owner, {creditLimitMinor: 5000});
    const sale = await createSale(owner, 3000, []);
    const payment = {clientId: crypto.randomUUID(), tender: 'account', amount: 1000, customerId: customer.id};

    const responses = await Promise.all([1, 2, 3].map(() => postPayment(owner, sale, payment)));

    expect(responses.map(response => response.body.payments.length)).toEqual([1, 1, 1]);
    expect(await getBalance(owner, customer)).toBe(1000);
  });

  it('returns 400 for a clientId that another sale has used', async () => {
    const payment = {clientId: crypto.randomUUID(), tender: 'cash', amount: 500};
    await createSale(owner, 1000, [payment]);

    const response = await postPayment(owner, await createSale(owner, 1000, []), payment);

    expect(response.status).toBe(400);
  });

  it('returns 400 for a card payment above the amount due', async () => {
    const sale = await createSale(owner, 1000, [{tender: 'voucher', amount: 500}]);

    const response = await postPayment(owner, sale, {tender: 'card', amount: 501});

    expect(response.body.code).toBe('OVERPAYMENT');
  });

  it('returns 409 for a second card attempt while the first is pending', async () => {
    const sale = await createSale(owner, 1800, [{tender: 'card', amount: 1800, isPending: true}]);

    const response = await postPayment(owner, sale, {tender: 'card', amount: 1800, isPending: true});

    expect(response.body).toMatchObject({statusCode: 409, code: 'PAYMENT_PENDING'});
  });

  it('records cash for a sale that has been paid meanwhile as refundDue', async () => {
    const sale = await createSale(owner, 1800, [{tender: 'card', amount: 1800}]);

    const response = await postPayment(owner, sale, {tender: 'cash', amount: 1800});

    expect(response.body).toMatchObject({status: 'paid', receiptNo: 1, refundDue: 1800});
    expect(await getOnHand(owner, sale)).toBe(2);
  });
});

describe('POST /payments/:id/settlement', () => {
  let sale;
  beforeEach(async () => {
    sale = await createSale(owner, 1800, [{tender: 'card', amount: 1800, isPending: true}]);
  });

  it('completes the sale once, however often the approval is reported', async () => {
    const outcome = {status: 'succeeded', processorRef: 'T-1', cardName: 'Visa', cardLastFour: '4417'};

    await Promise.all([1, 2, 3].map(() => settleLastPayment(owner, sale, outcome).expect(200)));

    expect(await getSale(owner, sale)).toMatchObject({status: 'paid', receiptNo: 1, payments: [outcome]});
    expect(await getOnHand(owner, sale)).toBe(2);
  });

  it('leaves the sale open and its stock untouched after a decline', async () => {
    await settleLastPayment(owner, sale, {status: 'failed', message: 'Not enough funds on the card.'});

    expect(await getSale(owner, sale)).toMatchObject({status: 'open', receiptNo: null});
    expect(await getOnHand(owner, sale)).toBe(3);
  });

  it('returns 409 for a different outcome', async () => {
    await settleLastPayment(owner, sale, {status: 'succeeded'});

    const response = await settleLastPayment(owner, sale, {status: 'failed'});

    expect(response.body).toMatchObject({statusCode: 409, code: 'PAYMENT_SETTLED'});
  });

  it('returns 400 for more than the last four digits of a card', async () => {
    await settleLastPayment(owner, sale, {status: 'succeeded', cardLastFour: '4242424242424242'}).expect(400);
  });

  it("returns 404 for another shop's payment", async () => {
    await settleLastPayment(await createOwnerClient(server), sale, {status: 'succeeded'}).expect(404);
  });

  it('makes the payment immutable in the database', async () => {
    await settleLastPayment(owner, sale, {status: 'succeeded'});

    const update = server.dataSource.query('UPDATE payment SET amount = 1 WHERE sale_id = $1', [sale.id]);

    await expect(update).rejects.toThrow('not allowed');
  });
});

describe('GET /payments/stale', () => {
  it("lists only the till's payments that have been pending for over five minutes", async () => {
    const tillId = crypto.randomUUID();
    const payments = [{tender: 'card', amount: 1800, isPending: true}];
    const staleSale = await createSale(owner, 1800, payments, {tillId});
    await createSale(owner, 1800, payments, {tillId: crypto.randomUUID()});
    await server.dataSource.query("UPDATE payment SET at = now() - interval '6 minutes' WHERE status = 'pending'");
    await createSale(owner, 1800, payments, {tillId});

    const response = await owner.get(`/payments/stale?tillId=${tillId}`);

    expect(response.body.items).toMatchObject([{saleId: staleSale.id}]);
  });
});
