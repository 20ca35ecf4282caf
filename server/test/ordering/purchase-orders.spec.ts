import moment from 'moment-timezone';
import {createTitle, getTitle} from '../support/factories.js';
import {createOwnerClient, createStaffClient, setUpServer} from '../support/test-server.js';
import {createDraftOrder, createSentOrder, createSupplier, getBody, postDelivery} from './support.js';

const server = setUpServer();
let owner;
let supplier;
let title;
beforeEach(async () => {
  owner = await createOwnerClient(server);
  supplier = await createSupplier(owner, {discountPct: 35, leadDays: 3});
  title = await createTitle(owner, {priceMinor: 1000, costMinor: 700, onHand: 2});
});

describe('drafts', () => {
  it('numbers concurrent orders without gaps', async () => {
    const orders = await Promise.all([1, 2, 3].map(() => createDraftOrder(owner, supplier, [])));

    expect(new Set(orders.map(order => order.number))).toEqual(new Set([1, 2, 3]));
  });

  it("gives each line its order's id as poId", async () => {
    const order = await createDraftOrder(owner, supplier, [{titleId: title.id, qtyOrdered: 1}]);

    expect(order.lines).toMatchObject([{poId: order.id, titleId: title.id}]);
  });

  it('returns the first order for a repeated clientId', async () => {
    const body = {clientId: crypto.randomUUID(), supplierId: supplier.id, lines: []};
    await owner.post('/purchase-orders', body);

    await owner.post('/purchase-orders', body).expect(201);

    expect((await getBody(owner, '/purchase-orders')).items).toMatchObject([{number: 1}]);
  });

  it("proposes the cover price less the supplier's discount", async () => {
    const order = await createDraftOrder(owner, supplier, [{titleId: title.id, qtyOrdered: 2}]);

    expect(order).toMatchObject({total: 1300, lines: [{unitCost: 650}]});
  });

  it('keeps the lines that a change does not name', async () => {
    const emma = await createTitle(owner, {title: 'Emma'});
    const order = await createDraftOrder(owner, supplier, [{titleId: title.id, qtyOrdered: 2}]);

    const response = await owner.patch(`/purchase-orders/${order.id}`, {lines: [{titleId: emma.id, qtyOrdered: 1}]});

    expect(response.body.lines.map(line => line.title.title)).toEqual(['Emma', 'Middlemarch']);
  });

  it('removes the lines of removedTitleIds', async () => {
    const order = await createDraftOrder(owner, supplier, [{titleId: title.id, qtyOrdered: 2}]);

    const response = await owner.patch(`/purchase-orders/${order.id}`, {removedTitleIds: [title.id]});

    expect(response.body.lines).toEqual([]);
  });

  it("returns 404 for another shop's title", async () => {
    const foreignTitle = await createTitle(await createOwnerClient(server));
    const lines = [{titleId: foreignTitle.id, qtyOrdered: 1}];

    await owner.post('/purchase-orders', {clientId: crypto.randomUUID(), supplierId: supplier.id, lines}).expect(404);
  });

  it('returns 409 when an empty draft is sent', async () => {
    const order = await createDraftOrder(owner, supplier, []);

    await owner.post(`/purchase-orders/${order.id}/send`).expect(409);
  });

  it('lists orders by status', async () => {
    await createDraftOrder(owner, supplier, []);
    await createSentOrder(owner, supplier, [{titleId: title.id, qtyOrdered: 1}]);

    expect((await getBody(owner, '/purchase-orders?status=sent&q=northgate')).items).toMatchObject([{number: 2}]);
  });
});

