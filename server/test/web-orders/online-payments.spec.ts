import {createPaidOrder, placeTestOrder, startTestPayment} from '../../dev/test-web-orders.js';
import {OnlinePayment} from '../../src/web-orders/online-payment.entity.js';
import {WebOrderJobsService} from '../../src/web-orders/web-order-jobs.service.js';
import {getTitle} from '../support/factories.js';
import {createClient, createOwnerClient, createStaffClient, setUpServer} from '../support/test-server.js';
import {createEmailAddress, createWebTitle, drainOutbox, getOrder, listMails, setOrderAge} from './support.js';

const server = setUpServer();
let owner;
let title;
let gateway;
let jobs;
beforeEach(async () => {
  owner = await createOwnerClient(server);
  title = await createWebTitle(owner, {priceMinor: 1000, onHand: 1});
  gateway = Object.assign(server.gateway, {refundStatus: 'succeeded', isFailing: false});
  jobs = server.app.get(WebOrderJobsService);
});

async function startCheckout(fields = {}) {
  const order = await placeTestOrder(server, owner.shop, {titles: [title], ...fields});
  return {order, paymentId: await startTestPayment(server, order)};
}

/** The first attempt fails, the second succeeds, and then the first succeeds late. */
async function payTwice() {
  const {order, paymentId: firstId} = await startCheckout();
  gateway.setPaymentStatus(firstId, 'failed');
  await gateway.sendPaymentWebhook(firstId);
  const secondId = await startTestPayment(server, order);
  for (const paymentId of [secondId, firstId]) {
    gateway.setPaymentStatus(paymentId, 'succeeded');
    await gateway.sendPaymentWebhook(paymentId);
  }
  return {order, firstId, secondId};
}

async function cancelOrder(order) {
  await owner.post(`/web-orders/${order.id}/cancel`, {}).expect(200);
  await drainOutbox(server);
  return getOrder(owner, order);
}

describe('payment', () => {
  it('reserves stock once when the webhook arrives three times together', async () => {
    const {order, paymentId} = await startCheckout();
    gateway.setPaymentStatus(paymentId, 'succeeded');

    await Promise.all([1, 2, 3].map(() => gateway.sendPaymentWebhook(paymentId)));

    expect(await getOrder(owner, order)).toMatchObject({status: 'paid', paymentRef: paymentId, refunds: []});
    expect(await getTitle(owner, title.id)).toMatchObject({onHand: 1, reserved: 1});
  });

  it('is found by the job when no webhook arrives', async () => {
    const {order, paymentId} = await startCheckout();
    gateway.setPaymentStatus(paymentId, 'succeeded');
    await server.dataSource.manager.update(OnlinePayment, paymentId, {nextCheckAt: new Date()});

    await jobs.pollGateway();

    expect(await getOrder(owner, order)).toMatchObject({status: 'paid'});
  });

  it('refuses an unsigned webhook', async () => {
    const {paymentId} = await startCheckout();
    const content = {type: 'payment_details', object: {payment_id: paymentId, status: 'succeeded'}};

    await createClient(server).post('/payment-gateway/webhook', {content}).expect(401);
  });

  it('flags a payment of the wrong amount and leaves the order unpaid', async () => {
    const {order, paymentId} = await startCheckout();
    gateway.setPaymentStatus(paymentId, 'succeeded').amount_received = 999;

    await gateway.sendPaymentWebhook(paymentId);

    expect(await getOrder(owner, order)).toMatchObject({status: 'new', needsAttention: true});
  });

  it('refunds one of two shoppers who pay for the last copy together', async () => {
    const checkouts = [await startCheckout(), await startCheckout()];
    for (const {paymentId} of checkouts) gateway.setPaymentStatus(paymentId, 'succeeded');

    await Promise.all(checkouts.map(({paymentId}) => gateway.sendPaymentWebhook(paymentId)));
    await drainOutbox(server);

    const orders = await Promise.all(checkouts.map(({order}) => getOrder(owner, order)));
    expect(orders.toSorted((left, right) => left.status.localeCompare(right.status))).toMatchObject([
      {status: 'cancelled', cancelReason: 'outOfStock', refunds: [{amount: 1000, status: 'succeeded'}]},
      {status: 'paid', refunds: []},
    ]);
    expect(await getTitle(owner, title.id)).toMatchObject({reserved: 1});
  });

  it('refunds a second successful payment for one order', async () => {
    const {order, firstId, secondId} = await payTwice();

    await drainOutbox(server);

    expect(await getOrder(owner, order)).toMatchObject({status: 'paid', paymentRef: secondId});
    expect(gateway.listRefunds(firstId)).toMatchObject([{amount: 1000}]);
  });

  it('leaves a surplus payment out of the sale', async () => {
    const {order, secondId} = await payTwice();
    await owner.post(`/web-orders/${order.id}/picked`).expect(200);

    const collected = await owner.post(`/web-orders/${order.id}/collected`).expect(200);

    const sale = await owner.get(`/sales/${collected.body.saleId}`);
    expect(sale.body.payments).toMatchObject([{processorRef: secondId}]);
  });
});

