import moment from 'moment-timezone';
import {createPaidOrder, createReservation} from '../../dev/test-web-orders.js';
import {WebOrderJobsService} from '../../src/web-orders/web-order-jobs.service.js';
import {WebOrder} from '../../src/web-orders/web-order.entity.js';
import {buildLine, createCashSale, getTitle} from '../support/factories.js';
import {createOwnerClient, setUpServer} from '../support/test-server.js';
import {createEmailAddress, createWebTitle, getOrder, listMails} from './support.js';

const server = setUpServer();
let owner;
let title;
beforeEach(async () => {
  owner = await createOwnerClient(server, {taxRatePct: 20});
  title = await createWebTitle(owner, {priceMinor: 1000, taxRatePct: 0, onHand: 3, location: 'Classics E1'});
});

async function createPickedOrder(fields = {}, shop = owner.shop) {
  const order = await createPaidOrder(server, shop, {titles: [title], ...fields});
  await owner.post(`/web-orders/${order.id}/picked`).expect(200);
  return order;
}

describe('the queue', () => {
  it('counts orders by status', async () => {
    await createPaidOrder(server, owner.shop, {titles: [title]});
    await createReservation(server, owner.shop, {titles: [title]});

    const counts = await owner.get('/web-orders/counts');

    expect(counts.body).toMatchObject({open: 2, paid: 1, picking: 1, ready: 0, attention: 0});
  });

  it('lists the orders of one status', async () => {
    const paid = await createPaidOrder(server, owner.shop, {titles: [title, title]});
    await createReservation(server, owner.shop, {titles: [title]});

    const page = await owner.get('/web-orders?filter=paid');

    expect(page.body.items).toMatchObject([{id: paid.id, itemCount: 2, titles: ['Middlemarch']}]);
  });

  it.each(['june', '#2'])('finds an order by %s', async query => {
    await createReservation(server, owner.shop, {titles: [title], shopperName: 'Owen Pryce'});
    await createReservation(server, owner.shop, {titles: [title], shopperName: 'June Okafor'});

    const page = await owner.get(`/web-orders?q=${encodeURIComponent(query)}`);

    expect(page.body.items).toMatchObject([{number: 2}]);
  });

  it("returns an order with each line's shelf location and cover", async () => {
    const order = await createPaidOrder(server, owner.shop, {titles: [title]});

    expect(await getOrder(owner, order)).toMatchObject({
      shopId: owner.shop.id,
      lines: [{webOrderId: order.id, title: 'Middlemarch', location: 'Classics E1', coverId: null, qty: 1}],
    });
  });

  it("omits the token of the shopper's order page", async () => {
    const order = await createPaidOrder(server, owner.shop, {titles: [title]});

    expect(JSON.stringify(await getOrder(owner, order))).not.toContain(order.token);
  });

  it('hides an order from another shop', async () => {
    const order = await createPaidOrder(server, owner.shop, {titles: [title]});
    const otherOwner = await createOwnerClient(server);

    await otherOwner.get(`/web-orders/${order.id}`).expect(404);
    await otherOwner.post(`/web-orders/${order.id}/cancel`, {}).expect(404);
  });
});

describe('an order paid online', () => {
  it('lowers onHand and releases the reservation when collected', async () => {
    const order = await createPickedOrder();

    await owner.post(`/web-orders/${order.id}/collected`).expect(200);

    expect(await getTitle(owner, title.id)).toMatchObject({onHand: 2, reserved: 0});
  });

  it('creates one sale when marked collected twice', async () => {
    const order = await createPickedOrder();

    const responses = await Promise.all([1, 2].map(() => owner.post(`/web-orders/${order.id}/collected`).expect(200)));

    expect(responses[0].body.saleId).toBe(responses[1].body.saleId);
    expect(await getTitle(owner, title.id)).toMatchObject({onHand: 2});
  });

  it('becomes a sale with one payment and with shipping taxed at the shop’s rate', async () => {
    const order = await createPickedOrder({fulfilment: 'ship', address: 'York'}, {...owner.shop, shippingFee: 300});

    const shipped = await owner.post(`/web-orders/${order.id}/shipped`, {}).expect(200);

    const sale = await owner.get(`/sales/${shipped.body.saleId}`);
    expect(sale.body).toMatchObject({status: 'paid', total: 1300, tax: 50, payments: [{tender: 'card', amount: 1300}]});
  });

  it('e-mails the shopper on payment and on shipping, with the tracking text', async () => {
    const shopperEmail = createEmailAddress();
    const order = await createPickedOrder({fulfilment: 'ship', address: 'York', shopperEmail});

    await owner.post(`/web-orders/${order.id}/shipped`, {tracking: 'QM <123>'}).expect(200);

    expect(await listMails(server, shopperEmail)).toMatchObject([
      {subject: expect.stringContaining('Thank you for your order')},
      {text: expect.stringContaining('Tracking: QM <123>'), html: expect.stringContaining('QM &lt;123&gt;')},
    ]);
  });

  it('repeats the delivery address in the confirmation e-mail', async () => {
    const shopperEmail = createEmailAddress();

    await createPickedOrder({fulfilment: 'ship', address: '27 Alma Terrace\nYork', shopperEmail});

    expect(await listMails(server, shopperEmail)).toMatchObject([
      {text: expect.stringContaining('Delivery (27 Alma Terrace, York)')},
    ]);
  });

  it('returns 409 when an order for collection is marked shipped', async () => {
    const order = await createPickedOrder({fulfilment: 'collect'});

    await owner.post(`/web-orders/${order.id}/shipped`, {}).expect(409);
  });

  it('returns 409 when a collected order is cancelled', async () => {
    const order = await createPickedOrder();
    await owner.post(`/web-orders/${order.id}/collected`).expect(200);

    await owner.post(`/web-orders/${order.id}/cancel`, {}).expect(409);
  });
});

