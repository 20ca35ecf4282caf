import {createReturn, sellCopies} from '../returns/return-factories.js';
import {createOwnerClient, createStaffClient, setUpServer} from '../support/test-server.js';

const tillId = crypto.randomUUID();
const server = setUpServer();
let bookseller;
beforeEach(async () => {
  const owner = await createOwnerClient(server);
  bookseller = await createStaffClient(server, owner.shop, 'bookseller');
});

function postCashUp(fields = {}) {
  const body = {clientId: crypto.randomUUID(), tillId, tillName: 'Front till', openingFloat: 5000};
  return bookseller.post('/cash-ups', {...body, ...fields});
}

async function openCashUp(fields = {}) {
  return (await postCashUp(fields).expect(201)).body;
}

async function getCashUp({id}) {
  return (await bookseller.get(`/cash-ups/${id}`).expect(200)).body;
}

function postMovement({id}, direction, amount, clientId = crypto.randomUUID()) {
  return bookseller.post(`/cash-ups/${id}/movements`, {clientId, direction, amount, reason: 'Milk'});
}

function postClose({id}, countedCash) {
  return bookseller.post(`/cash-ups/${id}/close`, {countedCash});
}

function sellForCash(fields = {}) {
  return sellCopies(bookseller, 2, [{tender: 'cash', amount: 2000, tendered: 5000}], {tillId, ...fields});
}

describe('expectedCash', () => {
  it('is the float plus cash kept, less cash refunds', async () => {
    const cashUp = await openCashUp({openingFloat: 5000});

    await createReturn(bookseller, await sellForCash(), 1, {tillId});

    expect(await getCashUp(cashUp)).toMatchObject({
      expectedCash: 6000,
      tenderTotals: [{tender: 'cash', sales: 2000, refunds: -1000}],
    });
  });

  it('includes cash paid in and out', async () => {
    const cashUp = await openCashUp({openingFloat: 5000});
    await postMovement(cashUp, 'in', 2000);

    const {body} = await postMovement(cashUp, 'out', 150);

    expect(body).toMatchObject({paidIn: 2000, paidOut: -150, expectedCash: 6850});
  });

  it('counts a repeated movement once', async () => {
    const cashUp = await openCashUp();
    const clientId = crypto.randomUUID();
    await postMovement(cashUp, 'out', 150, clientId);

    expect((await postMovement(cashUp, 'out', 150, clientId)).body.paidOut).toBe(-150);
  });

  it("ignores another till's sales", async () => {
    const cashUp = await openCashUp({openingFloat: 5000});

    await sellForCash({tillId: crypto.randomUUID()});

    expect(await getCashUp(cashUp)).toMatchObject({expectedCash: 5000});
  });

  it('leaves card payments to their own total', async () => {
    const cashUp = await openCashUp({openingFloat: 5000});

    await sellCopies(bookseller, 1, [{tender: 'card', amount: 1000}], {tillId});

    expect(await getCashUp(cashUp)).toMatchObject({expectedCash: 5000, tenderTotals: [{tender: 'card', total: 1000}]});
  });
});

describe('opening', () => {
  it('returns 409 while the till has an open cash-up', async () => {
    await openCashUp();

    expect((await postCashUp().expect(409)).body.code).toBe('CASH_UP_ALREADY_OPEN');
  });

  it("starts no earlier than the till's previous closing", async () => {
    const {body: previous} = await postClose(await openCashUp(), 5000);

    expect(await openCashUp({openedAt: '2020-01-01T00:00:00Z'})).toMatchObject({openedAt: previous.closedAt});
  });
});

describe('closing', () => {
  it('records the variance', async () => {
    const cashUp = await openCashUp({openingFloat: 5000});

    expect((await postClose(cashUp, 4950)).body).toMatchObject({variance: -50, closedBy: {name: 'Test Bookseller'}});
  });

  it('returns 409 for a second, different count', async () => {
    const cashUp = await openCashUp();
    await postClose(cashUp, 4950);

    await postClose(cashUp, 5000).expect(409);
  });

  it('refuses later movements', async () => {
    const cashUp = await openCashUp();
    await postClose(cashUp, 5000);

    await postMovement(cashUp, 'out', 150).expect(409);
  });

  it('still receives a queued sale that syncs afterwards', async () => {
    const cashUp = await openCashUp({openingFloat: 5000});
    await postClose(cashUp, 7000);
    const nextCashUp = await openCashUp({openingFloat: 5000});

    await sellForCash({createdAt: cashUp.openedAt});

    expect(await getCashUp(cashUp)).toMatchObject({expectedCash: 7000, variance: 0, lateCash: 2000});
    expect(await getCashUp(nextCashUp)).toMatchObject({expectedCash: 5000});
  });
});
