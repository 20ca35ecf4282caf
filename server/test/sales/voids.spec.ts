import {setTestPin} from '../../dev/test-shops.js';
import {createCustomer, getBalance} from '../customers/support.js';
import {createOwnerClient, createStaffClient, setUpServer} from '../support/test-server.js';
import {createSale, getOnHand, getSale, postPayment, settleLastPayment} from './payment-requests.js';

const server = setUpServer();
const CASH = [{tender: 'cash', amount: 1800}];
let owner;
beforeEach(async () => {
  owner = await createOwnerClient(server);
});

function postRefund(sale, fields = {}) {
  return owner.post(`/sales/${sale.id}/refunds`, {clientId: crypto.randomUUID(), ...fields});
}

describe('POST /sales/:id/void', () => {
  it('reverses every tender and restores the stock', async () => {
    const customer = await createCustomer(owner, {creditLimitMinor: 5000});
    const payments = ['card', 'cash', 'account', 'voucher'].map(tender => ({tender, amount: 500}));
    const sale = await createSale(owner, 2000, payments, {customerId: customer.id});

    const {body} = await owner.post(`/sales/${sale.id}/void`, {reason: 'Wrong book'});

    expect(body).toMatchObject({status: 'voided', voidReason: 'Wrong book', refundDue: 500});
    expect(body.payments.slice(4)).toMatchObject([
      {tender: 'voucher', amount: -500, status: 'succeeded'},
      {tender: 'account', amount: -500, status: 'succeeded'},
      {tender: 'cash', amount: -500, status: 'succeeded'},
      {tender: 'card', amount: -500, status: 'pending', refundedPaymentId: sale.payments[0].id},
    ]);
    expect(await getBalance(owner, customer)).toBe(0);
    expect(await getOnHand(owner, sale)).toBe(3);
  });

  it('reverses once when repeated', async () => {
    const sale = await createSale(owner, 1800, CASH);

    await Promise.all([1, 2, 3].map(() => owner.post(`/sales/${sale.id}/void`, {}).expect(200)));

    expect((await getSale(owner, sale)).payments).toHaveLength(2);
    expect(await getOnHand(owner, sale)).toBe(3);
  });

  it('returns 403 for a bookseller without approval', async () => {
    const bookseller = await createStaffClient(server, owner.shop, 'bookseller');
    const sale = await createSale(owner, 1800, CASH);

    const response = await bookseller.post(`/sales/${sale.id}/void`, {});

    expect(response.body).toMatchObject({statusCode: 403, code: 'APPROVAL_REQUIRED'});
  });

  it("accepts a bookseller with a manager's approval", async () => {
    const bookseller = await createStaffClient(server, owner.shop, 'bookseller');
    const approval = await setTestPin(server, owner.staff);
    const sale = await createSale(owner, 1800, CASH);

    const response = await bookseller.post(`/sales/${sale.id}/void`, {approval});

    expect(response.body.status).toBe('voided');
  });

  it('returns 409 for a sale of an earlier day', async () => {
    const sale = await createSale(owner, 1800, CASH, {createdAt: '2026-03-07T10:00:00.000Z'});

    const response = await owner.post(`/sales/${sale.id}/void`, {});

    expect(response.body).toMatchObject({statusCode: 409, code: 'VOID_TOO_LATE'});
  });

  it('returns 409 for a sale with a return', async () => {
    const sale = await createSale(owner, 1800, CASH);
    const lines = [{saleLineId: sale.lines[0].id, qty: 1, restock: true}];
    await owner
      .post('/returns', {
        clientId: crypto.randomUUID(),
        saleId: sale.id,
        reason: 'unwanted',
        refundMethod: 'cash',
        lines,
      })
      .expect(201);

    const response = await owner.post(`/sales/${sale.id}/void`, {});

    expect(response.body).toMatchObject({statusCode: 409, code: 'SALE_HAS_RETURN'});
  });
});

describe('POST /sales/:id/abandon', () => {
  it('refunds what was paid and uses no receipt number', async () => {
    const sale = await createSale(owner, 1800, [{tender: 'cash', amount: 500}]);

    const response = await owner.post(`/sales/${sale.id}/abandon`, {});

    expect(response.body).toMatchObject({status: 'voided', receiptNo: null, payments: [{amount: 500}, {amount: -500}]});
    expect(await getOnHand(owner, sale)).toBe(3);
  });

  it('returns 409 while a card payment is pending', async () => {
    const sale = await createSale(owner, 1800, [{tender: 'card', amount: 1800, isPending: true}]);

    const response = await owner.post(`/sales/${sale.id}/abandon`, {});

    expect(response.body.code).toBe('PAYMENT_PENDING');
  });

  it('returns 409 for a paid sale', async () => {
    const sale = await createSale(owner, 1800, CASH);

    await owner.post(`/sales/${sale.id}/abandon`, {}).expect(409);
  });
});

describe('POST /sales/:id/refunds', () => {
  it('replaces a failed card refund with cash', async () => {
    const sale = await createSale(owner, 1800, [{tender: 'card', amount: 1800}]);
    const {body: voidedSale} = await owner.post(`/sales/${sale.id}/void`, {});
    await settleLastPayment(owner, voidedSale, {status: 'failed'});

    const response = await postRefund(sale, {cardRefundTender: 'cash'});

    expect(response.body.refundDue).toBe(0);
    expect(response.body.payments.at(-1)).toMatchObject({tender: 'cash', amount: -1800});
  });

  it('returns 409 after the card refund has succeeded', async () => {
    const sale = await createSale(owner, 1800, [{tender: 'card', amount: 1800}]);
    const {body: voidedSale} = await owner.post(`/sales/${sale.id}/void`, {});
    await settleLastPayment(owner, voidedSale, {status: 'succeeded'});

    const response = await postRefund(sale);

    expect(response.body).toMatchObject({statusCode: 409, code: 'NO_REFUND_DUE'});
  });

  it('pays back only the second payment of a sale that was paid twice', async () => {
    const sale = await createSale(owner, 1800, [{tender: 'card', amount: 1800}]);
    await postPayment(owner, sale, CASH[0]);

    const response = await postRefund(sale);

    expect(response.body).toMatchObject({status: 'paid', refundDue: 0});
    expect(response.body.payments.slice(2)).toMatchObject([{tender: 'cash', amount: -1800}]);
  });
});
