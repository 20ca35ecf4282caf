import {screen} from '@testing-library/react-native';
import {buildPage, buildStaff, buildTitle} from '../support/factories';
import {FakeServer} from '../support/FakeServer';
import {fillField, openSection, pressButton, renderSignedInApp, scanCode} from '../support/renderApp';

const ISBN = '9780306406157';
const TIME = '2026-01-05T10:00:00.000Z';
const SUPPLIER = {id: 'supplier-1', name: 'Northgate', email: '', accountRef: '', leadDays: 2, discountPct: 40};
const DELIVERY_ROUTE = 'POST /purchase-orders/order-1/deliveries';

const title = buildTitle({isbn: ISBN, onHand: 2, reorderLevel: 2});
const sentOrder = {
  id: 'order-1',
  number: 1,
  status: 'sent',
  supplierId: SUPPLIER.id,
  supplier: SUPPLIER,
  note: '',
  qtyOrdered: 1,
  qtyReceived: 0,
  qtyOutstanding: 1,
  total: 600,
  createdAt: TIME,
  sentAt: TIME,
  dueDate: '2026-01-07',
  lines: [{titleId: title.id, title, qtyOrdered: 1, qtyReceived: 0, unitCost: 600}],
  deliveries: [],
};

async function renderOrdering(responses = {}, options = {}) {
  const server = new FakeServer();
  const defaultResponses = {
    'GET /suppliers': buildPage([SUPPLIER]),
    'GET /purchase-orders': buildPage([sentOrder]),
    'GET /purchase-orders/order-1': sentOrder,
  };
  for (const [route, response] of Object.entries({...defaultResponses, ...responses}))
    server.setResponse(route, response);
  await renderSignedInApp({server, titles: [title], ...options});
  await openSection('Ordering');
  return server;
}

async function openReceiveScreen() {
  await pressButton(/Order 1/);
  await pressButton('Receive');
  await screen.findByText('1 due');
}

describe('Ordering', () => {
  it('marks a sent order as overdue after its due date', async () => {
    await renderOrdering();

    expect(await screen.findByText('Overdue')).toBeOnTheScreen();
  });

  it('lists a suggested title as "10 on order", proposing 0', async () => {
    const demand = {...title, onOrderQty: 10, draftQty: 0, specialOrderQty: 0, recentlySoldQty: 0, suggestedQty: 0};
    await renderOrdering({'GET /order-suggestions': {items: [demand], remainingCount: 0}});
    await pressButton('New order');

    await pressButton('Auto-suggest');

    expect(await screen.findByText('10 on order')).toBeOnTheScreen();
    expect(screen.getByLabelText('Quantity of Middlemarch: 0')).toBeOnTheScreen();
  });

  it('sends an excess delivery again after a confirmation, with the same clientId', async () => {
    const server = await renderOrdering({
      [DELIVERY_ROUTE]: ({body}) =>
        body.isExcessConfirmed
          ? {qty: 2, purchaseOrder: sentOrder, allocations: []}
          : {statusCode: 409, code: 'DELIVERY_EXCEEDS_ORDER', message: ''},
    });
    await openReceiveScreen();
    await scanCode(ISBN);
    await scanCode(ISBN);
    await pressButton('Book in');

    await pressButton('Book in all');

    const [firstBody, secondBody] = server.getBodies(DELIVERY_ROUTE);
    expect(await screen.findByText('2 copies booked in')).toBeOnTheScreen();
    expect(secondBody).toMatchObject({clientId: firstBody.clientId, lines: [{qty: 2}]});
  });

  it('keeps the scanned quantity when booking in fails', async () => {
    await renderOrdering({[DELIVERY_ROUTE]: {statusCode: 503, code: 'DATABASE_UNAVAILABLE', message: ''}});
    await openReceiveScreen();
    await scanCode(ISBN);

    await pressButton('Book in');

    expect(await screen.findByText(/The server isn’t ready/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Quantity of Middlemarch: 1')).toBeOnTheScreen();
  });

  it('offers to create a scanned title without opening stock', async () => {
    await renderOrdering();
    await openReceiveScreen();
    await scanCode('9780141439549');

    await pressButton('Create title');

    expect(await screen.findByLabelText('Copies in stock')).toHaveDisplayValue('');
  });

  it('does not offer a bookseller to add a supplier', async () => {
    await renderOrdering({}, {staff: buildStaff({role: 'bookseller'})});

    await pressButton('Suppliers');

    expect(await screen.findByText('40% off')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Add supplier'})).toBeNull();
  });
});

describe('special orders on the Till', () => {
  it('adds a ready order to the basket without a stock warning', async () => {
    const reservedTitle = buildTitle({onHand: 1, reserved: 1, priceMinor: 1000});
    const contact = {customerId: null, name: 'Ida Marsh', email: '', phone: '', note: ''};
    const times = {createdAt: TIME, readyAt: TIME, closedAt: null};
    const order = {
      id: 'special-1',
      titleId: reservedTitle.id,
      title: reservedTitle,
      qty: 1,
      reservedQty: 1,
      status: 'ready',
      source: 'shop',
      ...contact,
      ...times,
    };
    const {server} = await renderSignedInApp({titles: [reservedTitle]});
    server.setResponse('GET /special-orders', buildPage([order]));
    await pressButton('Special orders');

    await pressButton(/Ida Marsh/);

    expect(await screen.findByLabelText('Total £10.00')).toBeOnTheScreen();
    expect(screen.queryByText('Not enough in stock')).toBeNull();
  });

  it('requires an e-mail address or a phone number', async () => {
    await renderSignedInApp({titles: [title]});
    await pressButton('Special orders');
    await pressButton('Order for a customer');
    await fillField('Name', 'Ida Marsh');

    await pressButton('Save special order');

    expect(await screen.findByText('Enter an e-mail address or a phone number.')).toBeOnTheScreen();
  });
});