describe('a reservation', () => {
  it('cannot be marked collected without payment', async () => {
    const order = await createReservation(server, owner.shop, {titles: [title]});

    await owner.post(`/web-orders/${order.id}/collected`).expect(409);
  });

  it('is collected by the sale that pays for it', async () => {
    const order = await createReservation(server, owner.shop, {titles: [title]});

    const sale = await createCashSale(owner, [buildLine(title)], {reservation: {kind: 'webOrder', id: order.id}});

    expect(await getOrder(owner, order)).toMatchObject({status: 'collected', saleId: sale.id});
    expect(await getTitle(owner, title.id)).toMatchObject({onHand: 2, reserved: 0});
  });

  it('is kept until local midnight at the end of the collection period', async () => {
    await owner.patch('/website', {collectionDays: 3}).expect(200);
    const order = await createReservation(server, owner.shop, {titles: [title]});

    const ready = await owner.post(`/web-orders/${order.id}/ready`).expect(200);

    expect(ready.body.collectBy).toBe(moment.tz('Europe/London').add(3, 'days').endOf('day').toISOString());
  });

  it('is released once after the collection period, when two jobs run together', async () => {
    const order = await createReservation(server, owner.shop, {titles: [title]});
    await createReservation(server, owner.shop, {titles: [title]});
    await owner.post(`/web-orders/${order.id}/ready`).expect(200);
    await server.dataSource.manager.update(WebOrder, order.id, {collectBy: new Date(Date.now() - 1000)});

    const jobs = server.app.get(WebOrderJobsService);
    await Promise.all([jobs.releaseUncollectedOrders(), jobs.releaseUncollectedOrders()]);

    expect(await getOrder(owner, order)).toMatchObject({status: 'cancelled', cancelReason: 'notCollected'});
    expect(await getTitle(owner, title.id)).toMatchObject({reserved: 1});
  });

  it('is not reserved again by a void when the till has oversold its title', async () => {
    const order = await createReservation(server, owner.shop, {titles: [title]});
    const sale = await createCashSale(owner, [buildLine(title)], {reservation: {kind: 'webOrder', id: order.id}});
    await createCashSale(owner, [buildLine(title, {qty: 50})]);

    await owner.post(`/sales/${sale.id}/void`, {}).expect(200);

    expect(await getTitle(owner, title.id)).toMatchObject({reserved: 0});
  });

  it('is ready again when the sale that collected it is voided', async () => {
    const order = await createReservation(server, owner.shop, {titles: [title]});
    const sale = await createCashSale(owner, [buildLine(title)], {reservation: {kind: 'webOrder', id: order.id}});

    await owner.post(`/sales/${sale.id}/void`, {}).expect(200);

    expect(await getOrder(owner, order)).toMatchObject({status: 'ready', saleId: null, collectBy: expect.any(String)});
    expect(await getTitle(owner, title.id)).toMatchObject({onHand: 3, reserved: 1});
  });

  it('stays collected when another sale that names it is voided', async () => {
    const order = await createReservation(server, owner.shop, {titles: [title]});
    const reservation = {kind: 'webOrder', id: order.id};
    await createCashSale(owner, [buildLine(title)], {reservation});
    const secondSale = await createCashSale(owner, [buildLine(title)], {reservation});

    await owner.post(`/sales/${secondSale.id}/void`, {}).expect(200);

    expect(await getOrder(owner, order)).toMatchObject({status: 'collected'});
  });

  it('releases no copy of another order when its title was untracked at confirmation', async () => {
    const map = await createWebTitle(owner, {trackStock: false, onHand: 0});
    const untrackedOrder = await createReservation(server, owner.shop, {titles: [map]});
    await owner.patch(`/titles/${map.id}`, {trackStock: true}).expect(200);
    await owner.post(`/titles/${map.id}/adjustments`, {clientId: crypto.randomUUID(), qty: 1, reason: 'Counted'});
    await createReservation(server, owner.shop, {titles: [map]});

    await owner.post(`/web-orders/${untrackedOrder.id}/cancel`, {}).expect(200);

    expect(await getTitle(owner, map.id)).toMatchObject({reserved: 1});
  });
});
