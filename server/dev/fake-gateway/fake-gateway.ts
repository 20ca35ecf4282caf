import {createHmac} from 'node:crypto';
import {once} from 'node:events';
import {createServer, type IncomingMessage, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import {json, text} from 'node:stream/consumers';
import {FakeGatewayError, FakeGatewayState, type FakePayment} from './fake-gateway-state.js';
import {isPayable, renderPaymentPage} from './payment-page.js';

const API_KEY = 'fake_api_key';
const WEBHOOK_KEY = '0123456789abcdef0123456789abcdef';

/** A stand-in for a Hyperswitch server on loopback: its API, hosted payment page and signed webhooks. */
export class FakeGateway extends FakeGatewayState {
  url = '';
  /** Makes every API call fail with a 500. */
  isFailing = false;
  /** Makes the next API write take effect without ever being answered. */
  shouldDropNextResponse = false;

  private readonly httpServer = createServer((request, response) => {
    this.handleRequest(request, response).catch((error: unknown) => {
      const {statusCode, code, message} =
        error instanceof FakeGatewayError ? error : new FakeGatewayError(500, 'HE_00', String(error));
      response.writeHead(statusCode).end(JSON.stringify({error: {type: 'invalid_request', code, message}}));
    });
  });

  constructor(private readonly webhookUrl: string) {
    super();
  }

  /** Returns the environment variables that point a server at this gateway. */
  async startServer() {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
    return {PAYMENT_GATEWAY_URL: this.url, PAYMENT_GATEWAY_API_KEY: API_KEY, PAYMENT_GATEWAY_WEBHOOK_KEY: WEBHOOK_KEY};
  }

  async stopServer(): Promise<void> {
    const closed = once(this.httpServer.close(), 'close');
    this.httpServer.closeAllConnections();
    await closed;
  }

  /** Sends the payment's current state. Call it again for a duplicate, or not at all for a lost webhook. */
  sendPaymentWebhook(paymentId: string): Promise<Response> {
    const payment = this.getPayment(paymentId);
    return this.sendWebhook(`payment_${payment.status}`, {type: 'payment_details', object: payment});
  }

  sendRefundWebhook(refundId: string): Promise<Response> {
    const refund = this.getRefund(refundId);
    return this.sendWebhook(`refund_${refund.status}`, {type: 'refund_details', object: refund});
  }

  private sendWebhook(eventType: string, content: object): Promise<Response> {
    const event = {
      merchant_id: 'fake_merchant',
      event_id: `evt_${crypto.randomUUID()}`,
      event_type: eventType,
      content,
    };
    const body = JSON.stringify(event);
    const signature = createHmac('sha512', WEBHOOK_KEY).update(body).digest('hex');
    const headers = {'Content-Type': 'application/json', 'X-Webhook-Signature-512': signature};
    return fetch(this.webhookUrl, {method: 'POST', headers, body});
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const [, resource = '', id = '', action = ''] = new URL(request.url ?? '', this.url).pathname.split('/');
    if (resource === 'payment_link') return this.handlePaymentPage(request, response, this.getPayment(id));
    if (request.headers['api-key'] !== API_KEY) throw new FakeGatewayError(401, 'IR_01', 'API key is invalid');
    if (this.isFailing) throw new FakeGatewayError(500, 'HE_00', 'Something went wrong');

    const isWrite = request.method === 'POST';
    const route = [request.method, resource, id && ':id', action].filter(Boolean).join(' ');
    const result = this.callApi(route, id, isWrite ? await json(request) : undefined);
    if (isWrite && this.shouldDropNextResponse) this.shouldDropNextResponse = false;
    else response.writeHead(200, {'Content-Type': 'application/json'}).end(JSON.stringify(result));
  }

  private callApi(route: string, id: string, body: unknown): object {
    switch (route) {
      case 'POST payments':
        return this.addPaymentLink(this.createPayment(body));
      case 'GET payments :id':
        return this.addPaymentLink(this.getPayment(id));
      case 'POST payments :id cancel':
        return this.addPaymentLink(this.cancelPayment(id));
      case 'POST refunds':
        return this.createRefund(body);
      case 'GET refunds :id':
        return this.getRefund(id);
      default:
        throw new FakeGatewayError(404, 'IR_02', 'Unrecognized request URL');
    }
  }

  private addPaymentLink(payment: FakePayment): object {
    const link = `${this.url}/payment_link/${payment.payment_id}`;
    return {...payment, payment_link: {link, payment_link_id: `plink_${payment.payment_id}`, secure_link: null}};
  }

  private async handlePaymentPage(request: IncomingMessage, response: ServerResponse, payment: FakePayment) {
    if (request.method !== 'POST' || !isPayable(payment)) {
      response.writeHead(200, {'Content-Type': 'text/html; charset=utf-8'}).end(renderPaymentPage(payment));
      return;
    }
    const status = new URLSearchParams(await text(request)).get('status') ?? 'failed';
    this.setPaymentStatus(payment.payment_id, status);
    await this.sendPaymentWebhook(payment.payment_id);
    const query = new URLSearchParams({payment_id: payment.payment_id, status});
    response.writeHead(303, {Location: `${payment.return_url}?${query.toString()}`}).end();
  }
}
