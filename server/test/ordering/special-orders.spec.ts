import {buildLine, createCashSale, createTitle, getTitle} from '../support/factories.js';
import {createOwnerClient, setUpServer} from '../support/test-server.js';
import {createSentOrder, createSpecialOrder, createSupplier, getBody, postDelivery} from './support.js';

const server = setUpServer();
let owner;
let title;
beforeEach(async () => {
  owner = await createOwnerClient(server);
  title = await createTitle(owner, {onHand: 0});
});

async function receiveCopies(qty) {
  const order = await createSentOrder(owner, await createSupplier(owner), [{titleId: title.id, qtyOrdered: qty}]);
  const response = await postDelivery(owner, order, [{titleId: title.id, qty}]).expect(201);
  return response.body;
}

function reloadOrder(order) {
  return getBody(owner, `/special-orders/${order.id}`);
}

function sellCopies(order, qty) {
  return createCashSale(owner, [buildLine(title, {qty})], {reservation: {kind: 'specialOrder', id: order.id}});
}

/** Resolves when another transaction waits for a lock that the transaction of `manager` holds. */
function waitUntilBlocking(manager) {
  const query = 'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))';
  return vi.waitUntil(async () => (await manager.query(query)).length > 0, {timeout: 20_000});
}

describe('special orders', () => {
  it('records a repeated request once', async () => {
    const clientId = crypto.randomUUID();

    await Promise.all([1, 2].map(() => createSpecialOrder(owner, title, {clientId})));

    expect(await getBody(owner, '/special-orders/count')).toEqual({openCount: 1});
  });

  it('reserves a received copy for the oldest order', async () => {
    await createSpecialOrder(owner, title, {name: 'First'});
    await createSpecialOrder(owner, title, {name: 'Second'});

    const {allocations} = await receiveCopies(1);

    expect(allocations).toMatchObject([{qty: 1, specialOrder: {name: 'First', status: 'ready'}}]);
    expect(await getTitle(owner, title.id)).toMatchObject({onHand: 1, reserved: 1});
  });

  it('keeps waiting when 1 of 2 copies has arrived', async () => {
    const order = await createSpecialOrder(owner, title, {qty: 2});

    await receiveCopies(1);

    expect(await reloadOrder(order)).toMatchObject({status: 'waiting', reservedQty: 1});
  });

  it('e-mails the customer when the copy arrives', async () => {
    await createSpecialOrder(owner, title, {email: 'ida@example.com'});

    await receiveCopies(1);

    await expect
      .poll(() => server.mailCatcher.findLatestMail('ida@example.com'), {timeout: 10_000})
      .toMatchObject({subject: 'Middlemarch is ready to collect'});
  });

  it('returns 409 when reserving without available stock', async () => {
    const order = await createSpecialOrder(owner, title);

    await owner.post(`/special-orders/${order.id}/reserve`).expect(409);
  });

  it('releases the copy once when cancelled twice', async () => {
    const order = await createSpecialOrder(owner, title);
    await receiveCopies(1);

    await Promise.all([1, 2].map(() => owner.post(`/special-orders/${order.id}/cancel`).expect(200)));

    expect(await getTitle(owner, title.id)).toMatchObject({onHand: 1, reserved: 0});
  });

  it('is collected by the sale that names it', async () => {
    const order = await createSpecialOrder(owner, title);
    await receiveCopies(1);

    await sellCopies(order, 1);

    expect(await reloadOrder(order)).toMatchObject({status: 'collected', title: {onHand: 0, reserved: 0}});
  });

  it('keeps the unsold copy reserved when 1 of 2 is collected', async () => {
    const order = await createSpecialOrder(owner, title, {qty: 2});
    await receiveCopies(2);

    await sellCopies(order, 1);

    expect(await reloadOrder(order)).toMatchObject({status: 'ready', qty: 1, title: {onHand: 1, reserved: 1}});
  });

  it('loses the details of an erased customer, linked by id or e-mail address', async () => {
    const {body: customer} = await owner.post('/customers', {name: 'Ida Marsh', email: 'marsh@example.com'});
    await createSpecialOrder(owner, title, {customerId: customer.id, phone: '01632 960 001'});
    await createSpecialOrder(owner, title, {email: 'marsh@example.com'});

    await owner.post(`/customers/${customer.id}/erase`).expect(200);

    const erasedDetails = {name: 'Erased customer', email: '', phone: ''};
    expect((await getBody(owner, '/special-orders')).items).toMatchObject([erasedDetails, erasedDetails]);
  });

  it('is ready again when the sale that collected it is voided', async () => {
    const order = await createSpecialOrder(owner, title);
    await receiveCopies(1);
    const sale = await sellCopies(order, 1);

    await owner.post(`/sales/${sale.id}/void`, {}).expect(200);

    expect(await reloadOrder(order)).toMatchObject({status: 'ready', reservedQty: 1, title: {onHand: 1, reserved: 1}});
  });

  it.each([
    {oversoldQty: 1, expectedReservedQty: 1},
    {oversoldQty: 5, expectedReservedQty: 0},
  ])(
    'waits again with $expectedReservedQty of 2 reserved when its sale is voided after $oversoldQty were oversold',
    async ({oversoldQty, expectedReservedQty}) => {
      const order = await createSpecialOrder(owner, title, {qty: 2});
      await receiveCopies(2);
      const sale = await sellCopies(order, 2);
      await createCashSale(owner, [buildLine(title, {qty: oversoldQty})]);

      await owner.post(`/sales/${sale.id}/void`, {}).expect(200);

      expect(await reloadOrder(order)).toMatchObject({
        status: 'waiting',
        readyAt: null,
        reservedQty: expectedReservedQty,
        title: {reserved: expectedReservedQty},
      });
    },
  );

  it('is locked before its customer by an erasure, as by a sale', async () => {
    const {body: customer} = await owner.post('/customers', {name: 'Ida Marsh'});
    const order = await createSpecialOrder(owner, title, {customerId: customer.id});
    let erasure;

    await server.dataSource.transaction(async manager => {
      await manager.query('SELECT FROM special_order WHERE id = $1 FOR NO KEY UPDATE', [order.id]);
      erasure = owner.post(`/customers/${customer.id}/erase`).then(response => response.status);
      await waitUntilBlocking(manager);
      await manager.query('SELECT FROM customer WHERE id = $1 FOR NO KEY UPDATE NOWAIT', [customer.id]);
    });

    await expect(erasure).resolves.toBe(200);
  });
});
