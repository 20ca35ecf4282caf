import {createOwnerClient, createStaffClient, setUpServer} from '../support/test-server.js';
import {
  createCustomer,
  getBalance,
  listEntries,
  postAccountPayment,
  postAccountSale,
  postDatedEntries,
} from './support.js';

const server = setUpServer();
let owner;

beforeEach(async () => {
  owner = await createOwnerClient(server);
});

describe('the ledger', () => {
  it('reports by how much a sale exceeds the credit limit', async () => {
    const customer = await createCustomer(owner, {creditLimitMinor: 5000, openingBalanceMinor: 4500});

    const response = await postAccountSale(owner, customer, 1000);

    expect(response.body).toMatchObject({statusCode: 409, code: 'CREDIT_LIMIT_EXCEEDED', details: {excessMinor: 500}});
  });

  it('accepts only the concurrent sales that fit the limit', async () => {
    const customer = await createCustomer(owner, {creditLimitMinor: 2500});

    await Promise.all(Array.from({length: 6}, () => postAccountSale(owner, customer, 1000)));

    expect(await getBalance(owner, customer)).toBe(2000);
  });

  it('lets a customer without a limit spend their credit', async () => {
    const customer = await createCustomer(owner, {openingBalanceMinor: -1000});

    await postAccountSale(owner, customer, 1000);

    expect(await getBalance(owner, customer)).toBe(0);
  });

  it('lists a sale with its receipt number and order reference', async () => {
    const customer = await createCustomer(owner, {creditLimitMinor: 5000});

    await postAccountSale(owner, customer, 1000, {orderReference: 'PO-77'});

    expect(await listEntries(owner, customer)).toMatchObject([
      {amount: 1000, reference: 'PO-77', sale: {receiptNo: 1}},
    ]);
  });

  it('rejects a change to an entry in the database', async () => {
    await createCustomer(owner, {openingBalanceMinor: 100});

    await expect(server.dataSource.query('UPDATE account_entry SET amount = 1')).rejects.toThrow('append-only');
  });
});

describe('account payments', () => {
  let customer;
  const settlePayment = (payment, status) => owner.post(`/payments/${payment.id}/settlement`, {status}).expect(200);
  const postReversal = (client, payment) =>
    client.post(`/customers/${customer.id}/payments/${payment.id}/reversal`, {clientId: crypto.randomUUID()});

  beforeEach(async () => {
    customer = await createCustomer(owner, {openingBalanceMinor: 4500});
  });

  it.each(['cash', 'transfer'])('lowers the balance by a %s payment', async tender => {
    await postAccountPayment(owner, customer, {tender, amount: 2000}).expect(201);

    expect(await getBalance(owner, customer)).toBe(2500);
  });

  it('stores the till that took the payment', async () => {
    const tillId = crypto.randomUUID();

    const response = await postAccountPayment(owner, customer, {tender: 'cash', amount: 2000, tillId});

    expect(response.body).toMatchObject({tillId, customerId: customer.id, status: 'succeeded'});
  });

  it('records one payment for concurrent requests with one clientId', async () => {
    const fields = {clientId: crypto.randomUUID(), tender: 'cash', amount: 2000};

    await Promise.all([1, 2, 3].map(() => postAccountPayment(owner, customer, fields).expect(201)));

    expect(await getBalance(owner, customer)).toBe(2500);
  });

  it('lowers the balance once when a card approval is reported twice', async () => {
    const {body: payment} = await postAccountPayment(owner, customer, {tender: 'card', amount: 2000});

    await settlePayment(payment, 'succeeded');
    await settlePayment(payment, 'succeeded');

    expect(await getBalance(owner, customer)).toBe(2500);
  });

  it('keeps the balance when a card is declined', async () => {
    const {body: payment} = await postAccountPayment(owner, customer, {tender: 'card', amount: 2000});

    await settlePayment(payment, 'failed');

    expect(await getBalance(owner, customer)).toBe(4500);
  });

  it.each([{tender: 'account'}, {amount: 0}, {amount: 1.5}])('returns 400 for %j', async fields => {
    await postAccountPayment(owner, customer, {tender: 'cash', amount: 100, ...fields}).expect(400);
  });

  it('returns 404 to another shop', async () => {
    await postAccountPayment(await createOwnerClient(server), customer, {tender: 'cash', amount: 100}).expect(404);
  });

  it('restores the balance when a payment is reversed', async () => {
    const {body: payment} = await postAccountPayment(owner, customer, {tender: 'transfer', amount: 2000});

    await postReversal(owner, payment).expect(201);

    expect(await getBalance(owner, customer)).toBe(4500);
  });

  it('returns 409 for a second reversal', async () => {
    const {body: payment} = await postAccountPayment(owner, customer, {tender: 'cash', amount: 2000});
    await postReversal(owner, payment).expect(201);

    await postReversal(owner, payment).expect(409);
  });

  it('returns 403 for a reversal by a bookseller', async () => {
    const {body: payment} = await postAccountPayment(owner, customer, {tender: 'cash', amount: 2000});

    await postReversal(await createStaffClient(server, owner.shop, 'bookseller'), payment).expect(403);
  });
});

