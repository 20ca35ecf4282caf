import {createOwnerClient, setUpServer} from '../support/test-server.js';
import {createCustomer, getBalance, postDatedEntries} from './support.js';

const server = setUpServer();
let owner, customer;
beforeEach(async () => {
  owner = await createOwnerClient(server, {timeZone: 'UTC'});
  customer = await createCustomer(owner, {creditLimitMinor: 5000, openingBalanceMinor: -2000});
});

function postPayout(fields) {
  return owner.post(`/customers/${customer.id}/payouts`, {clientId: crypto.randomUUID(), tender: 'cash', ...fields});
}

function getTodayQuery() {
  const today = new Date().toISOString().slice(0, 10);
  return `from=${today}&to=${today}`;
}

describe('a payout of credit', () => {
  it('reduces the credit', async () => {
    await postPayout({amount: 1500}).expect(201);

    expect(await getBalance(owner, customer)).toBe(-500);
  });

  it('returns 409 above the credit, whatever the credit limit', async () => {
    const response = await postPayout({amount: 2001});

    expect(response.body).toMatchObject({statusCode: 409, code: 'PAYOUT_EXCEEDS_CREDIT', details: {creditMinor: 2000}});
  });

  it('accepts only the concurrent requests that the credit covers', async () => {
    await Promise.all(Array.from({length: 4}, () => postPayout({amount: 800})));

    expect(await getBalance(owner, customer)).toBe(-400);
  });

  it('is recorded once per clientId', async () => {
    const clientId = crypto.randomUUID();
    await postPayout({clientId, amount: 500}).expect(201);

    await postPayout({clientId, amount: 500}).expect(201);

    expect(await getBalance(owner, customer)).toBe(-1500);
  });

  it('returns 400 for tender card', async () => {
    await postPayout({tender: 'card', amount: 500}).expect(400);
  });

  it("lowers the till's expected cash", async () => {
    const tillId = crypto.randomUUID();
    const cashUpBody = {clientId: crypto.randomUUID(), tillId, tillName: 'Front till', openingFloat: 5000};
    const {body: cashUp} = await owner.post('/cash-ups', cashUpBody).expect(201);

    await postPayout({amount: 2000, tillId}).expect(201);

    expect((await owner.get(`/cash-ups/${cashUp.id}`)).body).toMatchObject({
      expectedCash: 3000,
      tenderTotals: [{tender: 'cash', refunds: 0, accountRefunds: -2000}],
    });
  });

  it('is reported apart from takings', async () => {
    await postPayout({amount: 2000}).expect(201);

    const response = await owner.get(`/reports/takings?${getTodayQuery()}`);

    expect(response.body).toMatchObject({items: [], accountPayments: [{tender: 'cash', amount: -2000}]});
  });

  it('is listed on the statement', async () => {
    await postPayout({tender: 'transfer', amount: 2000, reference: 'BACS 12'}).expect(201);

    const {body: statement} = await owner.get(`/customers/${customer.id}/statement?${getTodayQuery()}`);

    expect(statement.entries.at(-1)).toMatchObject({
      kind: 'payout',
      amount: 2000,
      method: 'transfer',
      reference: 'BACS 12',
    });
  });

  it('is not aged as a charge', async () => {
    const debtor = await createCustomer(owner, {creditLimitMinor: 5000});
    await postDatedEntries(server, debtor, [
      ['2026-01-10', 'sale', 1000],
      ['2026-06-10', 'payment', -1500],
      ['2026-06-11', 'payout', 500],
      ['2026-06-12', 'payment', 1000],
    ]);

    const {body: statement} = await owner.get(`/customers/${debtor.id}/statement?from=2026-06-01&to=2026-06-30`);

    expect(statement.ageing.map(band => band.amount)).toEqual([0, 0, 0, 1000]);
  });
});
