import {SpecialOrder} from '../../src/special-orders/special-order.entity.js';
import {buildLine, createCashSale, getTitle} from '../support/factories.js';
import {setUpServer} from '../support/test-server.js';
import {createEmailAddress, createWebTitle, listMails} from '../web-orders/support.js';
import {buildCheckoutForm, createPublishedShop, createShopper} from './support.js';

const server = setUpServer();
let owner;
let shopper;
let title;
beforeEach(async () => {
  owner = await createPublishedShop(server);
  shopper = createShopper(server, owner.shop);
  title = await createWebTitle(owner, {priceMinor: 1000, onHand: 1});
  server.gateway.isFailing = false;
});

function submitCheckout(fields = {}) {
  return shopper.submitForm('/checkout', buildCheckoutForm(title, fields));
}

async function listOrders() {
  const response = await owner.get('/web-orders').expect(200);
  return response.body.items;
}

describe('the checkout form', () => {
  it('returns 409 for the one available copy on two lines', async () => {
    await submitCheckout({lines: `${title.id}_1.${title.id}_1`, subtotal: 2000}).expect(409);

    expect(await listOrders()).toEqual([]);
  });

  it('returns 409 with the current price when the subtotal differs', async () => {
    const response = await submitCheckout({subtotal: 1}).expect(409);

    expect(response.text).toContain('name="subtotal" value="1000"');
  });

  it('keeps the input and marks every wrong field', async () => {
    const response = await submitCheckout({option: 'ship', name: 'Ada "Lovelace"', email: 'ada@', street: ''});

    expect(response.status).toBe(400);
    expect(response.text).toContain('value="Ada &quot;Lovelace&quot;"');
    expect(response.text).toMatch(/id="email-error"[^]*id="street-error"/);
  });

  it('creates one order and one payment when submitted twice', async () => {
    const fields = {clientId: crypto.randomUUID(), option: 'collect'};

    const responses = await Promise.all([submitCheckout(fields).expect(303), submitCheckout(fields).expect(303)]);

    expect(responses[0].headers.location).toBe(responses[1].headers.location);
    expect(await listOrders()).toHaveLength(1);
  });

  it('adds the shipping fee', async () => {
    await submitCheckout({option: 'ship', street: '1 High St', town: 'York', postcode: 'YO1'}).expect(303);

    expect(await listOrders()).toMatchObject([{fulfilment: 'ship', total: 1300}]);
  });

  it('refuses an option that the shop has switched off', async () => {
    await owner.patch('/website', {collectionEnabled: false}).expect(200);

    await submitCheckout({option: 'reserve'}).expect(400);
  });

  it('refuses a post from another site with a page', async () => {
    await submitCheckout().set('Sec-Fetch-Site', 'cross-site').expect(403).expect('Content-Type', /html/);
  });

  it('returns 429 for an eleventh order from one e-mail address', async () => {
    for (let count = 0; count < 10; count++) await submitCheckout().expect(303);

    const response = await submitCheckout().expect(429);

    expect(response.text).toContain('value="Ada Reader"');
  });
});