describe('statements', () => {
  async function getJuneStatement(entries) {
    const customer = await createCustomer(owner, {creditLimitMinor: 1_000_000});
    await postDatedEntries(server, customer, entries);
    const response = await owner.get(`/customers/${customer.id}/statement?from=2026-06-01&to=2026-06-30`).expect(200);
    return response.body;
  }
  const getJuneAgeing = async entries => (await getJuneStatement(entries)).ageing.map(band => band.amount);

  it("bounds the period by the shop's days", async () => {
    const statement = await getJuneStatement([
      ['2026-05-31T23:59:59+01:00', 'sale', 1],
      ['2026-06-01T00:00:00+01:00', 'sale', 20],
      ['2026-06-30T23:59:59+01:00', 'sale', 300],
      ['2026-07-01T00:00:00+01:00', 'sale', 4000],
    ]);

    expect(statement).toMatchObject({
      openingBalanceMinor: 1,
      entries: [{amount: 20}, {amount: 300}],
      closingBalanceMinor: 321,
    });
  });

  it('ages a charge of 30 days as current and one of 31 days as older', async () => {
    const ageing = await getJuneAgeing([
      ['2026-05-30T12:00Z', 'sale', 20],
      ['2026-05-31T12:00Z', 'sale', 1],
    ]);

    expect(ageing).toEqual([1, 20, 0, 0]);
  });

  it('applies a payment to the oldest charges', async () => {
    const ageing = await getJuneAgeing([
      ['2026-01-10', 'sale', 1000],
      ['2026-04-15', 'sale', 2000],
      ['2026-06-10', 'sale', 4000],
      ['2026-06-20', 'payment', -1500],
    ]);

    expect(ageing).toEqual([4000, 0, 1500, 0]);
  });

  it('applies a return to its own sale', async () => {
    const {body: sale} = await postAccountSale(owner, await createCustomer(owner, {creditLimitMinor: 1}), 1);

    const ageing = await getJuneAgeing([
      ['2026-01-10', 'sale', 1000],
      ['2026-06-10', 'sale', 4000, sale.id],
      ['2026-06-20', 'return', -4000, sale.id],
    ]);

    expect(ageing).toEqual([0, 0, 0, 1000]);
  });

  it('keeps the age of a debt whose payment was reversed', async () => {
    const ageing = await getJuneAgeing([
      ['2026-01-10', 'sale', 1000],
      ['2026-06-10', 'payment', -1000],
      ['2026-06-11', 'payment', 1000],
    ]);

    expect(ageing).toEqual([0, 0, 0, 1000]);
  });

  it('ages nothing for a customer in credit', async () => {
    expect(await getJuneAgeing([['2026-06-10', 'payment', -500]])).toEqual([0, 0, 0, 0]);
  });

  it.each(['from=2026-07-01&to=2026-06-01', 'from=2026-02-30&to=2026-03-01', ''])(
    'returns 400 for "%s"',
    async query => {
      const customer = await createCustomer(owner);

      await owner.get(`/customers/${customer.id}/statement?${query}`).expect(400);
    },
  );

  it('accepts the widest period', async () => {
    const customer = await createCustomer(owner);

    await owner.get(`/customers/${customer.id}/statement?from=0000-01-01&to=9999-12-31`).expect(200);
  });
});