describe('expiry', () => {
  it('leaves an order of 59 minutes', async () => {
    const {order} = await startCheckout();
    await setOrderAge(server, order, 59);

    await jobs.expireNewOrders();

    expect(await getOrder(owner, order)).toMatchObject({status: 'new'});
  });

  it('cancels an unpaid order of 61 minutes and its payment', async () => {
    const {order, paymentId} = await startCheckout();
    await setOrderAge(server, order, 61);

    await jobs.expireNewOrders();

    expect(await getOrder(owner, order)).toMatchObject({status: 'cancelled', cancelReason: 'expired'});
    expect(gateway.getPayment(paymentId).status).toBe('cancelled');
  });

  it('keeps an order that was charged at minute 59 and notified at minute 61', async () => {
    const {order, paymentId} = await startCheckout();
    gateway.setPaymentStatus(paymentId, 'succeeded');
    await setOrderAge(server, order, 61);

    await jobs.expireNewOrders();
    await gateway.sendPaymentWebhook(paymentId);

    expect(await getOrder(owner, order)).toMatchObject({status: 'paid', refunds: []});
  });

  it('refunds a payment that succeeds after expiry, and tells the shopper', async () => {
    const shopperEmail = createEmailAddress();
    const {order, paymentId} = await startCheckout({shopperEmail});
    gateway.setPaymentStatus(paymentId, 'processing');
    await setOrderAge(server, order, 61);
    await jobs.expireNewOrders();

    gateway.setPaymentStatus(paymentId, 'succeeded');
    await gateway.sendPaymentWebhook(paymentId);

    expect(await listMails(server, shopperEmail)).toMatchObject([{text: expect.stringContaining('refunding £10.00')}]);
    expect(await getOrder(owner, order)).toMatchObject({status: 'cancelled', refunds: [{status: 'succeeded'}]});
  });
});

describe('refunds', () => {
  it('stays cancelled with one refund when the payment notification is repeated', async () => {
    const order = await createPaidOrder(server, owner.shop, {titles: [title]});
    await cancelOrder(order);

    await gateway.sendPaymentWebhook(order.paymentRef);

    expect(await cancelOrder(order)).toMatchObject({status: 'cancelled', refunds: [{status: 'succeeded'}]});
    expect(gateway.listRefunds(order.paymentRef)).toMatchObject([{amount: 1000}]);
    expect(await getTitle(owner, title.id)).toMatchObject({reserved: 0});
  });

  it('keeps a failed refund visible until a retry succeeds', async () => {
    const order = await createPaidOrder(server, owner.shop, {titles: [title]});
    gateway.refundStatus = 'failed';
    const failed = await cancelOrder(order);

    gateway.refundStatus = 'succeeded';
    await owner.post(`/web-orders/${order.id}/refunds/${failed.refunds[0].id}/retry`).expect(200);
    await drainOutbox(server);

    expect(failed).toMatchObject({needsAttention: true, refunds: [{errorMessage: 'The card has been closed'}]});
    expect(await getOrder(owner, order)).toMatchObject({needsAttention: false, refunds: [{status: 'succeeded'}]});
  });

  it('lets only a manager record a failed refund as paid out elsewhere', async () => {
    const bookseller = await createStaffClient(server, owner.shop, 'bookseller');
    const order = await createPaidOrder(server, owner.shop, {titles: [title]});
    gateway.refundStatus = 'failed';
    const {refunds} = await cancelOrder(order);
    const path = `/web-orders/${order.id}/refunds/${refunds[0].id}/settle`;

    await bookseller.post(path).expect(403);
    const response = await owner.post(path).expect(200);

    expect(response.body.needsAttention).toBe(false);
  });

  it('refunds by the job once the gateway is back', async () => {
    const order = await createPaidOrder(server, owner.shop, {titles: [title]});
    gateway.isFailing = true;
    await cancelOrder(order);

    gateway.isFailing = false;
    await jobs.pollGateway();

    expect(await getOrder(owner, order)).toMatchObject({refunds: [{status: 'succeeded'}]});
  });

  it('settles a pending refund from its webhook', async () => {
    const order = await createPaidOrder(server, owner.shop, {titles: [title]});
    gateway.refundStatus = 'pending';
    await cancelOrder(order);

    const refund = Object.assign(gateway.listRefunds(order.paymentRef)[0], {status: 'succeeded'});
    await gateway.sendRefundWebhook(refund.refund_id);

    expect(await getOrder(owner, order)).toMatchObject({refunds: [{status: 'succeeded'}]});
  });

  it('refunds a returned book through the gateway', async () => {
    const otherTitle = await createWebTitle(owner, {title: 'Villette', priceMinor: 700});
    const order = await createPaidOrder(server, owner.shop, {titles: [title, otherTitle]});
    await owner.post(`/web-orders/${order.id}/picked`).expect(200);
    const collected = await owner.post(`/web-orders/${order.id}/collected`).expect(200);
    const {body: sale} = await owner.get(`/sales/${collected.body.saleId}`);

    const lines = [{saleLineId: sale.lines[1].id, qty: 1, restock: true}];
    const body = {clientId: crypto.randomUUID(), saleId: sale.id, reason: 'unwanted', refundMethod: 'card', lines};
    await owner.post('/returns', body).expect(201);
    await drainOutbox(server);

    expect(gateway.listRefunds(order.paymentRef)).toMatchObject([{amount: 700, status: 'succeeded'}]);
  });
});