describe('paying online', () => {
  async function startPayment() {
    const response = await submitCheckout({option: 'collect'}).expect(303);
    const payment = server.gateway.getPayment(response.headers.location.split('/').at(-1));
    return {paymentId: payment.payment_id, returnPath: new URL(payment.return_url).pathname};
  }

  it('completes on the return page without a webhook, and empties the basket', async () => {
    await shopper.submitForm('/basket', {titleId: title.id, qty: 1});
    const {paymentId, returnPath} = await startPayment();
    server.gateway.setPaymentStatus(paymentId, 'succeeded');

    expect((await shopper.get(returnPath)).text).toContain('Thank you for your order');
    expect((await shopper.get('/basket')).text).toContain('Your basket is empty');
  });

  it('ignores the status in the return address', async () => {
    const {returnPath} = await startPayment();

    await shopper.get(`${returnPath}?status=succeeded`).expect(200);

    expect(await listOrders()).toMatchObject([{status: 'new'}]);
  });

  it('offers a new payment after a decline', async () => {
    const {paymentId, returnPath} = await startPayment();
    server.gateway.setPaymentStatus(paymentId, 'failed');

    const page = await shopper.get(returnPath);
    const retry = await shopper.submitForm(`${returnPath}/payment`).expect(303);

    expect(page.text).toContain('Your payment didn’t go through');
    expect(retry.headers.location).toMatch(/_2$/);
  });

  it('tells a shopper who pays for a cancelled order of the refund', async () => {
    const {paymentId, returnPath} = await startPayment();
    await shopper.submitForm(`${returnPath}/cancellation`);
    server.gateway.setPaymentStatus(paymentId, 'succeeded');

    expect((await shopper.get(returnPath)).text).toContain('We are refunding £10.00');
  });

  it('explains an unreachable gateway', async () => {
    server.gateway.isFailing = true;

    const response = await submitCheckout({option: 'collect'}).redirects(1).expect(200);

    expect(response.text).toContain('We can’t take card payments just now');
  });
});

describe('reserving', () => {
  async function requestReservation() {
    const email = createEmailAddress();
    await submitCheckout({email}).expect(303);
    const [mail] = await listMails(server, email);
    const link = new URL(/http\S+/.exec(mail.text)[0]);
    return {orderPath: link.pathname, confirmation: link.searchParams.get('confirmation')};
  }

  it('reserves nothing when the e-mailed link is only opened', async () => {
    const {orderPath, confirmation} = await requestReservation();

    await shopper.get(`${orderPath}?confirmation=${confirmation}`).expect(200);

    expect(await getTitle(owner, title.id)).toMatchObject({reserved: 0});
  });

  it('reserves the copy on confirmation', async () => {
    const {orderPath, confirmation} = await requestReservation();

    await shopper.submitForm(`${orderPath}/confirmation`, {confirmation}).expect(303);

    expect(await listOrders()).toMatchObject([{status: 'picking'}]);
    expect(await getTitle(owner, title.id)).toMatchObject({reserved: 1});
  });

  it('cannot be confirmed without the e-mailed token', async () => {
    const {orderPath} = await requestReservation();

    await shopper.submitForm(`${orderPath}/confirmation`, {confirmation: 'guess'});

    expect(await listOrders()).toMatchObject([{status: 'new'}]);
  });

  it('is cancelled if the copy is sold before confirmation', async () => {
    const {orderPath, confirmation} = await requestReservation();
    await createCashSale(owner, [buildLine(title)]);

    await shopper.submitForm(`${orderPath}/confirmation`, {confirmation});

    expect(await listOrders()).toMatchObject([{status: 'cancelled', cancelReason: 'outOfStock'}]);
  });

  it('releases the copy when the shopper cancels', async () => {
    const {orderPath, confirmation} = await requestReservation();
    await shopper.submitForm(`${orderPath}/confirmation`, {confirmation});

    await shopper.submitForm(`${orderPath}/cancellation`).expect(303);

    expect(await getTitle(owner, title.id)).toMatchObject({reserved: 0});
  });

  it('keeps the order’s page after the site is unpublished', async () => {
    const {orderPath} = await requestReservation();

    await owner.patch('/website', {webPublished: false}).expect(200);

    await shopper.get(orderPath).expect(200);
  });
});

it('records one special order for a request that is submitted twice', async () => {
  const form = {clientId: crypto.randomUUID(), name: 'Ada Reader', email: 'ada@example.com'};

  await shopper.submitForm(`/books/${title.id}/request`, form).expect(303);
  await shopper.submitForm(`/books/${title.id}/request`, form).expect(303);

  const orders = await server.dataSource.manager.findBy(SpecialOrder, {titleId: title.id});
  expect(orders).toMatchObject([{name: 'Ada Reader', source: 'website'}]);
});
