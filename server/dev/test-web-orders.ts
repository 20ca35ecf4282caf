import {sumBy} from '../src/domain/money.js';
import type {Shop} from '../src/shops/shop.entity.js';
import type {Title} from '../src/titles/title.entity.js';
import {CheckoutService, type OrderRequest} from '../src/web-orders/checkout.service.js';
import {OnlinePaymentsService} from '../src/web-orders/online-payments.service.js';
import {WebOrderTransitionsService} from '../src/web-orders/web-order-transitions.service.js';
import type {WebOrder} from '../src/web-orders/web-order.entity.js';
import type {DevServer} from './dev-server.js';

/** One copy is ordered per entry of `titles`. The shop need not be published, but the titles must be `onWeb`. */
export interface TestOrderFields extends Partial<Omit<OrderRequest, 'lines'>> {
  titles: Pick<Title, 'id' | 'priceMinor'>[];
}

/** Creates a `new` order, by default to be paid online and collected. */
export function placeTestOrder({app}: DevServer, shop: Shop, {titles, ...fields}: TestOrderFields): Promise<WebOrder> {
  return app.get(CheckoutService).placeOrder(shop, {
    clientId: crypto.randomUUID(),
    shopperName: 'Ada Reader',
    shopperEmail: 'ada@example.com',
    shopperPhone: '',
    note: '',
    address: null,
    fulfilment: 'collect',
    paymentMethod: 'online',
    lines: titles.map(title => ({titleId: title.id, qty: 1})),
    expectedSubtotal: sumBy(titles, title => title.priceMinor),
    ...fields,
  });
}

/** Opens the order's payment page without paying, and returns the payment's id at the gateway. */
export async function startTestPayment({app}: DevServer, order: WebOrder): Promise<string> {
  const pageUrl = await app.get(OnlinePaymentsService).startPayment(order);
  const paymentId = pageUrl?.split('/').at(-1);
  if (!paymentId) throw new Error(`The gateway returned no payment page for WebOrder ${order.id}`);
  return paymentId;
}

/** Creates a `paid` order. */
export async function createPaidOrder(server: DevServer, shop: Shop, fields: TestOrderFields): Promise<WebOrder> {
  const order = await placeTestOrder(server, shop, fields);
  const paymentRef = await startTestPayment(server, order);
  server.gateway.setPaymentStatus(paymentRef, 'succeeded');
  await server.gateway.sendPaymentWebhook(paymentRef);
  return {...order, status: 'paid', paymentRef};
}

/** Creates a confirmed reservation, which has status `picking`. */
export async function createReservation(server: DevServer, shop: Shop, fields: TestOrderFields): Promise<WebOrder> {
  const order = await placeTestOrder(server, shop, {...fields, paymentMethod: 'till'});
  const transitions = server.app.get(WebOrderTransitionsService);
  await server.dataSource.transaction(manager => transitions.acceptOrder(manager, order, 'confirm'));
  return order;
}
