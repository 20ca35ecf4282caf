import {FakeGateway} from '../../dev/fake-gateway/fake-gateway.js';
import {HyperswitchGateway} from '../../src/payment-gateway/hyperswitch-gateway.js';

const PAYMENT = {
  paymentId: 'order_1',
  amount: 1800,
  currency: 'GBP',
  orderNumber: 42,
  sellerName: 'Example Books',
  returnUrl: 'https://shop.example/orders/token',
  expirySeconds: 3600,
};
const REFUND = {refundId: 'refund_1', paymentId: 'order_1', amount: 1800};

let fake;
let options;
let driver;
beforeEach(async () => {
  fake = new FakeGateway('');
  const {PAYMENT_GATEWAY_API_KEY: apiKey, PAYMENT_GATEWAY_WEBHOOK_KEY: webhookKey} = await fake.startServer();
  options = {url: fake.url, apiKey, webhookKey, timeoutMs: 30_000};
  driver = new HyperswitchGateway(options);
});
afterEach(() => fake.stopServer());

async function createPaymentWithStatus(status) {
  await driver.createPayment(PAYMENT);
  fake.setPaymentStatus('order_1', status);
}

/** Also shortens the driver's timeout, which the test has to wait for. */
function dropNextResponse() {
  fake.shouldDropNextResponse = true;
  driver = new HyperswitchGateway({...options, timeoutMs: 3000});
}

describe('payments', () => {
  it('returns the same payment page for a repeated id', async () => {
    const first = await driver.createPayment(PAYMENT);

    expect(await driver.createPayment(PAYMENT)).toEqual(first);
    expect(first).toMatchObject({status: 'unpaid', pageUrl: `${fake.url}/payment_link/order_1`});
  });

  it('retrieves a payment whose creation timed out', async () => {
    dropNextResponse();

    expect(await driver.createPayment(PAYMENT)).toMatchObject({status: 'unpaid'});
  });

  it('returns null for an unknown payment', async () => {
    expect(await driver.findPayment('order_2')).toBeNull();
  });

  it('rejects when the API key is wrong', async () => {
    await expect(new HyperswitchGateway({...options, apiKey: 'wrong'}).createPayment(PAYMENT)).rejects.toThrow('IR_01');
  });

  it.each([
    ['requires_customer_action', 'unpaid'],
    ['processing', 'processing'],
    ['expired', 'failed'],
    ['partially_captured', 'review'],
    ['a_future_status', 'review'],
  ])('maps status %s to %s', async (rawStatus, expectedStatus) => {
    await createPaymentWithStatus(rawStatus);

    expect(await driver.findPayment('order_1')).toMatchObject({status: expectedStatus});
  });

  it('reports the success that prevents a cancellation', async () => {
    await createPaymentWithStatus('succeeded');

    expect(await driver.cancelPayment('order_1')).toMatchObject({status: 'succeeded', amountReceived: 1800});
  });
});

describe('refunds', () => {
  it('refunds once when a full refund is submitted twice together', async () => {
    await createPaymentWithStatus('succeeded');

    const results = await Promise.all([driver.submitRefund(REFUND), driver.submitRefund(REFUND)]);

    expect(results).toMatchObject([{status: 'succeeded'}, {status: 'succeeded'}]);
    expect(fake.refunds.size).toBe(1);
  });

  it('retrieves a refund whose creation timed out', async () => {
    await createPaymentWithStatus('succeeded');
    dropNextResponse();

    expect(await driver.submitRefund(REFUND)).toMatchObject({status: 'succeeded'});
  });

  it('fails a refund that exceeds the payment', async () => {
    await createPaymentWithStatus('succeeded');

    expect(await driver.submitRefund({...REFUND, amount: 1801})).toMatchObject({status: 'failed'});
  });

  it('rejects, not fails, on an internal error', async () => {
    fake.isFailing = true;

    await expect(driver.submitRefund(REFUND)).rejects.toThrow('HE_00');
  });
});

describe('webhooks', () => {
  const body = '{"merchant_id":"shop","event_id":"evt_1","event_type":"payment_succeeded"}';
  const signature =
    '78dc6aacc415fd37dc1169773298feb6d12730bf06c4a482b0691d23e16bc3a75eadbb8e4c195e73db7be18889ebd97a17189e544a1ba199475a904ca8669d97';

  it('accepts the HMAC-SHA512 of the body, and ignores an event without a payment or refund', () => {
    expect(driver.parseWebhook(Buffer.from(body), {'x-webhook-signature-512': signature})).toBeNull();
  });

  it.each([
    ['a changed body', `${body} `, signature],
    ['a truncated signature', body, signature.slice(0, 64)],
    ['a missing signature', body, undefined],
  ])('refuses %s', (_name, sentBody, sentSignature) => {
    const headers = {'x-webhook-signature-512': sentSignature};

    expect(() => driver.parseWebhook(Buffer.from(sentBody), headers)).toThrow('does not match');
  });
});