describe('a sent order for 10 copies', () => {
  let order;
  const receiveCopies = (qty, fields = {}) => postDelivery(owner, order, [{titleId: title.id, qty}], fields);
  beforeEach(async () => {
    order = await createSentOrder(owner, supplier, [{titleId: title.id, qtyOrdered: 10}]);
  });

  it('cannot be edited', async () => {
    await owner.patch(`/purchase-orders/${order.id}`, {note: 'Urgent'}).expect(409);
  });

  it('is due after the lead days', async () => {
    const dueDate = moment.tz('Europe/London').add(3, 'days').format('YYYY-MM-DD');

    expect((await getBody(owner, `/titles/${title.id}/open-orders`)).items).toMatchObject([
      {qtyOutstanding: 10, dueDate},
    ]);
  });

  it('is partReceived after 5 copies, which are added to onHand', async () => {
    const response = await receiveCopies(5).expect(201);

    expect(response.body.purchaseOrder).toMatchObject({status: 'partReceived', qtyOutstanding: 5});
    expect(await getTitle(owner, title.id)).toMatchObject({onHand: 7});
  });

  it('is received after two deliveries of 5', async () => {
    await receiveCopies(5);

    const response = await receiveCopies(5);

    expect(response.body.purchaseOrder.status).toBe('received');
  });

  it.each([3, 10])('adds %i copies once when the request is sent twice at once', async qty => {
    const clientId = crypto.randomUUID();

    await Promise.all([receiveCopies(qty, {clientId}).expect(201), receiveCopies(qty, {clientId}).expect(201)]);

    expect(await getTitle(owner, title.id)).toMatchObject({onHand: 2 + qty});
  });

  it('returns 409 for 11 copies without confirmation', async () => {
    const response = await receiveCopies(11).expect(409);

    expect(response.body.code).toBe('DELIVERY_EXCEEDS_ORDER');
  });

  it('stays partReceived after 10 confirmed copies of another title', async () => {
    const emma = await createTitle(owner, {title: 'Emma'});

    const response = await postDelivery(owner, order, [{titleId: emma.id, qty: 10}], {isExcessConfirmed: true});

    expect(response.body.purchaseOrder).toMatchObject({status: 'partReceived', qtyReceived: 10, qtyOutstanding: 10});
  });

  it.each([
    [true, 610],
    [false, 700],
  ])('with updatesCosts %s leaves costMinor at %i', async (updatesCosts, costMinor) => {
    await postDelivery(owner, order, [{titleId: title.id, qty: 1, unitCost: 610}], {updatesCosts}).expect(201);

    expect(await getTitle(owner, title.id)).toMatchObject({costMinor});
  });

  it('returns 403 when a bookseller updates costs', async () => {
    const bookseller = await createStaffClient(server, owner.shop, 'bookseller');

    await postDelivery(bookseller, order, [{titleId: title.id, qty: 1}], {updatesCosts: true}).expect(403);
  });

  it.each(['close', 'cancel'])('keeps the received copies and expects no more after %s', async action => {
    await receiveCopies(4);

    await owner.post(`/purchase-orders/${order.id}/${action}`).expect(200);

    expect(await getTitle(owner, title.id)).toMatchObject({onHand: 6});
    expect((await getBody(owner, `/titles/${title.id}/open-orders`)).items).toEqual([]);
  });

  it('returns 409 for a delivery after cancellation', async () => {
    await owner.post(`/purchase-orders/${order.id}/cancel`);

    await receiveCopies(1).expect(409);
  });

  it('returns 404 to another shop', async () => {
    await postDelivery(await createOwnerClient(server), order, [{titleId: title.id, qty: 1}]).expect(404);
  });
});

describe('POST /deliveries', () => {
  it('adds the stock of a repeated delivery without an order once', async () => {
    const body = {clientId: crypto.randomUUID(), supplierId: supplier.id, lines: [{titleId: title.id, qty: 3}]};
    await owner.post('/deliveries', body).expect(201);

    const response = await owner.post('/deliveries', body).expect(201);

    expect(response.body.purchaseOrder).toMatchObject({number: 1, status: 'received', sentAt: null});
    expect(await getTitle(owner, title.id)).toMatchObject({onHand: 5});
  });
});
